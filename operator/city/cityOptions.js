import { timeZone as timeZoneSchema } from '../../functions/game/inputs/fields.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';

const MAX_NAME_LENGTH = 80;

/** Validates the --name and --time-zone options. */
export function parseCityOptions(options) {
  const name = oneLine(options.name);
  if (!/[\p{L}\p{N}]/u.test(name) || name.length > MAX_NAME_LENGTH) {
    throw new InputError(`--name: Give the city's name, in at most ${MAX_NAME_LENGTH} characters.`);
  }
  const { data: timeZone, error } = timeZoneSchema.safeParse(options.timeZone);
  if (error) throw new InputError(`--time-zone ${options.timeZone}: ${error.issues[0].message}`);
  return { name, timeZone };
}

/** Collects the --table options. Returns undefined without --table. */
export function parseTableOptions(options) {
  const details = {
    source: options.tableSource,
    licence: options.tableLicence,
    language: options.tableLanguage,
    columns: options.tableColumns,
    matches: options.tableMatches,
  };
  if (options.table) return { files: options.table, ...details };
  const unusedOption = Object.keys(details).find((key) => details[key] !== undefined);
  if (unusedOption) throw new InputError(`--table-${unusedOption} needs --table.`);
  return undefined;
}
