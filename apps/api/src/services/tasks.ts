import {
  DUE_IN_PAST,
  canWrite,
  type NewTask,
  type Page,
  type Task,
  type TaskEdit,
} from '@cardhaul/domain';
import { findMember } from '../db/memberships';
import type { TeamScope } from '../db/pool';
import { settleReminders } from '../db/reminders';
import type { Draft } from '../db/syncedRows';
import {
  deleteOpenTasksOfContact,
  deleteTaskForGood,
  findTask,
  pullTasks,
  restoreTasksOfContact,
  saveTask,
} from '../db/tasks';
import { getTeam } from '../db/teams';
import { ApiError, notFound } from '../lib/errors';
import { noteLostValues } from './automaticNotes';
import { requireSurvivor } from './contactLookup';
import { applyEdit, phoneTime, type Created } from './edits';
import type { MemberWrite } from './teamWrite';

/** A phone that has pulled its own task reminds by itself, so no mail is owed for it. */
export async function deliverTasks(
  scope: TeamScope & { userId: string },
  since: unknown,
): Promise<Page<Task>> {
  const page = await pullTasks(scope, since);
  const own = page.items.filter(
    (task) => task.assignee_id === scope.userId && task.status === 'open',
  );
  if (own.length > 0) await settleReminders(scope, own);
  return page;
}

async function requireTask(write: MemberWrite, id: string): Promise<Task> {
  const task = await findTask(write, id);
  if (!task) throw notFound('task');
  return task;
}

/**
 * Someone may leave, or become a viewer, while a write that names them waits on a phone. The task
 * then goes to the owner, as their other open tasks did. Chosen just now, they are refused.
 */
async function resolveAssignee(
  write: MemberWrite,
  id: string,
  mayHaveWaited: boolean,
): Promise<string> {
  const member = await findMember(write, id);
  if (member?.status === 'active' && canWrite(member.role)) return id;
  if (member && mayHaveWaited) return (await getTeam(write)).owner_id;
  throw new ApiError('INVALID', "Assign the task to someone in the team who isn't a viewer.");
}

/** Saves a task where its contact now is: with a merge's survivor, and deleted while that is. */
async function saveWithContact(write: MemberWrite, draft: Draft<Task>): Promise<Task> {
  const contact = await requireSurvivor(write, draft.contact_id);
  const task = await saveTask(write, { ...draft, contact_id: contact.id });
  if (contact.status === 'active' && task.status !== 'deleted') return task;

  const follow = contact.status === 'active' ? restoreTasksOfContact : deleteOpenTasksOfContact;
  await follow(write, contact.id);
  return requireTask(write, task.id);
}

/** A task that names no assignee is its maker's. */
export async function createTask(
  write: MemberWrite,
  input: Omit<NewTask, 'assignee_id'> & { assignee_id?: string },
): Promise<Created<Task>> {
  const existing = await findTask(write, input.id);
  if (existing) return { record: existing, isNew: false };

  const created_at = phoneTime(write, input.created_at);
  if (input.due_at < created_at) throw new ApiError('INVALID', DUE_IN_PAST);
  const mayHaveWaited = input.created_at !== undefined;
  const record = await saveWithContact(write, {
    ...input,
    assignee_id: await resolveAssignee(write, input.assignee_id ?? write.userId, mayHaveWaited),
    creator_id: write.userId,
    status: 'open',
    done_at: null,
    created_at,
  });
  return { record, isNew: true };
}

function doneTime(write: MemberWrite, task: Task, { status, edited_at }: TaskEdit): string | null {
  if (status === 'done') return task.done_at ?? phoneTime(write, edited_at);
  return status === 'open' ? null : task.done_at;
}

/** An edit never brings a deleted task back, but is kept with it in case its contact is restored. */
export async function editTask(write: MemberWrite, id: string, edit: TaskEdit): Promise<Task> {
  const task = await requireTask(write, id);
  if (write.isRepeat) return task;

  const edited = { ...applyEdit(write, task, edit), done_at: doneTime(write, task, edit) };
  if (task.status === 'deleted') edited.status = 'deleted';
  const keepsAssignee = edited.assignee_id === task.assignee_id;
  // A finished task goes on naming who had it, even after they have left.
  if (!keepsAssignee || !edited.done_at) {
    const mayHaveWaited = keepsAssignee || edit.edited_at !== undefined;
    edited.assignee_id = await resolveAssignee(write, edited.assignee_id, mayHaveWaited);
  }
  const saved = await saveWithContact(write, edited);
  const heading = `Replaced by a later edit of the task “${saved.title}”:`;
  await noteLostValues(write, saved.contact_id, heading, edit.lost_values);
  return saved;
}

export async function deleteTask(write: MemberWrite, id: string): Promise<Task> {
  await deleteTaskForGood(write, id);
  return requireTask(write, id);
}
