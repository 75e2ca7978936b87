import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { CardToRead, ReadCard } from './card';
import { ReaderError, type ReaderFailure } from './readerError';

export type WorkerSettings = {
  file: string;
  execArgv?: string[];
  cores: number;
  timeoutMs: number;
};
export type WorkerRequest = CardToRead | 'stop';
export type WorkerAnswer = { card: ReadCard } | { failure: ReaderFailure };

/** Far more than a card needs. With no limit, garbage piles up before it is collected. */
const HEAP_LIMIT = { maxOldGenerationSizeMb: 256 };

/** A worker thread that reads one card at a time, and is replaced if it dies or hangs. */
export class ReaderThread {
  private worker?: Worker;

  constructor(private readonly settings: WorkerSettings) {
    // Starting now loads the models before the first card comes.
    this.start();
  }

  async read(card: CardToRead): Promise<ReadCard> {
    const worker = this.worker ?? this.start();
    worker.postMessage(card);
    const answer = await this.nextAnswer(worker);
    if ('failure' in answer) throw new ReaderError(answer.failure);
    // A Buffer comes out of another thread as a plain Uint8Array.
    const photos = answer.card.photos.map((photo) => ({ ...photo, jpeg: Buffer.from(photo.jpeg) }));
    return { ...answer.card, photos };
  }

  /**
   * Terminating a thread in the middle of a model's run aborts the whole process. So the thread is
   * asked to end itself between runs, and terminated only when it is too stuck to hear that.
   */
  async stop(): Promise<void> {
    const { worker } = this;
    if (!worker) return;
    const lastResort = setTimeout(() => void worker.terminate(), this.settings.timeoutMs);
    worker.postMessage('stop' satisfies WorkerRequest);
    await new Promise((resolve) => worker.once('exit', resolve));
    clearTimeout(lastResort);
  }

  private start(): Worker {
    const { file, execArgv } = this.settings;
    const worker = new Worker(file, {
      execArgv,
      resourceLimits: HEAP_LIMIT,
      workerData: this.settings,
    });
    const forget = () => {
      if (this.worker === worker) this.worker = undefined;
    };
    this.worker = worker.on('error', forget).on('exit', forget);
    return worker;
  }

  private async nextAnswer(worker: Worker): Promise<WorkerAnswer> {
    const signal = AbortSignal.timeout(this.settings.timeoutMs);
    try {
      const [answer] = (await once(worker, 'message', { signal })) as [WorkerAnswer];
      return answer;
    } catch (cause) {
      await this.stop();
      throw new ReaderError(signal.aborted ? 'timeout' : 'crashed', { cause });
    }
  }
}
