import { NativeModules } from 'react-native';

// jest-expo creates a new mock on each `requireNativeModule` call. Caching them lets a test control
// the native side while the library's own JavaScript, with its validation, still runs.
const expoModulesCore = jest.requireMock('expo-modules-core');
const createNativeModuleMock = expoModulesCore.requireNativeModule;
const mocksByName = new Map();

export function getNativeModule(name) {
  if (!mocksByName.has(name)) {
    const nativeModule = createNativeModuleMock(name);
    // As on a device, the module is its own event emitter, so a test can call `emit` on it.
    nativeModule.__expo_module_name__ = name;
    delete nativeModule.addListener;
    mocksByName.set(name, nativeModule);
  }
  return mocksByName.get(name);
}

expoModulesCore.requireNativeModule = getNativeModule;

// These modules are required on import and have no published mock.
NativeModules.RNMapsAirModule = {};
NativeModules.RNViewShot = { captureRef: jest.fn() };
mocksByName.set('ExpoIntentLauncher', { startActivity: jest.fn() });
mocksByName.set('ExpoNotificationChannelManager', { setNotificationChannelAsync: jest.fn() });
mocksByName.set('ExpoNotificationChannelGroupManager', {});
mocksByName.set('ExpoTopicSubscriptionModule', {});
mocksByName.set('CobblehopSystem', {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  getUptimeMs: () => Date.now(),
  getBootId: () => 'boot-1',
  canScheduleExactAlarms: jest.fn(() => true),
  excludeFromBackup: jest.fn(async () => {}),
  setSpeechSessionActive: jest.fn(async () => {}),
});

// The app is a standalone build. With jest-expo's mock, libraries behave as they do in Expo Go.
mocksByName.set('ExpoGo', null);

// jest-expo mocks this synchronous function as an asynchronous one.
getNativeModule('ExpoNotificationsEmitter').getLastNotificationResponse = jest.fn(() => null);
