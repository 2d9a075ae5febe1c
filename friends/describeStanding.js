import { t } from '../i18n/index.js';

/** One sentence about the user `uid` in `rankedEntries`, which must include at least one friend. */
export function describeStanding(rankedEntries, uid) {
  const ownPoints = rankedEntries.find(({ profileId }) => profileId === uid).points;
  const friendEntries = rankedEntries.filter(({ profileId }) => profileId !== uid);

  const nearestAhead = friendEntries.filter(({ points }) => points > ownPoints).pop();
  if (nearestAhead)
    return t('{points, plural, one {# point} other {# points}} behind {name}', {
      points: nearestAhead.points - ownPoints,
      name: nearestAhead.displayName,
    });
  if (ownPoints === 0) return t('No points on the board');

  const [topFriendEntry] = friendEntries;
  if (topFriendEntry.points === ownPoints)
    return t('Tied for first with {name}', { name: topFriendEntry.displayName });
  return t('First by {points, plural, one {# point} other {# points}}', {
    points: ownPoints - topFriendEntry.points,
  });
}
