import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { InputError } from './InputError.js';
import { oneLine, readText } from './textFile.js';

const LIMIT_MB = 20;
const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 30;
const AS_SAVED = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const bare = (heading) => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

// An apostrophe in front is how a spreadsheet, and csvText, keep text from running as a formula.
const textOf = (cell) => cell.trim().replace(/^'(?=[=+\-@])/, '');

/** Of the rows near the top that pass `isHeader`, the one with the most known headings. */
function findHeader(text, isKnown, isHeader) {
  const rows = DELIMITERS.flatMap((delimiter) =>
    parse(text, { ...AS_SAVED, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true })
      .map((headings, index) => ({ delimiter, index, headings }))
      .filter(({ headings }) => isHeader(headings)),
  );
  const known = ({ headings }) => headings.filter(isKnown).length;
  return rows.sort((a, b) => known(b) - known(a) || a.index - b.index)[0];
}

function recordsOf(path, text, delimiter) {
  try {
    return parse(text, { ...AS_SAVED, delimiter });
  } catch (error) {
    const cause = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'a " is never closed' : error.message;
    throw new InputError(`${path}, row ${error.records + 1}: ${oneLine(cause)}.`);
  }
}

export function checkCellCount(cells, { headings, delimiter }, where) {
  if (cells.findLastIndex(Boolean) > headings.findLastIndex(textOf)) {
    throw new InputError(
      `${where} has more cells than the header. Put quotes around text that holds ${JSON.stringify(delimiter)}.`,
    );
  }
}

function valuesOf(cells, columns, schema, where) {
  const filled = Object.fromEntries(
    columns.map((column, index) => [column, cells[index]]).filter((pair) => pair.every(Boolean)),
  );
  const { data, error } = schema.safeParse(filled);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const [column] = path;
  if (!column) throw new InputError(`${where}: ${message}.`);
  if (!filled[column]) throw new InputError(`${where}: ${column} is empty.`);
  throw new InputError(
    `${where}, ${column} "${oneLine(filled[column]).slice(0, 60)}": ${message}.`,
  );
}

/**
 * Returns `{ header, records: [{ row, cells }] }`, or undefined when no row near the top passes
 * `isHeader(headings)`. Of several, the header has the most headings that pass `isKnown(heading)`.
 */
export async function readCsvCells(path, isKnown, isHeader) {
  const text = await readText(path, LIMIT_MB);
  if (text.includes('\0')) {
    throw new InputError(`${path} is not a CSV file. In the spreadsheet, save it as CSV.`);
  }
  const header = findHeader(text, isKnown, isHeader);
  if (!header) return undefined;

  const repeatsHeader = (cells) => header.headings.every((name, at) => textOf(name) === cells[at]);
  const records = recordsOf(path, text, header.delimiter)
    .map((record, index) => ({ row: index + 1, cells: record.map(textOf) }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some(Boolean) && !repeatsHeader(cells));
  return { header, records };
}

/**
 * Reads a table as spreadsheets save it. `schema` is a zod object with one key a column, which is
 * given trimmed text, or undefined for an empty cell. `aliases` maps other headings to columns.
 * Returns `{ rows: [{ row, values }], rowErrors: [{ row, message }], unknownColumns }`, with rows
 * numbered as a spreadsheet does. `rows` holds only the valid rows.
 */
export async function validateCsv(path, schema, aliases = {}) {
  const names = Object.keys(schema.shape);
  const spellings = [...names.map((name) => [name, name]), ...Object.entries(aliases)];
  const byHeading = new Map(spellings.map(([heading, name]) => [bare(heading), name]));
  const columnOf = (heading) => byHeading.get(bare(heading));
  const required = names.filter((name) => !schema.shape[name].safeParse(undefined).success);

  const isHeader = (headings) => required.every((name) => headings.map(columnOf).includes(name));
  const { header, records } = (await readCsvCells(path, columnOf, isHeader)) ?? {};
  if (!header) throw new InputError(`${path} needs a header row with: ${required.join(', ')}.`);
  const columns = header.headings.map(columnOf);
  const twice = columns.find((column, at) => column && columns.indexOf(column) < at);
  if (twice) throw new InputError(`${path}, row ${header.index + 1}: two columns are ${twice}.`);

  const rows = [];
  const rowErrors = [];
  for (const { row, cells } of records) {
    try {
      checkCellCount(cells, header, `${path}, row ${row}`);
      rows.push({ row, values: valuesOf(cells, columns, schema, `${path}, row ${row}`) });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      rowErrors.push({ row, message: error.message });
    }
  }
  const unknownColumns = header.headings.filter((name) => !columnOf(name)).map(oneLine);
  return { rows, rowErrors, unknownColumns: unknownColumns.filter(Boolean) };
}

/** Like `validateCsv`, but throws an InputError for the first invalid row. */
export async function readCsv(path, schema, aliases) {
  const { rowErrors, ...table } = await validateCsv(path, schema, aliases);
  if (rowErrors.length > 0) throw new InputError(rowErrors[0].message);
  return table;
}

/** A table that opens in a spreadsheet with its accents intact and no cell run as a formula. */
export const csvText = (columns, rows) =>
  stringify(rows, {
    columns,
    header: true,
    bom: true,
    escape_formulas: true,
    // A spreadsheet that splits at semicolons must not find the start of a cell inside a text.
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
  });
