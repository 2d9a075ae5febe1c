import { createAuthDriver } from './auth.js';
import { createDatabaseDriver } from './database.js';
import { createServerDriver } from './server.js';

/** Wraps Firebase SDK instances. Each entry point creates and configures its own. */
export const createFirebaseDrivers = ({ auth, firestore, functions }) => ({
  auth: createAuthDriver(auth),
  database: createDatabaseDriver(firestore),
  server: createServerDriver(functions),
});
