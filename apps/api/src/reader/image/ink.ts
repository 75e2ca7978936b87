import type { Picture } from './photo';
import { MIDDLE_ROWS, separateInk } from './separateInk';
import { centreOf, sizeOf, spansOf, type Span } from './span';
import { mean, range } from './statistics';
import { LINE_HEIGHT, MARGIN, STRIP_HEIGHT } from './strip';

/** What is printed on a strip, whatever its colours and the light on it. */
export type Ink = {
  /** For each pixel, row by row, from 0 for paper to 1 for print. */
  amounts: Float32Array;
  width: number;
  /** From the top of the tallest letters to the bottom of their tails. */
  rows: Span;
  /** The row that the letters stand on. */
  baseline: number;
  /** The runs of columns that hold ink: letters, or several that touch. */
  strokes: Span[];
};

export const INKED_ABOVE = 0.45;

export function findInk(strip: Picture): Ink {
  const { width } = strip;
  const amounts = separateInk(strip);
  const isInked = (x: number, y: number) => (amounts[y * width + x] ?? 0) > INKED_ABOVE;
  const columns = range(width);
  const cover = range(STRIP_HEIGHT).map((y) => columns.filter((x) => isInked(x, y)).length / width);
  const rows = rowsCovered(cover, 0.07);
  const printRows = range(rows.end).slice(rows.start);
  const strokes = spansOf(columns.map((x) => printRows.some((y) => isInked(x, y))));
  return { amounts, width, rows, baseline: rowsCovered(cover, 0.5).end, strokes };
}

export const capitalHeight = ({ rows, baseline }: Ink) =>
  Math.max(baseline - rows.start, 0.6 * sizeOf(rows));

/** How many upright strokes there are, counted halfway up the small letters. */
export function countStems(ink: Ink): number {
  const start = Math.round(ink.baseline - 0.35 * capitalHeight(ink)) * ink.width;
  const row = ink.amounts.subarray(start, start + ink.width);
  return spansOf(Array.from(row, (amount) => amount > INKED_ABOVE + 0.1)).length;
}

/** The blank stretches between one stroke and the next. */
export function gapsOf({ strokes }: Ink): Span[] {
  return strokes
    .slice(1)
    .map((next, index) => ({ start: strokes[index]?.end ?? 0, end: next.start }));
}

/** The rows around the strip's middle that hold at least this share of its usual ink. */
function rowsCovered(cover: number[], share: number): Span {
  const least = share * mean(MIDDLE_ROWS.map((row) => cover[row] ?? 0));
  // A row that is inked from end to end is an underline or the edge of a band.
  const runs = spansOf(cover.map((inked) => inked > least && inked < 0.85)).filter(
    (run) => Math.abs(centreOf(run) - STRIP_HEIGHT / 2) < 0.38 * LINE_HEIGHT,
  );
  return { start: runs[0]?.start ?? MARGIN, end: runs.at(-1)?.end ?? MARGIN + LINE_HEIGHT };
}
