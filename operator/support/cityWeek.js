import { addDays, mondayOf, monthOf } from '../../functions/game/calendar.js';
import { profileRef, readAll } from '../../functions/platform/paths.js';
import { getStartOfDateMs, localDate } from '../../functions/profiles/localDate.js';
import { listPartners, listVouchersSince } from '../../functions/rewards/queries.js';
import { countVouchers } from '../../functions/rewards/voucherTotals.js';
import { filterByMode, listActivities, sumField } from './activities.js';
import { formatSection } from './format.js';

/** `activeDays` has a bit for each day of a month, with the first day in the lowest bit. */
function wasActiveBefore(activeDays, date) {
  const earlierDaysMask = 2 ** (Number(date.slice(8)) - 1) - 1;
  return Object.entries(activeDays).some(([month, bits]) =>
    month === monthOf(date) ? bits & earlierDaysMask : month < monthOf(date) && bits !== 0,
  );
}

async function countVouchersByShop(db, cityId, period) {
  const partners = (await listPartners(db)).filter(
    (partner) => partner.cityId === cityId && (partner.closedAt ?? Infinity) >= period.startMs,
  );
  const shops = await Promise.all(
    partners.map(async ({ id, name }) => {
      const vouchers = await listVouchersSince(db, id, period.startMs);
      return { id, name, ...countVouchers(vouchers, period) };
    }),
  );
  return shops.sort((a, b) => b.issuedCount - a.issuedCount);
}

const sumDistanceKm = (activities) => Number(sumField(activities, 'validKm').toFixed(3));

/** Totals for Monday to Sunday around `date`, in the time zone of `city`. */
export async function summarizeCityWeek(db, city, { now, date = localDate(now, city.timeZone) }) {
  const monday = mondayOf(date);
  const period = {
    startMs: getStartOfDateMs(monday, city.timeZone),
    endMs: getStartOfDateMs(addDays(monday, 7), city.timeZone),
  };
  const [allActivities, shops] = await Promise.all([
    listActivities(db, { cityId: city.id, ...period }),
    countVouchersByShop(db, city.id, period),
  ]);
  const activities = allActivities.filter(({ validKm, points }) => validKm > 0 || points > 0);
  const profileIds = [...new Set(activities.map(({ profileId }) => profileId))];
  const profiles = await readAll(
    db,
    profileIds.map((uid) => profileRef(db, uid)),
  );
  const isReturning = (profile) => profile && wasActiveBefore(profile.activeDays, monday);
  return {
    city: city.name,
    monday,
    sunday: addDays(monday, 6),
    activeExplorerCount: profileIds.length,
    returningExplorerCount: profiles.filter(isReturning).length,
    distanceKm: sumDistanceKm(activities),
    walkKm: sumDistanceKm(filterByMode(activities, 'walk')),
    bikeKm: sumDistanceKm(filterByMode(activities, 'bike')),
    discoveryCount: sumField(activities, 'discoveryCount'),
    pointsEarned: sumField(activities, 'points'),
    pointsSpent: sumField(shops, 'points'),
    shops,
  };
}

const formatShop = ({ name, issuedCount, usedCount, refundedCount }) =>
  `${name}: ${issuedCount} issued, ${usedCount} used, ${refundedCount} refunded`;

export const formatCityWeek = (week) =>
  [
    `${week.city}, ${week.monday} to ${week.sunday}`,
    `Explorers: ${week.activeExplorerCount} active, ${week.returningExplorerCount} of them returning`,
    `Distance: ${week.walkKm.toFixed(1)} km on foot, ${week.bikeKm.toFixed(1)} km by bike`,
    `Discoveries: ${week.discoveryCount}`,
    `Points: ${week.pointsEarned} earned, ${week.pointsSpent} spent`,
    formatSection('Vouchers by shop', week.shops.map(formatShop)),
  ].join('\n');
