import { RewardsScreen } from './RewardsScreen.js';
import { VoucherCheckScreen } from './VoucherCheckScreen.js';
import { VoucherScreen } from './VoucherScreen.js';
import { VoucherVerdictScreen } from './VoucherVerdictScreen.js';

export const rewardsTabScreens = { Rewards: RewardsScreen, Voucher: VoucherScreen };

/** Available with and without an account. */
export const partnerScreens = {
  VoucherCheck: VoucherCheckScreen,
  VoucherVerdict: VoucherVerdictScreen,
};
