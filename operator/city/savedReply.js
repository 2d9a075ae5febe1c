import { decodeHTML } from 'entities';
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

/** Parses a downloaded JSON reply, refusing the error pages and halves that downloaders save. */
export function parseReply(path, text) {
  if (/^\s*</.test(text)) refuseMarkup(path, text.slice(0, 20_000));
  try {
    return JSON.parse(text);
  } catch ({ message }) {
    throw new InputError(
      `${path} is cut off or is not valid JSON (${oneLine(message)}). Download it again.`,
    );
  }
}

/** The parts of `reply` that `schema` describes. `what` names the kind of file that was expected. */
export function checkReply(path, reply, schema, what) {
  const { data, error } = schema.safeParse(reply);
  if (!error) return data;
  const [issue] = error.issues;
  throw new InputError(
    `${path} is not ${what} (${oneLine(issue.path.join('.'))}: ${issue.message}).`,
  );
}
