// The thread of pbf.js. It reads the file at the path in `workerData`, and replies once.

import { parentPort, workerData } from 'node:worker_threads';
import { readBlocks } from './pbfFile.js';
import { readBlockGeometry } from './pbfGeometry.js';
import { GeometryStore } from './store.js';

const store = new GeometryStore();
readBlocks(workerData, (bytes) => readBlockGeometry(bytes, store));
store.finishReading();
const { message, transferList } = store.toMessage();
parentPort.postMessage(message, transferList);
