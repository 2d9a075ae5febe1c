import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';

import { callerFor } from '../../dev/seed/inProcess.js';
import { READERS } from '../support/collections.js';
import { openServer } from '../support/server.js';
import { sourceOf } from '../support/source.js';

setLogLevel('silent');

describe('Firestore rules', () => {
  const server = openServer();
  const mine = { profileId: 'me', authSubject: 'me', fromId: 'me' };
  let environment, clients, profile;

  before(async () => {
    const firestore = { rules: readFileSync('firestore.rules', 'utf8') };
    environment = await initializeTestEnvironment({ projectId: server.projectId, firestore });
    clients = {
      owner: environment.authenticatedContext('me').firestore(),
      stranger: environment.authenticatedContext('stranger').firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    };
    profile = await callerFor(server, 'me')('createProfile', {
      displayName: 'Owner',
      timeZone: 'UTC',
    });
    for (const path of Object.keys(READERS).slice(1)) await server.db.doc(path).set(mine);
  });
  after(() => environment.cleanup());

  test('the table of readers names every collection that the server uses', () => {
    const uses = sourceOf('functions', 'operator').matchAll(
      /(?:collection(?:Group)?\(|ownedRef\(\w+, )'(\w+)'/g,
    );
    const named = new Set(Object.keys(READERS).flatMap((path) => path.split('/')));
    assert.deepEqual(
      [...uses].map(([, name]) => name).filter((name) => !named.has(name)),
      [],
    );
  });

  for (const [path, readers] of Object.entries(READERS)) {
    test(`${path} is read by ${readers}, and no client can create, change or delete it`, async () => {
      const allowed = { owner: ['owner'], explorers: ['owner', 'stranger'], nobody: [] }[readers];
      for (const [who, db] of Object.entries(clients)) {
        const doc = db.doc(path);
        await (allowed.includes(who) ? assertSucceeds : assertFails)(doc.get());
        if (!allowed.includes(who)) await assertFails(doc.parent.get());
        await assertFails(doc.parent.doc('stranger').set(mine));
        await assertFails(doc.update({ points: 1 }));
        await assertFails(doc.delete());
      }
    });
  }

  test('the owner alone sets their share level and daily goal, within their ranges', async () => {
    const update = (who, change) => clients[who].doc('profiles/me').update(change);
    await assertSucceeds(update('owner', { shareLevel: 'full', dailyGoalKm: 30 }));
    await assertFails(update('stranger', { shareLevel: 'badges' }));
    await assertFails(update('signedOut', { shareLevel: 'badges' }));
    for (const dailyGoalKm of [0.9, 31, '5', NaN, null, deleteField()])
      await assertFails(update('owner', { dailyGoalKm }));
    for (const shareLevel of ['all', 3, deleteField()])
      await assertFails(update('owner', { shareLevel }));
  });

  test('every other profile field, and any new one, is the server’s', async () => {
    const { shareLevel, dailyGoalKm, ...serverOnly } = profile;
    const doc = clients.owner.doc('profiles/me');
    for (const field of Object.keys(serverOnly)) {
      await assertFails(doc.update({ [field]: 9999 }));
      await assertFails(doc.update({ [field]: deleteField() }));
    }
    await assertFails(doc.update({ role: 'partner' }));
  });

  test('nobody lists profiles, or reads across explorers with a group query', async () => {
    await assertFails(clients.owner.collection('profiles').get());
    for (const name of ['activities', 'trackPoints', 'discoveries', 'photos']) {
      await assertFails(clients.owner.collectionGroup(name).get());
    }
  });

  test('an explorer lists their own vouchers and no others', async () => {
    const list = (who) => clients[who].collection('vouchers').where('profileId', '==', 'me').get();
    await assertSucceeds(list('owner'));
    await assertFails(list('stranger'));
  });
});
