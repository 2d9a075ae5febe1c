import { groupBy } from '../../functions/game/groupBy.js';
import { DAY_MS, HOUR_MS, MODES } from '../../functions/game/rules.js';
import { profileRef, readAll } from '../../functions/platform/paths.js';
import { localDate } from '../../functions/profiles/localDate.js';
import { filterByMode, listActivities, sumField } from './activities.js';
import { formatSection } from './format.js';

// These thresholds select accounts for a person to review. They prove nothing.
const POINTS_THRESHOLD = { medianFactor: 5, minPoints: 1000 };
const MAX_DAILY_DISCOVERIES = 40;
const MIN_FAST_ACTIVITY_KM = 5;
const LIMITS_BY_MODE = {
  walk: { label: 'on foot', dailyKm: 40, averageKmh: 8 },
  bike: { label: 'by bike', dailyKm: 150, averageKmh: 28 },
};
const REJECTION_LABELS = {
  mocked: 'a mocked location',
  replayed: 'a repeated track',
  overlap: 'time that another activity covered',
};

function listPointReasons(points, medianPoints) {
  const { medianFactor, minPoints } = POINTS_THRESHOLD;
  if (points < Math.max(minPoints, medianFactor * medianPoints)) return [];
  return [{ type: 'points', text: `${points} points, where the median is ${medianPoints}` }];
}

function listDayReasons([date, activities]) {
  const reasons = [];
  for (const mode of MODES) {
    const { label, dailyKm } = LIMITS_BY_MODE[mode];
    const distanceKm = sumField(filterByMode(activities, mode), 'validKm');
    if (distanceKm > dailyKm) {
      reasons.push({ type: 'distance', text: `${Math.round(distanceKm)} km ${label} on ${date}` });
    }
  }
  const discoveryCount = sumField(activities, 'discoveryCount');
  if (discoveryCount > MAX_DAILY_DISCOVERIES) {
    reasons.push({ type: 'discoveries', text: `${discoveryCount} discoveries on ${date}` });
  }
  return reasons;
}

const getActivityDate = ({ startedAt, timeZone }) => localDate(startedAt, timeZone);

function listSpeedReasons(activity) {
  const { label, averageKmh } = LIMITS_BY_MODE[activity.mode];
  const speedKmh = activity.validKm / (activity.durationMs / HOUR_MS);
  if (activity.validKm < MIN_FAST_ACTIVITY_KM || speedKmh <= averageKmh) return [];
  const text = `${speedKmh.toFixed(1)} km/h ${label} for ${Math.round(activity.validKm)} km on ${getActivityDate(activity)}`;
  return [{ type: 'speed', text }];
}

const listRejectionReasons = (activities) =>
  [...groupBy(activities, ({ reason }) => reason)]
    .filter(([reason]) => reason in REJECTION_LABELS)
    .map(([type, { length }]) => ({
      type,
      text: `Activities rejected for ${REJECTION_LABELS[type]}: ${length}`,
    }));

/** Returns `{ id, points, reasons }` for each account that stands out, highest earner first. */
export function findOutliers(activities) {
  const accounts = [...groupBy(activities, ({ profileId }) => profileId)]
    .map(([id, own]) => ({ id, points: sumField(own, 'points'), own }))
    .sort((a, b) => b.points - a.points);
  const earners = accounts.filter(({ points }) => points > 0);
  const medianPoints = earners[Math.floor(earners.length / 2)]?.points ?? 0;
  return accounts
    .map(({ id, points, own }) => ({
      id,
      points,
      reasons: [
        ...listPointReasons(points, medianPoints),
        ...[...groupBy(own, getActivityDate)].flatMap(listDayReasons),
        ...own.flatMap(listSpeedReasons),
        ...listRejectionReasons(own),
      ],
    }))
    .filter(({ reasons }) => reasons.length > 0);
}

/** The outliers of the last `dayCount` days, in `cityId` or else everywhere. */
export async function listOutliers(db, { cityId, dayCount, now }) {
  const period = { startMs: now - dayCount * DAY_MS, endMs: Infinity };
  const outliers = findOutliers(await listActivities(db, { cityId, ...period }));
  const profiles = await readAll(
    db,
    outliers.map(({ id }) => profileRef(db, id)),
  );
  return outliers.flatMap((outlier, index) => {
    if (!profiles[index]) return [];
    const { displayName, friendCode, isRedeemingSuspended = false } = profiles[index];
    return [{ ...outlier, displayName, friendCode, isRedeemingSuspended }];
  });
}

function formatOutlier({ displayName, friendCode, points, isRedeemingSuspended, reasons }) {
  const title = `${displayName} (${friendCode}), ${points} points${isRedeemingSuspended ? ', suspended' : ''}`;
  return formatSection(
    title,
    reasons.map(({ text }) => text),
  );
}

export const formatOutliers = (outliers) =>
  outliers.map(formatOutlier).join('\n\n') || 'No account stands out.';
