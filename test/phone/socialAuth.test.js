import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { OPTIONAL_SETTINGS } from '../support/phoneSettings.js';

// Only the native boundary is mocked. expo-auth-session's own state and PKCE handling runs.
jest.mock('expo-application', () => ({ applicationId: 'com.cobblehop.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: nodeCrypto.randomUUID,
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const fetchMock = jest.fn(async () => ({
  headers: new Map(),
  json: async () => ({ access_token: 'google-access-token', id_token: 'google-id-token' }),
}));

const APPLE_RESPONSE = { identityToken: 'apple-id-token', authorizationCode: 'apple-code' };

const computeSha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const parseQuery = (url) => Object.fromEntries(new URL(url).searchParams);

/** The driver reads `settings` when it is imported. */
function loadDriver(settings = OPTIONAL_SETTINGS) {
  for (const name of Object.keys(OPTIONAL_SETTINGS)) process.env[name] = settings[name] ?? '';
  let driver;
  jest.isolateModules(() => {
    driver = jest.requireActual('../../drivers/socialAuth.js').socialAuth;
  });
  // Importing `expo` again installs its own global `fetch`.
  globalThis.fetch = fetchMock;
  return driver;
}

function mockGoogleRedirect(parameters) {
  openAuthSessionAsync.mockImplementationOnce(async (authorizationUrl, redirectUri) => {
    const query = new URLSearchParams({ state: parseQuery(authorizationUrl).state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

test('providerIds is empty when no provider is configured', () => {
  expect(loadDriver({}).providerIds).toEqual([]);
});

test('providerIds includes Apple only on iOS', () => {
  const expectedIds = Platform.OS === 'ios' ? ['apple.com', 'google.com'] : ['google.com'];

  expect(loadDriver().providerIds).toEqual(expectedIds);
});

test("Google sign-in sends the platform's client id and the application's redirect URI", async () => {
  mockGoogleRedirect({ code: 'google-code' });

  await loadDriver().requestCredential('google.com');

  expect(parseQuery(openAuthSessionAsync.mock.lastCall[0])).toMatchObject({
    client_id: `test-${Platform.OS}-client-id`,
    redirect_uri: 'com.cobblehop.app:/oauthredirect',
  });
});

test('Google sign-in exchanges the code with the matching PKCE verifier', async () => {
  mockGoogleRedirect({ code: 'google-code' });

  await loadDriver().requestCredential('google.com');

  const { code_challenge: challenge } = parseQuery(openAuthSessionAsync.mock.lastCall[0]);
  const tokenRequest = new URLSearchParams(fetchMock.mock.lastCall[1].body);
  expect(tokenRequest.get('code')).toBe('google-code');
  expect(computeSha256(tokenRequest.get('code_verifier'), 'base64url')).toBe(challenge);
});

test('Google sign-in resolves to the ID token', async () => {
  mockGoogleRedirect({ code: 'google-code' });

  expect(await loadDriver().requestCredential('google.com')).toEqual({
    providerId: 'google.com',
    idToken: 'google-id-token',
  });
});

test.each(['cancel', 'dismiss'])('a browser result of type %s resolves to null', async (type) => {
  openAuthSessionAsync.mockResolvedValueOnce({ type });

  expect(await loadDriver().requestCredential('google.com')).toBeNull();
});

test("declining Google's consent page resolves to null", async () => {
  mockGoogleRedirect({ error: 'access_denied' });

  expect(await loadDriver().requestCredential('google.com')).toBeNull();
});

test('a Google redirect with a different state is refused', async () => {
  mockGoogleRedirect({ code: 'google-code', state: 'other-state' });

  await expect(loadDriver().requestCredential('google.com')).rejects.toMatchObject({
    reason: 'sign-in-failed',
    details: { providerCode: 'state_mismatch' },
  });
});

test('Apple sign-in sends the SHA-256 of the returned rawNonce', async () => {
  signInAsync.mockResolvedValueOnce(APPLE_RESPONSE);

  const { rawNonce } = await loadDriver().requestCredential('apple.com');

  expect(signInAsync.mock.lastCall[0].nonce).toBe(computeSha256(rawNonce, 'hex'));
});

test('Apple sign-in resolves to the ID token and the authorization code', async () => {
  signInAsync.mockResolvedValueOnce(APPLE_RESPONSE);

  expect(await loadDriver().requestCredential('apple.com')).toMatchObject({
    providerId: 'apple.com',
    idToken: 'apple-id-token',
    authorizationCode: 'apple-code',
  });
});

test('cancelling Apple sign-in resolves to null', async () => {
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });

  expect(await loadDriver().requestCredential('apple.com')).toBeNull();
});

test('a failed Apple sign-in is refused', async () => {
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });

  await expect(loadDriver().requestCredential('apple.com')).rejects.toMatchObject({
    reason: 'sign-in-failed',
  });
});
