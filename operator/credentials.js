import { GoogleAuth, UserRefreshClient } from 'google-auth-library';

import { InputError } from './InputError.js';

const SCOPE = 'https://www.googleapis.com/auth/cloud-platform';

export const LOGIN_STEP = 'Run "gcloud auth application-default login".';

/**
 * Resolves to the client of the Application Default Credentials. For a user's credentials, it also
 * defaults GOOGLE_CLOUD_QUOTA_PROJECT, which the Admin SDK reads, to `projectId`.
 */
export async function loadCredentials(projectId) {
  const client = await new GoogleAuth({ projectId, scopes: SCOPE }).getClient().catch((error) => {
    throw new InputError(`No Google credentials (${error.message}). ${LOGIN_STEP}`);
  });
  // Firebase Auth refuses a user's credentials without a quota project. A service account needs
  // none, and would need the permission serviceusage.services.use to name one.
  if (client instanceof UserRefreshClient) {
    process.env.GOOGLE_CLOUD_QUOTA_PROJECT ||= projectId;
    client.quotaProjectId = process.env.GOOGLE_CLOUD_QUOTA_PROJECT;
  }
  return client;
}
