import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FIRESTORE_RECORDS } from '../../functions/records/index.js';
import { importCity } from '../../operator/city/importCity.js';
import { createPopulatedAccount, deleteAccount } from '../support/accounts.js';
import { READERS } from '../support/collections.js';
import { listDatabaseViolations } from '../support/databaseDump.js';
import { openServer } from '../support/server.js';
import {
  extract,
  museum,
  saved,
  square,
  wikidataReply,
  wikipediaReply,
} from '../unit/import/town.js';

const getCollectionName = (path) => path.split('/').at(-2);

test('every collection that the rules are tested for has a schema', () => {
  const declaredNames = Object.keys(FIRESTORE_RECORDS).map(getCollectionName);
  const undeclaredNames = Object.keys(READERS)
    .map(getCollectionName)
    .filter((name) => !declaredNames.includes(name));
  assert.deepEqual(undeclaredNames, ['somethingNew']);
});

test('what the callables write fits the schemas, before and after a deletion', async () => {
  const server = openServer();
  const { user } = await createPopulatedAccount(server);
  assert.deepEqual(await listDatabaseViolations(server.db), []);
  await deleteAccount(server, user);
  assert.deepEqual(await listDatabaseViolations(server.db), []);
});

test('what the importer writes fits the schemas', async () => {
  const { db, time } = openServer();
  const file = extract([
    museum(1, [0, 0], { wikidata: 'Q1', wikipedia: 'en:Museum 1', start_date: '1784' }),
    museum(2, [300, 0]),
    square(3, [300, 0], 40, { tourism: 'museum', name: 'Museum 2' }),
    square(4, [0, 600], 200, { leisure: 'park', name: 'Linden Park' }),
  ]);
  const stories = [
    saved('stories.csv', 'osmRef,name,category,history,facts\nway/4,Lime Park,park,Text.,A fact.'),
    wikipediaReply([{ title: 'Museum 1', extract: 'Museum 1 is a museum.' }]),
    wikidataReply({ Q1: { label: 'Museum 1', P571: { time: '+1784-00-00', precision: 9 } } }),
  ];
  await importCity(db, { file, stories, name: 'Testwick', timeZone: 'Europe/Berlin' }, time);
  assert.deepEqual(await listDatabaseViolations(db), []);
});
