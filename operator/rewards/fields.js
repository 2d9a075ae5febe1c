import { InvalidArgumentError } from 'commander';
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

// 03/04/2027 is not accepted, because it is March in one locale and April in another.
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)([ T]0?0:00(:00)?)?$/,
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4})$/,
  /^(?<day>1[3-9]|[23]\d)[-/](?<month>\d\d?)[-/](?<year>\d{4})$/,
  /^(?<month>\d\d?)[-/](?<day>1[3-9]|[23]\d)[-/](?<year>\d{4})$/,
];

function normalizeDate(text) {
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(normalizeDigits(text))).find(Boolean);
  if (!match) return text;
  const { year, month, day } = match.groups;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export const dateSchema = z
  .string()
  .transform(normalizeDate)
  .pipe(z.iso.date('must be a date whose day and month cannot be confused, such as 2027-03-31'));

/** Turns `schema` into a parser of a command's option. */
export const createOptionParser = (schema) => (text) => {
  const { data, error } = schema.safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues[0].message}.`);
  return data;
};
