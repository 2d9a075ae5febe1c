import { Refusal } from '../game/refusals/index.js';
import { MINUTE_MS } from '../game/rules.js';
import { deletionRef, friendCodeRef, profileRef, readAll } from '../platform/paths.js';
import { revokeAppleToken } from './appleRevocation.js';
import { accountDeletionRequest } from './inputs.js';
import { purgeAccount } from './purgeAccount.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

// Firebase Auth sets `auth_time` from the system clock, so the injected `call.now` does not apply.
const hasRecentSignIn = (token) => Date.now() - token.auth_time * 1000 <= MAX_SIGN_IN_AGE_MS;

/**
 * Returns the deletion marker, creating it if absent. The profile is deleted in the same
 * transaction, because every other callable requires it and so can write nothing during the purge.
 */
function ensureDeletionMarker({ db, uid, token, now }) {
  return db.runTransaction(async (transaction) => {
    const refs = [deletionRef(db, uid), profileRef(db, uid)];
    const [existingMarker, profile] = await readAll(transaction, refs);
    if (existingMarker) return existingMarker;
    if (!hasRecentSignIn(token)) throw new Refusal('recent-sign-in-required');

    const marker = { requestedAt: now, completedAt: null, isAppleTokenRevoked: false };
    transaction.create(deletionRef(db, uid), marker);
    if (profile) {
      transaction.delete(profileRef(db, uid));
      transaction.delete(friendCodeRef(db, profile.friendCode));
    }
    return marker;
  });
}

/** Resolves to whether the token was revoked. A failure must not prevent the deletion. */
async function tryRevokeAppleToken({ db, uid, input }) {
  if (!input.appleAuthorizationCode) return false;
  try {
    // Release 1.0.0 sends no `applicationId`.
    const clientId = input.applicationId ?? process.env.APPLE_CLIENT_ID;
    await revokeAppleToken(input.appleAuthorizationCode, clientId);
  } catch (error) {
    console.error('Apple token revocation failed.', error);
    return false;
  }
  await deletionRef(db, uid).update({ isAppleTokenRevoked: true });
  return true;
}

/** The deletion marker is the receipt for a repeated request. */
export const deleteAccount = {
  options: { timeoutSeconds: 300 },
  usesAppleKey: true,
  // A phone that cannot be updated must still be able to delete its account.
  acceptsOutdatedApp: true,
  input: accountDeletionRequest,
  async run(call) {
    const marker = await ensureDeletionMarker(call);
    if (marker.completedAt) return { isAppleTokenRevoked: marker.isAppleTokenRevoked };

    const isAppleTokenRevoked = marker.isAppleTokenRevoked || (await tryRevokeAppleToken(call));
    await purgeAccount(call);
    return { isAppleTokenRevoked };
  },
};
