import { LIMITS, PHOTO } from '@cardhaul/domain';
import sharp, { type Sharp } from 'sharp';
import { ReaderError } from '../readerError';

// No photo is worked on twice, so sharp's cache would only hold on to memory.
sharp.cache(false);

export const CHANNELS = 3;

/** Red, green and blue bytes, row by row. */
export type Picture = { pixels: Uint8Array; width: number; height: number };

export async function decodePhoto(file: Uint8Array): Promise<Picture> {
  try {
    return await toPicture(
      sharp(file, { limitInputPixels: LIMITS.imagePixels, autoOrient: true, failOn: 'truncated' })
        .resize(PHOTO.longSide, PHOTO.longSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .toColourspace('srgb'),
    );
  } catch (cause) {
    throw new ReaderError('bad-image', { cause });
  }
}

export function toSharp({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNELS } });
}

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Grey bytes as a PGM file, the cheapest format to hand to a library that wants a file. */
export function toGreymap(greys: Uint8Array, width: number): Buffer {
  return Buffer.concat([Buffer.from(`P5 ${width} ${greys.length / width} 255\n`), greys]);
}
