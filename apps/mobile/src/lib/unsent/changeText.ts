import {
  CONTACT_FIELD_LABELS,
  TASK_FIELD_LABELS,
  formatPhone,
  memberName,
  type CustomValue,
  type Phone,
} from '@cardhaul/domain';
import type { OutboxItem, Values } from '../../sync/outbox/outboxItem';
import type { RecordView } from '../../sync/records/recordView';
import { formatDay } from '../dates';

type Entry = string | Phone | CustomValue;

/** The fields that mean something to a person, in the order that they are listed. */
const LABELS: Record<string, string> = {
  ...CONTACT_FIELD_LABELS,
  custom_values: 'Custom fields',
  ...TASK_FIELD_LABELS,
  name: 'Name',
  start_date: 'Starts',
  end_date: 'Ends',
  location: 'Location',
  label: 'Label',
  choices: 'Choices',
};

function wordsFor(field: string, entry: Entry, records: RecordView): string | undefined {
  if (typeof entry !== 'string') return 'number' in entry ? formatPhone(entry.number) : entry.value;
  switch (field) {
    case 'event_id':
      return records.find('events', entry)?.name;
    case 'tag_ids':
      return records.find('tags', entry)?.name;
    case 'assignee_id':
      return memberName(records.find('members', entry));
    case 'due_at':
    case 'start_date':
    case 'end_date':
      return formatDay(entry);
    default:
      return entry;
  }
}

function valuesOf(item: OutboxItem): Values {
  if (item.op === 'update') return item.payload.after;
  return item.op === 'insert' ? item.payload : {};
}

/** What the person entered, so that a change that was not saved can still be read and copied. */
export function changeText(item: OutboxItem, records: RecordView): string {
  const values = valuesOf(item);
  if (typeof values.text === 'string') return values.text;
  const lines = Object.entries(LABELS).flatMap(([field, label]) => {
    const entries = [values[field] ?? []].flat() as Entry[];
    const words = entries.map((entry) => wordsFor(field, entry, records)).filter(Boolean);
    return words.length > 0 ? [`${label}: ${words.join(', ')}`] : [];
  });
  return lines.join('\n');
}
