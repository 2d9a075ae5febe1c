import { Refusal } from '../game/refusals/index.js';

const VERSION = /^\d{1,9}\.\d{1,9}\.\d{1,9}/;
/** This release sends no `appVersion`. */
const FIRST_VERSION = '1.0.0';

const { compare: compareVersions } = new Intl.Collator('en', { numeric: true });

/** Validates the setting MIN_APP_VERSION. If it is empty, every version is served. */
export function parseMinAppVersion(setting) {
  const version = setting?.trim() || FIRST_VERSION;
  if (VERSION.exec(version)?.[0] !== version)
    throw new Error(`MIN_APP_VERSION must be a version such as 1.1.0, not "${setting}".`);
  return version;
}

/** Throws the retryable Refusal 'app-outdated' if `appVersion` is below `minAppVersion`. */
export function assertAppVersion(appVersion, minAppVersion = FIRST_VERSION) {
  const [version] = (typeof appVersion === 'string' && VERSION.exec(appVersion)) || [FIRST_VERSION];
  if (compareVersions(version, minAppVersion) < 0) throw new Refusal('app-outdated');
}
