import { spacedCode } from '../../functions/game/codes.js';
import { InputError } from '../InputError.js';
import { printResult } from '../printJson.js';
import { createReasonOption } from '../support/auditLog.js';

// Each action imports its modules on demand, so that --help starts at once.

export const PARTNER_HELP = "the partner's name or id";

export async function loadPartner(openDatabase, nameOrId) {
  const { getPartner } = await import('./partners.js');
  const db = await openDatabase();
  return { db, partner: await getPartner(db, nameOrId) };
}

/** Returns `partner` without its PIN's hash and keys. */
const omitCredentials = ({ pinId, pinHash, shiftTokenKey, ...partner }) => partner;

function printWithPin(json, partner, pin, summary) {
  const lines = [
    summary,
    `Shop code: ${spacedCode(partner.shopCode)}`,
    `PIN: ${pin}`,
    'Give both to the partner now. The PIN cannot be shown again.',
  ];
  printResult(json, { ...omitCredentials(partner), pin }, lines.join('\n'));
}

const addDetailOptions = (command) =>
  command
    .option('--address <text>', 'the street address')
    .option('--hours <text>', 'the opening hours as explorers read them, such as "Mon–Sat 9–18"');

function addSetupCommands(program, { openDatabase, now }) {
  addDetailOptions(program.command('add-partner'))
    .description('sign up a shop and print its code and PIN')
    .argument('<name>', 'the name that explorers see; each branch needs its own')
    .requiredOption('--lat <degrees>', "the shop's latitude")
    .requiredOption('--lon <degrees>', "the shop's longitude")
    .option('--json', 'print JSON')
    .action(async (name, { json, ...options }) => {
      const { addPartner, parsePartnerOptions } = await import('./partners.js');
      const db = await openDatabase();
      const values = await parsePartnerOptions(db, { name, ...options });
      const { partner, pin } = await addPartner(db, values);
      printWithPin(json, partner, pin, `Added ${partner.name} in ${values.city.name}.`);
    });

  program
    .command('show-partner')
    .description("print a shop's details, its code and the changes recorded for it")
    .argument('<partner>', PARTNER_HELP)
    .option('--json', 'print JSON')
    .action(async (name, { json }) => {
      const { formatPartner, listPartnerChanges } = await import('./partners.js');
      const { db, partner } = await loadPartner(openDatabase, name);
      const details = {
        ...omitCredentials(partner),
        auditLog: await listPartnerChanges(db, partner),
      };
      printResult(json, details, formatPartner(details));
    });

  program
    .command('change-pin')
    .description("replace a partner's PIN, which ends all its shifts")
    .argument('<partner>', PARTNER_HELP)
    .addOption(createReasonOption())
    .option('--json', 'print JSON')
    .action(async (name, { reason, json }) => {
      const { changePin } = await import('./partners.js');
      const { db, partner } = await loadPartner(openDatabase, name);
      const pin = await changePin(db, partner, { reason, now: now() });
      printWithPin(json, partner, pin, `Changed the PIN of ${partner.name} and ended its shifts.`);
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

function addChangeCommands(program, { openDatabase, now }) {
  const addCommand = (commandName, description) =>
    program
      .command(commandName)
      .description(description)
      .argument('<partner>', PARTNER_HELP)
      .addOption(createReasonOption())
      .option('--json', 'print JSON');

  async function editDetails(name, { reason, json, ...options }) {
    if (Object.keys(options).length === 0) {
      throw new InputError('Name what to change: --address, --hours, or --lat and --lon.');
    }
    const { editPartner } = await import('./partnerChanges.js');
    const { db, partner } = await loadPartner(openDatabase, name);
    const changed = await editPartner(db, partner, options, { reason, now: now() });
    printResult(
      json,
      omitCredentials(changed),
      `Changed ${changed.name}, with its offers and unused vouchers.`,
    );
  }

  addDetailOptions(addCommand('edit-partner', "correct a shop's address, hours or position"))
    .option('--lat <degrees>', "the shop's latitude")
    .option('--lon <degrees>', "the shop's longitude")
    .action(editDetails);

  addCommand('rename-partner', 'rename a shop; its offers, vouchers, PIN and shifts stay')
    .argument('<name>', 'the new name')
    .action((oldName, name, options) => editDetails(oldName, { ...options, name }));

  addCommand(
    'close-partner',
    'take a shop off the map, end its shifts and refund its unused vouchers',
  ).action(async (name, { reason, json }) => {
    const { closePartner } = await import('./partnerChanges.js');
    const { db, partner } = await loadPartner(openDatabase, name);
    const closed = await closePartner(db, partner, { reason, now: now() });
    printResult(
      json,
      omitCredentials(closed),
      `Closed ${closed.name}. Vouchers refunded: ${closed.refunds.length}.`,
    );
  });

  addCommand('reopen-partner', 'put a closed shop back on the map').action(
    async (name, { reason, json }) => {
      const { reopenPartner } = await import('./partnerChanges.js');
      const { db, partner } = await loadPartner(openDatabase, name);
      const reopened = await reopenPartner(db, partner, { reason, now: now() });
      printResult(
        json,
        omitCredentials(reopened),
        `Reopened ${reopened.name}. Its offers stay paused until resume-offer.`,
      );
    },
  );
}

export function addPartnerCommands(program, dependencies) {
  addSetupCommands(program, dependencies);
  addChangeCommands(program, dependencies);
}
