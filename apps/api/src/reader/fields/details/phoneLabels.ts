import type { PhoneLabel } from '@cardhaul/domain';
import { above, after, before, below } from '../layout';
import type { Phrase, Stretch } from '../phrase';
import { splitWords } from '../wordList';
import {
  CONTACT_LABELS,
  IDENTIFIER_LABELS,
  NUMBER_WORDS,
  PHONE_AND_FAX,
  PHONE_LABEL_WORDS,
} from '../words/labels';

/** Labels are often set in a column of their own, well away from their numbers. */
const LABEL_REACH = 8;

/** Of "Office fax", the more particular word decides. */
export function labelIn(caption: string[]): PhoneLabel | undefined {
  const words = NUMBER_WORDS.removeFrom(caption);
  if (PHONE_AND_FAX.ends(words)) return 'work';
  const labelled =
    PHONE_LABEL_WORDS.find(([, list]) => list.ends(words)) ??
    PHONE_LABEL_WORDS.find(([, list]) => words.length <= 4 && list.begins(words));
  return labelled?.[0];
}

const isCaption = ({ words }: Phrase) =>
  CONTACT_LABELS.covers(words) || IDENTIFIER_LABELS.covers(NUMBER_WORDS.removeFrom(words));

function captionNear(phrase: Phrase, phrases: Phrase[]): string[] {
  const neighbours = [
    before(phrase, phrases, LABEL_REACH),
    after(phrase, phrases),
    above(phrase, phrases),
    below(phrase, phrases),
  ];
  return neighbours.find((neighbour) => neighbour && isCaption(neighbour))?.words ?? [];
}

/** For each number of a line, the words that say what it is: before it, after it, or nearby. */
export function captionsOf(numbers: Stretch[], phrase: Phrase, phrases: Phrase[]): string[][] {
  const gaps = [0, ...numbers.map(({ end }) => end)].map((start, index) =>
    splitWords(phrase.text.slice(start, numbers[index]?.start)),
  );
  const [opening = [], ...following] = gaps;
  if (opening.length === 0 && labelIn(gaps.at(-1) ?? [])) return following;

  // In "Mobile: 123, 456" the caption carries on to the second number.
  let caption = opening.length > 0 ? opening : captionNear(phrase, phrases);
  return gaps.slice(0, -1).map((gap) => (caption = gap.length > 0 ? gap : caption));
}
