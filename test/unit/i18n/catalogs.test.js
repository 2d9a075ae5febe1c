import assert from 'node:assert/strict';
import { test } from 'node:test';

import { extractMessageKeys } from '../../../dev/i18n/extractMessages.js';
import { BADGES } from '../../../functions/game/badges.js';
import { REASONS } from '../../../functions/game/refusals/index.js';
import { formatBadgeRule, formatBadgeTitle } from '../../../i18n/badges.js';
import { LANGUAGES, SOURCE_LANGUAGE } from '../../../i18n/languages.js';
import { formatRefusal } from '../../../i18n/refusals.js';
import { UNIT_SYSTEMS } from '../../../i18n/units.js';
import { checkTranslation } from './checkTranslation.js';

const keys = extractMessageKeys();

for (const [language, { catalog }] of Object.entries(LANGUAGES)) {
  test(`${language}: placeholders, cases and plural forms match the source`, () => {
    const problems = keys.flatMap((key) =>
      checkTranslation(key, catalog[key] ?? key, language).map((problem) => `${key}: ${problem}`),
    );
    assert.deepEqual(problems, []);
  });
  if (language === SOURCE_LANGUAGE) continue;

  test(`${language}: no message is missing`, () => {
    assert.deepEqual(
      keys.filter((key) => !catalog[key]),
      [],
    );
  });

  test(`${language}: no message is unused`, () => {
    assert.deepEqual(
      Object.keys(catalog).filter((key) => !keys.includes(key)),
      [],
    );
  });
}

const STOPS = '{count, plural, one {# stop} other {# stops}}';
const MISMATCHES = [
  ['Hello {name}', 'Hallo {nme}', 'has {nme} in place of {name}'],
  [STOPS, '{count} Stationen', '{count} is not a plural'],
  [STOPS, '{count, plural, other {# Stationen}}', '{count} lacks the form "one"'],
  [STOPS, '{count, plural, one {#} few {#} other {#}}', '{count} has the unknown form "few"'],
  [
    '{mode, select, bike {Ride} other {Walk}}',
    '{mode, select, other {Tour}}',
    'lacks the case mode=bike',
  ],
];
for (const [message, translation, problem] of MISMATCHES) {
  test(`the check reports: ${problem}`, () => {
    assert.deepEqual(checkTranslation(message, translation, 'de'), [problem]);
  });
}

test('every refusal reason has a sentence', () => {
  const hasNoSentence = (reason) => formatRefusal(reason) === formatRefusal('unknown-reason');
  assert.deepEqual(Object.keys(REASONS).filter(hasNoSentence), []);
});

test('every badge has its own title and rule', () => {
  assert.equal(new Set(BADGES.map(formatBadgeTitle)).size, BADGES.length);
  assert.equal(
    new Set(BADGES.map((badge) => formatBadgeRule(badge, UNIT_SYSTEMS.km))).size,
    BADGES.length,
  );
});
