import { createFirebaseDrivers } from '../../drivers/firebase/index.js';
import { initializeFirebase } from '../../drivers/firebase/initialize.js';
import { readFirebaseSettings } from '../../drivers/firebase/settings.js';
import { REQUIRED_SETTINGS } from '../support/phoneSettings.js';

jest.useFakeTimers();
Object.assign(process.env, REQUIRED_SETTINGS);
globalThis.fetch = jest.fn();

const { server } = createFirebaseDrivers(initializeFirebase(readFirebaseSettings()));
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

test('an HTTP error without a server reason is unreachable', async () => {
  mockResponse(403, null);

  await expect(server.callFunction('submitActivity', {})).rejects.toMatchObject({
    reason: 'unreachable',
  });
});
