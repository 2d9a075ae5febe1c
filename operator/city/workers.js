import { Worker } from 'node:worker_threads';
import { InputError } from '../InputError.js';

export const MIN_HEAP_MB = 200;
const YOUNG_GENERATION_MB = 24;

/**
 * Starts the module at `url` on a thread whose heap may grow to `heapMb`. With its default limit,
 * V8 lets a heap grow to four times its live data. Up to 256 MB, it collects at 1.3 times.
 */
export const startWorker = (url, heapMb, options) =>
  new Worker(url, {
    ...options,
    execArgv: [],
    resourceLimits: {
      maxOldGenerationSizeMb: Math.max(MIN_HEAP_MB, heapMb),
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MB,
    },
  });

export const isOutOfMemory = (error) => error.code === 'ERR_WORKER_OUT_OF_MEMORY';

/** Throws a worker's `error`, as an InputError if the worker reached its heap limit. */
export function throwWorkerError(error) {
  if (!isOutOfMemory(error)) throw error;
  throw new InputError(
    'The extract is too large for the memory of an import, so nothing was changed. Cut a smaller area out of it.',
  );
}
