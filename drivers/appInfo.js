import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';

import { readSettings } from './settings.js';

function getStoreUrl() {
  if (Platform.OS === 'android')
    return `https://play.google.com/store/apps/details?id=${applicationId}`;
  const appStoreId = process.env.EXPO_PUBLIC_APP_STORE_ID;
  return appStoreId ? `https://apps.apple.com/app/id${appStoreId}` : null;
}

// Only Android has these. Its manufacturers differ in how they stop background work.
const { Manufacturer, Model } = Platform.constants;
const { privacyPolicyUrl, supportContact, supportUrl } = readSettings();

export const appInfo = {
  applicationId,
  version: nativeApplicationVersion,
  buildNumber: nativeBuildVersion,
  system: [Platform.OS, Platform.Version, Manufacturer, Model].filter(Boolean).join(' '),
  storeUrl: getStoreUrl(),
  privacyPolicyUrl,
  supportContact,
  supportUrl,
};
