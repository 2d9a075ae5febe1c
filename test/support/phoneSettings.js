/** Dummy values for the settings that a phone build requires. */
export const REQUIRED_SETTINGS = {
  APPLICATION_ID: 'com.example.cobblehop',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-cobblehop',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:123:web:abc',
  EXPO_PUBLIC_FUNCTIONS_ADDRESS: 'us-central1',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_CONTACT: 'support@example.com',
  ANDROID_MAPS_API_KEY: 'test-maps-key',
};

/** Dummy values that enable every optional feature. */
export const OPTIONAL_SETTINGS = {
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'test-ios-client-id',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'test-android-client-id',
  EXPO_PUBLIC_APPLE_SIGN_IN: 'on',
  EXPO_PUBLIC_WATCH: 'on',
  APPLE_TEAM_ID: 'TESTTEAMID',
};
