// The pieces that every form and request body is built from. Messages are fit to show a person.
import { z } from 'zod';
import { isEmail, normaliseEmail } from '../emails';
import { LIMITS } from '../limits';
import { normalisePhone, phoneDigits } from '../phones';
import { isStorableText, tidyLine } from '../text';
import { normaliseWebsite } from '../websites';

// Normalising a huge run of accents takes minutes, so what no tidying could save is left as it is.
const isFarTooLong = (text: string, max: number) => text.length > 2 * max + 100;

export function tidiedText(label: string, max: number, tidy: (text: string) => string) {
  return z
    .string(`${label} is missing or is not text.`)
    .overwrite((text) => (isFarTooLong(text, max) ? text : tidy(text)))
    .max(max, { error: `${label} can be up to ${max} characters.`, abort: true })
    .refine(isStorableText, `${label} has a character that can't be saved.`);
}

/** A sign-in or invite code, in any case and spacing. */
export const typedCodeSchema = (label: string) =>
  tidiedText(label, LIMITS.shortText, (code) =>
    tidyLine(code.normalize('NFKC')).replace(/[ -]/g, '').toUpperCase(),
  );

export const lineSchema = (label: string, max: number) => tidiedText(label, max, tidyLine);

export const requiredLineSchema = (label: string, max: number) =>
  lineSchema(label, max).min(1, `${label} can't be empty.`);

export const paragraphsSchema = (label: string, max: number) =>
  tidiedText(label, max, (text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim());

/** An optional text is stored as null, never as an empty string. */
export const blankAsNull = (schema: z.ZodString) =>
  schema.nullable().transform((text) => text || null);

/** A value that may be left blank, and is checked by `schema` when it is not. */
export const blankOr = (schema: z.ZodType<string, string>) =>
  z.preprocess(
    (text: string | null) => (typeof text === 'string' ? text.trim() || null : text),
    schema.nullable(),
  );

/** For a text that is stored empty, never as null. */
export const nullAsBlank = (schema: z.ZodString) =>
  z.preprocess((text: string) => (text === null ? '' : text), schema);

export const idSchema = z
  .guid({
    error: ({ input, path }) =>
      input === undefined ? `"${String(path?.at(-1))}" is missing.` : 'That id is not valid.',
  })
  .toLowerCase();

const isInOurEra = (isoText: string) => isoText >= '1900' && isoText < '3000';

/** Any ISO time in; UTC with milliseconds out, so that stored times compare as text. */
export const timeSchema = z.iso
  .datetime({ offset: true, error: 'Give the time like 2027-03-09T14:30:00Z.' })
  .refine(isInOurEra, 'Choose a year from 1900 to 2999.')
  .transform((time) => new Date(time).toISOString());

export const daySchema = z.iso
  .date('Give the date like 2027-03-09.')
  .refine(isInOurEra, 'Choose a year from 1900 to 2999.');

export const emailSchema = tidiedText('Email', LIMITS.email, normaliseEmail).refine(
  isEmail,
  'Enter an email address like name@company.com.',
);

export const websiteSchema = tidiedText(
  'Website',
  LIMITS.website,
  (text) => normaliseWebsite(text) ?? text,
).refine((text) => normaliseWebsite(text) !== null, 'Enter a web address like company.com.');

/** Knows no region: a form normalises with the phone's own first. What is left stays as printed. */
export const phoneNumberSchema = lineSchema('Phone number', LIMITS.phone)
  .refine((text) => phoneDigits(text).length >= 3, 'Enter a phone number with its digits.')
  .overwrite((text) => normalisePhone(text) ?? text);

export const versionSchema = z.int32('The version is missing or is not a whole number.').min(0);
