import { DECLINE_COOLDOWN_DAYS, MAX_RELATIONS } from '../relations.js';

export const friends = {
  'friend-is-self': {
    code: 'invalid-argument',
    text: 'That’s your own code. Ask your friend for theirs.',
  },
  'friend-code-unknown': {
    code: 'not-found',
    text: 'No explorer has that code. Check it with your friend.',
  },
  'friend-request-duplicate': {
    code: 'already-exists',
    text: 'You’ve already asked this explorer. They haven’t answered yet.',
  },
  'friend-request-cooldown': {
    code: 'failed-precondition',
    text: `This explorer declined your request. You can ask again ${DECLINE_COOLDOWN_DAYS} days after their answer.`,
  },
  'friend-request-closed': { code: 'not-found', text: 'That request is no longer open.' },
  'already-friends': { code: 'already-exists', text: 'You two are already friends.' },
  'not-friends': { code: 'permission-denied', text: 'Only friends can see this profile.' },
  'explorer-not-found': { code: 'not-found', text: 'That explorer is no longer on Cobblehop.' },
  'explorer-blocked': {
    code: 'failed-precondition',
    text: 'You’ve blocked this explorer. Unblock them in Privacy first.',
  },
  'friend-limit': {
    code: 'failed-precondition',
    text: `You have ${MAX_RELATIONS.friend} friends, which is the most there’s room for. Remove one first.`,
  },
  'other-friend-limit': {
    code: 'failed-precondition',
    text: 'This explorer has no room for more friends.',
  },
  'sent-request-limit': {
    code: 'failed-precondition',
    text: `You have ${MAX_RELATIONS.sent} requests waiting for an answer. Cancel one first.`,
  },
  'incoming-request-limit': {
    code: 'failed-precondition',
    text: 'This explorer has too many requests waiting. Give them your code instead.',
  },
  'block-limit': {
    code: 'failed-precondition',
    text: `You’ve blocked ${MAX_RELATIONS.blocked} explorers. Unblock one in Privacy first.`,
  },
};
