import { CONTACT_FIELD_LABELS, formatPhone, shortWebsite } from '@cardhaul/domain';
import type { Contact, CustomField, DuplicatePair, Tag, TeamEvent } from '@cardhaul/domain';
import { customText } from './contactDetails';

type Setup = { tags: readonly Tag[]; events: readonly TeamEvent[]; fields: readonly CustomField[] };

/** `field` is named as in a merge's lost values. */
type ComparedField = { field: string; label: string; texts: string[] };

function textsByField(
  contact: Contact,
  { tags, events }: Setup,
): Record<string, string | null | undefined> {
  const { first_name, last_name, job_title, company, address } = contact;
  return {
    first_name,
    last_name,
    job_title,
    company,
    address,
    // The invisible space lets an address wrap at its @ in a narrow column.
    emails: contact.emails.join('\n').replaceAll('@', '\u200b@'),
    phones: contact.phones.map(({ number }) => formatPhone(number)).join('\n'),
    websites: contact.websites.map(shortWebsite).join('\n'),
    event_id: events.find(({ id }) => id === contact.event_id)?.name,
    tag_ids: tags.flatMap(({ id, name }) => (contact.tag_ids.includes(id) ? name : [])).join(', '),
  };
}

/** Each field that any of the contacts has, with every contact's value in words. */
export function compareContacts(contacts: Contact[], setup: Setup): ComparedField[] {
  const columns = contacts.map((contact) => textsByField(contact, setup));
  const standard = Object.entries(CONTACT_FIELD_LABELS).map(([field, label]) => ({
    field,
    label,
    texts: columns.map((texts) => texts[field] ?? ''),
  }));
  const custom = setup.fields.map((field) => ({
    field: `custom_values.${field.id}`,
    label: field.label,
    texts: contacts.map((contact) => customText(contact, field) ?? ''),
  }));
  return [...standard, ...custom].filter(({ texts }) => texts.some(Boolean));
}

export function duplicateReason({ first, second, kind }: DuplicatePair<Contact>): string {
  if (first.emails.some((email) => second.emails.includes(email))) return 'Same email';
  return kind === 'likely' && first.phones.length > 0 ? 'Same phone number' : 'Same name';
}
