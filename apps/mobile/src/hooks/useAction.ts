import { useRef, useState } from 'react';
import { errorMessage } from '../lib/errorMessage';
import { useServices } from './useServices';

/**
 * Runs what a tap asks for, and shows a failure in a dialog titled like "Couldn't save the task".
 * A second tap is ignored while the first is under way.
 */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  work: (...args: Args) => Promise<unknown>,
) {
  const { dialogs } = useServices();
  const [pending, setPending] = useState(false);
  const running = useRef(false);

  async function attempt(args: Args) {
    running.current = true;
    setPending(true);
    try {
      await work(...args);
    } catch (error) {
      dialogs.alert(failureTitle, errorMessage(error));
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
