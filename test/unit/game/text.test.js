import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { friendCode } from '../../../functions/game/inputs/friends.js';
import { openShiftForm } from '../../../functions/game/inputs/rewards.js';
import { findByName, getNameKey, normalizeDigits } from '../../../functions/game/text.js';

test('the digits of every decimal numbering system become ASCII', () => {
  const numerals = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter((numeral) => /^\p{Nd}+$/u.test(numeral));
  assert.ok(numerals.length > 60);
  assert.deepEqual([...new Set(numerals.map(normalizeDigits))], ['9876543210']);
});

test('a PIN and a voucher code are accepted in Arabic digits', () => {
  assert.deepEqual(openShiftForm.parse({ pin: '٤٨٢٩١٣', code: 'abcde ۲۳۴۵۶' }), {
    pin: '482913',
    code: 'ABCDE23456',
  });
});

test('a friend code is accepted in Devanagari digits', () => {
  assert.equal(friendCode.parse('ABCD २३४५'), 'ABCD2345');
});

for (const spellings of [
  ['Diyarbakır', 'DİYARBAKIR', 'diyarbakir'],
  ['Gießen', 'GIESSEN', 'GIEẞEN'],
  ['Łódź', 'LODZ'],
  ['Άγιος Νικόλαος', 'ΑΓΙΟΣ ΝΙΚΟΛΑΟΣ'],
  ['L’Haÿ-les-Roses', "l'hay les roses"],
  ['Ｃａｆｅ ٢٤', 'Café 24'],
]) {
  test(`${spellings.join(' and ')} are one name`, () => {
    assert.equal(new Set(spellings.map(getNameKey)).size, 1);
  });
}

for (const [first, second] of [
  ['1.5 l of juice', '15 l of juice'],
  ['10% off', '10 off'],
  ['10 € off', '10 $ off'],
  ['かき', 'かぎ'],
]) {
  test(`${first} and ${second} are two names`, () => {
    assert.notEqual(getNameKey(first), getNameKey(second));
  });
}

test('a name has the key of its capitals in any locale', () => {
  const name = fc.string({ unit: fc.constantFrom(...'aiıİIßéñøłσςάжё1 -’') });
  fc.assert(
    fc.property(name, fc.constantFrom('en', 'tr', 'el', 'lt'), (text, locale) => {
      assert.equal(getNameKey(text.toLocaleUpperCase(locale)), getNameKey(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('of two stored records with one key, each is found by its own spelling', () => {
  const records = [{ name: 'Café Rot' }, { name: 'Cafe Rot' }];
  assert.deepEqual([findByName(records, 'CAFÉ ROT'), findByName(records, 'cafe rot')], records);
});
