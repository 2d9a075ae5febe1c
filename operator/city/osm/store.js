// A city has millions of nodes, so they are kept in typed arrays and not as objects.

const UNITS_PER_DEGREE = 1e7;

class Column {
  length = 0;

  constructor(Type) {
    this.values = new Type(1024);
  }

  push(value) {
    if (this.length === this.values.length) {
      const larger = new this.values.constructor(this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }
}

class Ids extends Column {
  #isSorted = true;
  #order;

  push(id) {
    if (this.length > 0 && id < this.values[this.length - 1]) this.#isSorted = false;
    super.push(id);
  }

  /** The row of an id, or -1. Asked only once every id is in. */
  rowOf(id) {
    const { values, length } = this;
    if (!this.#isSorted) {
      this.#order ??= new Uint32Array(length)
        .map((_, row) => row)
        .sort((a, b) => values[a] - values[b]);
    }
    let low = 0;
    let high = length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const row = this.#order ? this.#order[middle] : middle;
      if (values[row] === id) return row;
      if (values[row] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }
}

/** Where every node of a file lies, and which nodes every way has. */
export class GeometryStore {
  #nodeIds = new Ids(Float64Array);
  #lats = new Column(Int32Array);
  #lons = new Column(Int32Array);
  #wayIds = new Ids(Float64Array);
  #wayEnds = new Column(Uint32Array);
  #wayNodes = new Column(Float64Array);

  addNode({ id, lat, lon }) {
    this.#nodeIds.push(id);
    this.#lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.#lons.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  addWay({ id, refs }) {
    this.#wayIds.push(id);
    for (const ref of refs) this.#wayNodes.push(ref);
    this.#wayEnds.push(this.#wayNodes.length);
  }

  positionOf(nodeId) {
    const row = this.#nodeIds.rowOf(nodeId);
    if (row < 0) return undefined;
    return {
      lat: this.#lats.values[row] / UNITS_PER_DEGREE,
      lon: this.#lons.values[row] / UNITS_PER_DEGREE,
    };
  }

  /** A way's positions, without the nodes that the extract's edge cut away. */
  lineOf(wayId) {
    const row = this.#wayIds.rowOf(wayId);
    if (row < 0) return [];
    const ends = this.#wayEnds.values;
    const line = [];
    for (let at = row === 0 ? 0 : ends[row - 1]; at < ends[row]; at++) {
      const position = this.positionOf(this.#wayNodes.values[at]);
      if (position) line.push(position);
    }
    return line;
  }
}
