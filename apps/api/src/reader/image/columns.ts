import { hasEastAsian } from '../fields/scripts';
import { offsetFrom, partOf } from './box';
import { textOf } from './glyph';
import { gapsOf, type Ink } from './ink';
import type { Line } from './line';
import { sizeOf, type Span } from './span';
import { quantile } from './statistics';

/** By how many times the print's height a gap must outdo the line's letter spacing. */
const LEAST_GAP = { alone: 1.1, aboveOrBelowAColumn: 0.45 };

/** The stretches of a line that are separate columns, which the detector joins on one baseline. */
export function columnsOf(line: Line, lines: Line[]): Span[] {
  const { ink, glyphs } = line;
  const whole = inkedPart(ink);
  const isSpacedName = glyphs.length <= 5 && hasEastAsian(textOf(glyphs));
  if (isSpacedName) return [whole];

  const gaps = gapsOf(ink);
  const letterGap = quantile(gaps.map(sizeOf), 0.5);
  const cuts = gaps.filter((gap) => {
    const width = (sizeOf(gap) - 2 * letterGap) / sizeOf(ink.rows);
    if (width > LEAST_GAP.alone) return true;
    return (
      width > LEAST_GAP.aboveOrBelowAColumn && linesStartingAt(line, gap.end, lines).length >= 2
    );
  });
  return [...cuts, { start: whole.end }].map((cut, index) => ({
    start: cuts[index - 1]?.end ?? whole.start,
    end: cut.start,
  }));
}

/** The lines nearby whose print starts straight above or below a column of this line's strip. */
function linesStartingAt(line: Line, column: number, lines: Line[]): Line[] {
  const here = placeOf(line, column);
  return lines.filter((other) => {
    const { x, y } = offsetFrom(here, placeOf(other, inkedPart(other.ink).start));
    return Math.abs(x) < here.thickness / 4 && Math.abs(y) < 3 * here.thickness;
  });
}

const placeOf = ({ box, ink }: Line, column: number) =>
  partOf(box, column / ink.width, column / ink.width);

const inkedPart = ({ strokes, width }: Ink): Span => ({
  start: strokes[0]?.start ?? 0,
  end: strokes.at(-1)?.end ?? width,
});
