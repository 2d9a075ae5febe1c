// A city has millions of nodes, so they are kept in typed arrays and not as objects.

const CHUNK_BITS = 16;
const CHUNK_MASK = 2 ** CHUNK_BITS - 1;

/** An append-only list of numbers. It grows by chunks, so that growing never copies it. */
export class Column {
  length = 0;
  #chunks = [];
  #ArrayType;

  constructor(ArrayType) {
    this.#ArrayType = ArrayType;
  }

  get(row) {
    return this.#chunks[row >>> CHUNK_BITS][row & CHUNK_MASK];
  }

  set(row, value) {
    this.#chunks[row >>> CHUNK_BITS][row & CHUNK_MASK] = value;
  }

  push(value) {
    if ((this.length & CHUNK_MASK) === 0) this.#chunks.push(new this.#ArrayType(CHUNK_MASK + 1));
    this.set(this.length++, value);
  }
}

/** A list of OpenStreetMap ids that can be searched. */
export class IdIndex {
  isSorted = true;
  #ids = new Column(Float64Array);
  #lastId = -Infinity;
  #sortedRows;

  push(id) {
    if (id < this.#lastId) this.isSorted = false;
    this.#lastId = id;
    this.#ids.push(id);
  }

  /** Returns the first row of `id`, or -1. Unless `isSorted`, call it only after the last `push`. */
  findRow(id) {
    const ids = this.#ids;
    if (!this.isSorted) {
      this.#sortedRows ??= new Uint32Array(ids.length)
        .map((_, row) => row)
        .sort((a, b) => ids.get(a) - ids.get(b) || a - b);
    }
    const sortedRows = this.#sortedRows;
    let foundRow = -1;
    let low = 0;
    let high = ids.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const row = sortedRows ? sortedRows[middle] : middle;
      const middleId = ids.get(row);
      if (middleId === id) foundRow = row;
      if (middleId < id) low = middle + 1;
      else high = middle - 1;
    }
    return foundRow;
  }
}
