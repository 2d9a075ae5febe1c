import { isExpiredRelation } from '../../functions/game/relations.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useRelations } from './useRelations.js';

/** Omits expired relations, which the server removes only when it next writes the document. */
export function useFormerRelations() {
  const timeMs = useDrivers().clock.getTimeMs();
  const relations = useRelations('former').data ?? [];
  return relations.filter((relation) => !isExpiredRelation(relation, timeMs));
}
