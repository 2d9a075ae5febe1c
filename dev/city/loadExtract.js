import { basename, join } from 'node:path';

import { parseCityOptions } from '../../operator/city/cityOptions.js';
import { placesFromFile } from '../../operator/city/placesFromFile.js';
import { editKey } from '../../operator/city/stories/editRecord.js';
import { InputError } from '../../operator/InputError.js';
import { munich } from '../munich/index.js';
import { DEV } from '../stack/processes.js';
import { loadBackdrop } from './backdropCache.js';
import { planSampleRoutes } from './sampleRoutes.js';

const CACHE_DIRECTORY = join(DEV, '.cache/backdrops');

/** Converts a demo place into an operator's stored correction. */
function createDemoEdit({ category, name, names, history, facts, translations, ...place }) {
  const credit = { source: place.source, sourceUrl: place.sourceUrl, licence: place.licence };
  const texts = { en: { name, history, facts, ...credit } };
  for (const { language, ...text } of translations) {
    texts[language] = { name: names?.[language] ?? name, ...text };
  }
  return { category, texts };
}

const DEMO_EDITS = new Map(
  munich.places.map((place) => [editKey(place.osmRef), createDemoEdit(place)]),
);

/** Derives "New York" from "new-york-latest.osm.pbf". */
function deriveCityName(file) {
  const [stem] = basename(file).split('.');
  return stem
    .replace(/-(latest|\d{6})$/, '')
    .split(/[-_ ]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/**
 * Reads an extract into `{ city, home, routes, backdrop }`, where `city` is the argument of
 * `publishCity`. Needs no database. Throws an InputError for an invalid file or option.
 */
export async function loadExtract(file, options = {}) {
  const {
    name = deriveCityName(file),
    timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone,
    cacheDirectory = CACHE_DIRECTORY,
  } = options;
  const { bounds, places, network, districts } = await placesFromFile(file, {
    recall: () => DEMO_EDITS,
  });
  if (places.length === 0) throw new InputError(`${file} contains no places.`);
  const cityOptions = parseCityOptions({ name, timeZone });

  const backdrop = await loadBackdrop(file, cacheDirectory);
  return {
    city: { ...cityOptions, bounds, places, districts, networkTiles: network.tiles },
    ...planSampleRoutes(places, network),
    backdrop,
  };
}
