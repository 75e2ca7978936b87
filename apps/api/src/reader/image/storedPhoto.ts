import { PHOTO } from '@cardhaul/domain';
import { endsOf, QUARTER_TURN, rotate, type Box } from './box';
import { toSharp, type Picture } from './photo';

/** As shares of the photo's width. */
const ROOM_BEYOND_PRINT = 0.15;
const LEAST_HEIGHT = 0.75;
/** Fewer lines say too little about where the card ends. */
const LEAST_LINES = 4;

/** The photo as people see it later: upright, and without most of the desk above and below. */
export async function toStoredPhoto(photo: Picture, boxes: Box[], angle: number) {
  const quarterTurns = Math.round(angle / QUARTER_TURN);
  const [width, fullHeight] =
    quarterTurns % 2 === 0 ? [photo.width, photo.height] : [photo.height, photo.width];

  // A card is framed in the middle, wherever its print lies on it, so both ends lose the same.
  const reach = Math.max(
    ...boxes.flatMap(endsOf).map(({ x, y }) => {
      const fromCentre = { x: x - photo.width / 2, y: y - photo.height / 2 };
      return Math.abs(rotate(fromCentre, -quarterTurns * QUARTER_TURN).y);
    }),
  );
  const needed = Math.round(
    Math.max(2 * (reach + ROOM_BEYOND_PRINT * width), LEAST_HEIGHT * width),
  );
  const canTrim = fullHeight > width && boxes.length >= LEAST_LINES;
  const height = canTrim ? Math.min(needed, fullHeight) : fullHeight;

  const jpeg = await toSharp(photo)
    .rotate(-90 * quarterTurns)
    .extract({ left: 0, top: Math.floor((fullHeight - height) / 2), width, height })
    .jpeg({ quality: PHOTO.quality * 100 })
    .toBuffer();
  return { jpeg, width, height };
}
