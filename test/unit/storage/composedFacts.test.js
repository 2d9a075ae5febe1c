import assert from 'node:assert/strict';
import { test } from 'node:test';

import { placeIdOf } from '../../../functions/cities/placeId.js';
import { convertFormat1Facts } from '../../../functions/game/format1Facts.js';
import { listFacts } from '../../../i18n/facts/index.js';
import { createFormat1Device } from '../../support/format1.js';

const listTexts = (story) => listFacts(story).map(({ text }) => text);

test('each format 1 sentence reads the same in English after migrating', () => {
  const facts = [
    ...['1784', 'about 1910', 'before 1900', 'the 1860s', 'the 3rd century BC', '500 BC'].map(
      (date) => `Dates from ${date}.`,
    ),
    'Designed by The Guild, The Abbey and The Town Works.',
    'Made by Foundry Ltd.',
    'Style: baroque.',
    'Made of bronze and granite.',
    'Protected as World Heritage.',
    'Protected as a heritage site.',
    'Once called Abbey Mill.',
    'The inscription reads: “Stand still and look.”',
  ];
  const story = convertFormat1Facts({ facts });
  assert.deepEqual([story.facts, listTexts(story)], [[], facts]);
});

test('facts that an operator wrote are not converted', () => {
  assert.equal(
    convertFormat1Facts({ facts: ['Its cellar is older.', 'Dates from 1700.'] }),
    undefined,
  );
});

test('a format 1 phone words a saved story’s facts in German while offline', async () => {
  const device = createFormat1Device({ locales: [{ language: 'de', region: 'DE' }] });
  await device.launchApp();
  const { album, discoveries } = device.account;
  const entry = album.store.getState().entries[placeIdOf('node/1')];
  const story = await discoveries.loadStory(entry, { isCacheOnly: true });
  assert.equal(listTexts(story)[0], 'Stammt aus dem Jahr 1784.');
});
