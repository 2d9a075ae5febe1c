import { StyleSheet, View } from 'react-native';

import { formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { FittedText } from '../../ui/FittedText.js';
import { IconTile } from '../../ui/IconTile.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { PartnerCaption } from './PartnerCaption.js';

const LOW_STOCK = 5;

function formatStock({ stock, limitPerExplorer }) {
  const stockText = t('{stock, plural, one {# left} other {# left}}', { stock });
  return limitPerExplorer
    ? `${stockText} · ${t('{limit, number} per explorer', { limit: limitPerExplorer })}`
    : stockText;
}

export function OfferCard({ offer, spendablePoints, isOnline, onRedeem }) {
  const missingPoints = offer.cost - spendablePoints;
  const isInStock = offer.stock > 0;
  const isAffordable = missingPoints <= 0;

  return (
    <Card role="group" aria-label={offer.title}>
      <Row style={styles.header}>
        <IconTile icon="storefront" color={isInStock ? colors.link : colors.muted} size={44} />
        <View style={styles.titles}>
          <FittedText
            role="heading"
            aria-level={2}
            variant="section"
            color={isInStock ? 'text' : 'muted'}
          >
            {offer.title}
          </FittedText>
          <PartnerCaption text={offer.partnerName} partnerPosition={offer} />
          {offer.terms ? (
            <Text variant="caption" color="muted">
              {offer.terms}
            </Text>
          ) : null}
        </View>
      </Row>
      <Row isSpread isWrapping gap={space.tight} style={styles.footer}>
        <View>
          <Text variant="section" color={isInStock ? 'points' : 'muted'}>
            {formatPoints(offer.cost)}
          </Text>
          {isInStock && (
            <Text variant="caption" color={offer.stock <= LOW_STOCK ? 'caution' : 'muted'}>
              {formatStock(offer)}
            </Text>
          )}
        </View>
        {!isInStock && <Tag title={t('Sold out')} />}
        {isInStock && isAffordable && (
          <Button
            title={t('Redeem')}
            label={t('Redeem {title}', { title: offer.title })}
            isCompact
            disabled={!isOnline}
            onPress={() => onRedeem(offer)}
          />
        )}
        {isInStock && !isAffordable && (
          <Text variant="label">
            {t('{points, plural, one {# point} other {# points}} to go', { points: missingPoints })}
          </Text>
        )}
      </Row>
      {isInStock && !isAffordable && (
        <ProgressBar
          fraction={spendablePoints / offer.cost}
          label={t('Points towards {title}', { title: offer.title })}
          color={colors.points}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  titles: { flex: 1, gap: 2 },
  footer: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colors.border },
});
