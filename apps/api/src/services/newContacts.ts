import {
  automaticMergeTarget,
  canManage,
  findMatches,
  isDuplicate,
  mediaUrl,
  type CardImage,
  type Contact,
  type NewContact,
} from '@cardhaul/domain';
import {
  findContact,
  findLookAlikes,
  findSurvivors,
  saveContact,
  type ContactDraft,
} from '../db/contacts';
import { withLiveReferences } from './contactReferences';
import { phoneTime, type Created } from './edits';
import { requireMedia } from './media';
import { foldInto } from './merging';
import type { MemberWrite } from './teamWrite';

async function cardImage(
  write: MemberWrite,
  { id, side }: Pick<CardImage, 'id' | 'side'>,
): Promise<CardImage> {
  const { width, height } = await requireMedia(write, id, 'image');
  return { id, side, blob_url: mediaUrl(id), width, height };
}

/**
 * Anyone may tell colleagues apart, but only owners and admins may overrule a duplicate. A choice
 * that the role does not allow, as after a demotion, is ignored so that the lead is still saved.
 */
async function allowedDistinctions(
  write: MemberWrite,
  { distinct_from, ...fields }: NewContact,
): Promise<string[]> {
  if (distinct_from.length === 0) return [];
  const others = await findSurvivors(write, distinct_from);
  return others
    .filter((other) => canManage(write.role) || !findMatches(fields, [other]).some(isDuplicate))
    .map((other) => other.id);
}

/** The contact chosen at Review while it lives, or else one that is surely the same person. */
async function findMergeTarget(
  write: MemberWrite,
  draft: ContactDraft,
  chosenId?: string | null,
): Promise<Contact | undefined> {
  const [chosen] = chosenId ? await findSurvivors(write, [chosenId]) : [];
  if (chosen?.status === 'active') return chosen;
  return automaticMergeTarget(findMatches(draft, await findLookAlikes(write, draft)));
}

/** Gives a tombstone with `merged_into` when the person was in the directory already. */
export async function createContact(
  write: MemberWrite,
  input: NewContact,
): Promise<Created<Contact>> {
  const existing = await findContact(write, input.id);
  if (existing) return { record: existing, isNew: false };

  const draft: ContactDraft = {
    ...(await withLiveReferences(write, input)),
    images: await Promise.all(input.images.map((image) => cardImage(write, image))),
    distinct_from: await allowedDistinctions(write, input),
    owner_id: write.userId,
    status: 'active',
    merged_into: null,
    deleted_at: null,
    created_at: phoneTime(write, input.created_at),
  };
  const target = await findMergeTarget(write, draft, input.merge_into);
  const record = target
    ? (await foldInto(write, target, draft)).loser
    : await saveContact(write, draft);
  return { record, isNew: true };
}
