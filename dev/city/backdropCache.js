import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { backdropFromOsm } from './backdropFromOsm.js';

/** Returns the backdrop of an extract, cached in `cacheDirectory` under the file's content hash. */
export async function loadBackdrop(file, cacheDirectory) {
  const hash = createHash('sha256')
    .update(await readFile(file))
    .digest('hex');
  const cachePath = join(cacheDirectory, `${hash}.geojson`);
  if (existsSync(cachePath)) return JSON.parse(await readFile(cachePath, 'utf8'));

  const backdrop = await backdropFromOsm(file);
  await mkdir(cacheDirectory, { recursive: true });
  // The rename is atomic, so an interrupted write leaves no truncated cache entry.
  await writeFile(`${cachePath}.tmp`, JSON.stringify(backdrop));
  await rename(`${cachePath}.tmp`, cachePath);
  return backdrop;
}
