import { fromPair } from '../../../functions/game/geo.js';
import { markerAndOutline } from '../places/outline.js';

const ANGLE =
  /^([NSEW+-])?\s*(\d+(?:\.\d+)?(?:e[+-]?\d+)?)\s*(?:°\s*(?:(\d+(?:\.\d+)?)\s*['′’]\s*(?:(\d+(?:\.\d+)?)\s*(?:["”]|['′’]{2}))?)?)?\s*([NSEW])?$/i;
// The nesting depth of `coordinates` above a list of lines.
const DEPTH_BY_GEOMETRY_TYPE = new Map([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

/** Parses decimal degrees with a point or a comma, or degrees, minutes and seconds. */
function parseAngle(text) {
  const normalized = text.normalize('NFKC').trim().replace('−', '-').replace(',', '.');
  const [, prefix = '', degrees, minutes = 0, seconds = 0, suffix = ''] =
    ANGLE.exec(normalized) ?? [];
  const sign = /[SW-]/i.test(prefix + suffix) ? -1 : 1;
  return sign * (Number(degrees) + minutes / 60 + seconds / 3600);
}

const isValid = ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
const isPair = (pair) => Array.isArray(pair) && [pair[0], pair[1]].every(Number.isFinite);
const isLine = (line) =>
  Array.isArray(line) &&
  line.length > 0 &&
  line.every((pair) => isPair(pair) && isValid(fromPair(pair)));

/** Returns a WKT point inside or on a GeoJSON geometry. An invalid one gives only its type. */
export function formatGeometry({ type, coordinates }) {
  const lines = [[coordinates]].flat(DEPTH_BY_GEOMETRY_TYPE.get(type));
  if (lines.length === 0 || !lines.every(isLine)) return type;
  const parts = lines.map((line) => line.map(fromPair));
  const isArea = type.endsWith('Polygon');
  const { lat, lon } = type === 'Point' ? parts[0][0] : markerAndOutline({ parts, isArea }).marker;
  return `POINT (${lon.toFixed(7)} ${lat.toFixed(7)})`;
}

export const isGeometry = (value) =>
  DEPTH_BY_GEOMETRY_TYPE.has(value.type) && 'coordinates' in value;

function splitPosition(text) {
  const [, lon, lat] = /POINT\s*Z?\s*\(+\s*([^\s)]+)\s+([^\s)]+)/i.exec(text) ?? [];
  if (lat) return [lat, lon];
  const candidates = [/\s*;\s*/, /,\s+/, /,/, /(?<=[NS])\s+/, /\s+/].map((separator) =>
    text.replace(/^[([]|[)\]]$/g, '').split(separator),
  );
  return candidates.find(({ length }) => length === 2) ?? ['', ''];
}

/** Returns the position in the `lat` and `lon` or `position` fields, or undefined if it is invalid. */
export function parsePosition({ lat = '', lon = '', position = '' }) {
  const angles = (lat || lon ? [lat, lon] : splitPosition(position)).map(parseAngle);
  const result = { lat: angles[0], lon: angles[1] };
  if (isValid(result)) return result;
  // GIS exports often have projected x and y columns beside a WGS 84 geometry.
  return (lat || lon) && position ? parsePosition({ position }) : undefined;
}
