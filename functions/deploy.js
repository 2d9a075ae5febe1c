import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { Refusal } from './game/refusals/index.js';
import { assertWithinQuota, getInstanceSize } from './platform/instanceSizes.js';
import { invoke } from './platform/invoke.js';
import { redactError } from './platform/redactError.js';
import { APPLE_SECRET_NAME, parseServerSettings } from './platform/settings.js';
import { callables, schedules } from './subjects.js';

/** Returns every Cloud Function by name. `now` is the clock, and `variables` holds the settings. */
export function buildFunctions({ now, variables = process.env }) {
  const { region, maxInstances, hasAppleKey, ...callSettings } = parseServerSettings(variables);
  assertWithinQuota(Object.keys({ ...callables, ...schedules }));
  const getOptions = (name, { options, usesAppleKey }) => ({
    ...options,
    ...getInstanceSize(name),
    region,
    maxInstances,
    secrets: usesAppleKey && hasAppleKey ? [APPLE_SECRET_NAME] : [],
  });

  const app = initializeApp();
  const backend = () => ({ db: getFirestore(app), auth: getAuth(app), now, ...callSettings });
  const functions = {};

  for (const [name, callable] of Object.entries(callables)) {
    functions[name] = onCall(getOptions(name, callable), async (request) => {
      try {
        return await invoke(backend(), name, callable, request);
      } catch (error) {
        // Cloud Functions logs every error other than an HttpsError.
        if (!(error instanceof Refusal)) throw redactError(error);
        const { code, message, reason, passing, details } = error;
        throw new HttpsError(code, message, { ...details, reason, passing });
      }
    });
  }
  for (const [name, job] of Object.entries(schedules)) {
    functions[name] = onSchedule(getOptions(name, job), async () => {
      try {
        await job.run({ ...backend(), now: now() });
      } catch (error) {
        throw redactError(error);
      }
    });
  }
  return functions;
}
