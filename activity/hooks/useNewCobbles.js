import { useGround } from '../../services/hooks/ground.js';

/** The `count` of cobbles that `activity` turned over, and their `ids` if it waited since the launch. */
export function useNewCobbles(activity) {
  const ids = useGround((state) => state.newIdsByActivityId[activity.id]);
  const count = activity.newCobbleCount ?? ids?.length ?? 0;
  return { count, ids: count > 0 ? ids : undefined };
}
