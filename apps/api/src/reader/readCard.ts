import { parseBadgeCode } from '@cardhaul/domain';
import type { CardPhoto, CardToRead, ReadCard } from './card';
import { readFields } from './fields/readFields';
import type { Models } from './image/models';
import { ReaderError } from './readerError';
import { readSide } from './readSide';

/** Reads both sides of a card as one contact. */
export async function readCard(card: CardToRead, models: Models): Promise<ReadCard> {
  const { region } = card;
  const front = await readSide(card.front, models, region);
  const back = card.back && (await readSide(card.back, models, region));

  const lines = back ? [front.lines, back.lines] : [front.lines];
  const code = card.code ?? mostTelling([...front.codes, ...(back?.codes ?? [])]);
  if (lines.flat().length === 0 && !code) throw new ReaderError('no-text');

  const photos: CardPhoto[] = [{ side: 'front', ...front.photo }];
  if (back) photos.push({ side: 'back', ...back.photo });
  return { ...readFields(lines, { region, code }), photos };
}

const mostTelling = (codes: string[]) =>
  codes.find((code) => parseBadgeCode(code).kind === 'contact') ?? codes[0];
