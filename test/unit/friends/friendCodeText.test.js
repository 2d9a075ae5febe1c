import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatInvitation, formatQrText, friendCodeText } from '../../../friends/friendCodeText.js';
import { setLanguage } from '../../../i18n/index.js';

const FRIEND_CODE = 'AB23CD45';

const VALID_TEXTS = {
  'lower case with a dash': 'ab23-cd45',
  'a code with extra spaces': ' AB 23 CD 45\n',
  'the QR text': formatQrText(FRIEND_CODE),
  'an invitation': formatInvitation(FRIEND_CODE),
  'an invitation inside a longer message': `Hi!\n${formatInvitation(FRIEND_CODE)} See you soon`,
};

const INVALID_TEXTS = {
  'an empty string': '',
  'a code with an ambiguous character': 'AB23CD40',
  'a voucher code': 'AB23CD45EF',
  'a URL that contains a code': `https://example.com/${FRIEND_CODE}`,
  'an invitation whose code is too long': `${formatInvitation(FRIEND_CODE)}6`,
};

for (const [description, text] of Object.entries(VALID_TEXTS)) {
  test(`friendCodeText parses ${description}`, () => {
    assert.equal(friendCodeText.parse(text), FRIEND_CODE);
  });
}

for (const [description, text] of Object.entries(INVALID_TEXTS)) {
  test(`friendCodeText rejects ${description}`, () => {
    assert.equal(friendCodeText.safeParse(text).success, false);
  });
}

for (const language of ['de', 'es']) {
  test(`a pasted invitation in ${language} gives its code`, () => {
    setLanguage(language);
    const invitation = formatInvitation(FRIEND_CODE);
    setLanguage('en');
    assert.equal(friendCodeText.parse(`[12:30] Tester: ${invitation}`), FRIEND_CODE);
  });
}
