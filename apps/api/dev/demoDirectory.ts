import { randomUUID } from 'node:crypto';
import {
  TAG_COLOURS,
  fullName,
  newContactSchema,
  type NewCustomField,
  type TagFields,
} from '@cardhaul/domain';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { formatISO } from 'date-fns/formatISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { AppContext } from '../src/context';
import { deleteContact } from '../src/services/contacts';
import { createCustomField } from '../src/services/customFields';
import { createEvent } from '../src/services/events';
import { saveUpload } from '../src/services/media';
import { createContact } from '../src/services/newContacts';
import { createNote } from '../src/services/notes';
import { createTag } from '../src/services/tags';
import { createTask, editTask } from '../src/services/tasks';
import { writeAsMember, type Caller, type MemberWrite } from '../src/services/teamWrite';
import { MET_LAST_MONTH, MET_THIS_WEEK, type DemoContact } from './demoContacts';
import { drawCard } from './drawCard';

const TAGS: TagFields[] = [
  { name: 'Hot lead', category: 'priority', colour: TAG_COLOURS.Red },
  { name: 'Customer', category: 'customer', colour: TAG_COLOURS.Green },
  { name: 'Reseller', category: 'customer', colour: TAG_COLOURS.Purple },
  { name: 'Food and drink', category: 'industry', colour: TAG_COLOURS.Teal },
  { name: 'Pharma', category: 'industry', colour: TAG_COLOURS.Pink },
  { name: 'DACH', category: 'territory', colour: TAG_COLOURS.Blue },
  { name: 'Press', category: 'other', colour: TAG_COLOURS.Grey },
];

const FIELDS: Omit<NewCustomField, 'id'>[] = [
  { label: 'Budget', type: 'number', choices: null },
  { label: 'Current supplier', type: 'text', choices: null },
  { label: 'Decision date', type: 'date', choices: null },
  { label: 'Interest', type: 'choice', choices: ['Picking', 'Palletising', 'Line monitoring'] },
];

const EVENTS = [
  { name: 'PackTech Europe', location: 'Cologne', startsInDays: -1, met: MET_THIS_WEEK },
  { name: 'Factory Futures', location: 'Birmingham', startsInDays: -27, met: MET_LAST_MONTH },
  { name: 'Logistics Summit', location: 'Rotterdam', startsInDays: 40, met: [] },
];

/** `ids` holds the id of each tag and custom field under its name. */
type Meeting = {
  person: DemoContact;
  eventId: string;
  time: Date;
  design: number;
  ids: Map<string, string>;
};

const dayOf = (date: Date) => formatISO(date, { representation: 'date' });
const websiteOf = ({ email }: DemoContact) => email?.replace(/.*@/, 'www.');

async function addTagsAndFields(write: MemberWrite): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (const tag of TAGS) {
    const { record } = await createTag(write, { ...tag, id: randomUUID() });
    ids.set(tag.name, record.id);
  }
  for (const field of FIELDS) {
    const { record } = await createCustomField(write, { ...field, id: randomUUID() });
    ids.set(field.label, record.id);
  }
  return ids;
}

async function photographCard(context: AppContext, caller: Caller, { person, design }: Meeting) {
  const name = fullName({ first_name: person.name[0], last_name: person.name[1] });
  const details = { ...person, name, jobTitle: person.title, website: websiteOf(person) };
  const { id } = await saveUpload(context, caller, await drawCard(details, design));
  return { id, side: 'front' };
}

function contactFields({ person, eventId, time, ids }: Meeting) {
  const decision = person.custom?.Budget ? { 'Decision date': dayOf(addDays(time, 45)) } : {};
  const phones = [
    { label: 'work', number: person.phone },
    { label: 'mobile', number: person.mobile },
  ];
  return {
    first_name: person.name[0],
    last_name: person.name[1],
    job_title: person.title,
    company: person.company,
    emails: [person.email].filter(Boolean),
    phones: phones.filter((phone) => phone.number),
    websites: [websiteOf(person)].filter(Boolean),
    address: person.address ?? null,
    source: person.typed ? 'manual' : 'card',
    event_id: eventId,
    tag_ids: person.tags?.map((name) => ids.get(name)) ?? [],
    custom_values: Object.entries({ ...person.custom, ...decision }).map(([label, value]) => ({
      field_id: ids.get(label),
      value,
    })),
    created_at: time.toISOString(),
  };
}

async function followUp(write: MemberWrite, contact_id: string, { person, time }: Meeting) {
  for (const [index, text] of (person.notes ?? []).entries()) {
    const created_at = addMinutes(time, 2 + index * 15).toISOString();
    await createNote(write, { id: randomUUID(), contact_id, kind: 'text', text, created_at });
  }
  if (!person.task) return;

  const { title, dueInDays, priority = 'normal', done } = person.task;
  const { record } = await createTask(write, {
    id: randomUUID(),
    contact_id,
    title,
    priority,
    assignee_id: write.userId,
    due_at: setHours(startOfDay(addDays(write.now, dueInDays)), 9).toISOString(),
    created_at: time.toISOString(),
  });
  if (done) await editTask(write, record.id, { version: record.version, status: 'done' });
}

async function meet(context: AppContext, caller: Caller, meeting: Meeting) {
  const images = meeting.person.typed ? [] : [await photographCard(context, caller, meeting)];
  const contact = newContactSchema.parse({ ...contactFields(meeting), id: randomUUID(), images });
  await writeAsMember(context, caller, async (write) => {
    await createContact(write, contact);
    await followUp(write, contact.id, meeting);
    if (meeting.person.deleted) await deleteContact(write, contact.id);
  });
}

/** Fills the directory as if the `staff` had taken turns at the stand. */
export async function seedDemoDirectory(context: AppContext, owner: Caller, staff: Caller[]) {
  const ids = await writeAsMember(context, owner, addTagsAndFields);
  for (const { startsInDays, met, ...event } of EVENTS) {
    const eventId = randomUUID();
    const start = addDays(context.now(), startsInDays);
    const dates = { start_date: dayOf(start), end_date: dayOf(addDays(start, 2)) };
    await writeAsMember(context, owner, (write) =>
      createEvent(write, { ...event, ...dates, id: eventId }),
    );
    for (const [turn, person] of met.entries()) {
      const time = addMinutes(addDays(start, turn < 6 ? 1 : 0), -25 - turn * 14);
      await meet(context, staff[turn % staff.length] ?? owner, {
        person,
        eventId,
        time,
        design: turn,
        ids,
      });
    }
  }
}
