import type { Card } from './card';
import { isGarbled, isHardToRead, likelihoodOf, type Candidate, type Evidence } from './evidence';
import {
  hasBusinessWord,
  hasJobWord,
  hasLegalForm,
  isDepartment,
  isGeneric,
  isOnlyDegrees,
  isPlace,
  isSlogan,
  isTitle,
} from './kinds';
import { above, after, before, below, isLargest } from './layout';
import { acrossRow, isNicknameOf, overTwoLines, transcriptionOf } from './names/joinedNames';
import { parseName } from './names/parseName';
import type { PersonName } from './names/personName';
import { sharesPrint, type Phrase } from './phrase';
import { hasEastAsian } from './scripts';
import {
  brandSpells,
  mailboxHasInitials,
  mailboxSpells,
  mailboxSpellsInFull,
  spacedLikeMailbox,
} from './spelling';
import { isEnglishWord, isGivenName } from './words/dictionary';
import { FAMILY_NAMES } from './words/familyNames';
import { NAME_PARTICLES } from './words/people';
import { JOB_QUALIFIERS } from './words/titles';

type NameCandidate = Candidate & { name: PersonName };

/** Traders put their name in one corner and their number in the other. */
const WHOLE_ROW = 60;

/** Before a whole name these are initials, or else Don, Monsieur and Contador Público. */
const MAY_BE_HONORIFIC = /^(?:D|M|C\.P)\. \p{L}{3,} \p{L}{2}/u;

function wordEvidence(phrase: Phrase, name: PersonName, { mailboxes }: Card): Evidence {
  // Initials can spell anything, and Dean Carpenter is neither a dean nor a carpenter.
  const isBeyondDoubt =
    name.hasKnownGivenName &&
    (name.hasKnownFamilyName ||
      mailboxes.some((mailbox) => mailboxSpellsInFull(mailbox, name.words)));
  const words = isBeyondDoubt ? name.words.slice(1, -1) : name.words;
  const named = { ...phrase, words: words.filter((word) => !/^[a-z]$/.test(word)) };
  const ordinaryWords = FAMILY_NAMES.removeFrom(NAME_PARTICLES.removeFrom(words)).filter(
    isEnglishWord,
  );
  return {
    knownGivenName: [name.hasKnownGivenName, 2.2],
    knownFamilyName: [name.hasKnownFamilyName, 1.8],
    honorificOrDegree: [name.isIntroduced, 3],
    hasInitial: [/(?:^| )\p{Lu}\./u.test(phrase.text), 1.5],
    spaceAfterFamilyName: [
      hasEastAsian(phrase.text) && phrase.text === `${name.last} ${name.first}`,
      1.2,
    ],
    oneWord: [name.last === '', -3],
    onlyALabel: [phrase.isRemnant && name.last === '' && !name.hasKnownGivenName, -2],
    givenNameByItsNumber: [
      phrase.isRemnant && name.hasKnownGivenName && ordinaryWords.length === 0,
      2.2,
    ],
    noOrdinaryWord: [ordinaryWords.length === 0 && name.words.length <= 3, 0.4],
    lowerCase: [/^\p{Ll}/u.test(name.first) || /^\p{Ll}\P{Lu}*$/u.test(phrase.text), -2],
    ordinaryWord: [ordinaryWords.some((word) => !isGivenName(word)), -1.3],
    onlyOrdinaryWords: [ordinaryWords.length === name.words.length, -1.5],
    article: [/^(?:the|les?|la|el|il) /i.test(phrase.text) && !name.hasKnownFamilyName, -3],
    jobWord: [hasJobWord(named), -6],
    fieldOfWork: [
      JOB_QUALIFIERS.isIn(words.filter((word) => word.length > 3)) || isDepartment(named),
      -3,
    ],
    businessWord: [hasBusinessWord(named), -5],
    // South Indian names end in initials, which may well be B.V. or K.K.
    legalForm: [
      hasLegalForm({ ...phrase, words: name.words }),
      name.hasKnownGivenName && named.words.length === 1 ? -2 : -6,
    ],
    place: [isPlace(phrase), -4],
    slogan: [isSlogan(named), -2],
    hardToRead: [isHardToRead(phrase), -0.5],
    garbled: [isGarbled(phrase), -2],
  };
}

function layoutEvidence(phrase: Phrase, { phrases, phoneLines, isBadge }: Card): Evidence {
  const [under, over] = [below(phrase, phrases, 3), above(phrase, phrases, 3)];
  const beside = [over, before(phrase, phrases), after(phrase, phrases)];
  const hasTitleBelow = under !== undefined && isTitle(under);
  const isUnderNickname =
    over !== undefined && isLargest(over, phrases) && isNicknameOf(over, phrase);
  return {
    titleBelow: [hasTitleBelow, 2],
    titleBeside: [!hasTitleBelow && beside.some((other) => other && isTitle(other)), 1],
    degreesBeside: [[under, over].some((other) => other && isOnlyDegrees(other)), 1.5],
    sameInOtherScript: [transcriptionOf(phrase, phrases) !== undefined, 1.2],
    byAPhone: [
      Boolean(below(phrase, phoneLines, 1.5) ?? after(phrase, phoneLines, WHOLE_ROW)),
      0.9,
    ],
    largePrint: [phrase.size > 1.15, 1],
    smallPrint: [phrase.size < 0.9, -0.7],
    badgesNameSomeone: [isBadge, 1],
    largestOnBadge: [isBadge && (isLargest(phrase, phrases) || isUnderNickname), 2],
    spacedCharacters: [hasEastAsian(phrase.text), 0.3 * phrase.parts.length],
  };
}

function agreementEvidence(
  phrase: Phrase,
  name: PersonName,
  card: Card,
  company?: Phrase,
): Evidence {
  const { words } = name;
  const spells = (mailbox: string) => mailboxSpells(mailbox, words);
  const isCompany = company !== undefined && sharesPrint(company, phrase);
  const [heading] = company?.parts ?? [];
  return {
    spelledInEmail: [card.mailboxes.some(spells), 4],
    spelledInFreeEmail: [
      (!isCompany || name.hasKnownGivenName || name.hasKnownFamilyName) &&
        card.freeMailboxes.some(spells),
      1.5,
    ],
    initialsInEmail: [card.mailboxes.some((mailbox) => mailboxHasInitials(mailbox, words)), 2.5],
    spellsTheDomain: [card.brands.some((brand) => brandSpells(brand, words)), -1],
    likeliestCompany: [isCompany, -0.8],
    underKindOfBusiness: [heading !== undefined && isCompany && isGeneric(heading), -2.5],
    companyIsElsewhere: [company !== undefined && !isCompany, 0.7],
  };
}

/** `company` is what would be the company if the card named nobody. */
export function nameCandidates(card: Card, company?: Phrase): NameCandidate[] {
  const { phrases, isBadge, mailboxes, freeMailboxes } = card;
  return phrases
    .flatMap((phrase) => [
      phrase,
      ...acrossRow(phrase, phrases),
      ...overTwoLines(phrase, phrases, isBadge),
    ])
    .flatMap((phrase) => {
      const name = parseName(spacedLikeMailbox(phrase.text, [...mailboxes, ...freeMailboxes]));
      if (!name) return [];
      const likelihood = likelihoodOf(-2.3, {
        ...wordEvidence(phrase, name, card),
        ...layoutEvidence(phrase, card),
        ...agreementEvidence(phrase, name, card, company),
      });
      return [{ phrase, name, likelihood, isUnconfirmed: MAY_BE_HONORIFIC.test(phrase.text) }];
    });
}
