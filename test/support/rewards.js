import { randomUUID } from 'node:crypto';

import { callerFor } from '../../dev/seed/inProcess.js';
import { seedPartner } from '../../dev/seed/rewards.js';
import { post } from '../../functions/profiles/ledger.js';
import { getOfferRef } from '../../functions/rewards/paths.js';
import { listOffers } from '../../functions/rewards/queries.js';
import { openServer, placeAt, TOWN_SQUARE } from './server.js';

export const UNKNOWN_CODE = 'ZZZZZ22222';
const DEFAULT_OFFER = { title: 'Coffee', cost: 300, stock: 5, terms: 'Eat in only.' };

export const getWrongPin = (pin) => (pin === '000000' ? '000001' : '000000');

/** An empty project with one city, which is its `city` property. */
export async function openServerWithCity() {
  const server = openServer();
  server.city = await server.addCity([placeAt(TOWN_SQUARE)]);
  return server;
}

/** Adds a partner. Each of `offers` overrides DEFAULT_OFFER. `offerIds` has their order. */
export async function createPartner({ db, city }, options = {}) {
  const { name = 'Test Café', position = TOWN_SQUARE } = options;
  const offers = (options.offers ?? [{}]).map((offer) => ({ ...DEFAULT_OFFER, ...offer }));
  const details = { name, city, ...position, address: '1 Test Street', hours: 'Daily 9–18' };
  const { partner, pin } = await seedPartner(db, { ...details, offers });
  const storedOffers = await listOffers(db, partner.id);
  const offerIds = offers.map(
    ({ title }) => storedOffers.find((offer) => offer.title === title).id,
  );
  return { id: partner.id, name, shopCode: partner.shopCode, pin, offerIds };
}

export const readOffer = async ({ db }, offerId) => (await getOfferRef(db, offerId).get()).data();

export async function grantPoints({ db, now }, explorer, points) {
  const profile = await explorer.profile();
  const batch = db.batch();
  const entry = { kind: 'test', total: points, spendable: points };
  post({ db, uid: explorer.uid, now: now() }, batch, profile, entry);
  await batch.set(explorer.ref, profile).commit();
}

export async function createExplorerWithPoints(server, points) {
  const explorer = await server.addExplorer();
  await grantPoints(server, explorer, points);
  return explorer;
}

export const redeemOffer = (explorer, offerId, overrides) =>
  explorer.call('redeemOffer', { requestId: randomUUID(), offerId, ...overrides });

export const callSignedOut = (server, name, input) =>
  callerFor(server)(name, { requestId: randomUUID(), ...input });

/** Opens a shift, and returns its callables bound to the shift's token. */
export async function openTill(server, pin, openingCode, shopCode) {
  const { shiftToken } = await callSignedOut(server, 'openShift', {
    pin,
    code: openingCode,
    shopCode,
  });
  const callInShift = (name, input) => callSignedOut(server, name, { shiftToken, ...input });
  return {
    shiftToken,
    checkVoucher: (code) => callInShift('checkVoucher', { code }),
    confirmVoucher: (code, overrides) => callInShift('confirmVoucher', { code, ...overrides }),
    getOverview: () => callerFor(server)('getShopOverview', { shiftToken }),
    setOfferStatus: (offerId, status) => callInShift('setOfferStatus', { offerId, status }),
    endShift: () => callInShift('endShift'),
  };
}

/** Counts the results of `calls` by refusal reason, with successes under 'success'. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(calls)) {
    const outcome = status === 'fulfilled' ? 'success' : (error.reason ?? error.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
