// A company's name is often set over several lines, or word by word in a logo.
import type { Card } from './card';
import { isGarbled } from './evidence';
import {
  hasBusinessWord,
  hasLegalForm,
  isFieldOfWork,
  isGeneric,
  isList,
  isSlogan,
  isTitle,
  runsOn,
} from './kinds';
import { after, areAligned, areOneSize, below } from './layout';
import { joinPhrases, type Phrase } from './phrase';
import { hasEastAsian, isAllCapitals } from './scripts';
import { brandEchoes, brandSpells } from './spelling';
import { LEGAL_FORMS, ORGANISATION_WORDS } from './words/companies';
import { LINKING_WORDS } from './words/prose';

const MOST_PIECES = 3;
const LOGO_SIZE = 1.3;

export function spellsBrand({ words }: Phrase, { brands, freeMailboxes }: Card): boolean {
  const spellings = [words, LEGAL_FORMS.removeFrom(words)];
  return [...brands, ...freeMailboxes].some((brand) =>
    spellings.some((spelling) => brandSpells(brand, spelling)),
  );
}

export const echoesBrand = ({ words }: Phrase, { brands, freeMailboxes }: Card) =>
  [...brands, ...freeMailboxes].some((brand) => brandEchoes(brand, words));

const repeats = (first: Phrase, second: Phrase) =>
  second.words.join('').includes(first.words.join(''));

/** "Dental Clinic" under a logo that does not say what it is. */
function describes(lower: Phrase, upper: Phrase): boolean {
  const isUnfinished = areOneSize(upper, lower)
    ? !ORGANISATION_WORDS.ends(upper.words)
    : upper.size > LOGO_SIZE && !hasBusinessWord(upper);
  return (
    isUnfinished &&
    isGeneric(lower) &&
    hasBusinessWord(lower) &&
    lower.words.length <= 3 &&
    (lower.words.length === 1 || !isFieldOfWork(lower))
  );
}

/** Whether the lower line is the rest of a name that starts in the upper one. */
function wraps(upper: Phrase, lower: Phrase, card: Card): boolean {
  if (
    spellsBrand(joinPhrases(upper, lower), card) &&
    !spellsBrand(upper, card) &&
    !spellsBrand(lower, card)
  )
    return true;
  if (!areAligned(upper, lower) || hasEastAsian(upper.text) !== hasEastAsian(lower.text))
    return false;
  if (repeats(upper, lower) || isTitle(lower) || isList(lower) || isSlogan(lower)) return false;
  if (hasLegalForm(upper)) return isGeneric(upper) || (isGeneric(lower) && hasLegalForm(lower));
  if (hasLegalForm(lower))
    return (
      isGeneric(lower) ||
      runsOn(upper, lower) ||
      (echoesBrand(upper, card) && !echoesBrand(lower, card))
    );
  if (ORGANISATION_WORDS.covers(LINKING_WORDS.removeFrom(upper.words)))
    return lower.size >= upper.size;
  if (spellsBrand(upper, card) && !areOneSize(upper, lower)) return false;

  const isOneLogo =
    lower.size > LOGO_SIZE && isAllCapitals(upper.text) === isAllCapitals(lower.text);
  return (
    describes(lower, upper) ||
    (areOneSize(upper, lower) && isOneLogo) ||
    (areOneSize(upper, lower) && runsOn(upper, lower))
  );
}

/** The phrase with the rest of its name, from along its row and from the lines under it. */
export function withRestOfName(phrase: Phrase, card: Card): Phrase {
  if (phrase.parts.length >= MOST_PIECES || isGarbled(phrase)) return phrase;
  const next = after(phrase, card.phrases, 1.5);
  if (
    next &&
    Math.min(phrase.size, next.size) > LOGO_SIZE &&
    !repeats(phrase, next) &&
    !isGarbled(next)
  ) {
    return withRestOfName(joinPhrases(phrase, next), card);
  }
  const lower = below(phrase, card.phrases);
  const goesOn = lower && !isGarbled(lower) && wraps(phrase, lower, card);
  return goesOn ? withRestOfName(joinPhrases(phrase, lower), card) : phrase;
}

/** Someone who trades under their own name: "Ann Lee" above "Photography". */
export function tradingName(name: Phrase, phrases: Phrase[]): Phrase | undefined {
  const trade = below(name, phrases);
  const isTrade = trade && isGeneric(trade) && hasBusinessWord(trade) && !isFieldOfWork(trade);
  return isTrade ? joinPhrases(name, trade) : undefined;
}
