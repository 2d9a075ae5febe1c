import { FieldPath } from 'firebase-admin/firestore';

import { getRelationsRef } from '../friends/paths.js';
import { listRelations } from '../game/relations.js';
import { HOUR_MS } from '../game/rules.js';
import { transact } from '../platform/transact.js';
import { displayNameUpdate } from './inputs.js';

const RATE_LIMIT = { most: 10, perMs: HOUR_MS };

/** Updates the copy of the name that each friend and each recipient of a pending request holds. */
async function updateNameInRelations({ db, uid, input }, transaction, ownRelations) {
  const relationsRefs = ['friend', 'sent']
    .flatMap((type) => listRelations(ownRelations, type))
    .map(({ profileId }) => getRelationsRef({ db, uid: profileId }));
  const relationsDocuments = await transaction.read(...relationsRefs);
  const namePath = new FieldPath('byProfileId', uid, 'displayName');

  for (const [index, relations] of relationsDocuments.entries()) {
    const isNameVisible = ['friend', 'incoming'].includes(relations?.byProfileId[uid]?.type);
    if (isNameVisible) transaction.update(relationsRefs[index], namePath, input.displayName);
  }
}

export const updateDisplayName = {
  input: displayNameUpdate,
  run(call) {
    const { displayName } = call.input;
    const options = { limit: RATE_LIMIT, reading: [getRelationsRef(call)] };
    return transact(call, options, async (transaction, profile, [ownRelations]) => {
      profile.displayName = displayName;
      await updateNameInRelations(call, transaction, ownRelations);
      return { displayName };
    });
  },
};
