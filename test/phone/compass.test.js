import { compass } from '../../drivers/compass.js';
import { getNativeModule } from './support/nativeModules.js';

const nativeLocation = getNativeModule('ExpoLocation');

function emitHeading(heading) {
  const [watchId] = nativeLocation.watchDeviceHeading.mock.lastCall;
  nativeLocation.emit('Expo.headingChanged', { watchId, heading });
}

test.each([
  ['the true heading is preferred', { trueHeading: 94, magHeading: 90 }, 94],
  ['an unknown true heading falls back to magnetic', { trueHeading: -1, magHeading: 90 }, 90],
  ['a negative true heading is normalised', { trueHeading: -10, magHeading: 3 }, 350],
])('%s', async (_title, heading, expectedDegrees) => {
  const listener = jest.fn();
  const stopWatching = await compass.watchHeading(listener);

  emitHeading(heading);
  stopWatching();

  expect(listener.mock.calls).toEqual([[expectedDegrees]]);
});

test('concurrent listeners share one native subscription', async () => {
  const stopFunctions = await Promise.all([jest.fn(), jest.fn()].map(compass.watchHeading));
  for (const stopWatching of stopFunctions) stopWatching();

  expect(nativeLocation.watchDeviceHeading).toHaveBeenCalledTimes(1);
});

test('the native subscription ends with the last listener', async () => {
  const stopFirst = await compass.watchHeading(jest.fn());
  const stopSecond = await compass.watchHeading(jest.fn());

  stopFirst();
  expect(nativeLocation.removeWatchAsync).not.toHaveBeenCalled();
  stopSecond();
  expect(nativeLocation.removeWatchAsync).toHaveBeenCalledTimes(1);
});
