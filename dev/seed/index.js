import { seedAccounts } from './accounts.js';
import { seedFriends } from './friends.js';
import { seedHistory } from './history.js';
import { seedRewards } from './rewards.js';

/** Seeds the test logins with their histories and friends. `world.city` must be published. */
export async function seedLogins(backend, world) {
  await seedAccounts(backend, world);
  await seedHistory(backend, world);
  await seedFriends(backend, world);
}

export async function seedSamples(backend, world) {
  await seedLogins(backend, world);
  await seedRewards(backend, world);
}
