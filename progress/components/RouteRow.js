import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, formatDuration, formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatMode } from '../../i18n/labels.js';
import { useAccount, useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { RouteThumbnail } from './RouteThumbnail.js';

const getStatusByState = () => ({
  uploading: { text: t('Waiting to upload'), color: 'muted' },
  rejected: { text: t('No distance counted'), color: 'caution' },
});

/** A history entry that opens the activity's summary. */
export function RouteRow({ activity }) {
  const navigation = useNavigation();
  const { history } = useAccount();
  const units = useUnits();
  const { id, mode, state, points } = activity;
  const status = getStatusByState()[state];
  const title =
    state === 'scored'
      ? t('{mode, select, bike {{distance} ride} other {{distance} walk}}', {
          mode,
          distance: units.formatDistance(activity.validKm * 1000),
        })
      : formatMode(mode);

  function openSummary() {
    if (!activity.isQueued) history.cacheActivity(activity);
    navigation.navigate('Summary', { activityId: id });
  }

  return (
    <Card onPress={openSummary} style={styles.card}>
      <RouteThumbnail activity={activity} />
      <View style={styles.texts}>
        <Row isSpread isWrapping gap={0}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {state !== 'uploading' && (
            <Text variant="label" color={points > 0 ? 'points' : 'muted'}>
              {formatPoints(points)}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="muted">
          {`${formatDateTime(activity.startedAt)} · ${formatDuration(activity.durationMs)}`}
        </Text>
        {status && (
          <Text variant="label" color={status.color}>
            {status.text}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.tight,
    paddingRight: space.gap,
  },
  texts: { flex: 1, gap: 2 },
  title: { marginRight: space.tight },
});
