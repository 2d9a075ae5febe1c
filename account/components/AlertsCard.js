import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { t } from '../../i18n/index.js';
import { useAccount, useSetting } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { space } from '../../ui/theme.js';
import { SettingSwitchRow } from '../../ui/SettingSwitchRow.js';

export function AlertsCard() {
  const { notificationPermission, drivers } = useAccount();
  const permissionStatus = useStore(notificationPermission.store, (state) => state.status);
  const hasArrivalAlerts = useSetting('arrivalAlerts');
  const hasMultiplierAlerts = useSetting('multiplierAlerts');
  const hasStreakReminder = useSetting('streakReminder');
  const needsPermission =
    permissionStatus !== 'granted' &&
    (hasArrivalAlerts || hasMultiplierAlerts || hasStreakReminder);

  return (
    <Card title={t('Alerts')} isList>
      {needsPermission && (
        <Notice
          tone="caution"
          icon="notifications-off"
          text={t('Your phone isn’t showing Cobblehop’s notifications.')}
          actionTitle={
            permissionStatus === 'blocked' ? t('Open phone settings') : t('Set up alerts')
          }
          onPress={notificationPermission.requestPermission}
          style={styles.permissionNotice}
        />
      )}
      <SettingSwitchRow
        settingName="arrivalAlerts"
        title={t('Arrivals')}
        subtitle={t('When you reach a place, screen off')}
      />
      <SettingSwitchRow
        settingName="multiplierAlerts"
        title={t('Extra points')}
        subtitle={t('When a multiplier starts in your city')}
      />
      {hasMultiplierAlerts && drivers.notifications.hasExactAlarmSetting && (
        <ListRow
          title={t('On-time alerts')}
          subtitle={t('Allow alarms and reminders, or Android may tell you too late')}
          onPress={() => drivers.notifications.openExactAlarmSettings()}
        />
      )}
      <SettingSwitchRow
        settingName="streakReminder"
        title={t('Streak reminder')}
        subtitle={t('Once in the evening, if your streak is about to end')}
      />
      <SettingSwitchRow
        settingName="voice"
        title={t('Spoken guidance')}
        subtitle={t('Hear where the next place is while you’re out')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  permissionNotice: { marginVertical: space.tight },
});
