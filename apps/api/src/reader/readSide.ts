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
  // sharp encodes it on the other core, which the stages below leave idle.
  const photo = toStoredPhoto(
    picture,
    lines.map(({ box }) => box),
    angle,
  );
  const codes = await readQrCodes(picture);

  // The first reading shows where the card is from, and so which letters a second should look for.
  const origin = { cardRegions: regionsOfCard(layOut(lines, angle)), deviceRegion };
  const complete = reread(lines, origin, models.tesseract);
  return { lines: layOut(complete, angle), codes, photo: await photo };
}
