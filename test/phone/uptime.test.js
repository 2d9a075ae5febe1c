import { Platform } from 'react-native';

import { uptime } from '../../drivers/uptime.js';
import { getNativeModule } from './support/nativeModules.js';

test('the boot id is the system’s', () => {
  expect(uptime.getBootId()).toBe('boot-1');
});

test('only Android reports a change of the clock', () => {
  const listener = jest.fn();
  uptime.onClockChange(listener);

  for (const [, emit] of getNativeModule('CobblehopSystem').addListener.mock.calls) emit({});

  expect(listener).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
