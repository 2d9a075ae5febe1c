import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { InputError } from '../../InputError.js';
import { readText, statInput } from '../../textFile.js';
import { formatValue, parseReply } from '../savedReply.js';
import { readEdits } from './edits.js';
import { itemsInReply } from './wikidataReply.js';
import { articlesInReply } from './wikipediaReply.js';

const LIMIT_MB = 100;
// Downloaders name a reply after its address, and spreadsheets leave lock files beside a table.
// The import writes its sheets of doubtful matches to the same folder.
const STORY_FILE = /^(?![.~]|matches-\d+\.csv$).*\.(json|csv|tsv)$|^api\.php/i;

async function filesAt(path) {
  if (!(await statInput(path)).isDirectory()) return [path];
  const names = (await readdir(path)).filter((name) => STORY_FILE.test(name));
  if (names.length === 0) throw new InputError(`${path} holds no .json or .csv files.`);
  return names
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((name) => join(path, name));
}

function recordsInReply(path, reply) {
  if (reply?.query) return articlesInReply(path, reply);
  if (reply?.entities) return itemsInReply(path, reply);
  if (reply?.error) {
    const cause = [reply.error.code, reply.error.info].map(formatValue).join(': ');
    throw new InputError(`${path} is an error reply (${cause}). Download it again, or delete it.`);
  }
  throw new InputError(`${path} is neither a Wikipedia extract nor a Wikidata entity reply.`);
}

/**
 * Reads story files, and the folders that hold them, in order. Gives the Wikipedia and Wikidata
 * `records` by key, the `rows` of the operator's tables, and `warnings`.
 */
export async function readStoryFiles(paths, encoding) {
  const records = new Map();
  const tables = [];
  for (const path of (await Promise.all(paths.map(filesAt))).flat()) {
    const text = await readText(path, LIMIT_MB, encoding);
    if (/\.json$/i.test(path) || /^\s*[{<]/.test(text)) {
      for (const [key, record] of recordsInReply(path, parseReply(path, text))) {
        records.set(key, record);
      }
    } else {
      tables.push(await readEdits(path, encoding));
    }
  }
  return {
    records,
    rows: tables.flatMap(({ rows }) => rows),
    warnings: tables.flatMap(({ warnings }) => warnings),
  };
}
