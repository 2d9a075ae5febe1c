import { getDocsFromServer } from 'firebase/firestore';

import { createDatabaseDriver } from '../../drivers/firebase/database.js';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  query: jest.fn(),
  getDocsFromServer: jest.fn(),
}));

test.each([
  ['no connection', 'unavailable', 'unreachable'],
  ['a missing index', 'failed-precondition', 'server-error'],
  ['an exhausted quota', 'resource-exhausted', 'server-error'],
])('a query that fails for %s (%s) is %s', async (cause, code, reason) => {
  getDocsFromServer.mockRejectedValue({ code });

  await expect(createDatabaseDriver({}).listDocuments('offers')).rejects.toMatchObject({ reason });
});
