-- Up Migration

CREATE TABLE certificates (
  user_id uuid CONSTRAINT certificates_user_id_fkey REFERENCES users ON DELETE CASCADE,
  exam_id text,
  client_id uuid NOT NULL,
  slug text NOT NULL CONSTRAINT certificates_slug_key UNIQUE,
  score smallint NOT NULL,
  issued_on date NOT NULL,
  language text NOT NULL,
  CONSTRAINT certificates_pkey PRIMARY KEY (user_id, exam_id)
);

CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY CONSTRAINT reports_pkey PRIMARY KEY,
  reporter_id uuid NOT NULL CONSTRAINT reports_reporter_id_fkey REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  user_id uuid CONSTRAINT reports_user_id_fkey REFERENCES users ON DELETE CASCADE,
  group_id uuid CONSTRAINT reports_group_id_fkey REFERENCES groups ON DELETE CASCADE,
  question text,
  -- The name at the time of the report, or the coach's answer.
  reported_text text NOT NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT reports_target_check CHECK (
    (kind = 'displayName' AND user_id IS NOT NULL)
    OR (kind = 'groupName' AND group_id IS NOT NULL)
    OR (kind = 'coachReply' AND question IS NOT NULL)
  )
);
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);
CREATE INDEX reports_user_id_idx ON reports (user_id);
CREATE INDEX reports_group_id_idx ON reports (group_id);

-- Down Migration

DROP TABLE reports, certificates;
