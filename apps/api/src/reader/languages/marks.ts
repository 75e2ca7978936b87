import { boxAround, longAxis, type Point } from '../image/box';
import type { Glyph } from '../image/glyph';
import { capitalHeight, INKED_ABOVE, type Ink } from '../image/ink';
import type { Line } from '../image/line';
import { findPatches } from '../image/patches';
import { highest, mean } from '../image/statistics';

/** Small print does not show a caron from a breve, a tilde or two dots: all are just wide. */
export type MarkShape = 'dot' | 'acute' | 'grave' | 'wide' | 'ring' | 'hook';

/** How many columns a mark may lie from its letter. */
const REACH = 20;
const PIXELS = { least: 6, most: 300 };

const HAS_TAIL = /[gjpqyQJ,;()/|@_]/;
const HAS_DOT = /[ij'’"*°:®™]/;

/** The marks that the ink shows above and below each glyph, the dots of i and j included. */
export function findMarks({ ink, glyphs }: Line): Map<Glyph, MarkShape> {
  const marks = new Map<Glyph, MarkShape>();
  for (const [glyph] of byGlyph(patchesBelow(ink), glyphs, HAS_TAIL)) {
    if (!HAS_TAIL.test(glyph.character)) marks.set(glyph, 'hook');
  }

  const { floating, standing } = upperHalf(ink);
  for (const [glyph, pixels] of byGlyph(floating, glyphs, HAS_DOT)) {
    // A serif that has broken off a thin capital also floats, but no higher than the letter.
    const foot = bottomOf(pixels) - 1;
    const isSerif =
      /\p{Lu}/u.test(glyph.character) &&
      standing.some(({ x, y }) => y < foot && Math.abs(x - glyph.at) < REACH);
    if (!isSerif) marks.set(glyph, shapeOf(pixels, capitalHeight(ink)));
  }
  return marks;
}

/** Sorts the ink above a line's middle row into the letters' own and what floats just over them. */
function upperHalf({ amounts, width, rows, baseline }: Ink) {
  const middle = Math.round((rows.start + baseline) / 2);
  const patches = findPatches(amounts.subarray(0, middle * width), width, INKED_ABOVE).map(
    ({ pixels }) => pixels,
  );
  const stands = (pixels: Point[]) => bottomOf(pixels) >= middle - 3;
  const isNear = (pixels: Point[]) => bottomOf(pixels) > Math.max(2, rows.start - 7);
  return {
    standing: patches.filter(stands).flat(),
    floating: patches.filter((pixels) => !stands(pixels) && isNear(pixels)),
  };
}

/** Ink that hangs from the baseline. */
function patchesBelow({ amounts, width, baseline }: Ink): Point[][] {
  return findPatches(amounts.subarray((baseline + 2) * width), width, INKED_ABOVE - 0.15)
    .map(({ pixels }) => pixels)
    .filter((pixels) => pixels.some(({ y }) => y <= 2) && bottomOf(pixels) >= 3);
}

const bottomOf = (pixels: Point[]) => pixels.reduce((bottom, { y }) => Math.max(bottom, y), 0);

/** Gives each patch to the nearest glyph, favouring those that have such a part anyway. */
function byGlyph(patches: Point[][], glyphs: Glyph[], favoured: RegExp): Map<Glyph, Point[]> {
  const found = new Map<Glyph, Point[]>();
  for (const pixels of patches.filter(
    ({ length }) => length >= PIXELS.least && length <= PIXELS.most,
  )) {
    const x = mean(pixels.map((pixel) => pixel.x));
    const glyph = highest(
      glyphs,
      ({ at, character }) => (favoured.test(character) ? 4 : 0) - Math.abs(at - x),
    );
    if (!glyph || Math.abs(glyph.at - x) >= REACH) continue;
    found.set(glyph, [...(found.get(glyph) ?? []), ...pixels]);
  }
  return found;
}

function shapeOf(pixels: Point[], letterHeight: number): MarkShape {
  const { length: width, thickness: height } = boxAround(pixels, 0);
  const stroke = boxAround(pixels, longAxis(pixels));
  const isSlanted = Math.abs(stroke.angle) > 0.3 && Math.abs(stroke.angle) < 1.25;
  const isSlender = stroke.length > Math.max(1.35 * stroke.thickness, 0.22 * letterHeight);
  if (isSlanted && isSlender) return stroke.angle < 0 ? 'acute' : 'grave';
  if (width > 1.3 * height && width > 0.26 * letterHeight) return 'wide';
  return height > 0.25 * letterHeight ? 'ring' : 'dot';
}
