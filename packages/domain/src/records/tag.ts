import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, requiredLineSchema } from './inputs';
import { editShape, type SyncedRecord } from './synced';

export const TAG_CATEGORIES = [
  'exhibition',
  'conference',
  'customer',
  'industry',
  'territory',
  'priority',
  'other',
] as const;
export type TagCategory = (typeof TAG_CATEGORIES)[number];

/** The colours that the app offers. None is amber, which only ever means "check this". */
export const TAG_COLOURS = {
  Teal: '#14968A',
  Blue: '#3B82F6',
  Purple: '#8B5CF6',
  Pink: '#DB4C96',
  Red: '#E5484D',
  Green: '#3D9A50',
  Grey: '#7A8A8C',
} as const;

const categorySchema = z.enum(TAG_CATEGORIES, 'Choose one of the tag categories.');

const colourNamed = (text: string) =>
  Object.entries(TAG_COLOURS).find(([name]) => name.toLowerCase() === text.toLowerCase())?.[1];

const colourSchema = z
  .string('Choose a colour.')
  .overwrite((colour) => colourNamed(colour) ?? colour)
  .regex(/^#([0-9a-f]{3}){1,2}$/i, 'Give the colour like #14968A.');

export const tagFieldsSchema = z.object({
  name: requiredLineSchema('The tag name', LIMITS.tagName),
  category: categorySchema,
  colour: colourSchema,
});
export type TagFields = z.output<typeof tagFieldsSchema>;

export type Tag = SyncedRecord &
  TagFields & { status: 'active' | 'merged' | 'deleted'; merged_into: string | null };

export const newTagSchema = tagFieldsSchema.extend({
  id: idSchema,
  category: categorySchema.default('other'),
  colour: colourSchema.default(TAG_COLOURS.Teal),
});
export type NewTag = z.output<typeof newTagSchema>;

export const tagEditSchema = tagFieldsSchema.partial().extend(editShape);
export type TagEdit = z.output<typeof tagEditSchema>;

/** Names that differ only in case or spacing are one tag. */
export const tagNameKey = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
