import { account } from './account.js';
import { activities } from './activities.js';
import { device } from './device.js';
import { friends } from './friends.js';
import { general } from './general.js';
import { history } from './history.js';
import { photos } from './photos.js';
import { rewards } from './rewards.js';

export const REASONS = {
  ...general,
  ...device,
  ...account,
  ...activities,
  ...friends,
  ...history,
  ...photos,
  ...rewards,
};

/** Whether the call that failed with `error` may have taken effect nonetheless. */
export const isOutcomeUnknown = (error) => ['unreachable', 'server-error'].includes(error?.reason);

/**
 * A coded "no", on the server and on the phone. A passing one may succeed later, so it is neither
 * remembered by the server nor dropped from the phone's queue. Its sentence is in i18n/refusals.js.
 */
export class Refusal extends Error {
  constructor(reason, details = {}) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
    this.code = REASONS[reason]?.code;
    this.passing = details.passing ?? Boolean(REASONS[reason]?.passing);
    this.details = details;
  }
}
