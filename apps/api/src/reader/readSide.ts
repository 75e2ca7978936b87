import { regionsOfCard } from './fields/regionsOfCard';
import { layOut } from './image/layout';
import type { Models } from './image/models';
import { decodePhoto } from './image/photo';
import { readQrCodes } from './image/qrCode';
import { readLines } from './image/readLines';
import { toStoredPhoto } from './image/storedPhoto';
import { reread } from './languages/reread';

/** One photo in; its lines of text, its QR codes and the copy to store out. */
export async function readSide(file: Uint8Array, models: Models, deviceRegion?: string) {
  const picture = await decodePhoto(file);
  const { lines, angle } = await readLines(picture, models);
  const boxes = lines.map(({ box }) => box);
  const [photo, codes] = await Promise.all([
    toStoredPhoto(picture, boxes, angle),
    readQrCodes(picture),
  ]);

  // The first reading shows where the card is from, and so which letters a second should look for.
  const origin = { cardRegions: regionsOfCard(layOut(lines, angle)), deviceRegion };
  return { lines: layOut(reread(lines, origin, models.tesseract), angle), codes, photo };
}
