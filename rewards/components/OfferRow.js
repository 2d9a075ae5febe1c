import { StyleSheet, View } from 'react-native';

import { findRedemptionRefusal } from '../../functions/game/offers.js';
import { formatLocalDate, formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { useIsOnline, useProfile } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';

const LOW_STOCK = 5;

const getRefusalTags = () => ({
  'offer-sold-out': t('Sold out'),
  'offer-sold-out-today': t('Sold out today'),
  'offer-unavailable': t('Ended'),
  'daily-redemption-limit': t('Daily limit reached'),
});

export const formatAvailability = ({ stock, limitPerExplorer, endsOn }) =>
  [
    t('{stock, plural, one {# left} other {# left}}', { stock }),
    limitPerExplorer && t('{limit, number} per explorer', { limit: limitPerExplorer }),
    endsOn &&
      t('until {date}', { date: formatLocalDate(endsOn, { day: 'numeric', month: 'short' }) }),
  ]
    .filter(Boolean)
    .join(' · ');

function OfferAction({ offer, refusal, missingPoints, onRedeem }) {
  const isOnline = useIsOnline();
  if (refusal === 'not-enough-points') {
    return (
      <Text variant="label">
        {t('{points, plural, one {# point} other {# points}} to go', { points: missingPoints })}
      </Text>
    );
  }
  if (refusal) return refusal in getRefusalTags() && <Tag title={getRefusalTags()[refusal]} />;
  return (
    <Button
      title={t('Redeem')}
      label={t('Redeem {title}', { title: offer.title })}
      isCompact
      disabled={!isOnline}
      onPress={() => onRedeem(offer)}
    />
  );
}

/** An offer with Redeem, or with the reason for which redeeming would be refused at `timeMs`. */
export function OfferRow({ offer, timeMs, onRedeem, style }) {
  const profile = useProfile();
  const refusal = findRedemptionRefusal(offer, profile, timeMs);
  const isAttainable = !refusal || refusal === 'not-enough-points';

  return (
    <View role="group" aria-label={offer.title} style={[styles.offer, style]}>
      <View>
        <Text variant="strong" color={isAttainable ? 'text' : 'muted'}>
          {offer.title}
        </Text>
        {offer.terms ? (
          <Text variant="caption" color="muted">
            {offer.terms}
          </Text>
        ) : null}
      </View>
      <Row isSpread isWrapping gap={space.tight}>
        <View style={styles.price}>
          <Text variant="strong" color={isAttainable ? 'points' : 'muted'}>
            {formatPoints(offer.cost)}
          </Text>
          {isAttainable && (
            <Text variant="caption" color={offer.stock <= LOW_STOCK ? 'caution' : 'muted'}>
              {formatAvailability(offer)}
            </Text>
          )}
        </View>
        <OfferAction
          offer={offer}
          refusal={refusal}
          missingPoints={offer.cost - profile.spendablePoints}
          onRedeem={onRedeem}
        />
      </Row>
      {refusal === 'offer-limit-reached' && <Text variant="caption">{formatRefusal(refusal)}</Text>}
      {refusal === 'not-enough-points' && (
        <ProgressBar
          fraction={profile.spendablePoints / offer.cost}
          label={t('Points towards {title}', { title: offer.title })}
          color={colors.points}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: space.tight },
  price: { flexShrink: 1 },
});
