import { InvalidArgumentError, Option } from 'commander';

import { oneLine } from '../textFile.js';

const MAX_REASON_LENGTH = 500;

function parseReason(text) {
  const reason = oneLine(text);
  if (reason && reason.length <= MAX_REASON_LENGTH) return reason;
  throw new InvalidArgumentError(`It must have 1 to ${MAX_REASON_LENGTH} characters.`);
}

export const createReasonOption = () =>
  new Option('--reason <text>', 'why; it is recorded with the change').argParser(parseReason);

/** Records `{ action, reason, at, details }` under `subjectRef`, a profile or a partner. */
export function addAuditEntry(transaction, subjectRef, { reason = '', details = {}, ...entry }) {
  const operator = process.env.USER ?? process.env.USERNAME ?? 'unknown';
  const record = { ...entry, reason, details, operator };
  transaction.create(subjectRef.collection('auditLog').doc(), record);
}

export async function listAuditEntries(subjectRef) {
  const { docs } = await subjectRef.collection('auditLog').orderBy('at', 'desc').get();
  return docs.map((document) => document.data());
}
