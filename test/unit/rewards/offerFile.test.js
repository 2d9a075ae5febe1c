import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';

import { readOfferFile } from '../../../operator/rewards/offerFile.js';
import { saved } from '../import/town.js';

const CLI_PATH = join(import.meta.dirname, '../../../operator/cli.js');
const HEADER = 'partner;title;cost;stock';

const readRows = (...rows) => readOfferFile(saved('offers.csv', [HEADER, ...rows].join('\n')));

function runDryImport(content) {
  const args = [CLI_PATH, 'import-offers', saved('offers.csv', content), '--dry-run', '--json'];
  return spawnSync(process.execPath, args, { env: {}, encoding: 'utf8' });
}

test('a dry run prints a spreadsheet’s offers as a JSON array, with no settings', () => {
  const { stdout } = runDryImport(
    '\ufeffSpring offers\r\n\r\nPARTNER\tTitle\tCost\tStock\tPer-explorer limit\r\n\t\t\r\nCafé\tTea\t300\t5\t2\r\n',
  );
  assert.deepEqual(JSON.parse(stdout), [
    { partner: 'Café', title: 'Tea', cost: 300, stock: 5, terms: '', limitPerExplorer: 2 },
  ]);
});

test('a dry run names the row and cause of each error, and prints no offers', () => {
  const rows = [HEADER, 'Café;Tea;300;5', 'CAFÉ;tea;200;5', 'Café;;300;5', 'Café;Bun;300;-1'];
  const { status, stdout, stderr } = runDryImport(rows.join('\n'));
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(
    stderr,
    /row 3: row 2 has the same.*\n.*row 4: title is empty.*\n.*row 5, stock "-1"/,
  );
});

test('an unrecognised column produces a warning', () => {
  assert.match(runDryImport(`${HEADER};limmit\nCafé;Tea;300;5;1`).stderr, /"limmit" is ignored/);
});

test('a file with only a header is refused', () => assert.rejects(readRows(), /has no offers/));

for (const cost of [
  '1200',
  '1,200',
  '1.200',
  '1\u00a0200',
  "1'200",
  '1200.0',
  '1.200,00',
  '１２００',
]) {
  test(`the cost ${cost} is parsed as 1200`, async () => {
    assert.equal((await readRows(`Café;Tea;${cost};5`)).rows[0].values.cost, 1200);
  });
}

for (const cost of ['0', '12.5', '1,20', '0.300', '1.2E+03', '€3', '100001']) {
  test(`the cost ${cost} is refused`, async () => {
    const { rowErrors } = await readRows(`Café;Tea;${cost};5`);
    assert.match(rowErrors[0].message, /row 2, cost .* whole number/);
  });
}

for (const row of [
  'A hamper,1,200,10,,',
  'A hamper,1,200,10,',
  'A hamper,1,200,10',
  'A hamper,900,1,000',
]) {
  test(`the unquoted thousands separator in "${row}" is an error that names the row`, async () => {
    const content = `partner,title,cost,stock,terms,limit\nExample Kiosk,${row}`;
    const { rows, rowErrors } = await readOfferFile(saved('offers.csv', content));
    assert.deepEqual([rows, rowErrors[0].row], [[], 2]);
  });
}

test('a short row is refused when a split number would fill the limit column', () => {
  const { stderr } = runDryImport('partner,title,cost,stock,limit,terms\nKiosk,A hamper,1,200,10');
  assert.match(stderr, /row 2: 1,200 could be one number or two cells/);
});

test('an error calls the limit column by its heading', () => {
  assert.match(runDryImport(`${HEADER};limit\nCafé;Tea;300;5;0`).stderr, /row 2, limit "0"/);
});

const readEndDate = (text) =>
  readOfferFile(saved('offers.csv', `${HEADER};End date\nCafé;Tea;300;5;${text}`));

for (const text of ['2027-03-31', '2027/3/31', '31.03.2027', '31/03/2027', '3/31/2027']) {
  test(`the end date ${text} is 31 March`, async () => {
    assert.equal((await readEndDate(text)).rows[0].values.endsOn, '2027-03-31');
  });
}

for (const text of ['03/04/2027', '2027-02-30', '46477']) {
  test(`the end date ${text} is refused`, async () => {
    assert.match((await readEndDate(text)).rowErrors[0].message, /End date .* such as 2027-03-31/);
  });
}
