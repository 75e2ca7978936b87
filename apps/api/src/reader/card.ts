import type { CardSide, Reading } from '@cardhaul/domain';

export type CardToRead = {
  front: Buffer;
  back?: Buffer;
  /** The phone's region, such as "DE", for numbers printed without a country code. */
  region?: string;
  /** A QR code that the phone's camera has already decoded. */
  code?: string;
};

/** A side as it is stored: upright, at most 1600 px on its long edge, without metadata. */
export type CardPhoto = { side: CardSide; jpeg: Buffer; width: number; height: number };

export type ReadCard = Reading & { photos: CardPhoto[] };
