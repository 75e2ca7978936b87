import { findBackground } from './background';
import { boxAround, isLong, longAxis, mainAxis, QUARTER_TURN, type Box, type Point } from './box';
import type { Model } from './models';
import { findPatches } from './patches';
import { toPicture, toSharp, type Picture } from './photo';

/** The detector takes only sizes that are a multiple of this. */
const GRID = 32;
const PRINT_ABOVE = 0.3;
const LEAST_MEAN_CHANCE = 0.55;
const LEAST_PIXELS = 12;
const GROWTH = { across: 1.6, along: 2.2 };

/** Finds the card's lines of print in a copy of the photo that is `scale` times smaller. */
export async function detectLines(photo: Picture, scale: number, detector: Model): Promise<Box[]> {
  const small = await shrink(photo, scale);
  const patches = findPatches(await detector(small), small.width, PRINT_ABOVE)
    .filter(
      ({ pixels, meanValue }) => pixels.length >= LEAST_PIXELS && meanValue >= LEAST_MEAN_CHANCE,
    )
    .map(({ pixels }) => ({ pixels, box: enlarge(pixels, longAxis(pixels), scale) }));

  const background = findBackground(
    patches.map(({ box }) => box),
    photo,
  );
  const onCard = patches.filter(({ box }) => !background.has(box));
  const axis = mainAxis(onCard.map(({ box }) => box));
  return onCard.map(({ pixels, box }) => (isLong(box) ? box : alignShort(pixels, axis, scale)));
}

function shrink(photo: Picture, scale: number): Promise<Picture> {
  const width = Math.round(photo.width / scale);
  const height = Math.round(photo.height / scale);
  const padding = (size: number) => Math.ceil(size / GRID) * GRID - size;
  return toPicture(
    toSharp(photo)
      .resize(width, height, { fit: 'fill' })
      .extend({ right: padding(width), bottom: padding(height), extendWith: 'copy' }),
  );
}

/** A word or two lies along the card's other lines, or else squarely across them. */
function alignShort(pixels: Point[], axis: number, scale: number): Box {
  const along = enlarge(pixels, axis, scale);
  return along.thickness > 1.25 * along.length
    ? enlarge(pixels, axis + QUARTER_TURN, scale)
    : along;
}

/** The detector marks only a line's core, shrunk by a margin that follows from its shape. */
function enlarge(pixels: Point[], angle: number, scale: number): Box {
  const core = boxAround(pixels, angle);
  const margin = (core.length * core.thickness) / (core.length + core.thickness);
  return {
    x: (core.x + 0.5) * scale,
    y: (core.y + 0.5) * scale,
    length: (core.length + GROWTH.along * margin) * scale,
    thickness: (core.thickness + GROWTH.across * margin) * scale,
    angle,
  };
}
