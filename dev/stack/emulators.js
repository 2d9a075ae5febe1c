import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { FUNCTIONS_URL, HOST, PORTS, PROJECT, urlOf } from '../addresses.js';
import { DEV, ROOT, scratch, SetupError, start, whenReady } from './processes.js';

/** Points this process's firebase-admin, and its children's, at the emulators. */
function aimAtEmulators() {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT,
  });
}

/** Writes this run's Firebase project. The CLI reads nothing outside it, so the sources are linked. */
function writeProjectDirectory() {
  mkdirSync(scratch('server'));
  symlinkSync(join(ROOT, 'firestore.rules'), scratch('firestore.rules'));
  symlinkSync(join(ROOT, 'functions/node_modules'), scratch('server/node_modules'));
  for (const path of ['server/index.cjs', 'server/package.json'])
    symlinkSync(join(DEV, path), scratch(path));

  const getAddress = (name) => ({ host: HOST, port: PORTS[name] });
  const names = ['auth', 'functions', 'eventarc', 'tasks', 'hub', 'logging'];
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'server', runtime: 'nodejs24' },
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, getAddress(name)])),
      firestore: { ...getAddress('firestore'), websocketPort: PORTS.firestoreSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(scratch('firebase.json'), JSON.stringify(config));
}

/** Settings under which the CLI asks the internet for no news, updates or versions. */
function quietCli() {
  const store = scratch('config/configstore/firebase-tools.json');
  mkdirSync(dirname(store), { recursive: true });
  writeFileSync(store, JSON.stringify({ motd: { fetched: Date.now() } }));
  return {
    XDG_CONFIG_HOME: scratch('config'),
    TMPDIR: scratch('.'),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    METADATA_SERVER_DETECTION: 'none',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Discovery would otherwise listen on a random port, which may be one of another stack's.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };
}

// The CLI says "ready" even when the functions failed to load. A call also warms them up.
async function proveFunctions(cli) {
  const reply = await fetch(`${FUNCTIONS_URL}/createProfile`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"data":{}}',
  });
  if (reply.status !== 401) throw new SetupError(`The functions did not load:\n${cli.output}`);
}

/** Starts Auth and Firestore, and the functions too when given a dev clock for them to run on. */
export async function startEmulators({ clock, onOutput }) {
  writeProjectDirectory();

  // With an inspector, all functions share one process instead of taking 170 MB and 2 s each.
  const parts = clock
    ? ['auth,firestore,functions', '--inspect-functions', PORTS.inspector]
    : ['auth,firestore'];
  const cli = start('firebase', ['emulators:start', '--project', PROJECT, '--only', ...parts], {
    cwd: scratch('.'),
    env: { ...quietCli(), COBBLEHOP_CLOCK_FILE: clock?.file },
    onOutput,
  });
  await whenReady(cli, 'The emulators', () => cli.output.includes('All emulators ready'));
  if (clock) await proveFunctions(cli);
  aimAtEmulators();
  return cli;
}

/** Deletes every document and user of PROJECT. */
export async function clearEmulators() {
  const urls = [
    `${urlOf('firestore')}/emulator/v1/projects/${PROJECT}/databases/(default)/documents`,
    `${urlOf('auth')}/emulator/v1/projects/${PROJECT}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}.`);
  }
}
