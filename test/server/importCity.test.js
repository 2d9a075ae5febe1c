import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { readTileList } from '../../functions/game/tiles.js';
import { cityRef, placeRef } from '../../functions/platform/paths.js';
import { editPlace } from '../../operator/city/editPlace.js';
import { importCity } from '../../operator/city/importCity.js';
import { listDatabaseViolations } from '../support/databaseDump.js';
import { RIVER_TOWN } from '../support/riverTown.js';
import { openServer } from '../support/server.js';
import { createRow, createTableOptions, LONG_TEXT, TEXT } from '../unit/import/tables.js';
import {
  extract,
  museum,
  newFolder,
  saved,
  wikidataReply,
  wikipediaReply,
} from '../unit/import/town.js';

const museums = (count) =>
  Array.from({ length: count }, (_, at) =>
    museum(at + 1, [at * 200, 0], { wikidata: `Q${at + 1}` }),
  );
const correction = () => saved('stories.csv', 'osmRef,name,history\nnode/1,Old Mill,Our text.');

function openOperator() {
  const { db, time, projectId } = openServer();
  const env = { ...process.env, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId };
  return {
    db,
    run: (elements, more) =>
      importCity(
        db,
        { file: extract(elements), name: 'Testwick', timeZone: 'Europe/Berlin', ...more },
        time,
      ),
    command: async (...args) =>
      (await promisify(execFile)(process.execPath, ['operator/cli.js', ...args], { env })).stdout,
    place: async (osmRef) => (await placeRef(db, placeIdOf(osmRef)).get()).data(),
    city: async () => (await cityRef(db, 'testwick').get()).data(),
  };
}

test('the command publishes a city with multiplier windows, and a second run changes nothing', async () => {
  const { db, run, command, city } = openOperator();
  const options = ['--name', 'Testwick', '--time-zone', 'Europe/Berlin', '--out', newFolder()];
  assert.match(await command('import-city', extract(museums(3)), ...options), /3 added, 0 changed/);
  assert.ok((await db.collection('multiplierWindows').get()).size > 0);

  const { version } = await city();
  assert.deepEqual((await run(museums(3))).published, {
    cityId: 'testwick',
    version,
    added: 0,
    changed: 0,
    retired: 0,
  });
});

test('corrections and stories add up over runs, and outlast an overlapping city', async () => {
  const { run, place } = openOperator();
  const item = wikidataReply({ Q2: { sitelinks: { enwiki: { title: 'Dock/Hall' } } } });
  await run(museums(2), { stories: [correction(), item] });
  await run(museums(2), {
    stories: [wikipediaReply([{ title: 'Dock/Hall', extract: 'Their text.' }])],
  });
  await run(museums(2), { stories: [saved('more.csv', 'osmRef,category\nnode/1,castle')] });

  const { published, downloads } = await run(museums(2));
  assert.equal(published.changed, 0);
  assert.deepEqual(
    downloads.map((address) => new URL(address).searchParams.get('ids')),
    ['Q1'],
  );

  await run(museums(2), { name: 'Greater Testwick' });
  const { name, history, category } = await place('node/1');
  assert.deepEqual([name, history, category], ['Old Mill', 'Our text.', 'castle']);
  assert.equal((await place('node/2')).history, 'Their text.');
});

test('a run that is interrupted at any write is finished by the next, stories included', async (t) => {
  for (const batchesWritten of [1, 2, 3]) {
    const { db, run, place, city } = openOperator();
    const batches = t.mock.method(db, 'batch');
    batches.mock.mockImplementationOnce(() => assert.fail('interrupted'), batchesWritten);
    await assert.rejects(run(museums(3), { stories: [correction()] }), /interrupted/);

    await run(museums(3));
    assert.deepEqual([(await city()).counts.museum, (await place('node/1')).name], [3, 'Old Mill']);
  }
});

test('a place that has gone leaves the map but keeps its document', async () => {
  const { run, place, city } = openOperator();
  const before = await run(museums(3));
  const { published } = await run(museums(2));
  assert.notEqual(published.version, before.published.version);
  assert.deepEqual([published.retired, (await city()).counts.museum], [1, 2]);
  assert.ok((await place('node/3')).retiredAt);
});

test('a wrong, empty or incomplete file changes nothing, unless the loss is confirmed', async () => {
  const { db, run, city } = openOperator();
  await run(museums(15));
  const before = await city();
  const stories = [correction()];
  const timedOut = saved('reply.json', { elements: [], remark: 'timed out' });
  await assert.rejects(run(museums(2), { stories }), /lacks 13 of the 15 places.*--retire-missing/);
  await assert.rejects(run([], { stories, retireMissing: true }), /holds no places/);
  await assert.rejects(run([], { stories, file: timedOut }), /timed out/);
  assert.deepEqual([await city(), (await db.collection('placeEdits').get()).size], [before, 0]);

  assert.equal((await run(museums(2), { retireMissing: true })).published.retired, 13);
});

test('the operator reads reports without who sent them, and retires a place for good', async () => {
  const { db, run, command, city } = openOperator();
  await run(museums(2));
  await db.collection('placeReports').add({
    placeId: placeIdOf('node/2'),
    placeName: 'Museum 2',
    osmRef: 'node/2',
    cityIds: ['testwick'],
    profileId: 'the-reporter',
    problem: 'unsafe',
    note: 'Loose\u001b[2J\r\n\u009b\u202etiles',
    createdAt: Date.UTC(2027, 1, 3),
  });
  const listed = await command('list-reports', '--city', 'TESTWICK');
  assert.match(listed, /^Museum 2 {2}node\/2 .*\n {2}2027-02-03 {2}unsafe +Loose tiles\n$/);
  assert.doesNotMatch(await command('list-reports', '--json'), /the-reporter/);

  await assert.rejects(command('retire-place', 'node/9'), { code: 1, stderr: /no place node\/9/ });
  assert.match(await command('retire-place', 'node/2'), /Retired Museum 2/);
  await run(museums(2));
  assert.equal((await city()).counts.museum, 1);
  assert.match(await command('list-reports'), /Museum 2 \(retired\)/);
});

test('the places and histories of a table outlast an import without it', async () => {
  const { db, run, place, city } = openOperator();
  const rows = [
    createRow('Museum 1', [0, 0]),
    createRow('Old Tannery', [0, 300], { description: LONG_TEXT }),
  ];
  await run(museums(2), { tables: createTableOptions(rows) });

  const { published } = await run(museums(2));

  assert.deepEqual([published.changed, published.retired], [0, 0]);
  assert.deepEqual([(await place('node/1')).history, (await city()).counts.hidden], [TEXT, 1]);
  assert.deepEqual(await listDatabaseViolations(db), []);
});

test('edit-place publishes a change that the next import keeps', async () => {
  const { run, command, place, city } = openOperator();
  const { published } = await run(museums(2));

  await command(
    'edit-place',
    'n1',
    '--name',
    'Old Mill',
    '--category',
    'castle',
    '--history',
    TEXT,
  );

  const { name, category, history } = await place('node/1');
  assert.deepEqual([name, category, history], ['Old Mill', 'castle', TEXT]);
  assert.notEqual((await city()).version, published.version);
  await run(museums(2));
  assert.equal((await place('node/1')).history, TEXT);
});

test('edits in several languages give the same place as the next import', async () => {
  const { db, run, place } = openOperator();
  const tags = { name: 'Mühle', 'name:en': 'Mill', wikipedia: 'de:Mühle', 'description:en': TEXT };
  const town = [museum(1, [0, 0], tags)];
  await run(town);

  await editPlace(db, 'node/1', {
    language: 'de',
    name: 'Alte Mühle',
    history: 'Text.',
    facts: 'Eins.',
  });
  await editPlace(db, placeIdOf('node/1'), { language: 'es', name: 'Molino' });
  const editedPlace = await place('node/1');
  await run(town);

  assert.deepEqual(editedPlace.names, { en: 'Mill', de: 'Alte Mühle', es: 'Molino' });
  assert.deepEqual(await place('node/1'), editedPlace);
});

test('edit-place sets quiet and collections as a later import does', async () => {
  const { db, run, place } = openOperator();
  await run(museums(1));
  await editPlace(db, 'node/1', { quiet: 'yes', collections: 'Harbour Trail' });
  const editedPlace = await place('node/1');
  await run(museums(1));

  assert.deepEqual(
    [editedPlace.isQuiet, editedPlace.themes[0]],
    [true, { type: 'custom', value: 'Harbour Trail' }],
  );
  assert.deepEqual(await place('node/1'), editedPlace);
  assert.deepEqual(await listDatabaseViolations(db), []);
});

test('edit-place refuses an unknown place, an invalid value and an empty edit', async () => {
  const { db, run } = openOperator();
  await run(museums(1));
  await assert.rejects(editPlace(db, 'node/9', { name: 'A' }), /There is no place node\/9/);
  await assert.rejects(editPlace(db, 'node/1', { category: 'zoo' }), /category: use one of/);
  await assert.rejects(editPlace(db, 'node/1', { language: 'de' }), /at least one change/);
});

test('a city’s path network is published, and outlasts the retirement of a place', async () => {
  const { db, run, command, city } = openOperator();
  const { network } = await run(RIVER_TOWN);
  await command('retire-place', 'node/1');
  await command('retire-place', 'node/2');

  const { id } = readTileList(await city()).find(({ kind }) => kind === 'network');
  const tile = await cityRef(db, 'testwick').collection('tiles').doc(id).get();
  assert.equal(tile.data().text, network.tiles[0].text);
});
