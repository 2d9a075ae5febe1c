// Started by runOnStack.js. Owns one stack, and runs each test file that its parent sends on it.
import { on, once } from 'node:events';

import { PROJECT } from '../dev/addresses.js';
import { seedMunich } from '../dev/seed/city.js';
import { seedRewards } from '../dev/seed/rewards.js';
import { createDevClock } from '../dev/stack/clock.js';
import { startControl } from '../dev/stack/control.js';
import { clearEmulators, startEmulators } from '../dev/stack/emulators.js';
import { checkPrerequisites } from '../dev/stack/prerequisites.js';
import { runThenStop, start } from '../dev/stack/processes.js';
import { serveBuild } from '../dev/stack/web.js';
import { addDays, mondayOf } from '../functions/game/calendar.js';
import { openProject } from '../functions/platform/admin.js';

const { hasBrowserTests, testOptions } = JSON.parse(process.argv[2]);

/** Next week's Tuesday morning, so that day and week boundaries fall the same way in every run. */
function getStartTimeMs() {
  const today = new Date().toISOString().slice(0, 10);
  return Date.parse(`${addDays(mondayOf(today), 8)}T08:00Z`);
}

/** Every browser test file starts at the same time, with only the demo city and its shops. */
async function resetBackend(backend, clock) {
  await clearEmulators();
  clock.setLead(getStartTimeMs() - Date.now());
  const world = await seedMunich(backend);
  await seedRewards(backend, world);
  return world;
}

async function runTestFile(file) {
  let output = '';
  const args = ['--test', '--test-reporter=spec', ...testOptions, file];
  const child = start(process.execPath, args, { onOutput: (text) => (output += text) });
  const [exitCode] = await Promise.all([child.ended, once(child, 'close')]);
  return { exitCode, output };
}

await runThenStop(async () => {
  const messages = on(process, 'message');
  await checkPrerequisites();
  const clock = hasBrowserTests ? createDevClock() : undefined;
  await startEmulators({ clock });
  const backend = { ...openProject(PROJECT), now: clock?.now };
  let isServing = false;

  for await (const [{ file, buildDirectory }] of messages) {
    if (buildDirectory) {
      const world = await resetBackend(backend, clock);
      if (!isServing)
        await Promise.all([
          startControl({ db: backend.db, clock, world }),
          serveBuild(buildDirectory),
        ]);
      isServing = true;
    }
    process.send(await runTestFile(file));
  }
});
