import { renameSync, writeFileSync } from 'node:fs';

import { scratch } from './processes.js';

/** The dev clock: real time plus a lead that only grows. The dev server reads it from `file`. */
export function createDevClock() {
  const file = scratch('clock');
  let lead = -1;

  function leadBy(wanted) {
    if (wanted > lead) {
      lead = wanted;
      writeFileSync(`${file}.next`, String(lead));
      renameSync(`${file}.next`, file);
    }
    return lead;
  }

  leadBy(0);
  return { file, leadBy, now: () => Date.now() + lead };
}
