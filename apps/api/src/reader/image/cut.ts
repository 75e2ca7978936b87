import { pointIn, rotate, type Box } from './box';
import { CHANNELS, type Picture } from './photo';

/** Cuts a tilted box out of the photo as a level picture of the given size. */
export function cutBox(photo: Picture, box: Box, width: number, height: number): Picture {
  // The thin strokes of large print would fall between the samples, so it is shrunk in steps.
  if (box.thickness >= 2 * height) return halve(cutBox(photo, box, 2 * width, 2 * height));

  const along = rotate({ x: box.length / width, y: 0 }, box.angle);
  const down = rotate({ x: 0, y: box.thickness / height }, box.angle);
  const corner = pointIn(box, { x: -box.length / 2, y: -box.thickness / 2 });
  const pixels = new Uint8Array(width * height * CHANNELS);
  let target = 0;
  for (let row = 0.5; row < height; row += 1) {
    for (let column = 0.5; column < width; column += 1, target += 3) {
      const x = corner.x + column * along.x + row * down.x;
      const y = corner.y + column * along.y + row * down.y;
      copyColour(photo, x, y, pixels, target);
    }
  }
  return { pixels, width, height };
}

/** Writes the colour at a point of the photo, blended from the four pixels around it. */
function copyColour(photo: Picture, x: number, y: number, into: Uint8Array, target: number) {
  const { pixels, width, height } = photo;
  const column = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const right = column - Math.floor(column);
  const below = row - Math.floor(row);
  const upper = (Math.floor(row) * width + Math.floor(column)) * 3;
  const lower = upper + width * 3;
  for (let channel = 0; channel < 3; channel += 1) {
    into[target + channel] = blend(
      blend(pixels[upper + channel], pixels[upper + channel + 3], right),
      blend(pixels[lower + channel], pixels[lower + channel + 3], right),
      below,
    );
  }
}

const blend = (from = 0, to = 0, share: number) => from + (to - from) * share;

function halve(picture: Picture): Picture {
  const [width, height] = [picture.width / 2, picture.height / 2];
  const pixels = new Uint8Array(width * height * CHANNELS);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      copyColour(picture, 2 * x + 1, 2 * y + 1, pixels, (y * width + x) * 3);
    }
  }
  return { pixels, width, height };
}
