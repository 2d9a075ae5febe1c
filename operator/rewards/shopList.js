import { randomUUID } from 'node:crypto';

import { directoryRef } from '../../functions/platform/paths.js';

export const getShopListRef = (db, cityId) => db.collection('shopLists').doc(cityId);

/**
 * Writes the public details of the open `partners` in `cityId`. Phones listen to the directory
 * anyway, and read the list only when its revision there has changed.
 */
export function writeShopList(db, writer, cityId, partners) {
  const revision = randomUUID();
  const shops = partners
    .filter((partner) => partner.cityId === cityId && !partner.closedAt)
    .map(({ id, name, address, hours, lat, lon }) => ({ id, name, address, hours, lat, lon }));
  writer.set(getShopListRef(db, cityId), { revision, shops });
  writer.set(
    directoryRef(db),
    { cities: { [cityId]: { shopsRevision: revision } } },
    { merge: true },
  );
}
