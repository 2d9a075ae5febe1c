import { z } from 'zod';

import { logError, logEvent } from '../diagnostics/log.js';
import { findRecordPattern, PHONE_RECORDS } from '../records/index.js';

const anyObject = z.looseObject({});

function parseRecord(text, pattern) {
  const schema = PHONE_RECORDS[pattern];
  const record = schema.type === 'string' ? text : JSON.parse(text);
  schema.parse(record);
  // Not the parsed copy, which lacks the fields that only a newer server declares.
  return record;
}

function parseValidFields(text, pattern) {
  const fields = anyObject.parse(JSON.parse(text));
  for (const [field, schema] of Object.entries(PHONE_RECORDS[pattern].shape)) {
    if (!(field in fields) || schema.safeParse(fields[field]).success) continue;
    logEvent('record-field-invalid', { record: pattern, field });
    delete fields[field];
  }
  return fields;
}

/**
 * Reads records under `prefix` through `readText(path)`, with the schemas of services/records/.
 * Damage and read errors are logged and never thrown, so that no stored value can prevent a launch.
 */
export function createRecordReader(prefix, readText) {
  async function readParsed(path, parseText) {
    const pattern = findRecordPattern(prefix + path);
    try {
      // Read twice on an error, so that a transient one does not count as damage.
      const text = await readText(path).catch(() => readText(path));
      return text === null ? null : parseText(text, pattern);
    } catch (error) {
      logError('record-unreadable', error, { record: pattern });
      return null;
    }
  }

  return {
    /** Resolves to null when the record is missing or damaged. */
    readRecord: (path) => readParsed(path, parseRecord),

    /** Resolves to an object record without its invalid fields, or to `{}`. */
    readValidFields: async (path) => (await readParsed(path, parseValidFields)) ?? {},
  };
}
