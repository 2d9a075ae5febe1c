import { z } from 'zod';
import { CATEGORIES } from '../../../functions/game/rules.js';
import { getNameKey } from '../../../functions/game/text.js';
import { csvText, readCsv } from '../../csv.js';
import { InputError } from '../../InputError.js';
import { oneLine } from '../../textFile.js';
import { getMapUrl, parsePlaceRef } from '../osm/reference.js';
import { TEXT_FIELDS } from './editRecord.js';
import { paragraphs } from './text.js';

/** In a cell, takes back what an earlier file said. An empty cell changes nothing. */
const FORGET = '-';

export const MAX_NAME_LENGTH = 120;
export const MAX_HISTORY_LENGTH = 4000;

const atMost = (length) => z.string().max(length, `is longer than ${length} characters`);
const line = (length) => z.string().transform(oneLine).pipe(atMost(length));
const cell = (schema) =>
  z.preprocess((text) => (text === FORGET ? null : text), schema.nullish()).optional();

/** Parses a language tag into its primary subtag, which is what the phone selects texts by. */
const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2,3}([-_][a-z0-9]{2,8})*$/, 'use a code such as en or de')
  .transform((tag) => tag.split(/[-_]/)[0]);

const listSchema = z.string().transform((text) =>
  text
    .split(/[|\r\n]/)
    .map(oneLine)
    .filter(Boolean),
);

export const rowSchema = z.object({
  osmRef: z
    .string()
    .transform(oneLine)
    .transform(parsePlaceRef)
    .pipe(z.string('write it like way/123')),
  name: cell(line(MAX_NAME_LENGTH)),
  category: cell(
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(CATEGORIES, `use one of ${CATEGORIES.join(', ')}`)),
  ),
  history: cell(z.string().transform(paragraphs).pipe(atMost(MAX_HISTORY_LENGTH))),
  facts: cell(listSchema.pipe(z.array(atMost(400)).max(10, 'holds more than 10 facts'))),
  source: cell(line(200)),
  sourceUrl: cell(line(1000).pipe(z.httpUrl('write an address that starts with https://'))),
  licence: cell(line(100)),
  language: cell(languageSchema),
  quiet: cell(z.stringbool({ error: 'write yes or no' })),
  collections: cell(listSchema.pipe(z.array(atMost(60)).max(5, 'holds more than 5 collections'))),
});

const ALIASES = {
  osm: 'osmRef',
  osmId: 'osmRef',
  osmReference: 'osmRef',
  story: 'history',
  license: 'licence',
  collection: 'collections',
};
const FOR_READING = ['currentName', 'currentCategory', 'map'];

/** The operator's CSV as `{ rows: [{ osmRef, changes, where }], warnings }`. */
export async function readEdits(path, encoding) {
  const table = await readCsv(path, rowSchema, { aliases: ALIASES, encoding });
  const said = new Map();
  const rows = table.rows.map(({ row, values: { osmRef, ...changes } }) => {
    const { language, ...fields } = changes;
    for (const [field, value] of Object.entries(fields)) {
      const isText = TEXT_FIELDS.includes(field);
      const key = [osmRef, field, isText ? language : ''].join();
      const earlier = said.get(key);
      if (earlier && String(earlier.value) !== String(value)) {
        const remedy = isText ? 'Keep one, or give each its own language' : 'Keep one';
        throw new InputError(
          `${path}, rows ${earlier.row} and ${row} differ in the ${field} of ${osmRef}. ${remedy}.`,
        );
      }
      said.set(key, { row, value });
    }
    return { osmRef, changes, where: `${path}, row ${row}` };
  });
  return {
    // A row without a language replaces all languages, so it is applied before the others.
    rows: rows
      .filter(({ changes }) => Object.keys(changes).some((field) => field !== 'language'))
      .sort((a, b) => Boolean(a.changes.language) - Boolean(b.changes.language)),
    warnings: table.unknownColumns
      .filter((heading) => !FOR_READING.map(getNameKey).includes(getNameKey(heading)))
      .map((heading) => `${path}: the column "${heading}" is unknown and was not read.`),
  };
}

/** A CSV for the operator to fill in and hand back. */
export function editsTemplate(places) {
  const [key, ...toFillIn] = Object.keys(rowSchema.shape);
  return csvText(
    [key, ...FOR_READING, ...toFillIn],
    places.map(({ osmRef, name, category, lat, lon }) => ({
      osmRef,
      currentName: name,
      currentCategory: category,
      map: getMapUrl({ osmRef, lat, lon }),
    })),
  );
}
