import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { restoreColumns } from '../osm/columns.js';
import { createPathVisitor } from './paths.js';

// For fewer ways, starting a thread takes longer than the work.
const MIN_THREADED_WAY_COUNT = 500;
// V8 lets less garbage pile up in a heap with a lower limit.
const WORKER_OPTIONS = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: 1500 } };

/**
 * Starts `buildNetwork` on another thread, so that it runs while the places are prepared. Returns
 * `finishNetwork(markers)`, which resolves to the network.
 */
export function startNetworkBuild(streets) {
  if (streets.wayCount < MIN_THREADED_WAY_COUNT)
    return async (markers) => (await import('./index.js')).buildNetwork(streets, markers);

  const worker = new Worker(new URL('worker.js', import.meta.url), WORKER_OPTIONS);
  const reply = once(worker, 'message');
  worker.postMessage(streets.toMessage());
  // An import that fails before `finishNetwork` must not be kept alive by the thread.
  worker.unref();

  return async function finishNetwork(markers) {
    worker.ref();
    worker.postMessage(markers);
    const [{ edges, tiles }] = await reply.finally(() => worker.terminate());
    return { tiles, forEachPath: createPathVisitor(restoreColumns(edges), streets.geometry) };
  };
}
