import { getDailyCount } from '../../functions/game/offers.js';
import { MAX_DAILY_REDEMPTIONS } from '../../functions/game/vouchers.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { logErrorAs } from '../../services/diagnostics/log.js';
import { useDrivers, useProfile } from '../../services/hooks/context.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';

/** Says why no offer at all can be redeemed at `timeMs`. Renders nothing otherwise. */
export function RedemptionNotice({ timeMs, hasOffers }) {
  const { isRedeemingSuspended, dailyRedemptions } = useProfile();
  const { appInfo, appState } = useDrivers();

  if (isRedeemingSuspended) {
    const contactText = t('To sort it out, contact {contact}.', {
      contact: appInfo.supportContact,
    });
    return (
      <Notice
        tone="caution"
        text={`${formatRefusal('redeeming-suspended')} ${contactText}`}
        onPress={() => appState.openUrl(appInfo.supportUrl).catch(logErrorAs('open-url-failed'))}
      />
    );
  }
  if (getDailyCount(dailyRedemptions, timeMs) >= MAX_DAILY_REDEMPTIONS) {
    return <Notice text={formatRefusal('daily-redemption-limit')} />;
  }
  return (
    <OfflineNotice
      text={
        hasOffers
          ? t('You’re offline. Redeeming needs a connection, but your vouchers still work.')
          : t('Offers need a connection. Your vouchers still work.')
      }
    />
  );
}
