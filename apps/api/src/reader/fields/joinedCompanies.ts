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
  namesOrganisation,
  runsOn,
} from './kinds';
import { after, areAligned, areOneSize, below } from './layout';
import { joinPhrases, type Phrase } from './phrase';
import { isAllCapitals, shareScript } from './scripts';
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

/** A legal name goes on only where one of its lines could not stand alone. */
function wrapsLegalName(upper: Phrase, lower: Phrase, card: Card): boolean {
  if (hasLegalForm(upper)) return isGeneric(upper) || (isGeneric(lower) && hasLegalForm(lower));
  // Unless the logo is the legal name's initials, or a whole name itself.
  const isOnlyABrand = upper.text.length > 5 && !namesOrganisation(upper);
  const lacksBrand = isOnlyABrand && echoesBrand(upper, card) && !echoesBrand(lower, card);
  return isGeneric(lower) || runsOn(upper, lower) || lacksBrand;
}

function wrapsBrand(upper: Phrase, lower: Phrase, card: Card): boolean {
  const onlyIntroduces = ORGANISATION_WORDS.covers(LINKING_WORDS.removeFrom(upper.words));
  if (onlyIntroduces) return lower.size >= upper.size;
  if (!areOneSize(upper, lower)) return describes(lower, upper) && !spellsBrand(upper, card);
  const isOneLogo =
    lower.size > LOGO_SIZE &&
    !ORGANISATION_WORDS.ends(upper.words) &&
    isAllCapitals(upper.text) === isAllCapitals(lower.text);
  return isOneLogo || runsOn(upper, lower) || describes(lower, upper);
}

/** Whether the lower line is the rest of a name that starts in the upper one. */
function wraps(upper: Phrase, lower: Phrase, card: Card): boolean {
  const isSpelled = (phrase: Phrase) => spellsBrand(phrase, card);
  if (isSpelled(joinPhrases(upper, lower)) && ![upper, lower].some(isSpelled)) return true;

  const areSetTogether = areAligned(upper, lower) && shareScript(upper.text, lower.text);
  const isSomethingElse = [isTitle, isList, isSlogan].some((isKind) => isKind(lower));
  if (!areSetTogether || isSomethingElse || repeats(upper, lower)) return false;
  return [upper, lower].some(hasLegalForm)
    ? wrapsLegalName(upper, lower, card)
    : wrapsBrand(upper, lower, card);
}

/** A logo is found word by word. Several words together are a name, with an emblem before it. */
const continuesLogo = (phrase: Phrase, next: Phrase) =>
  Math.min(phrase.size, next.size) > LOGO_SIZE &&
  (next.words.length === 1 || isGeneric(next) || hasBusinessWord(phrase)) &&
  !repeats(phrase, next);

function nextPiece(phrase: Phrase, card: Card): Phrase | undefined {
  const next = after(phrase, card.phrases, 1.5);
  if (next && continuesLogo(phrase, next)) return next;
  const lower = below(phrase, card.phrases);
  return lower && wraps(phrase, lower, card) ? lower : undefined;
}

/** The phrase with the rest of its name, from along its row and from the lines under it. */
export function withRestOfName(phrase: Phrase, card: Card): Phrase {
  const next = phrase.parts.length < MOST_PIECES ? nextPiece(phrase, card) : undefined;
  if (!next || [phrase, next].some(isGarbled)) return phrase;
  return withRestOfName(joinPhrases(phrase, next), card);
}

/** Someone who trades under their own name: "Ann Lee" above "Photography". */
export function tradingName(name: Phrase, phrases: Phrase[]): Phrase | undefined {
  const trade = below(name, phrases);
  const isTrade = trade && isGeneric(trade) && hasBusinessWord(trade) && !isFieldOfWork(trade);
  return isTrade ? joinPhrases(name, trade) : undefined;
}
