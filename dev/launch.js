import { Command } from 'commander';

import { urlOf } from './addresses.js';
import { logins } from './logins.js';
import { startBackend } from './stack/backend.js';
import { checkPrerequisites } from './stack/prerequisites.js';
import { runThenStop, SetupError } from './stack/processes.js';
import { runSchedules } from './stack/schedules.js';
import { serveLive } from './stack/web.js';

new Command('npm run dev --').description('Runs Cobblehop in a browser, on the emulators.').parse();

const ROUTINE = /Beginning execution|Finished "|Callable request verification passed/;

function welcome({ city }) {
  const rows = Object.values(logins).map(
    ({ email, password, about }) => `  ${email.padEnd(24)}${password.padEnd(15)}${about}`,
  );
  return `
Cobblehop is running in ${city.name}: ${urlOf('web')}

Sign up there, or use a test login:
${rows.join('\n')}

Press Ctrl-C to stop.`;
}

await runThenStop(async () => {
  await checkPrerequisites();
  console.log('Starting the emulators and building the app. The first time takes a minute or two.');

  let ready = false;
  const onOutput = (text) => ready && !ROUTINE.test(text) && process.stdout.write(text);
  const [{ backend, world, emulators }, metro] = await Promise.all([
    startBackend({ onOutput }),
    serveLive(onOutput),
  ]);
  ready = true;
  console.log(welcome(world));

  await Promise.race([runSchedules(backend), emulators.ended, metro.ended]);
  throw new SetupError('The emulators or the bundler stopped, so the rest is stopping too.');
});
