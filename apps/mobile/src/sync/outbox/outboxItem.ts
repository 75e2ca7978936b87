import {
  unique,
  type NewContact,
  type NewCustomField,
  type NewEvent,
  type NewNote,
  type NewTag,
  type NewTask,
} from '@cardhaul/domain';
import type { Attachment } from '../keptFiles';
import { followMerges, type AnyRecord } from '../records/table';

type NewRecordOf = {
  contacts: NewContact;
  notes: NewNote;
  tasks: NewTask;
  tags: NewTag;
  events: NewEvent;
  fields: NewCustomField;
};

/** The collections that are written through the outbox. Changing members needs a connection. */
export type WritableName = keyof NewRecordOf;

export type Values = Record<string, unknown>;

export type Insert<Name extends WritableName = WritableName> = {
  [Table in Name]: { op: 'insert'; table: Table; payload: NewRecordOf[Table] };
}[Name];

/** Holds only the changed fields: as the form opened with them, and as it was saved. */
export type Update = {
  op: 'update';
  table: WritableName;
  payload: { version: number; before: Values; after: Values };
};

export type Change =
  | Insert
  | Update
  | { op: 'delete'; table: WritableName }
  | { op: 'merge'; table: 'contacts'; payload: { into: string } }
  | { op: 'restore'; table: 'contacts' };

export type Queued<Kind extends Change> = Kind & {
  /** Also the request's Idempotency-Key. */
  id: string;
  record_id: string;
  made_at: string;
  attachments: Attachment[];
  /** How often it has gone wrong while the server was well. Being offline does not count. */
  attempts: number;
  /** Set while it is listed as "Not saved". `cause_id` is the item that failed: this, or one it needs. */
  refusal?: { reason: string; cause_id: string };
};

export type OutboxItem = Queued<Change>;

export const isNewContact = (item: OutboxItem): item is Queued<Insert<'contacts'>> =>
  item.op === 'insert' && item.table === 'contacts';

export function mergeTargetOf(item: OutboxItem): string | null | undefined {
  if (item.op === 'merge') return item.payload.into;
  return isNewContact(item) ? item.payload.merge_into : undefined;
}

/** A tag made here may have turned out to be a teammate's, made earlier under the same name. */
export function withSurvivingTags<Item extends OutboxItem>(
  item: Item,
  findTag: (id: string) => AnyRecord | undefined,
): Item {
  const survivorOf = (id: string) => followMerges(findTag, id)?.id ?? id;
  const mapped = (values: Values) =>
    Array.isArray(values.tag_ids)
      ? { ...values, tag_ids: unique(values.tag_ids.map(survivorOf)) }
      : values;
  if (item.op === 'insert') return { ...item, payload: mapped(item.payload) };
  if (item.op !== 'update') return item;
  const { version, before, after } = item.payload;
  return { ...item, payload: { version, before: mapped(before), after: mapped(after) } };
}
