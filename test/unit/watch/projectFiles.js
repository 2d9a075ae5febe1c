import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

export const readProjectFile = (filePath) =>
  readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

export const EXAMPLES = JSON.parse(readProjectFile('watch/examples.json'));
