import { GoogleAuth } from 'google-auth-library';

const TIMEOUT_MS = 15_000;

/** Returns `getResource(service, path)`, which reads from a Google API and gives null for a 404. */
export function createResourceReader() {
  const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/cloud-platform' });

  return async function getResource(service, path) {
    try {
      const url = `https://${service}.googleapis.com/${path}`;
      return (await auth.request({ url, timeout: TIMEOUT_MS })).data;
    } catch (error) {
      if (error.status === 404) return null;
      throw new Error(
        `Not checked: ${service}.googleapis.com failed (${error.message}). Enable that API, and give your credentials the Viewer role.`,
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
