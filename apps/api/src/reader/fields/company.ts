import type { Card } from './card';
import {
  DOUBTFUL,
  isConvincing,
  isGarbled,
  isHardToRead,
  likelihoodOf,
  type Candidate,
  type Evidence,
} from './evidence';
import { echoesBrand, spellsBrand, tradingName, withRestOfName } from './joinedCompanies';
import {
  hasJobWord,
  hasLegalForm,
  isDepartment,
  isGeneric,
  isList,
  isOnlyDegrees,
  isPlace,
  isSentence,
  isSlogan,
  lengthInWords,
} from './kinds';
import { gapBelow, gapBetween, isLargest } from './layout';
import { sharesPrint, type Phrase } from './phrase';
import { countLetters, hasEastAsian } from './scripts';
import { brandEchoes } from './spelling';
import { ENDORSEMENT_WORDS, ORGANISATION_WORDS, TRADE_WORDS } from './words/companies';

/** Who the card is about, and what else on it reads like a person's name. */
type People = { name?: Phrase; title?: Phrase; otherNames?: Phrase[] };

/** It outranks its schools, institutes and centres, which are printed with it. */
const UNIVERSITY = /[uü]ni[vw]er[sz]|大学|大學|대학교/iu;

const PARENT_COMPANY = /^\(?an? .* (?:company|co|enterprise|concern)\b/i;

function wordEvidence(phrase: Phrase, card: Card): Evidence {
  const { text, words } = phrase;
  const isLegalName = hasLegalForm(phrase);
  const isOrganisation = ORGANISATION_WORDS.isIn(words);
  const isSpelled = spellsBrand(phrase, card);
  const isEchoed = echoesBrand(phrase, card);
  const isUnproven = !isLegalName && !isSpelled;
  return {
    legalForm: [isLegalName, 5],
    organisationWord: [!isLegalName && isOrganisation, 2.7],
    university: [UNIVERSITY.test(text), 1],
    tradeWord: [!isLegalName && !isOrganisation && TRADE_WORDS.isIn(words), 1.7],
    spellsTheDomain: [isSpelled, 4],
    echoesTheDomain: [!isSpelled && isEchoed && !isGeneric(phrase), 3.2],
    generic: [!isSpelled && isGeneric(phrase), -2],
    endorsement: [ENDORSEMENT_WORDS.isIn(words) || PARENT_COMPANY.test(text), -5],
    department: [isUnproven && phrase.size < 1.2 && isDepartment(phrase), -3],
    jobWord: [isUnproven && hasJobWord(phrase), -2],
    degrees: [isUnproven && isOnlyDegrees(phrase), -3],
    otherThanTheDomain: [!isLegalName && card.brands.length > 0 && !isSpelled && !isEchoed, -0.3],
    place: [isUnproven && !isOrganisation && isPlace(phrase), -4],
    slogan: [isUnproven && isSlogan(phrase), -2.5],
    sentence: [isUnproven && isSentence(phrase), -1.5],
    endsInSmallLetters: [isUnproven && /\p{Lu}.* \p{Ll}+\.?$/u.test(text), -0.7],
    list: [isUnproven && isList(phrase), -2],
    number: [/\d{3}/.test(text), -2],
    longNumber: [isUnproven && /\d[\d -]{6}/.test(text), -3],
    tooShort: [countLetters(text) < 3 && !hasEastAsian(text), -2],
    oneCharacter: [text.length < 2, -3],
    tooLong: [!isLegalName && lengthInWords(phrase) > 6, -1.5],
    hardToRead: [isHardToRead(phrase), -0.5],
    garbled: [isGarbled(phrase), -2],
  };
}

function layoutEvidence(
  phrase: Phrase,
  logos: Phrase[],
  { phrases, addresses, isBadge }: Card,
  { name, title, otherNames = [] }: People,
): Evidence {
  const adjoins = (other?: Phrase) => other !== undefined && gapBetween(other, phrase) < 3;
  const repeatsLogo = (logo: Phrase) =>
    !sharesPrint(logo, phrase) && brandEchoes(logo.words.join(''), phrase.words);
  return {
    repeatsTheLogo: [logos.some(repeatsLogo), 1],
    largePrint: [phrase.size > 1, Math.min(4 * (phrase.size - 1), 1.4)],
    headsTheCard: [
      phrases.every((other) => other.side !== phrase.side || other.bottom > phrase.top) &&
        phrase.top < (name?.bottom ?? Infinity),
      0.8,
    ],
    headsTheAddress: [
      addresses.some((address) => isConvincing(address) && gapBelow(phrase, address.phrase) < 1.5),
      1,
    ],
    largestPrint: [phrase.size > 1.1 && isLargest(phrase, logos), 1.5],
    wholeOfWrappedName: [phrase.parts.length > 0, 0.4 * phrase.parts.length],
    // So is a department, so this counts for little where there is a logo.
    underTitle: [
      !isBadge && title !== undefined && gapBelow(title, phrase) < 4,
      logos.length > 0 ? 0.5 : 2.2,
    ],
    byWearer: [isBadge && (adjoins(name) || adjoins(title)), 4],
    anotherName: [otherNames.includes(phrase), -1.8],
    nickname: [
      isBadge && name !== undefined && phrase.size > name.size && phrase.words.length === 1,
      -5,
    ],
    besideContactDetail: [phrase.isRemnant, -1],
  };
}

export function companyCandidates(card: Card, people: People = {}): Candidate[] {
  const wrapped = card.phrases.map((phrase) => withRestOfName(phrase, card));
  const logos = card.phrases.filter(
    (phrase) => phrase.size > 1.2 && !isGarbled(phrase) && countLetters(phrase.text) > 2,
  );
  const candidates = [...new Set([...card.phrases, ...wrapped])].map((phrase) => ({
    phrase,
    likelihood: likelihoodOf(-2.5, {
      ...wordEvidence(phrase, card),
      ...layoutEvidence(phrase, logos, card, people),
    }),
  }));
  const ownName = people.name && tradingName(people.name, card.phrases);
  return ownName ? [...candidates, { phrase: ownName, likelihood: DOUBTFUL }] : candidates;
}

/** A logo that is the company's initial is read as a letter before its name. */
export const companyText = ({ text }: Phrase) => text.replace(/^(\p{Lu}) (?=\1\p{L}{3})/u, '');
