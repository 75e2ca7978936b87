import {
  memberName,
  type Contact,
  type CustomField,
  type Member,
  type Note,
  type Phone,
  type Tag,
  type TeamEvent,
} from '@cardhaul/domain';
import { toDay } from '../dates';

export type Crm = 'hubspot' | 'salesforce';

export type TeamRecords = {
  notes: readonly Note[];
  tags: readonly Tag[];
  events: readonly TeamEvent[];
  members: readonly Member[];
  fields: readonly CustomField[];
};

type Cell = string | number | null | undefined;

/** Each CRM maps a column by itself only under its own name for the field. */
type Column = Record<Crm, string> & { cell: (contact: Contact) => Cell };

const CARD_COLUMNS: Column[] = [
  { hubspot: 'First Name', salesforce: 'First Name', cell: (contact) => contact.first_name },
  { hubspot: 'Last Name', salesforce: 'Last Name', cell: (contact) => contact.last_name },
  { hubspot: 'Job Title', salesforce: 'Title', cell: (contact) => contact.job_title },
  { hubspot: 'Company Name', salesforce: 'Company', cell: (contact) => contact.company },
  { hubspot: 'Email', salesforce: 'Email', cell: (contact) => contact.emails[0] },
  { hubspot: 'Phone Number', salesforce: 'Phone', cell: phoneCell(deskPhone) },
  { hubspot: 'Mobile Phone Number', salesforce: 'Mobile Phone', cell: phoneCell(mobilePhone) },
  { hubspot: 'Fax Number', salesforce: 'Fax', cell: phoneCell(fax) },
  { hubspot: 'Website URL', salesforce: 'Website', cell: (contact) => contact.websites[0] },
  {
    hubspot: 'Street Address',
    salesforce: 'Street',
    cell: (contact) => contact.address?.replace(/,?\n+/g, ', '),
  },
  {
    hubspot: 'Additional email addresses',
    salesforce: 'Other Emails',
    cell: (contact) => list(contact.emails.slice(1)),
  },
  ownColumn('Other Phones', otherPhones),
  ownColumn('Other Websites', (contact) => list(contact.websites.slice(1))),
];

export function csvColumns(records: TeamRecords): Column[] {
  const tags = byId(records.tags);
  const events = byId(records.events);
  const members = byId(records.members);
  const notes = notesByContact(records.notes, members);
  return [
    ...CARD_COLUMNS,
    { hubspot: 'Note body', salesforce: 'Description', cell: (contact) => notes.get(contact.id) },
    {
      hubspot: 'Contact owner',
      salesforce: 'Record Owner',
      cell: (contact) => members.get(contact.owner_id)?.email,
    },
    ownColumn('Tags', (contact) => list(contact.tag_ids.flatMap((id) => tags.get(id)?.name ?? []))),
    ownColumn('Event', (contact) => contact.event_id && events.get(contact.event_id)?.name),
    ownColumn('Date Added', (contact) => toDay(contact.created_at)),
    ...records.fields.map((field) =>
      ownColumn(field.label, (contact) => customCell(contact, field)),
    ),
  ];
}

/** A column that neither CRM has a standard field for. */
function ownColumn(heading: string, cell: Column['cell']): Column {
  return { hubspot: heading, salesforce: heading, cell };
}

function deskPhone({ phones }: Contact) {
  return (
    phones.find(({ label }) => label === 'work') ??
    phones.find(({ label }) => label === 'other' || label === 'home')
  );
}

function mobilePhone({ phones }: Contact) {
  return phones.find(({ label }) => label === 'mobile');
}

function fax({ phones }: Contact) {
  return phones.find(({ label }) => label === 'fax');
}

function phoneCell(choose: (contact: Contact) => Phone | undefined) {
  return (contact: Contact) => keepDigits(choose(contact)?.number ?? '');
}

function otherPhones(contact: Contact): string {
  const placed = [deskPhone(contact), mobilePhone(contact), fax(contact)];
  const others = contact.phones.filter((phone) => !placed.includes(phone));
  return list(others.map(({ label, number }) => `${label} ${number}`));
}

/**
 * Excel turns +442079460000 into 4.42E+11 and drops the zero of 020. A leading tab makes it keep
 * the text and, unlike an apostrophe, is only white space to a CRM.
 */
function keepDigits(text: string): string {
  return /^[+\d][\d ()./-]*( ext\. \d+)?$/.test(text) ? `\t${text}` : text;
}

function customCell(contact: Contact, field: CustomField): Cell {
  const value = contact.custom_values.find(({ field_id }) => field_id === field.id)?.value;
  if (!value || field.type === 'date') return value;
  // As a number, -5 is not taken for a formula.
  if (field.type === 'number' && String(Number(value)) === value) return Number(value);
  return keepDigits(value);
}

/** Each contact's notes as one text, oldest first. */
function notesByContact(notes: readonly Note[], members: Map<string, Member>) {
  const texts = new Map<string, string>();
  for (const note of [...notes].sort((a, b) => (a.created_at < b.created_at ? -1 : 1))) {
    const author = note.automatic ? 'Cardhaul' : memberName(members.get(note.author_id));
    const line = `${toDay(note.created_at)} ${author}: ${note.text ?? '(voice note)'}`;
    const earlier = texts.get(note.contact_id);
    texts.set(note.contact_id, earlier ? `${earlier}\n${line}` : line);
  }
  return texts;
}

const list = (values: string[]) => values.join('; ');
const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  new Map(items.map((item) => [item.id, item]));
