import { Column, IdIndex } from './columns.js';

const UNITS_PER_DEGREE = 1e7;

/** The row of a node that a way refers to and the file lacks. */
export const MISSING_ROW = -1;

/** The position of every node of a file and the nodes of every way, addressed by row. */
export class GeometryStore {
  #nodeIds = new IdIndex();
  #lats = new Column(Int32Array);
  #lons = new Column(Int32Array);
  #wayIds = new IdIndex();
  #wayEnds = new Column(Int32Array);
  #wayIsClosed = new Column(Int32Array);
  #wayNodeRows = new Column(Int32Array);
  #unresolvedIndexes = new Column(Int32Array);
  #unresolvedIds = new Column(Float64Array);

  get nodeCount() {
    return this.#lats.length;
  }

  /** Returns the node's row. */
  addNode(id, lat, lon) {
    this.#nodeIds.push(id);
    this.#lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.#lons.push(Math.round(lon * UNITS_PER_DEGREE));
    return this.#lats.length - 1;
  }

  /** Returns the way's row. */
  addWay(id, nodeIds) {
    this.#wayIds.push(id);
    for (const nodeId of nodeIds) {
      const row = this.#nodeIds.isSorted ? this.#nodeIds.findRow(nodeId) : MISSING_ROW;
      if (row === MISSING_ROW) {
        this.#unresolvedIndexes.push(this.#wayNodeRows.length);
        this.#unresolvedIds.push(nodeId);
      }
      this.#wayNodeRows.push(row);
    }
    this.#wayIsClosed.push(nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1) ? 1 : 0);
    this.#wayEnds.push(this.#wayNodeRows.length);
    return this.#wayEnds.length - 1;
  }

  /** Call once after the last element: in an unsorted file, a way can precede its nodes. */
  resolveWayNodes() {
    for (let index = 0; index < this.#unresolvedIds.length; index++) {
      const row = this.#nodeIds.findRow(this.#unresolvedIds.get(index));
      this.#wayNodeRows.set(this.#unresolvedIndexes.get(index), row);
    }
  }

  findNodeRow(id) {
    return this.#nodeIds.findRow(id);
  }

  findWayRow(id) {
    return this.#wayIds.findRow(id);
  }

  getPosition(nodeRow) {
    return {
      lat: this.#lats.get(nodeRow) / UNITS_PER_DEGREE,
      lon: this.#lons.get(nodeRow) / UNITS_PER_DEGREE,
    };
  }

  isClosed(wayRow) {
    return this.#wayIsClosed.get(wayRow) === 1;
  }

  /** The result can contain MISSING_ROW. */
  listNodeRows(wayRow) {
    const end = this.#wayEnds.get(wayRow);
    const nodeRows = [];
    for (let index = wayRow === 0 ? 0 : this.#wayEnds.get(wayRow - 1); index < end; index++)
      nodeRows.push(this.#wayNodeRows.get(index));
    return nodeRows;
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
    let south = Infinity;
    let west = Infinity;
    let north = -Infinity;
    let east = -Infinity;
    for (const row of this.listNodeRows(wayRow)) {
      if (row === MISSING_ROW) continue;
      const { lat, lon } = this.getPosition(row);
      if (lat < south) south = lat;
      if (lat > north) north = lat;
      if (lon < west) west = lon;
      if (lon > east) east = lon;
    }
    return south === Infinity ? undefined : { south, west, north, east };
  }
}
