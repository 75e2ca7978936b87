CREATE TABLE media (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  uploader_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('image', 'audio', 'pdf')),
  content_type text NOT NULL,
  size_bytes integer NOT NULL,
  width integer,
  height integer,
  created_at timestamptz NOT NULL,
  CHECK ((kind = 'image') = (width IS NOT NULL AND height IS NOT NULL))
);
CREATE INDEX media_by_team ON media (team_id);

CREATE TABLE scans (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  -- A scan is read again, into a second row, when the card's back or a badge's code is added.
  additions_hash bytea NOT NULL,
  -- What was read from a photo is deleted with that photo.
  front_media_id uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
  result json NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (team_id, id, additions_hash)
);
CREATE INDEX scans_by_time ON scans (team_id, created_at);
