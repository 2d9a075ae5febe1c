import { isTimeZone, TIME_ZONE_HINT } from '../../functions/game/inputs/timeZones.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';

const MAX_NAME_LENGTH = 80;

function parseName(text, flag) {
  const name = oneLine(text);
  if (!/[\p{L}\p{N}]/u.test(name) || name.length > MAX_NAME_LENGTH) {
    throw new InputError(
      `${flag}: Give the city's name, in at most ${MAX_NAME_LENGTH} characters.`,
    );
  }
  return name;
}

function parseTranslatedName(text) {
  const [, language, name] = text.match(/^\s*([a-z]{2,3})\s*=(.*)$/is) ?? [];
  if (!language)
    throw new InputError(
      `--names ${oneLine(text)}: Give a language and a name, such as de=München.`,
    );
  return [language.toLowerCase(), parseName(name, '--names')];
}

/** Validates the --name, --names and --time-zone options. */
export function parseCityOptions(options) {
  const name = parseName(options.name, '--name');
  const names = options.names && Object.fromEntries(options.names.map(parseTranslatedName));
  const { timeZone } = options;
  if (!isTimeZone(timeZone)) throw new InputError(`--time-zone ${timeZone}: ${TIME_ZONE_HINT}`);
  return { name, names, timeZone };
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
