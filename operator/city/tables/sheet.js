// The sheet of doubtful matches, which the operator fills in and passes to --table-matches.

import { z } from 'zod';
import { csvText, readCsv } from '../../csv.js';
import { osmUrl, parseOsmRef } from '../osm/reference.js';
import { shortened } from '../stories/text.js';

const EXCERPT_LENGTH = 300;

const sheetRowSchema = z.object({
  rowId: z.string().regex(/^row-[0-9a-f]{16}$/, 'must stay as the import wrote it'),
  osmRef: z.string().transform(parseOsmRef).pipe(z.string('write it like way/123')),
  decision: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['yes', 'no'], 'write yes or no'))
    .optional(),
});

/** Returns the decided lines of the sheets at `paths` as `{ rowId, osmRef, decision }`. */
export async function readDecisions(paths, encoding) {
  const sheets = await Promise.all(
    paths.map((path) => readCsv(path, sheetRowSchema, { encoding })),
  );
  return sheets
    .flatMap(({ rows }) => rows.map(({ values }) => values))
    .filter(({ decision }) => decision);
}

export function formatSheet(doubtfulMatches) {
  const lines = doubtfulMatches.map(({ row, candidate, distanceM, doubt }) => ({
    decision: '',
    rowName: row.name,
    placeName: candidate.name,
    doubt,
    distanceM: Math.round(distanceM),
    text: shortened(row.text, EXCERPT_LENGTH),
    map: osmUrl(candidate.osmRef),
    osmRef: candidate.osmRef,
    rowId: row.id,
  }));
  return csvText(Object.keys(lines[0]), lines);
}
