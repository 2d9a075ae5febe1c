import { Command } from 'commander';

import { InputError } from '../operator/InputError.js';
import { urlOf } from './addresses.js';
import { loadExtract } from './city/loadExtract.js';
import { logins } from './logins.js';
import { samplePartners } from './partners.js';
import { seedMunich, seedWorld } from './seed/city.js';
import { startBackend } from './stack/backend.js';
import { checkPrerequisites } from './stack/prerequisites.js';
import { runThenStop, SetupError } from './stack/processes.js';
import { reportProgress } from './stack/progress.js';
import { runSchedules } from './stack/schedules.js';
import { serveLive } from './stack/web.js';

const options = new Command('npm run dev --')
  .description('Runs Cobblehop in a browser, on the emulators.')
  .option(
    '--city <file>',
    'an .osm.pbf extract or Overpass JSON file to use instead of the demo city',
  )
  .option('--name <name>', 'the name of that city (default: from the file name)')
  .option('--time-zone <zone>', "its IANA time zone (default: this computer's)")
  .parse()
  .opts();

const ROUTINE = /Beginning execution|Finished "|Callable request verification passed/;

function welcome({ city }) {
  const rows = Object.values(logins).map(
    ({ email, password, about }) => `  ${email.padEnd(24)}${password.padEnd(15)}${about}`,
  );
  const pinRows = samplePartners.map(
    ({ name, pin, shopCode }) => `  ${name.padEnd(24)}${pin}  (shop code ${shopCode})`,
  );
  return `
Cobblehop is running in ${city.name}: ${urlOf('web')}

Sign up there, or use a test login:
${rows.join('\n')}

The sample shops' PINs, for Voucher check:
${pinRows.join('\n')}

Press Ctrl-C to stop.`;
}

/** Reads the --city file before any process starts, so that an invalid one fails immediately. */
async function createCitySeeder({ city: file, name, timeZone }) {
  if (file === undefined) {
    if (name || timeZone) throw new SetupError('--name and --time-zone require --city <file>.');
    return seedMunich;
  }
  try {
    const extract = await loadExtract(file, { name, timeZone });
    const { city } = extract;
    console.log(`Read ${city.places.length} places of ${city.name} (time zone ${city.timeZone}).`);
    return (backend) => seedWorld(backend, extract);
  } catch (error) {
    throw error instanceof InputError ? new SetupError(error.message) : error;
  }
}

await runThenStop(async () => {
  const seedCity = await createCitySeeder(options);
  await checkPrerequisites();
  console.log(
    'Starting the emulators and building the app. The first time can take several minutes.',
  );

  let ready = false;
  const onOutput = (text) => ready && !ROUTINE.test(text) && process.stdout.write(text);
  const [{ backend, world, emulators }, metro] = await Promise.all([
    reportProgress('Starting and seeding the emulators', startBackend({ seedCity, onOutput })),
    reportProgress('Bundling the app', serveLive(onOutput)),
  ]);
  ready = true;
  console.log(welcome(world));

  await Promise.race([runSchedules(backend), emulators.ended, metro.ended]);
  throw new SetupError('The emulators or the bundler stopped, so the rest is stopping too.');
});
