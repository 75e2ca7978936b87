import { toPhoneLabel } from '../phones';
import {
  joinAddress,
  splitEscaped,
  splitName,
  unescapeText,
  type CodeDetails,
} from './codeDetails';
import { vcardProperties, type VCardProperty } from './vcardProperties';

const textOf = (property?: VCardProperty) => unescapeText(property?.value ?? '');
const partsOf = (property?: VCardProperty) =>
  splitEscaped(property?.value ?? '', ';').map(unescapeText);
const isForWork = (property: VCardProperty) => property.parameters.includes('WORK');

function personName(structured: string[], formatted: string, company: string) {
  const [family = '', given = '', middle = ''] = structured;
  if (given && family) return { first_name: `${given} ${middle}`.trim(), last_name: family };
  // Code generators often put the whole name in one part, or the company in place of a name.
  const wholeName = formatted || given || family;
  if (wholeName === family && !/[\s,]/.test(family)) return { first_name: '', last_name: family };
  return splitName(wholeName === company ? '' : wholeName);
}

export function vcardDetails(text: string): CodeDetails {
  const properties = vcardProperties(text).filter(({ value }) => /[^;\s]/.test(value));
  // These are business contacts, so work details come first.
  const workFirst = [
    ...properties.filter(isForWork),
    ...properties.filter((property) => !isForWork(property)),
  ];
  const all = (name: string) => workFirst.filter((property) => property.name === name);
  const first = (name: string) => all(name)[0];
  const [company = ''] = partsOf(first('ORG'));

  return {
    ...personName(partsOf(first('N')), textOf(first('FN')), company),
    job_title: textOf(first('TITLE') ?? first('ROLE')),
    company,
    address: joinAddress(partsOf(first('ADR') ?? first('LABEL'))),
    emails: all('EMAIL').map(textOf),
    phones: all('TEL').map((phone) => ({
      label: toPhoneLabel(phone.parameters),
      number: textOf(phone).replace(/^tel:/i, ''),
    })),
    websites: all('URL').map(textOf),
    note: all('NOTE').map(textOf).join('\n'),
  };
}
