import { holds } from '../../../functions/game/geo.js';
import { InputError } from '../../InputError.js';
import { saveEntries } from './entries.js';
import { createNotabilityRules, markPlaceholders } from './notability.js';
import { parseRow } from './parseRow.js';
import { readTables } from './readTables.js';
import { resolveRows } from './resolveRows.js';
import { formatSheet, readDecisions } from './sheet.js';

const getDecisionKey = (rowId) => `match:${rowId}`;

/** Returns the rows of `table` inside `extent`. A notable row has the `place` that it deserves. */
function listRows(table, extent) {
  const rows = markPlaceholders(table.records)
    .filter(({ position }) => holds(extent, position))
    .map((record) => parseRow(record, table));
  const isSwapped = ({ position }) => holds(extent, { lat: position.lon, lon: position.lat });
  if (rows.length === 0 && table.records.some(isSwapped)) {
    throw new InputError(
      `${table.path} has latitude and longitude swapped. Correct the file, or use --table-columns.`,
    );
  }
  const { hasOwnArticle, describePlace } = createNotabilityRules(table, rows);
  return rows.map((row) => ({
    ...row,
    place: describePlace(row),
    tags: {
      ...row.tags,
      ...(hasOwnArticle(row) && { wikipedia: `${row.article.wiki}:${row.article.title}` }),
    },
  }));
}

/** Returns the stored decisions of each row with `decisions` applied, and stores those. */
async function mergeDecisions(library, rows, decisions) {
  const rowIds = [...rows.map(({ id }) => id), ...decisions.map(({ rowId }) => rowId)];
  const decisionsByRow = await library.consult(
    (get) => new Map(rowIds.map((id) => [id, get(getDecisionKey(id))])),
  );
  for (const { rowId, osmRef, decision } of decisions) {
    decisionsByRow.set(rowId, { ...decisionsByRow.get(rowId), [osmRef]: decision });
    library.fresh.set(getDecisionKey(rowId), decisionsByRow.get(rowId));
  }
  return decisionsByRow;
}

/**
 * Reads and validates the files of the --table options. Returns a function that matches their rows
 * to an extract and resolves to `{ entries, warnings, report }`.
 */
export async function openTables({ matches = [], ...options }) {
  const tables = await readTables(options);
  const decisions = await readDecisions(matches, options.encoding);

  return async function matchTables({ candidates, extent, storedEntries, library }) {
    // Sorted, so that the result does not depend on the order of rows and files.
    const rows = tables
      .flatMap((table) => listRows(table, extent))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const decisionsByRow = await mergeDecisions(library, rows, decisions);
    const result = resolveRows(rows, { candidates, storedEntries, decisionsByRow });

    const isReplaced = ({ tableId }) => tables.some(({ id }) => id === tableId);
    const entries = [...result.entries, ...storedEntries.filter((entry) => !isReplaced(entry))];
    await saveEntries(library, extent, entries);

    const unusedTables = tables.filter((table) => !rows.some((row) => row.table === table));
    return {
      entries,
      warnings: [
        ...tables.flatMap(({ warnings }) => warnings),
        ...unusedTables.map(({ path }) => `${path}: no row lies inside the extract.`),
      ],
      report: {
        rowCount: tables.reduce((sum, { records }) => sum + records.length, 0),
        insideCount: rows.length,
        doubtfulCount: result.doubtfulMatches.length,
        sheet: result.doubtfulMatches.length > 0 ? formatSheet(result.doubtfulMatches) : null,
      },
    };
  };
}
