import { Platform } from 'react-native';

import { ids } from './ids.js';
import { systemModule } from './systemModule.js';

// If the system withholds its boot id, each launch counts as a restart of the phone.
const bootId = systemModule.getBootId() ?? ids.createUuid();

// `performance.now()` can stop while the phone sleeps.
export const uptime = {
  getUptimeMs: () => systemModule.getUptimeMs(),
  getBootId: () => bootId,

  onClockChange(listener) {
    if (Platform.OS !== 'android') return () => {};
    const subscription = systemModule.addListener('onClockChange', () => listener());
    return () => subscription.remove();
  },
};
