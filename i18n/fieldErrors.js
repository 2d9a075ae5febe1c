import {
  FRIEND_CODE_LENGTH,
  SHOP_CODE_LENGTH,
  VOUCHER_CODE_LENGTH,
} from '../functions/game/codes.js';
import { MAX_NOTE_LENGTH } from '../functions/game/inputs/report.js';
import { PIN_LENGTH } from '../functions/game/vouchers.js';
import { t } from './index.js';

const SENTENCES = {
  'email-format': () => t('Enter an e-mail address, like name@example.com.'),
  'email-unchanged': () => t('That is your address already.'),
  'password-required': () => t('Enter your password.'),
  'password-length': () => t('Use at least 8 characters.'),
  'name-length': () => t('Use 3 to 20 characters.'),
  'name-characters': () => t('Include a letter or a digit.'),

  'problem-required': () => t('Choose what the problem is.'),
  'note-length': () => t('Use at most {length, number} characters.', { length: MAX_NOTE_LENGTH }),

  'friend-code-format': () =>
    t('A friend code has {length} letters and digits, and never 0, 1, I, L or O.', {
      length: FRIEND_CODE_LENGTH,
    }),
  'friend-qr-format': () => t('That QR code isn’t a Cobblehop friend code.'),

  'pin-format': () => t('Enter the shop’s {length}-digit PIN.', { length: PIN_LENGTH }),
  'shop-code-format': () =>
    t('A code has {length} letters and digits, and never 0, O, 1, I or L.', {
      length: SHOP_CODE_LENGTH,
    }),
  'voucher-code-format': () =>
    t('A code has {length} letters and digits, and never 0, O, 1, I or L.', {
      length: VOUCHER_CODE_LENGTH,
    }),
  'voucher-qr-format': () => t('That QR code isn’t a Cobblehop voucher.'),
};

/** `code` is the message of a form schema's issue. */
export const formatFieldError = (code) => SENTENCES[code]?.() ?? t('Check this entry.');
