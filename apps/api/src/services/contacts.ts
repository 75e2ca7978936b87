import {
  NEEDS_IDENTITY,
  canManage,
  hasIdentity,
  type Contact,
  type ContactEdit,
} from '@cardhaul/domain';
import { findSurvivors, saveContact } from '../db/contacts';
import { deleteOpenTasksOfContact, restoreTasksOfContact } from '../db/tasks';
import { ApiError, staleVersion } from '../lib/errors';
import { noteLostValues } from './automaticNotes';
import { checkNotPurged, requireContact, requireSurvivor } from './contactLookup';
import { withLiveReferences } from './contactReferences';
import { applyEdit } from './edits';
import { checkRole, type MemberWrite } from './teamWrite';

/** Saying that two saved contacts are different people is for those who may merge them. */
async function checkedDistinctions(
  write: MemberWrite,
  contact: Contact,
  ids: string[],
): Promise<string[]> {
  if (ids.join() === contact.distinct_from.join()) return ids;
  checkRole(write.role, canManage);
  const others = await findSurvivors(write, ids);
  return others.map((other) => other.id).filter((id) => id !== contact.id);
}

/** An edit for a contact that was deleted meanwhile is kept with it, in case it is restored. */
export async function editContact(
  write: MemberWrite,
  id: string,
  edit: ContactEdit,
): Promise<Contact> {
  const contact = await requireContact(write, id);
  if (write.isRepeat) return contact;
  if (contact.status === 'merged') throw staleVersion(await requireSurvivor(write, id));
  checkNotPurged(contact);

  const edited = applyEdit(write, contact, await withLiveReferences(write, edit));
  if (!hasIdentity(edited)) throw new ApiError('INVALID', NEEDS_IDENTITY);
  const distinct_from = await checkedDistinctions(write, contact, edited.distinct_from);
  await noteLostValues(write, id, 'Replaced by a later edit:', edit.lost_values);
  return saveContact(write, { ...edited, distinct_from });
}

export async function deleteContact(write: MemberWrite, id: string): Promise<Contact> {
  const contact = await requireContact(write, id);
  if (write.isRepeat || contact.status !== 'active') return contact;
  await deleteOpenTasksOfContact(write, id);
  return saveContact(write, { ...contact, status: 'deleted', deleted_at: write.now.toISOString() });
}

export async function restoreContact(write: MemberWrite, id: string): Promise<Contact> {
  const contact = await requireContact(write, id);
  if (write.isRepeat || contact.status !== 'deleted') return contact;
  checkNotPurged(contact);
  await restoreTasksOfContact(write, id);
  return saveContact(write, { ...contact, status: 'active', deleted_at: null });
}
