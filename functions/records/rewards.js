import { z } from 'zod';

import { position, timeMs } from '../game/records.js';
import { auditEntry, callCounter, dailyCounter, localDate, purgeAt } from './fields.js';

const shop = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  hours: z.string(),
  ...position.shape,
});

const partner = shop.extend({
  cityId: z.string(),
  timeZone: z.string(),
  closedAt: timeMs.nullable(),
  // Opens a shift together with the PIN. Explorers cannot read it.
  shopCode: z.string(),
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
  // The offer file's `stock`, which includes the vouchers issued.
  totalStock: z.int(),
  active: z.boolean(),
  // A shop can resume only what it paused itself.
  isPausedByShop: z.boolean().optional(),
  soldOutUntil: timeMs.nullish(),
  dailyCap: z.int().nullable(),
  dailyCounter: dailyCounter.optional(),
  timeZone: z.string(),
  // The last day on sale, and the time at which that day ends or else NO_END_MS.
  endsOn: localDate.nullable(),
  endsAt: timeMs,
  // Orders by cost and is unique, so that it can be a page cursor.
  sortKey: z.string(),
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
  // A refunded voucher has the state 'expired'.
  refundedAt: timeMs.optional(),
  confirmationId: z.string().optional(),
});

const shift = z.object({
  partnerId: z.string(),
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
  'partners/*/auditLog/*': auditEntry,
  // The id is the city's.
  'shopLists/*': z.object({ revision: z.string(), shops: z.array(shop) }),
  'offers/*': offer,
  'vouchers/*': voucher,
  // The id is the hash of the shift's token.
  'shifts/*': shift,
  'pinAttempts/address_*': callCounter.extend({ purgeAt }),
  'pinAttempts/code_*': z.object({
    // The PIN that the attempts were made against. Null for an unknown code.
    pinId: z.string().nullable(),
    failedAttemptIds: z.array(z.string()),
    purgeAt: purgeAt.nullable(),
  }),
  'pinAttempts/pin_*': z.object({
    failureCount: z.int().optional(),
    lockedUntil: timeMs.optional(),
    purgeAt,
  }),
};
