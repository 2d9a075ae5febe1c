import { once } from 'node:events';
import { MessageChannel, receiveMessageOnPort } from 'node:worker_threads';
import { InputError } from '../InputError.js';
import { sizeOfInput } from '../textFile.js';
import { StreetStore } from './osm/streets.js';
import { isOutOfMemory, MIN_HEAP_MB, startWorker, throwWorkerError } from './workers.js';

const WORKER_URL = new URL('placesWorker.js', import.meta.url);
// Enough for a city centre. An extract that was filtered to its sights, or a large table, needs more.
const HEAP_MB_PER_FILE_MB = 2.5;
const RETRY_HEAP_FACTOR = 3;
const MAX_RETRY_HEAP_MB = 6000;

async function runWorker(file, { recall, onProgress, stories, tables, encoding }, heapMb) {
  const { port1: receiver, port2: resultPort } = new MessageChannel();
  const worker = startWorker(WORKER_URL, heapMb, {
    workerData: { file, options: { stories, tables, encoding }, resultPort },
    transferList: [resultPort],
  });
  let recallError;
  worker.on('message', async ({ share, keys }) => {
    if (!keys) return onProgress?.(share);
    try {
      worker.postMessage((await recall?.(keys)) ?? new Map());
    } catch (error) {
      recallError = error;
      await worker.terminate();
    }
  });
  await once(worker, 'exit');
  if (recallError) throw recallError;
  // Deserialized only now, when the worker's heap is freed.
  const messages = [];
  for (let received; (received = receiveMessageOnPort(receiver));) messages.push(received.message);
  const [reply, ...batches] = messages;
  return { ...reply, places: batches.flat() };
}

const runWithGrowingHeap = (file, options, heapMb) =>
  runWorker(file, options, heapMb).catch((error) => {
    const nextHeapMb = heapMb * RETRY_HEAP_FACTOR;
    if (!isOutOfMemory(error) || nextHeapMb > MAX_RETRY_HEAP_MB) throwWorkerError(error);
    return runWithGrowingHeap(file, options, nextHeapMb);
  });

/** Runs `buildPlaces` on a thread, which ends before `onStreets` and `onMarkers` are called. */
export async function buildPlacesInWorker(file, { onStreets, onMarkers, ...options }) {
  const heapMb = Math.max(MIN_HEAP_MB, (HEAP_MB_PER_FILE_MB * (await sizeOfInput(file))) / 1e6);
  const { refusal, streets, markers, places, result } = await runWithGrowingHeap(
    file,
    options,
    heapMb,
  );
  if (refusal) throw new InputError(refusal);
  onStreets(StreetStore.fromMessage(streets));
  onMarkers(markers);
  return { ...result, places };
}
