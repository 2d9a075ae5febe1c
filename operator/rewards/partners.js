import { z } from 'zod';

import { cityAt } from '../../functions/game/points.js';
import { findByName } from '../../functions/game/text.js';
import { listCities } from '../../functions/platform/listCities.js';
import { getPartnerId, getPartnerRef } from '../../functions/rewards/paths.js';
import { createCredentials, generatePin } from '../../functions/rewards/pins.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';
import { createTextSchema, partnerNameSchema } from './fields.js';

function createDegreesSchema(maxDegrees) {
  const message = `must be decimal degrees from -${maxDegrees} to ${maxDegrees}, such as 48.1372`;
  return z
    .string()
    .trim()
    .regex(/^-?\d+(\.\d+)?$/, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, message);
}

const partnerOptionsSchema = z.object({
  name: partnerNameSchema,
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
  address: createTextSchema(120).optional(),
});

export const describeUnknownPartner = (name) =>
  `there is no partner named "${name}". See list-offers for the names, or use add-partner.`;

/** Validates the arguments of add-partner, and returns them with the `city` that contains them. */
export async function parsePartnerOptions(db, options) {
  const { data, error } = partnerOptionsSchema.safeParse(options);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new InputError(`${path[0]} "${oneLine(options[path[0]])}": ${message}.`);
  }
  const city = cityAt(await listCities(db), data);
  if (!city) {
    throw new InputError(
      `No imported city contains --lat ${data.lat} --lon ${data.lon}. Check that they are not swapped, or run import-city first.`,
    );
  }
  return { ...data, city };
}

/** Stores a new partner and returns its PIN, which cannot be read back later. */
export async function addPartner(db, { name, city, lat, lon, address = '', pin = generatePin() }) {
  const id = getPartnerId(name);
  const credentials = await createCredentials(pin);
  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(db.collection('partners').select('name'));
    const namesake = findByName(
      docs.map((document) => document.data()),
      name,
    );
    if (namesake) {
      throw new InputError(
        `A partner named "${namesake.name}" already exists. Give each branch its own name, or use change-pin.`,
      );
    }
    transaction.create(getPartnerRef(db, id), {
      id,
      name,
      cityId: city.id,
      lat,
      lon,
      address,
      ...credentials,
    });
  });
  return pin;
}

export const listPartners = async (db) =>
  (await db.collection('partners').orderBy('name').get()).docs.map((document) => document.data());

export async function getPartner(db, typedName) {
  const name = oneLine(typedName);
  const partner = findByName(await listPartners(db), name);
  if (!partner) throw new InputError(`partner: ${describeUnknownPartner(name)}`);
  return partner;
}

/** Replaces the PIN of `partner`, which ends its shifts and its lock. Returns the new PIN. */
export async function changePin(db, partner) {
  const pin = generatePin();
  await getPartnerRef(db, partner.id).update(await createCredentials(pin));
  return pin;
}
