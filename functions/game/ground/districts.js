import { groupBy } from '../groupBy.js';
import { pickNames } from '../placeNames.js';
import { decodeCobbles, encodeCobbles } from './codec.js';
import { getChunkBounds, getChunkId } from './grid.js';

// A district is `{ name, names?, cobbleIds }`, with the cobbles in it that a path reaches. Those in
// no district form one with an empty name. A city stores them in one tile for each chunk.

/** Returns `{ bounds, text }` for each tile. */
export function encodeGroundTiles(districts) {
  const rows = districts.flatMap((district) =>
    [...groupBy(district.cobbleIds, getChunkId)].map(([chunkId, ids]) => ({
      chunkId,
      ...pickNames(district),
      cobbles: encodeCobbles(ids),
    })),
  );
  return [...groupBy(rows, (row) => row.chunkId)].map(([chunkId, chunkRows]) => ({
    bounds: getChunkBounds(chunkId),
    text: JSON.stringify(chunkRows.map(({ chunkId: _, ...row }) => row)),
  }));
}

export const readGroundTile = (text) =>
  JSON.parse(text).map(({ cobbles, ...names }) => ({
    ...names,
    cobbleIds: decodeCobbles(cobbles),
  }));

function computeShare(districts, exploredIds) {
  const cobbleIds = districts.flatMap((district) => district.cobbleIds);
  const count = cobbleIds.filter((id) => exploredIds.has(id)).length;
  return { cobbleIds, count, fraction: count / cobbleIds.length };
}

/**
 * Returns the city's `{ cobbleIds, count, fraction }` with the same for each of its named
 * `districts`, most explored first. Null for a city that was imported without its paths.
 */
export function computeGroundShares(districtParts, exploredIds) {
  if (districtParts.length === 0) return null;
  const districts = [...groupBy(districtParts, ({ name }) => name).values()]
    .filter(([{ name }]) => name)
    .map((parts) => ({ ...pickNames(parts[0]), ...computeShare(parts, exploredIds) }))
    .sort((a, b) => b.fraction - a.fraction || a.name.localeCompare(b.name));
  return { ...computeShare(districtParts, exploredIds), districts };
}
