import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getFittingFontSize } from '../../../ui/fitText.js';

test('the longest word of a title decides its size', () => {
  assert.equal(
    getFittingFontSize('Die alte Dreifaltigkeitskirche', 288),
    getFittingFontSize('Dreifaltigkeitskirche', 288),
  );
});

for (const title of [
  'Sendlinger-Tor-Platz-Brunnen',
  '東京国立近代美術館工芸館旧近衛師団司令部庁舎',
]) {
  test(`"${title}" can wrap and needs no smaller size`, () => {
    assert.ok(getFittingFontSize(title, 288) >= 28);
  });
}
