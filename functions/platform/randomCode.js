import { randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '../game/codes.js';

export const randomCode = (length, alphabet = CODE_ALPHABET) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
