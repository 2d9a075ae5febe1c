import { creditChallengeWeeks } from '../../functions/activities/challengeWeeks.js';
import { awardBadges } from '../../functions/activities/credit.js';
import { computeCityPercent, readSettledEntries } from '../../functions/discoveries/cityPercent.js';
import { EMPTY_STATS } from '../../functions/game/badges.js';
import { getChunkId, listCobblesAlong } from '../../functions/game/ground/grid.js';
import { groupBy } from '../../functions/game/groupBy.js';
import { decodeLine } from '../../functions/game/lines.js';
import { findFirstCity } from '../../functions/game/points.js';
import { createChunk, getChunkRef, listChunkCobbles } from '../../functions/ground/chunks.js';
import { listCities } from '../../functions/platform/listCities.js';
import { readAll } from '../../functions/platform/paths.js';
import { saveProfileChanges } from '../../functions/platform/transact.js';
import { localDate } from '../../functions/profiles/localDate.js';

/** A stored activity lists no repeat visits, and counts for the week in which it started. */
function listEvents({ startedAt, timeZone, validKm, multiplierApplied, lines }, cobbleCount) {
  const selectLines = (kind) => lines.filter((line) => line.kind === kind);
  return [
    { metres: Math.round(validKm * 1000), factor: multiplierApplied },
    { cobbleCount, goalCount: selectLines('goal').length },
    ...selectLines('discovery').map(({ placeId, category }) => ({
      place: { id: placeId, category },
    })),
  ].map((event) => ({ ...event, date: localDate(startedAt, timeZone) }));
}

/** Adds the activities that are not credited yet to `cobbleIds` and to the weeks of `profile`. */
async function creditActivities({ writer, now, ref }, profile, cobbleIds, cities) {
  // A run that was interrupted before it wrote the profile starts again from nothing.
  const isCredited = (activity) => profile.groundRevisions && 'newCobbleCount' in activity;

  for await (const snapshot of ref.collection('activities').orderBy('startedAt').stream()) {
    const activity = snapshot.data();
    if (isCredited(activity)) continue;
    // The stretches hold the verdicts that were paid. A deleted track has empty lines.
    const lines = activity.stretches
      .filter(({ verdict }) => activity.state === 'scored' && verdict === 'counted')
      .filter(({ startT }) => startT > (profile.groundClearedAt ?? 0))
      .map(({ line }) => decodeLine(line));
    const previousCount = cobbleIds.size;
    for (const id of lines.flatMap(listCobblesAlong)) cobbleIds.add(id);
    const newCobbleCount = cobbleIds.size - previousCount;
    const events = listEvents(activity, newCobbleCount);
    creditChallengeWeeks(profile, { events, city: findFirstCity(cities, lines.flat()), now });
    writer.update(snapshot.ref, { newCobbleCount });
  }
}

function writeChunks(context, profile, cobbleIds) {
  const revisions = {};
  for (const [chunkId, ids] of groupBy(cobbleIds, getChunkId)) {
    const chunk = createChunk(ids);
    revisions[chunkId] = chunk.revision;
    if (profile.groundRevisions?.[chunkId] !== chunk.revision)
      context.writer.set(getChunkRef(context, chunkId), chunk);
  }
  profile.groundRevisions = revisions;
}

/** Derives cobbles, challenge weeks and their badges, and the city badges, from stored activities. */
export const exploredGround = {
  id: 'explored-ground',
  format: 2,

  async migrateAccount(context) {
    const { db, writer, ref, profile: storedProfile } = context;
    const profile = structuredClone(storedProfile);
    const chunkIds = Object.keys(profile.groundRevisions ?? {});
    const chunkRefs = chunkIds.map((chunkId) => getChunkRef(context, chunkId));
    const [cities, chunks, album] = await Promise.all([
      listCities(db),
      readAll(db, chunkRefs),
      ref.collection('album').get(),
    ]);
    const cobbleIds = new Set(chunks.flatMap(listChunkCobbles));

    profile.stats = { ...EMPTY_STATS, ...profile.stats };
    await creditActivities(context, profile, cobbleIds, cities);
    profile.stats.cobbles = cobbleIds.size;
    profile.stats.cityPercent = Math.max(
      profile.stats.cityPercent,
      computeCityPercent(cities, readSettledEntries(album.docs, profile.held)),
    );
    writeChunks(context, profile, cobbleIds);
    awardBadges(context, writer, profile);
    await writer.flush();
    saveProfileChanges(writer, ref, storedProfile, profile);
  },
};
