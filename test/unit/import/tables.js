import { placesFromFile } from '../../../operator/city/placesFromFile.js';
import { at, extract, saved } from './town.js';

export const CREDIT = { source: 'Town archive', licence: 'CC BY 4.0', language: 'en' };
export const TEXT = 'Built by the guild in 1712.';
export const LONG_TEXT = 'The guild built it in 1712 and rebuilt it after the flood. '
  .repeat(6)
  .trim();

export const createRow = (name, spot, fields) => ({
  name,
  ...at(spot),
  description: TEXT,
  ...fields,
});

export const createTableOptions = (rows, options) => ({
  files: [saved('list.json', rows)],
  ...CREDIT,
  ...options,
});

export const importRows = (elements, rows, options) =>
  placesFromFile(extract(elements), { tables: createTableOptions(rows, options) });

/** Returns a function like importRows that recalls the records of its earlier calls. */
export function createImporter() {
  const records = new Map();
  return async function importAgain(elements, rows, options) {
    const tables = rows && createTableOptions(rows, options);
    const result = await placesFromFile(extract(elements), { tables, recall: () => records });
    for (const [key, record] of result.records) records.set(key, record);
    return result;
  };
}
