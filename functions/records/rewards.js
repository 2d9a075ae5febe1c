import { z } from 'zod';

import { position, timeMs } from '../game/records.js';
import { callCounter, purgeAt } from './fields.js';

const partner = z.object({
  id: z.string(),
  name: z.string(),
  cityId: z.string(),
  address: z.string(),
  ...position.shape,
  pinId: z.string(),
  pinHash: z.string(),
  shiftTokenKey: z.string(),
});

/** What a voucher copies from its offer when it is issued. */
const offerDescription = z.object({
  partnerId: z.string(),
  partnerName: z.string(),
  address: z.string(),
  ...position.shape,
  title: z.string(),
  terms: z.string(),
  cost: z.int(),
});

const offer = offerDescription.extend({
  id: z.string(),
  cityId: z.string(),
  limitPerExplorer: z.int().nullable(),
  // The number that can still be issued.
  stock: z.int(),
  issuedCount: z.int(),
  active: z.boolean(),
});

const voucher = offerDescription.extend({
  id: z.string(),
  code: z.string(),
  // Removed when the account is deleted.
  profileId: z.string().optional(),
  offerId: z.string(),
  state: z.enum(['issued', 'used', 'expired']),
  issuedAt: timeMs,
  expiresAt: timeMs,
  usedAt: timeMs.nullable(),
  confirmationId: z.string().optional(),
});

const shift = z.object({
  partnerId: z.string(),
  partnerName: z.string(),
  pinId: z.string(),
  openedAt: timeMs,
  confirmedCount: z.int(),
  confirmations: z.array(z.object({ code: z.string(), title: z.string(), usedAt: timeMs })),
  callCounter: callCounter.optional(),
  expiresAt: timeMs,
  purgeAt,
});

export const rewardRecords = {
  'partners/*': partner,
  'offers/*': offer,
  'vouchers/*': voucher,
  // The id is the hash of the shift's token.
  'shifts/*': shift,
  'pinAttempts/address_*': callCounter.extend({ purgeAt }),
  'pinAttempts/code_*': z.object({
    failedAttemptIds: z.array(z.string()),
    purgeAt: purgeAt.nullable(),
  }),
  'pinAttempts/pin_*': z.object({
    failureCount: z.int().optional(),
    lockedUntil: timeMs.optional(),
    purgeAt,
  }),
};
