import { once } from 'node:events';
import { startWorker, throwWorkerError } from '../workers.js';
import { createPathVisitor } from './paths.js';

// For fewer ways, starting a thread takes longer than the work.
const MIN_THREADED_WAY_COUNT = 500;
// Enough for the short ways of a city centre, with room for longer ones.
const HEAP_MB_PER_WAY = 0.001;

/** Starts a thread for `startNetworkBuild`. While it waits, it does not keep the process alive. */
export function startNetworkWorker(wayCount = 0) {
  const worker = startWorker(new URL('worker.js', import.meta.url), wayCount * HEAP_MB_PER_WAY);
  worker.unref();
  return worker;
}

/**
 * Starts `buildNetwork` on `startedWorker` or a new thread, so that it runs while the places are
 * prepared. Returns `finishNetwork(markers)`, which resolves to the network.
 */
export function startNetworkBuild(streets, startedWorker) {
  if (!startedWorker && streets.wayCount < MIN_THREADED_WAY_COUNT)
    return async (markers) => (await import('./index.js')).buildNetwork(streets, markers);

  const worker = startedWorker ?? startNetworkWorker(streets.wayCount);
  const reply = once(worker, 'message').catch(throwWorkerError);
  worker.postMessage(streets.toMessage());
  // Adding the listener referenced the worker again.
  worker.unref();

  return async function finishNetwork(markers) {
    worker.ref();
    worker.postMessage(markers);
    const [{ edges, ...network }] = await reply;
    return { ...network, forEachPath: createPathVisitor(edges, streets.geometry) };
  };
}
