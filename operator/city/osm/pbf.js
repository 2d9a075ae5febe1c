import { once } from 'node:events';
import { InputError } from '../../InputError.js';
import { MIN_HEAP_MB, startWorker } from '../workers.js';
import { readBlocks } from './pbfFile.js';
import { readBlockTags } from './pbfTags.js';
import { GeometryStore } from './store.js';

const createDamageError = (path, detail) =>
  new InputError(`${path} is cut off or damaged (${detail}). Download it again.`);

/**
 * Passes the tags of an .osm.pbf file to `handlers` (see readBlockTags), while another thread reads
 * its geometry. Resolves to that GeometryStore as `store`, and the file's `declaredBounds`, if any.
 */
export async function readPbf(path, handlers, onBytesRead) {
  const worker = startWorker(new URL('geometryWorker.js', import.meta.url), MIN_HEAP_MB, {
    workerData: path,
  });
  let taggedNodeCount = 0;
  function onNode(id, tags) {
    taggedNodeCount += 1;
    handlers.onNode(id, tags);
  }
  const countingHandlers = { ...handlers, onNode };

  try {
    const [[message], declaredBounds] = await Promise.all([
      once(worker, 'message'),
      readBlocks(path, (bytes, endOffset) => {
        readBlockTags(bytes, countingHandlers);
        onBytesRead(endOffset);
      }),
    ]);
    const store = GeometryStore.fromMessage(message);
    if (store.nodeCount > taggedNodeCount && store.wayCount === 0)
      throw new Error('it ends before its streets and buildings');
    return { store, declaredBounds };
  } catch (error) {
    await worker.terminate();
    throw createDamageError(path, error.message);
  }
}
