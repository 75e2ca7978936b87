// A value that a merge or a conflict displaces is kept as a note, in a salesperson's words.
import { randomUUID } from 'node:crypto';
import {
  CONTACT_FIELD_LABELS,
  TASK_FIELD_LABELS,
  contactLabel,
  daySchema,
  formatPhone,
  idSchema,
  memberName,
  timeSchema,
  type LostValue,
} from '@cardhaul/domain';
import { findSurvivors } from '../db/contacts';
import { findCustomField } from '../db/customFields';
import { findEvent } from '../db/events';
import { findMember } from '../db/memberships';
import { saveNote } from '../db/notes';
import type { TeamScope } from '../db/pool';
import { findTag } from '../db/tags';
import type { MemberWrite } from './teamWrite';

const CUSTOM_PREFIX = 'custom_values.';
const EMPTY = '(left empty)';
const UNKNOWN = '(no longer listed)';

const LABELS = new Map(
  Object.entries({
    ...CONTACT_FIELD_LABELS,
    ...TASK_FIELD_LABELS,
    contact_id: 'Contact',
    priority: 'Priority',
    status: 'Marked as',
  }),
);

// The server does not know the reader's time zone, so a time says which one it is in.
const DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const TIME = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

async function nameOfRecord(
  scope: TeamScope,
  field: string,
  id: string,
): Promise<string | undefined> {
  if (field === 'event_id') return (await findEvent(scope, id))?.name;
  if (field === 'tag_ids') return (await findTag(scope, id))?.name;
  if (field === 'assignee_id') return memberName(await findMember(scope, id));
  const [contact] = await findSurvivors(scope, [id]);
  return contact && contactLabel(contact);
}

async function wordValue(scope: TeamScope, field: string, value: string): Promise<string> {
  if (field === 'phones') return formatPhone(value);
  if (field === 'due_at' && timeSchema.safeParse(value).success) {
    return `${TIME.format(new Date(value))} UTC`;
  }
  if (/_ids?$/.test(field) && idSchema.safeParse(value).success) {
    return (await nameOfRecord(scope, field, value)) || UNKNOWN;
  }
  return value;
}

async function wordCustomValue(scope: TeamScope, { field, value }: LostValue): Promise<string> {
  const id = idSchema.safeParse(field.slice(CUSTOM_PREFIX.length)).data;
  const custom = id ? await findCustomField(scope, id) : undefined;
  const day = custom?.type === 'date' && daySchema.safeParse(value).data;
  return `${custom?.label ?? 'Custom field'}: ${day ? DAY.format(new Date(day)) : value || EMPTY}`;
}

async function wordLostValue(scope: TeamScope, lost: LostValue): Promise<string> {
  const { field, value } = lost;
  if (field.startsWith(CUSTOM_PREFIX)) return wordCustomValue(scope, lost);
  return `${LABELS.get(field) ?? 'Other'}: ${value ? await wordValue(scope, field, value) : EMPTY}`;
}

export async function noteLostValues(
  write: MemberWrite,
  contactId: string,
  heading: string,
  lostValues: LostValue[] = [],
): Promise<void> {
  if (lostValues.length === 0) return;
  const lines = await Promise.all(lostValues.map((lost) => wordLostValue(write, lost)));
  await saveNote(write, {
    id: randomUUID(),
    contact_id: contactId,
    author_id: write.userId,
    kind: 'text',
    text: [heading, ...lines].join('\n'),
    audio_url: null,
    duration_s: null,
    automatic: true,
    status: 'active',
  });
}
