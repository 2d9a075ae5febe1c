import { z } from 'zod';

import { tidyCode, VOUCHER_CODE_LENGTH } from '../codes.js';
import { PIN_LENGTH } from '../vouchers.js';
import { change, code, id } from './fields.js';

const pin = z
  .string()
  .max(32, 'pin-format')
  .transform(tidyCode)
  .pipe(z.string().regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), 'pin-format'));

const shiftToken = z.string().regex(/^[0-9a-f]{64}$/);

export const voucherCode = code(VOUCHER_CODE_LENGTH, 'voucher-code-format');

export const voucherCodeForm = z.object({ code: voucherCode });
export const openShiftForm = z.object({ pin, code: voucherCode });

/** `expectedCost` is the cost that the explorer agreed to. */
export const redeemOfferInput = change({ offerId: id, expectedCost: z.int().min(1).optional() });
export const openShiftInput = change(openShiftForm.shape);
export const shiftVoucherInput = change({ shiftToken, code: voucherCode });
export const endShiftInput = change({ shiftToken });
