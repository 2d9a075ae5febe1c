import { seedAccounts } from './accounts.js';

/** The sample people and partners of a city that has been published. */
export async function seedSamples(backend, world) {
  await seedAccounts(backend, world);
}
