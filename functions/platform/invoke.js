import { GrpcStatus } from 'firebase-admin/firestore';

import { Refusal } from '../game/refusals/index.js';
import { countOpenCall } from './rateLimit.js';

/**
 * Runs a callable: `{ input, run, open }`, where `input` is a zod schema and `open` admits callers
 * who are not signed in. `backend` is `{ db, auth, now }`.
 */
export async function invoke(backend, name, { input, run, open = false }, request) {
  const { as, ...data } = isObject(request.data) ? request.data : { data: request.data };
  const uid = request.auth?.uid;
  // The phone says whose request this is, so one in flight at sign-out can't reach the next account.
  if (!open && (!uid || (as !== undefined && as !== uid))) throw new Refusal('signed-out');

  const parsed = input.safeParse(data);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new Refusal('invalid-input', { field: path.join('.'), problem: message.slice(0, 200) });
  }

  const call = { ...backend, name, uid, token: request.auth?.token, ip: request.rawRequest?.ip };
  if (open && call.ip) countOpenCall(call.ip, backend.now());
  try {
    return await run({ ...call, now: backend.now(), input: parsed.data });
  } catch (error) {
    throw error.code === GrpcStatus.ABORTED ? new Refusal('busy') : error;
  }
}

const isObject = (value) => value?.constructor === Object;
