import { z } from 'zod';
import { LIMITS } from '../limits';
import { unique } from '../lists';
import { idSchema, requiredLineSchema } from './inputs';
import { editShape, type SyncedRecord } from './synced';

export const CUSTOM_FIELD_TYPES = ['text', 'number', 'date', 'choice'] as const;
export type CustomFieldType = (typeof CUSTOM_FIELD_TYPES)[number];

const labelSchema = requiredLineSchema('The label', LIMITS.fieldLabel);
const choicesSchema = z
  .array(requiredLineSchema('A choice', LIMITS.fieldLabel), 'Send the choices as a list.')
  .max(LIMITS.choicesPerField, `A field can have up to ${LIMITS.choicesPerField} choices.`)
  .overwrite(unique)
  .nullable();

export const NEEDS_CHOICES = 'Add at least one choice.';

export const hasChoicesIfNeeded = (field: { type: CustomFieldType; choices: string[] | null }) =>
  field.type !== 'choice' || Boolean(field.choices?.length);

export const newCustomFieldSchema = z
  .object({
    id: idSchema,
    label: labelSchema,
    type: z.enum(CUSTOM_FIELD_TYPES, 'A field holds text, a number, a date or a choice.'),
    choices: choicesSchema.default(null),
  })
  .refine(hasChoicesIfNeeded, { error: NEEDS_CHOICES, path: ['choices'] });
export type NewCustomField = z.output<typeof newCustomFieldSchema>;

export type CustomField = SyncedRecord & NewCustomField & { status: 'active' | 'deleted' };

/** The type is fixed once chosen, since contacts already hold values of it. */
export const customFieldEditSchema = z
  .object({ label: labelSchema, choices: choicesSchema })
  .partial()
  .extend(editShape);
export type CustomFieldEdit = z.output<typeof customFieldEditSchema>;
