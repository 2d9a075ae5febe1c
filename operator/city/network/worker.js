// The thread of background.js. It receives the streets, then the markers, and replies once.

import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { StreetStore } from '../osm/streets.js';
import { prepareNetwork } from './index.js';

const messages = on(parentPort, 'message');
const receiveMessage = async () => (await messages.next()).value[0];

const { packTiles, ...network } = prepareNetwork(StreetStore.fromMessage(await receiveMessage()));
const tiles = packTiles(await receiveMessage());
const edgeBuffers = Object.values(network.edges).map(({ buffer }) => buffer);
parentPort.postMessage({ ...network, tiles }, edgeBuffers);
// Ends the thread now, so that the main thread does not wait for its teardown later.
parentPort.close();
