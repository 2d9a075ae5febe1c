import { readApplicationId, readSettings } from './drivers/settings.js';
import { LANGUAGES, SOURCE_LANGUAGE } from './i18n/languages.js';
import { getPermissionTexts } from './i18n/permissionTexts.js';
import { colors } from './ui/theme.js';
import { applyWatchConfig } from './watch/config.cjs';

// Both stores require a higher number for each upload. The version is read from package.json.
const BUILD_NUMBER = 2;
const NOTIFICATION_ICON = './assets/notification-icon.png';

const listPlugins = (mapsApiKey) => [
  './plugins/withoutUnusedIosCapabilities.cjs',
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  './plugins/withIosBackgroundLaunch.cjs',
  './plugins/withoutAndroidBackup.cjs',
  ['./plugins/withAsyncStorageLimit.cjs', { sizeMb: 100 }],
  ['./plugins/withMapsKeyCheck.cjs', { apiKey: mapsApiKey }],
  ['react-native-maps', { androidGoogleMapsApiKey: mapsApiKey }],
  [
    'expo-location',
    {
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      isAndroidMotionActivityEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-image-picker', { microphonePermission: false }],
  'expo-background-task',
  ['expo-localization', { supportedLocales: { ios: Object.keys(LANGUAGES) }, supportsRTL: false }],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: colors.action }],
  [
    'expo-splash-screen',
    { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.screen },
  ],
];

export default function createExpoConfig() {
  // Throws on a missing setting, so the build fails instead of the installed app.
  readSettings();
  const applicationId = readApplicationId();

  return applyWatchConfig({
    name: process.env.APP_NAME || 'Cobblehop',
    slug: 'cobblehop',
    platforms: ['ios', 'android'],
    // Google's OAuth redirect uses the application id as its scheme.
    scheme: applicationId,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.screen,
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      Object.keys(LANGUAGES).map((language) => [language, { ios: getPermissionTexts(language) }]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: process.env.APPLE_TEAM_ID || undefined,
      usesAppleSignIn: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'on',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...getPermissionTexts(SOURCE_LANGUAGE),
        // Speech on a locked phone.
        UIBackgroundModes: ['audio'],
      },
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: colors.screen,
      },
      permissions: [
        // expo-task-manager delivers fixes through a persisted job, which requires this permission.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: listPlugins(process.env.ANDROID_MAPS_API_KEY),
  });
}
