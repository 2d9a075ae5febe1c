import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'send-uploads';
// The shortest interval that expo-background-task documents. Both systems also wait for a network.
const INTERVAL_MINUTES = 15;

let handleRun = null;

// Defined at module load, because Expo unregisters a task that fires while undefined.
defineTask(TASK_NAME, async () => {
  await handleRun?.();
  return BackgroundTaskResult.Success;
});

export const backgroundSync = {
  setTaskScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
  setTaskHandler(handler) {
    handleRun = handler;
  },
};
