import { t } from '../../i18n/index.js';
import { isWaypoint } from '../../planner/estimate.js';
import { countStops } from '../../services/guide/outing.js';
import { useOuting } from '../../services/hooks/guide.js';
import { MapPill } from '../../ui/map/MapPill.js';
import { useSheet } from '../../ui/useSheet.js';
import { StopsSheet } from './StopsSheet.js';

function formatOutingProgress(outing) {
  const reachedCount = outing.reachedStops.length;
  return outing.remainingStops.length > 0
    ? t('Stop {number} of {total}', { number: reachedCount + 1, total: countStops(outing) })
    : t('{count, plural, one {# found} other {# found}}', {
        count: outing.reachedStops.filter((stop) => !isWaypoint(stop)).length,
      });
}

/** Shows the progress of the outing, if there is one, and opens the list of its stops. */
export function StopsButton({ mode }) {
  const outing = useOuting();
  const [isSheetOpen, openSheet, closeSheet] = useSheet();
  if (!outing || (outing.remainingStops.length === 0 && outing.reachedStops.every(isWaypoint)))
    return null;

  const title = formatOutingProgress(outing);
  return (
    <>
      <MapPill
        icon="format-list-numbered"
        title={title}
        label={`${title}. ${t('Show all stops')}`}
        onPress={openSheet}
      />
      {isSheetOpen && <StopsSheet outing={outing} mode={mode} onDismiss={closeSheet} />}
    </>
  );
}
