import { createFirebaseDrivers } from '../../drivers/firebase/index.js';
import { initializeFirebase } from '../../drivers/firebase/initialize.js';
import { readSettings } from '../../drivers/settings.js';
import { REQUIRED_SETTINGS } from '../support/phoneSettings.js';

jest.useFakeTimers();
Object.assign(process.env, REQUIRED_SETTINGS);
globalThis.fetch = jest.fn();

const { server } = createFirebaseDrivers(initializeFirebase(readSettings().firebase));
const mockResponse = (status, body) =>
  fetch.mockResolvedValueOnce({ status, json: async () => body });

test('callFunction posts to the configured project and region', async () => {
  mockResponse(200, { result: {} });

  await server.callFunction('submitActivity', {});

  const [url] = fetch.mock.lastCall;
  expect(url).toBe('https://us-central1-demo-cobblehop.cloudfunctions.net/submitActivity');
});

test("a server refusal keeps the server's reason", async () => {
  mockResponse(403, {
    error: { status: 'PERMISSION_DENIED', details: { reason: 'access-denied' } },
  });

  await expect(server.callFunction('submitActivity', {})).rejects.toMatchObject({
    reason: 'access-denied',
  });
});

test.each([
  ['a function that is not public', 403, null],
  ['a wrong region', 404, null],
  ['an error in the function', 500, { error: { status: 'INTERNAL', message: 'INTERNAL' } }],
  ['an instance that ran out of memory', 503, null],
  ['a function that timed out', 504, null],
])('%s is a retryable server error', async (cause, status, body) => {
  mockResponse(status, body);

  await expect(server.callFunction('submitActivity', {})).rejects.toMatchObject({
    reason: 'server-error',
    passing: true,
  });
});

test('a request that fails without a response is unreachable', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  await expect(server.callFunction('submitActivity', {})).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test('a request that stalls is unreachable', async () => {
  fetch.mockReturnValueOnce(new Promise(() => {}));

  const errorPromise = server.callFunction('submitActivity', {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(70_000);

  expect(await errorPromise).toMatchObject({ reason: 'unreachable' });
});
