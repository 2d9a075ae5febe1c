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

/** Returns the filled rows below `header`. Parsing stops as soon as they exceed `maxRowCount`. */
function parseRecords(path, text, { delimiter, headings, index }, maxRowCount) {
  const repeatsHeader = (cells) => headings.every((name, at) => textOf(name) === cells[at]);
  let row = 0;
  let filledRowCount = 0;

  function convertRecord(record) {
    row += 1;
    const cells = record.map(textOf);
    if (row <= index + 1 || !cells.some(Boolean) || repeatsHeader(cells)) return null;
    filledRowCount += 1;
    if (filledRowCount > maxRowCount) {
      throw new InputError(`${path} has too many rows. The limit is ${maxRowCount} a file.`);
    }
    return { row, cells };
  }

  try {
    return parse(text, { ...AS_SAVED, delimiter, on_record: convertRecord });
  } catch (error) {
    if (error instanceof InputError) throw error;
    const cause = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'a " is never closed' : error.message;
    throw new InputError(`${path}, row ${row + 1}: ${oneLine(cause)}.`);
  }
}

/** Empty cells count too: an unquoted delimiter shifts an empty last cell past the header. */
export function checkCellCount(cells, { headings, delimiter }, where) {
  if (
    cells.length > headings.length ||
    cells.findLastIndex(Boolean) > headings.findLastIndex(textOf)
  ) {
    throw new InputError(
      `${where} has more cells than the header. Put quotes around a text or number that holds ${JSON.stringify(delimiter)}, or remove the extra one.`,
    );
  }
}

const getFilledCells = (cells, columns) =>
  Object.fromEntries(
    columns.map((column, index) => [column, cells[index]]).filter((pair) => pair.every(Boolean)),
  );

/** In a row that omits its last cells, the cell count cannot reveal an unquoted 1,200. */
function checkSplitNumbers(cells, { headings, delimiter, columns }, schema, where) {
  if (delimiter !== ',' || cells.length === headings.length) return;
  for (let index = 0; index < cells.length - 1; index += 1) {
    const number = `${cells[index]},${cells[index + 1]}`;
    if (!/^\d{1,3},\d{3}$|^\d+,00$/.test(number)) continue;
    if (schema.safeParse(getFilledCells(cells.toSpliced(index, 2, number), columns)).success) {
      throw new InputError(
        `${where}: ${number} could be one number or two cells. Remove its comma, or give the row all ${headings.length} cells.`,
      );
    }
  }
}

/** An error names the column by its heading in the file. */
function parseValues(cells, { headings, columns }, schema, where) {
  const filled = getFilledCells(cells, columns);
  const { data, error } = schema.safeParse(filled);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const [column] = path;
  if (!column) throw new InputError(`${where}: ${message}.`);
  const heading = oneLine(headings[columns.indexOf(column)]);
  if (!filled[column]) throw new InputError(`${where}: ${heading} is empty.`);
  throw new InputError(
    `${where}, ${heading} "${oneLine(filled[column]).slice(0, 60)}": ${message}.`,
  );
}

/**
 * Returns `{ header, records: [{ row, cells }] }`, or undefined when no row near the top passes
 * `isHeader(headings)`. Of several, the header has the most headings that pass `isKnown(heading)`.
 */
export async function readCsvCells(path, { isKnown, isHeader, encoding, maxRowCount = Infinity }) {
  const text = await readText(path, LIMIT_MB, encoding);
  if (text.includes('\0')) {
    throw new InputError(`${path} is not a CSV file. In the spreadsheet, save it as CSV UTF-8.`);
  }
  const header = findHeader(text, isKnown, isHeader);
  return header && { header, records: parseRecords(path, text, header, maxRowCount) };
}

/**
 * Reads a table as spreadsheets save it. `schema` is a zod object with one key a column, which is
 * given trimmed text, or undefined for an empty cell. `aliases` maps other headings to columns.
 * Returns `{ rows: [{ row, values }], rowErrors: [{ row, message }], unknownColumns,
 * absentColumns }`, with rows numbered as a spreadsheet does. `rows` holds only the valid rows.
 */
export async function validateCsv(path, schema, { aliases = {}, encoding, maxRowCount } = {}) {
  const names = Object.keys(schema.shape);
  const spellings = [...names.map((name) => [name, name]), ...Object.entries(aliases)];
  const byHeading = new Map(spellings.map(([heading, name]) => [bare(heading), name]));
  const columnOf = (heading) => byHeading.get(bare(heading));
  const required = names.filter((name) => !schema.shape[name].safeParse(undefined).success);

  const isHeader = (headings) => required.every((name) => headings.map(columnOf).includes(name));
  const table = await readCsvCells(path, { isKnown: columnOf, isHeader, encoding, maxRowCount });
  if (!table) throw new InputError(`${path} needs a header row with: ${required.join(', ')}.`);
  const columns = table.header.headings.map(columnOf);
  const header = { ...table.header, columns };
  const twice = columns.find((column, at) => column && columns.indexOf(column) < at);
  if (twice)
    throw new InputError(
      `${path}, row ${header.index + 1}: two columns are ${oneLine(header.headings[columns.indexOf(twice)])}.`,
    );

  const rows = [];
  const rowErrors = [];
  for (const { row, cells } of table.records) {
    const where = `${path}, row ${row}`;
    try {
      checkCellCount(cells, header, where);
      checkSplitNumbers(cells, header, schema, where);
      rows.push({ row, values: parseValues(cells, header, schema, where) });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      rowErrors.push({ row, message: error.message });
    }
  }
  return {
    rows,
    rowErrors,
    unknownColumns: header.headings
      .filter((name) => !columnOf(name))
      .map(oneLine)
      .filter(Boolean),
    absentColumns: names.filter((name) => !columns.includes(name)),
  };
}

/** Returns the `rows` and `unknownColumns` of `validateCsv`, or throws for the first invalid row. */
export async function readCsv(path, schema, options) {
  const { rows, rowErrors, unknownColumns } = await validateCsv(path, schema, options);
  if (rowErrors.length > 0) throw new InputError(rowErrors[0].message);
  return { rows, unknownColumns };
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
