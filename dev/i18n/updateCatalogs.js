// `npm run catalogs`: sorts each catalogue, drops its unused messages and lists the missing ones.
import { writeFileSync } from 'node:fs';

import { LANGUAGES, SOURCE_LANGUAGE } from '../../i18n/languages.js';
import { extractMessageKeys } from './extractMessages.js';

const keys = extractMessageKeys();

for (const [language, { catalog }] of Object.entries(LANGUAGES)) {
  if (language === SOURCE_LANGUAGE) continue;
  const path = new URL(`../../i18n/catalogs/${language}.json`, import.meta.url);
  writeFileSync(path, `${JSON.stringify(catalog, keys, 2)}\n`);

  const missingKeys = keys.filter((key) => !catalog[key]);
  console.log(`${language}.json lacks ${missingKeys.length} of ${keys.length} messages.`);
  for (const key of missingKeys) console.log(`  ${JSON.stringify(key)}: "",`);
  if (missingKeys.length > 0) process.exitCode = 1;
}
