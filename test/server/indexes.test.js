import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { extractQueries } from '../support/queryExtraction.js';
import { canServeQuery, listMissingIndexes } from '../support/queryIndexes.js';

const EXCLUDED_PATH = /^(android|ios|bench|dev|dist|test)$|(^|\/)(\.|node_modules$)/;
/** These forward the queries of their callers, which are checked at the call sites. */
const FORWARDING_FILES = [
  'drivers/firebase/database.js',
  'services/hooks/serverData.js',
  'services/platform/queryCache.js',
];

const indexConfig = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

function listProductFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (EXCLUDED_PATH.test(path)) return [];
    return entry.isDirectory() ? listProductFiles(path) : [path];
  });
}

describe('firestore.indexes.json', () => {
  const queries = listProductFiles('.')
    .filter((path) => path.endsWith('.js') && !FORWARDING_FILES.includes(path))
    .flatMap((path) =>
      extractQueries(readFileSync(path, 'utf8'), path).map((query) => ({ ...query, path })),
    );

  test('queries are extracted from the server, the operator, the services and hooks', () => {
    for (const directory of ['functions/', 'operator/', 'services/', 'services/hooks/']) {
      const hasQuery = queries.some(({ path }) => path.startsWith(directory));
      assert.ok(hasQuery, `No query was extracted from ${directory}.`);
    }
  });

  for (const query of queries) {
    const fields = [...query.filters, ...query.orders].map(({ field }) => field).join(', ');
    test(`${query.path}: the query of ${query.collection} by ${fields} has its indexes`, () => {
      assert.deepEqual(listMissingIndexes(query, indexConfig), []);
    });
  }

  test('every composite index serves a query', () => {
    const isUnused = (index) => !queries.some((query) => canServeQuery(index, query));
    assert.deepEqual(indexConfig.indexes.filter(isUnused), []);
  });
});

describe('the index check', () => {
  const UNINDEXED_QUERIES = {
    'an equality filter with a range filter': [
      `db.collection('offers').where('cost', '<', 5).where('cityId', '==', id).get()`,
      'cityId ASCENDING, cost ASCENDING',
    ],
    'an order opposite to the declared one': [
      `const base = { where: [['profileId', '==', uid]] };
       useCollection('vouchers', { ...base, orderBy: ['issuedAt', 'asc'] })`,
      'profileId ASCENDING, issuedAt ASCENDING',
    ],
    'a query that is built in two statements': [
      `const base = db.collection('places').where('cityIds', 'array-contains', id);
       base.orderBy('name', 'desc')`,
      'cityIds CONTAINS, name DESCENDING',
    ],
    'a filter on an exempted field': [
      `db.collection('places').where('history', '==', '')`,
      'history ASCENDING',
    ],
    'an order in an exempted collection': [
      `database.listDocuments(getProfilePath('months'), { orderBy: ['days.total', 'desc'] })`,
      'days.total DESCENDING',
    ],
    'a disjunction over the subfields of an exempted map': [
      `const filters = keys.map((key) => Filter.where(\`visit.\${key}\`, '==', true));
       db.collection('places').where(Filter.or(...filters))`,
      'visit.<key> ASCENDING',
    ],
    'a filter on a collection group': [
      `db.collectionGroup('ledger').where('kind', '==', 'goal')`,
      'kind ASCENDING',
    ],
  };

  for (const [title, [sourceText, expectedIndex]] of Object.entries(UNINDEXED_QUERIES)) {
    test(`reports ${title}`, () => {
      const query = extractQueries(sourceText).at(-1);
      assert.deepEqual(listMissingIndexes(query, indexConfig), [expectedIndex]);
    });
  }

  test('throws on a query whose collection it cannot resolve', () => {
    const sourceText = `const filterActive = (query) => query.where('active', '==', true)`;
    assert.throws(() => extractQueries(sourceText), /cannot resolve `query`/);
  });
});
