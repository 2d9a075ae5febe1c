import { centreOf } from '../game/geo.js';
import { CATEGORIES } from '../game/rules.js';
import { createCityDocument, readTileList } from '../game/tiles.js';
import { cityRef, directoryRef } from '../platform/paths.js';
import { writeAll } from '../platform/writeAll.js';
import { digest, packTiles } from './packTiles.js';

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

/** Where the places are thickest, which is where a visitor wants the map to open. */
const heartOf = (places) => ({
  lat: median(places.map(({ lat }) => lat)),
  lon: median(places.map(({ lon }) => lon)),
});

/**
 * Packs a city's places and switches phones and the server to them in one write. The packed
 * `pathTiles` replace its path network and reachable cobbles. Without them, it keeps those it has.
 */
export async function publishMap(db, { id, name, names, timeZone, bounds }, stored, pathTiles) {
  const places = stored.filter((place) => !place.retiredAt);
  const ref = cityRef(db, id);
  const [previous, present] = await Promise.all([
    ref.get().then((doc) => doc.data()),
    ref.collection('tiles').listDocuments(),
  ]);

  const packed = [...packTiles(places, id), ...(pathTiles ?? [])];
  await writeAll(
    db,
    packed
      .filter((tile) => !present.some((doc) => doc.id === tile.id))
      .map((tile) => [ref.collection('tiles').doc(tile.id), { format: 1, text: tile.text }]),
  );

  const keptTiles = previous && !pathTiles ? readTileList(previous) : [];
  const tiles = [
    ...packed.map(({ text, ...tile }) => tile),
    ...keptTiles.filter(({ kind }) => kind === 'network' || kind === 'ground'),
  ];
  const listing = {
    id,
    name,
    // Names in other languages outlast an import that does not repeat them.
    ...((previous?.names || names) && { names: { ...previous?.names, ...names } }),
    timeZone,
    bounds,
    centre: places.length ? heartOf(places) : centreOf(bounds),
    version: digest(tiles.map((tile) => tile.id).join()),
    bytes: tiles.reduce((sum, tile) => sum + tile.bytes, 0),
    counts: Object.fromEntries(
      CATEGORIES.map((kind) => [kind, places.filter(({ category }) => category === kind).length]),
    ),
  };
  await db
    .batch()
    .set(ref, createCityDocument(listing, tiles))
    .set(directoryRef(db), { cities: { [id]: listing } }, { merge: true })
    .commit();

  // The version before stays, for whoever is in the middle of reading it.
  if (previous && previous.version !== listing.version) {
    const kept = new Set([...tiles, ...readTileList(previous)].map((tile) => tile.id));
    await writeAll(
      db,
      present.filter((doc) => !kept.has(doc.id)).map((doc) => [doc, null]),
    );
  }
  return listing;
}
