import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { HOST, PORTS, urlOf } from '../addresses.js';
import { DEV, ROOT, scratch, SetupError, start, whenReady } from './processes.js';

const expo = (args, options) =>
  start(
    process.execPath,
    ['--dns-result-order=ipv4first', join(ROOT, 'node_modules/expo/bin/cli'), ...args],
    {
      cwd: DEV,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
      ...options,
    },
  );

/** Serves the app with live reload, and builds it once so that the first visit is quick. */
export async function serveLive(onOutput) {
  const metro = expo(['start', '--web', '--localhost', '--port', PORTS.web], { onOutput });
  const page = () => fetch(urlOf('web')).then((reply) => reply.text());
  await whenReady(metro, 'Expo', () => page().catch(() => null));
  const [, script] = /<script src="([^"]+)"/.exec(await page());
  const bundle = await fetch(urlOf('web') + script);
  if (!bundle.ok) throw new SetupError(`The app did not build:\n${metro.output}`);
  await bundle.arrayBuffer();
  return metro;
}

/** Serves a finished build, which loads much faster: for tests and benchmarks. */
export async function serveBuild() {
  const folder = scratch('web');
  const build = expo(['export', '--platform', 'web', '--no-minify', '--output-dir', folder]);
  if (await build.ended) throw new SetupError(`The app did not build:\n${build.output}`);
  await once(createServer(sirv(folder, { dotfiles: true })).listen(PORTS.web, HOST), 'listening');
}
