import { createListeners } from './listeners';

const BACKLOG_INTERVAL_MS = 500;

/**
 * Tells screens to read again. Each read replays the whole outbox, so while a long one drains,
 * telling them of every acknowledgement would take time that grows with its square.
 */
export function createPublisher(isBacklogged: () => boolean) {
  const listeners = createListeners();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishNow() {
    clearTimeout(timer);
    timer = undefined;
    listeners.notify();
  }

  return {
    subscribe: listeners.subscribe,
    publishNow,
    publishSoon: () => {
      if (isBacklogged()) timer ??= setTimeout(publishNow, BACKLOG_INTERVAL_MS);
      else publishNow();
    },
    /** Wraps a read so that it is worked out at most once between two publications. */
    cached: <Value>(read: () => Value) => {
      let cache: { value: Value } | undefined;
      listeners.subscribe(() => (cache = undefined));
      return () => (cache ??= { value: read() }).value;
    },
  };
}

export type Publisher = ReturnType<typeof createPublisher>;
