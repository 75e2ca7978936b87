import {
  LIMITS,
  contactFieldsSchema,
  emailSchema,
  phoneDigits,
  phoneNumberSchema,
  shortWebsite,
  uniqueBy,
  websiteSchema,
  type ReadFields,
  type ReadValue,
} from '@cardhaul/domain';
import type { z } from 'zod';

export const SINGLE_FIELDS = [
  'first_name',
  'last_name',
  'job_title',
  'company',
  'address',
] as const;
export type SingleField = (typeof SINGLE_FIELDS)[number];

export const rounded = (share: number) => Math.round(share * 100) / 100;

function savable({ value, confidence }: ReadValue, schema: z.ZodType<string | null>): ReadValue[] {
  const saved = schema.safeParse(value).data;
  return saved ? [{ value: saved, confidence: rounded(confidence) }] : [];
}

const distinct = <Value extends ReadValue>(values: Value[], keyOf: (value: string) => string) =>
  uniqueBy(values, ({ value }) => keyOf(value)).slice(0, LIMITS.valuesPerList);

/** Only what a contact can hold, each value once, so that a reading can be saved as it is. */
export function savableFields(read: ReadFields): ReadFields {
  const emails = read.emails.flatMap((email) => savable(email, emailSchema));
  const websites = read.websites.flatMap((website) => savable(website, websiteSchema));
  const phones = read.phones.flatMap((phone) =>
    savable(phone, phoneNumberSchema).map((saved) => ({ ...saved, label: phone.label })),
  );
  const fields: ReadFields = {
    emails: distinct(emails, String),
    phones: distinct(phones, phoneDigits),
    websites: distinct(websites, shortWebsite),
  };
  for (const field of SINGLE_FIELDS) {
    const [saved] = read[field] ? savable(read[field], contactFieldsSchema.shape[field]) : [];
    if (saved) fields[field] = saved;
  }
  return fields;
}
