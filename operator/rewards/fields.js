import { z } from 'zod';

import { normalizeDigits } from '../../functions/game/text.js';
import { oneLine } from '../textFile.js';

// Matches 1200, and 1,200, 1.200, 1'200 or 1 200, each optionally followed by .00 or ,00.
const INTEGER_PATTERN = /^(?<digits>\d+|[1-9]\d{0,2}([,.'’\s]\d{3})+)([.,]00?)?$/;

/** Returns NaN for any other form, including 1.23E+04, in which a spreadsheet has dropped digits. */
function parseInteger(text) {
  const match = INTEGER_PATTERN.exec(normalizeDigits(text.normalize('NFKC')));
  return match ? Number(match.groups.digits.replace(/\D/g, '')) : NaN;
}

export const createIntegerSchema = (min, max) =>
  z
    .string()
    .transform(parseInteger)
    .refine(
      (value) => value >= min && value <= max,
      `must be a whole number from ${min} to ${max}, in digits only`,
    );

export const createTextSchema = (maxLength) =>
  z
    .string()
    .transform(oneLine)
    .refine(
      (text) => text.length > 0 && text.length <= maxLength,
      `must have 1 to ${maxLength} characters`,
    );

export const partnerNameSchema = createTextSchema(60);
