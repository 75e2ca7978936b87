import {
  contactLabel,
  emailLink,
  formatPhone,
  phoneLink,
  shortWebsite,
  unique,
  type Contact,
  type CustomField,
  type PhoneLabel,
} from '@cardhaul/domain';
import { formatDay } from './dates';

/** One value as it is shown, with the address that opens it in another app. */
export type Detail = { label: string; text: string; link?: string };

export const PHONE_LABEL_NAMES: Record<PhoneLabel, string> = {
  mobile: 'Mobile',
  work: 'Work',
  home: 'Home',
  fax: 'Fax',
  other: 'Other',
};

export const phoneDetails = ({ phones }: Contact): Detail[] =>
  phones.map(({ label, number }) => ({
    label: PHONE_LABEL_NAMES[label],
    text: formatPhone(number),
    link: label === 'fax' ? undefined : phoneLink(number),
  }));

export const emailDetails = ({ emails }: Contact): Detail[] =>
  emails.map((email) => ({ label: 'Email', text: email, link: emailLink(email) }));

export const websiteDetails = ({ websites }: Contact): Detail[] =>
  websites.map((website) => ({ label: 'Website', text: shortWebsite(website), link: website }));

export const cardDetails = (contact: Contact): Detail[] => [
  ...phoneDetails(contact),
  ...emailDetails(contact),
  ...websiteDetails(contact),
  ...(contact.address ? [{ label: 'Address', text: contact.address }] : []),
];

export const customDetails = (contact: Contact, fields: readonly CustomField[]): Detail[] =>
  fields
    .map((field) => ({ label: field.label, text: customText(contact, field) }))
    .filter(({ text }) => text);

/** The contact's value for a custom field as people read it, or nothing. */
export function customText({ custom_values }: Contact, { id, type }: CustomField): string {
  const value = custom_values.find(({ field_id }) => field_id === id)?.value ?? '';
  if (value && type === 'date') return formatDay(value);
  return type === 'number' ? groupThousands(value) : value;
}

// From five digits up, so that a year stays "2027".
const groupThousands = (number: string) =>
  number.replace(/^-?\d{5,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** The card as lines of text, for pasting into a message. */
export function contactAsText(contact: Contact): string {
  const heading = unique([contactLabel(contact), contact.job_title, contact.company]);
  const details = cardDetails(contact).map(({ label, text }) => `${label}: ${text}`);
  return [...heading.filter(Boolean), ...details].join('\n');
}
