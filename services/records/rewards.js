import { z } from 'zod';

import { timeMs } from '../../functions/game/records.js';

const shift = z.object({
  token: z.string(),
  partnerName: z.string(),
  openedAt: timeMs,
  confirmedCount: z.int(),
  confirmations: z.array(z.object({ code: z.string(), title: z.string(), usedAt: timeMs })),
  // By voucher code, the confirmations that got no response.
  pendingRequestIds: z.record(z.string(), z.string()).optional(),
});

export const rewardRecords = {
  'partner-shift': shift.nullable(),
  // The shop of this device's latest shift.
  'partner-shop': z.object({ shopCode: z.string(), name: z.string() }).nullable(),
  // By offer id, a request whose outcome is unknown.
  'accounts/*/redemptions/*': z.object({ requestId: z.string() }),
};
