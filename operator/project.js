import { setTimeout } from 'node:timers/promises';

import { directoryRef } from '../functions/platform/paths.js';
import { InputError } from './InputError.js';

export const PROJECT_ID_VARIABLE = 'EXPO_PUBLIC_FIREBASE_PROJECT_ID';

const CONNECT_TIMEOUT_S = 8;
// gRPC's DEADLINE_EXCEEDED, PERMISSION_DENIED, RESOURCE_EXHAUSTED, UNAVAILABLE and UNAUTHENTICATED.
const CONNECTION_ERROR_CODES = [4, 7, 8, 14, 16];

/** Firebase reserves the prefix "demo-" for projects that exist only locally. */
export const isHostedProject = (projectId) => !projectId.startsWith('demo-');

const formatConnectionFailure = (cause) =>
  `The database of ${process.env[PROJECT_ID_VARIABLE]} cannot be reached (${cause.split('\n')[0]}). Check your connection and credentials, then run the command again.`;

/** Returns one line for an `error` that means the project is unreachable, or else undefined. */
export function describeProjectError({ code, message }) {
  const isConnectionError = CONNECTION_ERROR_CODES.includes(code) || /^app\/network/.test(code);
  return isConnectionError ? formatConnectionFailure(message) : undefined;
}

/** The client retries silently for most of a minute, so the first read has its own timeout. */
async function assertReachable(db) {
  const cause = await Promise.race([
    directoryRef(db)
      .get()
      .then(
        () => null,
        (error) => error.message,
      ),
    setTimeout(CONNECT_TIMEOUT_S * 1000, `no answer in ${CONNECT_TIMEOUT_S} s`, { ref: false }),
  ]);
  if (cause) throw new InputError(formatConnectionFailure(cause));
}

/** Returns `{ db, auth }`. The SDK loads on demand, so that a dry run starts at once. */
export async function connectToProject() {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!projectId) {
    throw new InputError(
      `The setting ${PROJECT_ID_VARIABLE} is missing. Name the Firebase project in .env.`,
    );
  }
  if (isHostedProject(projectId)) {
    const { loadCredentials } = await import('./credentials.js');
    await loadCredentials(projectId);
  }
  const { openProject } = await import('../functions/platform/admin.js');
  const project = openProject(projectId);
  await assertReachable(project.db);
  return project;
}
