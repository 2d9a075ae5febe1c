import { useNavigation } from '@react-navigation/native';

import { toKnownCategory } from '../../functions/game/categories.js';
import { formatIsoDate, formatLocalDate, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { getPlaceName } from '../../i18n/places.js';
import { useAlbumEntries, useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { categories, colors, modes } from '../../ui/theme.js';

/** The date of a goal bonus, which is needed only when the activity crossed midnight. */
function formatGoalDate({ date }, { lines, startedAt }) {
  const hasLaterGoal = lines.some(
    (line) => line.kind === 'goal' && line.date !== formatIsoDate(startedAt),
  );
  return hasLaterGoal && formatLocalDate(date, { weekday: 'long', day: 'numeric', month: 'short' });
}

function describeLine(line, activity, units) {
  const { mode } = activity;
  switch (line.kind) {
    case 'distance':
      return {
        icon: modes[mode].icon,
        title: t('{mode, select, bike {{distance} by bike} other {{distance} on foot}}', {
          mode,
          distance: units.formatDistance(line.metres),
        }),
      };
    case 'multiplier':
      return {
        icon: 'bolt',
        iconColor: colors.points,
        title: t('×{factor, number} multiplier', { factor: line.factor }),
        subtitle: t('For {distance} of the way', { distance: units.formatDistance(line.metres) }),
      };
    case 'discovery': {
      const { icon, color } = categories[toKnownCategory(line.category)];
      const label = formatCategory(line.category);
      return {
        icon,
        iconColor: color,
        title: getPlaceName(line),
        subtitle: line.factor > 1 ? `${label} · ×${formatNumber(line.factor)}` : label,
      };
    }
    default:
      return {
        icon: 'track-changes',
        iconColor: colors.goText,
        title: t('Daily goal bonus'),
        subtitle: formatGoalDate(line, activity),
      };
  }
}

export function PointLinesCard({ activity }) {
  const navigation = useNavigation();
  const units = useUnits();
  const albumEntries = useAlbumEntries();
  if (activity.lines.length === 0) return null;

  return (
    <Card title={t('Your points')} isList>
      {activity.lines.map((line, index) => (
        <ListRow
          key={index}
          {...describeLine(line, activity, units)}
          trailing={<Text variant="strong" color="points">{`+${formatNumber(line.points)}`}</Text>}
          onPress={
            line.placeId in albumEntries
              ? () => navigation.navigate('PlaceDetail', { placeId: line.placeId })
              : undefined
          }
          hasChevron={false}
        />
      ))}
    </Card>
  );
}
