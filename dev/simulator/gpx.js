import { gpx } from '@tmcw/togeojson';

import { fromPair } from '../../functions/game/geo.js';
import { sampleLegs } from './legs.js';

function listTrackPoints({ geometry, properties }) {
  if (!geometry.type.endsWith('LineString')) return [];
  const coordinates =
    geometry.type === 'MultiLineString' ? geometry.coordinates.flat() : geometry.coordinates;
  const times = properties.coordinateProperties?.times?.flat() ?? [];
  const hasTimes = times.length === coordinates.length;
  return coordinates.map((pair, index) => ({
    ...fromPair(pair),
    timeMs: hasTimes ? Date.parse(times[index]) : NaN,
  }));
}

/** Parses GPX text into a `start` and its `steps`. A track without timestamps moves at `defaultKmh`. */
export function parseGpxSteps(gpxText, defaultKmh) {
  const xml = new DOMParser().parseFromString(gpxText.trim(), 'text/xml');
  if (xml.querySelector('parsererror')) throw new Error('The GPX file is not well-formed XML.');
  const points = gpx(xml).features.flatMap(listTrackPoints);
  if (points.length < 2) throw new Error('The GPX file contains no track or route.');

  const timedPoints = points
    .filter(({ timeMs }) => Number.isFinite(timeMs))
    .sort((a, b) => a.timeMs - b.timeMs);
  const timedSteps = timedPoints
    .slice(1)
    .map(({ lat, lon, timeMs }, index) => ({
      lat,
      lon,
      durationMs: timeMs - timedPoints[index].timeMs,
    }))
    .filter(({ durationMs }) => durationMs > 0);
  if (timedSteps.length > 0) return { start: timedPoints[0], steps: timedSteps };
  return { start: points[0], steps: sampleLegs(points[0], [{ path: points, kmh: defaultKmh }]) };
}
