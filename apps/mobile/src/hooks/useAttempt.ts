import { useRef, useState } from 'react';

/** Runs work one at a time: a second tap is ignored while the first is under way. */
export function useAttempt<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void,
) {
  const [pending, setPending] = useState(false);
  const running = useRef(false);

  async function attempt(args: Args) {
    running.current = true;
    setPending(true);
    try {
      await work(...args);
    } catch (error) {
      onFailure(error);
    } finally {
      running.current = false;
      setPending(false);
    }
  }

  const run = (...args: Args) => {
    if (!running.current) void attempt(args);
  };
  return { run, pending };
}
