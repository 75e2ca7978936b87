import type { Card } from './card';
import { isGarbled, isHardToRead, likelihoodOf, type Candidate } from './evidence';
import {
  hasBusinessWord,
  hasJobWord,
  hasLegalForm,
  isDepartment,
  isFieldOfWork,
  isList,
  isPlace,
  isSlogan,
  lengthInWords,
  runsOn,
} from './kinds';
import { above, after, areAligned, areOneSize, before, below, gapBetween } from './layout';
import { joinPhrases, sharesPrint, type Phrase } from './phrase';
import { countLetters, hasDigit } from './scripts';
import { brandEchoes, brandSpells } from './spelling';
import { ORGANISATION_WORDS } from './words/companies';
import { DEGREES } from './words/people';
import { JOB_WORDS } from './words/titles';

/** Joins a title that wraps: "Head of" above "Design", or "Regional Sales" above "Manager". */
function withSecondLine(upper: Phrase, phrases: Phrase[]): Phrase {
  const lower = below(upper, phrases);
  if (!lower || !areAligned(upper, lower) || !areOneSize(upper, lower)) return upper;
  if (hasLegalForm(lower) || (upper.text.endsWith(',') && isDepartment(lower))) return upper;
  const wraps = hasJobWord(upper)
    ? runsOn(upper, lower)
    : isFieldOfWork(upper) &&
      hasJobWord(lower) &&
      (runsOn(upper, lower) || lower.words.length <= 2);
  return wraps ? joinPhrases(upper, lower) : upper;
}

function titleLikelihood(
  phrase: Phrase,
  { phrases, brands, isBadge }: Card,
  name?: Phrase,
): number {
  const { text, words } = phrase;
  const isAt = (neighbour?: Phrase) => neighbour !== undefined && sharesPrint(neighbour, phrase);
  const isUnderName = name !== undefined && isAt(below(name, phrases, 3));
  const isByName =
    name !== undefined &&
    (gapBetween(name, phrase) < 4 || [before, after].some((find) => isAt(find(name, phrases))));
  const namesJob = hasJobWord(phrase);

  return likelihoodOf(-3.5, {
    jobWord: [namesJob, 4],
    fieldOfWork: [!namesJob && isFieldOfWork(phrase), 1],
    underName: [isUnderName, 3.3],
    nearName: [isByName && !isUnderName, 2],
    taglineOfLogo: [!isByName && (above(phrase, phrases)?.size ?? 0) > 1.2 * phrase.size, -1],
    nobodyNamed: [name === undefined, -1],
    // Badges print a company more often than a title.
    unknownOnBadge: [isBadge && !namesJob, -1],
    department: [!namesJob && isDepartment(phrase), -3],
    businessWord: [!namesJob && !isFieldOfWork(phrase) && hasBusinessWord(phrase), -2],
    endsAsOrganisation: [ORGANISATION_WORDS.ends(words) && !JOB_WORDS.begins(words), -1.5],
    legalForm: [hasLegalForm(phrase), -5],
    spellsTheDomain: [
      brands.some((brand) => (namesJob ? brandSpells : brandEchoes)(brand, words)),
      -3,
    ],
    degrees: [!namesJob && DEGREES.begins(words), -3],
    place: [!namesJob && isPlace(phrase), -3],
    slogan: [isSlogan(phrase), JOB_WORDS.begins(words) || JOB_WORDS.ends(words) ? -2.5 : -4.5],
    list: [isList(phrase), -1],
    digits: [hasDigit(text), -1.5],
    tooShort: [!namesJob && countLetters(text) < 5, -2],
    tooLong: [lengthInWords(phrase) > 8, -1.5],
    largerThanName: [name !== undefined && phrase.size > 1.1 * name.size, -1],
    besideContactDetail: [phrase.isRemnant, -1.5],
    hardToRead: [isHardToRead(phrase), -1.4],
    garbled: [isGarbled(phrase), -2],
  });
}

export function titleCandidates(card: Card, name?: Phrase): Candidate[] {
  return card.phrases
    .map((phrase) => withSecondLine(phrase, card.phrases))
    .map((phrase) => ({ phrase, likelihood: titleLikelihood(phrase, card, name) }));
}
