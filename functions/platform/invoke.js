import { GrpcStatus } from 'firebase-admin/firestore';

import { Refusal } from '../game/refusals/index.js';
import { assertAppVersion } from './appVersion.js';
import { getClientAddress } from './clientAddress.js';
import { countOpenCall } from './rateLimit.js';

/**
 * Runs a callable: `{ input, run, open, acceptsOutdatedApp }`, where `input` is a zod schema and
 * `open` admits callers who are not signed in. `backend` is
 * `{ db, auth, now, minAppVersion, trustedProxies }`.
 */
export async function invoke(backend, name, callable, request) {
  const { input, run, open, acceptsOutdatedApp } = callable;
  const { as, appVersion, ...data } = isObject(request.data)
    ? request.data
    : { data: request.data };
  const uid = request.auth?.uid;
  // The phone says whose request this is, so one in flight at sign-out can't reach the next account.
  if (!open && (!uid || (as !== undefined && as !== uid))) throw new Refusal('signed-out');

  // Before parsing, because an outdated input would be refused for good as 'invalid-input'.
  if (!acceptsOutdatedApp) assertAppVersion(appVersion, backend.minAppVersion);

  const parsed = input.safeParse(data);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new Refusal('invalid-input', { field: path.join('.'), problem: message.slice(0, 200) });
  }

  const ip = request.rawRequest && getClientAddress(request.rawRequest, backend.trustedProxies);
  const call = { ...backend, name, uid, token: request.auth?.token, ip };
  if (open && ip) countOpenCall(ip, backend.now());
  try {
    return await run({ ...call, now: backend.now(), input: parsed.data });
  } catch (error) {
    throw error.code === GrpcStatus.ABORTED ? new Refusal('busy') : error;
  }
}

const isObject = (value) => value?.constructor === Object;
