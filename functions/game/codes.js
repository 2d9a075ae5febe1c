import { normalizeDigits } from './text.js';

/** No 0, O, 1, I or L, so that a code survives being read aloud or copied from a screen. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const FRIEND_CODE_LENGTH = 8;
export const SHOP_CODE_LENGTH = 8;
export const VOUCHER_CODE_LENGTH = 10;

/** A code as people type it: in any letter case, width or script of digits, with spaces or dashes. */
export const tidyCode = (typed) =>
  normalizeDigits(typed.normalize('NFKC'))
    .replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, '')
    .toUpperCase();

/** A code in two halves, which is easier to read out. */
export const spacedCode = (code) =>
  `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
