import { errorMessage } from '../lib/errorMessage';
import { useAttempt } from './useAttempt';
import { useServices } from './useServices';

/** Runs what a tap asks for, and shows a failure in a dialog titled like "Couldn't save the task". */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  work: (...args: Args) => Promise<unknown>,
) {
  const { dialogs } = useServices();
  return useAttempt(work, (error) => dialogs.alert(failureTitle, errorMessage(error)));
}
