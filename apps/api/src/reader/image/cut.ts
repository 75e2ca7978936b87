import { pointIn, rotate, type Box } from './box';
import { CHANNELS, type Picture } from './photo';

/** Cuts a tilted box out of the photo as a level picture of the given size. */
export function cutBox(photo: Picture, box: Box, width: number, height: number): Picture {
  // Large print is sampled several times a pixel, or its thin strokes would fall between samples.
  const samples = Math.max(1, Math.floor(box.thickness / height));
  const [columns, rows] = [width * samples, height * samples];
  const along = rotate({ x: box.length / columns, y: 0 }, box.angle);
  const down = rotate({ x: 0, y: box.thickness / rows }, box.angle);
  const corner = pointIn(box, { x: -box.length / 2, y: -box.thickness / 2 });
  const totals = new Float32Array(width * height * CHANNELS);
  const addSample = sampler(photo, totals, 1 / samples ** 2);

  for (let row = 0.5; row < rows; row += 1) {
    for (let column = 0.5; column < columns; column += 1) {
      addSample(
        corner.x + column * along.x + row * down.x,
        corner.y + column * along.y + row * down.y,
        Math.floor(row / samples) * width + Math.floor(column / samples),
      );
    }
  }
  return { pixels: new Uint8Array(totals), width, height };
}

/** Adds the colour at a point, blended from the four pixels around it, to a pixel of `totals`. */
function sampler({ pixels, width, height }: Picture, totals: Float32Array, weight: number) {
  const channels = CHANNELS;
  return (x: number, y: number, target: number) => {
    const column = Math.min(Math.max(x - 0.5, 0), width - 1.001);
    const row = Math.min(Math.max(y - 0.5, 0), height - 1.001);
    const left = Math.floor(column);
    const top = Math.floor(row);
    for (let channel = 0; channel < channels; channel += 1) {
      const upper = (top * width + left) * channels + channel;
      const lower = upper + width * channels;
      const colour = blend(
        blend(pixels[upper], pixels[upper + channels], column - left),
        blend(pixels[lower], pixels[lower + channels], column - left),
        row - top,
      );
      const index = target * channels + channel;
      totals[index] = (totals[index] ?? 0) + weight * colour;
    }
  };
}

const blend = (from = 0, to = 0, share: number) => from + (to - from) * share;
