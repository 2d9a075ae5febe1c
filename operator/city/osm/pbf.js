import { once } from 'node:events';
import { InputError } from '../../InputError.js';
import { MIN_HEAP_MB, startWorker } from '../workers.js';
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
  let taggedNodeCount = 0;
  function onNode(id, tags) {
    taggedNodeCount += 1;
    handlers.onNode(id, tags);
  }
  const countingHandlers = { ...handlers, onNode };
  const declaredBounds = readBlocks(path, (bytes, endOffset) => {
    readBlockTags(bytes, countingHandlers);
    onBytesRead(endOffset);
  });
  return { declaredBounds, taggedNodeCount };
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
  ]).catch(async ({ message }) => {
    await worker.terminate();
    throw createDamageError(path, message);
  });
  if (store.nodeCount > taggedNodeCount && store.wayCount === 0)
    throw createDamageError(path, 'it ends before its streets and buildings');
  return { store, declaredBounds };
}
