import { listSettingErrors, readApplicationId } from '../../drivers/settings.js';
import { parseServerSettings, readEnvFiles } from '../../functions/platform/settings.js';

const SWITCH_FORMAT = { pattern: /^on$/, expected: '"on" or empty' };
const OAUTH_CLIENT_FORMAT = {
  pattern: /^\d+-\w+\.apps\.googleusercontent\.com$/,
  expected: 'an OAuth client id that ends in .apps.googleusercontent.com',
};
const FORMATS_BY_NAME = {
  EXPO_PUBLIC_FIREBASE_APP_ID: {
    pattern: /^1:\d+:web:\w+$/,
    expected: "the id of the project's web app, such as 1:123:web:abc",
  },
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: OAUTH_CLIENT_FORMAT,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: OAUTH_CLIENT_FORMAT,
  EXPO_PUBLIC_APP_STORE_ID: { pattern: /^\d+$/, expected: "the digits of the app's Apple ID" },
  EXPO_PUBLIC_APPLE_SIGN_IN: SWITCH_FORMAT,
  EXPO_PUBLIC_WATCH: SWITCH_FORMAT,
};

export const hasAppleSignIn = () => process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'on';

export const readServerSettings = () =>
  parseServerSettings(readEnvFiles(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID));

function* checkAppSettings() {
  const { env } = process;
  for (const { message } of listSettingErrors()) yield message;
  if (!env.ANDROID_MAPS_API_KEY)
    yield 'Missing in .env: ANDROID_MAPS_API_KEY. Create a key for the Maps SDK for Android.';
  for (const [name, { pattern, expected }] of Object.entries(FORMATS_BY_NAME)) {
    if (env[name] && !pattern.test(env[name]))
      yield `${name} must be ${expected}, not "${env[name]}".`;
  }
  if (env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID && !hasAppleSignIn())
    yield 'The App Store requires Sign in with Apple beside Google. Set EXPO_PUBLIC_APPLE_SIGN_IN=on.';
  if (env.EXPO_PUBLIC_WATCH === 'on' && !env.APPLE_TEAM_ID)
    yield 'The watchOS app cannot be signed. Set APPLE_TEAM_ID in .env.';
  readApplicationId();
}

function* checkServerSettings() {
  const { region, hasAppleKey, trustedProxies } = readServerSettings();
  const address = process.env.EXPO_PUBLIC_FUNCTIONS_ADDRESS;
  const hasLoadBalancer = address?.startsWith('https://');
  if (address && !hasLoadBalancer && address !== region)
    yield `The app calls ${address}, but the functions deploy to ${region}. Make EXPO_PUBLIC_FUNCTIONS_ADDRESS equal FUNCTIONS_REGION.`;
  if (hasLoadBalancer && trustedProxies.length === 0)
    yield `All callers of ${address} share one rate limit. Set TRUSTED_PROXIES in functions/.env to its IP addresses, and deploy the functions.`;
  if (hasAppleSignIn() && !hasAppleKey)
    yield "A deleted account's Apple token cannot be revoked. Set APPLE_TEAM_ID and APPLE_KEY_ID in functions/.env, and deploy the functions.";
}

/** Each check yields its problems, and may throw one that ends it. */
export const SETTING_CHECKS = {
  'App settings': checkAppSettings,
  'Server settings': checkServerSettings,
};
