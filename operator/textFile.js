import { access, constants, readFile, stat } from 'node:fs/promises';
import { stripVTControlCharacters } from 'node:util';
import { Option } from 'commander';
import { InputError } from './InputError.js';

const MB = 1_000_000;
// JSON is Unicode by definition, so --encoding does not apply to it.
const JSON_PATH = /\.(geo)?json$|api\.php[^/\\]*$/i;

/** The `fs.Stats` of a path that the operator named. */
export async function statInput(path) {
  try {
    await access(path, constants.R_OK);
    return await stat(path);
  } catch ({ code }) {
    throw new InputError(
      code === 'ENOENT' ? `There is no file at ${path}.` : `${path} cannot be read (${code}).`,
    );
  }
}

/** The size in bytes of a file that the operator named. A folder or an empty file is refused. */
export async function sizeOfInput(path) {
  const stats = await statInput(path);
  if (!stats.isFile()) throw new InputError(`${path} is not a file.`);
  if (stats.size === 0) throw new InputError(`${path} is empty.`);
  return stats.size;
}

export const createEncodingOption = () =>
  new Option(
    '--encoding <name>',
    'of CSV files with no byte-order mark, such as windows-1252 (default: utf-8)',
  );

/** Returns a file's text. A byte-order mark overrides `csvEncoding`. */
export async function readText(path, limitMb, encodingName = 'utf-8') {
  // Loaded on demand, because an import of an .osm.pbf file alone reads no text.
  const { getBOMEncoding, normalizeEncoding, TextDecoder } =
    await import('@exodus/bytes/encoding.js');
  const csvEncoding = normalizeEncoding(encodingName);
  if (!csvEncoding || csvEncoding === 'replacement') {
    throw new InputError(
      `--encoding ${oneLine(encodingName)}: Use a name such as windows-1252, windows-1250 or shift_jis.`,
    );
  }
  if ((await sizeOfInput(path)) > limitMb * MB) {
    throw new InputError(`${path} is larger than the limit of ${limitMb} MB.`);
  }
  const bytes = await readFile(path);
  const isJson = JSON_PATH.test(path);
  const encoding = getBOMEncoding(bytes) ?? (isJson ? 'utf-8' : csvEncoding);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    const remedy = isJson
      ? 'Save it as UTF-8.'
      : 'In the spreadsheet, save it as CSV UTF-8, or name its encoding, such as --encoding windows-1252.';
    throw new InputError(`${path} is not ${encoding.toUpperCase()} text. ${remedy}`);
  }
}

/** Text as one line that is safe to print: no control characters and no direction overrides. */
export const oneLine = (text) =>
  stripVTControlCharacters(text)
    .replace(/[\s\p{Cc}\p{Bidi_Control}\u200b]+/gu, ' ')
    .normalize()
    .trim();
