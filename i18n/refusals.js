import { MAX_RELATIONS, REQUEST_COOLDOWN_DAYS } from '../functions/game/relations.js';
import { MAX_DAILY_REDEMPTIONS } from '../functions/game/vouchers.js';
import { t } from './index.js';

// One block for each file of functions/game/refusals/.
const SENTENCES = {
  'signed-out': () => t('Sign in again to carry on.'),
  'no-profile': () => t('This account has no explorer profile.'),
  'account-deleted': () => t('This account has been deleted.'),
  'invalid-input': () => t('Cobblehop could not read what was sent.'),
  'too-many-requests': () =>
    t('That was a lot of tries in a short time. Wait a little, then try again.'),
  busy: () => t('Cobblehop is busy. Try again in a moment.'),
  maintenance: () => t('Cobblehop is being updated. Try again in a few minutes.'),
  'app-outdated': () => t('This version of Cobblehop is too old. Update the app to carry on.'),
  'server-error': () => t('Something went wrong on our side. Try again later.'),
  unreachable: () => t('Cobblehop can’t be reached. Check your connection and try again.'),

  'wrong-credentials': () => t('That e-mail address and password don’t match.'),
  'wrong-password': () => t('That isn’t your current password.'),
  'invalid-email': () => t('That doesn’t look like an e-mail address.'),
  'email-in-use': () => t('There is already an account with this address. Sign in instead.'),
  'weak-password': () => t('Choose a stronger password.'),
  'account-disabled': () => t('This account has been suspended.'),
  'account-mismatch': () => t('That is a different account from the one signed in here.'),
  'sign-in-failed': () => t('Signing in didn’t work. Try again.'),
  'access-denied': () => t('Cobblehop couldn’t open this. Try signing in again.'),
  'listener-failed': () => t('Cobblehop couldn’t load this. Try again.'),
  'storage-full': () => t('Your phone’s storage is full. Free some space so that nothing is lost.'),

  'recent-sign-in-required': () => t('Too much time has passed since you confirmed it’s you.'),
  'export-failed': () =>
    t('The file couldn’t be saved. Check that your phone has free space, then try again.'),

  'from-the-future': () => t('Your phone’s clock is ahead. This will be sent again later.'),
  'clock-unconfirmed': () => t('The connection is too slow. This will be sent again later.'),
  'too-long': () => t('It lasted over 24 hours.'),
  'too-many-fixes': () => t('It holds over 100,000 positions.'),
  'too-old': () => t('It ended over 30 days ago.'),
  'before-account': () => t('It was recorded before this account existed.'),
  overlap: () => t('This time is already covered by another of your walks or rides.'),
  replayed: () => t('This is a copy of a recording that has already earned points.'),
  vehicle: () => t('Vehicle speed detected.'),
  'too-fast': () => t('You were moving too fast for it to count.'),
  still: () => t('You stayed in one spot.'),
  'weak-signal': () => t('The GPS signal was too weak.'),
  'lost-signal': () => t('The GPS signal was lost.'),
  mocked: () => t('The phone reported a simulated location.'),
  'not-at-place': () => t('Your track doesn’t come close enough to this place.'),
  'too-little-distance': () =>
    t(
      'After a vehicle or an unrecorded trip, walk or cycle on for a minute or two before a place counts.',
    ),
  'too-brief': () => t('A recording of a few seconds finds only the nearest place.'),
  'unknown-place': () => t('This place is no longer on the map.'),
  'too-many-discoveries': () => t('Finish this walk or ride to discover more.'),

  'unknown-activity': () => t('This walk or ride isn’t in your history.'),

  'friend-is-self': () => t('That’s your own code. Ask your friend for theirs.'),
  'friend-code-unknown': () => t('No explorer has that code. Check it with your friend.'),
  'friend-request-duplicate': () =>
    t('You’ve already asked this explorer. They haven’t answered yet.'),
  'friend-request-cooldown': () =>
    t(
      'You can ask this explorer again {days, plural, one {# day} other {# days}} after your last request or friendship ended. Until then, they can enter your code.',
      { days: REQUEST_COOLDOWN_DAYS },
    ),
  'friend-request-closed': () => t('That request is no longer open.'),
  'already-friends': () => t('You two are already friends.'),
  'not-friends': () => t('Only friends can see this profile.'),
  'explorer-not-found': () => t('That explorer is no longer on Cobblehop.'),
  'explorer-blocked': () => t('You’ve blocked this explorer. Unblock them in Privacy first.'),
  'friend-limit': () =>
    t('You have {count, number} friends, which is the most there’s room for. Remove one first.', {
      count: MAX_RELATIONS.friend,
    }),
  'other-friend-limit': () => t('This explorer has no room for more friends.'),
  'sent-request-limit': () =>
    t('You have {count, number} requests waiting for an answer. Cancel one first.', {
      count: MAX_RELATIONS.sent,
    }),
  'incoming-request-limit': () =>
    t('This explorer has too many requests waiting. Give them your code instead.'),
  'block-limit': () =>
    t('You’ve blocked {count, number} explorers. Unblock one in Privacy first.', {
      count: MAX_RELATIONS.blocked,
    }),

  'invalid-image': () => t('That file isn’t a picture Cobblehop can read. Choose another one.'),
  'photo-too-large': () => t('That photo is too large. Choose another one.'),
  'discovery-not-found': () => t('This photo will be added once you’ve discovered the place.'),
  'photo-not-found': () => t('This photo can’t be found any more.'),
  'camera-denied': () => t('Cobblehop isn’t allowed to use the camera.'),
  'photo-change-failed': () => t('Something went wrong with that photo. Try again.'),

  'offer-unavailable': () => t('This offer is no longer available.'),
  'offer-sold-out': () => t('This offer has sold out. You keep your points.'),
  'offer-cost-changed': () =>
    t('The cost of this offer has just changed. Check it before you redeem.'),
  'offer-terms-changed': () =>
    t('The terms of this offer have just changed. Check them before you redeem.'),
  'offer-sold-out-today': () => t('This offer has sold out for today. You keep your points.'),
  'offer-paused-by-operator': () =>
    t('The Cobblehop team paused this offer. Ask them to resume it.'),
  'redeeming-suspended': () => t('Redeeming is paused for your account. You keep your points.'),
  'offer-limit-reached': () => t('You have redeemed this offer as often as one explorer can.'),
  'daily-redemption-limit': () =>
    t('You can redeem {count, plural, one {# offer} other {# offers}} a day. Come back tomorrow.', {
      count: MAX_DAILY_REDEMPTIONS,
    }),
  'not-enough-points': () => t('You don’t have enough points for this offer yet.'),
  'wrong-pin-or-code': () =>
    t(
      'That PIN and voucher code don’t go together. Check both. The voucher may be for another shop.',
    ),
  'pin-locked': () => t('PIN entry is locked after too many wrong tries.'),
  'voucher-pin-limit': () =>
    t(
      'This code has come with too many wrong PINs. Start the shift with the shop code or another voucher, then check this one.',
    ),
  'shop-closed': () => t('This shop no longer takes part in Cobblehop.'),
  'shift-ended': () => t('This shift has ended. Enter the PIN again.'),
  'voucher-used': () => t('This voucher has already been used.'),
  'voucher-expired': () => t('This voucher has expired.'),
  'voucher-other-partner': () => t('This voucher is for another shop.'),
  'voucher-unknown': () => t('No voucher has this code.'),
};

/** A newer server may give a `reason` that this version of the app has no sentence for. */
export const formatRefusal = (reason) => SENTENCES[reason]?.() ?? t('Cobblehop couldn’t do that.');
