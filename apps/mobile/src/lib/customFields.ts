import {
  NEEDS_CHOICES,
  newCustomFieldSchema,
  tidyLine,
  type CustomField,
  type CustomFieldType,
} from '@cardhaul/domain';
import { z } from 'zod';

export const FIELD_TYPES = {
  text: { label: 'Text', icon: 'text-outline', detail: 'A few words, such as a current supplier' },
  number: { label: 'Number', icon: 'calculator-outline', detail: 'A figure, such as a budget' },
  date: { label: 'Date', icon: 'calendar-outline', detail: 'A day, such as when they decide' },
  choice: { label: 'Choice', icon: 'list-outline', detail: 'One from a list that you write' },
} as const satisfies Record<CustomFieldType, object>;

export const sortFields = (fields: readonly CustomField[]) =>
  [...fields].sort((a, b) => a.label.localeCompare(b.label));

const { label, type, choices } = newCustomFieldSchema.shape;

/** In the form the choices are one text, a choice a line, so that a list can be pasted in. */
export const customFieldFormSchema = z
  .object({ label, type, choices: z.string() })
  .transform((field, check) => {
    if (field.type !== 'choice') return { ...field, choices: null };

    const { data, error } = choices.safeParse(field.choices.split('\n').filter(tidyLine));
    if (data?.length) return { ...field, choices: data };
    check.addIssue({
      code: 'custom',
      path: ['choices'],
      message: error?.issues[0]?.message ?? NEEDS_CHOICES,
    });
    return z.NEVER;
  });
