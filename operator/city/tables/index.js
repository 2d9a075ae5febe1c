import { applyEntries, getExtent, loadEntries } from './entries.js';

/**
 * Reads the files in `options`, if any. Returns a function that applies their rows, and the rows of
 * earlier imports, to an extract's candidates, and resolves to `{ candidates, warnings, report }`.
 */
export async function prepareTables(options) {
  const matchTables = options && (await (await import('./openTables.js')).openTables(options));

  return async function applyTables(candidates, declaredBounds, library) {
    const extent = getExtent(candidates, declaredBounds);
    if (!extent) return { candidates, warnings: [] };
    const storedEntries = await loadEntries(library, extent);
    const {
      entries = storedEntries,
      warnings = [],
      report,
    } = (await matchTables?.({ candidates, extent, storedEntries, library })) ?? {};
    return { candidates: applyEntries(candidates, entries), warnings, report };
  };
}
