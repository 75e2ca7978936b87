import { isDeepStrictEqual } from 'node:util';
import {
  EMPTY_CONTACT_FIELDS,
  LIMITS,
  mergeContactFields,
  unique,
  uniqueBy,
  type Contact,
  type ContactFields,
} from '@cardhaul/domain';
import { findLookAlikes, saveContact, type ContactDraft } from '../db/contacts';
import { findNotesOfContact, saveNote } from '../db/notes';
import { moveTasksToContact } from '../db/tasks';
import { ApiError } from '../lib/errors';
import { noteLostValues } from './automaticNotes';
import { requireSurvivor } from './contactLookup';
import { withChanges } from './edits';
import type { MemberWrite } from './teamWrite';

/** A tombstone stays for ever, so it says nothing about the person. */
export const withoutDetails = (contact: ContactDraft): ContactDraft => ({
  ...contact,
  ...EMPTY_CONTACT_FIELDS,
  images: [],
  distinct_from: [],
  field_edited_at: {},
});

function differences(
  before: Record<string, unknown>,
  after: ContactFields,
): Partial<ContactFields> {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isDeepStrictEqual(before[name], value)),
  );
}

/** Whoever was told apart from either of the two is not the merged person. */
async function unitedDistinctions(write: MemberWrite, survivor: Contact, loser: ContactDraft) {
  const lookAlikes = await findLookAlikes(write, loser);
  const namingLoser = lookAlikes.filter((other) => other.distinct_from.includes(loser.id));
  const ids = [
    ...survivor.distinct_from,
    ...loser.distinct_from,
    ...namingLoser.map(({ id }) => id),
  ];
  return unique(ids)
    .filter((id) => id !== survivor.id && id !== loser.id)
    .slice(-LIMITS.lookAlikes);
}

const unitedPhotos = (survivor: Contact, loser: ContactDraft) =>
  uniqueBy([...survivor.images, ...loser.images], ({ id }) => id).slice(-LIMITS.photosPerContact);

/** Gives the survivor all that the loser has. The loser may be a contact that was never stored. */
export async function foldInto(write: MemberWrite, survivor: Contact, loser: ContactDraft) {
  const { fields, lostValues } = mergeContactFields(survivor, loser);
  await noteLostValues(write, survivor.id, 'Kept from a merged duplicate:', lostValues);
  const notes = await findNotesOfContact(write, loser.id);
  await Promise.all(notes.map((note) => saveNote(write, { ...note, contact_id: survivor.id })));
  await moveTasksToContact(write, loser.id, survivor.id);
  return {
    survivor: await saveContact(write, {
      ...withChanges(survivor, differences(survivor, fields), write.now.toISOString()),
      images: unitedPhotos(survivor, loser),
      distinct_from: await unitedDistinctions(write, survivor, loser),
    }),
    loser: await saveContact(write, {
      ...withoutDetails(loser),
      status: 'merged',
      merged_into: survivor.id,
    }),
  };
}

/** Merges two saved contacts, or what they have been merged into meanwhile. Gives the survivor. */
export async function mergeContact(
  write: MemberWrite,
  id: string,
  { into }: { into: string },
): Promise<Contact> {
  if (id === into) throw new ApiError('INVALID', 'Choose two different contacts to merge.');
  const loser = await requireSurvivor(write, id);
  const survivor = await requireSurvivor(write, into);
  if (loser.id === survivor.id) return survivor;
  if (loser.status === 'deleted' || survivor.status === 'deleted') {
    throw new ApiError(
      'CONFLICT',
      'One of the two contacts has been deleted, so they were not merged.',
    );
  }
  return (await foldInto(write, survivor, loser)).survivor;
}
