CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- A deleted account keeps its row, with both texts empty, because notes and contacts name it.
  email text NOT NULL,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE email <> '';

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea,
  expires_at timestamptz NOT NULL,
  failures integer NOT NULL DEFAULT 0,
  last_failed_at timestamptz
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE teams (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  invite_code text NOT NULL UNIQUE,
  owner_id uuid NOT NULL REFERENCES users,
  owner_role text NOT NULL GENERATED ALWAYS AS ('owner') STORED,
  revision bigint NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'member', 'viewer')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  -- Someone who left may come back with the code; someone who was removed must be readmitted.
  left_by_choice boolean NOT NULL DEFAULT false,
  joined_at timestamptz NOT NULL,
  version integer NOT NULL DEFAULT 1,
  revision bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, user_id),
  UNIQUE (team_id, user_id, role),
  CONSTRAINT owner_is_active CHECK (role <> 'owner' OR status = 'active')
);
CREATE UNIQUE INDEX one_active_membership ON memberships (user_id) WHERE status = 'active';
CREATE INDEX memberships_by_user ON memberships (user_id);

-- Exactly one owner: the index allows no second, and the key allows no team without one.
CREATE UNIQUE INDEX at_most_one_owner ON memberships (team_id) WHERE role = 'owner';
ALTER TABLE teams ADD CONSTRAINT at_least_one_owner FOREIGN KEY (id, owner_id, owner_role)
  REFERENCES memberships (team_id, user_id, role) DEFERRABLE INITIALLY DEFERRED;

-- The team that someone lost, until they join another. It outlives a deleted team, so that each
-- member's phone still learns that it must wipe the team's records.
CREATE TABLE removals (
  user_id uuid PRIMARY KEY REFERENCES users,
  team_id uuid NOT NULL,
  role text NOT NULL,
  joined_at timestamptz NOT NULL
);

-- A deleted team, until its folder of files has been removed too.
CREATE TABLE deleted_teams (id uuid PRIMARY KEY);

CREATE VIEW members AS
  SELECT users.id, users.display_name, users.email, memberships.*
  FROM memberships JOIN users ON users.id = memberships.user_id;

CREATE TABLE idempotency_keys (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  key_hash bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, key_hash)
);
