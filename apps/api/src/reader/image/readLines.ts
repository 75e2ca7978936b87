import { facing, HALF_TURN, reversed, runsAcross, type Box } from './box';
import { findLines } from './findLines';
import { meanScore, weightOf } from './glyph';
import { readLine, retryStretched, type Line } from './line';
import type { Models } from './models';
import { guessAngle } from './orient';
import type { Picture } from './photo';
import { sum } from './statistics';
import { findColumnAngle, readVerticalCard } from './vertical';

/** `angle` is the direction in which the card's level print runs through the photo. */
type Print = { lines: Line[]; angle: number };

/** In characters that were read for certain. Upside down, hardly any are. */
const PROOF_OF_DIRECTION = 25;
const HEAD_START_AS_PHOTOGRAPHED = 3;

export async function readLines(photo: Picture, models: Models): Promise<Print> {
  const boxes = await findLines(photo, models.detector);
  const { lines, angle } = await readRightWayUp(photo, boxes, models);
  const downwards = await findColumnAngle(photo, lines, angle, models);
  if (downwards === undefined) return { lines, angle };
  return readVerticalCard(photo, boxes, downwards, models);
}

async function readRightWayUp(photo: Picture, boxes: Box[], models: Models): Promise<Print> {
  const angle = await guessAngle(photo, boxes, models.direction);
  const guessed = await readAt(photo, boxes, angle, models);
  if (evidenceFor(guessed) >= PROOF_OF_DIRECTION) return guessed;
  const opposite = await readAt(photo, boxes, angle + HALF_TURN, models);
  return evidenceFor(opposite) > evidenceFor(guessed) ? opposite : guessed;
}

function evidenceFor({ lines, angle }: Print): number {
  const sure = lines.filter(
    ({ box, glyphs }) => !runsAcross(box, angle) && meanScore(glyphs) > 0.9,
  );
  return (
    sum(sure.map(({ glyphs }) => glyphs.length)) + HEAD_START_AS_PHOTOGRAPHED * Math.cos(angle)
  );
}

async function readAt(photo: Picture, boxes: Box[], angle: number, models: Models): Promise<Print> {
  const lines: Line[] = [];
  for (const box of boxes) {
    const line = runsAcross(box, angle)
      ? await readEitherWay(photo, box, models)
      : await readLine(photo, facing(box, angle), models);
    lines.push(await retryStretched(photo, line, models));
  }
  return { lines, angle };
}

/** Print that is set sideways may run up the card or down it. */
async function readEitherWay(photo: Picture, box: Box, models: Models): Promise<Line> {
  const forwards = await readLine(photo, box, models);
  const backwards = await readLine(photo, reversed(box), models);
  return weightOf(forwards.glyphs) >= weightOf(backwards.glyphs) ? forwards : backwards;
}
