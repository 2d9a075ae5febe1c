import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { beforeEach, test } from 'node:test';

import { GoogleAuth, JWT, UserRefreshClient } from 'google-auth-library';

import { openProject } from '../../../functions/platform/admin.js';
import { loadCredentials } from '../../../operator/credentials.js';
import { connectToProject } from '../../../operator/project.js';
import { createResourceReader } from '../../../operator/setup/googleApi.js';

const PROJECT_ID = 'demo-credentials';
const QUOTA_HEADER = 'x-goog-user-project';

let getClient;

// The search for credentials is replaced, so no file or metadata server is read.
beforeEach((t) => {
  delete process.env.GOOGLE_CLOUD_QUOTA_PROJECT;
  getClient = t.mock.method(GoogleAuth.prototype, 'getClient', async () => new UserRefreshClient());
});

/** `fetchImplementation` answers every request of the client, so none is sent. */
function mockUserCredentials({ credentials, fetchImplementation, quotaProjectId }) {
  const client = new UserRefreshClient({
    refreshToken: credentials.refresh_token,
    quotaProjectId,
    transporterOptions: { fetchImplementation },
  });
  client.setCredentials(credentials);
  getClient.mock.mockImplementation(async () => client);
}

const readAuthConfig = () =>
  createResourceReader(PROJECT_ID)('identitytoolkit', `admin/v2/projects/${PROJECT_ID}/config`);

async function getSentQuotaProject(quotaProjectId) {
  mockUserCredentials({
    quotaProjectId,
    credentials: { access_token: 'test-token' },
    fetchImplementation: async (url, { headers }) => Response.json(Object.fromEntries(headers)),
  });
  return (await readAuthConfig())[QUOTA_HEADER];
}

test("a user's requests name the project as their quota project", async () => {
  assert.equal(await getSentQuotaProject(), PROJECT_ID);
});

test('the project replaces the quota project that gcloud stored at login', async () => {
  assert.equal(await getSentQuotaProject('demo-unrelated'), PROJECT_ID);
});

test('GOOGLE_CLOUD_QUOTA_PROJECT overrides the default', async () => {
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT = 'demo-billing';

  assert.equal(await getSentQuotaProject(), 'demo-billing');
});

test('a service account gets no quota project', async () => {
  getClient.mock.mockImplementation(async () => new JWT());

  const { quotaProjectId } = await loadCredentials(PROJECT_ID);

  assert.equal(quotaProjectId, undefined);
  assert.equal(process.env.GOOGLE_CLOUD_QUOTA_PROJECT, undefined);
});

test("the Admin SDK's lookup by e-mail address names the quota project", async (t) => {
  const server = createServer((request, response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end('{}'),
  ).listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${server.address().port}`;
  const requestEvent = once(server, 'request');

  await loadCredentials(PROJECT_ID);
  await openProject(PROJECT_ID).auth.getUsers([{ email: 'explorer@example.com' }]);

  const [{ headers }] = await requestEvent;
  assert.equal(headers[QUOTA_HEADER], PROJECT_ID);
});

test('a command on a hosted project names the login step when there are no credentials', async () => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'example-project';
  getClient.mock.mockImplementation(() => Promise.reject(new Error('not found')));

  await assert.rejects(connectToProject(), /\(not found\).*gcloud auth application-default login/);
});

test('an expired login is reported with the login step', async () => {
  mockUserCredentials({
    credentials: { refresh_token: 'expired-token' },
    fetchImplementation: async () => Response.json({ error: 'invalid_grant' }, { status: 400 }),
  });

  await assert.rejects(readAuthConfig(), /invalid_grant.*gcloud auth application-default login/);
});
