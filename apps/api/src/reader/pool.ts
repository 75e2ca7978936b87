import type { CardToRead, ReadCard } from './card';
import { ReaderError } from './readerError';
import type { ReaderThread } from './readerThread';

export type Reader = {
  /** Rejects with a `ReaderError`. */
  read(card: CardToRead): Promise<ReadCard>;
  /** Finishes the cards being read, and turns the waiting ones away as busy. */
  close(): Promise<void>;
};

/** How much may wait for a thread. The bytes bound the memory when the photos are large. */
export type QueueLimit = { cards: number; bytes: number };

type Job = {
  card: CardToRead;
  resolve: (read: ReadCard) => void;
  reject: (error: unknown) => void;
};

/** Shares cards out among the threads, first come first served. */
export function createPool(threads: ReaderThread[], limit: QueueLimit): Reader {
  const waiting: Job[] = [];
  const working = new Map<ReaderThread, Promise<void>>();
  let closed = false;

  function hasRoomFor(card: CardToRead): boolean {
    const bytes = waiting.reduce((total, job) => total + bytesOf(job.card), bytesOf(card));
    return waiting.length < limit.cards && bytes <= limit.bytes;
  }

  async function workThroughQueue(thread: ReaderThread): Promise<void> {
    for (let job = waiting.shift(); job; job = waiting.shift()) {
      await thread.read(job.card).then(job.resolve, job.reject);
    }
    working.delete(thread);
  }

  return {
    read(card) {
      if (closed || !hasRoomFor(card)) return Promise.reject(new ReaderError('busy'));
      return new Promise((resolve, reject) => {
        waiting.push({ card, resolve, reject });
        const idle = threads.find((thread) => !working.has(thread));
        if (idle) working.set(idle, workThroughQueue(idle));
      });
    },

    async close() {
      closed = true;
      for (const job of waiting.splice(0)) job.reject(new ReaderError('busy'));
      await Promise.all(working.values());
      await Promise.all(threads.map((thread) => thread.stop()));
    },
  };
}

const bytesOf = (card: CardToRead) => card.front.length + (card.back?.length ?? 0);
