import { printJson } from '../printJson.js';
import { createEncodingOption } from '../textFile.js';

// Each action imports its modules on demand, so that --help and a dry run start at once.

const PARTNER_HELP = "the partner's name";

function printPin(pin) {
  console.log(`PIN: ${pin}\nGive it to the partner now. It cannot be shown again.`);
}

async function loadPartner(openDatabase, name) {
  const { getPartner } = await import('./partners.js');
  const db = await openDatabase();
  return { db, partner: await getPartner(db, name) };
}

function addPartnerCommands(program, { openDatabase, now }) {
  program
    .command('add-partner')
    .description('sign up a shop and print its PIN')
    .argument('<name>', 'the name that explorers see; each branch needs its own')
    .requiredOption('--lat <degrees>', "the shop's latitude")
    .requiredOption('--lon <degrees>', "the shop's longitude")
    .option('--address <text>', 'the street address, shown on vouchers')
    .action(async (name, options) => {
      const { addPartner, parsePartnerOptions } = await import('./partners.js');
      const db = await openDatabase();
      const partner = await parsePartnerOptions(db, { name, ...options });
      const pin = await addPartner(db, partner);
      console.log(`Added ${partner.name} in ${partner.city.name}.`);
      printPin(pin);
    });

  program
    .command('change-pin')
    .description("replace a partner's PIN, which ends all its shifts")
    .argument('<partner>', PARTNER_HELP)
    .action(async (name) => {
      const { changePin } = await import('./partners.js');
      const { db, partner } = await loadPartner(openDatabase, name);
      const pin = await changePin(db, partner);
      console.log(`Changed the PIN of ${partner.name} and ended its shifts.`);
      printPin(pin);
    });

  program
    .command('export-redemptions')
    .description("write a partner's redemptions as CSV")
    .argument('<partner>', PARTNER_HELP)
    .option('--out <file>', 'a new file to write (default: standard output)')
    .action(async (name, { out: outputPath }) => {
      const { createRedemptionsCsv, writeNewFile } = await import('./redemptions.js');
      const { db, partner } = await loadPartner(openDatabase, name);
      const csv = await createRedemptionsCsv(db, partner, now());
      if (outputPath) {
        await writeNewFile(outputPath, csv);
        console.log(`Wrote the redemptions of ${partner.name} to ${outputPath}.`);
      } else {
        process.stdout.write(csv);
      }
    });
}

function addOfferCommands(program, { openDatabase }) {
  program
    .command('import-offers')
    .description('add or update offers from a CSV file, all or nothing')
    .argument('<file>', 'columns: partner, title, cost, stock, and optionally terms and limit')
    .addOption(createEncodingOption())
    .option('--dry-run', 'validate the file without a database')
    .option('--json', 'print the parsed offers as an array')
    .action(async (path, { dryRun, json, encoding }) => {
      const { assertNoRowErrors, readOfferFile } = await import('./offerFile.js');
      const offerFile = await readOfferFile(path, encoding);
      for (const column of offerFile.unknownColumns) {
        console.error(`Warning: ${path}: the column "${column}" is ignored.`);
      }

      let summary;
      if (dryRun) {
        assertNoRowErrors(offerFile.rowErrors);
        summary = `Valid offers: ${offerFile.rows.length}. A dry run saves nothing and does not look up partners.`;
      } else {
        const { importOffers } = await import('./offers.js');
        const { added, changed, unchanged } = await importOffers(await openDatabase(), offerFile);
        summary = `Offers: ${added} added, ${changed} changed, ${unchanged} unchanged.`;
      }
      if (json) printJson(offerFile.rows.map(({ values }) => values));
      else console.log(summary);
    });

  program
    .command('list-offers')
    .description('list partners and their offers')
    .argument('[partner]', "only this partner's")
    .option('--json', 'print JSON')
    .action(async (name, { json }) => {
      const { formatOfferList, listOffersByPartner } = await import('./offers.js');
      const { db, partner } = name
        ? await loadPartner(openDatabase, name)
        : { db: await openDatabase() };
      const partners = await listOffersByPartner(db, partner);
      if (json) printJson(partners);
      else console.log(formatOfferList(partners));
    });

  function addActivationCommand({ commandName, description, active }) {
    program
      .command(commandName)
      .description(description)
      .argument('<partner>', PARTNER_HELP)
      .argument('<title>', "the offer's title")
      .action(async (name, typedTitle) => {
        const { setOfferActive } = await import('./offers.js');
        const { db, partner } = await loadPartner(openDatabase, name);
        const title = await setOfferActive(db, partner, typedTitle, active);
        console.log(`${active ? 'Resumed' : 'Paused'} "${title}" of ${partner.name}.`);
      });
  }
  addActivationCommand({
    commandName: 'pause-offer',
    description: 'hide an offer; its vouchers stay valid',
    active: false,
  });
  addActivationCommand({
    commandName: 'resume-offer',
    description: 'show a paused offer again',
    active: true,
  });
}

export function addRewardCommands(program, dependencies) {
  addPartnerCommands(program, dependencies);
  addOfferCommands(program, dependencies);
}
