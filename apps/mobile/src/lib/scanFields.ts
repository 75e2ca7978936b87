import {
  EMPTY_CONTACT_FIELDS,
  formatPhone,
  fullName,
  isDoubtful,
  parseBadgeCode,
  unique,
  type CardLine,
  type ContactFields,
  type ContactSource,
  type ReadFieldName,
  type ReadFields,
} from '@cardhaul/domain';
import type { ScanJob } from '../sync/scans/scanJob';
import type { ContactFormValues } from './contactForm';

type Evidence = Pick<ScanJob, 'extraction' | 'code' | 'region'>;

/** What the reader found or, until it answers, what a badge's code says by itself. */
export function readFieldsOf({ extraction, code, region }: Evidence): ReadFields | null {
  if (extraction) return extraction.fields;
  const badge = code ? parseBadgeCode(code, region) : null;
  return badge?.kind === 'contact' ? badge.fields : null;
}

export const sourceOf = ({ extraction, code }: Evidence): ContactSource =>
  extraction?.source ?? (code ? 'badge' : 'card');

export function contactFieldsOf(read: ReadFields | null): ContactFields {
  if (!read) return EMPTY_CONTACT_FIELDS;
  return {
    ...EMPTY_CONTACT_FIELDS,
    first_name: read.first_name?.value ?? '',
    last_name: read.last_name?.value ?? '',
    job_title: read.job_title?.value ?? null,
    company: read.company?.value ?? null,
    address: read.address?.value ?? null,
    emails: read.emails.map(({ value }) => value),
    phones: read.phones.map(({ label, value }) => ({ label, number: value })),
    websites: read.websites.map(({ value }) => value),
  };
}

export const countDoubts = (read: ReadFields) =>
  Object.values(read).flat().filter(isDoubtful).length;

/** Whether a field still shows a value that the reader was unsure of. */
export function showsDoubtfulValue(read: ReadFields, name: ReadFieldName, shown: string): boolean {
  const doubtful = [read[name] ?? []].flat().filter(isDoubtful);
  return doubtful.some(({ value }) => shown === (name === 'phones' ? formatPhone(value) : value));
}

/** In the order of the form. */
const FIELD_NOUNS = [
  ['first_name', 'first name'],
  ['last_name', 'last name'],
  ['job_title', 'job title'],
  ['company', 'company'],
  ['emails', 'email'],
  ['phones', 'phone'],
  ['websites', 'website'],
  ['address', 'address'],
] as const;

/** Names each field of the form that is still amber, and the name while there is none. */
export function doubtsLeft(read: ReadFields, values: ContactFormValues): string[] {
  const amber = FIELD_NOUNS.flatMap(([name, noun]) => {
    const held = values[name] ?? '';
    const shown = Array.isArray(held) ? held.map(({ value }) => value) : [held];
    return shown.filter((text) => showsDoubtfulValue(read, name, text)).map(() => noun);
  });
  return fullName(values) ? amber : ['name', ...amber];
}

/** The card's lines, likeliest for this field first, then in the order they are printed. */
export function linesFor(name: ReadFieldName, lines: CardLine[]): string[] {
  const likelihoodOf = (line: CardLine) => line.likelihood[name] ?? 0;
  return unique(
    [...lines].sort((a, b) => likelihoodOf(b) - likelihoodOf(a)).map(({ text }) => text),
  );
}
