import assert from 'node:assert/strict';
import { test } from 'node:test';

import { publishCity } from '../../functions/cities/publish.js';
import { boundsOf } from '../../functions/game/geo.js';
import { listCities } from '../../functions/platform/listCities.js';
import { parseCityOptions } from '../../operator/city/cityOptions.js';
import { importOffers, setOfferActive } from '../../operator/rewards/offers.js';
import { getPartner } from '../../operator/rewards/partners.js';
import { openMigratedServer } from '../support/format1Server.js';
import { createPartner, openServerWithCity, readOffer } from '../support/rewards.js';
import { openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

/** Publishes a city for each of `optionSets`, and returns the cities that exist afterwards. */
async function publishCities(...optionSets) {
  const { db, time } = openServer();
  const content = { bounds: boundsOf([TOWN_SQUARE], 1000), places: [placeAt(TOWN_SQUARE)] };
  for (const options of optionSets)
    await publishCity(
      db,
      { ...parseCityOptions({ timeZone: 'UTC', ...options }), ...content },
      time,
    );
  return listCities(db);
}

test('a city in Turkish capitals updates the stored one under its id', async () => {
  const cities = await publishCities({ name: 'Diyarbakır' }, { name: 'DİYARBAKIR' });

  assert.deepEqual(
    cities.map(({ id }) => id),
    ['diyarbakır'],
  );
});

test('a city’s names in other languages outlast the next import', async () => {
  const [city] = await publishCities(
    { name: 'Munich', names: ['DE = München'] },
    { name: 'Munich' },
  );

  assert.deepEqual(city.names, { de: 'München' });
});

test('a name in --names with no language is refused', async () => {
  await assert.rejects(publishCities({ name: 'Munich', names: ['München'] }), /such as de=München/);
});

test('a partner cannot be added again in Turkish capitals', async () => {
  const server = await openServerWithCity();
  await createPartner(server, { name: 'Diyarbakır Fırını' });

  await assert.rejects(
    createPartner(server, { name: 'DİYARBAKIR FIRINI' }),
    /"Diyarbakır Fırını" already exists/,
  );
});

async function openServerWithFormat1Offer() {
  const server = await openMigratedServer();
  const [document] = (await server.db.collection('offers').limit(1).get()).docs;
  return { server, offer: document.data() };
}

test('an import updates a format 1 offer under its stored id', async () => {
  const { server, offer } = await openServerWithFormat1Offer();
  const values = {
    ...offer,
    partner: offer.partnerName.toUpperCase(),
    title: offer.title.toUpperCase(),
    cost: 7,
  };
  await importOffers(server.db, { path: 'offers.csv', rows: [{ row: 2, values }] });

  assert.equal((await readOffer(server, offer.id)).cost, 7);
});

test('a format 1 offer is paused by its partner’s name and its title', async () => {
  const { server, offer } = await openServerWithFormat1Offer();
  await setOfferActive(
    server.db,
    await getPartner(server.db, offer.partnerName),
    offer.title,
    !offer.active,
  );

  assert.equal((await readOffer(server, offer.id)).active, !offer.active);
});
