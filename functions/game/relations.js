import { DAY_MS } from './rules.js';

// A relation is one user's view of a friendship. Its type is a key of MAX_RELATIONS. A friendship
// or an incoming request that has ended becomes 'former', so that the other user can be blocked.

export const MAX_RELATIONS = { friend: 200, sent: 50, incoming: 100, blocked: 500, former: 100 };
export const REQUEST_COOLDOWN_DAYS = 7;
export const FORMER_RELATION_DAYS = 30;

/** The relations of `type` in a user's relations document, which may be missing. Newest first. */
export const listRelations = (relationsDocument, type) =>
  Object.entries(relationsDocument?.byProfileId ?? {})
    .map(([profileId, relation]) => ({ profileId, ...relation }))
    .filter((relation) => relation.type === type)
    .sort((first, second) => second.createdAt - first.createdAt);

export const isExpiredRelation = ({ type, createdAt }, timeMs) =>
  type === 'former' && timeMs - createdAt >= FORMER_RELATION_DAYS * DAY_MS;
