import { facing, HALF_TURN, mainAxis, reversed, runsAcross, type Box } from './box';
import { weightOf } from './glyph';
import { readLine, type Line } from './line';
import type { Models } from './models';
import type { Picture } from './photo';
import { cutStrip, withoutMargins } from './strip';

const VOTERS = 8;
/** The direction model looks at a piece this many times as long as it is thick. */
const SAMPLE_LENGTH = 4;
const CLEAR_LEAD = 3;

/** The direction in which most of the print is read. The longest lines vote. */
export async function readingAngle(photo: Picture, boxes: Box[], models: Models): Promise<number> {
  const axis = mainAxis(boxes);
  const voters = boxes
    .filter((box) => !runsAcross(box, axis))
    .map((box) => facing(box, axis))
    .sort((a, b) => b.length - a.length)
    .slice(0, VOTERS);

  let lead = 0;
  for (const box of voters) lead += await glanceAt(photo, box, models);
  for (const box of voters) {
    if (Math.abs(lead) >= CLEAR_LEAD) break;
    const better = await readEitherWay(photo, shortened(box, 2 * SAMPLE_LENGTH), models);
    lead += (Math.cos(better.box.angle - axis) * Math.max(0, weightOf(better.glyphs))) / 3;
  }
  return lead >= 0 ? axis : axis + HALF_TURN;
}

/** From 1 if the line looks upright to -1 if it looks upside down. Quick, but easily fooled. */
async function glanceAt(photo: Picture, box: Box, models: Models): Promise<number> {
  const sample = cutStrip(photo, { ...box, length: SAMPLE_LENGTH * box.thickness });
  const [upright = 0, upsideDown = 0] = await models.direction(withoutMargins(sample));
  return upright - upsideDown;
}

/** Reads a line from both its ends, and keeps the reading that makes more sense. */
export async function readEitherWay(photo: Picture, box: Box, models: Models): Promise<Line> {
  const forwards = await readLine(photo, box, models);
  const backwards = await readLine(photo, reversed(box), models);
  return weightOf(forwards.glyphs) >= weightOf(backwards.glyphs) ? forwards : backwards;
}

const shortened = (box: Box, thicknesses: number): Box => ({
  ...box,
  length: Math.min(box.length, thicknesses * box.thickness),
});
