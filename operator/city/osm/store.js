import { Column, IdIndex, restoreColumns } from './columns.js';

export const UNITS_PER_DEGREE = 1e7;

/** The row of a node or way that the file refers to and lacks. */
export const MISSING_ROW = -1;

/** Reads nodes and ways by row from the Columns `{ lats, lons, wayNodeRows, wayEnds }`. */
export class Geometry {
  constructor(columns) {
    this.columns = columns;
  }

  get nodeCount() {
    return this.columns.lats.length;
  }

  get wayCount() {
    return this.columns.wayEnds.length;
  }

  getPosition(nodeRow) {
    return {
      lat: this.columns.lats.get(nodeRow) / UNITS_PER_DEGREE,
      lon: this.columns.lons.get(nodeRow) / UNITS_PER_DEGREE,
    };
  }

  /** The result can contain MISSING_ROW. */
  listNodeRows(wayRow) {
    return this.columns.wayNodeRows.getGroup(this.columns.wayEnds, wayRow);
  }

  /** A way's positions, without the nodes that the extract's edge cut away. */
  getLine(wayRow) {
    const line = [];
    for (const row of this.listNodeRows(wayRow)) {
      if (row !== MISSING_ROW) line.push(this.getPosition(row));
    }
    return line;
  }

  /** Returns undefined when the file has none of the way's nodes. */
  getWayBounds(wayRow) {
    const { lats, lons, wayNodeRows, wayEnds } = this.columns;
    let south = Infinity;
    let west = Infinity;
    let north = -Infinity;
    let east = -Infinity;
    const end = wayEnds.get(wayRow);
    for (let index = wayRow === 0 ? 0 : wayEnds.get(wayRow - 1); index < end; index++) {
      const row = wayNodeRows.get(index);
      if (row === MISSING_ROW) continue;
      const lat = lats.get(row) / UNITS_PER_DEGREE;
      const lon = lons.get(row) / UNITS_PER_DEGREE;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
      if (lon < west) west = lon;
      if (lon > east) east = lon;
    }
    return south === Infinity ? undefined : { south, west, north, east };
  }
}

/** Collects the Geometry of every node and way of a file, and finds their rows by id. */
export class GeometryStore extends Geometry {
  #nodeIds = new IdIndex();
  #keptNodeRows;
  #wayIds = new IdIndex();
  #wayIsClosed = new Column(Uint8Array);
  #unresolvedIndexes = new Column(Int32Array);
  #unresolvedIds = new Column(Float64Array);

  constructor() {
    super({
      lats: new Column(Int32Array),
      lons: new Column(Int32Array),
      wayNodeRows: new Column(Int32Array),
      wayEnds: new Column(Int32Array),
    });
  }

  /** Returns the arguments of `postMessage` for `fromMessage`. Posting them empties this store. */
  toMessage() {
    const nodeIds = this.#nodeIds.toMessage();
    const wayIds = this.#wayIds.toMessage();
    const columns = { ...this.columns, wayIsClosed: this.#wayIsClosed };
    return { message: { columns, nodeIds, wayIds }, transferList: [nodeIds.buffer, wayIds.buffer] };
  }

  /** Returns a read-only store. */
  static fromMessage({ columns, nodeIds, wayIds }) {
    const store = new GeometryStore();
    const { wayIsClosed, ...geometryColumns } = restoreColumns(columns);
    store.columns = geometryColumns;
    store.#wayIsClosed = wayIsClosed;
    store.#nodeIds = IdIndex.fromMessage(nodeIds);
    store.#wayIds = IdIndex.fromMessage(wayIds);
    return store;
  }

  /** Ignores a node without a position. */
  addNode(id, lat, lon) {
    if (!Number.isFinite(lat) || !Number.isFinite(lon)) return;
    const { lats, lons } = this.columns;
    this.#nodeIds.push(id);
    lats.push(Math.round(lat * UNITS_PER_DEGREE));
    lons.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  addWay(id, nodeIds) {
    const { wayNodeRows, wayEnds } = this.columns;
    this.#wayIds.push(id);
    for (const nodeId of nodeIds) {
      const row = this.#nodeIds.isSorted ? this.#nodeIds.findRow(nodeId) : MISSING_ROW;
      if (row === MISSING_ROW) {
        this.#unresolvedIndexes.push(wayNodeRows.length);
        this.#unresolvedIds.push(nodeId);
      }
      wayNodeRows.push(row);
    }
    this.#wayIsClosed.push(nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1) ? 1 : 0);
    wayEnds.push(wayNodeRows.length);
  }

  /** Call once after the last element. Completes the ways that preceded their nodes. */
  finishReading() {
    for (let index = 0; index < this.#unresolvedIds.length; index++) {
      const row = this.#nodeIds.findRow(this.#unresolvedIds.get(index));
      this.columns.wayNodeRows.set(this.#unresolvedIndexes.get(index), row);
    }
  }

  /** Frees the ids of all nodes but `keptIds`, so that `findNodeRow` knows only these. */
  releaseNodeIds(keptIds) {
    this.#keptNodeRows = new Map(keptIds.map((id) => [id, this.#nodeIds.findRow(id)]));
    this.#nodeIds.clear();
  }

  findNodeRow(id) {
    return this.#keptNodeRows?.get(id) ?? this.#nodeIds.findRow(id);
  }

  findWayRow(id) {
    return this.#wayIds.findRow(id);
  }

  isClosed(wayRow) {
    return this.#wayIsClosed.get(wayRow) === 1;
  }
}
