import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAlbum } from '../../functions/game/album.js';
import { recallRecords } from '../../operator/city/storedEdits.js';
import { migrateDatabase } from '../../operator/migrations/runner.js';
import { FORMAT_1 } from '../support/format1.js';
import { openFormat1Server, openMigratedServer } from '../support/format1Server.js';

test('a format 1 edit becomes the text of its language', async () => {
  const key = 'osm:node/10';
  const { record } = Object.values(FORMAT_1.documents).find((document) => document.key === key);
  const { language, ...text } = record;

  const { db } = await openMigratedServer();

  assert.deepEqual((await recallRecords(db, [key])).get(key), { texts: { [language]: text } });
});

test('a generated viewpoint name gets its meaning in the place, the album and the summary', async () => {
  const { db, time, explorer } = await openFormat1Server();
  const { placeId, activityId } = (await explorer.list('discoveries')).find(({ date }) => date);
  const profilePath = `profiles/${FORMAT_1.uid}`;
  for (const path of [`places/${placeId}`, `${profilePath}/discoveries/${placeId}`]) {
    await db.doc(path).update({ category: 'viewpoint', name: 'Viewpoint near Cliff Road' });
  }

  await migrateDatabase(db, { now: time });

  const activity = await db.doc(`${profilePath}/activities/${activityId}`).get();
  const copies = [
    (await db.doc(`places/${placeId}`).get()).data(),
    readAlbum(await explorer.list('album'))[placeId],
    activity.get('lines').find((line) => line.placeId === placeId),
  ];
  for (const { names } of copies) assert.deepEqual(names, { viewpointNear: 'Cliff Road' });
});
