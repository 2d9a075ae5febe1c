import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { packEntry, readAlbum } from '../../../functions/game/album.js';
import { markerOf, storyOf } from '../../../functions/game/tiles.js';
import { setLanguage } from '../../../i18n/index.js';
import { getPlaceName, localizeStory } from '../../../i18n/places.js';
import { isHistory } from '../../../operator/city/stories/text.js';
import { imported, museum, node, saved, square, wikipediaReply } from './town.js';

const saveCsv = (...lines) => saved('stories.csv', lines.join('\n'));
const createTown = (tags) => [
  museum(1, [0, 0], { name: 'Alte Mühle', wikipedia: 'de:Alte Mühle', ...tags }),
];
const saveArticle = (wiki, title, extract) =>
  wikipediaReply([{ title, extract, fullurl: `https://${wiki}.wikipedia.org/wiki/${title}` }]);

/** Returns the results of `read` in English, German and Spanish. */
const readInEachLanguage = (read) =>
  ['en', 'de', 'es'].map((language) => {
    setLanguage(language);
    return read();
  });
const listNames = (place) =>
  readInEachLanguage(() => getPlaceName(markerOf({ ...place, outline: [], formerIds: [] })));
const listStoryFields = (place, field) =>
  readInEachLanguage(() => localizeStory(storyOf(place))[field]);

afterEach(() => setLanguage('en'));

test('name:xx tags translate a name, and the local language keeps the name tag', async () => {
  const { place } = await imported(createTown({ 'name:en': 'Old Mill', 'name:es': 'Molino' }));
  assert.deepEqual(
    [place.name, ...listNames(place)],
    ['Alte Mühle', 'Old Mill', 'Alte Mühle', 'Molino'],
  );
});

test('a language without a name falls back to English', async () => {
  const { place } = await imported(createTown({ 'name:en': 'Old Mill' }));
  assert.deepEqual(listNames(place), ['Old Mill', 'Alte Mühle', 'Old Mill']);
});

test('a place with one name stores no names', async () => {
  const { place } = await imported(createTown({ 'name:de': 'Alte Mühle', 'name:ja': '水車' }));
  assert.equal(place.names, undefined);
});

test('an album entry keeps the names of its place', () => {
  const entries = { id: packEntry({ name: 'Old Mill', names: { de: 'Alte Mühle' } }) };
  setLanguage('de');
  assert.equal(getPlaceName(readAlbum([{ entries }]).id), 'Alte Mühle');
});

test('the generated name of a viewpoint is translated on the phone', async () => {
  const { places } = await imported([
    square(1, [0, 0], 200, { leisure: 'park', name: 'Westpark' }),
    node(2, [60, 60], { tourism: 'viewpoint' }),
  ]);
  assert.deepEqual(listNames(places[1]), [
    'Viewpoint at Westpark',
    'Aussichtspunkt Westpark',
    'Mirador de Westpark',
  ]);
});

test('each Wikipedia article is the history in its language, with its own link', async () => {
  const { place } = await imported(
    createTown({ 'wikipedia:en': 'Mill' }),
    saveArticle('de', 'Alte Mühle', 'Ein Museum.'),
    saveArticle('en', 'Mill', 'A museum.'),
  );
  assert.deepEqual(listStoryFields(place, 'history'), ['A museum.', 'Ein Museum.', 'A museum.']);
  assert.match(listStoryFields(place, 'sourceUrl')[1], /^https:\/\/de\./);
});

test('a history in one language is shown in all, with its language code', async () => {
  const { place } = await imported(createTown(), saveArticle('de', 'Alte Mühle', 'Ein Museum.'));
  assert.deepEqual(listStoryFields(place, 'language'), ['de', 'de', 'de']);
});

test('the CSV takes a row per language, and English is the default', async () => {
  const csv = saveCsv(
    'osmRef,language,name,history,facts',
    'n1,de-DE,Mühle,Unser Text.,Eins.',
    'n1,en,Mill,Our text.,One.',
  );
  const { place } = await imported(createTown(), csv);
  assert.deepEqual([place.name, place.history, place.facts], ['Mill', 'Our text.', ['One.']]);
  assert.deepEqual(listNames(place), ['Mill', 'Mühle', 'Mill']);
  assert.deepEqual(listStoryFields(place, 'history'), ['Our text.', 'Unser Text.', 'Our text.']);
  assert.deepEqual(listStoryFields(place, 'facts'), [['One.'], ['Eins.'], ['One.']]);
});

test('a CSV row in one language leaves the other languages unchanged', async () => {
  const { place } = await imported(
    createTown(),
    saveArticle('de', 'Alte Mühle', 'Ein Museum.'),
    saveCsv('osmRef,language,name,history', 'n1,es,Molino,Un museo.'),
  );
  assert.deepEqual(listNames(place), ['Alte Mühle', 'Alte Mühle', 'Molino']);
  assert.deepEqual(listStoryFields(place, 'history').slice(1), ['Ein Museum.', 'Un museo.']);
});

test('a later row without a language replaces the history in every language', async () => {
  const { place } = await imported(
    createTown(),
    saveCsv('osmRef,language,history', 'n1,de,Alt.', 'n1,en,Old.'),
    saveCsv('osmRef,history', 'n1,New.'),
  );
  assert.deepEqual(listStoryFields(place, 'history'), ['New.', 'New.', 'New.']);
});

test('a later credit without a language applies to the default history', async () => {
  const { place } = await imported(
    createTown(),
    saveCsv('osmRef,language,history', 'n1,de,Alt.'),
    saveCsv('osmRef,source', 'n1,Stadtarchiv'),
  );
  assert.deepEqual([place.history, place.source], ['Alt.', 'Stadtarchiv']);
});

test('two different histories in one language are refused', () =>
  assert.rejects(
    imported(createTown(), saveCsv('osmRef,language,history', 'n1,de,A.', 'n1,DE,B.')),
    /rows 2 and 3 differ in the history/,
  ));

const DESCRIPTIONS = {
  Cathedral: false,
  'Closed for repairs': false,
  'https://example.org/a/long/address/with/many/words': false,
  'Granite plinth, 120 x 80 x 80 cm, bronze figure 2.1 m high': false,
  'Resting foal 1946 Sculpture: Bronze Plinth: Grey granite Plinth: 140 x 140 x 90 cm': false,
  'Built by the guild in 1712.': true,
  'The 85 m tower was a gift from the bakers of the town.': true,
  '江戸時代に町の商人たちが建てた水車小屋です。': true,
};

for (const [text, expected] of Object.entries(DESCRIPTIONS)) {
  test(`"${text}" is ${expected ? 'a' : 'no'} history`, () =>
    assert.equal(isHistory(text), expected));
}
