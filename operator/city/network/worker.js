// The thread of background.js. It receives the streets, then the markers, and replies once.

import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { StreetStore } from '../osm/streets.js';
import { prepareNetwork } from './index.js';

const messages = on(parentPort, 'message');
const receiveMessage = async () => (await messages.next()).value[0];

const { edges, packTiles } = prepareNetwork(StreetStore.fromMessage(await receiveMessage()));
parentPort.postMessage({ edges, tiles: packTiles(await receiveMessage()) });
