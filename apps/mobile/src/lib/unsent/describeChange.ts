import { contactLabel } from '@cardhaul/domain';
import type { OutboxItem, WritableName } from '../../sync/outbox/outboxItem';
import type { RecordView } from '../../sync/records/recordView';

const NOUNS: Record<WritableName, string> = {
  contacts: 'contact',
  notes: 'note',
  tasks: 'task',
  tags: 'tag',
  events: 'event',
  fields: 'custom field',
};

const VERBS: Record<OutboxItem['op'], string> = {
  insert: 'New',
  update: 'Edited',
  delete: 'Deleted',
  merge: 'Merged',
  restore: 'Restored',
};

/** "New voice note", "Edited contact". */
export function changeKind(item: OutboxItem): string {
  const isVoice = item.op === 'insert' && item.table === 'notes' && item.payload.kind === 'voice';
  return `${VERBS[item.op]} ${isVoice ? 'voice note' : NOUNS[item.table]}`;
}

/** The name of what was changed. A note goes by its contact, where the directory has that one. */
export function changeSubject(item: OutboxItem, records: RecordView): string | undefined {
  const record =
    item.op === 'insert' ? item.payload : records.findExactly(item.table, item.record_id);
  if (!record) return undefined;
  if ('emails' in record) return contactLabel(record);
  if ('title' in record) return record.title;
  if ('name' in record) return record.name;
  if ('label' in record) return record.label;
  const contact = records.findExactly('contacts', record.contact_id);
  return contact && contactLabel(contact);
}
