import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { Refusal } from './game/refusals/index.js';
import { parseMinAppVersion } from './platform/appVersion.js';
import { invoke } from './platform/invoke.js';
import { redactError } from './platform/redactError.js';
import { callables, schedules } from './subjects.js';

/** Every Cloud Function by name, running on the clock that is handed in. */
export function buildFunctions({ now }) {
  const app = initializeApp();
  const minAppVersion = parseMinAppVersion(process.env.MIN_APP_VERSION);
  const backend = () => ({ db: getFirestore(app), auth: getAuth(app), now, minAppVersion });
  const functions = {};

  for (const [name, callable] of Object.entries(callables)) {
    functions[name] = onCall(callable.options ?? {}, async (request) => {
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
  for (const [name, { options, run }] of Object.entries(schedules)) {
    functions[name] = onSchedule(options, async () => {
      try {
        await run({ ...backend(), now: now() });
      } catch (error) {
        throw redactError(error);
      }
    });
  }
  return functions;
}
