import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { InputError } from '../../InputError.js';
import { sizeOfInput } from '../../textFile.js';

/** Returns `{ isPbf, byteCount }`. The content decides, since a failed download keeps its name. */
export async function inspectExtract(path) {
  const byteCount = await sizeOfInput(path);
  const start = (await buffer(createReadStream(path, { end: 255 }))).toString('latin1');
  if (start.startsWith('OSMHeader', 6)) return { isPbf: true, byteCount };
  if (/^[\s\0\xbb\xbf\xef\xfe\xff]*[{[<]/.test(start)) return { isPbf: false, byteCount };
  throw new InputError(
    `${path} is neither an .osm.pbf extract nor Overpass JSON. If it is compressed, unpack it first.`,
  );
}
