import { systemModule } from './systemModule.js';

// `performance.now()` and expo-device's uptime can stop while the phone sleeps.
export const uptime = {
  getUptimeMs: () => systemModule.getUptimeMs(),
  getBootId: () => systemModule.getBootId(),
};
