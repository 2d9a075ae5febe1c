import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useCityProgress } from '../../services/hooks/useCityProgress.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

/** Describes a `plan` from planNewGround. `isFallback` is true when the explorer asked for places. */
export function NewGroundCard({ plan: { newCobbleCount, stops }, isFallback }) {
  const cityProgress = useCityProgress();
  return (
    <Card isList>
      {newCobbleCount > 0 ? (
        <ListRow
          icon="hive"
          iconColor={colors.ground}
          title={t('About {count, plural, one {# new cobble} other {# new cobbles}}', {
            count: newCobbleCount,
          })}
          subtitle={t(
            'Head for {count, plural, one {# waypoint} other {# waypoints}} by any streets you like.',
            { count: stops.length },
          )}
        />
      ) : (
        <ListRow
          icon="hive"
          iconColor={colors.ground}
          title={t('You know every cobble around here')}
          subtitle={t('More time or a bike reaches farther.')}
        />
      )}
      {isFallback && cityProgress?.fraction !== 1 && (
        <ListRow
          icon="travel-explore"
          title={t('No hidden place within reach')}
          subtitle={t('So here is a loop through new ground.')}
        />
      )}
      {cityProgress?.fraction === 1 && (
        <ListRow
          icon="emoji-events"
          iconColor={colors.goText}
          title={t('You’ve found every place in {city}', { city: getPlaceName(cityProgress.city) })}
          subtitle={t('Now for the streets in between.')}
        />
      )}
    </Card>
  );
}
