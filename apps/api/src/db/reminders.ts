// A task's reminder is owed until the assignee's phone has pulled the task, or it has been mailed.
import type { ContactFields, Task } from '@cardhaul/domain';
import type { Database, TeamScope } from './pool';

type TaskVersion = Pick<Task, 'id' | 'version'>;

export type OwedReminder = {
  team_id: string;
  email: string;
  tasks: (TaskVersion & { title: string; contact: ContactFields })[];
};

/** One row for each assignee, with all their tasks that fell due by `now`. */
export async function findOwedReminders(db: Database, now: Date): Promise<OwedReminder[]> {
  const { rows } = await db.query<OwedReminder>(
    `SELECT team_id, email, json_agg(due ORDER BY due_at) AS tasks
     FROM (
       SELECT tasks.*, users.email, to_json(contacts) AS contact FROM tasks
       JOIN users ON users.id = tasks.assignee_id
       JOIN contacts ON (contacts.team_id, contacts.id) = (tasks.team_id, tasks.contact_id)
       WHERE tasks.status = 'open' AND reminder_owed AND due_at <= $1
     ) AS due
     GROUP BY team_id, email`,
    [now],
  );
  return rows;
}

/**
 * Settles only these versions, as a later one may have another assignee or time. This runs without
 * the team's lock, so it skips a row that a write is changing rather than risk a deadlock.
 */
export async function settleReminders(
  { db, teamId }: TeamScope,
  tasks: TaskVersion[],
): Promise<void> {
  await db.query(
    `UPDATE tasks SET reminder_owed = false
     WHERE team_id = $1 AND id IN (
       SELECT id FROM tasks JOIN unnest($2::uuid[], $3::int[]) AS seen (id, version) USING (id, version)
       WHERE team_id = $1 AND reminder_owed
       FOR UPDATE OF tasks SKIP LOCKED
     )`,
    [teamId, tasks.map((task) => task.id), tasks.map((task) => task.version)],
  );
}
