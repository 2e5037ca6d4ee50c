import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'periodic-sync';

// The lowest value that either platform accepts; the default is 12 hours.
const MINIMUM_INTERVAL_MINUTES = 15;

/** @type {import('./types').BackgroundTask} */
export const backgroundTask = {
  setHandler(handler) {
    defineTask(TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    });
  },
  registerTask: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
