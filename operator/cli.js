import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { addCityCommands } from './city/commands.js';
import { InputError } from './InputError.js';
import { addMigrateCommand } from './migrations/command.js';
import { addRewardCommands } from './rewards/commands.js';

const PROJECT_ID_VARIABLE = 'EXPO_PUBLIC_FIREBASE_PROJECT_ID';
const envFile = new URL('../.env', import.meta.url);
if (existsSync(envFile)) process.loadEnvFile(envFile);

// Loaded on demand, so that a dry run needs no settings and starts at once.
async function openDatabase() {
  if (!process.env[PROJECT_ID_VARIABLE]) {
    throw new InputError(
      `The setting ${PROJECT_ID_VARIABLE} is missing. Name the Firebase project in .env.`,
    );
  }
  const { openProject } = await import('../functions/platform/admin.js');
  return openProject(process.env[PROJECT_ID_VARIABLE]).db;
}

const program = new Command('npm run operator --')
  .description(
    `Commands for the people who run a city. They act on the project named by ${PROJECT_ID_VARIABLE}.`,
  )
  .showHelpAfterError('Add --help to see how the command is used.');

const dependencies = { openDatabase, now: Date.now };
addCityCommands(program, dependencies);
addRewardCommands(program, dependencies);
addMigrateCommand(program, dependencies);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
