import type { Card } from './card';
import { isGarbled, likelihoodOf, type Candidate } from './evidence';
import {
  hasBusinessWord,
  hasJobWord,
  hasLegalForm,
  isDepartment,
  isOnlyDegrees,
  isPlace,
  isSlogan,
} from './kinds';
import { above, after, areAligned, areOneSize, before, below, isLargest } from './layout';
import { parseName } from './names/parseName';
import type { PersonName } from './names/personName';
import { joinPhrases, sharesPrint, type Phrase } from './phrase';
import { hasEastAsian } from './scripts';
import { brandSpells, mailboxHasInitials, mailboxSpells } from './spelling';
import { isEnglishWord, isGivenName } from './words/dictionary';
import { NAME_PARTICLES } from './words/people';
import { JOB_QUALIFIERS } from './words/titles';

export type NameCandidate = Candidate & { name: PersonName };

/** The characters of an East Asian name can stand several of their own widths apart. */
const SPACED_NAME_REACH = 5;

/** The words of a name that were found one by one along a row. */
function acrossRow(phrase: Phrase, phrases: Phrase[]): Phrase[] {
  const next = after(phrase, phrases, hasEastAsian(phrase.text) ? SPACED_NAME_REACH : 2);
  if (!next || !areOneSize(phrase, next) || phrase.words.length + next.words.length > 5) return [];
  const joined = joinPhrases(phrase, next);
  return [joined, ...acrossRow(joined, phrases)];
}

/** Under a badge's large nickname stands the whole name, not only the rest of it. */
function isWholeName({ text, words: [firstWord = ''] }: Phrase, nickname: Phrase): boolean {
  const name = parseName(text);
  if (!name?.last || NAME_PARTICLES.isIn(name.words)) return false;
  return isGivenName(firstWord) || nickname.words.includes(firstWord);
}

/** A given name set above the family name. */
function overTwoLines(upper: Phrase, { phrases, isBadge }: Card): Phrase[] {
  const lower = below(upper, phrases);
  if (!lower || !areAligned(upper, lower) || upper.words.length > 2) return [];
  if (hasEastAsian(upper.text) || isPlace(lower) || isWholeName(lower, upper)) return [];
  const isOneWord = upper.words.length === 1;
  const fits = areOneSize(upper, lower)
    ? lower.size > 1.2 && (isOneWord || lower.words.length === 1)
    : isBadge && isOneWord && upper.size > lower.size;
  return fits ? [joinPhrases(upper, lower)] : [];
}

const isTitle = (phrase?: Phrase) =>
  phrase !== undefined && hasJobWord(phrase) && !hasLegalForm(phrase);

function nameLikelihood(phrase: Phrase, name: PersonName, card: Card): number {
  const { phrases, mailboxes, freeMailboxes, brands } = card;
  const { words } = name;
  const named = { ...phrase, words };
  const [under, over] = [below(phrase, phrases, 3), above(phrase, phrases, 3)];
  const spells = (mailbox: string) => mailboxSpells(mailbox, words);
  const ordinaryWords = words.filter((word) => isEnglishWord(word) && !isGivenName(word));
  const startsCompany = (other: Phrase) =>
    !sharesPrint(other, phrase) &&
    other.words.join('').startsWith(words.join('')) &&
    hasLegalForm(other);

  return likelihoodOf(-2, {
    spelledInEmail: [mailboxes.some(spells), 4],
    spelledInFreeEmail: [freeMailboxes.some(spells), 1.5],
    initialsInEmail: [mailboxes.some((mailbox) => mailboxHasInitials(mailbox, words)), 2.5],
    familiarName: [name.isFamiliar, 2.5],
    honorificOrDegree: [name.isIntroduced, 3],
    hasInitial: [/(?:^| )\p{Lu}\./u.test(phrase.text), 1.5],
    titleBelow: [isTitle(under), 2],
    titleBeside: [
      !isTitle(under) && [over, before(phrase, phrases), after(phrase, phrases)].some(isTitle),
      1.2,
    ],
    degreesBeside: [[under, over].some((other) => other && isOnlyDegrees(other)), 1.5],
    largePrint: [phrase.size > 1.15, 1],
    largestOnBadge: [card.isBadge && isLargest(phrase, phrases), 3],
    joinedFromPieces: [
      phrase.parts.length > 0,
      hasEastAsian(phrase.text) ? 0.3 * phrase.parts.length : -0.3,
    ],
    smallPrint: [phrase.size < 0.9, -0.7],
    oneWord: [name.last === '', -3],
    lowerCase: [/^\P{Lu}*\p{Ll}\P{Lu}*$/u.test(phrase.text), -2],
    someOrdinaryWord: [ordinaryWords.length > 0, -1],
    onlyEnglishWords: [words.every(isEnglishWord) && ordinaryWords.length > 0, -1.5],
    jobWord: [hasJobWord(named), -6],
    fieldOfWork: [
      JOB_QUALIFIERS.isIn(words.filter((word) => word.length > 3)) || isDepartment(named),
      -3,
    ],
    businessWord: [hasBusinessWord(named), -5],
    legalForm: [hasLegalForm(phrase), -6],
    place: [isPlace(phrase), -4],
    slogan: [isSlogan(named), -2],
    spellsTheDomain: [brands.some((brand) => brandSpells(brand, words)), -1.5],
    startsTheLegalName: [phrases.some(startsCompany), -2],
    besideContactDetail: [phrase.isRemnant, -0.5],
    garbled: [isGarbled(phrase), -2],
  });
}

export function nameCandidates(card: Card): NameCandidate[] {
  return card.phrases
    .flatMap((phrase) => [
      phrase,
      ...acrossRow(phrase, card.phrases),
      ...overTwoLines(phrase, card),
    ])
    .flatMap((phrase) => {
      const name = parseName(phrase.text);
      return name ? [{ phrase, name, likelihood: nameLikelihood(phrase, name, card) }] : [];
    });
}
