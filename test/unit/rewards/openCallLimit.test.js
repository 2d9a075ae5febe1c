import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { invoke } from '../../../functions/platform/invoke.js';
import { OPEN_CALL_LIMIT } from '../../../functions/platform/rateLimit.js';

const OPEN_CALLABLE = { open: true, input: z.object({}), run: () => 'accepted' };

const invokeFromAddress = (ip, timeMs = 0) =>
  invoke({ now: () => timeMs }, 'example', OPEN_CALLABLE, { data: {}, rawRequest: { ip } });

async function exhaustLimit(ip) {
  for (let count = 0; count < OPEN_CALL_LIMIT.most; count += 1) await invokeFromAddress(ip);
}

test('an open callable refuses an address that is over the limit', async () => {
  await exhaustLimit('192.0.2.1');
  await assert.rejects(invokeFromAddress('192.0.2.1'), { reason: 'too-many-requests' });
});

test('the limit of one address does not affect another', async () => {
  await exhaustLimit('192.0.2.2');
  assert.equal(await invokeFromAddress('192.0.2.3'), 'accepted');
});

test('the limit resets after its period', async () => {
  await exhaustLimit('192.0.2.4');
  assert.equal(await invokeFromAddress('192.0.2.4', OPEN_CALL_LIMIT.perMs), 'accepted');
});

test('a first X-Forwarded-For entry does not reset the limit', async () => {
  await exhaustLimit('192.0.2.5');
  const headers = { 'x-forwarded-for': '198.51.100.1, 192.0.2.5' };
  const request = { data: {}, rawRequest: { ip: '198.51.100.1', headers } };

  await assert.rejects(invoke({ now: () => 0 }, 'example', OPEN_CALLABLE, request), {
    reason: 'too-many-requests',
  });
});
