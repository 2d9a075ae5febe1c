import { boundsOf } from '../../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M } from '../../../functions/game/rules.js';
import { fitsAny } from './categories.js';
import { encloses, gapM, indexByBounds, nearestEdge } from './geometry.js';
import { NAMED_AFTER_WITHIN_M, nameIn } from './names.js';

const COAST_WITHIN_M = 1000;
// A plaque on a wall is often mapped a step or two inside it.
const WALL_M = 4;

const OPEN = ['yes', 'permissive', 'designated', 'public', 'customers'];
const CLOSED = ['private', 'no', 'military'];
const OPEN_SIDED = ['no', 'roof', 'ruins', 'bridge', 'pavilion', 'triumphal_arch'];
const NO_WALKING = /^(motorway|trunk|construction|proposed)/;
const LANDMARKS = [
  { natural: ['peak', 'hill', 'cliff', 'cape', 'beach', 'wood', 'water'] },
  { place: ['square', 'locality', 'neighbourhood', 'quarter'] },
];

export const isOpen = (tags) => OPEN.includes(tags.foot) || OPEN.includes(tags.access);
export const isPrivate = (tags) => CLOSED.includes(tags.access) && !isOpen(tags);

// A fortress that the army still owns but that is signed for visitors is not closed land.
export const isMilitary = (tags) =>
  (tags.landuse === 'military' || (Boolean(tags.military) && !tags.historic)) &&
  !['attraction', 'museum'].includes(tags.tourism) &&
  !isOpen(tags);

const hasWalls = (tags) =>
  Boolean(tags.building) &&
  !OPEN_SIDED.includes(tags.building) &&
  tags.location !== 'underground' &&
  !(Number(tags.layer) < 0);

function roleOf(tags) {
  if (tags.highway) return isPrivate(tags) || NO_WALKING.test(tags.highway) ? undefined : 'path';
  if (tags.natural === 'coastline') return 'coast';
  if (isMilitary(tags)) return 'military';
  if (hasWalls(tags) || tags.castle_type === 'palace') return 'building';
  if (tags.natural === 'water') return 'water';
  return isPrivate(tags) && (tags.landuse || tags.leisure) ? 'private' : undefined;
}

/** What an element means for the places around it, as `{ role, name }`, if anything. */
export function settingOf(tags, type) {
  const role = type === 'node' ? undefined : roleOf(tags);
  const name = tags.name && (role === 'path' || fitsAny(tags, LANDMARKS)) ? nameIn(tags) : '';
  return role || name ? { role, name } : undefined;
}

const depthM = (shape, marker) =>
  encloses(shape, marker) ? nearestEdge(shape.parts, marker).distanceM : 0;

/** For each role: how far from a marker it matters, and what it adds to what is known there. */
const ROLES = {
  path: {
    withinM: DISCOVERY_RADIUS_M,
    note: (around, shape, marker) =>
      (around.isByPath ||= gapM(shape, marker) <= DISCOVERY_RADIUS_M),
  },
  coast: { withinM: COAST_WITHIN_M, note: (around, shape) => around.coast.push(...shape.parts) },
  water: {
    withinM: 0,
    note: (around, shape, marker) =>
      (around.isInLake ||= depthM(shape, marker) > DISCOVERY_RADIUS_M),
  },
  military: {
    withinM: 0,
    note: (around, shape, marker) => (around.isOnMilitaryLand ||= encloses(shape, marker)),
  },
  private: {
    withinM: 0,
    note: (around, shape, marker) => (around.isOnPrivateLand ||= encloses(shape, marker)),
  },
  building: {
    withinM: 0,
    note: (around, shape, marker, osmRef) =>
      depthM(shape, marker) > WALL_M && around.buildings.push(osmRef),
  },
};

const indexByMarker = (candidates, marginM) =>
  indexByBounds(candidates, ({ marker }) => boundsOf([marker], marginM));

/** Gives the candidates again, each with `around`: the land, buildings, water and names near it. */
export function withSurroundings(candidates, { iterateFeatures, getBounds, shapeOf }) {
  const surveyed = candidates.map((candidate) => ({
    around: { buildings: [], coast: [], names: [] },
    ...candidate,
  }));
  const findersByRole = new Map(
    Object.entries(ROLES).map(([role, { withinM }]) => [role, indexByMarker(surveyed, withinM)]),
  );
  const findUnnamed = indexByMarker(
    surveyed.filter(({ name }) => !name),
    NAMED_AFTER_WITHIN_M,
  );

  for (const feature of iterateFeatures((picked) => picked.setting)) {
    const { role, name } = feature.picked.setting;
    const bounds = getBounds(feature);
    if (!bounds) continue;
    let shape;
    for (const near of role ? findersByRole.get(role)(bounds) : []) {
      if (role === 'path' && near.around.isByPath) continue;
      shape ??= shapeOf(feature);
      ROLES[role].note(near.around, shape, near.marker, feature.osmRef);
    }
    for (const { around, marker } of name ? findUnnamed(bounds) : []) {
      shape ??= shapeOf(feature);
      around.names.push({ name, metres: gapM(shape, marker) });
    }
  }
  return surveyed;
}
