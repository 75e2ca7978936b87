import { normaliseWebsite, shortWebsite, type ReadValue } from '@cardhaul/domain';
import { DOUBTFUL, legibilityOf } from '../evidence';
import { hasJobWord, hasLegalForm } from '../kinds';
import { slicePhrase, stretchOf, type Phrase, type Stretch } from '../phrase';
import { isAllCapitals } from '../scripts';
import { splitWords } from '../wordList';
import { CONTACT_LABELS } from '../words/labels';
import {
  PRINTED_DOMAIN,
  endingOf,
  hasFamiliarEnding,
  hasRealEnding,
  isBelievable,
  isPrintedTwice,
  ownerOf,
  repairDomain,
} from './domains';

const SCHEME = /(https?) ?[:;]? ?[/l1I]{2} ?/;
const WWW = /w{2,4}[.,:] ?|w{3} ?\.? ?/;
const WEBSITE = new RegExp(
  `(?<![@\\w])(?:${SCHEME.source})?(${WWW.source})?(${PRINTED_DOMAIN})(/(?!www)[\\w/~%?=&#.-]*[\\w/])?`,
  'giu',
);

export const hostOf = (website: string) => shortWebsite(website).replace(/\/.*/, '');

/** Without "www", an abbreviation or a lost space can pass for a domain, so more is asked. */
function isBareDomain(printed: string, phrase: Phrase): boolean {
  const domain = printed.toLowerCase();
  if (!hasRealEnding(domain) || !/[a-z].|.[a-z]/.test(ownerOf(domain))) return false;
  // "Shop.com, Inc." is a company, and "ASP.NET Developer" a title.
  if (hasFamiliarEnding(domain))
    return printed === domain || !(hasLegalForm(phrase) || hasJobWord(phrase));
  const otherWords = CONTACT_LABELS.removeFrom(splitWords(phrase.text.replace(printed, '')));
  const standsAlone = otherWords.length === 0 && ownerOf(domain).length > 3;
  const hasCountryEnding = /\.[a-z]{2}$/.test(isAllCapitals(printed) ? domain : printed);
  return printed === domain
    ? ownerOf(domain).length > 2 && (standsAlone || endingOf(domain).length === 2)
    : standsAlone && hasCountryEnding;
}

export function findWebsites(phrase: Phrase, phrases: Phrase[]): (ReadValue & Stretch)[] {
  return [...phrase.text.matchAll(WEBSITE)].flatMap((match) => {
    const [, scheme, www, printedDomain = '', path = ''] = match;
    const domain = repairDomain(printedDomain);
    const isAnnounced =
      Boolean(scheme ?? www) ||
      (/\.[a-z]+$/.test(printedDomain) && isPrintedTwice(domain, phrases));
    if (!isAnnounced && !isBareDomain(printedDomain, phrase)) return [];

    const value = normaliseWebsite(
      `${scheme ?? 'https'}://${www ? 'www.' : ''}${domain}${isAllCapitals(printedDomain + path) ? path.toLowerCase() : path}`,
    );
    if (!value) return [];
    const { start, end } = stretchOf(match);
    const legibility = legibilityOf(slicePhrase(phrase, end - (printedDomain + path).length, end));
    const confidence = Math.min(legibility, isBelievable(domain, phrases) ? 1 : DOUBTFUL);
    return [{ value, confidence, start, end }];
  });
}
