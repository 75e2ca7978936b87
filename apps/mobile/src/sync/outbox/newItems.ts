// Input is checked by the server's own rules here, so a mistake shows in the form and not hours later.
import {
  contactEditSchema,
  customFieldEditSchema,
  eventEditSchema,
  newContactSchema,
  newCustomFieldSchema,
  newEventSchema,
  newNoteSchema,
  newTagSchema,
  newTaskSchema,
  noteEditSchema,
  tagEditSchema,
  taskEditSchema,
  type RecordOf,
  type editShape,
} from '@cardhaul/domain';
import type { z } from 'zod';
import { isEqual } from '../../lib/isEqual';
import type { Attachment } from '../keptFiles';
import type { SyncServices } from '../syncServices';
import type { Change, Insert, OutboxItem, Values, WritableName } from './outboxItem';

const SCHEMAS = {
  contacts: { insert: newContactSchema, update: contactEditSchema },
  notes: { insert: newNoteSchema, update: noteEditSchema },
  tasks: { insert: newTaskSchema, update: taskEditSchema },
  tags: { insert: newTagSchema, update: tagEditSchema },
  events: { insert: newEventSchema, update: eventEditSchema },
  fields: { insert: newCustomFieldSchema, update: customFieldEditSchema },
};
type Schemas = typeof SCHEMAS;

type WithOptionalId<Body> = Body extends unknown ? Omit<Body, 'id'> & { id?: string } : never;

export type NewValues<Name extends WritableName> = WithOptionalId<z.input<Schemas[Name]['insert']>>;

export type EditedValues<Name extends WritableName> = Omit<
  z.input<Schemas[Name]['update']>,
  keyof typeof editShape
>;

type Stamps = Pick<SyncServices, 'createId' | 'now'>;

export function newItem({ createId, now }: Stamps, recordId: string, change: Change): OutboxItem {
  const made_at = now().toISOString();
  return { ...change, id: createId(), record_id: recordId, made_at, attachments: [], attempts: 0 };
}

export function insertItem<Name extends WritableName>(
  stamps: Stamps,
  table: Name,
  values: NewValues<Name>,
  attachments: Attachment[] = [],
): OutboxItem {
  const id = values.id ?? stamps.createId();
  const created_at = stamps.now().toISOString();
  const payload = SCHEMAS[table].insert.parse({ created_at, ...values, id });
  return { ...newItem(stamps, id, { op: 'insert', table, payload } as Insert), attachments };
}

/** One item, or none when the values are those that the record already has. */
export function updateItems<Name extends WritableName>(
  stamps: Stamps,
  table: Name,
  record: RecordOf[Name],
  values: EditedValues<Name>,
): OutboxItem[] {
  const { version, ...tidied } = SCHEMAS[table].update.parse({
    ...values,
    version: record.version,
  });
  const opened: Values = record;
  const before: Values = {};
  const after: Values = {};
  for (const [field, value] of Object.entries(tidied)) {
    if (value === undefined || isEqual(value, opened[field])) continue;
    before[field] = opened[field];
    after[field] = value;
  }
  if (Object.keys(after).length === 0) return [];
  return [newItem(stamps, record.id, { op: 'update', table, payload: { version, before, after } })];
}
