import { z } from 'zod';

import { SHOP_CODE_LENGTH, tidyCode, VOUCHER_CODE_LENGTH } from '../codes.js';
import { MAX_TERMS_LENGTH, PIN_LENGTH } from '../vouchers.js';
import { change, code, id } from './fields.js';

const pin = z
  .string()
  .max(32, 'pin-format')
  .transform(tidyCode)
  .pipe(z.string().regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), 'pin-format'));

const shiftToken = z.string().regex(/^[0-9a-f]{64}$/);

export const voucherCode = code(VOUCHER_CODE_LENGTH, 'voucher-code-format');

const shopCode = code(SHOP_CODE_LENGTH, 'shop-code-format');

export const voucherCodeForm = z.object({ code: voucherCode });
export const shopCodeForm = z.object({ shopCode, pin });
export const openShiftForm = z.object({ pin, code: voucherCode });

/** `expectedCost` and `expectedTerms` are what the explorer agreed to. */
export const redeemOfferInput = change({
  offerId: id,
  expectedCost: z.int().min(1).optional(),
  expectedTerms: z.string().max(MAX_TERMS_LENGTH).optional(),
});
/** `shopCode` names the shop. Without it, the voucher `code` does. */
export const openShiftInput = change({
  pin,
  shopCode: shopCode.optional(),
  code: voucherCode.optional(),
}).refine((input) => input.shopCode ?? input.code, {
  path: ['code'],
  message: 'voucher-code-format',
});
export const shopOverviewInput = z.strictObject({ shiftToken });
export const offerStatusInput = change({
  shiftToken,
  offerId: id,
  status: z.enum(['available', 'sold-out-today', 'paused']),
});
export const shiftVoucherInput = change({ shiftToken, code: voucherCode });
export const endShiftInput = change({ shiftToken });
