import type { Picture } from './photo';
import { mean, quantile, range, sum } from './statistics';
import { LINE_HEIGHT, MARGIN } from './strip';

/** The paper's shade is judged anew every so many columns, so that shadows and glare cancel out. */
const BLOCK = 32;
/** A sample of the pixels is enough to judge shades by. */
const ROW_STEP = 3;
const COLUMN_STEP = 5;

const LINE_ROWS = range(LINE_HEIGHT / ROW_STEP).map((row) => MARGIN + 1 + ROW_STEP * row);
export const MIDDLE_ROWS = LINE_ROWS.slice(4, -4);
const RIM_ROWS = [-1, 2, LINE_HEIGHT - 3, LINE_HEIGHT].map((row) => MARGIN + row);

/** For each pixel of a strip, from 0 for paper to 1 for print, be that dark or light. */
export function separateInk(strip: Picture): Float32Array {
  const { width } = strip;
  const greys = toGreys(strip);
  const { paper, contrast } = judgeShades(greys, width);
  const amounts = new Float32Array(greys.length);
  for (let x = 0; x < width; x += 1) {
    const block = Math.floor(x / BLOCK);
    const share = x / BLOCK - block;
    const paperHere = (1 - share) * (paper[block] ?? 0) + share * (paper[block + 1] ?? 0);
    for (let index = x; index < greys.length; index += width) {
      amounts[index] = Math.min(1, Math.max(0, ((greys[index] ?? 0) - paperHere) / contrast));
    }
  }
  return amounts;
}

/** The paper's grey at the start of each block, and how far from it the print's grey lies. */
function judgeShades(greys: Float32Array, width: number) {
  function greysAround(block: number, rows: number[]): number[] {
    const found: number[] = [];
    const end = Math.min(width, (block + 1) * BLOCK);
    for (let x = Math.max(0, (block - 1) * BLOCK); x < end; x += COLUMN_STEP) {
      for (const y of rows) found.push(greys[y * width + x] ?? 0);
    }
    return found;
  }
  const blocks = range(Math.ceil(width / BLOCK) + 1).map((block) => ({
    line: greysAround(block, LINE_ROWS),
    middle: greysAround(block, MIDDLE_ROWS),
    rims: greysAround(block, RIM_ROWS),
  }));

  // A line's rims are paper and its middle is print, which shows which of the two is darker.
  const isDark = sum(blocks.map(({ middle, rims }) => mean(middle) - quantile(rims, 0.5))) < 0;
  const shades = blocks.map(({ line, middle }) => ({
    paper: quantile(line, isDark ? 0.7 : 0.3),
    print: quantile(middle, isDark ? 0.05 : 0.95),
  }));
  const contrasts = shades.map(({ paper, print }) => print - paper);
  return {
    paper: shades.map(({ paper }) => paper),
    contrast: quantile(contrasts, isDark ? 0.4 : 0.6) || 1,
  };
}

function toGreys({ pixels, width, height }: Picture): Float32Array {
  const greys = new Float32Array(width * height);
  for (let index = 0, red = 0; index < greys.length; index += 1, red += 3) {
    greys[index] =
      0.3 * (pixels[red] ?? 0) + 0.5 * (pixels[red + 1] ?? 0) + 0.2 * (pixels[red + 2] ?? 0);
  }
  return greys;
}
