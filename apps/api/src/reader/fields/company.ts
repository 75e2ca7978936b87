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
  hasBusinessWord,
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
  namesOrganisation,
} from './kinds';
import { gapBelow, gapBetween, isLargest } from './layout';
import { sharesPrint, type Phrase } from './phrase';
import { countLetters, hasEastAsian } from './scripts';
import { brandEchoes } from './spelling';
import { ENDORSEMENT_WORDS, TRADE_WORDS } from './words/companies';
import { isEnglishWord } from './words/dictionary';
import { LINKING_WORDS } from './words/prose';

/** Who the card is about, and what else on it reads like a person's name. */
type People = { name?: Phrase; title?: Phrase; otherNames?: Phrase[] };

/** It outranks its schools, institutes and centres, which are printed with it. */
const UNIVERSITY = /[uü]ni[vw]er[sz][iy][td]|大学|大學|대학교/iu;

/** "Baum, Orr & Pike". */
const PARTNERS = /^(?:\p{Lu}\p{L}+,? ){1,3}(?:[&+]|and) \p{Lu}\p{L}+$/u;

const PARENT_COMPANY = /^\(?an? .* (?:company|co|enterprise|concern)\b/i;

function wordEvidence(phrase: Phrase, card: Card): Evidence {
  const { text, words } = phrase;
  const isLegalName = hasLegalForm(phrase);
  const isOrganisation = namesOrganisation(phrase);
  const isSpelled = spellsBrand(phrase, card);
  const isEchoed = echoesBrand(phrase, card);
  const isUnproven = !isLegalName && !isSpelled;
  return {
    legalForm: [isLegalName, 5],
    organisationWord: [!isLegalName && isOrganisation, 2.7],
    university: [UNIVERSITY.test(text), 2],
    namesPartners: [
      PARTNERS.test(text) && !LINKING_WORDS.removeFrom(words).some(isEnglishWord),
      1.7,
    ],
    tradeWord: [!isLegalName && !isOrganisation && TRADE_WORDS.isIn(words), 1.7],
    spellsTheDomain: [isSpelled, 4],
    echoesTheDomain: [!isSpelled && isEchoed && !isGeneric(phrase), 3.2],
    wholeOfWrappedName: [phrase.parts.length > 0, 0.4 * phrase.parts.length],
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
    list: [isUnproven && isList(phrase) && !PARTNERS.test(text), -2],
    number: [/\d{3}/.test(text), isUnproven ? -3 : -2],
    emblem: [countLetters(text) < (isEchoed ? 3 : 4) && !hasEastAsian(text), -2],
    oneCharacter: [text.length < 2, -3],
    tooLong: [!isLegalName && lengthInWords(phrase) > 6, -1.5],
    hardToRead: [isHardToRead(phrase), -0.5],
    garbled: [isGarbled(phrase), -2],
  };
}

function layoutEvidence(phrase: Phrase, logos: Phrase[], { phrases, addresses }: Card): Evidence {
  const isRepeated = (logo: Phrase) =>
    !sharesPrint(logo, phrase) && brandEchoes(logo.words.join(''), phrase.words);
  const isHigher = (other: Phrase) => other.side === phrase.side && other.bottom <= phrase.top;
  const isUnder = (address: Candidate) =>
    isConvincing(address) && gapBelow(phrase, address.phrase) < 1.5;
  return {
    repeatsTheLogo: [logos.some(isRepeated), 1],
    largePrint: [phrase.size > 1, Math.min(4 * (phrase.size - 1), 1.4)],
    largestPrint: [phrase.size > 1.1 && isLargest(phrase, logos), 1.5],
    headsTheCard: [phrase.size >= 1 && !phrases.some(isHigher), 0.8],
    headsTheAddress: [addresses.some(isUnder), 1],
    besideContactDetail: [phrase.isRemnant, -1],
  };
}

function peopleEvidence(
  phrase: Phrase,
  people: People,
  isBadge: boolean,
  hasLogo: boolean,
): Evidence {
  const { name, title, otherNames = [] } = people;
  const adjoinsPerson = [name, title].some((other) => other && gapBetween(other, phrase) < 3);
  const isUnderTitle = title !== undefined && gapBelow(title, phrase) < 4;
  const isOverName = name !== undefined && phrase.bottom < name.top;
  return {
    // A department stands there too, so this counts for little where there is a logo.
    underTitle: [!isBadge && isUnderTitle, hasLogo ? 0.5 : 2.2],
    byWearer: [isBadge && adjoinsPerson, 4],
    overWearer: [isBadge && isOverName, -1.8],
    nickname: [isBadge && isOverName && phrase.words.length === 1, -3],
    anotherName: [otherNames.includes(phrase), -1.8],
  };
}

/** Size and place alone can pick a product or a department, and can join a name to its tagline. */
function isConfirmed(phrase: Phrase, card: Card): boolean {
  if (spellsBrand(phrase, card)) return true;
  const namingLines = phrase.parts.filter((part) => !isGeneric(part) && part.words.length > 1);
  const isVouchedFor =
    hasLegalForm(phrase) || hasBusinessWord(phrase) || echoesBrand(phrase, card) || card.isBadge;
  return isVouchedFor && namingLines.length <= 1;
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
      // What is large on a badge, or heads it, is more often the event.
      ...(card.isBadge ? {} : layoutEvidence(phrase, logos, card)),
      ...peopleEvidence(phrase, people, card.isBadge, logos.length > 0),
    }),
    isUnconfirmed: !isConfirmed(phrase, card),
  }));
  const ownName = people.name && tradingName(people.name, card.phrases);
  return ownName ? [...candidates, { phrase: ownName, likelihood: DOUBTFUL }] : candidates;
}

/** A logo that is the company's initial is read as a letter before its name. */
export const companyText = ({ text }: Phrase) => text.replace(/^(\p{Lu}) (?=\1\p{L}{3})/u, '');
