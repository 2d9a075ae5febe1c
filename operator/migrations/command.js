import { InputError } from '../InputError.js';

function formatSummary({ writeCount, cityCount, accountCount, migratedCount }, isDryRun) {
  return [
    isDryRun ? 'Dry run: nothing was changed. A real run would do about this much:' : 'Done:',
    `  Cities republished: ${cityCount}`,
    `  Accounts migrated: ${migratedCount} of ${accountCount}`,
    `  Writes, apart from tiles: ${writeCount}`,
  ].join('\n');
}

export function addMigrateCommand(program, { openDatabase, now }) {
  program
    .command('migrate')
    .description('convert stored data after deploying a new release; safe to repeat')
    .option('--dry-run', 'count the changes without making them')
    .action(async ({ dryRun: isDryRun }) => {
      const { migrateDatabase } = await import('./runner.js');
      const options = { now: now(), isDryRun, onProgress: console.error };
      const totals = await migrateDatabase(await openDatabase(), options);
      console.log(formatSummary(totals, isDryRun));
      if (totals.failures.length === 0) return;

      const lines = totals.failures.map(({ uid, error }) => `  ${uid}: ${error.message}`);
      throw new InputError(
        ['These accounts failed, and their uploads wait until migrate succeeds:', ...lines].join(
          '\n',
        ),
      );
    });
}
