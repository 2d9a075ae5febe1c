// A friendship document holds all state between two users:
//   state          'pending', 'accepted', or 'declined' when it is closed for any reason
//   fromId, toId   the sender and the recipient of the latest request
//   blockerIds     the members who have blocked the other
//   cooldownEnds   for each declined sender's id, the time from which they may send again

export const createClosedFriendship = (id, fromId, toId, now) => ({
  id,
  fromId,
  toId,
  memberIds: [fromId, toId],
  state: 'declined',
  createdAt: now,
  blockerIds: [],
  cooldownEnds: {},
});

/** How `friendship` appears to the member `uid`, or null. The other member's block has no effect. */
export function getRelationType(friendship, uid) {
  if (friendship.blockerIds.includes(uid)) return 'blocked';
  if (friendship.state === 'accepted') return 'friend';
  if (friendship.state === 'pending') return friendship.fromId === uid ? 'sent' : 'incoming';
  return null;
}

/** A closed friendship is stored only for its blocks and unexpired cooldowns. */
export const isDeletable = (friendship, now) =>
  friendship.state === 'declined' &&
  friendship.blockerIds.length === 0 &&
  Object.values(friendship.cooldownEnds).every((endTime) => endTime <= now);
