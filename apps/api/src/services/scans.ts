import { randomUUID } from 'node:crypto';
import { mediaUrl, type CardImage, type Extraction } from '@cardhaul/domain';
import type { AppContext } from '../context';
import type { TeamScope } from '../db/pool';
import { countExtractions, findExtraction, insertExtraction } from '../db/scans';
import { ApiError } from '../lib/errors';
import { sha256 } from '../lib/hash';
import type { CardPhoto, CardToRead, ReadCard } from '../reader/card';
import { ReaderError, type ReaderFailure } from '../reader/readerError';
import { checkImage, withThumbnail } from './images';
import { storeFile } from './media';
import { checkReadsLeft } from './plans';
import { writeAsMember, type Caller } from './teamWrite';

const BUSY_RETRY_SECONDS = 2;

// Only a scan's first reading counts against the plan, so one id must not serve for every card.
const READINGS_PER_SCAN = 10;

const WHY_UNREADABLE: Record<Exclude<ReaderFailure, 'busy'>, string> = {
  'no-text': 'No text was found in the photo.',
  'bad-image': 'The photo is damaged.',
  timeout: 'Reading it took too long.',
  crashed: 'The reader stopped unexpectedly.',
};

async function readCard({ reader, logger }: AppContext, card: CardToRead): Promise<ReadCard> {
  await checkImage(card.front);
  if (card.back) await checkImage(card.back);
  try {
    return await reader.read(card);
  } catch (error) {
    const reason = error instanceof ReaderError ? error.reason : 'crashed';
    if (reason === 'busy') {
      throw new ApiError('BUSY', 'The reader is busy with other cards. Try again in a moment.', {
        retryAfterSeconds: BUSY_RETRY_SECONDS,
      });
    }
    if (reason === 'crashed' || reason === 'timeout') {
      logger.error({ err: error }, 'The reader failed');
    }
    throw new ApiError('UNREADABLE', WHY_UNREADABLE[reason]);
  }
}

async function preparePhoto({ side, jpeg, width, height }: CardPhoto) {
  const id = randomUUID();
  const image: CardImage = { id, side, blob_url: mediaUrl(id), width, height };
  return { image, file: await withThumbnail(jpeg, { format: 'jpeg', width, height }) };
}

const hashAdditions = ({ back, code }: CardToRead) =>
  sha256(JSON.stringify([back && sha256(back), code]));

async function checkMayRead(context: AppContext, scope: TeamScope, scanId: string): Promise<void> {
  const readings = await countExtractions(scope, scanId);
  if (readings === 0) await checkReadsLeft(context, scope);
  if (readings >= READINGS_PER_SCAN) {
    throw new ApiError('UNREADABLE', `This scan has already been read ${readings} times.`);
  }
}

/** Reads a card and stores its photos. However often a scan is sent, it counts as one read. */
export async function extractScan(
  context: AppContext,
  caller: Caller,
  scanId: string,
  card: CardToRead,
): Promise<Extraction> {
  const scope = { db: context.pool, teamId: caller.teamId };
  const key = { scanId, additionsHash: hashAdditions(card) };
  const stored = await findExtraction(scope, key);
  if (stored) return stored;
  await checkMayRead(context, scope, scanId);

  const { photos, ...reading } = await readCard(context, card);
  const prepared = await Promise.all(photos.map(preparePhoto));
  const extraction = { ...reading, images: prepared.map(({ image }) => image) };

  return writeAsMember(context, caller, async (write) => {
    // While the card was read, it may have been sent again, or others may have used up the plan.
    const storedMeanwhile = await findExtraction(write, key);
    if (storedMeanwhile) return storedMeanwhile;
    await checkMayRead(context, write, scanId);

    for (const { image, file } of prepared) await storeFile(context.config, write, image.id, file);
    await insertExtraction(write, key, extraction, write.now);
    return extraction;
  });
}
