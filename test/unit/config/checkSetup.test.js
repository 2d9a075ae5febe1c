import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { afterEach, beforeEach, test } from 'node:test';

import { GoogleAuth } from 'google-auth-library';

import { callables, schedules } from '../../../functions/subjects.js';
import { runChecks } from '../../../operator/setup/checkSetup.js';
import { createResourceReader, resolveApiKey } from '../../../operator/setup/googleApi.js';
import { PROJECT_CHECKS } from '../../../operator/setup/projectChecks.js';
import { SETTING_CHECKS } from '../../../operator/setup/settingChecks.js';
import { REQUIRED_SETTINGS } from '../../support/phoneSettings.js';

const PROJECT_ID = 'demo-check-setup';
const PROJECT = `projects/${PROJECT_ID}`;
const resolveRootFile = (path) => new URL(`../../../${path}`, import.meta.url);
const SERVER_ENV_FILE = resolveRootFile(`functions/.env.${PROJECT_ID}`);

const APP_SETTINGS = {
  ...REQUIRED_SETTINGS,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  EXPO_PUBLIC_APPLE_SIGN_IN: 'on',
  EXPO_PUBLIC_WATCH: '',
  APPLE_TEAM_ID: '',
};
const SERVER_SETTINGS = {
  FUNCTIONS_REGION: 'us-central1',
  MAX_INSTANCES: '',
  TRUSTED_PROXIES: '',
  MIN_APP_VERSION: '',
  APPLE_TEAM_ID: 'TESTTEAMID',
  APPLE_KEY_ID: 'TESTKEYID0',
};

const INDEX_FILE = JSON.parse(readFileSync(resolveRootFile('firestore.indexes.json')));

/** Returns `getValue(override)` by "collectionGroup.fieldPath". */
const mapFieldOverrides = (getValue) =>
  Object.fromEntries(
    INDEX_FILE.fieldOverrides.map((override) => [
      `${override.collectionGroup}.${override.fieldPath}`,
      getValue(override),
    ]),
  );

const GROUPS_URL = `https://firestore.googleapis.com/v1/${PROJECT}/databases/(default)/collectionGroups`;
const AUTH_URL = `https://identitytoolkit.googleapis.com/admin/v2/${PROJECT}`;
const URLS = {
  project: `https://firebase.googleapis.com/v1beta1/${PROJECT}`,
  iosApps: `https://firebase.googleapis.com/v1beta1/${PROJECT}/iosApps`,
  authConfig: `${AUTH_URL}/config`,
  google: `${AUTH_URL}/defaultSupportedIdpConfigs/google.com`,
  apple: `${AUTH_URL}/defaultSupportedIdpConfigs/apple.com`,
  secret: `https://secretmanager.googleapis.com/v1/${PROJECT}/secrets/APPLE_PRIVATE_KEY/versions/latest`,
  release: `https://firebaserules.googleapis.com/v1/${PROJECT}/releases/cloud.firestore`,
  ruleset: `https://firebaserules.googleapis.com/v1/${PROJECT}/rulesets/1`,
  indexes: `${GROUPS_URL}/-/indexes`,
  ...mapFieldOverrides(
    ({ collectionGroup, fieldPath }) => `${GROUPS_URL}/${collectionGroup}/fields/${fieldPath}`,
  ),
  functions: `https://cloudfunctions.googleapis.com/v2/${PROJECT}/locations/us-central1/functions?pageSize=1000`,
};

const createIndexList = (state) => ({
  indexes: INDEX_FILE.indexes.map(({ collectionGroup, queryScope, fields }) => ({
    name: `${PROJECT}/databases/(default)/collectionGroups/${collectionGroup}/indexes/1`,
    queryScope,
    fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
    state,
  })),
});
const createField = ({ indexes, ttl }) => ({
  indexConfig: {
    // The API omits an empty list.
    ...(indexes.length > 0 && {
      indexes: indexes.map(({ queryScope, ...field }) => ({
        queryScope,
        fields: [field],
        state: 'READY',
      })),
    }),
  },
  ...(ttl && { ttlConfig: { state: 'ACTIVE' } }),
});
const createFunction = (name, { state = 'ACTIVE', variables } = {}) => ({
  name: `${PROJECT}/locations/us-central1/functions/${name}`,
  state,
  serviceConfig: {
    environmentVariables: { FUNCTION_TARGET: name, ...SERVER_SETTINGS, ...variables },
  },
});
const createFunctionList = (optionsByName = {}) => ({
  functions: Object.keys({ ...callables, ...schedules, ...optionsByName }).map((name) =>
    createFunction(name, optionsByName[name]),
  ),
});
const createRuleset = (content) => ({ source: { files: [{ content }] } });

/** The responses of a project that is set up, by key of URLS. A number is an HTTP error status. */
const RESPONSES = {
  apiKey: { projectId: '123' },
  project: { projectNumber: '123' },
  iosApps: { apps: [{ bundleId: APP_SETTINGS.APPLICATION_ID }] },
  authConfig: { signIn: { email: { enabled: true } } },
  google: { enabled: true },
  apple: { enabled: true },
  secret: { state: 'ENABLED' },
  release: { rulesetName: `${PROJECT}/rulesets/1` },
  ruleset: createRuleset(readFileSync(resolveRootFile('firestore.rules'), 'utf8')),
  indexes: createIndexList('READY'),
  ...mapFieldOverrides(createField),
  functions: createFunctionList(),
};

let responses;

async function sendRequest({ url }) {
  const data = responses[Object.keys(URLS).find((key) => URLS[key] === url)] ?? 404;
  if (typeof data === 'number') throw Object.assign(new Error(`HTTP ${data}`), { status: data });
  return { data };
}

// Both HTTP clients are replaced, so no credentials are read and no request is sent.
beforeEach((t) => {
  t.mock.method(globalThis, 'fetch', async () => Response.json(responses.apiKey));
  t.mock.method(GoogleAuth.prototype, 'getClient', async () => ({ request: sendRequest }));
});
afterEach(() => rmSync(SERVER_ENV_FILE));

async function listProblems({ app, server, project } = {}) {
  Object.assign(process.env, APP_SETTINGS, app);
  const lines = Object.entries({ ...SERVER_SETTINGS, ...server }).map((entry) => entry.join('='));
  writeFileSync(SERVER_ENV_FILE, lines.join('\n'));
  responses = { ...RESPONSES, ...project };
  const getResource = createResourceReader(PROJECT_ID);
  const context = { projectId: PROJECT_ID, getResource, resolveApiKey };
  const results = await runChecks({ ...SETTING_CHECKS, ...PROJECT_CHECKS }, context);
  return results.flatMap(({ problems }) => problems);
}

test('a complete setup has no problem', async () => {
  assert.deepEqual(await listProblems(), []);
});

test('an empty setting equals one that is not deployed', async () => {
  const functions = createFunctionList({
    savePhoto: { variables: { MIN_APP_VERSION: undefined } },
  });

  assert.deepEqual(await listProblems({ project: { functions } }), []);
});

test("the settings of another codebase's function are ignored", async () => {
  const functions = createFunctionList({ sendNewsletter: { variables: { APPLE_KEY_ID: '' } } });

  assert.deepEqual(await listProblems({ project: { functions } }), []);
});

const COLLECTION_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
];

const CASES = {
  'a missing setting': [{ app: { EXPO_PUBLIC_SUPPORT_CONTACT: '' } }, /Missing.*SUPPORT_CONTACT/],
  'a policy without https': [
    { app: { EXPO_PUBLIC_PRIVACY_POLICY_URL: 'example.com' } },
    /https URL/,
  ],
  'a malformed contact': [{ app: { EXPO_PUBLIC_SUPPORT_CONTACT: 'support' } }, /e-mail address/],
  "an iOS app's id": [{ app: { EXPO_PUBLIC_FIREBASE_APP_ID: '1:123:ios:abc' } }, /web app/],
  'an unknown switch value': [{ app: { EXPO_PUBLIC_WATCH: 'true' } }, /"on" or empty/],
  'Google without Apple': [{ app: { EXPO_PUBLIC_APPLE_SIGN_IN: '' } }, /APPLE_SIGN_IN=on/],
  'a watch without a team': [{ app: { EXPO_PUBLIC_WATCH: 'on' } }, /Set APPLE_TEAM_ID/],
  'different regions': [
    { app: { EXPO_PUBLIC_FUNCTIONS_ADDRESS: 'europe-west3' } },
    /deploy to us-/,
  ],
  'an untrusted proxy': [
    { app: { EXPO_PUBLIC_FUNCTIONS_ADDRESS: 'https://example.com' } },
    /TRUSTED_PROXIES/,
  ],
  'Apple without a key id': [{ server: { APPLE_KEY_ID: '' } }, /APPLE_KEY_ID/],
  'a refused API key': [{ project: { apiKey: { error: { message: 'blocked' } } } }, /\(blocked\)/],
  "another project's key": [{ project: { apiKey: { projectId: '456' } } }, /another project/],
  'disabled e-mail sign-in': [{ project: { authConfig: { signIn: {} } } }, /E-mail sign-in/],
  'a disabled provider': [{ project: { google: 404 } }, /google\.com, which is disabled/],
  'a missing iOS app': [{ project: { iosApps: {} } }, /bundle id com\.example\.cobblehop/],
  'a missing secret': [{ project: { secret: 404 } }, /functions:secrets:set/],
  'missing rules': [{ project: { release: 404 } }, /--only firestore:rules/],
  'outdated rules': [{ project: { ruleset: createRuleset('') } }, /--only firestore:rules/],
  'missing indexes': [{ project: { indexes: {} } }, /--only firestore:indexes/],
  'unfinished indexes': [{ project: { indexes: createIndexList('CREATING') } }, /still building/],
  'failed indexes': [{ project: { indexes: createIndexList('NEEDS_REPAIR') } }, /Delete it/],
  'a missing collection group index': [
    { project: { 'activities.startedAt': createField({ indexes: COLLECTION_INDEXES }) } },
    /COLLECTION_GROUP activities \(startedAt ASCENDING\) is missing.*--only firestore:indexes/,
  ],
  'a missing TTL policy': [
    { project: { 'receipts.purgeAt': createField({ indexes: [] }) } },
    /TTL policy of receipts\.purgeAt is missing.*--only firestore:indexes/,
  ],
  'an unfinished TTL policy': [
    { project: { 'shifts.purgeAt': { ttlConfig: { state: 'CREATING' } } } },
    /TTL policy of shifts\.purgeAt is still building/,
  ],
  'a setting that was changed after the deploy': [
    { server: { TRUSTED_PROXIES: '192.0.2.1' } },
    /^TRUSTED_PROXIES is set to "192\.0\.2\.1".* deployed as "".*--only functions/,
  ],
  'a removed setting that one function still has': [
    {
      project: {
        functions: createFunctionList({ savePhoto: { variables: { MIN_APP_VERSION: '9.0.0' } } }),
      },
    },
    /^MIN_APP_VERSION is set to "".* deployed as "9\.0\.0".*--only functions/,
  ],
  'a failed function': [
    { project: { functions: createFunctionList({ savePhoto: { state: 'FAILED' } }) } },
    /: savePhoto\./,
  ],
  'a refused request': [
    { project: { functions: 403 } },
    /Not checked: cloudfunctions.*Viewer and Service Usage Consumer/,
  ],
  'a refused token': [{ project: { functions: 401 } }, /application-default login/],
  'an unavailable API': [{ project: { functions: 503 } }, /run the command again/],
};

for (const [title, [overrides, pattern]] of Object.entries(CASES)) {
  test(`it reports ${title}, and nothing else`, async () => {
    const problems = await listProblems(overrides);

    assert.notEqual(problems.length, 0);
    for (const problem of problems) assert.match(problem, pattern);
  });
}
