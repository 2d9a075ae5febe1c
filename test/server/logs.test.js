import assert from 'node:assert/strict';
import { before, describe, mock, test } from 'node:test';
import { inspect } from 'node:util';

import { buildFunctions } from '../../functions/deploy.js';
import { decodeTrack } from '../../functions/game/trackCodec.js';
import { schedules } from '../../functions/subjects.js';
import { openServer } from '../support/server.js';
import { createValidInputs } from '../support/validInputs.js';

// deleteAccount would send its authorization code to Apple.
mock.method(globalThis, 'fetch', () => Promise.reject(new Error('fetch is disabled in tests.')));

/** Returns what `runFunction` writes, and the error that it throws, which Cloud Functions logs. */
async function captureLog(runFunction) {
  // The test runner reports through stdout, so only stderr is silenced.
  const writeMocks = [
    mock.method(process.stdout, 'write'),
    mock.method(process.stderr, 'write', () => true),
  ];
  const [{ reason: error }] = await Promise.allSettled([runFunction()]);
  const chunks = writeMocks.flatMap((write) => write.mock.calls.map((call) => call.arguments[0]));
  for (const write of writeMocks) write.mock.restore();
  return chunks.join('') + (error ? inspect(error, { depth: null }) : '');
}

function listSecrets(inputsByName) {
  const { submitActivity, openShift, endShift, sendFriendRequest, deleteAccount } = inputsByName;
  return {
    encodedTrack: submitActivity.track.slice(0, 40),
    // Every longitude of the track and of the places is 10.00xxxx.
    longitude: String(decodeTrack(submitActivity.track).at(-1).lon).slice(0, 5),
    pin: openShift.pin,
    voucherCode: openShift.code,
    shiftToken: endShift.shiftToken,
    friendCode: sendFriendRequest.code,
    appleAuthorizationCode: deleteAccount.appleAuthorizationCode,
  };
}

describe('server logs', () => {
  const server = openServer();
  let functions, auth, inputsByName, secrets;

  before(async () => {
    process.env.GCLOUD_PROJECT = server.projectId;
    functions = buildFunctions(server);
    ({ auth, inputsByName } = await createValidInputs(server));
    secrets = listSecrets(inputsByName);
  });

  const captureCallLog = (name, data) => captureLog(() => functions[name].run({ auth, data }));

  function assertNoSecrets(log, functionName) {
    const leakedNames = Object.keys(secrets).filter((name) => log.includes(secrets[name]));
    assert.deepEqual(leakedNames, [], `${functionName} logged ${leakedNames.join(', ')}.`);
  }

  /** Firestore's errors quote document paths and field values. */
  function injectDatabaseError(context) {
    const secretsText = Object.values(secrets).join(' ');
    const throwError = () => {
      const error = new RangeError(`${secretsText}\n    at ${secretsText}`, { cause: secrets });
      throw Object.assign(error, { code: 3, details: secretsText });
    };
    for (const methodName of ['collection', 'doc'])
      context.mock.method(Object.getPrototypeOf(server.db), methodName, throwError);
  }

  test('a refused call logs no position, PIN or code', async () => {
    for (const [name, input] of Object.entries(inputsByName))
      assertNoSecrets(await captureCallLog(name, { ...input, requestId: 7 }), name);
  });

  test('an unexpected error in a callable logs no position, PIN or code', async (context) => {
    injectDatabaseError(context);
    for (const [name, input] of Object.entries(inputsByName))
      assertNoSecrets(await captureCallLog(name, input), name);
  });

  test('an unexpected error in a schedule logs no position, PIN or code', async (context) => {
    injectDatabaseError(context);
    for (const name of Object.keys(schedules))
      assertNoSecrets(await captureLog(() => functions[name].run()), name);
  });

  test('an unexpected error logs its type, status code and stack frames', async (context) => {
    injectDatabaseError(context);
    const log = await captureCallLog('redeemOffer', inputsByName.redeemOffer);
    assert.match(log, /RangeError \(code 3\).*\n\s+at .*redeemOffer\.js/s);
  });

  const SETUP_ERRORS = {
    'a missing permission': [7, 'Missing or insufficient permissions.'],
    'a missing index': [9, 'The query requires an index. You can create it here: the link'],
    'a missing exemption': [9, 'The query requires a COLLECTION_GROUP_ASC index for collection a'],
  };
  for (const [cause, [code, message]] of Object.entries(SETUP_ERRORS)) {
    test(`the error for ${cause} is logged with its text`, async (context) => {
      context.mock.method(Object.getPrototypeOf(server.db), 'collection', () => {
        throw Object.assign(new Error(message), { code });
      });
      assert.ok((await captureCallLog('redeemOffer', inputsByName.redeemOffer)).includes(message));
    });
  }

  // Last, because it deletes the account.
  test('a successful call logs no position, PIN or code', async () => {
    const responses = [];
    for (const [name, data] of Object.entries(inputsByName)) {
      const runCallable = async () => responses.push(await functions[name].run({ auth, data }));
      assertNoSecrets(await captureLog(runCallable), name);
    }
    assert.equal(responses.length, Object.keys(inputsByName).length);
  });
});
