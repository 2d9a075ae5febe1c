import { Platform } from 'react-native';

import { REQUIRED_SETTINGS } from '../support/phoneSettings.js';

jest.mock('expo-application', () => ({
  applicationId: 'com.example.cobblehop',
  nativeApplicationVersion: '1.1.0',
  nativeBuildVersion: '2',
}));
Object.assign(process.env, REQUIRED_SETTINGS, { EXPO_PUBLIC_APP_STORE_ID: '123' });
const { appInfo } = jest.requireActual('../../drivers/appInfo.js');

test('the version is that of the installed build', () => {
  expect(appInfo).toMatchObject({ version: '1.1.0', buildNumber: '2' });
});

test("storeUrl is the app's page in this system's store", () => {
  expect(appInfo.storeUrl).toBe(
    Platform.select({
      android: 'https://play.google.com/store/apps/details?id=com.example.cobblehop',
      ios: 'https://apps.apple.com/app/id123',
    }),
  );
});

test('the privacy policy and the support contact come from the settings', () => {
  expect(appInfo).toMatchObject({
    privacyPolicyUrl: 'https://example.com/privacy',
    supportContact: 'support@example.com',
    supportUrl: 'mailto:support@example.com',
  });
});
