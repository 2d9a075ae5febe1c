import { useNavigation } from '@react-navigation/native';

import { useAlbumEntries, useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { categories, colors, modes } from '../../ui/theme.js';

function describeLine(line, mode, units) {
  switch (line.kind) {
    case 'distance':
      return {
        icon: modes[mode].icon,
        title: `${units.formatDistance(line.metres)} ${mode === 'walk' ? 'on foot' : 'by bike'}`,
      };
    case 'multiplier':
      return {
        icon: 'bolt',
        iconColor: colors.points,
        title: `×${line.factor} multiplier`,
        subtitle: `For ${units.formatDistance(line.metres)} of the way`,
      };
    case 'discovery': {
      const { icon, color, label } = categories[line.category];
      return {
        icon,
        iconColor: color,
        title: line.name,
        subtitle: line.factor > 1 ? `${label} · ×${line.factor}` : label,
      };
    }
    default:
      return { icon: 'track-changes', iconColor: colors.goText, title: 'Daily goal bonus' };
  }
}

export function PointLinesCard({ activity }) {
  const navigation = useNavigation();
  const units = useUnits();
  const albumEntries = useAlbumEntries();
  if (activity.lines.length === 0) return null;

  return (
    <Card title="Your points" isList>
      {activity.lines.map((line, index) => (
        <ListRow
          key={index}
          {...describeLine(line, activity.mode, units)}
          trailing={<Text variant="strong" color="points">{`+${line.points}`}</Text>}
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
