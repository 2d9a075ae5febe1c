import { buildFunctions } from './deploy.js';
import { readEnvFiles } from './platform/settings.js';

const variables = { ...readEnvFiles(process.env.GCLOUD_PROJECT), ...process.env };

export const {
  deleteAccount,
  exportAccountPage,
  exportAccountSummary,
  submitActivity,
  confirmDiscovery,
  sendFriendRequest,
  respondFriendRequest,
  cancelFriendRequest,
  removeFriend,
  blockExplorer,
  unblockExplorer,
  changeFriendCode,
  getFriendProfile,
  getLeaderboard,
  deleteTrack,
  clearGround,
  savePhoto,
  deletePhoto,
  createProfile,
  updateDisplayName,
  reportPlace,
  redeemOffer,
  openShift,
  checkVoucher,
  confirmVoucher,
  endShift,
  getShopOverview,
  setOfferStatus,
  finishAccountDeletions,
  settleAbandonedDiscoveries,
  createMultiplierWindows,
  announceMultiplierWindows,
} = buildFunctions({ now: Date.now, variables });
