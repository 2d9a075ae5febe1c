// Runs the tests that need the emulators: all of them, or the files named. Options go to node --test.
// Browser tests move their stack's clock, so files run in parallel on several stacks.
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { PORT_OFFSET } from '../dev/addresses.js';
import { checkPrerequisites, findChromium } from '../dev/stack/prerequisites.js';
import { runThenStop, SetupError, start } from '../dev/stack/processes.js';
import { exportBuild } from '../dev/stack/web.js';

const MAX_STACK_COUNT = 4;
const MIN_FILES_PER_STACK = 5;
const PORT_STRIDE = 10;

const listTestFiles = (directory) =>
  readdirSync(directory)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${directory}/${name}`);

const isBrowserTest = (file) => file.includes('test/browser/');

/** Server tests run while the app builds. Larger files go first, so the stacks finish together. */
const compareRunOrder = (a, b) =>
  isBrowserTest(a) - isBrowserTest(b) || statSync(b).size - statSync(a).size;

/** Starts a stackWorker.js process. Returns a function that runs one test file on it. */
function startWorker(index, settings) {
  const args = [join(import.meta.dirname, 'stackWorker.js'), JSON.stringify(settings)];
  const worker = start(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    env: {
      COBBLEHOP_PORT_OFFSET: PORT_OFFSET + index * PORT_STRIDE,
      // A test run is too short to repay the CPU time of Java's optimising compiler.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    },
  });
  return async (message) => {
    worker.send(message);
    const [result] = await Promise.race([once(worker, 'message'), worker.ended.then(() => [])]);
    if (!result) throw new SetupError(`Stack ${index} stopped before ${message.file} finished.`);
    return result;
  };
}

function printSummary(results) {
  const sumCounts = (label) =>
    results.reduce(
      (sum, { output }) => sum + Number(new RegExp(`ℹ ${label} (\\d+)`).exec(output)?.[1] ?? 0),
      0,
    );
  for (const { file, exitCode } of results) if (exitCode !== 0) console.log(`Failed: ${file}`);
  console.log(`${sumCounts('pass')} passed, ${sumCounts('fail') + sumCounts('cancelled')} failed`);
}

await runThenStop(async () => {
  const testOptions = process.argv.slice(2).filter((arg) => arg.startsWith('--'));
  const namedFiles = process.argv.slice(2).filter((arg) => !testOptions.includes(arg));
  const queue = namedFiles.length
    ? namedFiles
    : ['test/rules', 'test/server', 'test/browser'].flatMap(listTestFiles);
  queue.sort(compareRunOrder);

  await checkPrerequisites();
  const hasBrowserTests = queue.some(isBrowserTest);
  if (hasBrowserTests) findChromium();
  const buildPromise = hasBrowserTests && exportBuild();
  const results = [];

  async function drainQueue(index) {
    const runOnWorker = startWorker(index, { hasBrowserTests, testOptions });
    while (queue.length > 0) {
      const file = queue.shift();
      const buildDirectory = isBrowserTest(file) ? await buildPromise : null;
      const result = await runOnWorker({ file, buildDirectory });
      console.log(`▶ ${file}\n${result.output}`);
      results.push({ file, ...result });
    }
  }

  const stackCount = Math.min(
    MAX_STACK_COUNT,
    Number(process.env.COBBLEHOP_TEST_STACKS) || availableParallelism(),
    Math.ceil(queue.length / MIN_FILES_PER_STACK),
  );
  const workerPromises = Array.from({ length: stackCount }, (_, index) => drainQueue(index));
  await Promise.all([buildPromise, ...workerPromises]);

  printSummary(results);
  return Math.max(...results.map(({ exitCode }) => exitCode));
});
