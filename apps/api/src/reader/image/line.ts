import { hasEastAsian } from '../fields/scripts';
import type { Box } from './box';
import { isLetterOrDigit, lowestScore, textOf, weightOf, type Glyph } from './glyph';
import type { Ink } from './ink';
import type { Models } from './models';
import type { Picture } from './photo';
import { recognise } from './recognise';
import { centreOf, sizeOf } from './span';
import { sum } from './statistics';
import { cutStrip } from './strip';

/** A line of print: where it lies in the photo, its ink, and what it was read as. */
export type Line = { box: Box; ink: Ink; glyphs: Glyph[] };

const RETRY = { leastGlyphs: 14, scoreBelow: 0.55, stretch: 1.3 };

export async function readLine(photo: Picture, box: Box, models: Models): Promise<Line> {
  return { box, ...(await recognise(cutStrip(photo, box), models)) };
}

/** The recogniser loses letters from long, crowded lines, so an unsure one is read again, wider. */
export async function retryStretched(photo: Picture, line: Line, models: Models): Promise<Line> {
  const { box, glyphs } = line;
  const isUnsure =
    lowestScore(glyphs.filter(isLetterOrDigit)) < RETRY.scoreBelow || unreadLength(line) > 1;
  if (!isUnsure || glyphs.length < RETRY.leastGlyphs || hasEastAsian(textOf(glyphs))) return line;
  const retry = await recognise(cutStrip(photo, box), models, RETRY.stretch);
  return weightOf(retry.glyphs) > weightOf(glyphs) ? { box, ...retry } : line;
}

/** How many characters' worth of ink no certain glyph accounts for, as with an unknown script. */
export function unreadLength({ ink, glyphs }: Line): number {
  const size = sizeOf(ink.rows);
  const places = glyphs.filter(({ score }) => score > 0.8).map(({ at }) => at);
  const unread = ink.strokes.filter((stroke) =>
    places.every((at) => Math.abs(at - centreOf(stroke)) > 0.7 * size),
  );
  return sum(unread.map(sizeOf)) / size;
}
