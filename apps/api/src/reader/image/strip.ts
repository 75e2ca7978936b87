import { rotate, type Box } from './box';
import { CHANNELS, type Picture } from './photo';

/** The height at which the models read a line. */
export const STRIP_HEIGHT = 48;

/** Cuts a tilted box out of the photo as a level picture of the given size. */
export function cutStrip(photo: Picture, box: Box, width: number, height = STRIP_HEIGHT): Picture {
  // Large print is sampled several times a pixel, or its thin strokes would fall between samples.
  const samples = Math.max(1, Math.round(box.thickness / height));
  const [columns, rows] = [width * samples, height * samples];
  const along = rotate({ x: box.length / columns, y: 0 }, box.angle);
  const down = rotate({ x: 0, y: box.thickness / rows }, box.angle);
  const totals = new Float32Array(width * height * CHANNELS);

  for (let row = 0; row < rows; row += 1) {
    for (let column = 0; column < columns; column += 1) {
      const u = column + 0.5 - columns / 2;
      const v = row + 0.5 - rows / 2;
      const target = (Math.floor(row / samples) * width + Math.floor(column / samples)) * CHANNELS;
      addColour(
        photo,
        box.x + u * along.x + v * down.x,
        box.y + u * along.y + v * down.y,
        totals,
        target,
      );
    }
  }
  const pixels = new Uint8Array(totals.map((total) => total / samples ** 2 + 0.5));
  return { pixels, width, height };
}

/** Adds the colour at a point, blended from the four pixels around it, to `totals` at `target`. */
function addColour(photo: Picture, x: number, y: number, totals: Float32Array, target: number) {
  const { pixels, width, height } = photo;
  const column = Math.min(Math.max(x - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1);
  const right = column - Math.floor(column);
  const below = row - Math.floor(row);
  const corner = (Math.floor(row) * width + Math.floor(column)) * CHANNELS;
  for (let channel = 0; channel < CHANNELS; channel += 1) {
    const upper = corner + channel;
    const lower = upper + width * CHANNELS;
    const colour = blend(
      blend(pixels[upper], pixels[upper + CHANNELS], right),
      blend(pixels[lower], pixels[lower + CHANNELS], right),
      below,
    );
    totals[target + channel] = (totals[target + channel] ?? 0) + colour;
  }
}

const blend = (from = 0, to = 0, share: number) => from + (to - from) * share;

/** The width at which a box keeps its proportions as a strip. */
export const naturalWidth = (box: Box) => Math.round((STRIP_HEIGHT * box.length) / box.thickness);
