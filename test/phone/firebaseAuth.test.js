import { createFirebaseDrivers } from '../../drivers/firebase/index.js';
import { initializeFirebase } from '../../drivers/firebase/initialize.js';
import { readSettings } from '../../drivers/settings.js';
import { REQUIRED_SETTINGS } from '../support/phoneSettings.js';

const EMAIL = 'old@example.com';
const NEW_EMAIL = 'new@example.com';
const TOKENS = { localId: 'user-1', idToken: 'id', refreshToken: 'refresh', expiresIn: '3600' };

jest.useFakeTimers();
Object.assign(process.env, REQUIRED_SETTINGS);
globalThis.fetch = jest.fn();

const { auth } = createFirebaseDrivers(initializeFirebase(readSettings().firebase));
const mockResponse = (body) =>
  fetch.mockResolvedValueOnce({ ok: !body.error, json: async () => body });
const mockError = (message) => mockResponse({ error: { message } });

const MAIL_SENDERS = [
  ['PASSWORD_RESET', (language) => auth.sendPasswordReset(EMAIL, language)],
  ['VERIFY_EMAIL', (language) => auth.sendEmailVerification(language)],
  ['VERIFY_AND_CHANGE_EMAIL', (language) => auth.sendEmailChangeLink(NEW_EMAIL, language)],
];

beforeAll(async () => {
  mockResponse(TOKENS);
  mockResponse({ users: [{ localId: TOKENS.localId, email: EMAIL }] });
  await auth.signInWithEmail(EMAIL, 'password');
});

describe.each(MAIL_SENDERS)('a %s mail', (requestType, sendMail) => {
  test('is requested in the given language', async () => {
    mockResponse({ email: EMAIL });

    await sendMail('de');

    const [, { headers, body }] = fetch.mock.lastCall;
    expect([JSON.parse(body).requestType, headers['X-Firebase-Locale']]).toEqual([
      requestType,
      'de',
    ]);
  });

  test('reports a server fault as a server error', async () => {
    mockError('INTERNAL_ERROR');

    await expect(sendMail('en')).rejects.toMatchObject({ reason: 'server-error' });
  });
});

test('a change to an address in use succeeds, as it does with enumeration protection', async () => {
  mockError('EMAIL_EXISTS');

  await expect(auth.sendEmailChangeLink(NEW_EMAIL, 'en')).resolves.toBeUndefined();
});

test.each(['INVALID_PASSWORD', 'INVALID_LOGIN_CREDENTIALS'])(
  'a reauthentication that fails with %s has wrong credentials',
  async (message) => {
    mockError(message);

    await expect(auth.reauthenticateWithPassword('wrong')).rejects.toMatchObject({
      reason: 'wrong-credentials',
    });
  },
);

test('a reauthentication with a rejected provider token is not a wrong password', async () => {
  mockError('INVALID_IDP_RESPONSE');

  await expect(
    auth.reauthenticateWithProvider({ providerId: 'apple.com', idToken: 'rejected' }),
  ).rejects.toMatchObject({ reason: 'sign-in-failed' });
});
