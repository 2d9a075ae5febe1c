import { createStore } from 'zustand/vanilla';

import { createLocalStore } from '../localStore.js';

const MAX_OUTPUT_COUNT = 500;

/** The simulated phone's switches. The dev panel and the browser tests change them. */
export const createDeviceStore = () =>
  createLocalStore('device', {
    isOnline: true,
    isAppActive: true,
    locale: 'en-GB',
    fontScale: 1,
    locationPermission: 'granted',
    backgroundPermission: 'granted',
    notificationPermission: 'granted',
    cameraPermission: 'granted',
    motionPermission: 'granted',
    motionType: null,
    promptResponse: 'granted',
    isPrecise: true,
    hasGpsFixes: true,
    hasExactAlarms: false,
    isSpeechAvailable: true,
    phoneClockErrorMs: 0,
    receiverClockErrorMs: 0,
    accuracyM: 5,
    speedUp: 10,
    isAutoplayEnabled: true,
  });

/** Simulates a system permission prompt, which appears only while the status is 'denied'. */
export function answerPermissionPrompt(device, permissionKey) {
  const { promptResponse, [permissionKey]: status } = device.getState();
  if (status === 'denied') device.setState({ [permissionKey]: promptResponse });
  return device.getState()[permissionKey];
}

/** Records what a phone would output: `{ kind, text, ... }` for speech, haptics and notifications. */
export function createOutputLog() {
  const store = createStore(() => ({ entries: [] }));
  const addEntry = (entry) =>
    store.setState(({ entries }) => ({ entries: [...entries, entry].slice(-MAX_OUTPUT_COUNT) }));
  return { store, addEntry };
}
