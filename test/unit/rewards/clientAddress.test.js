import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getClientAddress } from '../../../functions/platform/clientAddress.js';

const getAddress = (header, trustedProxies) =>
  getClientAddress({ headers: { 'x-forwarded-for': header } }, trustedProxies);

test('entries that the caller sent do not change the address', () => {
  const property = fc.property(
    fc.oneof(fc.string(), fc.ipV4(), fc.ipV6()),
    (sentText) => getAddress(`${sentText},192.0.2.1`) === '192.0.2.1',
  );
  fc.assert(property, { seed: 1 });
});

test('a trusted proxy is skipped', () => {
  assert.equal(getAddress('198.51.100.7, 192.0.2.1, 203.0.113.9', ['203.0.113.9']), '192.0.2.1');
});

test('a caller that bypasses the trusted proxy is counted by its own address', () => {
  assert.equal(getAddress('198.51.100.7, 203.0.113.9, 192.0.2.1', ['203.0.113.9']), '192.0.2.1');
});

test('IPv6 addresses are counted by their /56 prefix', () => {
  assert.equal(getAddress('2001:db8:0:1ff:1:2:3:4'), '2001:db8:0:100::');
});

test('an IPv4-mapped address is counted as its IPv4 address', () => {
  assert.equal(getAddress('::ffff:192.0.2.1'), '192.0.2.1');
});
