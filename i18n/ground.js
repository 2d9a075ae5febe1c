import { formatNumber } from './format.js';
import { t } from './index.js';

export const formatCobbleCount = (count) =>
  t('{count, plural, one {# cobble} other {# cobbles}}', { count });

export const formatNewCobbleCount = (count) =>
  t('{count, plural, one {# new cobble} other {# new cobbles}}', { count });

/** Has a second decimal below 10%, so that each walk shows. Rounds down, so '100%' means all. */
export function formatGroundShare({ count, cobbleIds }) {
  const maximumFractionDigits = 10 * count < cobbleIds.length ? 2 : 1;
  const scale = 100 * 10 ** maximumFractionDigits;
  const fraction = Math.floor((scale * count) / cobbleIds.length) / scale;
  return formatNumber(fraction, { style: 'percent', maximumFractionDigits });
}

export const formatGroundCounts = ({ count, cobbleIds }) =>
  t('{count, number} of {total, plural, one {# cobble} other {# cobbles}}', {
    count,
    total: cobbleIds.length,
  });
