import { randomBytes, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { PIN_LENGTH } from '../game/vouchers.js';
import { randomCode } from '../platform/randomCode.js';

// OWASP's 16 MiB scrypt setting: four concurrent hashes fit a 256 MiB function instance.
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

const deriveKey = (pin, salt) => promisify(scrypt)(pin, salt, KEY_BYTES, SCRYPT_OPTIONS);
const generateHex = (byteCount) => randomBytes(byteCount).toString('hex');

/** Matches no PIN. Verifying against it makes an unknown code as slow as a wrong PIN. */
export const DUMMY_PIN_HASH = `${generateHex(SALT_BYTES)}:${generateHex(KEY_BYTES)}`;

export const generatePin = () => randomCode(PIN_LENGTH, '0123456789');

/** A shift records the `pinId` that opened it, so new credentials end every shift. */
export async function createCredentials(pin) {
  const salt = generateHex(SALT_BYTES);
  const key = await deriveKey(pin, salt);
  return {
    pinId: randomUUID(),
    pinHash: `${salt}:${key.toString('hex')}`,
    shiftTokenKey: generateHex(KEY_BYTES),
  };
}

export async function verifyPin(pin, pinHash) {
  const [salt, expectedKey] = pinHash.split(':');
  return timingSafeEqual(await deriveKey(pin, salt), Buffer.from(expectedKey, 'hex'));
}
