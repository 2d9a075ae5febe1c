import { digest } from '../cities/packTiles.js';
import { decodeCobbles, encodeCobbles } from '../game/ground/codec.js';
import { findCountedCobbles, getChunkId, getCobbleCenter } from '../game/ground/grid.js';
import { groupBy } from '../game/groupBy.js';
import { ownedRef } from '../platform/paths.js';

// Bounds a transaction. A 24-hour ride at the speed limit touches fewer chunks.
const MAX_CHUNKS_PER_ACTIVITY = 40;
// Bounds the profile, which lists every chunk.
const MAX_CHUNKS = 5000;

export const getChunkRef = (account, chunkId) => ownedRef(account, 'ground', chunkId);

export function createChunk(ids) {
  const cobbles = encodeCobbles(ids);
  return { revision: digest(cobbles), cobbles };
}

export const listChunkCobbles = (chunk) => (chunk ? decodeCobbles(chunk.cobbles) : []);

/** Stores the cobbles of the counted `fixes`, and returns the time of each one that is new. */
export async function creditGround(call, tx, profile, fixes) {
  const timesById = findCountedCobbles(fixes);
  // An upload that was waiting when the ground was cleared must not restore it.
  const ids = [...timesById.keys()].filter(
    (id) => timesById.get(id) > (profile.groundClearedAt ?? 0),
  );
  const groups = [...groupBy(ids, getChunkId)].slice(0, MAX_CHUNKS_PER_ACTIVITY);
  const storedChunks = await tx.read(...groups.map(([chunkId]) => getChunkRef(call, chunkId)));
  const revisions = { ...profile.groundRevisions };

  const newIds = groups.flatMap(([chunkId, chunkIds], index) => {
    if (!storedChunks[index] && Object.keys(revisions).length >= MAX_CHUNKS) return [];
    const storedIds = new Set(listChunkCobbles(storedChunks[index]));
    const addedIds = chunkIds.filter((id) => !storedIds.has(id));
    if (addedIds.length === 0) return [];
    const chunk = createChunk([...storedIds, ...addedIds]);
    tx.set(getChunkRef(call, chunkId), chunk);
    revisions[chunkId] = chunk.revision;
    return addedIds;
  });
  profile.groundRevisions = revisions;
  profile.stats.cobbles = (profile.stats.cobbles ?? 0) + newIds.length;
  return newIds.map((id) => timesById.get(id));
}

/** The centre of each cobble of a chunk's `snapshot`, for the export. */
export const exportChunk = (snapshot) =>
  listChunkCobbles(snapshot.data())
    .map(getCobbleCenter)
    .map(({ lat, lon }) => ({ lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) }));
