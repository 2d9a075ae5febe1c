import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { extract, imported, museum, saved } from './town.js';

const EMPTY_OBJECTS = `[${'{},'.repeat(1_000_000)}{}]`;
const NESTED_LISTS = '['.repeat(100_000) + ']'.repeat(100_000);

/** Returns the last line of the error output of an import with a 256 MB heap. */
function importWithSmallHeap(...args) {
  const command = [
    'operator/cli.js',
    'import-city',
    '--name',
    'A',
    '--time-zone',
    'UTC',
    '--dry-run',
  ];
  const { stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=256', ...command, ...args],
    { encoding: 'utf8' },
  );
  return stderr.trim().split('\n').at(-1);
}

const OVERPASS_REPLIES = {
  'a million empty elements': [`{"elements":${EMPTY_OBJECTS}}`, /elements\.0\.type/],
  'a million empty members': [
    `{"elements":[{"type":"relation","id":1,"members":${EMPTY_OBJECTS}}]}`,
    /members\.0\.type/,
  ],
  'a deeply nested remark': [`{"remark":${NESTED_LISTS}}`, /nested deeper/],
  'an object as its remark': ['{"remark":{"toString":1}}', /left a remark/],
  'too many objects': [`{"elements":[${Array(7).fill(EMPTY_OBJECTS)}]}`, /over the limit/],
};

for (const [description, [text, message]] of Object.entries(OVERPASS_REPLIES)) {
  test(`an Overpass reply with ${description} is refused with the cause`, () => {
    assert.match(importWithSmallHeap(saved('reply.json', text)), message);
  });
}

test('a Wikipedia reply with a million empty redirects is refused with the cause', () => {
  const reply = saved('reply.json', `{"query":{"redirects":${EMPTY_OBJECTS}}}`);
  assert.match(
    importWithSmallHeap(extract([museum(1, [0, 0])]), '--stories', reply),
    /redirects\.0\.from/,
  );
});

const createMuseumAt = (id, lon) => ({ ...museum(id, [0, 0]), lon });

test('places on both sides of longitude 180 are refused', () =>
  assert.rejects(
    imported([createMuseumAt(1, 179.999), createMuseumAt(2, -179.999)]),
    /longitude 180/,
  ));

test('an outline across longitude 180 is refused', () => {
  const corners = [
    [50, 179.999],
    [50, -179.999],
    [50.001, -179.999],
  ].map(([lat, lon], index) => ({ type: 'node', id: index + 1, lat, lon }));
  const park = {
    type: 'way',
    id: 9,
    refs: [1, 2, 3, 1],
    tags: { leisure: 'park', name: 'Date Park' },
  };
  return assert.rejects(imported([...corners, park]), /longitude 180/);
});

test('a distant stray beyond longitude 180 is only skipped', async () => {
  const museums = Array.from({ length: 12 }, (_, index) =>
    createMuseumAt(index + 1, 174 + index / 100),
  );
  const { outcomes } = await imported([...museums, createMuseumAt(99, -176)]);
  assert.equal(outcomes['node/99'], 'outside the extract');
});
