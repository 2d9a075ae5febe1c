import { formatPoints } from '../i18n/format.js';

/** One sentence about the user `uid` in `rankedEntries`, which must include at least one friend. */
export function describeStanding(rankedEntries, uid) {
  const ownPoints = rankedEntries.find(({ profileId }) => profileId === uid).points;
  const friendEntries = rankedEntries.filter(({ profileId }) => profileId !== uid);

  const nearestAhead = friendEntries.filter(({ points }) => points > ownPoints).pop();
  if (nearestAhead)
    return `${formatPoints(nearestAhead.points - ownPoints)} behind ${nearestAhead.displayName}`;
  if (ownPoints === 0) return 'No points on the board';

  const [topFriendEntry] = friendEntries;
  if (topFriendEntry.points === ownPoints)
    return `Tied for first with ${topFriendEntry.displayName}`;
  return `First by ${formatPoints(ownPoints - topFriendEntry.points)}`;
}
