import { facing, QUARTER_TURN, runsAcross, type Box } from './box';
import { findLines } from './findLines';
import { weightOf } from './glyph';
import { readLine, retryStretched, type Line } from './line';
import type { Models } from './models';
import { readEitherWay, readingAngle } from './orient';
import type { Picture } from './photo';
import { findColumnAngle, readAsColumn } from './vertical';

/** Reads a photo's lines. `angle` is the direction in which the card's level print runs. */
export async function readLines(photo: Picture, models: Models) {
  const boxes = await findLines(photo, models.detector);
  const angle = await readingAngle(photo, boxes, models);
  const lines: Line[] = [];
  for (const box of boxes) {
    const read = runsAcross(box, angle) ? readEitherWay : readLine;
    lines.push(await retryStretched(photo, await read(photo, facing(box, angle), models), models));
  }

  const downwards = await findColumnAngle(photo, lines, angle, models);
  return downwards === undefined
    ? { lines, angle }
    : readVerticalCard(photo, boxes, downwards, models);
}

async function readVerticalCard(photo: Picture, boxes: Box[], downwards: number, models: Models) {
  const angle = downwards - QUARTER_TURN;
  const lines: Line[] = [];
  for (const box of boxes) {
    if (runsAcross(box, angle)) {
      // Latin print and numbers lie on their side in a column.
      const sideways = await readLine(photo, facing(box, downwards), models);
      const column = await readAsColumn(photo, sideways, models);
      lines.push(weightOf(sideways.glyphs) > 1 + 1.5 * weightOf(column.glyphs) ? sideways : column);
    } else {
      lines.push(await readLine(photo, facing(box, angle), models));
    }
  }
  return { lines, angle };
}
