import { z } from 'zod';

import { timeMs } from '../../functions/game/records.js';

const shift = z.object({
  token: z.string(),
  partnerName: z.string(),
  openedAt: timeMs,
  confirmedCount: z.int(),
  confirmations: z.array(z.object({ code: z.string(), title: z.string(), usedAt: timeMs })),
});

export const rewardRecords = {
  'partner-shift': shift.nullable(),
};
