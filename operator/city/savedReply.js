import { decodeHTML } from 'entities';
import { z } from 'zod';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';

const HIDDEN_ELEMENT = /<!--[^]*?(-->|$)|<(script|style)\b[^]*?(<\/\2>|$)/gi;
const FOOTNOTE_MARK = /<sup\b[^<>]*>(<[^<>]*>){0,3}\[[^\]]{1,200}\]/gi;
const LINE_BREAK = /<\/?(p|div|li|tr|dt|dd|h\d|title|br|blockquote)\b[^<>]*>/gi;
const CELL_END = /<\/t[dh]>/gi;
const TAG = /<[/!?]?[a-z][^<>]*>/gi;

/** The words of an HTML fragment, with one paragraph a line. */
export const htmlToText = (html) =>
  decodeHTML(
    html
      .replace(HIDDEN_ELEMENT, '')
      .replace(FOOTNOTE_MARK, '')
      .replace(LINE_BREAK, '\n')
      .replace(CELL_END, ' ')
      .replace(TAG, ''),
  );

/** Formats any JSON value for an error message. */
export const formatValue = (value = '') =>
  oneLine((typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 300));

function refuseMarkup(path, text) {
  if (/<osm[\s>]/.test(text)) {
    throw new InputError(
      `${path} is OpenStreetMap XML. Use an .osm.pbf extract, or ask Overpass for [out:json].`,
    );
  }
  const lines = htmlToText(text).split('\n').map(oneLine).filter(Boolean);
  const message = lines.find((line) => /error/i.test(line)) ?? lines[0] ?? '';
  throw new InputError(
    `${path} is an HTML page, not data. It says: "${message.slice(0, 200)}". Download it again.`,
  );
}

// JSON.parse needs about 60 bytes of heap for the 3 bytes of "{},".
const MAX_JSON = { depth: 64, containers: 6_000_000, values: 25_000_000 };

/** Refuses JSON that would exhaust the heap when parsed, or the stack when converted to text. */
function checkJsonLimits(path, text) {
  const counts = { depth: 0, containers: 0, values: 0 };
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '"') isInString = !isInString;
    else if (character === '\\') index++;
    else if (isInString) continue;
    else if (character === ',') counts.values++;
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[') {
      counts.containers++;
      counts.depth = Math.max(counts.depth, ++depth);
    }
  }
  if (counts.depth > MAX_JSON.depth) {
    throw new InputError(`${path} is nested deeper than the limit of ${MAX_JSON.depth} levels.`);
  }
  if (counts.containers > MAX_JSON.containers || counts.values > MAX_JSON.values) {
    throw new InputError(
      `${path} is over the limit of ${MAX_JSON.containers} JSON objects or ${MAX_JSON.values} values.`,
    );
  }
}

/** Parses a downloaded JSON reply, refusing the error pages and halves that downloaders save. */
export function parseReply(path, text) {
  if (/^\s*</.test(text)) refuseMarkup(path, text.slice(0, 20_000));
  checkJsonLimits(path, text);
  try {
    return JSON.parse(text);
  } catch ({ message }) {
    throw new InputError(
      `${path} is cut off or is not valid JSON (${oneLine(message)}). Download it again.`,
    );
  }
}

/** Parses the values of `collection` in place, and stops at the first invalid one. */
const parseValues = (schema) => (collection, context) => {
  for (const key of Array.isArray(collection) ? collection.keys() : Object.keys(collection)) {
    const { data, error } = schema.safeParse(collection[key]);
    if (error) {
      const [{ path, message }] = error.issues;
      context.issues.push({
        code: 'custom',
        input: collection[key],
        path: [key, ...path],
        message,
      });
      return z.NEVER;
    }
    collection[key] = data;
  }
  return collection;
};

// z.array and z.record collect an issue for every invalid value, which can exhaust the heap.
export const createListSchema = (schema) =>
  z.custom(Array.isArray, 'expected a list').transform(parseValues(schema));
export const createRecordSchema = (schema) =>
  z.record(z.string(), z.unknown()).transform(parseValues(schema));

/** The parts of `reply` that `schema` describes. `what` names the kind of file that was expected. */
export function checkReply(path, reply, schema, what) {
  const { data, error } = schema.safeParse(reply);
  if (!error) return data;
  const [issue] = error.issues;
  throw new InputError(
    `${path} is not ${what} (${oneLine(issue.path.join('.'))}: ${issue.message}).`,
  );
}
