// A cobble is a hexagon with a corner to the north. Rows follow the parallels, and odd rows are
// offset by half a column. Its id is `row * ROW_STRIDE + column`. Stored ids depend on every value here.

export const COBBLE_WIDTH_M = 100;
const METRES_PER_DEGREE = 111_195;
const ROW_DEG = (COBBLE_WIDTH_M * Math.sqrt(0.75)) / METRES_PER_DEGREE;
const ROW_STRIDE = 2 ** 19;
// A chunk is over 44 km each way, so an hour at the cycling limit of 35 km/h touches at most four.
const CHUNK_SIZE = 512;
// Column widths in degrees rise towards the poles in steps of this ratio. A cobble stays within 10%
// of COBBLE_WIDTH_M, and the hexagons interlock except on the few parallels where the step changes.
const BAND_RATIO = 1.2;
const MAX_BAND_LAT = 89;
const SAMPLE_STEP_M = 10;

const COLUMN_DEG_BY_CHUNK_ROW = Array.from(
  { length: Math.ceil(180 / ROW_DEG / CHUNK_SIZE) },
  (_, chunkRow) => {
    const lat = Math.min(Math.abs((chunkRow + 0.5) * CHUNK_SIZE * ROW_DEG - 90), MAX_BAND_LAT);
    const band = Math.round(-Math.log(Math.cos((lat * Math.PI) / 180)) / Math.log(BAND_RATIO));
    return (COBBLE_WIDTH_M / METRES_PER_DEGREE) * BAND_RATIO ** band;
  },
);

export const getColumnDeg = (row) => COLUMN_DEG_BY_CHUNK_ROW[Math.floor(row / CHUNK_SIZE)];

export const packCell = (row, column) => row * ROW_STRIDE + column;
export const getRow = (id) => Math.floor(id / ROW_STRIDE);
const getColumn = (id) => id % ROW_STRIDE;

/** The centre of a cell in columns. Its other grid coordinate is its row. */
export const getCenterX = (id) => getColumn(id) - (getRow(id) % 2) / 2;

/** The id of the cell whose centre is nearest to the grid coordinates `x` and `y`. */
export function findCell(x, y) {
  const evenRow = 2 * Math.round(y / 2);
  const oddRow = 2 * Math.floor(y / 2) + 1;
  const evenColumn = Math.round(x);
  const oddColumn = Math.floor(x) + 1;
  const evenDistance = (x - evenColumn) ** 2 + 0.75 * (y - evenRow) ** 2;
  const oddDistance = (x + 0.5 - oddColumn) ** 2 + 0.75 * (y - oddRow) ** 2;
  return evenDistance <= oddDistance ? packCell(evenRow, evenColumn) : packCell(oddRow, oddColumn);
}

export const toPosition = (x, y, columnDeg) => ({
  lat: y * ROW_DEG - 90,
  lon: x * columnDeg - 180,
});

export function findCobble({ lat, lon }) {
  const y = (lat + 90) / ROW_DEG;
  const columnDeg = getColumnDeg(Math.round(y));
  const x = (lon + 180) / columnDeg;
  const id = findCell(x, y);
  // The border between two bands is a straight line.
  return getColumnDeg(getRow(id)) === columnDeg ? id : findCell(x, Math.round(y));
}

export const getCobbleCenter = (id) =>
  toPosition(getCenterX(id), getRow(id), getColumnDeg(getRow(id)));

/** Calls `visit(id)` for each cobble on the line from `start` to `end`, possibly more than once. */
export function visitCobblesBetween(start, end, visit) {
  const latSpan = end.lat - start.lat;
  const lonSpan = end.lon - start.lon;
  const endId = findCobble(end);
  const cellCount = Math.hypot(latSpan / ROW_DEG, lonSpan / getColumnDeg(getRow(endId)));
  const crossesAntimeridian = Math.abs(lonSpan) > 180;
  const stepCount = crossesAntimeridian
    ? 1
    : Math.ceil((cellCount * COBBLE_WIDTH_M) / SAMPLE_STEP_M);
  for (let step = 0; step < stepCount; step++) {
    const fraction = step / stepCount;
    visit(findCobble({ lat: start.lat + latSpan * fraction, lon: start.lon + lonSpan * fraction }));
  }
  visit(endId);
}

/** The ids of the cobbles that the polyline `positions` passes through, in order. */
export function listCobblesAlong(positions) {
  const ids = new Set();
  positions.forEach((position, index) =>
    visitCobblesBetween(positions[index - 1] ?? position, position, (id) => ids.add(id)),
  );
  return [...ids];
}

/** Maps each cobble that the counted steps of judged `fixes` pass through to its first time. */
export function findCountedCobbles(fixes) {
  const timesById = new Map();
  fixes.forEach((fix, index) => {
    if (!fix.countedM) return;
    visitCobblesBetween(fixes[index - 1] ?? fix, fix, (id) => {
      if (!timesById.has(id)) timesById.set(id, fix.t);
    });
  });
  return timesById;
}

const formatChunkId = (row, column) =>
  `${Math.floor(row / CHUNK_SIZE)}-${Math.floor(column / CHUNK_SIZE)}`;

export const getChunkId = (id) => formatChunkId(getRow(id), getColumn(id));

/** Bounds that contain every cobble of the chunk. */
export function getChunkBounds(chunkId) {
  const [row, column] = chunkId.split('-').map((index) => index * CHUNK_SIZE);
  const columnDeg = getColumnDeg(row);
  const southWest = toPosition(column - 1, row - 1, columnDeg);
  const northEast = toPosition(column + CHUNK_SIZE, row + CHUNK_SIZE, columnDeg);
  return { south: southWest.lat, west: southWest.lon, north: northEast.lat, east: northEast.lon };
}
