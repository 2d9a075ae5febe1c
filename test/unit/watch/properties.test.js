import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { COMMAND_TIMEOUT_MS } from '../../../watch/services/dispatcher.js';
import { getRecorderState } from '../../support/device/scenarios.js';
import { launchWatchDevice } from './watchDevice.js';

const commandType = fc.constantFrom('start-walk', 'start-ride', 'pause', 'resume', 'finish');
const commandSteps = fc.array(
  fc.record({ type: commandType, delayMs: fc.nat(COMMAND_TIMEOUT_MS / 2) }),
  { minLength: 1, maxLength: 8 },
);

/** Runs a random command history, then asserts that `sendInput` leaves the recorder unchanged. */
function assertRecorderUnchanged(inputArbitrary, sendInput) {
  const property = fc.asyncProperty(commandSteps, inputArbitrary, async (steps, input) => {
    const { device, watch } = await launchWatchDevice();
    const sentCommands = [];
    for (const { type, delayMs } of steps) {
      sentCommands.push(watch.createCommand(type));
      await watch.sendMessage(sentCommands.at(-1));
      await device.advanceTime(delayMs);
    }
    const expectedState = getRecorderState(device);
    await sendInput({ watch, sentCommands }, input);

    assert.deepEqual(getRecorderState(device), expectedState);
  });
  return fc.assert(property, { seed: 1, numRuns: 150 });
}

test('a repeated command changes nothing', () =>
  assertRecorderUnchanged(fc.nat(), ({ watch, sentCommands }, index) =>
    watch.sendMessage(sentCommands[index % sentCommands.length]),
  ));

test('a command dated outside the timeout is refused and changes nothing', () => {
  const input = fc.record({
    type: commandType,
    offsetMs: fc.integer({ min: COMMAND_TIMEOUT_MS + 1 }),
    sign: fc.constantFrom(-1, 1),
  });
  return assertRecorderUnchanged(input, async ({ watch }, { type, offsetMs, sign }) => {
    const command = watch.createCommand(type);
    const reply = await watch.sendMessage({ ...command, sentAt: command.sentAt + sign * offsetMs });
    assert.equal(reply.refusal.reason, 'stale');
  });
});

test('a command for another activity is refused and changes nothing', () => {
  const input = fc.record({ type: commandType, activityId: fc.uuid({ version: 4 }) });
  return assertRecorderUnchanged(input, async ({ watch }, { type, activityId }) => {
    assert.equal((await watch.sendCommand(type, { activityId })).refusal.reason, 'stale');
  });
});

test('a command with an invalid field is refused and changes nothing', () => {
  const input = fc.record({
    type: commandType,
    field: fc.constantFrom('version', 'id', 'type', 'sentAt', 'activityId'),
    value: fc.oneof(fc.string(), fc.boolean(), fc.constant(0.5), fc.array(fc.jsonValue())),
  });
  return assertRecorderUnchanged(input, async ({ watch }, { type, field, value }) => {
    assert.equal((await watch.sendCommand(type, { [field]: value })).refusal.reason, 'malformed');
  });
});

test('an arbitrary payload is refused and changes nothing', () => {
  const input = fc.oneof(fc.anything(), fc.json(), fc.string({ minLength: 2000 }));
  return assertRecorderUnchanged(input, async ({ watch }, payload) => {
    assert.equal((await watch.sendJson(payload)).refusal.reason, 'malformed');
  });
});
