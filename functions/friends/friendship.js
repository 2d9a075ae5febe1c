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

export const hasCooldown = (friendship, now) =>
  Object.values(friendship.cooldownEnds).some((endTime) => endTime > now);
