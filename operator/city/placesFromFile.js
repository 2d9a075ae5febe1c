import { buildDistricts } from './ground.js';
import { startNetworkBuild, startNetworkWorker } from './network/background.js';
import { inspectExtract } from './osm/inspectExtract.js';

// A smaller file seldom has enough ways for the network to need a thread.
const MIN_PRESTART_BYTES = 200_000;
// From this size on, peak memory matters more than time, so the network waits for the places.
const LARGE_EXTRACT_BYTES = 10_000_000;

const NO_NETWORK = { tiles: [], cobbleIds: [], forEachPath() {} };

/**
 * Turns an extract, the story files or folders in `stories` and the --table options in `tables`
 * into `{ bounds, places, network, districts, skipped }` with no database.
 * Also gives the `downloads` that would add stories, `warnings`, and the
 * `records` read from the story files, which a later run's `recall(keys)` may hand back.
 */
export async function placesFromFile(file, options = {}) {
  const { isPbf, byteCount } = await inspectExtract(file);
  const pbfByteCount = isPbf ? byteCount : 0;
  const isLarge = pbfByteCount >= LARGE_EXTRACT_BYTES;
  // Started first, so that it loads its modules while the file is read.
  const worker = !isLarge && pbfByteCount >= MIN_PRESTART_BYTES ? startNetworkWorker() : undefined;
  const buildPlaces = isLarge
    ? (await import('./buildPlacesInWorker.js')).buildPlacesInWorker
    : (await import('./buildPlaces.js')).buildPlaces;

  let finishNetwork;
  let networkPromise;
  const { hasStreets, districtSources, ...result } = await buildPlaces(file, {
    ...options,
    onStreets: (streets) => (finishNetwork = startNetworkBuild(streets, worker)),
    onMarkers(markers) {
      networkPromise = finishNetwork(markers);
      // It can reject before it is awaited below, which would count as unhandled.
      networkPromise.catch(() => {});
    },
  });
  const builtNetwork = await networkPromise;
  const network = hasStreets ? builtNetwork : NO_NETWORK;
  const districts = result.bounds ? buildDistricts(network, result.bounds, districtSources) : [];
  return { ...result, network, districts };
}
