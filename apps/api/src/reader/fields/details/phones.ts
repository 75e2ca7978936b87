import { normalisePhone, phoneDigits, type ReadPhone } from '@cardhaul/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { DOUBTFUL, legibilityOf, likelihoodOf } from '../evidence';
import { slicePhrase, type Phrase, type Stretch } from '../phrase';
import { countLetters } from '../scripts';
import { IDENTIFIER_LABELS, NUMBER_WORDS, POSTAL_LABELS } from '../words/labels';
import { captionsOf, labelIn } from './phoneLabels';
import { findPrintedNumbers, type PrintedNumber } from './phoneNumbers';

/** American ZIP+4, Brazilian, Japanese and Portuguese postcodes. */
const POSTCODE_SHAPE = /^(?:\d{5}-\d{3,4}|\d{3}-\d{4}|\d{4}-\d{3})$/;

const isInUse = (number: string | null): number is string =>
  number !== null && parsePhoneNumberFromString(number)?.isValid() === true;

/** The stored form, trying the likeliest region first, then a country code printed without a plus. */
function placeNumber(number: string, regions: string[]): string | undefined {
  if (/^\(? ?(?:\+|00)/.test(number)) {
    return normalisePhone(number.replace(/^[( ]+/, '').replace(/\(0\)|[()]/g, ' ')) ?? undefined;
  }
  const startsWithCode = /^\(?[1-9]\d{0,2}\D/.test(number) && phoneDigits(number).length > 10;
  const readings = regions.map((region) => normalisePhone(phoneDigits(number), region));
  if (startsWithCode) readings.push(normalisePhone(`+${phoneDigits(number)}`));
  return readings.find(isInUse) ?? readings[0] ?? undefined;
}

function phoneLikelihood(
  printed: PrintedNumber,
  phrase: Phrase,
  caption: string[],
  placed: boolean,
) {
  const { number, start, end } = printed;
  const isLabelled = labelIn(caption) !== undefined;
  const lastWords = NUMBER_WORDS.removeFrom(caption).slice(-6);
  const touchesLetters =
    /[A-Z]$/.test(phrase.text.slice(0, start)) || /^[A-Z]+\d/.test(phrase.text.slice(end));
  return likelihoodOf(-1, {
    labelled: [isLabelled, 4],
    hasCountryPrefix: [number.includes('+'), 5],
    validInRegion: [placed, 1.5],
    fillsItsLine: [countLetters(phrase.text) <= 2, 1.5],
    groupedLikeAPhone: [/\(\d{2,5}\)|^\d{3}[ .-]\d{3}[ .-]\d{4}$/.test(number), 2],
    afterIdentifierLabel: [IDENTIFIER_LABELS.ends(lastWords), -8],
    nearIdentifierLabel: [!isLabelled && IDENTIFIER_LABELS.isIn(lastWords), -3],
    afterUnknownAcronym: [
      !isLabelled && /\b[A-Z]{3,5}[ .:#]*$/.test(phrase.text.slice(0, start)),
      -1,
    ],
    afterBareNumberWord: [!isLabelled && NUMBER_WORDS.ends(caption), -3],
    afterPostalLabel: [POSTAL_LABELS.ends(lastWords) && phoneDigits(number).length < 10, -8],
    shapedLikeAPostcode: [POSTCODE_SHAPE.test(number) && countLetters(phrase.text) > 8, -3.5],
    partOfACode: [!isLabelled && touchesLetters, -3],
  });
}

const labelByKind = (number: string) =>
  parsePhoneNumberFromString(number)?.getType() === 'MOBILE' ? 'mobile' : 'work';

/** `regions` are where a number without a country prefix may be from, likeliest first. */
export function findPhones(
  phrase: Phrase,
  phrases: Phrase[],
  regions: string[],
): (ReadPhone & Stretch)[] {
  const numbers = findPrintedNumbers(phrase.text);
  if (numbers.length === 0) return [];
  const captions = captionsOf(numbers, phrase, phrases);

  return numbers.flatMap((printed, index) => {
    const { number, extension, start, end } = printed;
    const caption = captions[index] ?? [];
    const placed = placeNumber(number, regions);
    if (phoneLikelihood(printed, phrase, caption, placed !== undefined) < 0.5) return [];

    const value = (placed ?? number) + (extension ? ` ext. ${extension}` : '');
    const legibility = legibilityOf(slicePhrase(phrase, start, end));
    const confidence = Math.min(legibility, placed ? 1 : DOUBTFUL);
    return [{ value, label: labelIn(caption) ?? labelByKind(value), confidence, start, end }];
  });
}
