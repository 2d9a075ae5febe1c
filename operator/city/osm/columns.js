// A city has millions of nodes, so they are kept in typed arrays and not as objects.

const CHUNK_BITS = 16;
const CHUNK_MASK = 2 ** CHUNK_BITS - 1;

/**
 * An append-only list of numbers. It grows by chunks, so that growing never copies it.
 * The chunks are shared memory, so that another thread gets it
 * without a copy too (see `restoreColumns`).
 */
export class Column {
  length = 0;
  chunks = [];
  #ArrayType;

  constructor(ArrayType) {
    this.#ArrayType = ArrayType;
  }

  get(row) {
    return this.chunks[row >>> CHUNK_BITS][row & CHUNK_MASK];
  }

  /** The values of one group, where the Column `ends` holds the row at which each group ends. */
  getGroup(ends, group) {
    const start = group === 0 ? 0 : ends.get(group - 1);
    const values = new Array(ends.get(group) - start);
    for (let index = 0; index < values.length; index++) values[index] = this.get(start + index);
    return values;
  }

  /** Returns a copy as one typed array, which is faster to read. */
  toArray() {
    const array = new this.#ArrayType(this.length);
    this.chunks.forEach((chunk, index) => {
      const start = index << CHUNK_BITS;
      array.set(chunk.subarray(0, this.length - start), start);
    });
    return array;
  }

  set(row, value) {
    this.chunks[row >>> CHUNK_BITS][row & CHUNK_MASK] = value;
  }

  push(value) {
    if ((this.length & CHUNK_MASK) === 0) {
      const byteCount = (CHUNK_MASK + 1) * this.#ArrayType.BYTES_PER_ELEMENT;
      this.chunks.push(new this.#ArrayType(new SharedArrayBuffer(byteCount)));
    }
    this.set(this.length++, value);
  }
}

/** Makes an object of Columns readable again after `postMessage`, which drops their methods. */
export const restoreColumns = (columns) =>
  Object.fromEntries(
    Object.entries(columns).map(([name, fields]) => [name, Object.assign(new Column(), fields)]),
  );

const ID_GROWTH_BYTES = 2 ** 20;
// Reserved address space, enough for 268 million ids.
const MAX_ID_BYTES = 2 ** 31;

/** A list of OpenStreetMap ids that can be searched. */
export class IdIndex {
  isSorted = true;
  #isStrictlyAscending = true;
  #ids = new Float64Array(new ArrayBuffer(0, { maxByteLength: MAX_ID_BYTES }));
  #count = 0;
  #lastId = -Infinity;
  #sortedRows;
  #lastFoundRow = 0;

  /** What another thread needs for `fromMessage`. Its `buffer` can be transferred. */
  toMessage() {
    return {
      buffer: this.#ids.buffer,
      count: this.#count,
      isSorted: this.isSorted,
      isStrictlyAscending: this.#isStrictlyAscending,
    };
  }

  /** Returns a read-only index. */
  static fromMessage({ buffer, count, isSorted, isStrictlyAscending }) {
    const index = new IdIndex();
    index.#ids = new Float64Array(buffer);
    index.#count = count;
    index.isSorted = isSorted;
    index.#isStrictlyAscending = isStrictlyAscending;
    return index;
  }

  push(id) {
    if (id < this.#lastId) this.isSorted = false;
    if (id <= this.#lastId) this.#isStrictlyAscending = false;
    this.#lastId = id;
    if (this.#count === this.#ids.length)
      this.#ids.buffer.resize(this.#ids.byteLength + ID_GROWTH_BYTES);
    this.#ids[this.#count++] = id;
  }

  /** Returns the memory to the system at once, which the garbage collector would not. */
  clear() {
    this.#ids.buffer.resize(0);
    this.#count = 0;
    this.#sortedRows = undefined;
  }

  #sortRows() {
    return new Uint32Array(this.#count)
      .map((_, row) => row)
      .sort((a, b) => this.#ids[a] - this.#ids[b] || a - b);
  }

  /** Returns the first row of `id`, or -1. Unless `isSorted`, call it only after the last `push`. */
  findRow(id) {
    const ids = this.#ids;
    const sortedRows = this.isSorted ? undefined : (this.#sortedRows ??= this.#sortRows());
    let low = 0;
    let high = this.#count - 1;
    // Consecutive lookups are mostly for near ids, and distinct sorted ids are at most as many rows
    // apart as they differ.
    if (this.#isStrictlyAscending && high >= 0) {
      if (ids[this.#lastFoundRow + 1] === id && this.#lastFoundRow < high)
        return ++this.#lastFoundRow;
      const difference = id - ids[this.#lastFoundRow];
      low = Math.max(low, this.#lastFoundRow + Math.min(difference, 0)) | 0;
      high = Math.min(high, this.#lastFoundRow + Math.max(difference, 0)) | 0;
    }
    while (low < high) {
      const middle = (low + high) >> 1;
      if (ids[sortedRows ? sortedRows[middle] : middle] < id) low = middle + 1;
      else high = middle;
    }
    const row = sortedRows ? sortedRows[low] : low;
    if (ids[row] !== id) return -1;
    this.#lastFoundRow = row;
    return row;
  }
}
