import { basename, join } from 'node:path';
import { printJson } from '../printJson.js';
import { createEncodingOption } from '../textFile.js';
import { parseCityOptions, parseTableOptions } from './cityOptions.js';
import { placesFromFile } from './placesFromFile.js';
import { importSummary, worksheetSummary } from './summary.js';

function progressPrinter(file) {
  let shown = 0;
  console.error(`Reading ${file}`);
  return (share) => {
    const percent = Math.floor(share * 5) * 20;
    if (percent > shown) console.error(`  ${percent}%`);
    shown = percent;
  };
}

const formatTableReport = (report, sheetPath) =>
  [
    `Table rows inside the extract: ${report.insideCount} of ${report.rowCount}`,
    `Places matched: ${report.matchedCount}. New places: ${report.addedCount}`,
    `Doubtful matches to settle: ${report.doubtfulCount}${sheetPath ? `, listed in ${sheetPath}` : ''}`,
  ].join('\n');

async function printImportJson({ places, skipped, published }) {
  // Only this output needs the message catalogues.
  const { formatPlacesForJson } = await import('./importJson.js');
  printJson({ places: formatPlacesForJson(places), skipped, published });
}

/** The server's modules are loaded only with the database, so that a dry run needs neither. */
export function addCityCommands(program, { openDatabase, now }) {
  async function publish(request) {
    const { importCity } = await import('./importCity.js');
    return importCity(await openDatabase(), request, now());
  }

  program
    .command('import-city')
    .description('make or update a city from an OpenStreetMap extract')
    .argument('<file>', 'an .osm.pbf extract or a saved Overpass JSON reply')
    .requiredOption('--name <name>', "the city's name; the same name updates the same city")
    .option('--names <language=name...>', 'its name in other languages, such as de=München')
    .requiredOption('--time-zone <zone>', 'its IANA time zone, such as Europe/Oslo')
    .option('--stories <path...>', 'your CSV, Wikipedia and Wikidata replies, or folders of them')
    .option('--table <file...>', 'lists with a name, a position and a text: CSV, JSON or GeoJSON')
    .option('--table-source <text>', 'the credit that is shown with their texts')
    .option('--table-licence <text>', 'their licence, such as "CC BY 4.0"')
    .option('--table-language <code>', 'their language, such as de')
    .option('--table-columns <field=heading...>', 'unusual headings, such as text=Notes')
    .option('--table-matches <file...>', 'sheets of doubtful matches with your decisions')
    .addOption(createEncodingOption())
    .option('--out <folder>', 'where the story table and addresses go (default: imports/<file>)')
    .option('--retire-missing', "go on even if the file lacks many of the city's places")
    .option('--dry-run', 'show the result without a database')
    .option('--json', 'print { places, skipped } instead of the report')
    .action(async (file, { stories, out, retireMissing, dryRun, json, ...options }) => {
      const city = parseCityOptions(options);
      const reading = {
        stories,
        tables: parseTableOptions(options),
        encoding: options.encoding,
        onProgress: progressPrinter(file),
      };
      const result = dryRun
        ? await placesFromFile(file, reading)
        : await publish({ file, ...city, ...reading, retireMissing });

      for (const warning of result.warnings) console.error(`Warning: ${warning}`);
      if (json) await printImportJson(result);
      else console.log(importSummary(city.name, result));

      if (dryRun && json && !out) return;
      const folder = out ?? join('imports', basename(file).split('.')[0]);
      const say = json ? console.error : console.log;
      const { writeWorksheets } = await import('./worksheets.js');
      const paths = await writeWorksheets(folder, result);
      if (result.tableReport) say(formatTableReport(result.tableReport, paths.sheet));
      say(worksheetSummary(paths, result));
    });

  program
    .command('list-reports')
    .description('list the places that explorers have reported')
    .option('--city <name>', 'only those of this city')
    .option('--json', 'print JSON')
    .action(async ({ city, json }) => {
      const { reportedPlaces, reportsText } = await import('./reports.js');
      const places = await reportedPlaces(await openDatabase(), city);
      if (json) printJson(places);
      else console.log(reportsText(places));
    });

  program
    .command('edit-place')
    .description('change one place at once; later imports keep the change, and - takes it back')
    .argument('<place>', 'its id, or its reference, such as way/123')
    .option('--name <text>')
    .option('--category <category>')
    .option('--history <text>')
    .option('--facts <text>', 'separated by |')
    .option('--source <text>')
    .option('--source-url <address>')
    .option('--licence <text>')
    .option('--language <code>', 'the language of these texts (default: every language)')
    .option('--quiet <yes|no>', 'whether its reveal is quiet, as for a memorial to victims')
    .option('--collections <titles>', 'your own collections that it is in, separated by |')
    .action(async (reference, options) => {
      const { editPlace } = await import('./editPlace.js');
      const { name, osmRef } = await editPlace(await openDatabase(), reference, options);
      console.log(`Changed ${name} (${osmRef}).`);
      if (Object.values(options).includes('-')) {
        console.log('The next import restores the imported values of what you took back.');
      }
    });

  program
    .command('retire-place')
    .description('take a place off the map for good; it stays in albums')
    .argument('<place>', 'its id, or its OpenStreetMap reference, such as way/123')
    .action(async (reference) => {
      const { retireByReference } = await import('./reports.js');
      const { name, osmRef } = await retireByReference(await openDatabase(), reference, now());
      console.log(`Retired ${name} (${osmRef}). Later imports leave it off the map.`);
    });
}
