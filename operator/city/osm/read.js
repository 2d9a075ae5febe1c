import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { InputError } from '../../InputError.js';
import { sizeOfInput } from '../../textFile.js';
import { readOverpass } from './overpass.js';
import { readPbf } from './pbf.js';
import { assembleShape, isLoop } from './shape.js';
import { GeometryStore } from './store.js';

/** Goes by the content, since a failed download keeps the name of the file that was asked for. */
async function readElements(path, take, onProgress) {
  const size = await sizeOfInput(path);
  const start = (await buffer(createReadStream(path, { end: 255 }))).toString('latin1');
  if (start.startsWith('OSMHeader', 6)) {
    return readPbf(path, take, (bytes) => onProgress?.(bytes / size));
  }
  if (/^[\s\0\xbb\xbf\xef\xfe\xff]*[{[<]/.test(start)) return readOverpass(path, take);
  throw new InputError(
    `${path} is neither an .osm.pbf extract nor Overpass JSON. If it is compressed, unpack it first.`,
  );
}

/** What it takes to work out an element's shape after the whole file is read. */
function originOf({ type, id, tags, refs, geometry, members, centre }) {
  if (type === 'relation') return { members: members ?? [], relationType: tags.type, centre };
  const isClosed = refs
    ? refs.length > 3 && refs[0] === refs.at(-1)
    : isLoop(geometry?.filter(Boolean) ?? []);
  return { type, ref: id, isClosed, centre };
}

/**
 * Reads an .osm.pbf or Overpass JSON file in one pass. `pick(tags, type)` gives what to keep of an
 * element, or nothing. Gives `{ features: [{ osmRef, picked }], shapeOf(feature), declaredBounds }`.
 * A shape is built when asked for, so that a city's buildings are never in memory all at once.
 */
export async function readOsm(path, pick, onProgress) {
  const store = new GeometryStore();
  const drawnWays = new Map();
  const features = new Map();

  function take(element) {
    const { type, id, tags } = element;
    if (type === 'node') {
      if (Number.isFinite(element.lat) && Number.isFinite(element.lon)) store.addNode(element);
    } else if (type === 'way') {
      if (element.geometry) drawnWays.set(id, element.geometry);
      else if (element.refs) store.addWay(element);
    } else if (type !== 'relation') return;
    const picked = tags && pick(tags, type);
    if (!picked) return;
    const osmRef = `${type}/${id}`;
    features.set(osmRef, { osmRef, picked, origin: originOf(element) });
  }

  function lineOf({ type, ref, geometry, lat, lon }) {
    if (type === 'way')
      return (geometry ?? drawnWays.get(ref))?.filter(Boolean) ?? store.lineOf(ref);
    if (type !== 'node') return [];
    if (Number.isFinite(lat) && Number.isFinite(lon)) return [{ lat, lon }];
    return [store.positionOf(ref)].filter(Boolean);
  }

  const declaredBounds = await readElements(path, take, onProgress);
  return {
    features: [...features.values()],
    shapeOf: ({ origin }) => assembleShape(origin, lineOf),
    declaredBounds,
  };
}
