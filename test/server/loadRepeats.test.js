import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { callerFor } from '../../dev/seed/inProcess.js';
import { readUpdateTimes } from '../support/callOutcomes.js';
import { openServer } from '../support/server.js';
import { createValidInputs } from '../support/validInputs.js';

describe('a repeated request', () => {
  let server, inputsByName, callFunction;

  beforeEach(async () => {
    server = openServer();
    const fixture = await createValidInputs(server);
    callFunction = callerFor(server, fixture.auth.uid, fixture.auth.token);
    inputsByName = fixture.inputsByName;
    // deleteAccount would send the code to Apple.
    delete inputsByName.deleteAccount.appleAuthorizationCode;
  });

  test('to any callable returns the first response, with no change', async () => {
    const readState = () => readUpdateTimes(server.db, { excludeBookkeeping: true });
    for (const [name, input] of Object.entries(inputsByName)) {
      const expected = {
        name,
        response: await callFunction(name, input),
        state: await readState(),
      };
      const actual = { name, response: await callFunction(name, input), state: await readState() };
      assert.deepEqual(actual, expected);
    }
  });

  test('to openShift accepts the correct PIN after a failed commit', async (context) => {
    const throwError = () => {
      throw new Error('UNAVAILABLE');
    };
    context.mock.method(Object.getPrototypeOf(server.db.batch()), 'commit', throwError, {
      times: 1,
    });
    await assert.rejects(callFunction('openShift', inputsByName.openShift), /UNAVAILABLE/);

    assert.equal((await callFunction('openShift', inputsByName.openShift)).verdict, 'valid');
  });
});
