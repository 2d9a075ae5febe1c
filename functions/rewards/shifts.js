import { getDailyCount, getOfferStatus } from '../game/offers.js';
import { Refusal } from '../game/refusals/index.js';
import { DAY_MS, MINUTE_MS } from '../game/rules.js';
import { readAll } from '../platform/paths.js';
import { countCall } from '../platform/rateLimit.js';
import { getPartnerRef, getShiftRef } from './paths.js';

const IDLE_TIMEOUT_MS = 7 * DAY_MS;
const CALL_LIMIT = { most: 60, perMs: MINUTE_MS };
const MAX_LISTED_CONFIRMATIONS = 100;

const getExpiryFields = (now) => ({
  expiresAt: now + IDLE_TIMEOUT_MS,
  purgeAt: new Date(now + IDLE_TIMEOUT_MS),
});

export const createShift = (partner, now) => ({
  partnerId: partner.id,
  pinId: partner.pinId,
  openedAt: now,
  confirmedCount: 0,
  confirmations: [],
  ...getExpiryFields(now),
});

/**
 * Reads the shift of `input.shiftToken`, counts the call and extends the idle timeout. Returns
 * `{ shift, partner }`, and the caller calls `saveShift`. Throws 'shift-ended' unless it is open.
 */
export async function renewShift({ db, now, input }, transaction) {
  const [shift] = await readAll(transaction, [getShiftRef(db, input.shiftToken)]);
  if (!shift || now >= shift.expiresAt) throw new Refusal('shift-ended');
  const [partner] = await readAll(transaction, [getPartnerRef(db, shift.partnerId)]);
  if (partner?.pinId !== shift.pinId) throw new Refusal('shift-ended');

  const callCounter = countCall(shift.callCounter, CALL_LIMIT, now);
  return { shift: { ...shift, callCounter, ...getExpiryFields(now) }, partner };
}

export function saveShift({ db, input }, transaction, shift) {
  transaction.set(getShiftRef(db, input.shiftToken), shift);
}

export function addConfirmation(shift, { code, title, usedAt }) {
  const confirmations = [{ code, title, usedAt }, ...shift.confirmations];
  return {
    ...shift,
    confirmedCount: shift.confirmedCount + 1,
    confirmations: confirmations.slice(0, MAX_LISTED_CONFIRMATIONS),
  };
}

/** Returns the fields of `shift` that the cashier's device shows. */
export function summarizeShift({ openedAt, confirmedCount, confirmations }, { name, shopCode }) {
  return { partnerName: name, shopCode, openedAt, confirmedCount, confirmations };
}

/** Returns the fields of `offer` that the cashier's device shows. */
export function summarizeOffer(offer, now) {
  const { id, title, cost, stock, dailyCap, endsOn } = offer;
  const todayCount = getDailyCount(offer.dailyCounter, now);
  return {
    id,
    title,
    cost,
    stock,
    dailyCap,
    todayCount,
    endsOn,
    status: getOfferStatus(offer, now),
  };
}
