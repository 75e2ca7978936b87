import { RESTORE_DAYS, type Contact } from '@cardhaul/domain';
import { findContact } from '../db/contacts';
import type { TeamScope } from '../db/pool';
import { ApiError, notFound } from '../lib/errors';

/** The contact as it is stored, which may be a tombstone. */
export async function requireContact(scope: TeamScope, id: string): Promise<Contact> {
  const contact = await findContact(scope, id);
  if (!contact) throw notFound('contact');
  return contact;
}

export function checkNotPurged(contact: Contact): void {
  if (contact.status !== 'deleted' || contact.deleted_at) return;
  throw new ApiError('NOT_FOUND', `That contact was deleted more than ${RESTORE_DAYS} days ago.`);
}

/** Where a queued write for this id belongs now: it follows merges, and stays with a deleted contact. */
export async function requireSurvivor(scope: TeamScope, id: string): Promise<Contact> {
  const contact = await requireContact(scope, id);
  if (contact.merged_into) return requireSurvivor(scope, contact.merged_into);
  checkNotPurged(contact);
  return contact;
}
