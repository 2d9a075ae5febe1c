import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Lang, parse } from '@ast-grep/napi';

import { getMessageKey } from '../../i18n/index.js';
import { APP_LAYERS, LIBRARY_LAYERS } from '../../layers.js';

const ROOT = join(import.meta.dirname, '../..');
const SOURCE_PATHS = ['drivers', ...APP_LAYERS.flat(), ...LIBRARY_LAYERS.flat()];

const listFiles = (path) =>
  path.endsWith('.js')
    ? [path]
    : readdirSync(path, { recursive: true })
        .filter((name) => name.endsWith('.js'))
        .map((name) => join(path, name));

const readLiteral = (node) => JSON.parse(`"${node.text().slice(1, -1)}"`);

function readMessageKey(call) {
  const [message, values] = call
    .field('arguments')
    .children()
    .filter((node) => node.isNamed() && !node.is('comment'));
  const context = values?.children().find((node) => node.field('key')?.text() === 'context');
  return getMessageKey(readLiteral(message), context && readLiteral(context.field('value')));
}

/** The catalogue key of every `t` call in the product's source, sorted. */
export function extractMessageKeys() {
  const keys = SOURCE_PATHS.flatMap((path) => listFiles(join(ROOT, path)))
    .flatMap((path) => parse(Lang.JavaScript, readFileSync(path, 'utf8')).root().findAll('t($$$)'))
    .map(readMessageKey);
  return [...new Set(keys)].sort();
}
