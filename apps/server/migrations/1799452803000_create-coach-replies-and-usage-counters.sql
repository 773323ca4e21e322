-- Up Migration

-- A row without an answer is the lease of a running model call. Either kind ends at expires_at.
CREATE TABLE coach_replies (
  user_id uuid CONSTRAINT coach_replies_user_id_fkey REFERENCES users ON DELETE CASCADE,
  message_id uuid,
  answer text,
  rule_refs text[],
  expires_at timestamptz NOT NULL,
  CONSTRAINT coach_replies_pkey PRIMARY KEY (user_id, message_id),
  CONSTRAINT coach_replies_answer_check CHECK ((answer IS NULL) = (rule_refs IS NULL))
);

-- Fixed-window counters for rate limits and coach quotas.
CREATE TABLE usage_counters (
  -- A user id, an IP address or 'global'.
  subject text,
  name text,
  window_start timestamptz,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  CONSTRAINT usage_counters_pkey PRIMARY KEY (subject, name, window_start)
);

-- Down Migration

DROP TABLE usage_counters, coach_replies;
