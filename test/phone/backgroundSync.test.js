import { backgroundSync } from '../../drivers/backgroundSync.js';
import { executeTask } from './support/location.js';
import { getNativeModule } from './support/nativeModules.js';

const TASK_NAME = 'send-uploads';
const nativeTask = getNativeModule('ExpoBackgroundTask');

test('the task is scheduled at the shortest interval', async () => {
  await backgroundSync.setTaskScheduled(true);

  expect(nativeTask.registerTaskAsync).toHaveBeenCalledWith(TASK_NAME, { minimumInterval: 15 });
});

test('a registered task can be removed', async () => {
  getNativeModule('ExpoTaskManager').isTaskRegisteredAsync.mockResolvedValueOnce(true);

  await backgroundSync.setTaskScheduled(false);

  expect(nativeTask.unregisterTaskAsync).toHaveBeenCalledWith(TASK_NAME);
});

test('the task finishes only after its handler resolves', async () => {
  let isUploaded = false;
  backgroundSync.setTaskHandler(async () => {
    await new Promise(setImmediate);
    isUploaded = true;
  });

  await executeTask(TASK_NAME, {});

  expect(isUploaded).toBe(true);
});
