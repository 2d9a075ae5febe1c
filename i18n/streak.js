import { t } from './index.js';

const DISTANCE_STEP = 0.1;

export const formatStreakRisk = (days) =>
  t('Your {days, plural, one {#-day streak} other {#-day streak}} ends at midnight', { days });

export function formatStreakNeed(remainingM, units) {
  const stepM = DISTANCE_STEP * units.metresPerUnit;
  const distance = units.formatRequiredDistance(Math.ceil(remainingM / stepM) * stepM);
  return t('{distance} or one discovery keeps it going.', { distance });
}
