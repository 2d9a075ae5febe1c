import { basename } from 'node:path';
import { getNameKey } from '../../../functions/game/text.js';
import { InputError } from '../../InputError.js';
import { oneLine } from '../../textFile.js';
import { rowSchema } from '../stories/edits.js';
import { parsePosition } from './position.js';
import { parseColumnMapping, readRecords } from './records.js';

function parseCredit(options) {
  const entries = ['source', 'licence', 'language'].map((field) => {
    const { data, error } = rowSchema.shape[field].safeParse(options[field]);
    if (error) throw new InputError(`--table-${field}: ${error.issues[0].message}.`);
    if (!data)
      throw new InputError(`--table needs --table-${field}, which is shown with each text.`);
    return [field, data];
  });
  return Object.fromEntries(entries);
}

function describeInvalidPosition(path, { row, fields: { lat, lon, position } }) {
  const text = oneLine([lat, lon, position].filter(Boolean).join(' ')).slice(0, 80);
  return text
    ? `${path}, row ${row}: "${text}" is not a latitude and longitude in degrees (WGS 84).`
    : `${path}, row ${row}: the position is empty.`;
}

async function readTable(path, credit, options) {
  const { headings, records } = await readRecords(path, { ...options, language: credit.language });
  if (records.length === 0) throw new InputError(`${path} has no rows.`);
  const parsedRecords = records.map((record) => ({
    ...record,
    position: parsePosition(record.fields),
  }));
  const invalidRecords = parsedRecords.filter(({ position }) => !position);
  const problem = invalidRecords.length > 0 && describeInvalidPosition(path, invalidRecords[0]);
  if (invalidRecords.length === records.length) throw new InputError(problem);
  return {
    id: [credit.source, credit.language, basename(path)].join('\n'),
    path,
    credit,
    headings,
    records: parsedRecords.filter(({ position }) => position),
    warnings: problem
      ? [`${problem} Rows skipped for their position: ${invalidRecords.length}.`]
      : [],
  };
}

/** Reads the files of --table. `options` also has `source`, `licence` and `language`. */
export async function readTables({ files, columns = [], encoding, ...options }) {
  const credit = parseCredit(options);
  const mapping = parseColumnMapping(columns);
  const tables = [];
  for (const path of files) tables.push(await readTable(path, credit, { mapping, encoding }));

  const headings = tables.flatMap((table) => table.headings);
  const keys = new Set(
    headings.flatMap((heading) => [heading, heading.split('.').at(-1)]).map(getNameKey),
  );
  for (const [field, heading] of Object.entries(mapping)) {
    if (!keys.has(getNameKey(heading))) {
      throw new InputError(`--table-columns ${field}=${heading}: no table has that heading.`);
    }
  }
  return tables;
}
