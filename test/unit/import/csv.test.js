import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { z } from 'zod';
import { csvText, readCsv } from '../../../operator/csv.js';
import { saved } from './town.js';

const schema = z.object({ shopName: z.string(), terms: z.string().optional() });
const read = (content, options) => readCsv(saved('table.csv', content), schema, options);

const CLEAN = 'shopName,terms\nCafé,"€2 off; it’s hot, too"\n';
const SAVED_AS = {
  commas: CLEAN,
  semicolons: 'shopName;terms\r\nCafé;"€2 off; it’s hot, too"\r\n;\r\n',
  tabs: 'shopName\tterms\rCafé\t€2 off; it’s hot, too',
  'a byte-order mark': `\ufeff${CLEAN}`,
  'UTF-16': iconv.encode(CLEAN, 'utf16'),
  'big-endian UTF-16': iconv.encode(CLEAN, 'utf16be', { addBOM: true }),
  'every cell quoted': '"shopName";"terms"\n"Café";"€2 off; it’s hot, too"',
  'another case, spacing and order': ' TERMS , Shop_Name,,\n "€2 off; it’s hot, too", Café ,,',
};

for (const [form, content] of Object.entries(SAVED_AS)) {
  test(`a table saved with ${form} is read`, async () => {
    assert.deepEqual(await read(content), {
      rows: [{ row: 2, values: { shopName: 'Café', terms: '€2 off; it’s hot, too' } }],
      unknownColumns: [],
    });
  });
}

for (const [encoding, shopName] of [
  ['windows-1252', 'Café’s €2'],
  ['windows-1250', 'Pączek z różą'],
]) {
  test(`a table is read in the named encoding ${encoding}`, async () => {
    const { rows } = await read(iconv.encode(`shopName\n${shopName}`, encoding), { encoding });
    assert.deepEqual(rows[0].values, { shopName });
  });
}

test('a byte-order mark overrides the named encoding', async () => {
  const { rows } = await read(`\ufeff${CLEAN}`, { encoding: 'windows-1250' });
  assert.equal(rows[0].values.shopName, 'Café');
});

test('parsing stops at the row limit, before a later syntax error', () =>
  assert.rejects(read('shopName\nA\n\nB\nC\n"cut', { maxRowCount: 2 }), /The limit is 2/));

test('rows keep their spreadsheet numbers past a title, empty rows and cells of several lines', async () => {
  const { rows } = await read(
    'Shops, spring\n\nshopName;terms\nA;"one\ntwo"\n;\n\nB;a 12" pizza\n',
  );
  assert.deepEqual(rows, [
    { row: 4, values: { shopName: 'A', terms: 'one\ntwo' } },
    { row: 7, values: { shopName: 'B', terms: 'a 12" pizza' } },
  ]);
});

const REFUSED = {
  'no header': ['A,free', /needs a header row with: shopName/],
  'a column twice': ['shopName,terms,Terms', /row 1: two columns are terms/],
  'an empty required cell': ['shopName,terms\nA,x\n,y', /row 3: shopName is empty/],
  'a comma outside quotes': ['shopName,terms\nA,hot, too', /row 2 has more cells/],
  'a comma that shifts an empty cell': ['shopName,terms\nTea, Cake,', /row 2 has more cells/],
  'another heading for an empty cell': ['Shop name,terms\n,y', /row 2: Shop name is empty/],
  'Windows-1252 bytes': [
    iconv.encode(CLEAN, 'windows-1252'),
    /not UTF-8 text.*CSV UTF-8.*--encoding/,
  ],
  'a quote that is never closed': ['shopName,terms\nA,x\nB,"cut', /row 3: a " is never closed/],
  'the bytes of a workbook': [Buffer.from('PK\x03\x04\0\0'), /save it as CSV/],
  'more than 20 MB': [Buffer.alloc(20_000_001, 'a'), /limit of 20 MB/],
};

for (const [what, [content, message]] of Object.entries(REFUSED)) {
  test(`a file with ${what} is refused`, () => assert.rejects(read(content), message));
}

test('written text cannot run as a formula, and reads back as it was', async () => {
  const row = { shopName: '=1+1', terms: 'free;@SUM(A1)' };
  const text = csvText(['shopName', 'terms'], [row]);
  assert.equal(text, `\ufeffshopName,terms\r\n'=1+1,"free;@SUM(A1)"\r\n`);
  assert.deepEqual((await read(text)).rows[0].values, row);
});

test('an unknown encoding is refused with examples', async () => {
  await assert.rejects(read(CLEAN, { encoding: 'ansi' }), /--encoding ansi: .*windows-1252/);
});
