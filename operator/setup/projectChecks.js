import { readFile } from 'node:fs/promises';

import { readApplicationId } from '../../drivers/settings.js';
import {
  APPLE_SECRET_NAME,
  readEnvFiles,
  SERVER_SETTING_NAMES,
} from '../../functions/platform/settings.js';
import { callables, schedules } from '../../functions/subjects.js';
import { hasAppleSignIn, readServerSettings } from './settingChecks.js';

const readRootFile = (name) => readFile(new URL(`../../${name}`, import.meta.url), 'utf8');
const readIndexFile = async () => JSON.parse(await readRootFile('firestore.indexes.json'));
const getResourceId = ({ name }) => name.split('/').at(-1);
const formatDeployStep = (projectId, target) =>
  `Run "firebase deploy --project ${projectId} --only ${target}".`;

async function* checkApiKey({ projectId, getResource, resolveApiKey }) {
  const project = await getResource('firebase', `v1beta1/projects/${projectId}`);
  const { projectNumber, error } = await resolveApiKey(process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
  if (error)
    yield `EXPO_PUBLIC_FIREBASE_API_KEY is refused (${error.message}). Copy the web app's key, and remove its application restrictions.`;
  else if (projectNumber !== project?.projectNumber)
    yield `EXPO_PUBLIC_FIREBASE_API_KEY belongs to another project. Copy the key of ${projectId}'s web app.`;
}

async function* checkSignInProviders({ projectId, getResource }) {
  const path = `admin/v2/projects/${projectId}`;
  const remedy = 'Enable it under Authentication, Sign-in method.';
  const config = await getResource('identitytoolkit', `${path}/config`);
  if (!config?.signIn?.email?.enabled) yield `E-mail sign-in is disabled. ${remedy}`;

  const googleClientId =
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ||
    process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  const providerIds = [googleClientId && 'google.com', hasAppleSignIn() && 'apple.com'].filter(
    Boolean,
  );
  for (const id of providerIds) {
    const provider = await getResource(
      'identitytoolkit',
      `${path}/defaultSupportedIdpConfigs/${id}`,
    );
    if (!provider?.enabled) yield `The app offers ${id}, which is disabled. ${remedy}`;
  }
}

async function* checkAppleSignIn({ projectId, getResource }) {
  if (hasAppleSignIn()) {
    const response = await getResource('firebase', `v1beta1/projects/${projectId}/iosApps`);
    const applicationId = readApplicationId();
    if (!response?.apps?.some(({ bundleId }) => bundleId === applicationId))
      yield `Firebase will refuse Apple's tokens. Add an iOS app with the bundle id ${applicationId} under Project settings.`;
  }
  if (readServerSettings().hasAppleKey) {
    const path = `v1/projects/${projectId}/secrets/${APPLE_SECRET_NAME}/versions/latest`;
    if ((await getResource('secretmanager', path))?.state !== 'ENABLED')
      yield `Apple's key is not stored. Run "firebase functions:secrets:set ${APPLE_SECRET_NAME} --project ${projectId} --data-file KEY.p8".`;
  }
}

async function* checkRules({ projectId, getResource }) {
  const releasePath = `v1/projects/${projectId}/releases/cloud.firestore`;
  const release = await getResource('firebaserules', releasePath);
  const ruleset = release && (await getResource('firebaserules', `v1/${release.rulesetName}`));
  if (ruleset?.source.files[0].content !== (await readRootFile('firestore.rules')))
    yield `The deployed rules differ from firestore.rules. ${formatDeployStep(projectId, 'firestore:rules')}`;
}

function formatIndex(collectionGroup, { queryScope, fields }) {
  // Firestore appends __name__ to every index.
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${queryScope} ${collectionGroup} (${fieldTexts.join(', ')})`;
}

/** `state` is that of an index or a TTL policy, or undefined if it is not deployed. */
function* checkBuildState(projectId, description, state) {
  const deployStep = formatDeployStep(projectId, 'firestore:indexes');
  if (state === 'CREATING') yield `The ${description} is still building. Wait for it.`;
  else if (state === 'NEEDS_REPAIR')
    yield `The ${description} failed to build. Delete it in the Google Cloud console. ${deployStep}`;
  else if (state !== 'READY' && state !== 'ACTIVE')
    yield `The ${description} is missing. ${deployStep}`;
}

async function* checkCompositeIndexes({ projectId, getResource }) {
  const path = `v1/projects/${projectId}/databases/(default)/collectionGroups/-/indexes`;
  const deployedIndexes = (await getResource('firestore', path))?.indexes ?? [];
  const statesByIndex = new Map(
    deployedIndexes.map((index) => [formatIndex(index.name.split('/').at(-3), index), index.state]),
  );
  for (const index of (await readIndexFile()).indexes) {
    const text = formatIndex(index.collectionGroup, index);
    yield* checkBuildState(projectId, `index ${text}`, statesByIndex.get(text));
  }
}

async function* checkFieldOverride({ projectId, getResource }, override) {
  const { collectionGroup, fieldPath, indexes, ttl } = override;
  const path = `v1/projects/${projectId}/databases/(default)/collectionGroups/${collectionGroup}/fields/${fieldPath}`;
  const field = await getResource('firestore', path);
  // The API may omit the `fieldPath` of a single-field index.
  const formatFieldIndex = ({ queryScope, order, arrayConfig }) =>
    formatIndex(collectionGroup, { queryScope, fields: [{ fieldPath, order, arrayConfig }] });
  const statesByIndex = new Map(
    field?.indexConfig?.indexes?.map(({ queryScope, fields, state }) => [
      formatFieldIndex({ queryScope, ...fields[0] }),
      state,
    ]),
  );
  for (const text of indexes.map(formatFieldIndex))
    yield* checkBuildState(projectId, `index ${text}`, statesByIndex.get(text));
  if (ttl) {
    const description = `TTL policy of ${collectionGroup}.${fieldPath}`;
    yield* checkBuildState(projectId, description, field?.ttlConfig?.state);
  }
}

async function* checkIndexes(context) {
  yield* checkCompositeIndexes(context);
  for (const override of (await readIndexFile()).fieldOverrides) {
    if (override.indexes.length > 0 || override.ttl) yield* checkFieldOverride(context, override);
  }
}

/** An empty setting equals an absent one. Functions can differ after a deploy that partly failed. */
function* checkDeployedSettings(projectId, deployedFunctions) {
  const variables = readEnvFiles(projectId);
  for (const name of SERVER_SETTING_NAMES) {
    const expectedValue = variables[name] ?? '';
    const getValue = ({ serviceConfig }) => serviceConfig?.environmentVariables?.[name] ?? '';
    const outdatedValue = deployedFunctions.map(getValue).find((value) => value !== expectedValue);
    if (outdatedValue !== undefined)
      yield `${name} is set to "${expectedValue}", but is deployed as "${outdatedValue}". ${formatDeployStep(projectId, 'functions')}`;
  }
}

async function* checkFunctions({ projectId, getResource }) {
  const { region } = readServerSettings();
  const path = `v2/projects/${projectId}/locations/${region}/functions?pageSize=1000`;
  const deployedFunctions = (await getResource('cloudfunctions', path))?.functions ?? [];
  const expectedNames = Object.keys({ ...callables, ...schedules });
  const activeFunctions = deployedFunctions.filter(
    (resource) => resource.state === 'ACTIVE' && expectedNames.includes(getResourceId(resource)),
  );
  const activeNames = activeFunctions.map(getResourceId);
  const missingNames = expectedNames.filter((name) => !activeNames.includes(name));
  if (missingNames.length > 0)
    yield `Not active in ${region}: ${missingNames.join(', ')}. ${formatDeployStep(projectId, 'functions')}`;
  yield* checkDeployedSettings(projectId, activeFunctions);
}

/** These read Google's management APIs, which the emulators do not have. */
export const PROJECT_CHECKS = {
  'API key': checkApiKey,
  'Sign-in providers': checkSignInProviders,
  'Sign in with Apple': checkAppleSignIn,
  Rules: checkRules,
  Indexes: checkIndexes,
  Functions: checkFunctions,
};
