import { z } from 'zod';

import { timeMs } from '../../functions/game/records.js';

const settings = z.object({
  units: z.enum(['km', 'mi']),
  arrivalAlerts: z.boolean(),
  multiplierAlerts: z.boolean(),
  streakReminder: z.boolean(),
  voice: z.boolean(),
  showAllRoutes: z.boolean(),
  showGround: z.boolean(),
  hasSeenBackgroundPrompt: z.boolean(),
  hasSeenMotionPrompt: z.boolean(),
  hasSeenAlertsPrompt: z.boolean(),
  isExactAlarmPromptDue: z.boolean(),
});

/** See services/platform/queryFiles.js. */
const queryFile = z.object({
  baseId: z.int(),
  revision: z.object({ epoch: z.string(), count: z.int() }).nullable(),
  savedAt: timeMs,
  jsonLength: z.int(),
});

export const accountRecords = {
  migrations: z.object({ completedIds: z.array(z.string()) }),
  language: z.object({ override: z.string().nullable() }),
  'diagnostics.json': z.array(
    z.object({
      firstAt: timeMs,
      lastAt: timeMs,
      count: z.int(),
      appVersion: z.string(),
      text: z.string(),
    }),
  ),
  'last-uid': z.string().regex(/^[\w-]+$/),
  // Present from a sign-out that the user did not ask for until the next sign-in.
  revocation: z.object({ isRevoked: z.literal(true) }),
  // A change of the address or, with a null `newEmail`, the password that may end the session.
  'credential-change': z.object({
    change: z
      .object({ uid: z.string(), newEmail: z.string().nullable(), expiresAt: timeMs })
      .nullable(),
  }),
  'pending-deletion': z.union([
    z.object({
      uid: z.string(),
      input: z.object({ requestId: z.string(), appleAuthorizationCode: z.string().optional() }),
      hasAppleProvider: z.boolean(),
    }),
    z.object({ uid: z.string(), isDeletedRemotely: z.literal(true) }),
  ]),
  // Partial, because a setting that is not stored has its default.
  'accounts/*/settings': settings.partial(),
  // `data` is a Firestore document, a list of them or a callable's response.
  'accounts/*/query-cache/*.base.json': queryFile.extend({
    queryKey: z.array(z.unknown()),
    data: z.union([z.looseObject({}), z.array(z.unknown()), z.null()]),
  }),
  'accounts/*/query-cache/*.patch.json': queryFile.extend({
    operations: z.array(z.object({ op: z.literal('add'), path: z.string(), value: z.unknown() })),
  }),
};
