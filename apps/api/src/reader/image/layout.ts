import { hasEastAsian } from '../fields/scripts';
import type { TextLine } from '../textLine';
import { partOf, rotate, runsAcross } from './box';
import { columnsOf } from './columns';
import { meanScore, NOISE_BELOW, textOf, type Glyph } from './glyph';
import { capitalHeight } from './ink';
import type { Line } from './line';
import { sizeOf, type Span } from './span';
import { highest } from './statistics';
import { LINE_HEIGHT } from './strip';

/** Gives the lines as they lie once the card is turned level, from its top down. */
export function layOut(lines: Line[], angle: number): TextLine[] {
  return lines
    .flatMap((line) => {
      const columns = columnsOf(line, lines);
      const columnOf = ({ at }: Glyph) =>
        highest(columns, ({ start, end }) => Math.min(at - start, end - at));
      return columns.map((column) => {
        const glyphs = line.glyphs.filter((glyph) => columnOf(glyph) === column);
        return toTextLine({ ...line, glyphs }, column, angle);
      });
    })
    .filter(({ text, score }) => score >= NOISE_BELOW && /[\p{L}\p{N}&]/u.test(text))
    .sort((a, b) => a.y - b.y);
}

function toTextLine(line: Line, { start, end }: Span, angle: number): TextLine {
  const { ink, glyphs } = line;
  const text = textOf(glyphs);
  const box = partOf(line.box, start / ink.width, end / ink.width);
  const rows = hasEastAsian(text) ? sizeOf(ink.rows) : capitalHeight(ink);
  const height = (rows * box.thickness) / LINE_HEIGHT;
  const vertical = runsAcross(box, angle);
  const centre = rotate(box, -angle);
  return {
    text,
    score: meanScore(glyphs),
    characterScores: glyphs.flatMap(({ score, afterSpace }, index) =>
      afterSpace && index > 0 ? [1, score] : [score],
    ),
    x: centre.x - (vertical ? height : box.length) / 2,
    y: centre.y - (vertical ? box.length : height) / 2,
    width: box.length,
    height,
    vertical,
  };
}
