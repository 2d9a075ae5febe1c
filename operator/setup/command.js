import { InputError } from '../InputError.js';
import { PROJECT_ID_VARIABLE } from '../project.js';

function formatResult({ subject, problems }) {
  const heading = `${problems.length > 0 ? 'FAIL' : 'OK  '} ${subject}`;
  return [heading, ...problems.map((problem) => `     ${problem}`)].join('\n');
}

export function addCheckSetupCommand(program, { openDatabase }) {
  program
    .command('check-setup')
    .description('name what is missing or wrong in the settings and the project; changes nothing')
    .action(async () => {
      const { checkSetup } = await import('./checkSetup.js');
      const { createResourceReader, resolveApiKey } = await import('./googleApi.js');
      const getResource = createResourceReader(process.env[PROJECT_ID_VARIABLE]);
      const clients = { openDatabase, getResource, resolveApiKey };
      const { results, skippedSubjects } = await checkSetup(clients);

      console.log(results.map(formatResult).join('\n'));
      if (skippedSubjects.length > 0)
        console.log(`Not checked without a hosted project: ${skippedSubjects.join(', ')}.`);
      const problemCount = results.flatMap(({ problems }) => problems).length;
      if (problemCount > 0)
        throw new InputError(`Problems: ${problemCount}. docs/release.md has the steps.`);
    });
}
