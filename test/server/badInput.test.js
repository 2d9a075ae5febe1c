import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, mock, test } from 'node:test';
import { inspect } from 'node:util';

import { callerFor } from '../../dev/seed/inProcess.js';
import { HOUR_MS } from '../../functions/game/rules.js';
import { callables } from '../../functions/subjects.js';
import { assertCodedOutcome, readUpdateTimes } from '../support/callOutcomes.js';
import {
  listCorruptedInputs,
  listMalformedInputs,
  listOversizedInputs,
} from '../support/inputMutations.js';
import { openServer } from '../support/server.js';
import { createValidInputs } from '../support/validInputs.js';

// deleteAccount would send its authorization code to Apple, and log the failure.
mock.method(globalThis, 'fetch', () => Promise.reject(new Error('fetch is disabled in tests.')));
mock.method(console, 'error', () => {});

const CALLABLE_NAMES = Object.keys(callables);

const formatInput = (input) => inspect(input, { maxStringLength: 80 }).slice(0, 600);

async function createFixture() {
  const server = openServer();
  const { auth, inputsByName } = await createValidInputs(server);
  return { server, inputsByName, callFunction: callerFor(server, auth.uid, auth.token) };
}

describe('valid inputs', () => {
  let fixture;
  before(async () => {
    fixture = await createFixture();
  });

  test('createValidInputs has an input for every callable', () => {
    assert.deepEqual(Object.keys(fixture.inputsByName).sort(), CALLABLE_NAMES.toSorted());
  });

  test('every callable accepts its valid input', async () => {
    for (const [name, input] of Object.entries(fixture.inputsByName))
      await assert.doesNotReject(fixture.callFunction(name, input), name);
  });
});

describe('malformed and oversized inputs', () => {
  let fixture, initialUpdateTimes;
  before(async () => {
    fixture = await createFixture();
    initialUpdateTimes = await readUpdateTimes(fixture.server.db);
  });

  for (const name of CALLABLE_NAMES) {
    test(`${name} refuses them as invalid-input, with no write`, async () => {
      const validInput = fixture.inputsByName[name];
      const expectedError = { reason: 'invalid-input', code: 'invalid-argument' };
      for (const input of [...listMalformedInputs(validInput), ...listOversizedInputs(validInput)])
        await assert.rejects(fixture.callFunction(name, input), expectedError, formatInput(input));
      assert.deepEqual(await readUpdateTimes(fixture.server.db), initialUpdateTimes);
    });
  }
});

test('corrupted inputs', async (context) => {
  const { server, inputsByName, callFunction } = await createFixture();
  const readState = () => readUpdateTimes(server.db, { excludeBookkeeping: true });
  let expectedState = await readState();

  for (const [name, { requestId, ...fields }] of Object.entries(inputsByName)) {
    await context.test(`${name} responds, or refuses with a code and no change`, async () => {
      for (const corruptedFields of listCorruptedInputs(fields)) {
        // A repeated requestId would return the stored receipt and skip the handler.
        const input = { ...corruptedFields, ...(requestId && { requestId: randomUUID() }) };
        const { refusalReason } = await assertCodedOutcome(callFunction(name, input));
        if (refusalReason === 'invalid-input') continue;

        const state = await readState();
        if (refusalReason) assert.deepEqual(state, expectedState, formatInput(input));
        expectedState = state;
        // Resets the rate limits, which would also skip the handler.
        server.passTime(server.time + HOUR_MS);
      }
      assert.deepEqual(await readState(), expectedState);
    });
  }
});
