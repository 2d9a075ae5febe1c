import { checkVoucher } from './checkVoucher.js';
import { confirmVoucher } from './confirmVoucher.js';
import { endShift } from './endShift.js';
import { getShopOverview } from './getShopOverview.js';
import { openShift } from './openShift.js';
import { redeemOffer } from './redeemOffer.js';
import { setOfferStatus } from './setOfferStatus.js';

export const rewards = {
  callables: {
    redeemOffer,
    openShift,
    checkVoucher,
    confirmVoucher,
    endShift,
    getShopOverview,
    setOfferStatus,
  },
};
