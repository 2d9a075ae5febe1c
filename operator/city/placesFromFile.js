import { COLLECTION_SIZE, groupByTheme } from '../../functions/cities/collections.js';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { boundsOf } from '../../functions/game/geo.js';
import { CATEGORIES } from '../../functions/game/rules.js';
import { describePlaces } from './facts/describePlaces.js';
import { buildDistricts } from './ground.js';
import { indexLandscape, withLandscape } from './landscape.js';
import { startNetworkBuild } from './network/background.js';
import { readOsm } from './osm/read.js';
import { refsOf } from './osm/reference.js';
import { listCandidates, pickForPlaces, selectPlaces } from './places/select.js';
import { buildNames, detectLocalLanguage } from './places/translatedNames.js';
import { drawStamp } from './stamps/drawStamp.js';
import { createLayerFinder } from './stamps/osmLayers.js';
import { composeStory, preferredWikis } from './stories/compose.js';
import { downloadAddresses } from './stories/downloads.js';
import { editKey } from './stories/editRecord.js';
import { readStoryFiles } from './stories/files.js';
import { openLibrary } from './stories/library.js';
import { countTablePlaces } from './tables/entries.js';
import { prepareTables } from './tables/index.js';

// The city reaches this far past its outermost places, so that the walk to them is in it too.
const CITY_MARGIN_M = 1000;

const { compare } = new Intl.Collator('en');
const listOrder = (a, b) =>
  CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
  compare(a.name, b.name) ||
  compare(a.osmRef, b.osmRef);

const NO_NETWORK = { tiles: [], forEachPath() {} };

/** An Overpass reply of sights holds a few squares and bridges, which are not a city's streets. */
const hasStreetCoverage = (chosen) =>
  chosen.filter(({ around }) => around.isByPath).length >= chosen.length / 3;

function unusedRowWarnings(rows, places, skipped) {
  const used = new Set(places.flatMap(refsOf));
  const reasons = new Map(skipped.map(({ osmRef, reason }) => [osmRef, `is left out (${reason})`]));
  return rows
    .filter(({ osmRef }) => !used.has(osmRef))
    .map(
      ({ osmRef, where }) =>
        `${where}: ${osmRef} ${reasons.get(osmRef) ?? 'is no place in this extract'}.`,
    );
}

const listSmallCollectionWarnings = (places) =>
  groupByTheme(places)
    .filter(
      ({ theme, places: members }) =>
        theme.type === 'custom' && members.length < COLLECTION_SIZE.min,
    )
    .map(
      ({ theme, places: members }) =>
        `The collection "${theme.value}" has ${members.length} places that are not quiet. It appears once it has ${COLLECTION_SIZE.min}.`,
    );

/**
 * Turns an extract, the story files or folders in `stories` and the --table options in `tables`
 * into `{ bounds, places, network, districts, skipped }` with no database.
 * Also gives the `downloads` that would add stories, `warnings`, and the
 * `records` read from the story files, which a later run's `recall(keys)` may hand back.
 */
export async function placesFromFile(
  file,
  { stories = [], tables, encoding, recall, onProgress } = {},
) {
  const given = await readStoryFiles(stories, encoding);
  const applyTables = await prepareTables(tables && { ...tables, encoding });
  const osm = await readOsm(file, withLandscape(pickForPlaces), onProgress);
  const finishNetwork = startNetworkBuild(osm.streets);
  const library = await openLibrary(given, recall);

  const listed = await applyTables(listCandidates(osm), osm.declaredBounds, library);
  const refs = listed.candidates.map(({ osmRef }) => osmRef);
  const edits = await library.consult(
    (get) => new Map(refs.map((ref) => [ref, get(editKey(ref))])),
  );
  const { chosen, skipped } = selectPlaces(
    listed.candidates,
    osm,
    (osmRef) => edits.get(osmRef) ?? {},
  );
  const networkPromise = finishNetwork(chosen.map(({ marker }) => marker));

  const localLanguage = detectLocalLanguage(chosen);
  const languages = { wikis: preferredWikis(chosen), localLanguage };
  const told = await library.consult((get) =>
    chosen.map((one) => composeStory(one, get, languages)),
  );
  const landscape = indexLandscape(osm);
  const descriptions = describePlaces(chosen, told, landscape);
  const findLayers = createLayerFinder(osm, landscape);
  const places = chosen.map(({ osmRef, mergedRefs, name, category, marker, outline }, at) => ({
    id: placeIdOf(osmRef),
    osmRef,
    mergedRefs,
    name,
    names: buildNames(chosen[at], localLanguage),
    category,
    ...marker,
    ...told[at].story,
    ...descriptions[at],
    stamp: drawStamp(chosen[at], findLayers),
    outline,
  }));

  const builtNetwork = await networkPromise;
  const network = hasStreetCoverage(chosen) ? builtNetwork : NO_NETWORK;
  const bounds = places.length > 0 ? boundsOf(places, CITY_MARGIN_M) : null;
  return {
    bounds,
    places: places.sort(listOrder),
    network,
    districts: bounds ? buildDistricts(network, bounds, landscape) : [],
    skipped: skipped.sort((a, b) => compare(a.reason, b.reason) || compare(a.osmRef, b.osmRef)),
    downloads: downloadAddresses(told.map(({ wanted }) => wanted)),
    warnings: [
      ...given.warnings,
      ...listed.warnings,
      ...unusedRowWarnings(given.rows, places, skipped),
      ...listSmallCollectionWarnings(places),
    ],
    tableReport: listed.report && { ...listed.report, ...countTablePlaces(chosen) },
    localLanguage,
    records: library.fresh,
  };
}
