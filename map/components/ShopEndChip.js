import { View } from 'react-native';

import { distanceM } from '../../functions/game/geo.js';
import { t } from '../../i18n/index.js';
import { useAccount, useUnits } from '../../services/hooks/context.js';
import { sortShops, useShops } from '../../services/hooks/shops.js';
import { Chip } from '../../ui/Chip.js';
import { ListRow } from '../../ui/ListRow.js';
import { Sheet } from '../../ui/Sheet.js';
import { colors } from '../../ui/theme.js';
import { useSheet } from '../../ui/useSheet.js';

const MAX_LISTED_SHOPS = 20;

/** Picks one of the nearest shops. `onSelect` receives `{ lat, lon, name }`. */
export function ShopEndChip({ onSelect }) {
  const { locationTracker } = useAccount();
  const { data: shops } = useShops();
  const units = useUnits();
  const [origin, openSheet, closeSheet] = useSheet();
  if (!shops?.length) return null;

  function selectShop({ lat, lon, name }) {
    closeSheet();
    onSelect({ lat, lon, name });
  }

  return (
    <>
      <Chip
        title={t('End at a shop')}
        icon="storefront"
        iconColor={colors.muted}
        role="button"
        onPress={() => openSheet(locationTracker.store.getState().position)}
      />
      {origin && (
        <Sheet title={t('End at a shop')} onDismiss={closeSheet}>
          <View>
            {sortShops(shops, origin)
              .slice(0, MAX_LISTED_SHOPS)
              .map((shop) => (
                <ListRow
                  key={shop.id}
                  icon="storefront"
                  title={shop.name}
                  subtitle={[units.formatDistanceAway(distanceM(origin, shop)), shop.hours]
                    .filter(Boolean)
                    .join('\n')}
                  hasChevron={false}
                  onPress={() => selectShop(shop)}
                />
              ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
