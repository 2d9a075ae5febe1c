import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editsTemplate } from '../../../operator/city/stories/edits.js';
import { imported, museum, newFolder, saved, square, statue, wikipediaReply } from './town.js';

const table = (...lines) => saved('stories.csv', lines.join('\n'));
const town = [museum(1, [0, 0], { wikipedia: 'en:Old Mill' })];

test("the operator's row wins over Wikipedia, and borrows none of its credit", async () => {
  const { place } = await imported(
    town,
    table('osmRef,name,category,history,facts', 'node/1,Mill Keep,Castle,Our text.,One. | Two.'),
    wikipediaReply([{ title: 'Old Mill', extract: 'Their text.' }]),
  );
  const { name, category, history, facts, source, licence } = place;
  assert.deepEqual(
    [name, category, history, facts, source, licence],
    ['Mill Keep', 'castle', 'Our text.', ['One.', 'Two.'], '', ''],
  );
});

test('a row may name its place in short, by address, or by an object merged into it', async () => {
  const twice = [...town, museum(2, [10, 0], { name: 'Museum 1' })];
  for (const ref of [
    'n1',
    'Node 1',
    'https://www.openstreetmap.org/node/1#map=19/50/10',
    'node/2',
  ]) {
    assert.equal(
      (await imported(twice, table('OSM ref,Story', `${ref},Ours.`))).place.history,
      'Ours.',
    );
  }
});

test('in a folder, a later table adds to an earlier one, and a dash takes a correction back', async () => {
  const folder = newFolder();
  saved(
    'stories-2.csv',
    'osmRef,name,category,history,source\nnode/1,Mill,park,First.,A book',
    folder,
  );
  saved('stories-10.csv', 'osmRef,name,category,history\nnode/1,-,,Second.', folder);
  saved('addresses.txt', 'not a story', folder);
  const { name, category, history, source } = (await imported(town, folder)).place;
  assert.deepEqual([name, category, history, source], ['Museum 1', 'park', 'Second.', '']);
});

test('a story decides a crowded corner, and a category brings in a building but nothing private', async () => {
  const { outcomes, warnings } = await imported(
    [
      statue(1, [0, 0]),
      statue(2, [5, 0]),
      square(3, [200, 0], 20, { building: 'yes', name: 'Old Mint', wikidata: 'Q3' }),
      statue(4, [400, 0], { access: 'private' }),
    ],
    table('osmRef,category,history,histroy', 'n2,,Ours.', 'w3,hidden', 'n4,museum', 'n5,park'),
  );
  assert.deepEqual(outcomes, {
    'node/1': 'too close to another place',
    'node/2': 'hidden',
    'way/3': 'hidden',
    'node/4': 'private',
  });
  assert.match(
    warnings.join(),
    /"histroy".*row 4: node\/4 is left out \(private\).*row 5: node\/5 is no place/,
  );
});

test('the table that the import writes changes nothing until it is filled in', async () => {
  const { places } = await imported(town);
  const again = await imported(town, table(editsTemplate(places)));
  assert.deepEqual([again.places, again.warnings, again.records.size], [places, [], 0]);
});

const MISTAKES = {
  'a bare number': ['osmRef,name\n1,Mill', /row 2, osmRef "1": write it like way\/123/],
  'an unknown category': [
    'osmRef,category\n\nnode/1,zoo',
    /row 3, category "zoo": use one of castle/,
  ],
  'a link that is no web address': [
    'osmRef,sourceUrl\nnode/1,javascript:void(0)',
    /row 2, sourceUrl/,
  ],
  'an endless story': [`osmRef,history\nnode/1,${'a'.repeat(4001)}`, /longer than 4000/],
  'two names for one place': ['osmRef,name\nnode/1,A\nn1,B', /rows 2 and 3 differ in the name/],
};

for (const [what, [text, message]] of Object.entries(MISTAKES)) {
  test(`a table with ${what} is refused with its row`, () =>
    assert.rejects(imported(town, table(text)), message));
}
