import { openProject } from '../../functions/platform/admin.js';
import { PROJECT } from '../addresses.js';
import { seedMunich } from '../seed/city.js';
import { seedSamples } from '../seed/index.js';
import { createDevClock } from './clock.js';
import { startControl } from './control.js';
import { startEmulators } from './emulators.js';

/** Everything behind the dev page: seeded emulators on the dev clock, and the launcher's controls. */
export async function startBackend({ seedCity = seedMunich, onOutput } = {}) {
  const clock = createDevClock();
  const emulators = await startEmulators({ clock, onOutput });
  const backend = { ...openProject(PROJECT), now: clock.now };
  const world = await seedCity(backend);
  await seedSamples(backend, world);
  await startControl({ db: backend.db, clock, world });
  return { backend, world, emulators };
}
