import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { extract, museum, newFolder, saved, statue } from './town.js';

const CLI = join(import.meta.dirname, '../../../operator/cli.js');
const town = extract([
  museum(1, [0, 0], { description: 'A mill built in 1712.' }),
  museum(2, [200, 0], { wikidata: 'Q2' }),
  statue(3, [400, 0], { access: 'private', name: 'Gnome\u001b[2J' }),
]);

function dryRun(cwd, ...options) {
  const city = ['--name', 'Testwick', '--time-zone', 'Europe/Berlin'];
  const args = [CLI, 'import-city', town, ...city, '--dry-run', ...options];
  return spawnSync(process.execPath, args, { cwd, env: {}, encoding: 'utf8' });
}

test('a dry run with --json needs no settings, prints only JSON and writes nothing', () => {
  const folder = newFolder();
  const printed = JSON.parse(dryRun(folder, '--json').stdout);
  assert.deepEqual(Object.keys(printed), ['places', 'skipped']);
  assert.deepEqual([printed.places.length, readdirSync(folder)], [2, []]);
});

test('the report counts categories, stories and what was left out', () => {
  const { stdout } = dryRun(newFolder());
  assert.match(stdout, /2 {2}museum[^]*With a story: 1 \(50%\)[^]*1 {2}private \(Gnome\)/);
});

test('a table that the operator has filled in is never overwritten', () => {
  const folder = newFolder();
  const filled = saved('stories-1.csv', 'my work', folder);
  dryRun(folder, '--out', folder);
  dryRun(folder, '--out', folder);
  assert.deepEqual(readdirSync(folder), ['addresses.txt', 'stories-1.csv', 'stories-2.csv']);
  assert.equal(readFileSync(filled, 'utf8'), 'my work');
  assert.match(
    readFileSync(join(folder, 'stories-2.csv'), 'utf8'),
    /collections\r\nnode\/2,Museum 2,/,
  );
  assert.match(readFileSync(join(folder, 'addresses.txt'), 'utf8'), /^https:.*ids=Q2\n$/);
});

test('an unknown time zone is refused in one line', () => {
  const { status, stderr } = dryRun(newFolder(), '--time-zone', 'Europe/Testwick');
  assert.equal(status, 1);
  assert.match(stderr, /^--time-zone Europe\/Testwick: .*\n$/);
});

test('--help lists the commands of the first and the last module', () => {
  const { stdout } = spawnSync(process.execPath, [CLI, '--help'], { env: {}, encoding: 'utf8' });
  assert.match(stdout, /import-city[^]*check-setup/);
});
