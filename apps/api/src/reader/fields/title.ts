import type { Card } from './card';
import { isGarbled, isHardToRead, likelihoodOf, type Candidate, type Evidence } from './evidence';
import {
  hasBusinessWord,
  hasJobWord,
  hasLegalForm,
  isDepartment,
  isFieldOfWork,
  isList,
  isOnlyDegrees,
  isPlace,
  isSlogan,
  lengthInWords,
  runsOn,
} from './kinds';
import { above, after, areAligned, areOneSize, before, below, gapBetween } from './layout';
import { joinPhrases, sharesPrint, type Phrase } from './phrase';
import { countLetters, hasDigit, shareScript } from './scripts';
import { brandEchoes, brandSpells } from './spelling';
import { ORGANISATION_WORDS } from './words/companies';
import { DEGREES } from './words/people';
import { JOB_WORDS, OPENING_QUALIFIERS } from './words/titles';

/** Joins a title that wraps: "Head of" above "Design", or "Regional Sales" above "Manager". */
function withSecondLine(upper: Phrase, phrases: Phrase[]): Phrase {
  const lower = below(upper, phrases);
  if (!lower || !areAligned(upper, lower) || !areOneSize(upper, lower)) return upper;
  if (hasLegalForm(lower) || (upper.text.endsWith(',') && isDepartment(lower))) return upper;
  const wraps = hasJobWord(upper)
    ? runsOn(upper, lower) || (OPENING_QUALIFIERS.ends(upper.words) && isFieldOfWork(lower))
    : isFieldOfWork(upper) &&
      hasJobWord(lower) &&
      (runsOn(upper, lower) || lower.words.length === 1);
  return wraps ? joinPhrases(upper, lower) : upper;
}

function wordEvidence(phrase: Phrase, { brands, isBadge }: Card): Evidence {
  const { text, words } = phrase;
  const isUnknown = !hasJobWord(phrase);
  const matchesBrand = isUnknown ? brandEchoes : brandSpells;
  return {
    jobWord: [!isUnknown, 4],
    fieldOfWork: [isUnknown && isFieldOfWork(phrase), 1.3],
    // Badges print a company more often than a title.
    unknownOnBadge: [isUnknown && isBadge, -1],
    department: [isUnknown && isDepartment(phrase), -3],
    businessWord: [isUnknown && !isFieldOfWork(phrase) && hasBusinessWord(phrase), -2],
    degrees: [isUnknown && (DEGREES.begins(words) || isOnlyDegrees(phrase)), -3],
    place: [isUnknown && isPlace(phrase), -3],
    tooShort: [isUnknown && countLetters(text) < 5, -2],
    endsAsOrganisation: [ORGANISATION_WORDS.ends(words) && !JOB_WORDS.begins(words), -2],
    legalForm: [hasLegalForm(phrase), -5],
    spellsTheDomain: [brands.some((brand) => matchesBrand(brand, words)), -3],
    slogan: [isSlogan(phrase), -2.5],
    jobWordInsideSlogan: [
      isSlogan(phrase) && !JOB_WORDS.begins(words) && !JOB_WORDS.ends(words),
      -2,
    ],
    list: [isList(phrase), -1],
    digits: [hasDigit(text), -1.5],
    tooLong: [lengthInWords(phrase) > 8, -1.5],
    hardToRead: [isHardToRead(phrase), -0.7],
    garbled: [isGarbled(phrase), -2],
  };
}

function layoutEvidence(phrase: Phrase, phrases: Phrase[], name?: Phrase): Evidence {
  if (!name) return { nobodyNamed: [true, -1] };
  const isAt = (neighbour?: Phrase) => neighbour !== undefined && sharesPrint(neighbour, phrase);
  const isUnder = isAt(below(name, phrases, 3));
  const isBeside = isAt(before(name, phrases, 6)) || isAt(after(name, phrases, 6));
  const isNear = isUnder || isBeside || gapBetween(name, phrase) < 4;
  return {
    nearName: [isNear, 2],
    underName: [isUnder, 1.3],
    otherScriptThanName: [!shareScript(phrase.text, name.text), -0.8],
    besideName: [isBeside, 0.7],
    taglineOfLogo: [!isNear && (above(phrase, phrases)?.size ?? 0) > 1.2 * phrase.size, -1],
    largerThanName: [phrase.size > 1.1 * name.size, -1],
    setAsALogo: [phrase.size > 1.6 * Math.max(name.size, 1), -4],
    besideContactDetail: [phrase.isRemnant, -1.5],
  };
}

export function titleCandidates(card: Card, name?: Phrase): Candidate[] {
  return card.phrases
    .map((phrase) => withSecondLine(phrase, card.phrases))
    .map((phrase) => ({
      phrase,
      likelihood: likelihoodOf(-3.5, {
        ...wordEvidence(phrase, card),
        ...layoutEvidence(phrase, card.phrases, name),
      }),
    }));
}
