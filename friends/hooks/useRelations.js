import { listRelations } from '../../functions/game/relations.js';
import { useAccount } from '../../services/hooks/context.js';
import { useDocument } from '../../services/hooks/serverData.js';

/** Subscribes to the user's relations of `type`. `data` is undefined until the first snapshot. */
export function useRelations(type) {
  const query = useDocument(useAccount().getProfilePath('relations/all'));
  return { ...query, data: query.data === undefined ? undefined : listRelations(query.data, type) };
}
