import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { ROOT } from '../../../dev/stack/processes.js';
import { reportProgress } from '../../../dev/stack/progress.js';

const runWithOffset = (offset, args) =>
  spawnSync(process.execPath, args, {
    cwd: ROOT,
    encoding: 'utf8',
    env: { ...process.env, COBBLEHOP_PORT_OFFSET: offset },
  });

function listPorts(offset) {
  const script = `import('./dev/addresses.js').then(({ PORTS }) => console.log(JSON.stringify(PORTS)))`;
  return Object.values(JSON.parse(runWithOffset(offset, ['--eval', script]).stdout));
}

test('COBBLEHOP_PORT_OFFSET is added to every port', () => {
  const expectedPorts = listPorts('0').map((port) => port + 100);

  assert.deepEqual(listPorts('100'), expectedPorts);
});

test('stacks at round offsets share no port', () => {
  const ports = ['0', '10', '20', '30', '100', '200', '1000'].flatMap(listPorts);

  assert.equal(new Set(ports).size, ports.length);
});

test('an invalid COBBLEHOP_PORT_OFFSET is named in the error', () => {
  const { status, stderr } = runWithOffset('ten', ['dev/launch.js']);

  assert.equal(status, 1);
  assert.match(stderr, /COBBLEHOP_PORT_OFFSET must be an integer .* not "ten"/);
});

test('a step that takes 10 minutes reports progress and returns its result', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval', 'setTimeout'] });
  const log = t.mock.method(console, 'log', () => {});
  const step = new Promise((resolve) => setTimeout(resolve, 600_001, 'bundle'));

  const resultPromise = reportProgress('Bundling', step);
  t.mock.timers.tick(600_001);

  assert.equal(await resultPromise, 'bundle');
  assert.deepEqual(
    log.mock.calls.slice(-2).map((call) => call.arguments[0]),
    ['Bundling: still working after 600 s.', 'Bundling: done.'],
  );
});
