import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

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

/** Uses node:http, which has no timeout. `fetch` gives up after 5 minutes without a response. */
async function requestFromBundler(path) {
  const [response] = await once(get(urlOf('web') + path), 'response');
  return { isOk: response.statusCode === 200, body: await text(response) };
}

/** Serves the app with live reload, and builds it once so that the first visit is quick. */
export async function serveLive(onOutput) {
  const metro = expo(['start', '--web', '--localhost', '--port', PORTS.web], { onOutput });
  await whenReady(metro, 'Expo', () => requestFromBundler('/').catch(() => null));
  const page = await requestFromBundler('/');
  const [, scriptPath] = /<script src="([^"]+)"/.exec(page.body);
  const bundle = await requestFromBundler(scriptPath);
  if (!bundle.isOk) throw new SetupError(`The app did not build:\n${metro.output}`);
  return metro;
}

/** Exports the app, which then loads much faster: for tests and benchmarks. Returns the directory. */
export async function exportBuild() {
  const directory = scratch('web');
  const build = expo(['export', '--platform', 'web', '--no-minify', '--output-dir', directory]);
  if (await build.ended) throw new SetupError(`The app did not build:\n${build.output}`);
  return directory;
}

export async function serveBuild(directory) {
  const server = createServer(sirv(directory, { dotfiles: true }));
  await once(server.listen(PORTS.web, HOST), 'listening');
}
