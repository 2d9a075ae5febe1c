import { RewardsScreen } from './RewardsScreen.js';
import { ShopOverviewScreen } from './ShopOverviewScreen.js';
import { ShopScreen } from './ShopScreen.js';
import { VoucherCheckScreen } from './VoucherCheckScreen.js';
import { VoucherScreen } from './VoucherScreen.js';
import { VoucherVerdictScreen } from './VoucherVerdictScreen.js';

export const rewardsTabScreens = { Rewards: RewardsScreen, Voucher: VoucherScreen };

export const rewardsRootScreens = { Shop: ShopScreen, Voucher: VoucherScreen };

/** Available with and without an account. */
export const partnerScreens = {
  VoucherCheck: VoucherCheckScreen,
  VoucherVerdict: VoucherVerdictScreen,
  ShopOverview: ShopOverviewScreen,
};
