import { View } from 'react-native';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatLegAway } from '../../i18n/legs.js';
import { getPlaceName } from '../../i18n/places.js';
import { estimateOuting, isWaypoint } from '../../planner/estimate.js';
import { measureLeg } from '../../services/guide/legs.js';
import { isOutingComplete } from '../../services/guide/outing.js';
import { useAccount, usePlaces, usePosition, useUnits } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { CategoryIcon } from '../../ui/IconTile.js';
import { ListRow } from '../../ui/ListRow.js';
import { Sheet } from '../../ui/Sheet.js';
import { EndRow, STOP_ICON_SIZE, StopRow } from '../../ui/StopRow.js';
import { SkipButton } from './SkipButton.js';

export function StopsSheet({ outing, mode, onDismiss }) {
  const { itinerary } = useAccount().guide;
  const units = useUnits();
  const position = usePosition();
  const network = usePlaces((state) => state.network);
  const { reachedStops, remainingStops, end, haltMinutes } = outing;
  const formatAway = (destination) =>
    position && formatLegAway(measureLeg({ network, mode, position }, destination), units);

  function formatRemainingEstimate() {
    const { metres, minutes } = estimateOuting({
      network,
      start: position,
      stops: remainingStops,
      end,
      mode,
      haltMinutes,
    });
    return t('About {distance} and {duration} to go', {
      distance: units.formatApproximateDistance(metres),
      duration: formatDuration(minutes * MINUTE_MS),
    });
  }

  function skipRemainingStops() {
    onDismiss();
    itinerary.skipRemainingStops();
  }

  return (
    <Sheet
      title={t('Your outing')}
      subtitle={isOutingComplete(outing) ? t('Complete') : position && formatRemainingEstimate()}
      onDismiss={onDismiss}
    >
      <View>
        {reachedStops
          .filter((stop) => !isWaypoint(stop))
          .map((place) => (
            <ListRow
              key={place.id}
              leading={<CategoryIcon category={place.category} size={STOP_ICON_SIZE} />}
              title={getPlaceName(place)}
              subtitle={t('Discovered')}
            />
          ))}
        {remainingStops.map((place, index) => {
          const stopNumber = reachedStops.length + index + 1;
          return (
            <StopRow
              key={place.id}
              stopNumber={stopNumber}
              stop={place}
              subtitle={formatAway(place)}
              trailing={
                <SkipButton
                  label={t('Skip stop {number}', { number: stopNumber })}
                  onPress={() => itinerary.skipPlace(place.id)}
                />
              }
            />
          );
        })}
        {end && <EndRow end={end} subtitle={formatAway(end)} />}
      </View>
      {remainingStops.length > 0 && (
        <Button
          title={end ? t('Head back now') : t('Skip the remaining stops')}
          variant="secondary"
          isCompact
          onPress={skipRemainingStops}
        />
      )}
    </Sheet>
  );
}
