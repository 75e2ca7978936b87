// MECARD and BIZCARD: one line of `KEY:value;` entries, made to fit a small QR code.
import type { PhoneLabel } from '../phones';
import {
  joinAddress,
  splitEscaped,
  splitName,
  unescapeText,
  type CodeDetails,
} from './codeDetails';

function entriesOf(text: string) {
  const entries = splitEscaped(text.slice(text.indexOf(':') + 1), ';').map((entry) => entry.trim());
  const all = (key: string) =>
    entries
      .filter((entry) => entry.toUpperCase().startsWith(`${key}:`))
      .map((entry) => unescapeText(entry.slice(key.length + 1)));
  return {
    all,
    first: (key: string) => all(key)[0] ?? '',
    phones: (key: string, label: PhoneLabel) => all(key).map((number) => ({ label, number })),
  };
}

export function mecardDetails(text: string): CodeDetails {
  const { all, first, phones } = entriesOf(text);
  return {
    ...splitName(first('N')),
    job_title: first('TITLE'),
    company: first('ORG'),
    address: joinAddress(first('ADR').split(',')),
    emails: all('EMAIL'),
    phones: phones('TEL', 'other'),
    websites: all('URL'),
    note: first('NOTE') || first('MEMO'),
  };
}

export function bizcardDetails(text: string): CodeDetails {
  const { all, first, phones } = entriesOf(text);
  return {
    first_name: first('N'),
    last_name: first('X'),
    job_title: first('T'),
    company: first('C'),
    address: joinAddress(all('A')),
    emails: all('E'),
    phones: [...phones('B', 'work'), ...phones('M', 'mobile'), ...phones('F', 'fax')],
    websites: [],
    note: '',
  };
}
