// What the server is expected to make of a change, so that screens can show it before it is sent.
import {
  dedupeKey,
  mediaUrl,
  mergeContactFields,
  type Contact,
  type SyncedRecord,
} from '@cardhaul/domain';
import { resolveEdit } from '../outbox/conflicts';
import type { Insert, OutboxItem, Queued, Update } from '../outbox/outboxItem';
import type { Owner } from '../syncServices';
import { isLive, type AnyRecord } from './table';

function newContact(
  item: Queued<Insert<'contacts'>>,
  common: SyncedRecord,
  userId: string,
): Contact {
  const { merge_into, images, ...fields } = item.payload;
  return {
    ...common,
    ...fields,
    images: images.map((image) => {
      const { width = 1, height = 1 } = item.attachments.find(({ id }) => id === image.id) ?? {};
      return { ...image, blob_url: mediaUrl(image.id), width, height };
    }),
    owner_id: userId,
    dedupe_key: dedupeKey(fields),
    status: 'active',
    merged_into: null,
    deleted_at: null,
  };
}

function newRecord(item: Queued<Insert>, { userId, teamId }: Owner): AnyRecord {
  const common = {
    id: item.record_id,
    team_id: teamId,
    version: 0,
    created_at: item.made_at,
    updated_at: item.made_at,
    field_edited_at: {},
    status: 'active' as const,
  };
  switch (item.table) {
    case 'contacts':
      return newContact(item, common, userId);
    case 'notes': {
      const blank = { text: null, audio_url: null, duration_s: null };
      return { ...common, ...blank, ...item.payload, author_id: userId, automatic: false };
    }
    case 'tasks':
      return { ...common, ...item.payload, creator_id: userId, status: 'open', done_at: null };
    case 'tags':
      return { ...common, ...item.payload, merged_into: null };
    case 'events':
    case 'fields':
      return { ...common, ...item.payload };
  }
}

function edited(record: AnyRecord, item: Queued<Update>): AnyRecord {
  const { values } = resolveEdit(item, record);
  const result = { ...record, ...values, updated_at: item.made_at };
  if ('done_at' in result && values.status) {
    result.done_at = values.status === 'done' ? item.made_at : null;
  }
  return result;
}

const isActiveContact = (record: AnyRecord | undefined): record is Contact =>
  record?.status === 'active' && 'dedupe_key' in record;

function merged(loser: AnyRecord, survivor: AnyRecord | undefined, time: string): AnyRecord[] {
  if (!isActiveContact(loser) || !isActiveContact(survivor) || loser === survivor) return [loser];
  const { fields } = mergeContactFields(survivor, loser);
  return [
    { ...loser, status: 'merged', merged_into: survivor.id },
    { ...survivor, ...fields, images: [...survivor.images, ...loser.images], updated_at: time },
  ];
}

/** The record that a change is to, and for a merge the one that it goes into. */
type Subjects = { record?: AnyRecord; survivor?: AnyRecord };

/** The records that a change leaves different. */
export function expectedRecords(
  item: OutboxItem,
  { record, survivor }: Subjects,
  owner: Owner,
): AnyRecord[] {
  if (item.op === 'insert') {
    // A pull can bring the record while its lost answer keeps the item waiting.
    return record ? [] : merged(newRecord(item, owner), survivor, item.made_at);
  }
  if (!record) return [];
  switch (item.op) {
    case 'update':
      return [edited(record, item)];
    case 'merge':
      return merged(record, survivor, item.made_at);
    case 'delete':
      if (!isLive(record)) return [];
      return [{ ...record, status: 'deleted', deleted_at: item.made_at } as AnyRecord];
    case 'restore':
      if (record.status !== 'deleted') return [];
      return [{ ...record, status: 'active', deleted_at: null } as AnyRecord];
  }
}
