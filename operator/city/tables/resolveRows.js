import { distanceM } from '../../../functions/game/geo.js';
import { groupBy } from '../../../functions/game/groupBy.js';
import { getNameKey } from '../../../functions/game/text.js';
import { isTableRef } from '../osm/reference.js';
import { SAME_PLACE_WITHIN_M } from '../places/merge.js';
import { createTableCandidate } from './entries.js';
import { createMatcher } from './matching.js';
import { hashValues } from './parseRow.js';

const OPERATOR_SCORE = 100;

const isPlace = ({ category, name }) => Boolean(category && name);
const findCertain = (matches) => matches.find(({ doubt }) => !doubt);

/** Returns a function that finds the `table/` reference that a row had in an earlier import. */
function createFormerRefFinder(storedEntries) {
  const entries = storedEntries
    .map((entry) => ({ ...entry, ref: entry.formerRef ?? entry.ref }))
    .filter(({ ref, place }) => isTableRef(ref) && place);
  const listMatches = createMatcher(entries.map(createTableCandidate));
  const getPositionKey = ({ position }) => `${position.lat},${position.lon}`;
  const entriesByPosition = groupBy(entries, getPositionKey);
  // A renamed row keeps its position and text. `completeOpening` may have changed the first letter.
  const findRenamedEntry = (row) =>
    entriesByPosition
      .get(getPositionKey(row))
      ?.find(({ story }) => row.history && story?.history.endsWith(row.text.slice(1)));
  return (row) =>
    findCertain(listMatches({ ...row, name: row.place?.name ?? row.name }))?.candidate.osmRef ??
    findRenamedEntry(row)?.ref;
}

/** Returns a function that derives a reference which survives edits of a row's text and position. */
function createRefGenerator(storedEntries) {
  const positionsByRef = new Map(
    storedEntries.map(({ ref, formerRef, position }) => [formerRef ?? ref, position]),
  );
  return function generateRef({ id, place, position }) {
    const ref = `table/${hashValues(getNameKey(place.name), position.lat.toFixed(1), position.lon.toFixed(1))}`;
    if (!positionsByRef.has(ref)) positionsByRef.set(ref, position);
    const isNamesake = distanceM(positionsByRef.get(ref), position) > SAME_PLACE_WITHIN_M;
    return isNamesake ? `table/${hashValues(id)}` : ref;
  };
}

function createEntry({ table, position, text, history, url, tags, place }, fields) {
  const { source, licence } = table.credit;
  return {
    tableId: table.id,
    position,
    tags,
    textLength: history ? text.length : 0,
    credit: { source, sourceUrl: url, licence },
    ...(history && { story: { history, sourceUrl: url, ...table.credit } }),
    ...(place && { place }),
    ...fields,
  };
}

/**
 * Decides for each row whether it describes one of `candidates`, a new place or neither.
 * `decisionsByRow` maps a row's id to `{ [osmRef]: 'yes' | 'no' }`.
 * Returns `{ entries, doubtfulMatches }`.
 */
export function resolveRows(rows, { candidates, storedEntries, decisionsByRow }) {
  const candidatesByRef = new Map(candidates.map((candidate) => [candidate.osmRef, candidate]));
  const listMatches = createMatcher(candidates.filter(({ bounds }) => bounds));
  const findFormerRef = createFormerRefFinder(storedEntries);
  const generateRef = createRefGenerator(storedEntries);

  function listAllowedMatches(row) {
    const decisions = decisionsByRow.get(row.id) ?? {};
    const acceptedRef =
      Object.keys(decisions).find((ref) => decisions[ref] === 'yes') ?? row.osmRef;
    const candidate = candidatesByRef.get(acceptedRef);
    if (candidate) return [{ candidate, score: OPERATOR_SCORE }];
    return listMatches(row).map((match) =>
      decisions[match.candidate.osmRef] === 'no' ? { ...match, doubt: 'rejected' } : match,
    );
  }

  const matchesByRow = new Map(rows.map((row) => [row, listAllowedMatches(row)]));
  const candidatesWithStory = new Set(
    rows.filter((row) => row.history).map((row) => findCertain(matchesByRow.get(row))?.candidate),
  );
  const isOpen = ({ candidate, doubt }) =>
    doubt !== 'rejected' && isPlace(candidate) && !candidatesWithStory.has(candidate);

  const entries = [];
  const doubtfulMatches = [];
  for (const [row, matches] of matchesByRow) {
    const match = findCertain(matches);
    const formerRef = findFormerRef(row);
    if (match) {
      const { candidate, score } = match;
      entries.push(
        createEntry(row, { ref: candidate.osmRef, score, ...(formerRef && { formerRef }) }),
      );
      continue;
    }
    const openMatches = row.history || row.place ? matches.filter(isOpen) : [];
    doubtfulMatches.push(...openMatches.map((openMatch) => ({ ...openMatch, row })));
    // A doubtful row could duplicate a place, so it waits for the operator unless it is published.
    if (row.place && (openMatches.length === 0 || formerRef)) {
      const place = {
        ...row.place,
        distinctRefs: matches.map(({ candidate }) => candidate.osmRef),
      };
      entries.push(createEntry(row, { ref: formerRef ?? generateRef(row), score: 0, place }));
    } else if (formerRef) {
      entries.push(createEntry(row, { ref: formerRef, score: 0 }));
    }
  }
  return { entries, doubtfulMatches };
}
