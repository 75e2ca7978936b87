import { normaliseWebsite, shortWebsite, type ReadValue } from '@cardhaul/domain';
import { DOUBTFUL, legibilityOf } from '../evidence';
import { hasJobWord, hasLegalForm } from '../kinds';
import { slicePhrase, stretchOf, type Phrase, type Stretch } from '../phrase';
import { isAllCapitals } from '../scripts';
import { splitWords } from '../wordList';
import { CONTACT_LABELS } from '../words/labels';
import {
  PRINTED_DOMAIN,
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
  const isInSmallLetters = printed === domain;
  // "Shop.com, Inc." is a company, and "ASP.NET Developer" a title.
  const isPartOfAField = hasLegalForm(phrase) || hasJobWord(phrase);
  if (hasFamiliarEnding(domain)) return isInSmallLetters || !isPartOfAField;

  const otherWords = CONTACT_LABELS.removeFrom(splitWords(phrase.text.replace(printed, '')));
  const standsAlone = otherWords.length === 0 && ownerOf(domain).length > 3;
  const hasCountryEnding = /[\w-]{3}(?:\.[a-z]{2})+$/.test(
    isAllCapitals(printed) ? domain : printed,
  );
  return isInSmallLetters ? standsAlone || hasCountryEnding : standsAlone && hasCountryEnding;
}

export function findWebsites(phrase: Phrase, phrases: Phrase[]): (ReadValue & Stretch)[] {
  return [...phrase.text.matchAll(WEBSITE)].flatMap((match) => {
    const [printed, scheme, www, printedDomain = '', printedPath = ''] = match;
    const domain = repairDomain(printedDomain);
    const isRepeated = /\.[a-z]+$/.test(printedDomain) && isPrintedTwice(domain, phrases);
    if (!scheme && !www && !isRepeated && !isBareDomain(printedDomain, phrase)) return [];

    const path = isAllCapitals(printed) ? printedPath.toLowerCase() : printedPath;
    const value = normaliseWebsite(`${scheme ?? 'https'}://${www ? 'www.' : ''}${domain}${path}`);
    if (!value) return [];
    const { start, end } = stretchOf(match);
    const legibility = legibilityOf(slicePhrase(phrase, end - (printedDomain + path).length, end));
    const confidence = Math.min(legibility, isBelievable(domain, phrases) ? 1 : DOUBTFUL);
    return [{ value, confidence, start, end }];
  });
}
