import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { SHOP_CODE_LENGTH, spacedCode } from '../../functions/game/codes.js';
import { cityAt } from '../../functions/game/points.js';
import { findByName } from '../../functions/game/text.js';
import { listCities } from '../../functions/platform/listCities.js';
import { randomCode } from '../../functions/platform/randomCode.js';
import { getPartnerRef } from '../../functions/rewards/paths.js';
import { createCredentials, generatePin } from '../../functions/rewards/pins.js';
import { listPartners } from '../../functions/rewards/queries.js';
import { InputError } from '../InputError.js';
import { addAuditEntry, listAuditEntries } from '../support/auditLog.js';
import { formatAuditLog, formatUtcTime } from '../support/format.js';
import { oneLine } from '../textFile.js';
import { partnerNameSchema } from './fields.js';
import { writeShopList } from './shopList.js';

function createDegreesSchema(maxDegrees) {
  const message = `must be decimal degrees from -${maxDegrees} to ${maxDegrees}, such as 48.1372`;
  return z
    .string()
    .trim()
    .regex(/^-?\d+(\.\d+)?$/, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, message);
}

/** An empty text removes the stored value. */
const createDetailSchema = (maxLength) =>
  z
    .string()
    .transform(oneLine)
    .pipe(z.string().max(maxLength, `must have at most ${maxLength} characters`));

const partnerOptionsSchema = z
  .object({
    name: partnerNameSchema,
    lat: createDegreesSchema(90),
    lon: createDegreesSchema(180),
    address: createDetailSchema(120),
    hours: createDetailSchema(200),
  })
  .partial();

export const describeUnknownPartner = (name) =>
  `there is no partner named "${name}". See list-offers for the names, or use add-partner.`;

/**
 * Validates typed details. If they change the position of `storedPartner`, or set the first one,
 * the result also has the `city` that contains it.
 */
export async function parsePartnerOptions(db, options, storedPartner) {
  const { data, error } = partnerOptionsSchema.safeParse(options);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new InputError(`${path[0]} "${oneLine(options[path[0]])}": ${message}.`);
  }
  if (data.lat === undefined && data.lon === undefined) return data;

  const { lat, lon } = { ...storedPartner, ...data };
  const city = cityAt(await listCities(db), { lat, lon });
  if (!city) {
    throw new InputError(
      `No imported city contains --lat ${lat} --lon ${lon}. Check that they are not swapped, or run import-city first.`,
    );
  }
  return { ...data, city };
}

export function assertNameIsFree(partners, name) {
  const duplicate = findByName(partners, name);
  if (!duplicate) return;
  const remedy = duplicate.closedAt
    ? 'It is closed: use reopen-partner or rename-partner.'
    : 'Give each branch its own name, or use change-pin.';
  throw new InputError(`A partner named "${duplicate.name}" already exists. ${remedy}`);
}

export function assertMigrated(partners) {
  if (partners.every(({ shopCode }) => shopCode)) return;
  throw new InputError('The partners are stored in an older format. Run migrate first.');
}

/** Returns a code that none of `partners` has. */
export function generateShopCode(partners) {
  const code = randomCode(SHOP_CODE_LENGTH);
  return partners.some(({ shopCode }) => shopCode === code) ? generateShopCode(partners) : code;
}

/** Stores a new partner. Returns `{ partner, pin }`, and the PIN cannot be read back later. */
export async function addPartner(db, values) {
  const { name, city, lat, lon, address = '', hours = '', shopCode, pin = generatePin() } = values;
  const credentials = await createCredentials(pin);
  return db.runTransaction(async (transaction) => {
    const partners = await listPartners(db, transaction);
    assertMigrated(partners);
    assertNameIsFree(partners, name);
    const partner = {
      id: randomUUID(),
      name,
      cityId: city.id,
      timeZone: city.timeZone,
      lat,
      lon,
      address,
      hours,
      closedAt: null,
      shopCode: shopCode ?? generateShopCode(partners),
      ...credentials,
    };
    transaction.create(getPartnerRef(db, partner.id), partner);
    writeShopList(db, transaction, city.id, [...partners, partner]);
    return { partner, pin };
  });
}

export async function getPartner(db, nameOrId) {
  const text = oneLine(nameOrId);
  const partners = await listPartners(db);
  assertMigrated(partners);
  const partner = partners.find(({ id }) => id === text) ?? findByName(partners, text);
  if (!partner) throw new InputError(`partner: ${describeUnknownPartner(text)}`);
  return partner;
}

/** Replaces the PIN of `partner`, which ends its shifts and its locks. Returns the new PIN. */
export async function changePin(db, partner, { reason, now = Date.now() } = {}) {
  const pin = generatePin();
  const ref = getPartnerRef(db, partner.id);
  const batch = db.batch().update(ref, await createCredentials(pin));
  addAuditEntry(batch, ref, { action: 'change-pin', reason, at: now });
  await batch.commit();
  return pin;
}

export const listPartnerChanges = (db, partner) => listAuditEntries(getPartnerRef(db, partner.id));

export const formatPartner = (partner) =>
  [
    `${partner.name} (${partner.cityId}, id ${partner.id})`,
    `State: ${partner.closedAt ? `closed since ${formatUtcTime(partner.closedAt)}` : 'open'}`,
    `Shop code: ${spacedCode(partner.shopCode)}`,
    `Address: ${partner.address || 'none'} (${partner.lat}, ${partner.lon})`,
    `Hours: ${partner.hours || 'none'}`,
    formatAuditLog(partner.auditLog),
  ].join('\n');
