import type { CardSide } from '@cardhaul/domain';
import type { CardToRead, ReadCard } from './card';
import { readFields } from './fields/readFields';
import type { Models } from './image/models';
import { decodePhoto, encodeUpright } from './image/photo';
import { readQrCodes } from './image/qrCode';
import { readLines } from './image/readLines';
import { ReaderError } from './readerError';

/** Reads both sides of a card as one contact. */
export async function readCard(card: CardToRead, models: Models): Promise<ReadCard> {
  const sides = [await readSide('front', card.front, models)];
  if (card.back) sides.push(await readSide('back', card.back, models));

  const lines = sides.map((side) => side.lines);
  const code = card.code ?? sides.flatMap((side) => side.codes)[0];
  if (lines.flat().length === 0 && !code) throw new ReaderError('no-text');

  const reading = readFields(lines, { region: card.region, code });
  return { ...reading, photos: sides.map((side) => side.photo) };
}

async function readSide(side: CardSide, file: Uint8Array, models: Models) {
  const photo = await decodePhoto(file);
  const { lines, angle } = await readLines(photo, models);
  const [upright, codes] = await Promise.all([encodeUpright(photo, angle), readQrCodes(photo)]);
  return { lines, codes, photo: { side, ...upright } };
}
