import { readdirSync } from 'node:fs';

import { startBackend } from '../dev/stack/backend.js';
import { startEmulators } from '../dev/stack/emulators.js';
import { checkPrerequisites, findChromium } from '../dev/stack/prerequisites.js';
import { runThenStop, start } from '../dev/stack/processes.js';
import { serveBuild } from '../dev/stack/web.js';
import { addDays, mondayOf } from '../functions/game/calendar.js';

// Runs the tests that need the emulators: all of them, or the files named. Options go to node --test.

const filesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`);

const options = process.argv.slice(2).filter((arg) => arg.startsWith('--'));
const named = process.argv.slice(2).filter((arg) => !options.includes(arg));
const files = named.length ? named : ['test/rules', 'test/server', 'test/browser'].flatMap(filesIn);
const inBrowser = files.filter((file) => file.includes('test/browser/'));
const inProcess = files.filter((file) => !inBrowser.includes(file));

/** Next week's Tuesday morning, so that day and week boundaries fall the same way in every run. */
function getStartTimeMs() {
  const today = new Date().toISOString().slice(0, 10);
  return Date.parse(`${addDays(mondayOf(today), 8)}T08:00Z`);
}

function runTests(paths, atOnce) {
  const args = ['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`, ...options];
  const stdio = ['ignore', 'inherit', 'inherit'];
  return paths.length && start(process.execPath, [...args, ...paths], { stdio }).ended;
}

await runThenStop(async () => {
  await checkPrerequisites();
  if (inBrowser.length) {
    findChromium();
    await Promise.all([startBackend({ startTimeMs: getStartTimeMs() }), serveBuild()]);
  } else {
    await startEmulators({});
  }
  // Browser tests move the one dev clock, so they take turns.
  return Math.max(await runTests(inProcess, 2), await runTests(inBrowser, 1));
});
