import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useIsOnline } from '../../services/hooks/context.js';
import { PREVIEW_OFFER_COUNT } from '../../services/hooks/shops.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { FittedText } from '../../ui/FittedText.js';
import { Icon } from '../../ui/Icon.js';
import { IconTile } from '../../ui/IconTile.js';
import { Notice } from '../../ui/Notice.js';
import { Spinner } from '../../ui/Spinner.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { sortAvailableFirst } from '../ordering.js';
import { OfferRow } from './OfferRow.js';
import { PartnerCaption } from './PartnerCaption.js';

function OffersPlaceholder({ query }) {
  const isOnline = useIsOnline();
  if (query.data) return <Text color="muted">{t('No offers right now')}</Text>;
  if (!isOnline) return null;
  if (!query.error) return <Spinner />;
  return (
    <Notice
      tone="caution"
      text={t('The offers didn’t load.')}
      actionTitle={t('Try again')}
      onPress={query.refetch}
    />
  );
}

/** A shop with its cheapest offers. */
export function ShopCard({ shop, offersQuery, timeMs, onRedeem }) {
  const navigation = useNavigation();
  const offers = sortAvailableFirst(offersQuery.data ?? [], timeMs);
  const openShop = () => navigation.navigate('Shop', { shop });

  return (
    <Card role="group" aria-label={shop.name}>
      <Touchable onPress={openShop} style={styles.header}>
        <IconTile icon="storefront" size={44} />
        <View style={styles.titles}>
          <FittedText variant="section">{shop.name}</FittedText>
          <PartnerCaption text={shop.address} partnerPosition={shop} />
        </View>
        <Icon name="chevron-right" color={colors.muted} />
      </Touchable>
      {offers.length === 0 && <OffersPlaceholder query={offersQuery} />}
      {offers.slice(0, PREVIEW_OFFER_COUNT - 1).map((offer) => (
        <OfferRow
          key={offer.id}
          offer={offer}
          timeMs={timeMs}
          onRedeem={onRedeem}
          style={styles.offer}
        />
      ))}
      {offers.length === PREVIEW_OFFER_COUNT && (
        <Button title={t('See all offers')} variant="secondary" onPress={openShop} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  titles: { flex: 1, gap: 2 },
  offer: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colors.border },
});
