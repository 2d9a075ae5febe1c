import { COLLECTION_SIZE, groupByTheme } from '../../functions/cities/collections.js';
import { boundsOf } from '../../functions/game/geo.js';
import { CATEGORIES } from '../../functions/game/rules.js';
import { listDistrictSources } from './ground.js';
import { indexLandscape, withLandscape } from './landscape.js';
import { readOsm } from './osm/read.js';
import { refsOf } from './osm/reference.js';
import { listCandidates, pickForPlaces, selectPlaces } from './places/select.js';
import { editKey } from './stories/editRecord.js';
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

async function loadStories(paths, encoding) {
  if (paths.length === 0) return { records: new Map(), rows: [], warnings: [] };
  const { readStoryFiles } = await import('./stories/files.js');
  return readStoryFiles(paths, encoding);
}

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

/** Returns `{ chosen, skipped, warnings, report }`. The other candidates can then be collected. */
async function choosePlaces(osm, applyTables, library) {
  const { candidates, ...tableResult } = await applyTables(
    listCandidates(osm),
    osm.declaredBounds,
    library,
  );
  const edits = await library.consult(
    (get) => new Map(candidates.map(({ osmRef }) => [osmRef, get(editKey(osmRef))])),
  );
  return { ...tableResult, ...selectPlaces(candidates, osm, (osmRef) => edits.get(osmRef) ?? {}) };
}

/**
 * The part of `placesFromFile` that needs no network. It calls `onStreets(streetStore)` and then
 * `onMarkers(markers)` as soon as each is known. The result can be sent to another thread.
 */
export async function buildPlaces(
  file,
  { stories = [], tables, encoding, recall, onProgress, onStreets, onMarkers },
) {
  const given = await loadStories(stories, encoding);
  const applyTables = await prepareTables(tables && { ...tables, encoding });
  const osm = await readOsm(file, withLandscape(pickForPlaces), onProgress);
  onStreets(osm.streets);
  const library = await openLibrary(given, recall);
  const { chosen, skipped, warnings, report } = await choosePlaces(osm, applyTables, library);
  onMarkers(chosen.map(({ marker }) => marker));

  // Loaded only now, so that the network's thread gets its streets sooner.
  const { composePlaces } = await import('./composePlaces.js');
  const landscape = indexLandscape(osm);
  const { places, ...composed } = await composePlaces(chosen, { osm, landscape, library });

  const bounds = places.length > 0 ? boundsOf(places, CITY_MARGIN_M) : null;
  return {
    ...composed,
    bounds,
    places: places.sort(listOrder),
    hasStreets: hasStreetCoverage(chosen),
    districtSources: bounds && listDistrictSources(landscape, bounds),
    skipped: skipped.sort((a, b) => compare(a.reason, b.reason) || compare(a.osmRef, b.osmRef)),
    warnings: [
      ...given.warnings,
      ...warnings,
      ...unusedRowWarnings(given.rows, places, skipped),
      ...listSmallCollectionWarnings(places),
    ],
    tableReport: report && { ...report, ...countTablePlaces(chosen) },
    records: library.fresh,
  };
}
