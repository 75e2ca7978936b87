import {
  NEEDS_IDENTITY,
  PHONE_LABELS,
  contactFieldsSchema,
  emailSchema,
  formatPhone,
  hasIdentity,
  normaliseEmail,
  normalisePhone,
  parseTypedNumber,
  phoneNumberSchema,
  websiteSchema,
  type ContactFields,
  type CustomField,
} from '@cardhaul/domain';
import { z } from 'zod';

type FormSetting = {
  /** What the form opened with. A value left as it was is never read anew. */
  opened: ContactFields;
  region: string | undefined;
  customFields: readonly CustomField[];
};

/** What was decided about the matches. It travels with the save, and the server checks it again. */
export type SaveChoice = { merge_into?: string; distinct_from?: string[] };

/** A row may be left blank, but is never null. A blank one is dropped on saving. */
const rowValue = (schema: z.ZodString) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable())
    .transform((text) => text ?? '');

const valuesSchema = contactFieldsSchema.extend({
  emails: z.array(z.object({ value: rowValue(emailSchema) })),
  phones: z.array(z.object({ label: z.enum(PHONE_LABELS), value: rowValue(phoneNumberSchema) })),
  websites: z.array(z.object({ value: rowValue(websiteSchema) })),
  custom_values: z.record(z.string(), z.string().optional()),
});

export type ContactFormValues = z.input<typeof valuesSchema>;

export function toFormValues(fields: ContactFields): ContactFormValues {
  const { first_name, last_name, job_title, company, address, event_id, tag_ids } = fields;
  const emails = fields.emails.map((value) => ({ value }));
  const phones = fields.phones.map(({ label, number }) => ({ label, value: formatPhone(number) }));
  return {
    first_name,
    last_name,
    job_title,
    company,
    address,
    event_id,
    tag_ids,
    emails: emails.length > 0 ? emails : [{ value: '' }],
    phones: phones.length > 0 ? phones : [{ label: 'mobile', value: '' }],
    websites: fields.websites.map((value) => ({ value })),
    custom_values: Object.fromEntries(
      fields.custom_values.map(({ field_id, value }) => [field_id, value]),
    ),
  };
}

// A number kept as printed abroad must not take the country of whoever edits the contact next.
function storedNumber(typed: string, { opened, region }: FormSetting): string {
  const untouched = opened.phones.find(({ number }) => formatPhone(number) === typed);
  return untouched?.number ?? normalisePhone(typed, region) ?? typed;
}

function readCustomValue(fieldId: string, typed: string, { opened, customFields }: FormSetting) {
  const isNumber = customFields.some(({ id, type }) => id === fieldId && type === 'number');
  const isUntouched = opened.custom_values.some(
    ({ field_id, value }) => field_id === fieldId && value === typed,
  );
  return isNumber && !isUntouched && typed.trim() ? parseTypedNumber(typed) : { value: typed };
}

const filled = <Row extends { value: string }>(rows: Row[]) =>
  rows.filter(({ value }) => value.trim());

/** Unchecked, so that it also serves to look for duplicates while someone is still typing. */
export function toContactFields(values: ContactFormValues, setting: FormSetting): ContactFields {
  return {
    ...values,
    emails: filled(values.emails).map(({ value }) => normaliseEmail(value)),
    phones: filled(values.phones).map(({ label, value }) => ({
      label,
      number: storedNumber(value, setting),
    })),
    websites: filled(values.websites).map(({ value }) => value),
    custom_values: Object.entries(values.custom_values).flatMap(([field_id, typed = '']) => {
      const read = readCustomValue(field_id, typed, setting);
      return 'value' in read ? [{ field_id, value: read.value }] : [];
    }),
  };
}

/** Checks the form by the server's own rules, and gives the fields in their stored form. */
export function contactFormSchema(setting: FormSetting) {
  return valuesSchema
    .superRefine((values, context) => {
      const refuse = (path: string[], message: string) =>
        context.addIssue({ code: 'custom', path, message });
      if (!hasIdentity(toContactFields(values, setting))) refuse(['first_name'], NEEDS_IDENTITY);
      for (const [fieldId, typed = ''] of Object.entries(values.custom_values)) {
        const read = readCustomValue(fieldId, typed, setting);
        if ('problem' in read) refuse(['custom_values', fieldId], read.problem);
      }
    })
    .transform((values) => contactFieldsSchema.parse(toContactFields(values, setting)));
}
