import { z } from 'zod';

import { PHONE_RECORDS } from '../../services/records/index.js';
import { createPatternFinder } from '../../services/records/pathPatterns.js';

const isContainer = (value) => Array.isArray(value) || value?.constructor === Object;

/** zod strips undeclared fields, so they are those that `value` has and `parsedValue` lacks. */
function listUndeclaredFields(value, parsedValue, prefix = '') {
  if (!isContainer(value)) return [];
  return Object.keys(value).flatMap((name) =>
    name in parsedValue
      ? listUndeclaredFields(value[name], parsedValue[name], `${prefix}${name}.`)
      : [prefix + name],
  );
}

/** Describes each `[path, value]` of `entries` that does not exactly fit its schema in `records`. */
export function listSchemaViolations(records, entries, decodeValue = (value) => value) {
  const findPattern = createPatternFinder(Object.keys(records));
  return entries.flatMap(([path, storedValue]) => {
    const schema = records[findPattern(path)];
    const value = decodeValue(storedValue, schema);
    const { data, error } = schema.safeParse(value);
    if (error) return [`${path}: ${JSON.stringify(z.treeifyError(error))}`];
    return listUndeclaredFields(value, data).map((field) => `${path}: ${field} is not declared`);
  });
}

/** Checks every storage value and file of a test device against services/records/. */
export function listPhoneViolations({ storage, files }) {
  const entries = [...storage.items, ...files.contents].map(([path, text]) => [
    path.slice(path.indexOf('/') + 1),
    text,
  ]);
  const decodeText = (text, schema) => (schema.type === 'string' ? text : JSON.parse(text));
  return listSchemaViolations(PHONE_RECORDS, entries, decodeText);
}
