import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { Refusal } from '../functions/game/refusals/index.js';
import { radius } from '../ui/theme.js';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const GOOGLE_CLIENT_ID = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

/** Runs the authorization code flow with PKCE in the system browser. */
async function requestGoogleTokens() {
  const client = { clientId: GOOGLE_CLIENT_ID, redirectUri: `${applicationId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  // Google reports Cancel on its consent page as the error 'access_denied'.
  if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  return { idToken };
}

async function requestAppleTokens() {
  // Apple copies `nonce` into the token, and Firebase compares it with the SHA-256 of `rawNonce`.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce,
    });
    return { idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** The system draws, labels and translates this button. It has no intrinsic size. */
function AppleButton({ onPress }) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.control}
      onPress={onPress}
      style={{ width: '100%', height: 52 }}
    />
  );
}

const PROVIDERS = {
  'apple.com': {
    isConfigured: Platform.OS === 'ios' && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'on',
    requestTokens: requestAppleTokens,
  },
  'google.com': { isConfigured: Boolean(GOOGLE_CLIENT_ID), requestTokens: requestGoogleTokens },
};

export const socialAuth = {
  providerIds: Object.keys(PROVIDERS).filter((providerId) => PROVIDERS[providerId].isConfigured),
  AppleButton,

  async requestCredential(providerId) {
    try {
      const tokens = await PROVIDERS[providerId].requestTokens();
      return tokens && { providerId, ...tokens };
    } catch (error) {
      throw new Refusal('sign-in-failed', { providerId, providerCode: error.code });
    }
  },
};
