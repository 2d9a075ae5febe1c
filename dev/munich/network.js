import { distanceM, fromPair, rulerAt, toPair } from '../../functions/game/geo.js';
import { buildNetworkFromLines, listBackdropLines } from '../city/networkFromLines.js';
import { backdrop } from './backdrop.js';
import { munich } from './index.js';

// The sketch's lines cross and touch without sharing positions, and it omits the lanes to some
// places. This module adds the missing junctions and lanes.

const MAX_GAP_M = 15;
const MAX_END_GAP_M = 60;

function findIntersection({ start: a, end: b }, { start: c, end: d }) {
  const cross = (from, to, point) =>
    (to.lon - from.lon) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lon - from.lon);
  if (cross(a, b, c) * cross(a, b, d) >= 0 || cross(c, d, a) * cross(c, d, b) >= 0) return null;
  const share = cross(c, d, a) / (cross(c, d, a) - cross(c, d, b));
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

/** Returns a line from `position` to the nearest of `segments`, and cuts that segment there. */
function linkToNearest(position, segments, maxGapM) {
  const ruler = rulerAt(position.lat);
  const point = toPair(position);
  const gapsM = segments.map(({ pairs }) => ruler.pointToSegmentDistance(point, ...pairs));
  const gapM = Math.min(...gapsM);
  if (gapM > maxGapM) return [];
  const segment = segments[gapsM.indexOf(gapM)];
  const cut = fromPair(ruler.pointOnLine(segment.pairs, point).point);
  segment.cuts.push(cut);
  return [[position, cut]];
}

export function buildMunichNetwork() {
  const lines = listBackdropLines(backdrop);
  const segments = lines.flatMap((line) =>
    line.slice(1).map((end, index) => ({
      line,
      pairs: [line[index], end].map(toPair),
      start: line[index],
      end,
      cuts: [],
    })),
  );

  segments.forEach((segment, index) => {
    for (const other of segments.slice(0, index)) {
      const intersection = findIntersection(segment, other);
      if (intersection) [segment, other].forEach(({ cuts }) => cuts.push(intersection));
    }
  });
  const gapLinks = lines.flatMap((line) => {
    const otherSegments = segments.filter((segment) => segment.line !== line);
    return line.flatMap((position, index) => {
      const isEnd = index === 0 || index === line.length - 1;
      return linkToNearest(position, otherSegments, isEnd ? MAX_END_GAP_M : MAX_GAP_M);
    });
  });
  const lanes = munich.places.flatMap((place) => linkToNearest(place, segments, Infinity));

  const cutLines = segments.map(({ start, end, cuts }) => [
    start,
    ...cuts.sort((a, b) => distanceM(start, a) - distanceM(start, b)),
    end,
  ]);
  return buildNetworkFromLines([...cutLines, ...gapLinks, ...lanes], munich.places);
}
