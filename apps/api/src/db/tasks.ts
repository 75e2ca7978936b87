import type { Task } from '@cardhaul/domain';
import { pullPage } from './paging';
import { onlyRow, type TeamScope } from './pool';
import {
  RESTAMP,
  STAMP_COLUMNS,
  SYNCED_COLUMNS,
  findRecord,
  stampValues,
  type Draft,
  type Stamp,
} from './syncedRows';

const OWN_COLUMNS = 'contact_id, title, assignee_id, due_at, priority, status, done_at, creator_id';
const COLUMNS = `${SYNCED_COLUMNS}, ${OWN_COLUMNS}`;
const SOURCE = { table: 'tasks', columns: COLUMNS };

export const pullTasks = (scope: TeamScope, since: unknown) => pullPage<Task>(scope, SOURCE, since);

export const findTask = (scope: TeamScope, id: string) => findRecord<Task>(scope, SOURCE, id);

export async function saveTask(stamp: Stamp, task: Draft<Task>): Promise<Task> {
  // No phone has a reminder yet for a task that is reassigned, has a new time or is open again.
  const result = await stamp.db.query<Task>(
    `INSERT INTO tasks AS saved (${STAMP_COLUMNS}, ${OWN_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (team_id, id) DO UPDATE SET ${RESTAMP},
       contact_id = $7, title = $8, assignee_id = $9, due_at = $10, priority = $11, status = $12,
       done_at = $13,
       reminder_owed = saved.reminder_owed OR saved.assignee_id <> $9 OR saved.due_at <> $10
         OR (saved.status <> $12 AND saved.due_at > excluded.updated_at)
     RETURNING ${COLUMNS}`,
    [
      ...stampValues(stamp, task),
      task.contact_id,
      task.title,
      task.assignee_id,
      task.due_at,
      task.priority,
      task.status,
      task.done_at,
      task.creator_id,
    ],
  );
  stamp.changed('tasks');
  return onlyRow(result);
}

/** Changes and stamps some of the team's tasks. In the two clauses, `values` start at $4. */
async function updateTasks(
  { db, teamId, revision, now, changed }: Stamp,
  { set, where, values }: { set: string; where: string; values: string[] },
): Promise<void> {
  const { rowCount } = await db.query(
    `UPDATE tasks SET version = version + 1, revision = $2, updated_at = $3, ${set}
     WHERE team_id = $1 AND ${where}`,
    [teamId, revision, now, ...values],
  );
  if (rowCount) changed('tasks');
}

export const deleteTaskForGood = (stamp: Stamp, id: string) =>
  updateTasks(stamp, {
    set: `status = 'deleted', deleted_with_contact = false`,
    where: `id = $4 AND (status <> 'deleted' OR deleted_with_contact)`,
    values: [id],
  });

export const deleteOpenTasksOfContact = (stamp: Stamp, contactId: string) =>
  updateTasks(stamp, {
    set: `status = 'deleted', deleted_with_contact = true`,
    where: `contact_id = $4 AND status = 'open'`,
    values: [contactId],
  });

export const restoreTasksOfContact = (stamp: Stamp, contactId: string) =>
  updateTasks(stamp, {
    set: `status = CASE WHEN done_at IS NULL THEN 'open' ELSE 'done' END,
      deleted_with_contact = false, reminder_owed = due_at > $3`,
    where: 'contact_id = $4 AND deleted_with_contact',
    values: [contactId],
  });

export const purgeTasksOfContact = (stamp: Stamp, contactId: string) =>
  updateTasks(stamp, {
    set: `status = 'deleted', deleted_with_contact = false, title = ''`,
    where: 'contact_id = $4',
    values: [contactId],
  });

export const moveTasksToContact = (stamp: Stamp, fromId: string, toId: string) =>
  updateTasks(stamp, { set: 'contact_id = $5', where: 'contact_id = $4', values: [fromId, toId] });

/** Includes the tasks that would be open again if their contact were restored. */
export const giveOpenTasksToOwner = (stamp: Stamp, fromUserId: string) =>
  updateTasks(stamp, {
    set: 'assignee_id = (SELECT owner_id FROM teams WHERE id = $1), reminder_owed = true',
    where: `assignee_id = $4 AND (status = 'open' OR deleted_with_contact)`,
    values: [fromUserId],
  });
