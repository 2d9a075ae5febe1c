import { distanceM } from '../../functions/game/geo.js';
import { groupIntoDistricts, listReachableCobbles } from '../../operator/city/ground.js';

// Approximate centres. The demo city has no boundaries.
const CENTERS = [
  ['Altstadt', 48.1374, 11.5755],
  ['Lehel', 48.1415, 11.59],
  ['Maxvorstadt', 48.1485, 11.568],
  ['Ludwigsvorstadt', 48.1345, 11.556],
  ['Isarvorstadt', 48.128, 11.571],
  ['Au', 48.126, 11.585],
  ['Haidhausen', 48.132, 11.598],
  ['Bogenhausen', 48.147, 11.607],
  ['Schwabing', 48.162, 11.585],
  ['Neuhausen', 48.155, 11.535],
  ['Nymphenburg', 48.158, 11.505],
].map(([name, lat, lon]) => ({ name, lat, lon }));

const findNearestName = (position) =>
  CENTERS.toSorted((a, b) => distanceM(a, position) - distanceM(b, position))[0].name;

export const buildMunichDistricts = (network, bounds) =>
  groupIntoDistricts(listReachableCobbles(network, bounds), findNearestName);
