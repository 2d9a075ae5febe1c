import { z } from 'zod';
import { InputError } from '../../InputError.js';
import { readText } from '../../textFile.js';
import {
  checkReply,
  createListSchema,
  createRecordSchema,
  formatValue,
  parseReply,
} from '../savedReply.js';
import { GeometryStore } from './store.js';

const LIMIT_MB = 200;

const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);
const position = z.object({ lat, lon });
const id = z.union([z.number(), z.string().pipe(z.coerce.number())], 'expected a number');

const located = z.object({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  lat: lat.nullish(),
  lon: lon.nullish(),
  geometry: createListSchema(position.nullable()).nullish(),
});

const replySchema = z.object({
  elements: createListSchema(
    located.extend({
      id,
      tags: createRecordSchema(
        z.union([z.string(), z.number().transform(String)], 'expected text'),
      ).nullish(),
      nodes: createListSchema(id).nullish(),
      members: createListSchema(
        located.extend({ ref: id, role: z.string().default('') }),
      ).nullish(),
      center: position.nullish(),
      bounds: z.object({ minlat: lat, minlon: lon, maxlat: lat, maxlon: lon }).nullish(),
    }),
  ),
});

const middleOf = ({ minlat, minlon, maxlat, maxlon }) => ({
  lat: (minlat + maxlat) / 2,
  lon: (minlon + maxlon) / 2,
});

function readGeometry(elements) {
  const store = new GeometryStore();
  const inlineLines = new Map();
  for (const { type, id, lat, lon, nodes, geometry } of elements) {
    if (type === 'node') store.addNode(id, lat, lon);
    if (type !== 'way') continue;
    if (geometry) {
      inlineLines.set(id, geometry);
      nodes?.forEach((ref, index) =>
        store.addNode(ref, geometry[index]?.lat, geometry[index]?.lon),
      );
    }
    if (nodes) store.addWay(id, nodes);
  }
  store.finishReading();
  return { store, inlineLines };
}

/**
 * Reads a saved Overpass reply (`out body`, `geom`, `center` or `bb`) as `readPbf` reads an extract.
 * `handlers` also get an element's `centre`, and `inlineLines` maps a way's id to its own geometry.
 */
export async function readOverpass(path, { onNode, onWay, onRelation }) {
  const reply = parseReply(path, await readText(path, LIMIT_MB));
  // Overpass reports a time-out as a success, with a remark and whatever it had found by then.
  if (reply.remark) {
    throw new InputError(
      `${path} is incomplete. Overpass left a remark: "${formatValue(reply.remark)}". Download it again.`,
    );
  }
  const { elements } = checkReply(path, reply, replySchema, 'an Overpass reply');
  for (const { type, id, tags, members, center, bounds } of elements) {
    if (!tags) continue;
    const centre = center ?? (bounds && middleOf(bounds));
    if (type === 'node') onNode(id, tags);
    else if (type === 'way') onWay(id, tags, centre);
    else if (type === 'relation') onRelation(id, tags, () => members ?? [], centre);
  }
  return readGeometry(elements);
}
