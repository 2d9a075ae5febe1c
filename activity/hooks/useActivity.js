import { useQuery } from '@tanstack/react-query';

import { partsOf, priceDistance } from '../../functions/game/distanceScore.js';
import { judgeTrack } from '../../functions/game/movement.js';
import { buildPointLines } from '../../functions/game/pointLines.js';
import { drawnStretches } from '../../functions/game/stretches.js';
import { formatIsoDate } from '../../i18n/format.js';
import { useAccount, useUploadQueue } from '../../services/hooks/context.js';
import { useDocument } from '../../services/hooks/serverData.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';

/** Scores a queued activity on the device, in the shape of the server's activity document. */
async function buildProvisionalActivity({ recorder, multipliers, discoveries }, { id, payload }) {
  const { mode, startedAt } = payload;
  const judgedTrack = judgeTrack(await recorder.readTrack(id), mode);
  const parts = partsOf(judgedTrack.fixes, formatIsoDate, multipliers.getFactor);
  const lines = buildPointLines(
    priceDistance(mode, parts, () => 0),
    discoveries.listForActivity(id),
    [],
  );
  const endedAt = judgedTrack.fixes.at(-1)?.t ?? startedAt;

  return {
    id,
    mode,
    state: 'uploading',
    startedAt,
    durationMs: payload.durationMs ?? endedAt - startedAt,
    distanceKm: judgedTrack.totalM / 1000,
    validKm: judgedTrack.validM / 1000,
    points: lines.reduce((sum, line) => sum + line.points, 0),
    lines,
    stretches: drawnStretches(judgedTrack),
    takenBack: [],
    newBadges: [],
  };
}

/** The server's activity once it exists, and a provisional one while it is in the upload queue. */
export function useActivity(activityId) {
  const account = useAccount();
  const queueItem = useUploadQueue((state) => state.items.find(({ id }) => id === activityId));
  const serverQuery = useDocument(account.getProfilePath(`activities/${activityId}`), {
    enabled: !queueItem,
  });
  const isProvisional = Boolean(queueItem) && !serverQuery.data;

  const provisionalQuery = useQuery({
    queryKey: [MEMORY_ONLY, 'provisional-activity', activityId],
    queryFn: () => buildProvisionalActivity(account, queueItem),
    enabled: isProvisional,
    gcTime: 0,
  });

  return { query: isProvisional ? provisionalQuery : serverQuery, queueItem };
}
