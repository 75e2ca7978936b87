import { LIMITS, toMegabytes } from '@cardhaul/domain';
import type { PickedPhoto } from '../device/photos';
import type { Services } from '../device/services';

const isWithinLimits = ({ bytes, width, height }: PickedPhoto) =>
  bytes <= LIMITS.imageBytes && width * height <= LIMITS.imagePixels;

/** Photos from the gallery. Any that are too large are left out, with a word about why. */
export async function pickPhotos(
  { photos, dialogs }: Pick<Services, 'photos' | 'dialogs'>,
  limit: number,
) {
  const picked = await photos.pick({ limit });
  const usable = picked.filter(isWithinLimits);
  const leftOut = picked.length - usable.length;
  if (leftOut > 0) {
    dialogs.alert(
      leftOut === 1 ? 'A photo was too large' : `${leftOut} photos were too large`,
      `A photo can be up to ${toMegabytes(LIMITS.imageBytes)} MB and ${LIMITS.imagePixels / 1e6} megapixels. Crop it, or choose a smaller one.`,
    );
  }
  return usable;
}
