import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { REQUIRED_SETTINGS } from './phoneSettings.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI offline, ignoring .env. `settings` override the required dummy settings. */
export function runExpoCli(args, settings = {}) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...REQUIRED_SETTINGS,
      ...settings,
    },
  });
}
