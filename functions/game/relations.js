// A relation is one user's view of a friendship. Its type is a key of MAX_RELATIONS.

export const MAX_RELATIONS = { friend: 200, sent: 50, incoming: 100, blocked: 500 };
export const DECLINE_COOLDOWN_DAYS = 7;

/** The relations of `type` in a user's relations document, which may be missing. Newest first. */
export const listRelations = (relationsDocument, type) =>
  Object.entries(relationsDocument?.byProfileId ?? {})
    .map(([profileId, relation]) => ({ profileId, ...relation }))
    .filter((relation) => relation.type === type)
    .sort((first, second) => second.createdAt - first.createdAt);
