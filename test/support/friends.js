import { randomUUID } from 'node:crypto';

import { getRelationsRef } from '../../functions/friends/paths.js';

// Each user is the result of `explorerOn` in server.js.

export const getFriendCode = async (user) => (await user.profile()).friendCode;

export const sendRequestToCode = (sender, code) =>
  sender.call('sendFriendRequest', { requestId: randomUUID(), code });

export const sendRequest = async (sender, recipient) =>
  sendRequestToCode(sender, await getFriendCode(recipient));

export const changeFriendCode = (user) =>
  user.call('changeFriendCode', { requestId: randomUUID() });

const createChangeCaller = (functionName, input) => (caller, other) =>
  caller.call(functionName, { requestId: randomUUID(), profileId: other.uid, ...input });

export const acceptRequest = createChangeCaller('respondFriendRequest', { accept: true });
export const declineRequest = createChangeCaller('respondFriendRequest', { accept: false });
export const cancelRequest = createChangeCaller('cancelFriendRequest');
export const removeFriend = createChangeCaller('removeFriend');
export const blockUser = createChangeCaller('blockExplorer');
export const unblockUser = createChangeCaller('unblockExplorer');

export async function createFriendship(sender, recipient) {
  await sendRequest(sender, recipient);
  await acceptRequest(recipient, sender);
}

export const getUserRelationsRef = (user) =>
  getRelationsRef({ db: user.ref.firestore, uid: user.uid });

/** The entry for `other` in the relations document that `user` can read, or undefined. */
export async function getRelation(user, other) {
  const snapshot = await getUserRelationsRef(user).get();
  return snapshot.get('byProfileId')?.[other.uid];
}
