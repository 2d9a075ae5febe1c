import assert from 'node:assert/strict';
import { test } from 'node:test';

import { watchCommand } from '../../../watch/services/commandSchemas.js';
import { getRefusalTexts } from '../../../watch/services/protocol.js';
import { createWalk } from '../../support/device.js';
import { EXAMPLES, readProjectFile } from './projectFiles.js';
import { launchAndWalk, launchWatchDevice } from './watchDevice.js';

const START_COMMAND = EXAMPLES.commands.find(({ type }) => type === 'start-walk');

/** Device options under which the first activity has the id that the examples use. */
function createExampleOptions() {
  let idCount = 0;
  function createUuid() {
    idCount += 1;
    return `aaaaaaaa-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }
  return { extraDrivers: { ids: { createUuid } } };
}

test('there is an example of every command type', () => {
  const exampleTypes = EXAMPLES.commands.map(({ type }) => type);

  assert.deepEqual(new Set(exampleTypes), new Set(watchCommand.shape.type.options));
});

test('the phone acknowledges the example commands in order', async () => {
  const { watch } = await launchWatchDevice(createExampleOptions());

  for (const command of EXAMPLES.commands)
    assert.equal((await watch.sendMessage(command)).refusal, null, command.type);
});

test('the phone sends the example acknowledgement', async () => {
  const { watch } = await launchWatchDevice(createExampleOptions());

  assert.deepEqual(await watch.sendMessage(START_COMMAND), EXAMPLES.replies.acknowledged);
});

test('the phone sends the example refusal', async () => {
  const { device, watch } = await launchWatchDevice();
  await device.services.session.signOut();

  assert.deepEqual(await watch.sendMessage(START_COMMAND), EXAMPLES.replies.refused);
});

test('the phone sends the example reply to a malformed command', async () => {
  const { watch } = await launchWatchDevice();

  assert.deepEqual(await watch.sendJson('{'), EXAMPLES.replies.malformed);
});

test('the phone sends the example snapshot with a discovery and a notice', async () => {
  const { device, watch } = await launchAndWalk(250, createExampleOptions());
  const { position } = device.services.locationTracker.store.getState();
  const weakFixes = createWalk(device, 100, position).map((fix) => ({ ...fix, accuracyM: 60 }));
  await device.deliverFixes(weakFixes);

  assert.deepEqual(watch.getSnapshot(), EXAMPLES.snapshots.recording);
});

test('the phone sends the example snapshot of a paused ride in miles', async () => {
  const { device, watch } = await launchWatchDevice(createExampleOptions());
  device.account.settings.setState({ units: 'mi' });
  await watch.sendCommand('start-ride');
  await watch.sendCommand('pause');

  assert.deepEqual(watch.getSnapshot(), EXAMPLES.snapshots.paused);
});

test('the phone sends the example snapshot after a scored walk', async () => {
  const { watch } = await launchAndWalk(250);
  await watch.sendCommand('finish');

  assert.deepEqual(watch.getSnapshot(), EXAMPLES.snapshots.idle);
});

test('docs/watch.md lists every refusal reason', () => {
  const text = readProjectFile('docs/watch.md');
  const missingReasons = Object.keys(getRefusalTexts()).filter(
    (reason) => !text.includes(`\`${reason}\``),
  );

  assert.deepEqual(missingReasons, []);
});
