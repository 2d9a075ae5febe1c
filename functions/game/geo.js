import CheapRuler from 'cheap-ruler';

// A position is { lat, lon }; bounds are { south, west, north, east }.

const rulers = new Map();

/** A flat-earth ruler, exact to a fraction of a percent over a city. */
export function rulerAt(lat) {
  const band = Math.round(lat * 100);
  if (!rulers.has(band)) rulers.set(band, new CheapRuler(band / 100, 'meters'));
  return rulers.get(band);
}

export const toPair = ({ lat, lon }) => [lon, lat];
export const fromPair = ([lon, lat]) => ({ lat, lon });

export function distanceM(a, b) {
  return rulerAt((a.lat + b.lat) / 2).distance(toPair(a), toPair(b));
}

/** Degrees clockwise from north, 0 to 360. */
export function bearingDeg(from, to) {
  return (rulerAt(from.lat).bearing(toPair(from), toPair(to)) + 360) % 360;
}

export function moveBy(from, metres, bearing) {
  const [lon, lat] = rulerAt(from.lat).destination(toPair(from), metres, bearing);
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

export function boundsOf(positions, marginM = 0) {
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  for (const { lat, lon } of positions) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
  }
  if (marginM === 0) return { south, west, north, east };
  const ruler = rulerAt(Math.max(Math.abs(south), Math.abs(north)));
  [west, south, east, north] = ruler.bufferBBox([west, south, east, north], marginM);
  return { south, west, north, east };
}

export const centreOf = ({ south, west, north, east }) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

export const getDiagonalM = ({ south, west, north, east }) =>
  distanceM({ lat: south, lon: west }, { lat: north, lon: east });

export const holds = ({ south, west, north, east }, { lat, lon }) =>
  lat >= south && lat <= north && lon >= west && lon <= east;

export const overlaps = (a, b) =>
  a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;

export function measureSidesM({ south, west, north, east }) {
  const corner = { lat: south, lon: west };
  return {
    widthM: distanceM(corner, { lat: south, lon: east }),
    heightM: distanceM(corner, { lat: north, lon: west }),
  };
}

/** Splits `items` into two halves, across the longer side of the bounds of their positions. */
export function splitAcrossLongerSide(items, getPosition) {
  const { widthM, heightM } = measureSidesM(boundsOf(items.map(getPosition)));
  const axis = widthM > heightM ? 'lon' : 'lat';
  const sortedItems = [...items].sort((a, b) => getPosition(a)[axis] - getPosition(b)[axis]);
  const middleIndex = Math.floor(sortedItems.length / 2);
  return [sortedItems.slice(0, middleIndex), sortedItems.slice(middleIndex)];
}
