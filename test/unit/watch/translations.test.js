import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { setLanguage } from '../../../i18n/index.js';
import { LANGUAGES } from '../../../i18n/languages.js';
import { getWatchTranslations } from '../../../watch/services/translations.js';
import { readProjectFile } from './projectFiles.js';

const SOURCE_DIRECTORIES = ['watch/apple', 'watch/wear/src/main/java/com/cobblehop/wear'];

setLanguage('de');
const translations = getWatchTranslations();

test('each text is sent under its own English message', () => {
  for (const [text, translation] of Object.entries(translations))
    assert.equal(translation, LANGUAGES.de.catalog[text]);
});

for (const directory of SOURCE_DIRECTORIES) {
  const viewSource = readdirSync(new URL(`../../../${directory}`, import.meta.url))
    .filter((name) => /^(?!PhoneLink)\w+\.(swift|kt)$/.test(name))
    .map((name) => readProjectFile(`${directory}/${name}`))
    .join('\n');

  test(`${directory} translates exactly the texts that the phone sends`, () => {
    const texts = [...viewSource.matchAll(/translate\("(.+?)"\)/g)].map(([, text]) => text);
    assert.deepEqual(new Set(texts), new Set(Object.keys(translations)));
  });

  test(`${directory} has no bare text`, () => {
    assert.deepEqual(viewSource.match(/(?<!translate\()"[A-Z].*?"/g), ['"Cobblehop"']);
  });
}
