-- The key binds each subscription to one team. Deleting the team frees it for another.
CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
  token text NOT NULL,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  renews boolean NOT NULL,
  -- When to ask the store about it again; null once there is no more hope of a renewal.
  check_at timestamptz,
  PRIMARY KEY (store, token)
);
CREATE INDEX purchases_by_team ON purchases (team_id);
CREATE INDEX purchases_by_check_time ON purchases (check_at);
