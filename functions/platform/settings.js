import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { parseEnv } from 'node:util';

import { z } from 'zod';

import { parseMinAppVersion } from './appVersion.js';

export const APPLE_SECRET_NAME = 'APPLE_PRIVATE_KEY';

const splitList = (text) => text.split(',').map((item) => item.trim());
const appleId = z.string().regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits');

const variablesSchema = z.object({
  FUNCTIONS_REGION: z
    .string()
    .regex(/^[a-z]+-[a-z]+\d+$/, 'must be a region such as europe-west3')
    .default('us-central1'),
  MAX_INSTANCES: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .transform(Number)
    .default(10),
  TRUSTED_PROXIES: z
    .string()
    .transform(splitList)
    .refine((items) => items.every(isIP), 'must be IP addresses separated by commas')
    .default([]),
  APPLE_TEAM_ID: appleId.optional(),
  APPLE_KEY_ID: appleId.optional(),
});

export const SERVER_SETTING_NAMES = [...Object.keys(variablesSchema.shape), 'MIN_APP_VERSION'];

/**
 * Returns the variables of functions/.env and functions/.env.`projectId`. The Firebase CLI loads them
 * only after it has built the manifest, and its parameters cannot make a secret optional.
 */
export function readEnvFiles(projectId) {
  const files = ['../.env', `../.env.${projectId}`]
    .map((path) => new URL(path, import.meta.url))
    .filter(existsSync);
  const variables = Object.assign({}, ...files.map((file) => parseEnv(readFileSync(file, 'utf8'))));
  if (APPLE_SECRET_NAME in variables) {
    throw new Error(
      `Remove ${APPLE_SECRET_NAME} from functions/.env, and store it with "firebase functions:secrets:set ${APPLE_SECRET_NAME} --data-file KEY.p8".`,
    );
  }
  return variables;
}

/** Validates the server's `variables`. An empty one takes its default. */
export function parseServerSettings(variables) {
  const entries = Object.entries(variables).filter(([, value]) => value);
  const { data, error } = variablesSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const formatIssue = ({ path: [name], message }) =>
      `${name} in functions/.env ${message}, not "${variables[name]}".`;
    throw new Error(error.issues.map(formatIssue).join(' '));
  }
  if (data.APPLE_KEY_ID && !data.APPLE_TEAM_ID)
    throw new Error('APPLE_KEY_ID requires APPLE_TEAM_ID. Set it in functions/.env.');

  return {
    region: data.FUNCTIONS_REGION,
    maxInstances: data.MAX_INSTANCES,
    trustedProxies: data.TRUSTED_PROXIES,
    hasAppleKey: Boolean(data.APPLE_KEY_ID),
    minAppVersion: parseMinAppVersion(variables.MIN_APP_VERSION),
  };
}
