import jwt from 'jsonwebtoken';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;
const SETTING_NAMES = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'];

function createClientCredentials(settings, clientId) {
  const missingNames = SETTING_NAMES.filter((name) => !settings[name]);
  if (missingNames.length > 0)
    throw new Error(`Missing server settings: ${missingNames.join(', ')}. See docs/release.md.`);

  const clientSecret = jwt.sign({}, settings.APPLE_PRIVATE_KEY, {
    algorithm: 'ES256',
    keyid: settings.APPLE_KEY_ID,
    issuer: settings.APPLE_TEAM_ID,
    subject: clientId,
    audience: APPLE_ORIGIN,
    expiresIn: '5m',
  });
  return { client_id: clientId, client_secret: clientSecret };
}

async function postForm(path, fields) {
  const response = await fetch(APPLE_ORIGIN + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Apple's ${path} returned HTTP status ${response.status}.`);
  return response;
}

/**
 * Exchanges the single-use `authorizationCode` for a refresh token, and revokes that token. `clientId`
 * is the app's bundle id, which Apple checks against the code and the key.
 */
export async function revokeAppleToken(authorizationCode, clientId) {
  const clientCredentials = createClientCredentials(process.env, clientId);
  const tokenResponse = await postForm('/auth/token', {
    ...clientCredentials,
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  const { refresh_token: refreshToken } = await tokenResponse.json();
  await postForm('/auth/revoke', {
    ...clientCredentials,
    token: refreshToken,
    token_type_hint: 'refresh_token',
  });
}
