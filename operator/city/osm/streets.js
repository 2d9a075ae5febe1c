import { getBlockedAccess, getHighwayAccess } from './access.js';
import { Column, restoreColumns } from './columns.js';
import { indexRows } from './rowIndex.js';
import { Geometry, MISSING_ROW } from './store.js';

const KINDS = [undefined, 'main', 'street', 'service', 'path', 'sidewalk', 'square'];

/** Returns undefined for a highway that a map of the surface does not show. */
function getStreetKind({ highway, tunnel, indoor, area, footway }) {
  if (tunnel === 'yes' || indoor === 'yes') return undefined;
  if (area === 'yes') return 'square';
  if (footway === 'sidewalk' || footway === 'crossing') return 'sidewalk';
  if (/^(footway|path|cycleway|steps|track|bridleway)$/.test(highway)) return 'path';
  if (/^(residential|unclassified|living_street|pedestrian|road)$/.test(highway)) return 'street';
  if (/^(motorway|trunk|primary|secondary|tertiary)/.test(highway)) return 'main';
  return highway === 'service' ? 'service' : undefined;
}

/** The highways and barriers of a file. Add them, then call `attachGeometry`. */
export class StreetStore {
  /** Maps the row of a node to the ACCESS flags that it blocks. */
  barriers;
  geometry;
  #barriersById = new Map();
  #wayRows = new Column(Int32Array);
  #accessFlags = new Column(Uint8Array);
  #kinds = new Column(Uint8Array);
  #areas = [];
  #resolvedAreas;
  #findItems;

  get wayCount() {
    return this.#wayRows.length;
  }

  /** What another thread needs for `fromMessage`. */
  toMessage() {
    return {
      geometryColumns: this.geometry.columns,
      wayColumns: { wayRows: this.#wayRows, accessFlags: this.#accessFlags },
      barriers: this.barriers,
      areas: this.listOpenAreas(),
    };
  }

  /** Returns a read-only store of the open ways and areas. */
  static fromMessage({ geometryColumns, wayColumns, barriers, areas }) {
    const streets = new StreetStore();
    streets.geometry = new Geometry(restoreColumns(geometryColumns));
    const { wayRows, accessFlags } = restoreColumns(wayColumns);
    streets.#wayRows = wayRows;
    streets.#accessFlags = accessFlags;
    streets.#resolvedAreas = areas;
    streets.barriers = barriers;
    return streets;
  }

  addBarrier(nodeId, tags) {
    const blockedAccess = getBlockedAccess(tags);
    if (blockedAccess) this.#barriersById.set(nodeId, blockedAccess);
  }

  addWay(wayRow, tags) {
    this.#wayRows.push(wayRow);
    this.#accessFlags.push(getHighwayAccess(tags));
    this.#kinds.push(KINDS.indexOf(getStreetKind(tags)));
  }

  /** Adds an open area, such as a square, whose outer and inner rings consist of `wayIds`. */
  addArea(wayIds, tags) {
    const access = getHighwayAccess(tags);
    if (access) this.#areas.push({ wayIds, access, isRelation: tags.type === 'multipolygon' });
  }

  /** Call once after the last element, with the file's GeometryStore. */
  attachGeometry(geometry) {
    this.geometry = geometry;
    this.barriers = new Map(
      Array.from(this.#barriersById, ([id, access]) => [geometry.findNodeRow(id), access]),
    );
    this.#areas = this.#areas.filter(
      ({ wayIds, isRelation }) => isRelation || geometry.isClosed(geometry.findWayRow(wayIds[0])),
    );
  }

  /** Calls `visit(nodeRows, access)` for each way that is open on foot or by bike. */
  forEachOpenWay(visit) {
    for (let index = 0; index < this.#wayRows.length; index++) {
      const access = this.#accessFlags.get(index);
      if (access) visit(this.geometry.listNodeRows(this.#wayRows.get(index)), access);
    }
    // The rings of a multipolygon have no tags of their own.
    for (const { lines, access, isRelation } of this.listOpenAreas()) {
      if (isRelation) lines.forEach((nodeRows) => visit(nodeRows, access));
    }
  }

  /** Returns `{ lines, access, isComplete }` for each open area. A line is a list of node rows. */
  listOpenAreas() {
    this.#resolvedAreas ??= this.#areas.map(({ wayIds, ...area }) => {
      const lines = wayIds
        .map((id) => this.geometry.findWayRow(id))
        .map((row) => (row === MISSING_ROW ? [MISSING_ROW] : this.geometry.listNodeRows(row)));
      return { ...area, lines, isComplete: !lines.some((line) => line.includes(MISSING_ROW)) };
    });
    return this.#resolvedAreas;
  }

  /** Returns `{ kind, positions }` for each street on the surface whose box overlaps the bounds. */
  findWithin(bounds, isWantedKind = Boolean) {
    this.#findItems ??= indexRows(this.wayCount, (item) =>
      this.geometry.getWayBounds(this.#wayRows.get(item)),
    );
    const streets = [];
    for (const item of this.#findItems(bounds)) {
      const kind = KINDS[this.#kinds.get(item)];
      if (!isWantedKind(kind)) continue;
      const positions = this.geometry.getLine(this.#wayRows.get(item));
      if (positions.length > 1) streets.push({ kind, positions });
    }
    return streets;
  }
}
