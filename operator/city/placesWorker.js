// The thread of buildPlacesInWorker.js.

import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { InputError } from '../InputError.js';
import { buildPlaces } from './buildPlaces.js';

const BATCH_SIZE = 50;

const { file, options, resultPort } = workerData;

async function recall(keys) {
  parentPort.postMessage({ keys });
  const [records] = await once(parentPort, 'message');
  return records;
}

try {
  const reply = {};
  const { places, ...result } = await buildPlaces(file, {
    ...options,
    recall,
    onProgress: (share) => parentPort.postMessage({ share }),
    onStreets: (streets) => (reply.streets = streets.toMessage()),
    onMarkers: (markers) => (reply.markers = markers),
  });
  resultPort.postMessage({ ...reply, result });
  // One message with all places would need a buffer of twice their size.
  while (places.length > 0) resultPort.postMessage(places.splice(0, BATCH_SIZE));
} catch (error) {
  // An error loses its class between threads.
  if (!(error instanceof InputError)) throw error;
  resultPort.postMessage({ refusal: error.message });
}
