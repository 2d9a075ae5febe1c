import { getNameKey } from '../../../functions/game/text.js';
import { checkCellCount, readCsvCells } from '../../csv.js';
import { InputError } from '../../InputError.js';
import { oneLine, readText } from '../../textFile.js';
import { parseReply } from '../savedReply.js';
import { formatGeometry, isGeometry } from './position.js';
import { HEADINGS_BY_FIELD, splitWords } from './vocabulary.js';

const LIMIT_MB = 100;
const MAX_NESTING_DEPTH = 3;
const MAX_LISTED_HEADINGS = 40;
const MIN_COLUMN_COUNT = 3;
const FIELDS = Object.keys(HEADINGS_BY_FIELD);

/** Parses the `field=heading` arguments of --table-columns into an object. */
export function parseColumnMapping(args) {
  const pairs = args.flatMap((arg) => arg.split(/,(?=\s*\w+=)/));
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, field, heading] = /^\s*(\w+)=(.+)$/.exec(pair) ?? [];
      if (FIELDS.includes(field)) return [field, heading];
      throw new InputError(
        `--table-columns ${oneLine(pair)}: write field=heading, with one of the fields ${FIELDS.join(', ')}.`,
      );
    }),
  );
}

/** Returns the normalized headings that each field accepts, in order of preference. */
function listAcceptedHeadings({ mapping, language }) {
  return FIELDS.map((field) => {
    const headings = splitWords(HEADINGS_BY_FIELD[field]).flatMap((word) => [
      word + language,
      word,
    ]);
    return [field, [mapping[field] ?? [], headings].flat().map(getNameKey)];
  });
}

/** Returns the index in `headings` of each field. A nested JSON key also matches by its last part. */
function findColumns(headings, acceptedHeadings) {
  const keys = headings.map((heading) => [heading, heading.split('.').at(-1)].map(getNameKey));
  const findIndexes = (accepted) =>
    [0, 1].map((part) => keys.findIndex((key) => key[part] === accepted));
  return Object.fromEntries(
    acceptedHeadings
      .map(([field, accepted]) => [
        field,
        accepted.flatMap(findIndexes).find((index) => index >= 0),
      ])
      .filter(([, index]) => index !== undefined),
  );
}

const isObject = (value) => typeof value === 'object' && value !== null;

/** Returns the `[heading, text]` cells of a JSON object, with dotted headings for nested keys. */
function flattenObject(object, prefix = '', depth = 1) {
  return Object.entries(object).flatMap(([key, value]) => {
    const heading = prefix + key;
    if (!isObject(value)) return [[heading, String(value ?? '').trim()]];
    if (Array.isArray(value))
      return [[heading, value.filter((item) => !isObject(item)).join('; ')]];
    if (isGeometry(value)) return [[heading, formatGeometry(value)]];
    return depth < MAX_NESTING_DEPTH ? flattenObject(value, `${heading}.`, depth + 1) : [];
  });
}

function listJsonItems(path, json) {
  if (json?.type === 'Feature') return [json];
  const isItemList = (value) => Array.isArray(value) && value.some(isObject);
  const lists = [json, ...(isObject(json) ? Object.values(json) : [])].filter(isItemList);
  if (lists.length === 1) return lists[0];
  throw new InputError(`${path} is neither a JSON array of objects nor GeoJSON with features.`);
}

function readJsonCells(path, text) {
  const rows = listJsonItems(path, parseReply(path, text)).map((item) => {
    const isFeature = item?.type === 'Feature';
    const object = isFeature ? { ...item.properties, geometry: item.geometry } : item;
    return new Map(isObject(object) ? flattenObject(object) : []);
  });
  const headings = [...new Set(rows.flatMap((cells) => [...cells.keys()]))];
  const records = rows.map((cells, index) => ({
    row: index + 1,
    getCell: (column) => cells.get(headings[column]),
  }));
  return { headings, records };
}

async function readCells(path, acceptedHeadings, encoding) {
  const text = await readText(path, LIMIT_MB, encoding);
  if (/\.(geo)?json$/i.test(path) || /^\s*(\[\s*\{|[{<])/.test(text))
    return readJsonCells(path, text);

  const knownKeys = new Set(acceptedHeadings.flatMap(([, accepted]) => accepted));
  const isKnown = (heading) => knownKeys.has(getNameKey(heading));
  const isHeader = (headings) => headings.filter(Boolean).length >= MIN_COLUMN_COUNT;
  const { header, records } = (await readCsvCells(path, { isKnown, isHeader, encoding })) ?? {};
  if (!header)
    throw new InputError(`${path} needs a header row with a name, a position and a text.`);
  for (const { row, cells } of records) checkCellCount(cells, header, `${path}, row ${row}`);
  return {
    headings: header.headings,
    records: records.map(({ row, cells }) => ({ row, getCell: (column) => cells[column] })),
  };
}

/** Reads a CSV, JSON or GeoJSON file into `{ headings, records: [{ row, fields }] }`. */
export async function readRecords(path, options) {
  const acceptedHeadings = listAcceptedHeadings(options);
  const { headings, records } = await readCells(path, acceptedHeadings, options.encoding);
  const columns = findColumns(headings, acceptedHeadings);

  const requiredFields = ['name', 'text', ...('position' in columns ? [] : ['lat', 'lon'])];
  const missingFields = requiredFields.filter((field) => !(field in columns));
  if (missingFields.length > 0) {
    const example = missingFields.map((field) => `${field}=HEADING`).join(' ');
    const listed = oneLine(headings.slice(0, MAX_LISTED_HEADINGS).join(', ')).slice(0, 1000);
    throw new InputError(
      `${path} has no known column for ${missingFields.join(', ')}. Add --table-columns ${example}. Its headings are: ${listed}.`,
    );
  }

  const readFields = (getCell) =>
    Object.fromEntries(
      Object.entries(columns).map(([field, index]) => [field, getCell(index) ?? '']),
    );
  return {
    headings,
    records: records.map(({ row, getCell }) => ({ row, fields: readFields(getCell) })),
  };
}
