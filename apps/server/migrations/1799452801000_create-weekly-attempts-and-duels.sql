-- Up Migration

CREATE TABLE weekly_attempts (
  user_id uuid CONSTRAINT weekly_attempts_user_id_fkey REFERENCES users ON DELETE CASCADE,
  week text COLLATE "C",
  answers smallint[] NOT NULL,
  score smallint NOT NULL,
  finished_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  CONSTRAINT weekly_attempts_pkey PRIMARY KEY (user_id, week),
  CONSTRAINT weekly_attempts_score_check CHECK (score BETWEEN 0 AND cardinality(answers)),
  CONSTRAINT weekly_attempts_finished_at_check CHECK (finished_at <= received_at)
);

-- Scores and state are derived on read from weekly_attempts and the clock.
CREATE TABLE duels (
  id uuid CONSTRAINT duels_pkey PRIMARY KEY DEFAULT gen_random_uuid(),
  week text COLLATE "C" NOT NULL,
  challenger_id uuid NOT NULL
    CONSTRAINT duels_challenger_id_fkey REFERENCES users ON DELETE CASCADE,
  opponent_id uuid NOT NULL CONSTRAINT duels_opponent_id_fkey REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  accepted_at timestamptz,
  expires_at timestamptz NOT NULL,
  CONSTRAINT duels_distinct_players_check CHECK (challenger_id <> opponent_id)
);
CREATE UNIQUE INDEX duels_pair_week_key
  ON duels (LEAST(challenger_id, opponent_id), GREATEST(challenger_id, opponent_id), week);
CREATE INDEX duels_challenger_id_week_idx ON duels (challenger_id, week);
CREATE INDEX duels_opponent_id_week_idx ON duels (opponent_id, week);

-- Down Migration

DROP TABLE duels, weekly_attempts;
