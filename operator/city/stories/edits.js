import { z } from 'zod';
import { CATEGORIES } from '../../../functions/game/rules.js';
import { csvText, readCsv } from '../../csv.js';
import { InputError } from '../../InputError.js';
import { oneLine } from '../../textFile.js';
import { osmUrl, parseOsmRef } from '../osm/reference.js';
import { nameKey } from '../places/names.js';
import { paragraphs } from './text.js';

/** In a cell, takes back what an earlier file said. An empty cell changes nothing. */
const FORGET = '-';

export const NO_STORY = { history: '', source: '', sourceUrl: '', licence: '', language: '' };

const atMost = (length) => z.string().max(length, `is longer than ${length} characters`);
const line = (length) => z.string().transform(oneLine).pipe(atMost(length));
const cell = (schema) =>
  z.preprocess((text) => (text === FORGET ? null : text), schema.nullish()).optional();

const rowSchema = z.object({
  osmRef: z
    .string()
    .transform(oneLine)
    .transform(parseOsmRef)
    .pipe(z.string('write it like way/123')),
  name: cell(line(120)),
  category: cell(
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(CATEGORIES, `use one of ${CATEGORIES.join(', ')}`)),
  ),
  history: cell(z.string().transform(paragraphs).pipe(atMost(4000))),
  facts: cell(
    z
      .string()
      .transform((text) =>
        text
          .split(/[|\r\n]/)
          .map(oneLine)
          .filter(Boolean),
      )
      .pipe(z.array(atMost(400)).max(10, 'holds more than 10 facts')),
  ),
  source: cell(line(200)),
  sourceUrl: cell(line(1000).pipe(z.httpUrl('write an address that starts with https://'))),
  licence: cell(line(100)),
  language: cell(
    z
      .string()
      .toLowerCase()
      .regex(/^[a-z]{2,3}(-[a-z0-9]{2,8})?$/, 'use a code such as en or de'),
  ),
});

const ALIASES = {
  osm: 'osmRef',
  osmId: 'osmRef',
  osmReference: 'osmRef',
  story: 'history',
  license: 'licence',
};
const FOR_READING = ['currentName', 'currentCategory', 'map'];

export const editKey = (osmRef) => `osm:${osmRef}`;

/** An edit after a row's `changes`, in which null forgets a field. A new text has its own credit. */
export function applyChanges(edit, changes) {
  const isNewText = 'history' in changes && changes.history !== edit.history;
  const kept = Object.entries(edit).filter(([field]) => !(isNewText && field in NO_STORY));
  const all = { ...Object.fromEntries(kept), ...changes };
  return Object.fromEntries(Object.entries(all).filter(([, value]) => value !== null));
}

/** The operator's CSV as `{ rows: [{ osmRef, changes, where }], warnings }`. */
export async function readEdits(path) {
  const table = await readCsv(path, rowSchema, ALIASES);
  const said = new Map();
  const rows = table.rows.map(({ row, values: { osmRef, ...changes } }) => {
    for (const [field, value] of Object.entries(changes)) {
      const earlier = said.get(`${osmRef} ${field}`);
      if (earlier && String(earlier.value) !== String(value)) {
        throw new InputError(
          `${path}, rows ${earlier.row} and ${row} differ in the ${field} of ${osmRef}. Keep one.`,
        );
      }
      said.set(`${osmRef} ${field}`, { row, value });
    }
    return { osmRef, changes, where: `${path}, row ${row}` };
  });
  return {
    rows: rows.filter(({ changes }) => Object.keys(changes).length > 0),
    warnings: table.unknownColumns
      .filter((heading) => !FOR_READING.map(nameKey).includes(nameKey(heading)))
      .map((heading) => `${path}: the column "${heading}" is unknown and was not read.`),
  };
}

/** A CSV for the operator to fill in and hand back. */
export function editsTemplate(places) {
  const [key, ...toFillIn] = Object.keys(rowSchema.shape);
  return csvText(
    [key, ...FOR_READING, ...toFillIn],
    places.map(({ osmRef, name, category }) => ({
      osmRef,
      currentName: name,
      currentCategory: category,
      map: osmUrl(osmRef),
    })),
  );
}
