import { Column } from './columns.js';
import { indexRows } from './rowIndex.js';

const TYPES = ['node', 'way', 'relation'];

class Feature {
  constructor(type, id, picked, details) {
    this.type = type;
    this.id = id;
    this.picked = picked;
    /** `{ members, relationType, centre }`, where the element has any of them. */
    this.details = details;
  }

  get osmRef() {
    return `${this.type}/${this.id}`;
  }
}

/** The picked elements of a file. They are kept in columns, because every building can be one. */
export class FeatureStore {
  /** The nodes that are features or members of one. */
  nodeIds = [];
  #types = new Column(Uint8Array);
  #ids = new Column(Float64Array);
  #picks = [];
  #detailsByRow = new Map();
  #lastIds = { node: -Infinity, way: -Infinity, relation: -Infinity };
  #mayHaveDuplicates = false;

  addFeature(type, id, picked, details) {
    this.#mayHaveDuplicates ||= id <= this.#lastIds[type];
    this.#lastIds[type] = id;
    if (details) this.#detailsByRow.set(this.#picks.length, details);
    this.#types.push(TYPES.indexOf(type));
    this.#ids.push(id);
    this.#picks.push(picked);
    if (type === 'node') this.nodeIds.push(id);
    details?.members?.forEach((member) => member.type === 'node' && this.nodeIds.push(member.ref));
  }

  #getFeature(row) {
    const type = TYPES[this.#types.get(row)];
    return new Feature(type, this.#ids.get(row), this.#picks[row], this.#detailsByRow.get(row));
  }

  /** Keeps only the last of each element that the file repeats. */
  removeDuplicates() {
    if (!this.#mayHaveDuplicates) return;
    const laterRefs = new Set();
    for (let row = this.#picks.length - 1; row >= 0; row--) {
      const { osmRef } = this.#getFeature(row);
      if (laterRefs.has(osmRef)) this.#picks[row] = null;
      laterRefs.add(osmRef);
    }
  }

  /** Yields `{ osmRef, picked }` for each feature whose `picked` passes `predicate`. */
  *iterateFeatures(predicate) {
    for (let row = 0; row < this.#picks.length; row++) {
      if (this.#picks[row] && predicate(this.#picks[row])) yield this.#getFeature(row);
    }
  }

  /** Returns a function that finds the features that pass `predicate` and overlap given bounds. */
  indexFeatures(predicate, getBounds) {
    const rows = new Int32Array(this.#picks.length)
      .map((_, row) => row)
      .filter((row) => this.#picks[row] && predicate(this.#picks[row]));
    const getFeature = (item) => this.#getFeature(rows[item]);
    const findItems = indexRows(rows.length, (item) => getBounds(getFeature(item)));
    return (bounds) => findItems(bounds).map(getFeature);
  }
}
