import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { Refusal } from '../../../functions/game/refusals/index.js';
import { logError, logEvent } from '../../../services/diagnostics/log.js';
import { MAX_LOG_CHARACTERS } from '../../../services/platform/diagnostics.js';
import { createWalk } from '../../support/device.js';
import { launchDevice, recordActivity } from '../../support/device/scenarios.js';

const LOG_PATH = 'v1/diagnostics.json';

mock.method(console, 'warn', () => {});

async function shareLog(device) {
  await device.services.diagnostics.shareLog();
  return device.sharing.files.at(-1).text;
}

test('a crash is in the log after the next launch, with its type and stack frames', async () => {
  const device = await launchDevice();
  await device.crashes.emitFatalError(new RangeError('Injected crash'));
  await device.launchApp();
  assert.match(
    await shareLog(device),
    /1\.1\.0 uncaught-error isFatal=true error=RangeError\n\s+at .*diagnostics\.test\.js/,
  );
});

test('a server fault is logged with the name of the call and its codes', async () => {
  const device = await launchDevice();
  device.server.handlers.submitActivity = () => {
    throw new Refusal('server-error', { functionsCode: 'functions/not-found' });
  };
  await recordActivity(device, createWalk(device, 100));
  assert.match(
    await shareLog(device),
    /call-failed name=submitActivity .*reason=server-error .*functionsCode=functions\/not-found/,
  );
});

test('being offline logs no failure', async () => {
  const device = await launchDevice({ isOnline: false });
  await recordActivity(device, createWalk(device, 100));
  assert.doesNotMatch(await shareLog(device), /-failed/);
});

const SECRETS = {
  'a position': 48.137154,
  'a name': 'Old Mill',
  'an e-mail address': 'explorer@example.com',
  'a PIN': '482913',
  'a token': 'f5cac3801c441904aac4cc878ff35372',
};
for (const [title, secret] of Object.entries(SECRETS)) {
  test(`${title} in an error or in the details stays out of the log`, async () => {
    const device = await launchDevice();
    const error = new Error(`${secret}\n    at ${secret}`);
    await logError('test-failed', Object.assign(error, { code: secret }), { secret });
    const log = await shareLog(device);
    assert.match(log, /test-failed/);
    assert.ok(!log.includes(secret), log);
  });
}

test('a damaged value is logged without the account id', async () => {
  const device = await launchDevice();
  device.storage.setItem(`v1/accounts/${device.auth.uid}/settings`, '{"un');
  await device.launchApp();
  assert.match(await shareLog(device), /record-unreadable record=accounts\/\*\/settings/);
});

test('a thrown value that is no Error is logged', async () => {
  const device = await launchDevice();
  for (const value of [undefined, null, 'text', { stack: null }]) await logError('odd', value);
  assert.match(await shareLog(device), /×4 1\.1\.0 odd/);
});

test('the file is capped by dropping the oldest entries', async () => {
  const device = await launchDevice();
  for (let index = 0; index < 400; index += 1) await logEvent('counted', { index });
  const text = device.files.contents.get(LOG_PATH);
  assert.ok(text.length <= MAX_LOG_CHARACTERS);
  assert.deepEqual([text.includes('index=0"'), text.includes('index=399')], [false, true]);
});

test('a fault that repeats 1,000 times writes the file 10 times', async () => {
  const device = await launchDevice();
  const writtenPaths = [];
  device.files.shouldFailWrite = (path) => void writtenPaths.push(path);
  for (let index = 0; index < 1000; index += 1) await logEvent('repeated');
  assert.equal(writtenPaths.length, 10);
});

test('on a full disk, the log is shared from memory', async () => {
  const device = await launchDevice();
  device.files.shouldFailWrite = () => true;
  await logEvent('unsaved');
  assert.match(await shareLog(device), /unsaved/);
});
