// Version 3.0 (RFC 2426), because Android refuses 4.0. A vCard never holds the team's notes or tags.
import type { Phone, PhoneLabel } from './phones';
import { EMPTY_CONTACT_FIELDS, contactLabel, type ContactFields } from './records/contact';

export const VCARD_TYPE = 'text/vcard';

const LINE_BYTES = 75;

const PHONE_TYPES: Record<PhoneLabel, string> = {
  mobile: 'CELL',
  work: 'WORK,VOICE',
  home: 'HOME,VOICE',
  fax: 'WORK,FAX',
  other: 'VOICE',
};

const escapeText = (text: string) =>
  text.replace(/[\\,;]/g, '\\$&').replace(/\r\n|[\r\n\u0085\u2028\u2029]/g, '\\n');

/** Phones dial an extension written after a comma; they would dial the letters of "ext." too. */
const phoneLine = ({ label, number }: Phone) =>
  `TEL;TYPE=${PHONE_TYPES[label]}:${escapeText(number.replace(' ext. ', ','))}`;

/** Breaks a long line between characters, so that no part is over 75 bytes of UTF-8. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  if (encoder.encode(line).length <= LINE_BYTES) return line;
  let folded = '';
  let bytesInPart = 0;
  for (const character of line) {
    const bytes = character < '\u0080' ? 1 : encoder.encode(character).length;
    if (bytesInPart + bytes > LINE_BYTES) {
      folded += '\r\n ';
      bytesInPart = 1;
    }
    folded += character;
    bytesInPart += bytes;
  }
  return folded;
}

export function toVCard(
  fields: Partial<ContactFields>,
  { photoJpegBase64 }: { photoJpegBase64?: string } = {},
): string {
  const contact = { ...EMPTY_CONTACT_FIELDS, ...fields };
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escapeText(contact.last_name)};${escapeText(contact.first_name)};;;`,
    `FN:${escapeText(contactLabel(contact))}`,
    ...(contact.company ? [`ORG:${escapeText(contact.company)}`] : []),
    ...(contact.job_title ? [`TITLE:${escapeText(contact.job_title)}`] : []),
    ...contact.phones.map(phoneLine),
    ...contact.emails.map((email) => `EMAIL;TYPE=INTERNET:${escapeText(email)}`),
    ...contact.websites.map((website) => `URL:${website.replace(/[\s\\]/g, encodeURIComponent)}`),
    ...(contact.address ? [`ADR;TYPE=WORK:;;${escapeText(contact.address)};;;;`] : []),
    ...(photoJpegBase64 ? [`PHOTO;ENCODING=b;TYPE=JPEG:${photoJpegBase64}`] : []),
    'END:VCARD',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
