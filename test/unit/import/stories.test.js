import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFacts } from '../../../i18n/facts/index.js';
import { parseDateFact } from '../../../operator/city/facts/dates.js';
import { imported, museum, saved, statue, wikidataReply, wikipediaReply } from './town.js';

const MILL = { title: 'Old Mill', extract: 'The Old Mill is a museum.' };
const HERE = { latitude: 50, longitude: 10 };

const mill = (tags) => [museum(1, [0, 0], { name: 'Old Mill', wikipedia: 'en:Old Mill', ...tags })];
const asked = (downloads, parameter) =>
  downloads
    .map((address) => new URL(address).searchParams.get(parameter)?.split('|'))
    .filter(Boolean);

test('the tags give a credited history and facts', async () => {
  const { place } = await imported(
    mill({
      description: 'Eine Mühle von 1712.',
      'description:en': 'A mill built in 1712.',
      start_date: '1712',
      architect: 'the guild;the abbey',
      artist_name: 'a workshop',
      'building:architecture': 'art_nouveau',
      heritage: '2',
      inscription: 'Bread for all',
    }),
  );
  assert.deepEqual(
    [place.history, place.language, place.licence, place.sourceUrl],
    ['A mill built in 1712.', 'en', 'ODbL 1.0', 'https://www.openstreetmap.org/node/1'],
  );
  assert.deepEqual(place.facts, [
    'Dates from 1712.',
    'Designed by the guild and the abbey.',
    'Made by a workshop.',
    'Style: art nouveau.',
    'Protected as a heritage site.',
    'The inscription reads: “Bread for all”',
  ]);
});

test('a place with no source has no text, credit or facts', async () => {
  const { history, source, sourceUrl, licence, language, facts } = (await imported(mill())).place;
  assert.deepEqual([history + source + sourceUrl + licence + language, facts], ['', []]);
});

test('a date in free text gives its first year, or nothing', () => {
  const dates = {
    '1702-09, 1948': '1702',
    '2019-3-1': '2019',
    '01.05.1900': '1900',
    '~1850': 'about 1850',
    '1920s': 'the 1920s',
    'before 1500': 'before 1500',
    'late C13': 'the 13th century',
    '-0500': '500 BC',
    'long ago': '',
  };
  for (const [text, expected] of Object.entries(dates)) {
    const [fact] = listFacts({ composedFacts: [parseDateFact(text)].filter(Boolean) });
    assert.equal(fact?.text ?? '', expected && `Dates from ${expected}.`);
  }
});

test("an article's opening wins over the description, with its link, licence and language", async () => {
  const extract = '<p>The <b>Old Mill</b> ground rye &amp; oats.</p>\n<h2>Later</h2><p>More.</p>';
  const { place } = await imported(
    mill({ description: 'A mill built in 1712.' }),
    wikipediaReply([{ ...MILL, extract }]),
  );
  assert.deepEqual(
    [place.history, place.sourceUrl, place.licence, place.language],
    [
      'The Old Mill ground rye & oats.',
      'https://en.wikipedia.org/wiki/Old_Mill',
      'CC BY-SA 4.0',
      'en',
    ],
  );
});

test('a long opening is cut after a whole sentence', async () => {
  const extract = 'It was opened by the guild of St. Anne on 3. May in that year. '.repeat(40);
  const { history } = (await imported(mill(), wikipediaReply([{ ...MILL, extract }]))).place;
  assert.ok(history.length <= 1200 && history.endsWith('that year.'));
});

test('an article is found through a tidied and redirected title, in a reply that names no wiki', async () => {
  const reply = wikipediaReply([{ ...MILL, fullurl: undefined }], {
    normalized: [{ from: 'town_mill', to: 'Town mill' }],
    redirects: [{ from: 'Town mill', to: 'Old Mill' }],
  });
  assert.equal(
    (await imported(mill({ wikipedia: 'en:town_mill' }), reply)).place.history,
    MILL.extract,
  );
});

const NO_STORY = {
  'a disambiguation page': [[{ ...MILL, pageprops: { disambiguation: '' } }]],
  'a missing page': [[{ title: 'Old Mill', missing: '' }]],
  'a redirect to a section': [
    [{ title: 'Testwick', extract: 'A town.' }],
    { redirects: [{ from: 'Old Mill', to: 'Testwick', tofragment: 'Mills' }] },
  ],
  'an article on a namesake far away': [[{ ...MILL, coordinates: [{ lat: 40, lon: 10 }] }]],
};

for (const [what, reply] of Object.entries(NO_STORY)) {
  test(`${what} gives no story and is not asked for again`, async () => {
    const { place, downloads } = await imported(mill(), wikipediaReply(...reply));
    assert.deepEqual([place.history, downloads], ['', []]);
  });
}

const SUBJECTS = [
  [false, statue, 'Homer', 'Homer was a poet of ancient Greece.'],
  [false, statue, 'Auguste Rodin', 'Auguste Rodin (1840–1917) made many a statue.'],
  [false, museum, 'Albrecht Dürer', 'Albrecht Dürer (* 21. Mai 1471; † 6. April 1528) malte.'],
  [false, museum, 'Jane Austen', 'Jane Austen (16 December 1775 – 18 July 1817) wrote novels.'],
  [false, statue, 'RMS Titanic', 'RMS Titanic sank in 1912 and has many a memorial.'],
  [false, museum, 'Lusitania', 'Lusitania was a British ocean liner that sank in 1915.'],
  [true, statue, 'Dichterdenkmal (Testwick)', 'Es steht am Markt.'],
  [true, statue, 'Three Geese', 'Three Geese is a bronze sculpture on the market.'],
  [true, museum, 'Dock Hall', 'Dock Hall is a ship museum.'],
];

for (const [isShown, placeOf, title, extract] of SUBJECTS) {
  test(`the article "${title}" is ${isShown ? '' : 'not '}the history of a ${placeOf.name}`, async () => {
    const town = [placeOf(1, [0, 0], { wikipedia: `en:${title}` })];
    const { place } = await imported(town, wikipediaReply([{ title, extract }]));
    assert.equal(place.history, isShown ? extract : '');
  });
}

test("a person's item gives neither history nor facts", async () => {
  const item = wikidataReply({
    Q1: { P31: { 'numeric-id': 5 }, P571: { time: '+1700-00-00', precision: 9 } },
  });
  const { place } = await imported(mill({ wikidata: 'Q1' }), item, wikipediaReply([MILL]));
  assert.deepEqual([place.history, place.facts], ['', []]);
});

test('a redirected item gives facts, and leads to its articles and the labels it lacks', async () => {
  const items = wikidataReply({
    Q1: {
      id: 'Q2',
      sitelinks: { dewiki: { title: 'Alte Mühle' }, enwiki: { title: 'Old Mill' } },
      P625: HERE,
      P571: { time: '+1301-00-00T00:00:00Z', precision: 7 },
      P149: { id: 'Q3' },
      P84: { id: 'Q4' },
    },
    Q3: { label: 'Gothic' },
  });
  const town = [museum(1, [0, 0], { wikidata: 'Q1' })];
  const { place, downloads } = await imported(town, items);
  assert.deepEqual(place.facts, ['Dates from the 14th century.', 'Style: Gothic.']);
  assert.deepEqual(
    [asked(downloads, 'ids'), asked(downloads, 'titles')],
    [[['Q4']], [['Alte Mühle'], ['Old Mill']]],
  );
  assert.equal((await imported(town, wikipediaReply([MILL]), items)).place.history, MILL.extract);
});

test('a page whose extract was left for a continued reply is asked for again', async () => {
  const { downloads } = await imported(mill(), wikipediaReply([{ title: 'Old Mill' }]));
  assert.deepEqual(asked(downloads, 'titles'), [['Old Mill']]);
});

test('addresses ask for 20 articles or 50 items at a time, and only of Wikimedia', async () => {
  const town = Array.from({ length: 55 }, (_, at) =>
    museum(at + 1, [at * 200, 0], { wikidata: `Q${at}`, wikipedia: `de:Haus & Hof ${at}` }),
  );
  const { downloads } = await imported([
    ...town,
    museum(99, [0, 500], { wikipedia: 'a.example/x:Y' }),
  ]);
  const sizes = (parameter) => asked(downloads, parameter).map(({ length }) => length);
  assert.deepEqual(
    [sizes('titles'), sizes('ids')],
    [
      [20, 20, 15],
      [50, 5],
    ],
  );
  assert.deepEqual(
    [...new Set(downloads.map((one) => new URL(one).host))],
    ['www.wikidata.org', 'de.wikipedia.org'],
  );
});

test('a saved error reply is refused with what the server said', () =>
  assert.rejects(
    imported(mill(), saved('1.json', { error: { code: 'maxlag', info: 'Try later' } })),
    /1\.json.*maxlag: Try later/,
  ));
