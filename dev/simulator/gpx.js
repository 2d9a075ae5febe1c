import { gpx } from '@tmcw/togeojson';

import { fromPair } from '../../functions/game/geo.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { sampleLegs } from './legs.js';

const MAX_TIME_FROM_MEDIAN_MS = 30 * DAY_MS;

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

/** A route is used only in a file without a track, because planners export one way as both. */
function listPoints({ features }) {
  const tracks = features.filter(({ properties }) => properties._gpxType === 'trk');
  return (tracks.length > 0 ? tracks : features).flatMap(listTrackPoints);
}

/** In time order. A receiver that has no date yet writes a placeholder, such as year 0 or 1980. */
function listTimedPoints(points) {
  const timedPoints = points.filter(({ timeMs }) => timeMs > 0).sort((a, b) => a.timeMs - b.timeMs);
  const medianMs = timedPoints[Math.floor(timedPoints.length / 2)]?.timeMs;
  return timedPoints.filter(({ timeMs }) => Math.abs(timeMs - medianMs) < MAX_TIME_FROM_MEDIAN_MS);
}

/** Returns a `start` and its `steps`. A track without timestamps moves at `defaultKmh`. */
export function buildGpxSteps(geoJson, defaultKmh) {
  const points = listPoints(geoJson);
  if (points.length < 2) throw new Error('The GPX file contains no track or route.');

  const timedPoints = listTimedPoints(points);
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

export function parseGpxSteps(gpxText, defaultKmh) {
  const xml = new DOMParser().parseFromString(gpxText.trim(), 'text/xml');
  if (xml.querySelector('parsererror')) throw new Error('The GPX file is not well-formed XML.');
  return buildGpxSteps(gpx(xml), defaultKmh);
}
