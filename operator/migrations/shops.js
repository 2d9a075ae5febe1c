import { DELETE_FIELD } from '../../functions/platform/admin.js';
import { listCities } from '../../functions/platform/listCities.js';
import { getEndOfDateMs } from '../../functions/profiles/localDate.js';
import { deriveOfferFields } from '../../functions/rewards/offerFields.js';
import { getOfferRef, getPartnerRef } from '../../functions/rewards/paths.js';
import { listOffers, listPartners } from '../../functions/rewards/queries.js';
import { generateShopCode } from '../rewards/partners.js';
import { getShopListRef, writeShopList } from '../rewards/shopList.js';

const CODE_COUNTER_PREFIX = 'code_';
const OFFER_COUNTER_PREFIX = 'offer_';

/** Ties each voucher's count of wrong PINs to its partner's current PIN. */
async function migratePinCounters(db, writer, partners) {
  for (const counter of (await db.collection('pinAttempts').get()).docs) {
    if (!counter.id.startsWith(CODE_COUNTER_PREFIX) || 'pinId' in counter.data()) continue;
    const voucher = await db
      .collection('vouchers')
      .doc(counter.id.slice(CODE_COUNTER_PREFIX.length))
      .get();
    const partner = partners.find(({ id }) => id === voucher.get('partnerId'));
    writer.update(counter.ref, { pinId: partner?.pinId ?? null });
  }
}

/** A shift now takes the name from its partner, which can be renamed. */
async function migrateShifts(db, writer) {
  for (const shift of (await db.collection('shifts').select('partnerName').get()).docs) {
    if (shift.get('partnerName')) writer.update(shift.ref, { partnerName: DELETE_FIELD });
  }
}

async function migrateOffers(db, writer, partner) {
  for (const offer of await listOffers(db, partner.id)) {
    if (offer.sortKey) continue;
    const totalStock = offer.stock + offer.issuedCount;
    const { timeZone, endsAt, sortKey } = deriveOfferFields({ ...offer, totalStock }, partner);
    writer.update(getOfferRef(db, offer.id), {
      totalStock,
      timeZone,
      endsAt,
      sortKey,
      endsOn: null,
      dailyCap: null,
    });
  }
}

/** An interrupted run may have written only the list, or only the directory's `shopsRevision`. */
async function hasShopList(db, cityId, shopsRevision) {
  const shopList = await getShopListRef(db, cityId).get();
  return shopList.exists && shopList.get('revision') === shopsRevision;
}

export const shopsMigration = {
  id: 'shops',
  format: 2,

  async migrateShared({ db, writer }) {
    const [cities, partners] = await Promise.all([listCities(db), listPartners(db)]);
    for (const { id: cityId, timeZone, shopsRevision } of cities) {
      const cityPartners = partners.filter((partner) => partner.cityId === cityId);
      for (const partner of cityPartners) {
        if (!partner.shopCode) {
          const changes = {
            shopCode: generateShopCode(partners),
            timeZone,
            hours: '',
            closedAt: null,
          };
          Object.assign(partner, changes);
          writer.update(getPartnerRef(db, partner.id), changes);
        }
        await migrateOffers(db, writer, partner);
      }
      if (cityPartners.length > 0 && !(await hasShopList(db, cityId, shopsRevision)))
        writeShopList(db, writer, cityId, partners);
    }
    await migratePinCounters(db, writer, partners);
    await migrateShifts(db, writer);
  },

  /** Moves the redemption counters to the profile, where the phone can read them. */
  async migrateAccount({ writer, ref, profile: { timeZone } }) {
    const { docs } = await ref.collection('limits').get();
    const offerCounters = docs.filter(({ id }) => id.startsWith(OFFER_COUNTER_PREFIX));
    const dailyCounters = docs.filter(({ id }) => id === 'dailyRedemptions');
    for (const counter of offerCounters) {
      const redemptionCounts = {
        [counter.id.slice(OFFER_COUNTER_PREFIX.length)]: counter.get('count'),
      };
      writer.set(ref, { redemptionCounts }, { merge: true });
    }
    for (const counter of dailyCounters) {
      const resetsAt = getEndOfDateMs(counter.get('date'), timeZone);
      writer.update(ref, { dailyRedemptions: { ...counter.data(), timeZone, resetsAt } });
    }
    await writer.flush();
    for (const counter of [...offerCounters, ...dailyCounters]) writer.delete(counter.ref);
  },
};
