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

/** Hands each element of a saved Overpass reply (`out body`, `geom`, `center` or `bb`) to `take`. */
export async function readOverpass(path, take) {
  const reply = parseReply(path, await readText(path, LIMIT_MB));
  // Overpass reports a time-out as a success, with a remark and whatever it had found by then.
  if (reply.remark) {
    throw new InputError(
      `${path} is incomplete. Overpass left a remark: "${formatValue(reply.remark)}". Download it again.`,
    );
  }
  const { elements } = checkReply(path, reply, replySchema, 'an Overpass reply');
  for (const { nodes, center, bounds, ...element } of elements) {
    take({ ...element, refs: nodes, centre: center ?? (bounds && middleOf(bounds)) });
  }
}
