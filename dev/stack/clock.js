import { renameSync, writeFileSync } from 'node:fs';

import { scratch } from './processes.js';

/** The dev clock: real time plus a lead, which the dev server reads from `file`. */
export function createDevClock() {
  const file = scratch('clock');
  let leadMs;

  function setLead(nextLeadMs) {
    leadMs = nextLeadMs;
    writeFileSync(`${file}.next`, String(leadMs));
    renameSync(`${file}.next`, file);
  }

  /** Raises the lead to `minLeadMs` if it is lower. Returns the lead. */
  function leadBy(minLeadMs) {
    if (minLeadMs > leadMs) setLead(minLeadMs);
    return leadMs;
  }

  setLead(0);
  return { file, setLead, leadBy, now: () => Date.now() + leadMs };
}
