import { decodeGlyphs } from './decode';
import { countStems, findInk, gapsOf, type Ink } from './ink';
import type { Models } from './models';
import type { Picture } from './photo';
import { placeSpaces } from './spacing';
import { sizeOf } from './span';
import { clamp } from './statistics';
import { withoutMargins } from './strip';

/** The columns that the recogniser needs for each upright stroke, and for a line's two ends. */
const ROOM = { stem: 14.5, ends: 40 };
const TIGHTEST_SQUEEZE = 0.8;

export async function recognise(strip: Picture, models: Models, stretch?: number) {
  const ink = findInk(strip);
  const picture = withoutMargins(strip, stretch ?? squeezeFor(ink));
  const decoded = decodeGlyphs(await models.recogniser(picture), models.alphabet);
  const placed = decoded.map((glyph) => ({
    ...glyph,
    at: (glyph.at * strip.width) / picture.width,
  }));
  return { ink, glyphs: placeSpaces(placed, gapsOf(ink), sizeOf(ink.rows)) };
}

/** The recogniser's time goes with the width, and roomy print reads just as well squeezed. */
function squeezeFor(ink: Ink): number {
  return clamp((ROOM.stem * countStems(ink) + ROOM.ends) / ink.width, TIGHTEST_SQUEEZE, 1);
}
