import type { RecordOf } from '@cardhaul/domain';
import type { Attachment } from '../keptFiles';
import type { SyncServices } from '../syncServices';
import { insertItem, newItem, updateItems, type EditedValues, type NewValues } from './newItems';
import type { OutboxItem, WritableName } from './outboxItem';

/** Stores items in the outbox, shows them, and sets them on their way. */
export type Submit = (items: OutboxItem[]) => Promise<void>;

/** The one way to change a record, online or not. Each resolves once the change is stored. */
export function createWrites(stamps: Pick<SyncServices, 'createId' | 'now'>, submit: Submit) {
  return {
    /** Gives the new record's id. */
    create: async <Name extends WritableName>(
      table: Name,
      values: NewValues<Name>,
      attachments?: Attachment[],
    ) => {
      const item = insertItem(stamps, table, values, attachments);
      await submit([item]);
      return item.record_id;
    },

    createMany: async <Name extends WritableName>(table: Name, list: NewValues<Name>[]) =>
      submit(list.map((values) => insertItem(stamps, table, values))),

    /** `opened` is the record as the form first showed it, which tells what the person changed. */
    update: async <Name extends WritableName>(
      table: Name,
      opened: RecordOf[Name],
      values: EditedValues<Name>,
    ) => submit(updateItems(stamps, table, opened, values)),

    updateMany: async <Name extends WritableName>(
      table: Name,
      records: readonly RecordOf[Name][],
      valuesFor: (record: RecordOf[Name]) => EditedValues<Name>,
    ) => submit(records.flatMap((record) => updateItems(stamps, table, record, valuesFor(record)))),

    remove: (table: WritableName, id: string) =>
      submit([newItem(stamps, id, { op: 'delete', table })]),

    mergeContacts: (loserId: string, into: string) =>
      submit([newItem(stamps, loserId, { op: 'merge', table: 'contacts', payload: { into } })]),

    restoreContact: (id: string) =>
      submit([newItem(stamps, id, { op: 'restore', table: 'contacts' })]),
  };
}
