import { DAY_MS } from '../../functions/game/rules.js';
import { logins } from '../logins.js';
import { callerFor } from './inProcess.js';

/** The test logins. Each one's uid is its key, and it is old enough to be given a history. */
export async function seedAccounts(backend, { city }) {
  const monthAgo = { ...backend, now: () => backend.now() - 30 * DAY_MS };
  for (const [uid, { email, password, name }] of Object.entries(logins)) {
    await backend.auth.createUser({ uid, email, password });
    await callerFor(monthAgo, uid)('createProfile', { displayName: name, timeZone: city.timeZone });
  }
}
