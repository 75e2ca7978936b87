import { facing, isLong, QUARTER_TURN, runsAcross, type Box } from './box';
import { isHan, textOf } from './glyph';
import { readLine, type Line } from './line';
import type { Models } from './models';
import type { Picture } from './photo';
import { recognise } from './recognise';
import { standCharactersUp } from './standUp';
import { highest } from './statistics';
import { cutStrip } from './strip';

/**
 * The direction in which a card's vertical Chinese or Japanese runs, if it has any. The recogniser
 * also reads characters that lie on their side, so a column first passes for a row. It is a column
 * if it reads as well with each character stood up.
 */
export async function findColumnAngle(
  photo: Picture,
  lines: Line[],
  angle: number,
  models: Models,
) {
  const candidates = lines.filter((line) => isLong(line.box) && countHan(line) >= 2);
  for (const across of [true, false]) {
    const family = candidates.filter(({ box }) => runsAcross(box, angle) === across);
    const line = highest(family, countHan);
    if (!line) continue;
    const column = await readAsColumn(photo, line, models);
    if (countHan(column) > 0.6 * countHan(line)) return line.box.angle;
  }
  return undefined;
}

export async function readVerticalCard(
  photo: Picture,
  boxes: Box[],
  downwards: number,
  models: Models,
) {
  const angle = downwards - QUARTER_TURN;
  const lines: Line[] = [];
  for (const box of boxes) {
    const isColumn = runsAcross(box, angle);
    const line = await readLine(photo, facing(box, isColumn ? downwards : angle), models);
    // Latin print lies on its side in a column, so it is already the right way round.
    const isLatin = /[\w@.-]{6}/.test(textOf(line.glyphs));
    lines.push(isColumn && !isLatin ? await readAsColumn(photo, line, models) : line);
  }
  return { lines, angle };
}

async function readAsColumn(photo: Picture, line: Line, models: Models): Promise<Line> {
  const strip = standCharactersUp(cutStrip(photo, line.box), line.ink);
  return { box: line.box, ...(await recognise(strip, models)) };
}

/** The Chinese characters that were read for certain. */
const countHan = ({ glyphs }: Line) =>
  glyphs.filter((glyph) => isHan(glyph) && glyph.score > 0.9).length;
