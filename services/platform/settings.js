import { createPersistedStore } from './persistedStore.js';

const DEFAULT_SETTINGS = {
  units: 'km',
  arrivalAlerts: true,
  multiplierAlerts: true,
  voice: false,
  showAllRoutes: false,
  hasSeenBackgroundPrompt: false,
  hasSeenAlertsPrompt: false,
  isExactAlarmPromptDue: false,
};

/** Per-account settings on this device. `dailyGoalKm` and `shareLevel` are profile fields. */
export const createSettingsStore = ({ storage, uiEvents }) =>
  createPersistedStore({ storage, uiEvents }, 'settings', DEFAULT_SETTINGS);
