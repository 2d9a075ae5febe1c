import { once } from 'node:events';
import { InputError } from '../../InputError.js';
import { MIN_HEAP_MB, startWorker, throwWorkerError } from '../workers.js';
import { readBlocks } from './pbfFile.js';
import { readBlockTags } from './pbfTags.js';
import { GeometryStore } from './store.js';

const WORKER_URL = new URL('geometryWorker.js', import.meta.url);

const createDamageError = (path, detail) =>
  new InputError(`${path} is cut off or damaged (${detail}). Download it again.`);

async function readGeometry(worker) {
  const [message] = await once(worker, 'message');
  return GeometryStore.fromMessage(message);
}

async function readTags(path, handlers, onBytesRead) {
  const counts = { taggedNodeCount: 0, wayCount: 0 };
  const declaredBounds = readBlocks(path, (bytes, endOffset) => {
    readBlockTags(bytes, handlers, counts);
    onBytesRead(endOffset);
  });
  return { declaredBounds, ...counts };
}

/**
 * Passes the tags of an .osm.pbf file to `handlers` (see readBlockTags), while another thread reads
 * its geometry. Resolves to that GeometryStore as `store`, and the file's `declaredBounds`, if any.
 */
export async function readPbf(path, handlers, onBytesRead) {
  const worker = startWorker(WORKER_URL, MIN_HEAP_MB, { workerData: path });
  const [store, { declaredBounds, taggedNodeCount }] = await Promise.all([
    readGeometry(worker),
    readTags(path, handlers, onBytesRead),
  ]).catch(async (error) => {
    await worker.terminate();
    if (error.code?.startsWith('ERR_WORKER_')) throwWorkerError(error);
    throw createDamageError(path, error.message);
  });
  if (store.nodeCount > taggedNodeCount && store.wayCount === 0)
    throw createDamageError(path, 'it ends before its streets and buildings');
  return { store, declaredBounds };
}
