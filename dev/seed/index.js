import { seedAccounts } from './accounts.js';
import { seedFriends } from './friends.js';
import { seedHistory } from './history.js';
import { seedRewards } from './rewards.js';

/** Seeds the sample accounts and partners. `world.city` must already be published. */
export async function seedSamples(backend, world) {
  await seedAccounts(backend, world);
  await seedHistory(backend, world);
  await seedFriends(backend, world);
  await seedRewards(backend, world);
}
