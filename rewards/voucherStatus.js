import { DAY_MS } from '../functions/game/rules.js';
import { getVoucherState } from '../functions/game/vouchers.js';
import { formatDateTime } from '../i18n/format.js';
import { t } from '../i18n/index.js';

const EXPIRY_WARNING_MS = 3 * DAY_MS;

/** Returns `{ state, title, detail, icon, color }` for showing `voucher` to its owner. */
export function getVoucherStatus(voucher, timeMs) {
  const state = getVoucherState(voucher, timeMs);
  if (state === 'used') {
    const detail = formatDateTime(voucher.usedAt);
    return { state, title: t('Used'), detail, icon: 'check-circle', color: 'link' };
  }

  if (state === 'refunded') {
    const detail = t('{points, plural, one {# point} other {# points}} returned to you', {
      points: voucher.cost,
    });
    return { state, title: t('Refunded'), detail, icon: 'undo', color: 'muted' };
  }

  const expiryText = formatDateTime(voucher.expiresAt);
  if (state === 'expired') {
    return { state, title: t('Expired'), detail: expiryText, icon: 'event-busy', color: 'muted' };
  }
  return {
    state,
    title: t('Issued'),
    detail: t('Valid until {date}', { date: expiryText }),
    icon: 'confirmation-number',
    color: voucher.expiresAt - timeMs < EXPIRY_WARNING_MS ? 'caution' : 'goText',
  };
}
