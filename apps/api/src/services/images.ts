import { LIMITS, PHOTO } from '@cardhaul/domain';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { ApiError, tooLarge } from '../lib/errors';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// Sharp in a list row on a phone with three pixels to the point.
const THUMBNAIL_SIDE = 320;

/** An image as it is stored: upright, at most 1600 px, and without metadata. */
export type PreparedImage = {
  kind: 'image';
  content_type: string;
  width: number;
  height: number;
  bytes: Buffer;
  thumbnail: Buffer;
};

const shrink = (image: Sharp, side: number) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

function refuseDamaged(): never {
  throw new ApiError('UNSUPPORTED_TYPE', "That image is damaged and can't be opened.");
}

/** Reads only the header, so a small file that would unpack to gigabytes is refused at once. */
export async function checkImage(bytes: Buffer) {
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !IMAGE_TYPES.includes(type.mime)) {
    throw new ApiError('UNSUPPORTED_TYPE', 'That file is not a JPEG, PNG or WebP image.');
  }
  if (bytes.length > LIMITS.imageBytes) throw tooLarge('An image', LIMITS.imageBytes);

  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  if (header.width * header.height > LIMITS.imagePixels) {
    const megapixels = LIMITS.imagePixels / 1_000_000;
    throw new ApiError('TOO_LARGE', `An image can be up to ${megapixels} megapixels.`);
  }
  return header;
}

/** Encoding it afresh drops its location and all other metadata. A logo stays transparent. */
export async function prepareImage(bytes: Buffer): Promise<PreparedImage> {
  const { hasAlpha } = await checkImage(bytes);
  const image = shrink(sharp(bytes, { autoOrient: true, failOn: 'error' }), PHOTO.longSide);
  const encoder = hasAlpha ? image.png() : image.jpeg({ quality: PHOTO.quality * 100 });
  const { data, info } = await encoder.toBuffer({ resolveWithObject: true }).catch(refuseDamaged);
  return withThumbnail(data, info);
}

export async function withThumbnail(
  bytes: Buffer,
  { format, width, height }: { format: string; width: number; height: number },
): Promise<PreparedImage> {
  const thumbnail = await shrink(sharp(bytes), THUMBNAIL_SIDE).toBuffer();
  return { kind: 'image', content_type: `image/${format}`, width, height, bytes, thumbnail };
}
