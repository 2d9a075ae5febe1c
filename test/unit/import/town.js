// Builds small OpenStreetMap files. Positions are [metres east, metres north] of the town square.

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dataBlock, headerBlock } from '../../../bench/import/writePbf.js';
import { moveBy } from '../../../functions/game/geo.js';
import { formatPlacesForJson } from '../../../operator/city/importJson.js';
import { placesFromFile } from '../../../operator/city/placesFromFile.js';

const root = mkdtempSync(join(tmpdir(), 'cobblehop-import-'));
process.on('exit', () => rmSync(root, { recursive: true }));

export const newFolder = () => mkdtempSync(join(root, 'case-'));

/** Writes text, bytes or JSON to a new file, and gives its path. */
export function saved(name, content, folder = newFolder()) {
  const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
  writeFileSync(join(folder, name), isRaw ? content : JSON.stringify(content));
  return join(folder, name);
}

export const at = ([east, north]) => moveBy(moveBy({ lat: 50, lon: 10 }, east, 90), north, 0);

let lastCorner = 1e6;

export const node = (id, spot, tags) => ({ type: 'node', id, ...at(spot), tags });

/** A way and its nodes. It is closed if it ends on the very spot that it starts with. */
export function way(id, spots, tags) {
  const corners = new Map(spots.map((spot) => [spot, node((lastCorner += 1), spot)]));
  const refs = spots.map((spot) => corners.get(spot).id);
  return [...corners.values(), { type: 'way', id, refs, tags }];
}

const streetNodeIds = new Map();

/** A node of a street. Streets that pass through the same spot share it. */
export function createStreetNode(spot, tags) {
  const key = String(spot);
  if (!streetNodeIds.has(key)) streetNodeIds.set(key, (lastCorner += 1));
  return node(streetNodeIds.get(key), spot, tags);
}

export function createStreet(id, spots, tags = { highway: 'residential' }) {
  const nodes = spots.map((spot) => createStreetNode(spot));
  return [...nodes, { type: 'way', id, refs: nodes.map((one) => one.id), tags }];
}

export const area = (id, spots, tags) => way(id, [...spots, spots[0]], tags);

export function square(id, [x, y], side, tags) {
  const half = side / 2;
  const [west, south, east, north] = [x - half, y - half, x + half, y + half];
  return area(
    id,
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ],
    tags,
  );
}

/** `roles` maps the id of each member way to its role. */
export const relation = (id, roles, tags) => ({
  type: 'relation',
  id,
  members: Object.entries(roles).map(([ref, role]) => ({ type: 'way', ref: Number(ref), role })),
  tags: { type: 'multipolygon', ...tags },
});

export const museum = (id, spot, tags) =>
  node(id, spot, { tourism: 'museum', name: `Museum ${id}`, ...tags });
export const statue = (id, spot, tags) =>
  node(id, spot, { tourism: 'artwork', name: `Statue ${id}`, ...tags });

export const pbfBytes = (elements, bounds) =>
  Buffer.concat([headerBlock(bounds), dataBlock(elements.flat())]);
export const extract = (elements, bounds) => saved('town.osm.pbf', pbfBytes(elements, bounds));

/** A dry run, with `outcomes`: for each reference, its category or why it was left out. */
export async function imported(elements, ...stories) {
  const result = await placesFromFile(extract(elements), { stories });
  const outcomes = [...result.places, ...result.skipped].map((one) => [
    one.osmRef,
    one.category ?? one.reason,
  ]);
  return {
    ...result,
    place: formatPlacesForJson(result.places)[0],
    outcomes: Object.fromEntries(outcomes),
  };
}

export function wikipediaReply(pages, more) {
  const listed = pages.map((page, id) => [
    id,
    { fullurl: `https://en.wikipedia.org/wiki/${page.title}`, ...page },
  ]);
  return saved('wikipedia.json', { query: { pages: Object.fromEntries(listed), ...more } });
}

/** `entities` maps each id to `{ label, sitelinks, id, ...one value for each property }`. */
export function wikidataReply(entities) {
  const claimOf = ([property, value]) => [property, [{ mainsnak: { datavalue: { value } } }]];
  const entityOf = ([key, { id = key, label, sitelinks, ...values }]) => [
    key,
    {
      id,
      sitelinks,
      labels: label ? { en: { value: label } } : [],
      claims: Object.fromEntries(Object.entries(values).map(claimOf)),
    },
  ];
  return saved('wikidata.json', {
    entities: Object.fromEntries(Object.entries(entities).map(entityOf)),
  });
}
