import { LIMITS, type NewTag, type Tag, type TagEdit } from '@cardhaul/domain';
import { removeFromContacts } from '../db/contacts';
import { findTag, findTagByName, saveTag } from '../db/tags';
import { countActive } from '../db/syncedRows';
import { ApiError, notFound, staleVersion, teamFull } from '../lib/errors';
import { applyEdit, type Created } from './edits';
import type { MemberWrite } from './teamWrite';

async function requireTag(write: MemberWrite, id: string): Promise<Tag> {
  const tag = await findTag(write, id);
  if (!tag) throw notFound('tag');
  return tag;
}

/** When two phones made the same tag offline, the later one becomes a pointer to the earlier. */
export async function createTag(write: MemberWrite, input: NewTag): Promise<Created<Tag>> {
  const existing = await findTag(write, input.id);
  if (existing) return { record: existing, isNew: false };

  const namesake = await findTagByName(write, input.name);
  if (!namesake && (await countActive(write, 'tags')) >= LIMITS.tagsPerTeam) {
    throw teamFull('tags', LIMITS.tagsPerTeam);
  }
  const record = await saveTag(write, {
    ...input,
    status: namesake ? 'merged' : 'active',
    merged_into: namesake?.id ?? null,
  });
  return { record, isNew: true };
}

export async function editTag(write: MemberWrite, id: string, edit: TagEdit): Promise<Tag> {
  const tag = await requireTag(write, id);
  if (write.isRepeat || tag.status === 'deleted') return tag;
  if (tag.merged_into) throw staleVersion(await requireTag(write, tag.merged_into));

  const edited = applyEdit(write, tag, edit);
  const namesake = await findTagByName(write, edited.name);
  if (namesake && namesake.id !== id) {
    throw new ApiError('CONFLICT', `There is already a tag called “${namesake.name}”.`);
  }
  return saveTag(write, edited);
}

export async function deleteTag(write: MemberWrite, id: string): Promise<Tag> {
  const tag = await requireTag(write, id);
  if (tag.status !== 'active') return tag;
  await removeFromContacts(write, { tagId: id });
  return saveTag(write, { ...tag, status: 'deleted' });
}
