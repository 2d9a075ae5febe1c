import { getDiagonalM } from '../../../functions/game/geo.js';
import { widen } from '../places/geometry.js';
import { seaFromCoast } from './seaFromCoast.js';

// The sea is assembled over a wider area, because seaFromCoast ignores short pieces of coast.
const SEA_MARGIN_M = 200;
// A wider frame holds more buildings than fit in a stamp.
const MAX_BUILDING_FRAME_DIAGONAL_M = 260;
const LAYER_BY_STREET_KIND = { main: 'main', street: 'street', service: 'path', path: 'path' };

/** Returns the `findLayers` function of `drawStamp` for an extract. */
export function createLayerFinder(osm, landscape) {
  const findParts = (layer, bounds) =>
    landscape.findFeatures(layer, bounds).flatMap(({ getShape }) => getShape().parts);
  const findRings = (layer, bounds) =>
    landscape
      .findFeatures(layer, bounds)
      .map(({ getShape }) => getShape())
      .flatMap(({ parts, isArea }) => (isArea ? parts : []));

  const findBuildings = osm.indexFeatures((picked) => picked.setting?.role === 'building');
  const findBuildingRings = (bounds) =>
    getDiagonalM(bounds) > MAX_BUILDING_FRAME_DIAGONAL_M
      ? []
      : findBuildings(bounds).flatMap((feature) => osm.shapeOf(feature).parts.slice(0, 1));

  function findSeaRings(bounds) {
    if (landscape.findFeatures('coast', bounds).length === 0) return [];
    const seaBounds = widen(bounds, SEA_MARGIN_M);
    return seaFromCoast(findParts('coast', seaBounds), seaBounds);
  }

  return function findLayers(bounds) {
    const layers = {
      water: [...findSeaRings(bounds), ...findRings('water', bounds)],
      green: findRings('green', bounds),
      block: findBuildingRings(bounds),
      river: findParts('river', bounds),
      main: [],
      street: [],
      path: [],
    };
    const streets = osm.findStreets(bounds, (kind) => kind in LAYER_BY_STREET_KIND);
    for (const { kind, positions } of streets) layers[LAYER_BY_STREET_KIND[kind]].push(positions);
    return layers;
  };
}
