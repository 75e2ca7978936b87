import { z } from 'zod';
import { LIMITS } from '../limits';
import { unique, uniqueBy } from '../lists';
import { formatPhone, phoneDigits, toPhoneLabel } from '../phones';
import { shortWebsite } from '../websites';
import {
  blankAsNull,
  blankOr,
  emailSchema,
  idSchema,
  lineSchema,
  nullAsBlank,
  paragraphsSchema,
  phoneNumberSchema,
  timeSchema,
  websiteSchema,
} from './inputs';
import { mediaIdOf, mediaUrlSchema } from './media';
import { editShape, type SyncedRecord } from './synced';

export const CARD_SIDES = ['front', 'back'] as const;
export type CardSide = (typeof CARD_SIDES)[number];
export type CardImage = {
  id: string;
  side: CardSide;
  blob_url: string;
  width: number;
  height: number;
};

const CONTACT_SOURCES = ['card', 'badge', 'manual'] as const;
export type ContactSource = (typeof CONTACT_SOURCES)[number];

const listOf = <Item extends z.ZodType>(
  item: Item,
  plural: string,
  max: number = LIMITS.valuesPerList,
) =>
  z
    .array(item, `Send the ${plural} as a list.`)
    .max(max, `A contact can have up to ${max} ${plural}.`);

const phoneSchema = z.object({
  label: z
    .string("A phone's label is text.")
    .nullish()
    .transform((label) => toPhoneLabel(label ?? '')),
  number: blankOr(phoneNumberSchema),
});

const withoutBlanks = (values: (string | null)[]) => values.filter((value) => value !== null);

/** Always stored as text: a number as "1200.5", a date as "2027-03-09". */
const customValueSchema = z.object({
  field_id: idSchema,
  value: z
    .union([z.string(), z.number(), z.null()], 'A custom value is text or a number.')
    .transform((value) => String(value ?? ''))
    .pipe(lineSchema('A custom value', LIMITS.customValue)),
});
export type CustomValue = z.output<typeof customValueSchema>;

/** The fields that a person edits. */
export const contactFieldsSchema = z.object({
  first_name: nullAsBlank(lineSchema('First name', LIMITS.personName)),
  last_name: nullAsBlank(lineSchema('Last name', LIMITS.personName)),
  job_title: blankAsNull(lineSchema('Job title', LIMITS.shortText)),
  company: blankAsNull(lineSchema('Company', LIMITS.shortText)),
  emails: listOf(blankOr(emailSchema), 'emails').transform((emails) =>
    unique(withoutBlanks(emails)),
  ),
  phones: listOf(phoneSchema, 'phones').transform((phones) =>
    uniqueBy(
      phones.flatMap(({ label, number }) => (number ? { label, number } : [])),
      (phone) => phoneDigits(phone.number),
    ),
  ),
  websites: listOf(blankOr(websiteSchema), 'websites').transform((websites) =>
    uniqueBy(withoutBlanks(websites), shortWebsite),
  ),
  address: blankAsNull(paragraphsSchema('Address', LIMITS.address)),
  event_id: idSchema.nullable(),
  tag_ids: listOf(idSchema, 'tags', LIMITS.tagsPerContact).overwrite(unique),
  custom_values: listOf(
    customValueSchema,
    'custom values',
    LIMITS.customValuesPerContact,
  ).transform((values) =>
    uniqueBy(
      values.filter(({ value }) => value !== ''),
      (value) => value.field_id,
    ),
  ),
});
export type ContactFields = z.output<typeof contactFieldsSchema>;

export const EMPTY_CONTACT_FIELDS: ContactFields = {
  first_name: '',
  last_name: '',
  job_title: null,
  company: null,
  emails: [],
  phones: [],
  websites: [],
  address: null,
  event_id: null,
  tag_ids: [],
  custom_values: [],
};

export type Contact = SyncedRecord &
  ContactFields & {
    source: ContactSource;
    /** Who scanned or entered it. */
    owner_id: string;
    images: CardImage[];
    dedupe_key: string;
    /** Contacts that someone has said are other people; they are not offered as duplicates again. */
    distinct_from: string[];
    status: 'active' | 'merged' | 'deleted';
    merged_into: string | null;
    /** Set while a deleted contact can be restored; a purge blanks it with the rest. */
    deleted_at: string | null;
  };

export const RESTORE_DAYS = 30;

export const NEEDS_IDENTITY = 'Add a name, company, email or phone.';

export function hasIdentity(fields: Partial<ContactFields>): boolean {
  const { first_name, last_name, company, emails, phones } = fields;
  return Boolean(first_name || last_name || company || emails?.length || phones?.length);
}

const distinctFromSchema = z.preprocess(
  (ids: string[] | string | null) => (typeof ids === 'string' ? [ids] : (ids ?? [])),
  listOf(idSchema, 'look-alikes', LIMITS.lookAlikes),
);

const sideSchema = z.enum(CARD_SIDES, 'A photo is of the front or the back.');

const newPhotoSchema = z.union(
  [
    z
      .object({ blob_url: mediaUrlSchema, side: sideSchema })
      .transform(({ blob_url, side }) => ({ id: mediaIdOf(blob_url), side })),
    z.object({ id: idSchema, side: sideSchema }),
  ],
  "A photo needs its side, front or back, and its upload's id or address.",
);

/** `POST /contacts`. Fields left out are empty; `created_at` is the time of capture. */
export const newContactSchema = contactFieldsSchema
  .partial()
  .extend({
    id: idSchema,
    source: z.enum(CONTACT_SOURCES, 'The source is card, badge or manual.').default('manual'),
    images: listOf(newPhotoSchema, 'new photos', CARD_SIDES.length).default([]),
    created_at: timeSchema.optional(),
    merge_into: idSchema.nullish(),
    distinct_from: distinctFromSchema.default([]),
  })
  .refine(hasIdentity, NEEDS_IDENTITY)
  .transform((contact) => ({ ...EMPTY_CONTACT_FIELDS, ...contact }));
export type NewContact = z.output<typeof newContactSchema>;

export const contactEditSchema = contactFieldsSchema
  .extend({ distinct_from: distinctFromSchema })
  .partial()
  .extend(editShape);
export type ContactEdit = z.output<typeof contactEditSchema>;

/** `POST /contacts/:id/merge` folds that contact into the one named here. */
export const mergeRequestSchema = z.object({ into: idSchema });

type Named = Pick<ContactFields, 'first_name' | 'last_name'>;

const EAST_ASIAN_NAME = /^[\u3005\u3040-\u309f\u3400-\u9fff\uac00-\ud7af]+$/;

/** Chinese, Japanese and Korean names are written family name first. */
export function fullName({ first_name, last_name }: Named): string {
  const parts = EAST_ASIAN_NAME.test(first_name + last_name)
    ? [last_name, first_name]
    : [first_name, last_name];
  return parts.join(' ').trim();
}

/** What a contact is called on screen: any one of name, company, email or phone may be all it has. */
export function contactLabel(contact: ContactFields): string {
  return (
    fullName(contact) ||
    contact.company ||
    contact.emails[0] ||
    formatPhone(contact.phones[0]?.number ?? '')
  );
}
