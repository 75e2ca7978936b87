import { CARD_SIDES, withBadgeCode } from '@cardhaul/domain';
import { startSourceReader } from '../../dev/sourceReader';
import { ReaderError } from '../../src/reader/readerError';
import { BLANK_PHOTO, BLANK_PHOTO_SIZE, cannedAnswerIn } from './cannedPhoto';

function readCanned(card, { reason, reading }) {
  if (reason) throw new ReaderError(reason);
  const code = card.code ?? reading.code ?? null;
  return {
    lines: [],
    source: code ? 'badge' : 'card',
    ...reading,
    code,
    fields: code ? withBadgeCode(reading.fields, code, card.region) : reading.fields,
    photos: CARD_SIDES.filter((side) => card[side]).map((side) => ({
      side,
      jpeg: BLANK_PHOTO,
      ...BLANK_PHOTO_SIZE,
    })),
  };
}

/** Answers a canned photo at once. Any other goes to the real reader, started when first needed. */
export function createTestReader(workers) {
  let realReader;
  return {
    async read(card) {
      const answer = cannedAnswerIn(card.front);
      if (answer) return readCanned(card, answer);
      realReader ??= startSourceReader({ workers });
      return realReader.read(card);
    },
    close: async () => realReader?.close(),
  };
}
