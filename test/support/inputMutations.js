import fc from 'fast-check';

const SEED = 20270108;
const SAMPLE_COUNT = 40;

// prettier-ignore
const EDGE_CASE_STRINGS = [
  '', ' ', '\u0000', 'a\ud800b', '\u202eabc', '😀'.repeat(30), '.', '..', 'a/b', '__name__',
  '__proto__', 'constructor', '00000000-0000-0000-0000-000000000000',
];
const EDGE_CASE_NUMBERS = [0, -1, 0.5, 1, 2 ** 31, 2 ** 53 - 1, 1e308, NaN, Infinity];
const OVERSIZED_STRING = 'A'.repeat(4_000_000);
const OVERSIZED_ARRAY = Array(500_000).fill(0);

const sampleValues = (arbitrary) => fc.sample(arbitrary, { seed: SEED, numRuns: SAMPLE_COUNT });
const getJsonType = (value) => (Array.isArray(value) ? 'array' : typeof value);

const JSON_VALUES = [true, 7, 'text', [], {}, ...sampleValues(fc.jsonValue({ maxDepth: 2 }))];

const listValuesOfOtherTypes = (validValue) =>
  JSON_VALUES.filter((value) => value !== null && getJsonType(value) !== getJsonType(validValue));

/** One input per field and per value in `listReplacements(validValue)`. */
const replaceEachField = (validInput, listReplacements) =>
  Object.entries(validInput).flatMap(([field, validValue]) =>
    listReplacements(validValue).map((value) => ({ ...validInput, [field]: value })),
  );

/** Inputs that are not objects, have an unknown field, or have a field of the wrong type. */
export const listMalformedInputs = (validInput) => [
  null,
  ...listValuesOfOtherTypes(validInput),
  ...['totalPoints', 'uid', 'constructor'].map((field) => ({ ...validInput, [field]: 1 })),
  ...replaceEachField(validInput, listValuesOfOtherTypes),
];

export const listOversizedInputs = (validInput) => [
  { ...validInput, [OVERSIZED_STRING]: 1 },
  ...replaceEachField(validInput, () => [OVERSIZED_STRING, OVERSIZED_ARRAY]),
];

function listCorruptedStrings(text) {
  const edits = sampleValues(fc.tuple(fc.nat(text.length - 1), fc.constantFrom(...'29aF/')));
  const replaceCharacter = ([index, character]) =>
    text.slice(0, index) + character + text.slice(index + 1);
  return [text.slice(0, -1), text.toUpperCase(), ...edits.slice(0, 3).map(replaceCharacter)];
}

function listValuesOfSameType(validValue) {
  if (typeof validValue === 'number') return EDGE_CASE_NUMBERS;
  if (typeof validValue === 'boolean') return [!validValue];
  if (Array.isArray(validValue)) return [[], [...validValue, ...validValue], [null]];
  return [...EDGE_CASE_STRINGS, ...listCorruptedStrings(validValue)];
}

/** Inputs with one field absent, null or changed within its type. The schema accepts some. */
export const listCorruptedInputs = (validInput) =>
  replaceEachField(validInput, (value) => [undefined, null, ...listValuesOfSameType(value)]);
