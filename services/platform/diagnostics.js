import pLimit from 'p-limit';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { logError, setLogWriter } from '../diagnostics/log.js';
import { createDeviceStorage } from './scopedStorage.js';

const FILE_PATH = 'diagnostics.json';
export const MAX_LOG_CHARACTERS = 24_000;
// A repeat of one of the latest entries only increments its `count`.
const REPEAT_WINDOW_SIZE = 4;
const MAX_REPEAT_GAP_MS = 6 * MINUTE_MS;

const isPowerOfTwo = (count) => Number.isInteger(Math.log2(count));
const formatTime = (timeMs) => new Date(timeMs).toISOString();

function formatEntry({ firstAt, lastAt, appVersion, text, count }) {
  const repeats = count > 1 ? `..${formatTime(lastAt)} ×${count}` : '';
  return `${formatTime(firstAt)}${repeats} ${appVersion} ${text}`;
}

/** Keeps the latest entries of services/diagnostics/log.js in one file, which the user can share. */
export function createDiagnostics(drivers) {
  const { appInfo, clock, crashes, location, sharing } = drivers;
  const { files } = createDeviceStorage(drivers);
  const runExclusive = pLimit(1);
  let entries;

  async function loadEntries() {
    entries ??= (await files.readRecord(FILE_PATH)) ?? [];
  }

  async function addEntry(text, timeMs) {
    await loadEntries();
    let entry = entries
      .slice(-REPEAT_WINDOW_SIZE)
      .find((other) => other.text === text && timeMs - other.lastAt < MAX_REPEAT_GAP_MS);
    if (!entry) {
      entry = { firstAt: timeMs, appVersion: appInfo.version, text, count: 0 };
      entries.push(entry);
    }
    entry.count += 1;
    entry.lastAt = timeMs;
    while (JSON.stringify(entries).length > MAX_LOG_CHARACTERS) entries.shift();
    // A fault that repeats with every fix must not rewrite the file each time.
    if (isPowerOfTwo(entry.count)) await files.writeText(FILE_PATH, JSON.stringify(entries));
  }

  async function shareLog() {
    await runExclusive(loadEntries);
    const { version, buildNumber, system } = appInfo;
    const locationPermissions = await location.getPermissions();
    const header = JSON.stringify({ version, buildNumber, system, locationPermissions });
    await sharing.shareFile({
      fileName: 'cobblehop-diagnostics.txt',
      mimeType: 'text/plain',
      text: [header, ...entries.map(formatEntry), ''].join('\n'),
    });
  }

  // A failed write is not logged, because that would write again. The entry stays in memory.
  setLogWriter((text) => runExclusive(addEntry, text, clock.getTimeMs()).catch(console.warn));
  crashes.onUncaughtError((error, isFatal) => logError('uncaught-error', error, { isFatal }));
  return { shareLog };
}
