import { existsSync } from 'node:fs';

import { Command } from 'commander';

import { InputError } from './InputError.js';
import { connectToProject, describeProjectError, PROJECT_ID_VARIABLE } from './project.js';

const COMMAND_LOADERS = [
  async () => (await import('./city/commands.js')).addCityCommands,
  async () => (await import('./rewards/partnerCommands.js')).addPartnerCommands,
  async () => (await import('./rewards/offerCommands.js')).addOfferCommands,
  async () => (await import('./support/commands.js')).addSupportCommands,
  async () => (await import('./migrations/command.js')).addMigrateCommand,
  async () => (await import('./setup/command.js')).addCheckSetupCommand,
];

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
// Loading stops at the module of the requested command. --help and an unknown name load them all.
for (const loadCommands of COMMAND_LOADERS) {
  const addCommands = await loadCommands();
  addCommands(program, dependencies);
  if (program.commands.some((command) => command.name() === process.argv[2])) break;
}

try {
  await program.parseAsync();
} catch (error) {
  const message = error instanceof InputError ? error.message : describeProjectError(error);
  if (!message) throw error;
  // The Firestore client would keep the process alive while it retries.
  process.stderr.write(`${message}\n`, () => process.exit(1));
}
