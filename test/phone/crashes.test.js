import { crashes } from '../../drivers/crashes.js';

const ERROR = new Error('Injected error');

test('a fatal error reaches the default handler only after the listener has finished', async () => {
  const calls = [];
  globalThis.ErrorUtils.setGlobalHandler((...args) => calls.push(['default', ...args]));
  crashes.onUncaughtError(async (...args) => calls.push(await ['listener', ...args]));

  await globalThis.ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(calls).toEqual([
    ['listener', ERROR, true],
    ['default', ERROR, true],
  ]);
});

test('an unhandled rejection reaches the listener as not fatal', () => {
  const listener = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  crashes.onUncaughtError(listener);

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, ERROR);

  expect(listener).toHaveBeenCalledWith(ERROR, false);
});
