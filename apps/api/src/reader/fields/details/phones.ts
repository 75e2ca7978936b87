import { phoneDigits, type PhoneLabel, type ReadPhone } from '@cardhaul/domain';
import { DOUBTFUL, isGarbled, legibilityOf, likelihoodOf } from '../evidence';
import { slicePhrase, type Phrase } from '../phrase';
import { countLetters } from '../scripts';
import { IDENTIFIER_LABELS, NUMBER_WORDS, POSTAL_LABELS } from '../words/labels';
import { captionsOf, labelIn } from './phoneLabels';
import { findPrintedNumbers, type PrintedNumber } from './phoneNumbers';
import {
  isMobileNumber,
  placeMisreadNumber,
  placeNumber,
  placeUnlistedNumber,
  withAreaCodeOf,
} from './placeNumber';

type FoundPhone = PrintedNumber & { label?: PhoneLabel; legibility: number };

/** American ZIP+4, Brazilian, Japanese and Portuguese postcodes. */
const POSTCODE_SHAPE = /^(?:\d{5}-\d{3,4}|\d{3}-\d{4}|\d{4}-\d{3})$/;

/** Korean and Brazilian tax numbers, and the groups of four under a barcode. */
const IDENTIFIER_SHAPE =
  /^(?:[1-9]\d\d-\d\d-\d{5}|\d{3}\.\d{3}\.\d{3}-\d\d|[1-9]\d{3}(?: \d{4}){2,})$/;

function phoneLikelihood(
  printed: PrintedNumber,
  phrase: Phrase,
  caption: string[],
  regions: string[],
) {
  const { text } = phrase;
  const { number, start, end } = printed;
  const isLabelled = labelIn(caption) !== undefined;
  const isInUse = placeNumber(number, regions) !== undefined;
  const lastWords = NUMBER_WORDS.removeFrom(caption).slice(-6);
  const [opening, closing] = [text.slice(0, start), text.slice(end)];
  return likelihoodOf(-1, {
    labelled: [isLabelled, 4],
    hasCountryPrefix: [number.includes('+'), 5],
    inUse: [isInUse, 1.5],
    fillsItsLine: [countLetters(text) <= 2, 1.5],
    groupedLikeAPhone: [/\(\d{2,5}\)|^(?:1-)?\d{3}[ .-]\d{3}[ .-]\d{4}$/.test(number), 2],
    shortAndUngrouped: [!isInUse && /^\d{7,9}$/.test(number), -1.5],
    afterIdentifierLabel: [IDENTIFIER_LABELS.ends(lastWords), -8],
    nearIdentifierLabel: [!isLabelled && IDENTIFIER_LABELS.isIn(lastWords), -3],
    afterUnknownAcronym: [!isLabelled && /(?:^|\P{Lu} )[A-Z]{2,5}[ .:#]*$/u.test(opening), -1],
    afterBareNumberWord: [!isLabelled && NUMBER_WORDS.ends(caption), -3],
    afterPostalLabel: [
      POSTAL_LABELS.ends(lastWords) && (!isInUse || phoneDigits(number).length < 10),
      -8,
    ],
    shapedLikeAPostcode: [
      POSTCODE_SHAPE.test(number) && (countLetters(text) > 8 || text.includes('〒')),
      -3.5,
    ],
    shapedLikeAnIdentifier: [IDENTIFIER_SHAPE.test(number), -3],
    garbled: [!isInUse && isGarbled(phrase), -3],
    partOfACode: [!isLabelled && (/[A-Z\d][A-Z]$/.test(opening) || /^[A-Z]+\d/.test(closing)), -3],
  });
}

/** `regions` are where a number without a country prefix may be from, likeliest first. */
export function findPhones(phrase: Phrase, phrases: Phrase[], regions: string[]): FoundPhone[] {
  const numbers = findPrintedNumbers(phrase.text);
  if (numbers.length === 0) return [];
  const captions = captionsOf(numbers, phrase, phrases);

  return numbers.flatMap((printed, index) => {
    const caption = captions[index] ?? [];
    if (phoneLikelihood(printed, phrase, caption, regions) < 0.5) return [];
    const legibility = legibilityOf(slicePhrase(phrase, printed.start, printed.end));
    return [{ ...printed, label: labelIn(caption), legibility }];
  });
}

/** A number that was guessed at is in doubt, and so is one that stays as printed. */
export function toReadPhones(found: FoundPhone[], regions: string[]): ReadPhone[] {
  const earlier: string[] = [];
  return found.map(({ number, extension, label, legibility }) => {
    const placed = withAreaCodeOf(earlier, number) ?? placeNumber(number, regions);
    if (placed) earlier.unshift(placed);
    const guessed = placed ? undefined : placeMisreadNumber(number, regions);
    const normalised = placed ?? guessed ?? placeUnlistedNumber(number, regions);
    const value = normalised ?? number;
    return {
      value: extension ? `${value} ext. ${extension}` : value,
      label: label ?? (isMobileNumber(value) ? 'mobile' : 'work'),
      confidence: Math.min(legibility, normalised && !guessed ? 1 : DOUBTFUL),
    };
  });
}
