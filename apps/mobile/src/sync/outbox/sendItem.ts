import { z } from 'zod';
import type { Api } from '../../lib/api';
import { ApiError, hasCode } from '../../lib/apiError';
import { uploadTimeoutMs, type Attachment, type KeptFiles } from '../keptFiles';
import type { PulledCollections } from '../records/pulledCollection';
import type { AnyRecord } from '../records/table';
import { resolveEdit } from './conflicts';
import type { Outbox } from './outbox';
import {
  isNewContact,
  withSurvivingTags,
  type Insert,
  type OutboxItem,
  type Queued,
  type Update,
} from './outboxItem';

export type Sending = { api: Api; files: KeptFiles; outbox: Outbox; pulled: PulledCollections };

const mediaShape = z.object({ id: z.guid() });
const recordShape = mediaShape.extend({ version: z.int() });

function write(api: Api, item: OutboxItem, method: string, path: string, json?: unknown) {
  const headers = { 'Idempotency-Key': item.id };
  return api.request<AnyRecord>(method, path, { json, headers, shape: recordShape });
}

const pathOf = (item: OutboxItem) => `/${item.table}/${item.record_id}`;

async function upload({ api, files }: Sending, attachment: Attachment) {
  const file = await files.openForUpload(attachment);
  const form = new FormData();
  form.append('id', attachment.id);
  form.append('file', file);
  const timeoutMs = uploadTimeoutMs(file.size);
  await api.request('POST', '/media', { form, timeoutMs, shape: mediaShape });
}

/** Files are uploaded only when the server asks: it has most photos already, from reading them. */
async function sendInsert(sending: Sending, item: Queued<Insert>): Promise<AnyRecord> {
  const post = (payload: unknown) => write(sending.api, item, 'POST', `/${item.table}`, payload);
  try {
    return await post(item.payload);
  } catch (error) {
    if (!hasCode(error, 'MEDIA_MISSING')) throw error;
  }
  if (isNewContact(item)) return post(await uploadPhotos(sending, item));
  for (const attachment of item.attachments) await upload(sending, attachment);
  return post(item.payload);
}

/** A photo that can never be sent is left out, or it would sink the contact and its notes. */
async function uploadPhotos(
  sending: Sending,
  { payload, attachments }: Queued<Insert<'contacts'>>,
) {
  let { images } = payload;
  for (const attachment of attachments) {
    try {
      await upload(sending, attachment);
    } catch (error) {
      const isGoneFromPhone = !(error instanceof ApiError);
      if (!isGoneFromPhone && !hasCode(error, 'UNSUPPORTED_TYPE', 'TOO_LARGE')) throw error;
      images = images.filter(({ id }) => id !== attachment.id);
    }
  }
  return { ...payload, images };
}

function patchOf(item: Queued<Update>, current: AnyRecord | undefined) {
  const edited_at = item.made_at;
  if (!current) return { ...item.payload.after, version: item.payload.version, edited_at };
  const { values, lostValues } = resolveEdit(item, current);
  const keepsNotes = item.table === 'contacts' || item.table === 'tasks';
  return {
    ...values,
    version: current.version,
    edited_at,
    lost_values: keepsNotes ? lostValues : [],
  };
}

async function sendUpdate(
  sending: Sending,
  item: Queued<Update>,
  current?: AnyRecord,
): Promise<AnyRecord> {
  const { api, outbox, pulled } = sending;
  try {
    const patch = patchOf(withSurvivingTags(item, pulled.tags.find), current);
    return await write(api, item, 'PATCH', pathOf(item), patch);
  } catch (error) {
    if (!hasCode(error, 'STALE_VERSION')) throw error;
    const newer = error.current as AnyRecord;
    if (newer.id === item.record_id) return sendUpdate(sending, item, newer);
    // The record was merged into this one. Stored first, so that a repeat goes to the same place.
    const redirected = { ...item, record_id: newer.id };
    await outbox.put([redirected]);
    return sendUpdate(sending, redirected, newer);
  }
}

/** Makes one change on the server, and gives the record as it then is. Safe to repeat. */
export function sendItem(sending: Sending, item: OutboxItem): Promise<AnyRecord> {
  const { api, pulled } = sending;
  switch (item.op) {
    case 'insert':
      return sendInsert(sending, item);
    case 'update':
      return sendUpdate(sending, item, pulled[item.table].find(item.record_id));
    case 'delete':
      return write(api, item, 'DELETE', pathOf(item));
    case 'merge':
      return write(api, item, 'POST', `${pathOf(item)}/merge`, item.payload);
    case 'restore':
      return write(api, item, 'POST', `${pathOf(item)}/restore`);
  }
}
