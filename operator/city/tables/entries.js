// An entry is the stored result of one table row, which later imports apply without the table.
// functions/records/placeEdits.js has its shape. `ref` is the matched object, or `table/<hash>` for
// a new place. Every import loads this module, so it imports no table reader.

import { boundsOf, centreOf, holds, overlaps } from '../../../functions/game/geo.js';
import { groupBy } from '../../../functions/game/groupBy.js';
import { isTableRef } from '../osm/reference.js';
import { PAST_THE_EDGE_M } from '../places/exclusions.js';
import { widen } from '../places/geometry.js';

const INDEX_KEY = 'tables:index';
// Entries are stored by grid cell, which keeps each record far below Firestore's size limit.
const CELLS_PER_DEGREE = 200;
const UNDECLARED_MARGIN_M = 1000;

const getCell = ({ lat, lon }) =>
  [lat, lon].map((angle) => Math.floor(angle * CELLS_PER_DEGREE)).join();
const getCellKey = (cell) => `tables:${cell}`;

function getCellBounds(cell) {
  const [south, west] = cell.split(',').map((index) => index / CELLS_PER_DEGREE);
  return { south, west, north: south + 1 / CELLS_PER_DEGREE, east: west + 1 / CELLS_PER_DEGREE };
}

/** Returns the bounds outside which a table row does not belong to the extract. */
export function getExtent(candidates, declaredBounds) {
  const centres = candidates.filter(({ bounds }) => bounds).map(({ bounds }) => centreOf(bounds));
  if (centres.length === 0) return declaredBounds;
  const isDeclaredValid = declaredBounds && centres.some((centre) => holds(declaredBounds, centre));
  return isDeclaredValid
    ? widen(declaredBounds, PAST_THE_EDGE_M)
    : boundsOf(centres, UNDECLARED_MARGIN_M);
}

const listCells = (get, extent) =>
  (get(INDEX_KEY)?.cells ?? []).filter((cell) => overlaps(getCellBounds(cell), extent));

const listEntries = (get, cell) => get(getCellKey(cell))?.entries ?? [];

export const loadEntries = (library, extent) =>
  library.consult((get) =>
    listCells(get, extent)
      .flatMap((cell) => listEntries(get, cell))
      .filter(({ position }) => holds(extent, position)),
  );

/** Replaces the stored entries inside `extent` with `entries`. */
export async function saveEntries(library, extent, entries) {
  const entriesByCell = groupBy(entries, ({ position }) => getCell(position));
  const records = await library.consult((get) => {
    const changedCells = [...new Set([...listCells(get, extent), ...entriesByCell.keys()])];
    const cellRecords = changedCells.map((cell) => {
      const outsideEntries = listEntries(get, cell).filter(
        ({ position }) => !holds(extent, position),
      );
      return [
        getCellKey(cell),
        { entries: [...outsideEntries, ...(entriesByCell.get(cell) ?? [])] },
      ];
    });
    const cells = [...new Set([...(get(INDEX_KEY)?.cells ?? []), ...changedCells])];
    return [...cellRecords, [INDEX_KEY, { cells }]];
  });
  for (const [key, record] of records) library.fresh.set(key, record);
}

export const createTableCandidate = ({ ref, position, place, tags }) => ({
  ...place,
  osmRef: ref,
  tags: { ...tags, ...place.tags },
  shape: { parts: [[position]], isArea: false },
  bounds: boundsOf([position]),
});

/** Orders the entries of one place: the best evidence first, then the longest history. */
const compareEntries = (a, b) =>
  b.score - a.score || b.textLength - a.textLength || a.position.lat - b.position.lat;

/** Ranks new places against each other: by history, then by article, then by length of text. */
const getWorth = ({ story, textLength, tags }) =>
  (story ? 4 + textLength / 1000 : 0) + (tags.wikipedia ? 2 : 0);

/** Returns `candidates` with their `tableEntries`, and a candidate for each new place. */
export function applyEntries(candidates, entries) {
  const candidatesByRef = new Map(candidates.map((candidate) => [candidate.osmRef, candidate]));
  for (const [ref, tableEntries] of groupBy(
    entries.toSorted(compareEntries),
    (entry) => entry.ref,
  )) {
    const mapped = candidatesByRef.get(ref);
    const entry = tableEntries.find(({ place }) => place);
    if (mapped?.category && mapped.name) {
      candidatesByRef.set(ref, { ...mapped, tableEntries });
    } else if (entry && (mapped || isTableRef(ref))) {
      const candidate = mapped ?? createTableCandidate(entry);
      candidatesByRef.set(ref, {
        ...candidate,
        name: candidate.name || entry.place.name,
        category: candidate.category ?? entry.place.category,
        worth: getWorth(entry),
        isFromTable: true,
        tableEntries,
      });
    }
  }
  return [...candidatesByRef.values()];
}

/** Returns a selected place with the tags, former references and stories of its entries. */
export function addEntryData(place) {
  if (place.tableEntries.length === 0) return place;
  const entries = place.tableEntries.toSorted(compareEntries);
  const formerRefs = entries.flatMap(({ formerRef }) => formerRef ?? []);
  return {
    ...place,
    tags: Object.assign({}, ...entries.map(({ tags }) => tags).reverse(), place.tags),
    mergedRefs: [...new Set([...place.mergedRefs, ...formerRefs])],
    tableStories: entries.flatMap(({ story }) => story ?? []),
  };
}

/** Returns the credit of the table that gave a selected `place` its tag `key`, if one did. */
export const findTagCredit = ({ tags, tableEntries }, key) =>
  tableEntries?.find((entry) => key in entry.tags && entry.tags[key] === tags[key])?.credit;

export const countTablePlaces = (places) => ({
  matchedCount: places.filter((place) => !place.isFromTable && place.tableEntries.length > 0)
    .length,
  addedCount: places.filter(({ isFromTable }) => isFromTable).length,
});
