// The thread of background.js. It receives the streets, then the markers, and replies once.

import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { StreetStore } from '../osm/streets.js';
import { prepareNetwork } from './index.js';

const messages = on(parentPort, 'message');
const receiveMessage = async () => (await messages.next()).value[0];

const { packTiles, ...network } = prepareNetwork(StreetStore.fromMessage(await receiveMessage()));
parentPort.postMessage({ ...network, tiles: packTiles(await receiveMessage()) });
