import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';
import { tidyLine } from './text';

export const PHONE_LABELS = ['mobile', 'work', 'home', 'fax', 'other'] as const;
export type PhoneLabel = (typeof PHONE_LABELS)[number];
export type Phone = { label: PhoneLabel; number: string };

/** The nearest of our labels to someone else's, such as "Cell" or a vCard's "WORK,FAX". */
export function toPhoneLabel(text: string): PhoneLabel {
  if (/fax/i.test(text)) return 'fax';
  if (/cell|mobile|iphone/i.test(text)) return 'mobile';
  if (/work|main|office|direct/i.test(text)) return 'work';
  return /home/i.test(text) ? 'home' : 'other';
}

function parsePhone(text: string, region?: string | null): PhoneNumber | undefined {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const plain = tidyLine(text.normalize('NFKC')).replace(/^tel:/i, '').replace(/^\(\+/, '+(');
  // People write 00 for + even where the phone's own region dials abroad differently.
  return [plain, plain.replace(/^00/, '+')]
    .map((spelling) => parsePhoneNumberFromString(spelling, { defaultCountry, extract: false }))
    .find((phone) => (/^(\+|00)/.test(plain) ? phone?.isPossible() : phone?.isValid()));
}

/**
 * The stored form, "+442079460000" or "+442079460000 ext. 12". A number without a country prefix
 * must be valid in `region`. Null when it cannot be normalised; callers then keep it as printed.
 */
export function normalisePhone(text: string, region?: string | null): string | null {
  const phone = parsePhone(text, region);
  if (!phone) return null;
  return phone.ext ? `${phone.number} ext. ${phone.ext}` : phone.number;
}

/** A stored number spaced for reading: "+44 20 7946 0000". */
export const formatPhone = (number: string) => parsePhone(number)?.formatInternational() ?? number;

export const phoneDigits = (number: string) => number.normalize('NFKC').replace(/\D/g, '');

/** A `tel:` link. The comma makes a dialler pause before the extension. */
export function phoneLink(number: string): string {
  const phone = parsePhone(number);
  if (!phone) return `tel:${number.replace(/[^\d+]/g, '')}`;
  return phone.ext ? `tel:${phone.number},${phone.ext}` : `tel:${phone.number}`;
}
