import { View } from 'react-native';

import { distanceM } from '../../functions/game/geo.js';
import { distanceToPlace } from '../../functions/game/reach.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { estimateOuting } from '../../planner/estimate.js';
import { isOutingComplete } from '../../services/guide/outing.js';
import { useAccount, usePosition, useUnits } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { CategoryIcon } from '../../ui/IconTile.js';
import { ListRow } from '../../ui/ListRow.js';
import { Sheet } from '../../ui/Sheet.js';
import { ReturnRow, STOP_ICON_SIZE, StopRow } from '../../ui/StopRow.js';
import { SkipButton } from './SkipButton.js';

export function StopsSheet({ outing, mode, onDismiss }) {
  const { itinerary } = useAccount().guide;
  const units = useUnits();
  const position = usePosition();
  const { reachedStops, remainingStops, end } = outing;
  const { formatDistanceAway } = units;

  function formatRemainingEstimate() {
    const { metres, minutes } = estimateOuting({
      start: position,
      stops: remainingStops,
      end,
      mode,
    });
    return t('About {distance} and {duration} to go', {
      distance: units.formatDistance(metres),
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
        {reachedStops.map((place) => (
          <ListRow
            key={place.id}
            leading={<CategoryIcon category={place.category} size={STOP_ICON_SIZE} />}
            title={place.name}
            subtitle={t('Discovered')}
          />
        ))}
        {remainingStops.map((place, index) => {
          const stopNumber = reachedStops.length + index + 1;
          return (
            <StopRow
              key={place.id}
              stopNumber={stopNumber}
              place={place}
              subtitle={position && formatDistanceAway(distanceToPlace(place, position))}
              trailing={
                <SkipButton
                  label={t('Skip stop {number}', { number: stopNumber })}
                  onPress={() => itinerary.skipPlace(place.id)}
                />
              }
            />
          );
        })}
        {end && <ReturnRow subtitle={position && formatDistanceAway(distanceM(position, end))} />}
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
