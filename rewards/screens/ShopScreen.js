import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { capitalizeText } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatLegAway, formatWay } from '../../i18n/legs.js';
import { useAccount, useRecorder, useUnits } from '../../services/hooks/context.js';
import { useLeg } from '../../services/hooks/guide.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ListRow } from '../../ui/ListRow.js';
import { ModeControl } from '../../ui/ModeControl.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { StartPromptDialog } from '../../ui/StartPromptDialog.js';
import { Text } from '../../ui/Text.js';
import { useActivityStarter } from '../../ui/useActivityStarter.js';
import { NextPageButton } from '../components/NextPageButton.js';
import { OfferRow } from '../components/OfferRow.js';
import { RedeemDialog } from '../components/RedeemDialog.js';
import { RedemptionNotice } from '../components/RedemptionNotice.js';
import { ShopMap } from '../components/ShopMap.js';
import { useMinuteTimeMs } from '../hooks/useMinuteTimeMs.js';
import { useShopOffers } from '../hooks/useOffers.js';
import { useRedemption } from '../hooks/useRedemption.js';
import { listStyles } from '../listStyles.js';

function ShopDetails({ shop, mode, onPlanOuting }) {
  const units = useUnits();
  const leg = useLeg(shop, mode);
  return (
    <Card isList>
      <ListRow
        icon="place"
        title={shop.address || shop.name}
        subtitle={
          leg &&
          (leg.isReachable
            ? capitalizeText(formatWay(leg, units.formatApproximateDistance))
            : formatLegAway(leg, units))
        }
      />
      {shop.hours ? (
        <ListRow icon="schedule" title={t('Opening hours')} subtitle={shop.hours} />
      ) : null}
      {onPlanOuting && (
        <ListRow icon="route" title={t('End an outing here')} onPress={onPlanOuting} />
      )}
    </Card>
  );
}

export function ShopScreen({ navigation, route }) {
  const { shop } = route.params;
  const { itinerary } = useAccount().guide;
  const isIdle = useRecorder((state) => state.status === 'idle');
  const activityMode = useRecorder((state) => state.mode);
  const [selectedMode, setSelectedMode] = useState('walk');
  const starter = useActivityStarter();
  const offersQuery = useShopOffers(shop.id);
  const { selectOffer, dialogProps } = useRedemption();
  const timeMs = useMinuteTimeMs();
  const mode = isIdle ? selectedMode : activityMode;
  const destination = { lat: shop.lat, lon: shop.lon, name: shop.name };
  const planOuting = () => navigation.navigate('PlanOuting', { end: destination, mode });

  function goToShop() {
    if (isIdle) {
      starter.startActivity(mode, () => itinerary.chooseDestination(destination));
    } else {
      itinerary.chooseDestination(destination);
      navigation.navigate('Live', undefined, { pop: true });
    }
  }

  const footer = (
    <ButtonRow>
      {isIdle && <ModeControl value={mode} onChange={setSelectedMode} />}
      <Button title={t('Go there')} icon="near-me" variant="go" onPress={goToShop} />
    </ButtonRow>
  );

  return (
    <Screen title={shop.name} isScrollable={false} footer={footer}>
      <FlatList
        tabIndex={0}
        data={offersQuery.data ?? []}
        contentContainerStyle={listStyles.content}
        renderItem={({ item }) => (
          <Card>
            <OfferRow offer={item} timeMs={timeMs} onRedeem={selectOffer} />
          </Card>
        )}
        ListHeaderComponent={
          <View style={listStyles.header}>
            <ShopMap {...destination} />
            <ShopDetails shop={shop} mode={mode} onPlanOuting={isIdle ? planOuting : null} />
            <Text role="heading" aria-level={2} variant="section">
              {t('Offers')}
            </Text>
            {offersQuery.data && <RedemptionNotice timeMs={timeMs} hasOffers />}
          </View>
        }
        ListFooterComponent={
          offersQuery.hasNextPage ? (
            <NextPageButton title={t('Show more offers')} query={offersQuery} />
          ) : null
        }
        ListEmptyComponent={
          <QueryBoundary
            query={offersQuery}
            offlineText={t('Offers need a connection. Your vouchers still work.')}
          >
            {() => (
              <EmptyState
                icon="redeem"
                title={t('No offers right now')}
                text={t('Look in again another day.')}
              />
            )}
          </QueryBoundary>
        }
      />
      {dialogProps && <RedeemDialog {...dialogProps} />}
      <StartPromptDialog starter={starter} />
    </Screen>
  );
}
