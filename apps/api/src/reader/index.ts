import { availableParallelism } from 'node:os';
import { extname, join } from 'node:path';
import { createPool, type Reader } from './pool';
import { ReaderThread } from './readerThread';
import { turnOffTelemetry } from './telemetry';

export type { CardPhoto, CardToRead, ReadCard } from './card';
export type { Reader } from './pool';
export { ReaderError, type ReaderFailure } from './readerError';

const QUEUE_LIMIT = { cards: 60, bytes: 60 * 1024 * 1024 };
const TIMEOUT_MS = 30_000;
/** The models gain next to nothing from a third core. */
const MOST_CORES_A_WORKER = 2;

type ReaderOptions = {
  workers: number;
  /** Node's command-line options for the worker threads. */
  execArgv?: string[];
};

export function startReader({ workers, execArgv }: ReaderOptions): Reader {
  turnOffTelemetry();
  const fairShare = Math.max(1, Math.floor(availableParallelism() / workers));
  const settings = {
    // worker.ts lies beside this file, and worker.js beside the built server.
    file: join(__dirname, `worker${extname(__filename)}`),
    execArgv,
    cores: Math.min(fairShare, MOST_CORES_A_WORKER),
    timeoutMs: TIMEOUT_MS,
  };
  const threads = Array.from({ length: workers }, () => new ReaderThread(settings));
  return createPool(threads, QUEUE_LIMIT);
}
