import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPagesQueryKey } from '../../../services/platform/queryCache.js';
import { launchDevice } from '../../support/device/scenarios.js';

const OFFER = { id: 'coffee', cost: 100, stock: 5 };
const PATCHED_OFFER = { ...OFFER, stock: 4 };

/** Caches OFFER in a document source and in a query source, and stops their listeners. */
async function cacheOffer() {
  const device = await launchDevice();
  const { queryCache } = device.account;
  const documentSource = queryCache.createDocumentSource('offers/coffee');
  const querySource = queryCache.createQuerySource('offers');
  const stopFunctions = [documentSource.startSync(), querySource.startSync()];
  await device.database.setDocument('offers/coffee', OFFER);
  await device.waitUntilIdle();
  for (const stopSync of stopFunctions) stopSync();
  return { queryCache, documentSource, querySource };
}

test('a patch of a document updates the queries that contain it', async () => {
  const { documentSource, querySource } = await cacheOffer();

  documentSource.patchDocument({ stock: 4 });

  assert.deepEqual(documentSource.getData(), PATCHED_OFFER);
  assert.deepEqual(querySource.getData(), [PATCHED_OFFER]);
});

test('a patch through a query updates the entry of the document', async () => {
  const { documentSource, querySource } = await cacheOffer();

  querySource.patchDocument({ id: OFFER.id, stock: 4 });

  assert.deepEqual(documentSource.getData(), PATCHED_OFFER);
});

test('a patch updates the pages of an infinite query', async () => {
  const { queryCache, documentSource } = await cacheOffer();
  const queryKey = [...getPagesQueryKey('offers'), 'cursor'];
  await queryCache.queryClient.fetchInfiniteQuery({
    queryKey,
    queryFn: () => [OFFER],
    initialPageParam: 0,
  });

  documentSource.patchDocument({ stock: 4 });

  assert.deepEqual(queryCache.queryClient.getQueryData(queryKey).pages, [[PATCHED_OFFER]]);
});

test('a new document is added only to the source that is patched', async () => {
  const { queryCache, querySource } = await cacheOffer();
  const soldOutSource = queryCache.createQuerySource('offers', { where: [['stock', '==', 0]] });

  soldOutSource.patchDocument({ id: 'tea', stock: 0 });

  assert.deepEqual(soldOutSource.getData(), [{ id: 'tea', stock: 0 }]);
  assert.deepEqual(querySource.getData(), [OFFER]);
  assert.equal(queryCache.createDocumentSource('offers/tea').getData(), undefined);
});
