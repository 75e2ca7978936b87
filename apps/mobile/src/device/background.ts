import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync';

/** The least that either system allows. Each decides for itself when the task really runs. */
const INTERVAL_MINUTES = 15;

/** Call this at module scope: the system may start the app for the task alone, and draw nothing. */
export function scheduleBackgroundWork(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system forbids background work, the app still syncs whenever it is open.
  void Promise.allSettled([registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })]);
}
