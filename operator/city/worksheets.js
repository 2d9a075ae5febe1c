import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InputError } from '../InputError.js';
import { editsTemplate } from './stories/edits.js';

/** A table that is already there may hold the operator's work, so a different one gets a new name. */
async function writeTable(folder, prefix, text) {
  for (let number = 1; ; number++) {
    const path = join(folder, `${prefix}-${number}.csv`);
    if (!existsSync(path)) await writeFile(path, text, { flag: 'wx' });
    if (Buffer.from(text).equals(await readFile(path))) return path;
  }
}

/** Writes the places that lack a story, the doubtful matches and the addresses. Gives their paths. */
export async function writeWorksheets(folder, { places, downloads, tableReport }) {
  const untold = places.filter(({ history }) => !history);
  const addresses = join(folder, 'addresses.txt');
  try {
    await mkdir(folder, { recursive: true });
    await writeFile(addresses, downloads.map((address) => `${address}\n`).join(''));
    return {
      addresses,
      sheet: tableReport?.sheet && (await writeTable(folder, 'matches', tableReport.sheet)),
      table: untold.length > 0 ? await writeTable(folder, 'stories', editsTemplate(untold)) : null,
    };
  } catch ({ code }) {
    throw new InputError(
      `The story table cannot be written to ${folder} (${code}). Name another folder with --out.`,
    );
  }
}
