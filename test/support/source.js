import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => name !== 'node_modules')
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : join(folder, entry.name),
    )
    .filter((path) => path.endsWith('.js'));

/** All of our JavaScript under the given folders, as one text. */
export const sourceOf = (...folders) =>
  folders
    .flatMap(filesIn)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
