import type { z } from 'zod';
import type { CodeDetails } from './codes/codeDetails';
import { bizcardDetails, mecardDetails } from './codes/compactDetails';
import { vcardDetails } from './codes/vcardDetails';
import { LIMITS } from './limits';
import { uniqueBy } from './lists';
import { isSameNumber } from './matching/numbers';
import { normalisePhone, type Phone } from './phones';
import { contactFieldsSchema } from './records/contact';
import { emailSchema, phoneNumberSchema, websiteSchema } from './records/inputs';
import { isDoubtful, type ReadFields, type ReadPhone, type ReadValue } from './records/reading';
import { shortWebsite } from './websites';

export type BadgeCode =
  | { kind: 'contact'; fields: ReadFields; note: string | null }
  | { kind: 'website'; website: string }
  | { kind: 'text'; text: string };

const SINGLE_FIELDS = ['first_name', 'last_name', 'job_title', 'company', 'address'] as const;

// A code cannot be misread, but a number without a country still needs a look.
const CERTAIN = 1;
const UNPLACED_NUMBER = 0.5;

/** The texts that a contact can hold, tidied. Forms print things like "n/a" in place of the rest. */
function validValues(texts: string[], schema: z.ZodType<string | null>): ReadValue[] {
  return texts.flatMap((text) => {
    const value = schema.safeParse(text).data;
    return value ? [{ value, confidence: CERTAIN }] : [];
  });
}

function validPhones({ label, number }: Phone, region?: string | null): ReadPhone[] {
  const normalised = normalisePhone(number, region);
  const confidence = normalised ? CERTAIN : UNPLACED_NUMBER;
  return validValues([normalised ?? number], phoneNumberSchema).map(({ value }) => ({
    label,
    value,
    confidence,
  }));
}

const asList = <Value extends ReadValue>(values: Value[]) =>
  uniqueBy(values, ({ value }) => shortWebsite(value)).slice(0, LIMITS.valuesPerList);

function toFields(details: CodeDetails, region?: string | null): ReadFields {
  const fields: ReadFields = {
    emails: asList(validValues(details.emails, emailSchema)),
    phones: asList(details.phones.flatMap((phone) => validPhones(phone, region))),
    websites: asList(validValues(details.websites, websiteSchema)),
  };
  for (const name of SINGLE_FIELDS) {
    const [read] = validValues([details[name]], contactFieldsSchema.shape[name]);
    if (read) fields[name] = read;
  }
  return fields;
}

function detailsOf(text: string): CodeDetails | null {
  if (/^BEGIN:\s*VCARD/i.test(text)) return vcardDetails(text);
  if (/^MECARD:/i.test(text)) return mecardDetails(text);
  if (/^BIZCARD:/i.test(text)) return bizcardDetails(text);
  return null;
}

const namesSomeone = ({ first_name, last_name, company, emails, phones }: ReadFields) =>
  Boolean(first_name ?? last_name ?? company ?? emails[0] ?? phones[0]);

/** Opaque codes hold control characters, which a note can neither show nor store. */
const asNote = (text: string) =>
  text
    .slice(0, LIMITS.badgeCode)
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\p{Zs}]/gu, ' ')
    .trim();

/** What a QR code holds. Nothing ever fetches an address found in one. */
export function parseBadgeCode(code: string, region?: string | null): BadgeCode {
  const text = code.trim();
  const details = detailsOf(text);
  const fields = details && toFields(details, region);
  if (fields && namesSomeone(fields))
    return { kind: 'contact', fields, note: asNote(details.note) || null };

  const website = /^(https?:\/\/|www\.)/i.test(text)
    ? websiteSchema.safeParse(text).data
    : undefined;
  return website ? { kind: 'website', website } : { kind: 'text', text: asNote(text) };
}

/** A code with only a mobile number says nothing against a printed fax. */
const isOutranked = (printed: ReadPhone, coded: ReadPhone[]) =>
  coded.some(
    ({ label, value }) =>
      label === printed.label || isDoubtful(printed) || isSameNumber(value, printed.value),
  );

/** The print's fields with the code's on top: a code outranks the print for the fields it holds. */
export function withBadgeCode(
  printed: ReadFields,
  code: string,
  region?: string | null,
): ReadFields {
  const badge = parseBadgeCode(code, region);
  if (badge.kind === 'text') return printed;
  if (badge.kind === 'website') {
    const coded = { value: badge.website, confidence: CERTAIN };
    const others = printed.websites.filter(
      ({ value }) => shortWebsite(value) !== shortWebsite(coded.value),
    );
    return { ...printed, websites: asList([...others, coded]) };
  }

  const coded = badge.fields;
  // A name is one thing: half from the code and half from the print could be nobody's.
  const { first_name, last_name, ...printedWithoutName } = printed;
  return {
    ...(coded.first_name || coded.last_name ? printedWithoutName : printed),
    ...coded,
    emails: coded.emails.length > 0 ? coded.emails : printed.emails,
    phones: asList([
      ...coded.phones,
      ...printed.phones.filter((phone) => !isOutranked(phone, coded.phones)),
    ]),
    websites: coded.websites.length > 0 ? coded.websites : printed.websites,
  };
}
