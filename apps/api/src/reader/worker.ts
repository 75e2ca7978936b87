import { parentPort, workerData } from 'node:worker_threads';
import type { CardToRead } from './card';
import { loadModels } from './image/models';
import { readCard } from './readCard';
import { ReaderError } from './readerError';
import type { WorkerAnswer, WorkerRequest, WorkerSettings } from './readerThread';

const models = loadModels((workerData as WorkerSettings).cores);

async function answer(card: CardToRead): Promise<WorkerAnswer> {
  try {
    return { card: await readCard(card, await models) };
  } catch (error) {
    if (error instanceof ReaderError) return { failure: error.reason };
    // Anything else ends this thread, and the next card gets a fresh one.
    throw error;
  }
}

parentPort?.on('message', (request: WorkerRequest) => {
  // In a worker, this ends only the thread.
  if (request === 'stop') process.exit();
  void answer(request).then((result) => parentPort?.postMessage(result));
});
