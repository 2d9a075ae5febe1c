import { isUtf8 } from 'node:buffer';
import { access, constants, readFile, stat } from 'node:fs/promises';
import { stripVTControlCharacters } from 'node:util';
import iconv from 'iconv-lite';
import { InputError } from './InputError.js';

const MB = 1_000_000;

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

function encodingOf(bytes) {
  if (bytes[0] === 0xff || bytes[0] === 0xfe || bytes.subarray(0, 2).includes(0)) return 'utf16';
  return isUtf8(bytes) ? 'utf8' : 'windows-1252';
}

/** A file's text, in any of the encodings that spreadsheets and Windows tools save. */
export async function readText(path, limitMb) {
  if ((await sizeOfInput(path)) > limitMb * MB) {
    throw new InputError(`${path} is larger than the limit of ${limitMb} MB.`);
  }
  const bytes = await readFile(path);
  return iconv.decode(bytes, encodingOf(bytes));
}

/** Text as one line that is safe to print: no control characters and no direction overrides. */
export const oneLine = (text) =>
  stripVTControlCharacters(text)
    .replace(/[\s\p{Cc}\p{Bidi_Control}\u200b]+/gu, ' ')
    .normalize()
    .trim();
