-- Phones make the ids, so each key includes the team: one team's id means nothing in another.
-- `version` counts a record's edits. `revision` is the team's at the last write, and orders pulls.

CREATE TABLE tags (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  name_key text NOT NULL,
  category text NOT NULL,
  colour text NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'merged', 'deleted')),
  merged_into uuid,
  version integer NOT NULL DEFAULT 1,
  revision bigint NOT NULL,
  field_edited_at jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (id, team_id),
  CHECK ((status = 'merged') = (merged_into IS NOT NULL))
);
CREATE INDEX tags_by_revision ON tags (team_id, revision, id);
CREATE UNIQUE INDEX tags_by_name ON tags (team_id, name_key) WHERE status = 'active';

CREATE TABLE events (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  location text,
  status text NOT NULL CHECK (status IN ('active', 'deleted')),
  version integer NOT NULL DEFAULT 1,
  revision bigint NOT NULL,
  field_edited_at jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (id, team_id)
);
CREATE INDEX events_by_revision ON events (team_id, revision, id);

CREATE TABLE custom_fields (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  label text NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'number', 'date', 'choice')),
  choices text[],
  status text NOT NULL CHECK (status IN ('active', 'deleted')),
  version integer NOT NULL DEFAULT 1,
  revision bigint NOT NULL,
  field_edited_at jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (id, team_id)
);
CREATE INDEX custom_fields_by_revision ON custom_fields (team_id, revision, id);

CREATE TABLE contacts (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  first_name text NOT NULL,
  last_name text NOT NULL,
  job_title text,
  company text,
  emails text[] NOT NULL,
  phones jsonb NOT NULL,
  websites text[] NOT NULL,
  address text,
  event_id uuid,
  tag_ids uuid[] NOT NULL,
  custom_values jsonb NOT NULL,
  images jsonb NOT NULL,
  source text NOT NULL CHECK (source IN ('card', 'badge', 'manual')),
  owner_id uuid NOT NULL REFERENCES users,
  dedupe_key text NOT NULL,
  -- Two contacts can be duplicates only if they share one of these.
  match_keys text[] NOT NULL,
  distinct_from uuid[] NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'merged', 'deleted')),
  merged_into uuid,
  -- Set while a deleted contact can still be restored.
  deleted_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  revision bigint NOT NULL,
  field_edited_at jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (id, team_id),
  CHECK ((status = 'merged') = (merged_into IS NOT NULL))
);
CREATE INDEX contacts_by_revision ON contacts (team_id, revision, id);
-- Every save searches this index, so it keeps no list of pending entries to read through.
CREATE INDEX contacts_by_match_key ON contacts USING gin (match_keys) WITH (fastupdate = off);
CREATE INDEX contacts_to_purge ON contacts (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE notes (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  contact_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('text', 'voice')),
  text text,
  audio_url text,
  duration_s integer,
  automatic boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'deleted')),
  version integer NOT NULL DEFAULT 1,
  revision bigint NOT NULL,
  field_edited_at jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (id, team_id),
  FOREIGN KEY (contact_id, team_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX notes_by_revision ON notes (team_id, revision, id);
CREATE INDEX notes_by_contact ON notes (contact_id);
