import { unique } from '@cardhaul/domain';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Phrase } from '../phrase';
import { COUNTRIES, REGION_BY_COUNTRY, US_STATES } from '../words/places';
import { endingOf } from './domains';

/** Country domains that are sold to everyone. */
const BORROWED_ENDINGS = [
  'ai',
  'cc',
  'co',
  'fm',
  'gg',
  'io',
  'ly',
  'me',
  'sh',
  'so',
  'to',
  'tv',
  'ws',
];

/** Scripts, postcodes, tax numbers and company forms that only one country prints. */
const NATIONAL_MARKS = {
  US: new RegExp(`, (?:${US_STATES.join('|')}) ?\\d{5}\\b`),
  CA: /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
  GB: /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
  AU: /\b(?:(?:NSW|VIC|QLD) \d{4}|ABN)\b/,
  BR: /\b(?:CNPJ|CEP:? ?\d{5}-\d{3})\b/,
  IN: /\bGSTIN\b/,
  MY: /\bsdn\.? ?bhd\b/i,
  PL: /\bsp\. ?z ?o\.o\b|\bul\. .*\b\d\d-\d{3}\b/i,
  MX: /\bS\.? ?A\.? de C\.? ?V\b/i,
  TR: /\bltd\.? ?[şs]t[iİ]|\bA\.Ş/i,
  VN: /\bTNHH\b/,
  SG: /\bpte\.? ?ltd\b/i,
  FR: /\b(?:siret|cedex)\b/i,
  JP: /〒|株式会社|有限会社|[\p{sc=Hiragana}\p{sc=Katakana}]{3}/u,
  KR: /\p{sc=Hangul}{3}/u,
};

function regionOfPrefix({ text }: Phrase): string | undefined {
  const number = /\+[\d ().-]{8,}/.exec(text)?.[0];
  return number && parsePhoneNumberFromString(number)?.country;
}

/** A country that ends an address or stands alone, unlike that of "Bank of China". */
function regionOfCountryName({ text, words }: Phrase): string | undefined {
  const name = COUNTRIES.spansIn(words).find(({ end }) => end === words.length);
  const endsAddress = name && (name.start === 0 || /[\d,]/.test(text));
  return endsAddress ? REGION_BY_COUNTRY.get(words.slice(name.start).join('')) : undefined;
}

const regionOfMarks = ({ text }: Phrase) =>
  Object.entries(NATIONAL_MARKS).find(([, mark]) => mark.test(text))?.[0];

function regionOfDomain(domain: string): string | undefined {
  const ending = endingOf(domain);
  if (BORROWED_ENDINGS.includes(ending)) return undefined;
  return ending === 'uk' ? 'GB' : ending.toUpperCase();
}

/** Where a number without a country prefix may be from: what the card shows, then the device. */
export function likelyRegions(phrases: Phrase[], domains: string[], deviceRegion?: string) {
  const regions = [
    ...phrases.map(regionOfPrefix),
    ...phrases.map(regionOfMarks),
    ...phrases.map(regionOfCountryName),
    ...domains.map(regionOfDomain),
    deviceRegion,
  ];
  return unique(
    regions.flatMap((region) => (region && isSupportedCountry(region) ? [region] : [])),
  );
}
