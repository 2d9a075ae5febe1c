import { boundsOf, toPair } from '../../functions/game/geo.js';
import { readOsm } from '../../operator/city/osm/read.js';
import { fits } from '../../operator/city/places/categories.js';
import { encloses } from '../../operator/city/places/geometry.js';
import { seaFromCoast } from '../../operator/city/stamps/seaFromCoast.js';

const KINDS = [
  [undefined, { tunnel: /^(yes|culvert)$/ }],
  [undefined, { location: 'underground' }],
  [undefined, { footway: ['sidewalk', 'crossing'] }],
  ['coast', { natural: 'coastline' }],
  ['building', { building: /^(?!no$)/ }],
  ['water', { natural: 'water' }],
  ['water', { waterway: ['riverbank', 'dock'] }],
  ['river', { waterway: ['river', 'stream', 'canal'] }],
  ['park', { leisure: ['park', 'garden', 'pitch'] }],
  ['park', { landuse: ['grass', 'forest', 'meadow', 'cemetery', 'recreation_ground'] }],
  ['park', { natural: 'wood' }],
  ['square', { place: 'square' }],
  ['square', { highway: /./, area: 'yes' }],
  ['square', { highway: /./, type: 'multipolygon' }],
  ['main-street', { highway: /^(motorway|trunk|primary|secondary|tertiary)/ }],
  ['street', { highway: ['residential', 'unclassified', 'living_street', 'pedestrian'] }],
  ['path', { highway: ['service', 'footway', 'path', 'cycleway', 'steps', 'track'] }],
  ['rail', { railway: ['rail', 'light_rail', 'subway', 'tram'] }],
];
const AREA_KINDS = ['water', 'park', 'square', 'building'];

const kindOf = (tags, type) =>
  type !== 'node' && KINDS.find(([, wanted]) => fits(tags, wanted))?.[0];

const coordinatesOf = (line) =>
  line.map((position) => toPair(position).map((degrees) => Math.round(degrees * 1e5) / 1e5));

/** GeoJSON wants each outer ring listed with its own holes. */
function polygonsOf(rings) {
  const surrounds = (ring, other) =>
    ring !== other && encloses({ parts: [ring], isArea: true }, other[1]);
  const nested = rings.map((ring) => ({
    ring,
    within: rings.filter((one) => surrounds(one, ring)),
  }));
  const holesOf = (outer) =>
    nested.filter(
      ({ within }) => within.length === outer.within.length + 1 && within.includes(outer.ring),
    );
  return nested
    .filter(({ within }) => within.length % 2 === 0)
    .map((outer) => ({
      type: 'Polygon',
      coordinates: [outer, ...holesOf(outer)].map(({ ring }) => coordinatesOf(ring)),
    }));
}

function geometriesOf({ kind, parts, isArea }) {
  if (AREA_KINDS.includes(kind)) return isArea ? polygonsOf(parts) : [];
  return parts
    .filter((line) => line.length > 1)
    .map((line) => ({ type: 'LineString', coordinates: coordinatesOf(line) }));
}

/** An extract's streets, water, parks and buildings as GeoJSON. It has no names, which are spoilers. */
export async function backdropFromOsm(file) {
  const { iterateFeatures, shapeOf, declaredBounds } = await readOsm(file, kindOf);
  const all = [...iterateFeatures(Boolean)].map((feature) => ({
    kind: feature.picked,
    ...shapeOf(feature),
  }));
  const partsOf = (wanted) =>
    all.filter(({ kind }) => kind === wanted).flatMap(({ parts }) => parts);
  const drawn = all.filter(({ kind }) => kind !== 'coast');

  const coast = partsOf('coast');
  if (coast.length > 0) {
    const bounds = declaredBounds ?? boundsOf([...coast, ...partsOf('street')].flat());
    drawn.unshift({ kind: 'water', parts: seaFromCoast(coast, bounds), isArea: true });
  }

  return {
    type: 'FeatureCollection',
    features: drawn.flatMap((shape) =>
      geometriesOf(shape).map((geometry) => ({
        type: 'Feature',
        properties: { kind: shape.kind },
        geometry,
      })),
    ),
  };
}
