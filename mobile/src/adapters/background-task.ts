import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { MINUTES_PER_HOUR } from '../domain/durations';

const TASK_NAME = 'refresh';
/** Only a lower bound: the system decides when the task really runs. */
const INTERVAL_MIN = 2 * MINUTES_PER_HOUR;

/** Call it as the bundle loads, because the system may start the app for the task alone. */
export async function runPeriodically(work: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN });
}
