import { printResult } from '../printJson.js';
import { createEncodingOption } from '../textFile.js';
import { loadPartner, PARTNER_HELP } from './partnerCommands.js';

// Each action imports its modules on demand, so that --help and a dry run start at once.

export function addOfferCommands(program, { openDatabase, now }) {
  program
    .command('import-offers')
    .description('add or update offers from a CSV file, all or nothing')
    .argument(
      '<file>',
      'columns: partner, title, cost, stock, and optionally terms, limit, daily cap and end date',
    )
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
      const offers = offerFile.rows.map(({ values }) => values);
      printResult(json, offers, summary);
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
      printResult(json, partners, formatOfferList(partners, now()));
    });

  function addActivationCommand({ commandName, description, active }) {
    program
      .command(commandName)
      .description(description)
      .argument('<partner>', PARTNER_HELP)
      .argument('<title>', "the offer's title")
      .option('--json', 'print JSON')
      .action(async (name, typedTitle, { json }) => {
        const { setOfferActive } = await import('./offers.js');
        const { db, partner } = await loadPartner(openDatabase, name);
        const title = await setOfferActive(db, partner, typedTitle, active);
        printResult(
          json,
          { partner: partner.name, title, active },
          `${active ? 'Resumed' : 'Paused'} "${title}" of ${partner.name}.`,
        );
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
