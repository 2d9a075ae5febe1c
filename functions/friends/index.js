import { changeFriendCode } from './changeFriendCode.js';
import {
  blockExplorer,
  cancelFriendRequest,
  removeFriend,
  respondFriendRequest,
  unblockExplorer,
} from './friendshipChanges.js';
import { getFriendProfile } from './getFriendProfile.js';
import { getLeaderboard } from './getLeaderboard.js';
import { sendFriendRequest } from './sendFriendRequest.js';

export const friends = {
  callables: {
    sendFriendRequest,
    respondFriendRequest,
    cancelFriendRequest,
    removeFriend,
    blockExplorer,
    unblockExplorer,
    changeFriendCode,
    getFriendProfile,
    getLeaderboard,
  },
};
