import { tidyCode } from '../../functions/game/codes.js';
import { printResult } from '../printJson.js';
import { createIntegerSchema, createOptionParser, dateSchema } from '../rewards/fields.js';
import { oneLine } from '../textFile.js';
import { createReasonOption } from './auditLog.js';

// Each action imports its modules on demand, so that --help starts at once.

const EXPLORER_HELP = 'an e-mail address, account id, friend code, voucher code or display name';

function addExplorerCommands(program, { connectToProject, openDatabase, now }) {
  async function loadExplorer(text) {
    const { getExplorerId } = await import('./explorers.js');
    const project = await connectToProject();
    return { db: project.db, uid: await getExplorerId(project, text) };
  }

  program
    .command('show-explorer')
    .description('look an explorer up, with their vouchers, recorded changes and ledger')
    .argument('<explorer>', EXPLORER_HELP)
    .option(
      '--entries <count>',
      'how many ledger entries',
      createOptionParser(createIntegerSchema(1, 100_000)),
      100,
    )
    .option('--json', 'print JSON')
    .action(async (text, { entries, json }) => {
      const { describeExplorer, formatExplorer } = await import('./explorers.js');
      const { db, uid } = await loadExplorer(text);
      const explorer = await describeExplorer(db, uid, { now: now(), maxLedgerCount: entries });
      printResult(json, explorer, formatExplorer(explorer));
    });

  program
    .command('refund-voucher')
    .description('cancel a voucher that the shop did not honour, and return its points, once')
    .argument('<code>', "the voucher's code")
    .addOption(createReasonOption().makeOptionMandatory())
    .option('--json', 'print JSON')
    .action(async (typedCode, { reason, json }) => {
      const { refundVoucher } = await import('./accountChanges.js');
      const code = tidyCode(oneLine(typedCode));
      const refund = await refundVoucher(await openDatabase(), code, { reason, now: now() });
      printResult(
        json,
        refund,
        `Refunded ${refund.points} points to ${refund.displayName} for "${refund.title}".`,
      );
    });

  function addSuspensionCommand(commandName, description, isSuspended) {
    program
      .command(commandName)
      .description(description)
      .argument('<explorer>', EXPLORER_HELP)
      .addOption(createReasonOption().makeOptionMandatory())
      .option('--json', 'print JSON')
      .action(async (text, { reason, json }) => {
        const { setRedeemingSuspended } = await import('./accountChanges.js');
        const { db, uid } = await loadExplorer(text);
        const explorer = await setRedeemingSuspended(db, uid, isSuspended, { reason, now: now() });
        printResult(
          json,
          explorer,
          `${isSuspended ? 'Suspended' : 'Restored'} redeeming for ${explorer.displayName}.`,
        );
      });
  }
  addSuspensionCommand('suspend-redeeming', 'stop an explorer from redeeming points', true);
  addSuspensionCommand('restore-redeeming', 'let a suspended explorer redeem again', false);
}

function addReportCommands(program, { openDatabase, now }) {
  async function loadCity(name) {
    const { getCity } = await import('./activities.js');
    const db = await openDatabase();
    return { db, city: name === undefined ? undefined : await getCity(db, name) };
  }

  program
    .command('list-outliers')
    .description('list the accounts whose earnings stand out, and why')
    .option('--city <name>', 'only activities in this city')
    .option(
      '--days <count>',
      'how many days back',
      createOptionParser(createIntegerSchema(1, 90)),
      14,
    )
    .option('--json', 'print JSON')
    .action(async ({ city: name, days, json }) => {
      const { formatOutliers, listOutliers } = await import('./outliers.js');
      const { db, city } = await loadCity(name);
      const outliers = await listOutliers(db, { cityId: city?.id, dayCount: days, now: now() });
      printResult(json, outliers, formatOutliers(outliers));
    });

  program
    .command('show-week')
    .description("print a city's week: explorers, distance, discoveries, points and vouchers")
    .argument('<city>', "the city's name")
    .option('--date <date>', 'a day in that week (default: today)', createOptionParser(dateSchema))
    .option('--json', 'print JSON')
    .action(async (name, { date, json }) => {
      const { formatCityWeek, summarizeCityWeek } = await import('./cityWeek.js');
      const { db, city } = await loadCity(name);
      const week = await summarizeCityWeek(db, city, { date, now: now() });
      printResult(json, week, formatCityWeek(week));
    });
}

export function addSupportCommands(program, dependencies) {
  addExplorerCommands(program, dependencies);
  addReportCommands(program, dependencies);
}
