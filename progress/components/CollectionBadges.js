import { findByName } from '../../functions/game/text.js';
import { formatCollectionTitle } from '../../i18n/collections.js';
import { formatDate, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { usePlaces } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';
import { SectionHeader } from './SectionHeader.js';

/** A profile's `collectionBadges`, newest first. */
export function CollectionBadges({ collectionBadges = {} }) {
  const cities = usePlaces((state) => state.cities) ?? [];
  const localizeCityName = (name) => getPlaceName(findByName(cities, name) ?? { name });
  const badges = Object.entries(collectionBadges).sort(([, a], [, b]) => b.earnedAt - a.earnedAt);
  if (badges.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('Collections')} detail={formatNumber(badges.length)} />
      <Card isList>
        {badges.map(([id, { theme, cityName, earnedAt }]) => (
          <ListRow
            key={id}
            icon="workspace-premium"
            iconColor={colors.goText}
            title={formatCollectionTitle(theme)}
            subtitle={`${localizeCityName(cityName)} · ${formatDate(earnedAt)}`}
          />
        ))}
      </Card>
    </>
  );
}
