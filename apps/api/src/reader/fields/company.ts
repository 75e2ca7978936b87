import type { Card } from './card';
import { isGarbled, likelihoodOf, type Candidate } from './evidence';
import {
  hasBusinessWord,
  hasJobWord,
  hasLegalForm,
  isDepartment,
  isList,
  isOnlyDegrees,
  isPlace,
  isSentence,
  isSlogan,
  lengthInWords,
  runsOn,
} from './kinds';
import { after, areAligned, areOneSize, below, gapBelow, isLargest } from './layout';
import { joinPhrases, sharesPrint, type Phrase } from './phrase';
import { countLetters, hasEastAsian, isAllCapitals } from './scripts';
import { brandEchoes, brandSpells } from './spelling';
import {
  CLOSING_LEGAL_FORMS,
  ENDORSEMENT_WORDS,
  LEGAL_FORMS,
  ORGANISATION_WORDS,
  TRADE_WORDS,
} from './words/companies';
import { LINKING_WORDS } from './words/prose';
import { JOB_QUALIFIERS } from './words/titles';

const GENERIC_WORDS = [
  LEGAL_FORMS,
  ORGANISATION_WORDS,
  TRADE_WORDS,
  JOB_QUALIFIERS,
  CLOSING_LEGAL_FORMS,
  LINKING_WORDS,
];

/** "Engineering Services Ltd" says what a company is, but not which. */
const isGeneric = ({ words }: Phrase) =>
  GENERIC_WORDS.reduce((rest, list) => list.removeFrom(rest), words).length === 0;

const spellsBrand = ({ words }: Phrase, { brands, freeMailboxes }: Card) =>
  [...brands, ...freeMailboxes].some(
    (brand) => brandSpells(brand, words) || brandSpells(brand, LEGAL_FORMS.removeFrom(words)),
  );

/** Whether the lower line is the rest of a name that starts in the upper one. */
function wraps(upper: Phrase, lower: Phrase, card: Card): boolean {
  if (spellsBrand(joinPhrases(upper, lower), card) && !spellsBrand(upper, card)) return true;
  const isOneStyle =
    areOneSize(upper, lower) && hasEastAsian(upper.text) === hasEastAsian(lower.text);
  if (!areAligned(upper, lower) || LEGAL_FORMS.ends(upper.words) || isList(lower)) return false;
  if (isGeneric(lower) && hasLegalForm(lower)) return true;
  const isOneLogo = lower.size > 1.3 && isAllCapitals(upper.text) === isAllCapitals(lower.text);
  const isRest = runsOn(upper, lower) || isOneLogo || (isGeneric(lower) && hasBusinessWord(lower));
  return isOneStyle && isRest && !lower.words.includes(upper.words[0] ?? '');
}

/** The phrase with the rest of its name, from along its row and from the lines under it. */
function withRestOfName(phrase: Phrase, card: Card): Phrase {
  if (phrase.parts.length >= 3 || isGarbled(phrase)) return phrase;
  const next = after(phrase, card.phrases, 1.5);
  if (next && phrase.size > 1.2 && next.size > 1.2 && !next.words.includes(phrase.words[0] ?? '')) {
    return withRestOfName(joinPhrases(phrase, next), card);
  }
  const lower = below(phrase, card.phrases);
  return lower && wraps(phrase, lower, card)
    ? withRestOfName(joinPhrases(phrase, lower), card)
    : phrase;
}

function companyLikelihood(phrase: Phrase, card: Card, name?: Phrase): number {
  const { text, words } = phrase;
  const isLegalName = hasLegalForm(phrase);
  const isOrganisation = ORGANISATION_WORDS.isIn(words);
  const isSpelled = spellsBrand(phrase, card);
  const isEchoed = [...card.brands, ...card.freeMailboxes].some((brand) =>
    brandEchoes(brand, words),
  );
  const isVouchedFor = isLegalName || isSpelled;
  const readable = card.phrases.filter(
    (other) => !isGarbled(other) && countLetters(other.text) > 2,
  );
  const repeatsLogo = (other: Phrase) =>
    !sharesPrint(other, phrase) && other.size > 1.2 && brandEchoes(other.words.join(''), words);

  return likelihoodOf(-2.5, {
    legalForm: [isLegalName, 5],
    organisationWord: [!isLegalName && isOrganisation, 2.7],
    tradeWord: [!isLegalName && !isOrganisation && TRADE_WORDS.isIn(words), 1.7],
    spellsTheDomain: [isSpelled, 4],
    echoesTheDomain: [!isSpelled && isEchoed, 3.2],
    repeatsTheLogo: [readable.some(repeatsLogo), 1],
    largePrint: [phrase.size > 1.2, 1.2],
    largestPrint: [phrase.size > 1.1 && isLargest(phrase, readable), 1.5],
    wholeOfWrappedName: [phrase.parts.length > 0, 0.4 * phrase.parts.length],
    byNameOnBadge: [
      card.isBadge &&
        name !== undefined &&
        Math.min(gapBelow(name, phrase), gapBelow(phrase, name)) < 3,
      3,
    ],
    generic: [isGeneric(phrase), -2],
    endorsement: [
      ENDORSEMENT_WORDS.isIn(words) || /^an? .* (?:company|enterprise)\b/i.test(text),
      -5,
    ],
    department: [!isLegalName && isDepartment(phrase), -3],
    jobWord: [!isVouchedFor && hasJobWord(phrase), -2],
    degrees: [isOnlyDegrees(phrase), -3],
    place: [!isVouchedFor && isPlace(phrase), -4],
    slogan: [!isVouchedFor && isSlogan(phrase), -2.5],
    sentence: [!isVouchedFor && isSentence(phrase), -1.5],
    list: [!isVouchedFor && isList(phrase), -2],
    number: [/\d{3}/.test(text), -2],
    tooShort: [countLetters(text) < 3 && !hasEastAsian(text), -2],
    oneCharacter: [countLetters(text) < 2, -3],
    tooLong: [!isLegalName && lengthInWords(phrase) > 6, -1.5],
    besideContactDetail: [phrase.isRemnant, -1],
    garbled: [isGarbled(phrase), -2.5],
  });
}

export function companyCandidates(card: Card, name?: Phrase): Candidate[] {
  const wrapped = card.phrases.map((phrase) => withRestOfName(phrase, card));
  return [...new Set([...card.phrases, ...wrapped])].map((phrase) => ({
    phrase,
    likelihood: companyLikelihood(phrase, card, name),
  }));
}
