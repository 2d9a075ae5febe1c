import { createPersistedStore } from './persistedStore.js';

const DEFAULT_SETTINGS = {
  arrivalAlerts: true,
  multiplierAlerts: true,
  streakReminder: true,
  voice: false,
  showAllRoutes: false,
  showGround: true,
  hasSeenBackgroundPrompt: false,
  hasSeenMotionPrompt: false,
  hasSeenAlertsPrompt: false,
  isExactAlarmPromptDue: false,
};

/** Per-account settings on this device. `dailyGoalKm` and `shareLevel` are profile fields. */
export const createSettingsStore = ({ drivers, storage, uiEvents }) =>
  createPersistedStore({ storage, uiEvents }, 'settings', {
    units: drivers.locale.listLocales()[0].usesMiles ? 'mi' : 'km',
    ...DEFAULT_SETTINGS,
  });
