CREATE TABLE tasks (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  id uuid NOT NULL,
  contact_id uuid NOT NULL,
  title text NOT NULL,
  assignee_id uuid NOT NULL REFERENCES users,
  creator_id uuid NOT NULL REFERENCES users,
  due_at timestamptz NOT NULL,
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  status text NOT NULL CHECK (status IN ('open', 'done', 'deleted')),
  done_at timestamptz,
  -- Such a task comes back when its contact is restored.
  deleted_with_contact boolean NOT NULL DEFAULT false,
  -- True until the assignee's phone has pulled this due time, or the reminder has been mailed.
  reminder_owed boolean NOT NULL DEFAULT true,
  version integer NOT NULL DEFAULT 1,
  revision bigint NOT NULL,
  field_edited_at jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (id, team_id),
  FOREIGN KEY (contact_id, team_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX tasks_by_revision ON tasks (team_id, revision, id);
CREATE INDEX tasks_by_contact ON tasks (contact_id);
CREATE INDEX tasks_to_remind ON tasks (due_at) WHERE status = 'open' AND reminder_owed;
