import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { addCityCommands } from './city/commands.js';
import { InputError } from './InputError.js';
import { addMigrateCommand } from './migrations/command.js';
import { connectToProject, describeProjectError, PROJECT_ID_VARIABLE } from './project.js';
import { addOfferCommands } from './rewards/offerCommands.js';
import { addPartnerCommands } from './rewards/partnerCommands.js';
import { addCheckSetupCommand } from './setup/command.js';
import { addSupportCommands } from './support/commands.js';

const envFile = new URL('../.env', import.meta.url);
if (existsSync(envFile)) process.loadEnvFile(envFile);

// npm runs a script in the package's root. INIT_CWD is where the command was typed.
if (process.env.npm_lifecycle_event === 'operator') process.chdir(process.env.INIT_CWD);

const program = new Command('npm run operator --')
  .description(
    `Commands for the people who run a city. They act on the project named by ${PROJECT_ID_VARIABLE}.`,
  )
  .showHelpAfterError('Add --help to see how the command is used.');

const openDatabase = async () => (await connectToProject()).db;
const dependencies = { connectToProject, openDatabase, now: Date.now };
addCityCommands(program, dependencies);
addPartnerCommands(program, dependencies);
addOfferCommands(program, dependencies);
addSupportCommands(program, dependencies);
addMigrateCommand(program, dependencies);
addCheckSetupCommand(program, dependencies);

try {
  await program.parseAsync();
} catch (error) {
  const message = error instanceof InputError ? error.message : describeProjectError(error);
  if (!message) throw error;
  // The Firestore client would keep the process alive while it retries.
  process.stderr.write(`${message}\n`, () => process.exit(1));
}
