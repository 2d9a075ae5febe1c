import { randomUUID } from 'node:crypto';

import { activityInput, addRequestId } from '../../dev/seed/inProcess.js';
import { moveBy } from '../../functions/game/geo.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { createAccount, createWalkTrack } from './accounts.js';
import { blockUser, createFriendship, getFriendCode, sendRequest } from './friends.js';
import { createSavePhotoInput } from './photos.js';
import { createPartner, openTill, redeemOffer } from './rewards.js';
import { placeAt, TOWN_SQUARE } from './server.js';

const TIME_ZONE = 'Europe/Berlin';
const OFFER_COST = 10;
const DISCOVERED_PLACE = placeAt(moveBy(TOWN_SQUARE, 100, 90));
const UNDISCOVERED_PLACE = placeAt(moveBy(TOWN_SQUARE, 400, 90));

async function createActivityInputs(server, user) {
  const activity = await user.submit(createWalkTrack(server, 200));
  const track = createWalkTrack(server, 400);
  server.passTime(track.at(-1).t);
  const placeId = DISCOVERED_PLACE.id;
  return {
    confirmDiscovery: addRequestId({
      activityId: randomUUID(),
      placeId: UNDISCOVERED_PLACE.id,
      mode: 'walk',
      track: encodeTrack(track),
    }),
    submitActivity: activityInput(track, { revealed: [UNDISCOVERED_PLACE.id] }),
    deleteTrack: addRequestId({ activityId: activity.id }),
    clearGround: addRequestId({}),
    savePhoto: createSavePhotoInput({ placeId, changedAt: server.time }),
    deletePhoto: addRequestId({ placeId, changedAt: server.time }),
    reportPlace: addRequestId({ placeId, problem: 'wrong', note: 'It has moved.' }),
  };
}

async function createFriendInputs(server, user) {
  const [friend, stranger, sender, recipient, blocked] = await Promise.all(
    Array.from({ length: 5 }, () => server.addExplorer()),
  );
  await createFriendship(user, friend);
  await sendRequest(sender, user);
  await sendRequest(user, recipient);
  await blockUser(user, blocked);
  return {
    getLeaderboard: { timeZone: TIME_ZONE },
    getFriendProfile: { profileId: friend.uid },
    sendFriendRequest: addRequestId({ code: await getFriendCode(stranger) }),
    respondFriendRequest: addRequestId({ profileId: sender.uid, accept: true }),
    cancelFriendRequest: addRequestId({ profileId: recipient.uid }),
    removeFriend: addRequestId({ profileId: friend.uid }),
    blockExplorer: addRequestId({ profileId: stranger.uid }),
    unblockExplorer: addRequestId({ profileId: blocked.uid }),
    changeFriendCode: addRequestId(),
  };
}

async function createRewardInputs(server, city, user) {
  const { db } = server;
  const { pin, shopCode, offerIds } = await createPartner(
    { db, city },
    { offers: [{ cost: OFFER_COST }] },
  );
  const { code, terms } = await redeemOffer(user, offerIds[0]);
  const { shiftToken } = await openTill(server, pin, code);
  return {
    redeemOffer: addRequestId({
      offerId: offerIds[0],
      expectedCost: OFFER_COST,
      expectedTerms: terms,
    }),
    openShift: addRequestId({ pin, shopCode, code }),
    checkVoucher: addRequestId({ shiftToken, code }),
    confirmVoucher: addRequestId({ shiftToken, code }),
    getShopOverview: { shiftToken },
    setOfferStatus: addRequestId({ shiftToken, offerId: offerIds[0], status: 'available' }),
    endShift: addRequestId({ shiftToken }),
  };
}

/**
 * Creates a user, and a valid input with every optional field for each callable. Sent with `auth`
 * in the key order of `inputsByName`, every call succeeds. Add each new callable here.
 */
export async function createValidInputs(server) {
  const city = await server.addCity([DISCOVERED_PLACE, UNDISCOVERED_PLACE]);
  const user = await createAccount(server);
  const inputsByName = {
    createProfile: { displayName: 'Wanderlust', timeZone: TIME_ZONE },
    updateDisplayName: addRequestId({ displayName: 'Renamed' }),
    ...(await createActivityInputs(server, user)),
    ...(await createFriendInputs(server, user)),
    ...(await createRewardInputs(server, city, user)),
    exportAccountSummary: {},
    exportAccountPage: { section: 'activities', cursor: '0' },
    deleteAccount: addRequestId({
      appleAuthorizationCode: 'test-authorization-code',
      applicationId: 'com.example.cobblehop',
    }),
  };
  const auth = { uid: user.uid, token: { auth_time: Math.floor(Date.now() / 1000) } };
  return { user, auth, inputsByName };
}
