import { parse } from 'tldts';
import type { Phrase } from '../phrase';

/** Endings that need no "www" to be believed. "B.Tech" and "Co.Ltd" also end in real ones. */
const FAMILIAR_ENDING = /^(?:com|net|org|edu|gov|info|biz)$/;

const LABEL = /[\p{sc=Latin}\d][\p{sc=Latin}\d-]*/u.source;

/** Before an ending, a dot may have been read as a comma or a space, or gained a space. */
const DOT = [
  /\./,
  /(?: \. ?|[., ] ?)(?=(?:com|net|org|edu|gov|co\. ?[a-z]{2})\b)/,
  /(?: \.|\. |,)(?=[a-z]{2}$)/,
]
  .map(({ source }) => source)
  .join('|');

export const PRINTED_DOMAIN = `${LABEL}(?:(?:${DOT})${LABEL})*`;

export const endingOf = (domain: string) => domain.slice(domain.lastIndexOf('.') + 1);

export const hasFamiliarEnding = (domain: string) => FAMILIAR_ENDING.test(endingOf(domain));

export const hasRealEnding = (domain: string) =>
  domain.includes('.') && parse(domain).isIcann === true;

export const isPrintedTwice = (domain: string, phrases: Phrase[]) =>
  /[\w-]{3}\.\w/.test(domain) &&
  phrases.flatMap(({ text }) => text.toLowerCase().split(domain).slice(1)).length > 1;

/** An ending that does not exist is a misreading, unless it was read the same way twice. */
export const isBelievable = (domain: string, phrases: Phrase[]) =>
  hasRealEnding(domain) || isPrintedTwice(domain, phrases);

/** The part that names the owner: "acme" in "mail.acme.co.uk". */
export const ownerOf = (domain: string) => parse(domain).domainWithoutSuffix ?? '';

export function repairDomain(printed: string): string {
  const domain = printed.toLowerCase().replace(/[ .,]+/g, '.');
  if (hasRealEnding(domain)) return domain;
  return domain
    .replace(/\.(?:c[o0ae](?:m|rn|n|in|ni|r)|om)$/, '.com')
    .replace(/\.(com|net|org)[a-z\d]$/, '.$1')
    .replace(/(?<=[^.]{3})(com|net|org)$/, '.$1');
}
