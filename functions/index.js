import { buildFunctions } from './platform/deploy.js';

export const {
  createProfile,
  sendFriendRequest,
  respondFriendRequest,
  cancelFriendRequest,
  removeFriend,
  blockExplorer,
  unblockExplorer,
  getFriendProfile,
  getLeaderboard,
  submitActivity,
  confirmDiscovery,
  createMultiplierWindows,
  announceMultiplierWindows,
} = buildFunctions({ now: Date.now });
