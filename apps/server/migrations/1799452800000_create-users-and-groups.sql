-- Up Migration

CREATE TABLE users (
  id uuid CONSTRAINT users_pkey PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL CONSTRAINT users_token_hash_key UNIQUE,
  display_name text,
  premium_expires_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE groups (
  id uuid CONSTRAINT groups_pkey PRIMARY KEY,
  name text NOT NULL,
  code text NOT NULL CONSTRAINT groups_code_key UNIQUE,
  owner_id uuid NOT NULL CONSTRAINT groups_owner_id_fkey REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX groups_owner_id_idx ON groups (owner_id);

CREATE TABLE memberships (
  group_id uuid CONSTRAINT memberships_group_id_fkey REFERENCES groups ON DELETE CASCADE,
  user_id uuid CONSTRAINT memberships_user_id_fkey REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  CONSTRAINT memberships_pkey PRIMARY KEY (group_id, user_id)
);
CREATE INDEX memberships_user_id_idx ON memberships (user_id);

-- Users whom the owner removed. They cannot rejoin.
CREATE TABLE removed_members (
  group_id uuid CONSTRAINT removed_members_group_id_fkey REFERENCES groups ON DELETE CASCADE,
  user_id uuid CONSTRAINT removed_members_user_id_fkey REFERENCES users ON DELETE CASCADE,
  CONSTRAINT removed_members_pkey PRIMARY KEY (group_id, user_id)
);
CREATE INDEX removed_members_user_id_idx ON removed_members (user_id);

-- Down Migration

DROP TABLE removed_members, memberships, groups, users;
