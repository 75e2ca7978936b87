import { LRUCache } from 'lru-cache';
import sharp, { type ResizeOptions } from 'sharp';
import { BRAND_ICON } from './drawings';

/** Each is about three times its size on the page, which is what a phone's screen shows. */
export const IMAGE_PLACES = {
  portrait: { width: 400, height: 400, fit: 'cover' },
  logo: { width: 600, height: 192, fit: 'inside' },
  logoPreview: { width: 400, height: 400, fit: 'contain', background: 'white' },
  item: { width: 960, height: 640, fit: 'cover' },
} satisfies Record<string, ResizeOptions>;
export type ImagePlace = keyof typeof IMAGE_PLACES;

const CACHE_BYTES = 32 * 1024 * 1024;

// An upload never changes, so a busy booth's images are resized once. Being in memory, the copies
// leave no files behind when a team or an account is deleted.
const sizedImages = new LRUCache<string, Buffer, { file: string; place: ImagePlace }>({
  maxSize: CACHE_BYTES,
  sizeCalculation: (jpeg) => jpeg.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: { file, place } }) =>
    sharp(file)
      .flatten({ background: 'white' })
      .resize(IMAGE_PLACES[place])
      .jpeg({ quality: 82, progressive: true })
      .toBuffer(),
});

export const sizedJpeg = (file: string, place: ImagePlace): Promise<Buffer> =>
  sizedImages.forceFetch(`${place} ${file}`, { context: { file, place } });

let brandIcon: Promise<Buffer> | undefined;

/** A PNG, because chat apps show no SVG in a link's preview. */
export function brandIconPng(): Promise<Buffer> {
  brandIcon ??= sharp(Buffer.from(String(BRAND_ICON)))
    .resize(256)
    .png({ palette: true })
    .toBuffer();
  return brandIcon;
}
