import { existsSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { FUNCTIONS_URL, HOST, PORTS, PROJECT } from '../addresses.js';
import { DEV, scratch, SetupError, start, whenReady } from './processes.js';

/** Points this process's firebase-admin, and its children's, at the emulators. */
function aimAtEmulators() {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT,
  });
}

// The CLI reads nothing outside dev/, so the real rules and libraries are linked in.
function link(target, path) {
  mkdirSync(dirname(path), { recursive: true });
  if (!existsSync(path)) symlinkSync(target, path);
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
  link('../../firestore.rules', join(DEV, '.cache/firestore.rules'));
  link('../../functions/node_modules', join(DEV, 'server/node_modules'));

  // With an inspector, all functions share one process instead of taking 170 MB and 2 s each.
  const parts = clock
    ? ['auth,firestore,functions', '--inspect-functions', PORTS.inspector]
    : ['auth,firestore'];
  const config = ['--config', join(DEV, 'firebase.json'), '--project', PROJECT];
  const cli = start('firebase', ['emulators:start', ...config, '--only', ...parts], {
    cwd: scratch('.'),
    env: { ...quietCli(), COBBLEHOP_CLOCK_FILE: clock?.file },
    onOutput,
  });
  await whenReady(cli, 'The emulators', () => cli.output.includes('All emulators ready'));
  if (clock) await proveFunctions(cli);
  aimAtEmulators();
  return cli;
}
