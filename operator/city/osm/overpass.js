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
import { GeometryStore, MISSING_ROW } from './store.js';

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

/** Returns the way's row in `store`, or MISSING_ROW if the reply does not list its nodes. */
function addWay(store, { id, nodes, geometry }) {
  if (!nodes) return MISSING_ROW;
  nodes.forEach((ref, index) => store.addNode(ref, geometry?.[index]?.lat, geometry?.[index]?.lon));
  store.addWay(id, nodes);
  return store.wayCount - 1;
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
  const store = new GeometryStore();
  const inlineLines = new Map();
  for (const element of elements) {
    const { type, id, lat, lon, tags, geometry, members, center, bounds } = element;
    const centre = center ?? (bounds && middleOf(bounds));
    if (type === 'node') {
      store.addNode(id, lat, lon);
      if (tags) onNode(id, tags);
    } else if (type === 'way') {
      const wayRow = addWay(store, element);
      if (geometry) inlineLines.set(id, geometry);
      if (tags) onWay(id, tags, wayRow, centre);
    } else if (type === 'relation' && tags) {
      onRelation(id, tags, () => members ?? [], centre);
    }
  }
  store.finishReading();
  return { store, inlineLines };
}
