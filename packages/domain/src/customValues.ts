import type { CustomField } from './records/customField';
import { daySchema } from './records/inputs';

const STORED_NUMBER = /^-?\d+(\.\d+)?$/;
const TYPED_NUMBER = /^(-?)(\d*|\d{1,3}([.,])(?:\d{2,3}\3)*\d{3})(?:([.,])(\d+))?$/;

/** Why a value in its stored form does not suit its field, or null when it does. */
export function customValueProblem(
  field: Pick<CustomField, 'label' | 'type'>,
  value: string,
): string | null {
  if (field.type === 'number' && !STORED_NUMBER.test(value))
    return `${field.label} takes a number, like 1200.5.`;
  if (field.type === 'date' && !daySchema.safeParse(value).success)
    return `${field.label} takes a date, like 2027-03-09.`;
  return null;
}

/** The stored form of "1,200.50", "1.200,50" or "1 200,50", or why there is none. */
export function parseTypedNumber(text: string): { value: string } | { problem: string } {
  const typed = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace('−', '-');
  if (/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(typed)) {
    const whole = typed.replace(/[.,]/, '');
    return {
      problem: `${typed} can be read two ways. Write ${whole}, or ${typed}0 for a decimal.`,
    };
  }
  const [, sign = '', whole = '', groupMark, decimalMark, decimals] =
    TYPED_NUMBER.exec(typed) ?? [];
  if ((!whole && !decimals) || (groupMark && groupMark === decimalMark)) {
    return { problem: 'Enter a number, like 1200 or 12.5.' };
  }
  return { value: `${sign}${whole.replace(/\D/g, '') || '0'}${decimals ? `.${decimals}` : ''}` };
}
