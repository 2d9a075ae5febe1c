import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { HOST, PORT_OFFSET, PORTS } from '../addresses.js';
import { SetupError } from './processes.js';

const MAX_PORT_OFFSET = 50_000;

const PROGRAMS = {
  java: 'Java is missing. The Firestore emulator needs Java 17 or later on the PATH.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
};

async function requireFreePort([name, port]) {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening').catch(() => {
    throw new SetupError(
      `Port ${port} (${name}) is busy. Stop what is using it, or move every port with COBBLEHOP_PORT_OFFSET=${PORT_OFFSET + 100}.`,
    );
  });
  await once(server.close(), 'close');
}

export async function checkPrerequisites() {
  if (!process.features.require_module) {
    throw new SetupError(`Node ${process.version} is too old. Use 20.19.4, 22.13, 24 or later.`);
  }
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) throw new SetupError(advice);
  }
  if (!Number.isInteger(PORT_OFFSET) || PORT_OFFSET < 0 || PORT_OFFSET > MAX_PORT_OFFSET) {
    throw new SetupError(
      `COBBLEHOP_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, not "${process.env.COBBLEHOP_PORT_OFFSET}".`,
    );
  }
  await Promise.all(Object.entries(PORTS).map(requireFreePort));
}

export function findChromium() {
  // The headless shell comes first, because it needs much less CPU time than the full browser.
  const names = [
    process.env.CHROMIUM_PATH,
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
  ];
  const path = names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupError('Chromium is missing. Put it on the PATH or set CHROMIUM_PATH.');
  return path;
}
