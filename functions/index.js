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
  redeemOffer,
  openShift,
  checkVoucher,
  confirmVoucher,
  endShift,
  createMultiplierWindows,
  announceMultiplierWindows,
} = buildFunctions({ now: Date.now });
