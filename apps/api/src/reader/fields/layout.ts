import type { Phrase } from './phrase';

/** How far a neighbour may be, in heights of the larger print. */
const NEXT_LINE_REACH = 2.2;
const SAME_ROW_REACH = 3;

const inOneFlow = (first: Phrase, second: Phrase) =>
  first !== second && first.side === second.side && first.vertical === second.vertical;

const middleOf = ({ top, bottom }: Phrase) => (top + bottom) / 2;
const centreOf = ({ left, right }: Phrase) => (left + right) / 2;
const tallerOf = (first: Phrase, second: Phrase) => Math.max(first.height, second.height);

/** The space between two lines of one column, in heights; infinite when they are not so placed. */
export function gapBelow(upper: Phrase, lower: Phrase): number {
  const shareColumn = upper.left < lower.right && lower.left < upper.right;
  const isBelow = inOneFlow(upper, lower) && shareColumn && middleOf(lower) > upper.bottom;
  return isBelow ? (lower.top - upper.bottom) / tallerOf(upper, lower) : Infinity;
}

export const gapBetween = (first: Phrase, second: Phrase) =>
  Math.min(gapBelow(first, second), gapBelow(second, first));

/** The space between two phrases of one row, in heights; infinite when they are not so placed. */
function gapAfter(first: Phrase, second: Phrase): number {
  const height = tallerOf(first, second);
  const shareRow = Math.abs(middleOf(first) - middleOf(second)) < 0.6 * height;
  const isAfter = inOneFlow(first, second) && shareRow && centreOf(second) > first.right;
  return isAfter ? (second.left - first.right) / height : Infinity;
}

function nearest(phrases: Phrase[], gapTo: (other: Phrase) => number, reach: number) {
  return phrases.filter((other) => gapTo(other) <= reach).sort((a, b) => gapTo(a) - gapTo(b))[0];
}

export const below = (phrase: Phrase, phrases: Phrase[], reach = NEXT_LINE_REACH) =>
  nearest(phrases, (other) => gapBelow(phrase, other), reach);

export const above = (phrase: Phrase, phrases: Phrase[], reach = NEXT_LINE_REACH) =>
  nearest(phrases, (other) => gapBelow(other, phrase), reach);

export const after = (phrase: Phrase, phrases: Phrase[], reach = SAME_ROW_REACH) =>
  nearest(phrases, (other) => gapAfter(phrase, other), reach);

export const before = (phrase: Phrase, phrases: Phrase[], reach = SAME_ROW_REACH) =>
  nearest(phrases, (other) => gapAfter(other, phrase), reach);

/** Whether two lines are set flush left, flush right or centred together. */
export function areAligned(first: Phrase, second: Phrase): boolean {
  const offsets = [
    first.left - second.left,
    first.right - second.right,
    centreOf(first) - centreOf(second),
  ];
  return offsets.some((offset) => Math.abs(offset) < 1.2 * tallerOf(first, second));
}

export const areOneSize = (first: Phrase, second: Phrase) =>
  Math.min(first.height, second.height) > 0.72 * tallerOf(first, second);

/** Whether no other phrase of its side is clearly larger. */
export const isLargest = (phrase: Phrase, phrases: Phrase[]) =>
  phrases.every((other) => other.side !== phrase.side || other.height < 1.08 * phrase.height);
