import { Platform } from 'react-native';

jest.mock('expo-application', () => ({
  applicationId: 'com.example.cobblehop',
  nativeApplicationVersion: '1.1.0',
  nativeBuildVersion: '2',
}));
Object.assign(process.env, { EXPO_PUBLIC_APP_STORE_ID: '123' });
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
