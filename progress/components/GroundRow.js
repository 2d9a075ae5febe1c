import { formatCobbleCount, formatGroundShare } from '../../i18n/ground.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useCobbleCount, useGroundShares } from '../../services/hooks/ground.js';
import { useEnclosingCity } from '../../services/hooks/useCurrentCity.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

function describeGround(cobbleCount, city, shares) {
  if (cobbleCount === 0) return t('Walk or ride to turn over your first cobbles.');
  if (!shares?.count) return formatCobbleCount(cobbleCount);
  const share = t('{percent} of {city}’s ground', {
    percent: formatGroundShare(shares),
    city: getPlaceName(city),
  });
  return `${formatCobbleCount(cobbleCount)} · ${share}`;
}

export function GroundRow({ onPress }) {
  const city = useEnclosingCity();
  return (
    <ListRow
      icon="hive"
      iconColor={colors.ground}
      title={t('Explored ground')}
      subtitle={describeGround(useCobbleCount(), city, useGroundShares(city).data)}
      onPress={onPress}
    />
  );
}
