import { rulerAt } from '../../../functions/game/geo.js';
import { RIDE_ACCESS } from '../../../planner/network/access.js';

// A straight crossing is added only where the known way is longer by more than this factor.
const MAX_DETOUR_FACTOR = 1.1;
// The work grows with the cube of the number of entrances.
const MAX_ENTRANCE_COUNT = 80;

const getSide = (a, b, point) => (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
const getLength = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Whether the line between two vertices stays inside the area that `segments` bound. */
function isInteriorLine(a, b, segments) {
  const middle = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
  let isInside = false;
  for (const { start, end } of segments) {
    const isCrossed =
      getSide(a, b, start) * getSide(a, b, end) < 0 &&
      getSide(start, end, a) * getSide(start, end, b) < 0;
    if (isCrossed) return false;
    const spansMiddle = start.y > middle.y !== end.y > middle.y;
    if (spansMiddle && getSide(start, end, middle) > 0 === end.y > start.y) isInside = !isInside;
  }
  return isInside;
}

function listAreaCrossings(lines, geometry, isEntrance) {
  const { kx, ky } = rulerAt(geometry.getPosition(lines[0][0]).lat);
  const toVertex = (row) => {
    const { lat, lon } = geometry.getPosition(row);
    return { row, x: lon * kx, y: lat * ky };
  };
  const segments = lines
    .map((line) => line.map(toVertex))
    .flatMap((line) => line.slice(1).map((end, index) => ({ start: line[index], end })));
  const entranceRows = [...new Set(lines.flat())].filter(isEntrance);
  const stride = Math.ceil(entranceRows.length / MAX_ENTRANCE_COUNT);
  const entrances = entranceRows.filter((_, index) => index % stride === 0).map(toVertex);

  const pairs = entrances
    .flatMap((from, a) =>
      entrances.slice(0, a).map((to, b) => ({ a, b, lengthM: getLength(from, to) })),
    )
    .sort((first, second) => first.lengthM - second.lengthM);
  const knownM = entrances.map(() => new Float64Array(entrances.length).fill(Infinity));
  const crossings = [];
  for (const { a, b, lengthM } of pairs) {
    let wayM = Infinity;
    for (let via = 0; via < entrances.length; via++)
      wayM = Math.min(wayM, knownM[a][via] + knownM[b][via]);
    if (
      wayM > lengthM * MAX_DETOUR_FACTOR &&
      isInteriorLine(entrances[a], entrances[b], segments)
    ) {
      crossings.push([entrances[a].row, entrances[b].row]);
      wayM = lengthM;
    }
    knownM[a][b] = knownM[b][a] = wayM;
  }
  return crossings;
}

/**
 * Returns straight ways, as `{ nodeRows, access }`, between the entrances of each open area of a
 * StreetStore. None crosses a hole of the area, such as a building or a basin.
 */
export function listSquareCrossings(streets, isEntrance) {
  return streets
    .listOpenAreas()
    .filter(({ lines, isComplete }) => isComplete && lines[0]?.length > 0)
    .flatMap(({ lines, access }) =>
      listAreaCrossings(lines, streets.geometry, isEntrance).map((nodeRows) => ({
        nodeRows,
        access: access & RIDE_ACCESS ? access | RIDE_ACCESS : access,
      })),
    );
}
