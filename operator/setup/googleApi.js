import { loadCredentials, LOGIN_STEP } from '../credentials.js';

const TIMEOUT_MS = 15_000;

function getRemedy({ status, response }) {
  if (status === 401 || response?.data?.error === 'invalid_grant') return LOGIN_STEP;
  if (status === 403)
    return 'Enable that API, and give your account the roles Viewer and Service Usage Consumer.';
  return 'Check your connection, then run the command again.';
}

/** Returns `getResource(service, path)`, which reads from a Google API and gives null for a 404. */
export function createResourceReader(projectId) {
  let clientPromise;

  return async function getResource(service, path) {
    clientPromise ??= loadCredentials(projectId);
    const client = await clientPromise;
    try {
      const url = `https://${service}.googleapis.com/${path}`;
      return (await client.request({ url, timeout: TIMEOUT_MS })).data;
    } catch (error) {
      if (error.status === 404) return null;
      throw new Error(
        `Not checked: ${service}.googleapis.com failed (${error.message}). ${getRemedy(error)}`,
      );
    }
  };
}

/** Calls Auth with only `apiKey`, as the app does. Resolves to `{ projectNumber }` or `{ error }`. */
export async function resolveApiKey(apiKey) {
  const query = new URLSearchParams({ key: apiKey });
  const response = await fetch(`https://identitytoolkit.googleapis.com/v1/projects?${query}`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { projectId: projectNumber, error } = await response.json();
  return { projectNumber, error };
}
