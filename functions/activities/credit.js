import { updateCityPercent } from '../discoveries/cityPercent.js';
import { awardCollectionBadges } from '../discoveries/collectionBadges.js';
import { judgeDiscoveries, settleDiscoveries } from '../discoveries/settle.js';
import { badgesDue } from '../game/badges.js';
import { addDayDistance, partsOf, priceDistance } from '../game/distanceScore.js';
import { levelFor, settledPoints } from '../game/levels.js';
import { buildPointLines } from '../game/pointLines.js';
import { factorAt, findFirstCity } from '../game/points.js';
import { CATEGORIES, GOAL_BONUS } from '../game/rules.js';
import { creditGround } from '../ground/chunks.js';
import { ownedRef } from '../platform/paths.js';
import { post } from '../profiles/ledger.js';
import { localDates } from '../profiles/localDate.js';
import { creditChallengeWeeks, listChallengeGains } from './challengeWeeks.js';
import { openDiary } from './diary.js';

/** Adds distance to its days, and gives the dates on which that meets the goal. */
function creditDistance(call, tx, profile, days, distance) {
  const { requestId: activityId, mode, goalKm } = call.input;
  const earn = (about, points) =>
    post(call, tx, profile, { ...about, activityId, total: points, spendable: points });

  earn({ kind: 'distance' }, distance.points);
  return distance.days.flatMap(({ date, ...dayDistance }) => {
    const didMeetGoal = addDayDistance(days[date], dayDistance, { mode, goalKm });
    if (!didMeetGoal) return [];
    earn({ kind: 'goal', date }, GOAL_BONUS);
    return [date];
  });
}

function updateStats(stats, mode, { validM, discoveries, goals, factor }) {
  stats[`${mode}M`] += validM;
  stats.goalsMet += goals.length;
  if (validM) stats.activities += 1;
  if (factor > 1) stats.multipliersCaught += 1;
  if (mode === 'walk') stats.longestWalkM = Math.max(stats.longestWalkM, validM);
  stats.mostDiscoveries = Math.max(stats.mostDiscoveries, discoveries.length);
  stats.categories = CATEGORIES.filter((category) => stats[category] > 0).length;
}

export function awardBadges(call, tx, profile) {
  return badgesDue(profile.stats, profile.badges).map(({ id }) => {
    profile.badges[id] = call.now;
    const earned = { profileId: call.uid, badgeId: id, earnedAt: call.now };
    tx.set(ownedRef(call, 'earnedBadges', id), earned);
    return id;
  });
}

/** Credits judged fixes to `profile` and returns the activity's figures. */
export async function credit(call, tx, profile, { fixes, area, indexes, timeZone }) {
  const { mode } = call.input;
  const previousProfile = { ...profile };
  const dateAt = localDates(timeZone);
  const parts = partsOf(fixes, dateAt, (position, t) => factorAt(area, position, t));
  const [judged, cobbleTimes] = await Promise.all([
    judgeDiscoveries(call, tx, profile, { fixes, indexes, area, dateAt }),
    creditGround(call, tx, profile, fixes),
  ]);

  const dated = [
    ...parts,
    ...judged.won.flatMap(({ discovery, previous }) => [discovery, previous]),
  ];
  const diary = await openDiary(call, tx, dated.map((item) => item?.date).filter(Boolean));
  const distance = priceDistance(mode, parts, (date) => diary.days[date][`${mode}M`]);
  const goals = creditDistance(call, tx, profile, diary.days, distance);
  await settleDiscoveries(call, tx, profile, diary.days, judged);
  diary.save(profile);

  const discoveries = judged.won.map(({ discovery }) => discovery);
  const lines = buildPointLines(distance, discoveries, goals);
  const factor = Math.max(1, ...lines.map((line) => line.factor ?? 1));
  updateStats(profile.stats, mode, { validM: distance.validM, discoveries, goals, factor });
  const levelBefore = profile.level;
  profile.level = Math.max(levelBefore, levelFor(settledPoints(profile)));
  await updateCityPercent(call, tx, profile, area.cities, judged);

  const events = [
    ...parts,
    ...discoveries.map((discovery) => ({ date: discovery.date, factor: discovery.factor })),
    ...goals.map((date) => ({ date, goalCount: 1 })),
    ...cobbleTimes.map((t) => ({ date: dateAt(t), cobbleCount: 1 })),
    ...judged.visits.map(({ place, fix }) => ({ date: dateAt(fix.t), place })),
  ];
  const countedFixes = fixes.filter(({ countedM }) => countedM);
  const city = findFirstCity(area.cities, countedFixes);
  const mondays = creditChallengeWeeks(profile, { events, city, now: call.now });

  return {
    validKm: distance.validM / 1000,
    cappedM: distance.validM - distance.earningM,
    points: lines.reduce((sum, line) => sum + line.points, 0),
    multiplierApplied: factor,
    lines,
    takenBack: judged.lost.map(({ previous, ...claim }) => claim),
    newCobbleCount: cobbleTimes.length,
    challengeGains: listChallengeGains(previousProfile, profile, mondays, city),
    newLevel: profile.level > levelBefore ? profile.level : null,
    newBadges: awardBadges(call, tx, profile),
    newCollectionBadges: await awardCollectionBadges(call, tx, profile, area.cities, judged),
  };
}
