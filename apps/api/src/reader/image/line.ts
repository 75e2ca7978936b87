import { hasEastAsian } from '../fields/scripts';
import type { Box } from './box';
import { decodeGlyphs } from './decode';
import { isLetterOrDigit, lowestScore, textOf, weightOf, type Glyph } from './glyph';
import { findInk, gapsOf, type Ink } from './ink';
import type { Models } from './models';
import type { Picture } from './photo';
import { placeSpaces } from './spacing';
import { centreOf, sizeOf } from './span';
import { sum } from './statistics';
import { cutStrip, withoutMargins } from './strip';

/** A line of print: where it lies in the photo, its ink, and what it was read as. */
export type Line = { box: Box; ink: Ink; glyphs: Glyph[] };

const STRETCH = 1.4;
const LONG_LINE = 14;

export async function readLine(photo: Picture, box: Box, models: Models): Promise<Line> {
  return { box, ...(await readStrip(cutStrip(photo, box), models)) };
}

/** The recogniser loses letters from long, crowded lines, so an unsure one is read again, wider. */
export async function retryStretched(photo: Picture, line: Line, models: Models): Promise<Line> {
  const { box, glyphs } = line;
  if (glyphs.length < LONG_LINE || hasEastAsian(textOf(glyphs)) || !isUnsure(line)) return line;
  const retry = await readStrip(cutStrip(photo, box, STRETCH), models, STRETCH);
  return weightOf(retry.glyphs) > weightOf(glyphs) ? { box, ...retry } : line;
}

export async function readStrip(strip: Picture, models: Models, stretch = 1) {
  const ink = findInk(strip);
  const decoded = decodeGlyphs(await models.recogniser(withoutMargins(strip)), models.alphabet);
  return { ink, glyphs: placeSpaces(decoded, gapsOf(ink), stretch * sizeOf(ink.rows)) };
}

const isUnsure = (line: Line) =>
  lowestScore(line.glyphs.filter(isLetterOrDigit)) < 0.7 || unreadLength(line) > 1;

/** How many characters' worth of ink no certain glyph accounts for, as with an unknown script. */
export function unreadLength({ ink, glyphs }: Line): number {
  const size = sizeOf(ink.rows);
  const places = glyphs.filter(({ score }) => score > 0.8).map(({ at }) => at);
  const unread = ink.strokes.filter((stroke) =>
    places.every((at) => Math.abs(at - centreOf(stroke)) > 0.7 * size),
  );
  return sum(unread.map(sizeOf)) / size;
}
