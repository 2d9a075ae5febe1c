import { logError } from '../diagnostics/log.js';
import { findRecordPattern, PHONE_RECORDS } from '../records/index.js';

function decodeText(schema, text) {
  return schema.type === 'string' ? text : JSON.parse(text);
}

function parseRecord(schema, text) {
  const record = decodeText(schema, text);
  schema.parse(record);
  // Not the parsed copy, which lacks the fields that only a newer server or app declares.
  return record;
}

function parseValidFields(schema, text) {
  const isValid = ([name, value]) => schema.shape[name]?.safeParse(value).success;
  return Object.fromEntries(Object.entries(JSON.parse(text)).filter(isValid));
}

/**
 * Reads records under `prefix` through `readText(path)`, with the schemas of services/records/.
 * Damage and read errors are logged and never thrown, so that no stored value can prevent a launch.
 */
export function createRecordReader(prefix, readText) {
  async function readWith(parse, path, getText = () => readText(path)) {
    const pattern = findRecordPattern(prefix + path);
    try {
      const text = await getText();
      return text === null ? null : parse(PHONE_RECORDS[pattern], text);
    } catch (error) {
      logError('record-unreadable', error, { record: pattern });
      return null;
    }
  }

  return {
    /** Resolves to null when the record is missing or damaged. */
    readRecord: (path) => readWith(parseRecord, path),

    /** Resolves to those fields of an object record that are valid, which may be none. */
    readValidFields: async (path) => (await readWith(parseValidFields, path)) ?? {},
  };
}
