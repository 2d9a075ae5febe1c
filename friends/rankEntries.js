/**
 * Sorts leaderboard `entries` by their points in the week of `monday`, and adds `points`, `rank`
 * and, if it is shared, `metChallengeCount`. Ties share a rank and the following ranks are skipped.
 */
export function rankEntries(entries, monday) {
  const sortedEntries = entries
    .map((entry) => ({
      ...entry,
      points: entry.weekPoints[monday] ?? 0,
      metChallengeCount: entry.metChallengeCounts?.[monday],
    }))
    .sort(
      (first, second) =>
        second.points - first.points || first.displayName.localeCompare(second.displayName),
    );

  return sortedEntries.map((entry) => ({
    ...entry,
    rank: sortedEntries.findIndex(({ points }) => points === entry.points) + 1,
  }));
}
