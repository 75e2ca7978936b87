import { z } from 'zod';
import { LIMITS } from '../limits';
import { foldText, tidyLine } from '../text';
import { fullName, type ContactFields } from './contact';
import {
  blankAsNull,
  blankOr,
  emailSchema,
  lineSchema,
  nullAsBlank,
  paragraphsSchema,
  phoneNumberSchema,
  requiredLineSchema,
  tidiedText,
  versionSchema,
  websiteSchema,
} from './inputs';
import { mediaUrlSchema } from './media';

/** What a digital card and a booth page have in common. */
export type SharedPage = {
  id: string;
  slug: string;
  published: boolean;
  version: number;
  /** The public address, which answers only while the page is published. */
  link: string;
};

/** Takes a slug as people type it: "Jörg Müller" becomes "jorg-muller". */
export const toSlug = (text: string) => foldText(tidyLine(text)).replace(/[ _]/g, '-');

const slugSchema = tidiedText('A link name', LIMITS.slug.max, toSlug)
  .min(LIMITS.slug.min, {
    error: `A link name has ${LIMITS.slug.min} to ${LIMITS.slug.max} characters.`,
    abort: true,
  })
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use the letters a to z and digits, with hyphens between.');

const pageShape = { slug: slugSchema, published: z.boolean('Published is true or false.') };

export const cardFieldsSchema = z.object({
  ...pageShape,
  name: requiredLineSchema('Your name', LIMITS.personName),
  title: blankAsNull(lineSchema('Job title', LIMITS.shortText)),
  company: blankAsNull(lineSchema('Company', LIMITS.shortText)),
  phone: blankOr(phoneNumberSchema),
  email: blankOr(emailSchema),
  website: blankOr(websiteSchema),
  photo_url: mediaUrlSchema.nullable(),
});
export type CardFields = z.output<typeof cardFieldsSchema>;

export type DigitalCard = SharedPage & CardFields & { user_id: string };

export const cardEditSchema = cardFieldsSchema.partial().extend({ version: versionSchema });
export type CardEdit = z.output<typeof cardEditSchema>;

export const SECTION_TYPES = ['product', 'service', 'portfolio'] as const;
export type SectionType = (typeof SECTION_TYPES)[number];

export const SECTION_HEADINGS: Record<SectionType, string> = {
  product: 'Products',
  service: 'Services',
  portfolio: 'Portfolio',
};

const sectionSchema = z.object({
  type: z.enum(SECTION_TYPES, 'An item is a product, a service or part of the portfolio.'),
  title: requiredLineSchema('The title', LIMITS.shortText),
  text: nullAsBlank(paragraphsSchema('The text', LIMITS.boothText)).default(''),
  image_url: mediaUrlSchema.nullable().default(null),
});
export type BoothSection = z.output<typeof sectionSchema>;

const brochureSchema = z.object({
  title: requiredLineSchema('The brochure title', LIMITS.shortText),
  pdf_url: mediaUrlSchema,
  /** The server replaces it with the stored file's own size. */
  size_bytes: z.number('The size is a number of bytes.').default(0),
});
export type Brochure = z.output<typeof brochureSchema>;

export const TOO_MANY_SECTIONS = `A booth page can have up to ${LIMITS.sectionsPerBooth} items.`;
export const TOO_MANY_BROCHURES = `A booth page can have up to ${LIMITS.brochuresPerBooth} brochures.`;

export const boothFieldsSchema = z.object({
  ...pageShape,
  company_name: requiredLineSchema('The company name', LIMITS.shortText),
  description: nullAsBlank(paragraphsSchema('The description', LIMITS.boothText)),
  logo_url: mediaUrlSchema.nullable(),
  sections: z
    .array(sectionSchema, 'Send the items as a list.')
    .max(LIMITS.sectionsPerBooth, TOO_MANY_SECTIONS),
  brochures: z
    .array(brochureSchema, 'Send the brochures as a list.')
    .max(LIMITS.brochuresPerBooth, TOO_MANY_BROCHURES),
});
export type BoothFields = z.output<typeof boothFieldsSchema>;

export type BoothPage = SharedPage & BoothFields & { team_id: string };

export const boothEditSchema = boothFieldsSchema.partial().extend({ version: versionSchema });
export type BoothEdit = z.output<typeof boothEditSchema>;

/** The items as a booth page shows them: under a heading for each type that has any. */
export function groupSections(sections: BoothSection[]) {
  return SECTION_TYPES.map((type) => ({
    type,
    heading: SECTION_HEADINGS[type],
    items: sections.filter((section) => section.type === type),
  })).filter((group) => group.items.length > 0);
}

// The last word, with any lower-case particles before it and any degrees after: "van der Berg, MBA".
const GIVEN_THEN_FAMILY_NAME = /^(.+?) ((?:\p{Ll}\S* )*\S+(?:,.*)?)$/u;

/** Address books keep a name in two parts; a card has it whole, in the order its owner writes it. */
function splitName(name: string) {
  const [, start = name, end = ''] = GIVEN_THEN_FAMILY_NAME.exec(name) ?? [];
  const givenFirst = { first_name: start, last_name: end };
  return fullName(givenFirst) === name ? givenFirst : { first_name: end, last_name: start };
}

const asList = <Item>(item: Item | null) => (item === null ? [] : [item]);

/** What a recipient's address book gets from a digital card. */
export function cardAsContact(card: CardFields): Partial<ContactFields> {
  return {
    ...splitName(card.name),
    job_title: card.title,
    company: card.company,
    emails: asList(card.email),
    phones: asList(card.phone).map((number) => ({ label: 'work', number })),
    websites: asList(card.website),
  };
}
