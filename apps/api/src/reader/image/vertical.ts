import { facing, isLong, QUARTER_TURN, runsAcross, type Box } from './box';
import { textOf } from './glyph';
import type { Ink } from './ink';
import { readLine, readStrip, type Line } from './line';
import type { Models } from './models';
import { CHANNELS, type Picture } from './photo';
import { centreOf, sizeOf, type Span } from './span';
import { clamp, highest, range } from './statistics';
import { cutStrip, STRIP_HEIGHT } from './strip';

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
    const line = highest(family, (line) => countHan(line) ** 2 / line.glyphs.length);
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
  return { box: line.box, ...(await readStrip(strip, models)) };
}

const countHan = ({ glyphs }: Line) =>
  glyphs.filter(({ character, score }) => score > 0.9 && /\p{sc=Han}/u.test(character)).length;

/** Gives each character a quarter turn clockwise where it lies. */
function standCharactersUp(strip: Picture, ink: Ink): Picture {
  const { width } = strip;
  const cells = characterCells(ink.strokes, sizeOf(ink.rows)).filter(
    // A sliver at either end belongs to the neighbouring line.
    (cell) => (cell.start > 0 && cell.end < width) || sizeOf(cell) > 0.75 * sizeOf(ink.rows),
  );
  const pixels = new Uint8Array(strip.pixels.length);
  for (const x of range(width)) {
    const cell = highest(cells, (cell) => -Math.abs(centreOf(cell) - x)) ?? {
      start: 0,
      end: width,
    };
    const row = clamp(
      Math.floor(centreOf(ink.rows) + centreOf(cell) - x),
      ink.rows.start - 3,
      ink.rows.end + 2,
    );
    for (let y = 0; y < STRIP_HEIGHT; y += 1) {
      const column = clamp(
        Math.floor(centreOf(cell) + y - STRIP_HEIGHT / 2),
        cell.start - 2,
        cell.end + 1,
      );
      const source =
        (clamp(row, 0, STRIP_HEIGHT - 1) * width + clamp(column, 0, width - 1)) * CHANNELS;
      pixels.set(strip.pixels.subarray(source, source + CHANNELS), (y * width + x) * CHANNELS);
    }
  }
  return { ...strip, pixels };
}

/** Characters are about square, so strokes are joined, or parted, to that size. */
function characterCells(strokes: Span[], size: number): Span[] {
  const cells: Span[] = [];
  for (const stroke of strokes) {
    const last = cells.at(-1);
    if (last && stroke.end - last.start <= 1.15 * size) last.end = stroke.end;
    else cells.push({ ...stroke });
  }
  return cells.flatMap((cell) => {
    const count = Math.max(1, Math.round(sizeOf(cell) / size));
    const edge = (index: number) => Math.round(cell.start + (index * sizeOf(cell)) / count);
    return range(count).map((index) => ({ start: edge(index), end: edge(index + 1) }));
  });
}
