import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { distanceM } from '../../functions/game/geo.js';
import { findRedemptionRefusal } from '../../functions/game/offers.js';
import { HOUR_MS } from '../../functions/game/rules.js';
import { formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useAccount, useHasPosition, useProfile, useUnits } from '../../services/hooks/context.js';
import { getOfferPreviewOptions, sortShops, useShops } from '../../services/hooks/shops.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

const MAX_DISTANCE_M = 2000;
const MAX_OFFER_AGE_MS = 2 * HOUR_MS;
const MAX_SEARCHED_SHOPS = 3;

/** Searches the nearest shop first, so that it usually reads one shop's offers. */
async function findReward({ queryClient, drivers, shops, position, profile }) {
  const nearbyShops = shops.filter((shop) => distanceM(position, shop) <= MAX_DISTANCE_M);
  for (const shop of sortShops(nearbyShops, position).slice(0, MAX_SEARCHED_SHOPS)) {
    const offers = await queryClient.fetchQuery({
      ...getOfferPreviewOptions(drivers, shop.id),
      staleTime: MAX_OFFER_AGE_MS,
    });
    const timeMs = drivers.clock.getTimeMs();
    const offer = offers.find((candidate) => !findRedemptionRefusal(candidate, profile, timeMs));
    if (offer) return { shop, offer, shopDistanceM: distanceM(position, shop) };
  }
  return null;
}

/** Names one offer nearby that the user can redeem, if `activity` has only just ended. */
export function NearbyRewardCard({ activity }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { drivers, locationTracker } = useAccount();
  const profile = useProfile();
  const units = useUnits();
  const hasPosition = useHasPosition();
  const { data: shops } = useShops();
  const isRecent = drivers.clock.getTimeMs() - activity.endedAt < HOUR_MS;
  const { data: reward } = useQuery({
    queryKey: [MEMORY_ONLY, 'nearby-reward', profile.spendablePoints],
    queryFn() {
      const { position } = locationTracker.store.getState();
      return findReward({ queryClient, drivers, shops, position, profile });
    },
    enabled: isRecent && hasPosition && Boolean(shops) && profile.spendablePoints > 0,
    gcTime: 0,
  });
  if (!reward) return null;

  const { shop, offer, shopDistanceM } = reward;
  return (
    <Card title={t('A reward within reach')} isList>
      <ListRow
        icon="redeem"
        iconColor={colors.points}
        title={offer.title}
        subtitle={`${shop.name}\n${formatPoints(offer.cost)} · ${units.formatDistanceAway(shopDistanceM)}`}
        onPress={() => navigation.navigate('Shop', { shop })}
      />
    </Card>
  );
}
