import { isOutcomeUnknown } from '../../functions/game/refusals/index.js';
import { VOUCHER_VALIDITY_DAYS } from '../../functions/game/vouchers.js';
import { formatError, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { Dialog } from '../../ui/Dialog.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { useRedeemMutation } from '../hooks/useRedemption.js';

const getUnreachableText = () =>
  t('Redeeming needs a connection. Check yours and try again: you won’t be charged twice.');

/** Confirms spending on `offer`. `spendablePoints` is the balance before the redemption. */
export function RedeemDialog({ offer, spendablePoints, onDismiss }) {
  const { mutate, isPending, error } = useRedeemMutation(offer, onDismiss);
  const isRefused = Boolean(error) && !error.passing;
  const confirmAction = {
    title: t('Spend {points, plural, one {# point} other {# points}}', { points: offer.cost }),
    variant: 'points',
    isLoading: isPending,
    onPress: () => mutate(),
  };

  return (
    <Dialog
      icon="redeem"
      iconColor={colors.points}
      title={offer.title}
      text={[offer.partnerName, offer.terms].filter(Boolean).join('\n')}
      errorText={isOutcomeUnknown(error) ? getUnreachableText() : formatError(error)}
      actions={isRefused ? [] : [confirmAction]}
      dismissTitle={error ? t('Close') : t('Not now')}
      onDismiss={onDismiss}
    >
      {!isRefused && (
        <>
          <StatRow>
            <Stat label={t('You have')} value={formatNumber(spendablePoints)} />
            <Stat
              label={t('You’ll keep')}
              value={formatNumber(spendablePoints - offer.cost)}
              color="points"
            />
          </StatRow>
          <Text variant="caption" color="muted">
            {t(
              'Use it within {days, plural, one {# day} other {# days}}: an expired voucher isn’t refunded. Spending never lowers your level.',
              { days: VOUCHER_VALIDITY_DAYS },
            )}
          </Text>
        </>
      )}
    </Dialog>
  );
}
