import { t } from '../../i18n/index.js';
import { useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { ReturnRow, StopRow } from '../../ui/StopRow.js';
import { colors } from '../../ui/theme.js';

/** `plan` is from useOutingPlanner and has at least one stop. */
export function StopList({ plan: { stops, end, legsM }, onRemoveStop }) {
  const units = useUnits();

  return (
    <Card
      isList
      title={t('{count, plural, one {# mystery stop} other {# mystery stops}}', {
        count: stops.length,
      })}
    >
      {stops.map((place, index) => {
        const legText = units.formatDistance(legsM[index]);
        return (
          <StopRow
            key={place.id}
            stopNumber={index + 1}
            place={place}
            subtitle={
              place.hasStory ? t('{distance} · has a story', { distance: legText }) : legText
            }
            trailing={
              stops.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  label={t('Drop stop {number}', { number: index + 1 })}
                  color={colors.muted}
                  onPress={() => onRemoveStop(place.id)}
                />
              )
            }
          />
        );
      })}
      {end && <ReturnRow subtitle={units.formatDistance(legsM.at(-1))} />}
    </Card>
  );
}
