import { StyleSheet, View } from 'react-native';

import { formatCobbleCount, formatGroundCounts, formatGroundShare } from '../../i18n/ground.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useRecorder } from '../../services/hooks/context.js';
import { useCobbleCount, useGroundShares } from '../../services/hooks/ground.js';
import { useEnclosingCity } from '../../services/hooks/useCurrentCity.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { GroundLayer } from '../../ui/map/GroundLayer.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { Notice } from '../../ui/Notice.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Row } from '../../ui/Row.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { ClearGroundCard } from '../components/ClearGroundCard.js';
import { DistrictsCard } from '../components/DistrictsCard.js';
import { useGroundExtent } from '../hooks/useGroundExtent.js';

function CityShare({ city, shares }) {
  return (
    <>
      <Row isWrapping>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="section">
            {getPlaceName(city)}
          </Text>
          <Text variant="caption" color="muted">
            {formatGroundCounts(shares)}
          </Text>
        </View>
        <Text variant="display" color="ground">
          {formatGroundShare(shares)}
        </Text>
      </Row>
      <ProgressBar label={t('Explored ground')} fraction={shares.fraction} color={colors.ground} />
    </>
  );
}

export function GroundScreen({ navigation }) {
  const city = useEnclosingCity();
  const cobbleCount = useCobbleCount();
  const sharesQuery = useGroundShares(city);
  const extentQuery = useGroundExtent(city);
  const isIdle = useRecorder((state) => state.status === 'idle');
  const shares = sharesQuery.data;
  const failedQuery = [extentQuery, sharesQuery].find(({ error }) => error);
  const openPlan = () => navigation.navigate('PlanOuting', { isNewGround: true });

  return (
    <Screen
      title={t('Explored ground')}
      footer={isIdle && <Button title={t('Find new ground')} icon="route" onPress={openPlan} />}
    >
      {failedQuery && (
        <Notice
          tone="offline"
          text={t('Part of this page needs a connection.')}
          actionTitle={t('Try again')}
          onPress={failedQuery.refetch}
        />
      )}
      {extentQuery.extent && (
        <View style={styles.map}>
          <MiniMap positions={extentQuery.extent} label={t('Map of your cobbles')} height="100%">
            <GroundLayer />
          </MiniMap>
        </View>
      )}
      <Card>
        {shares ? (
          <CityShare city={city} shares={shares} />
        ) : (
          <Text role="heading" aria-level={2} variant="display" color="ground">
            {formatCobbleCount(cobbleCount)}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {t('The world is paved with cobbles. You turn over each one you walk or ride through.')}
          {shares && ` ${t('A city counts only those that a path reaches.')}`}
        </Text>
      </Card>
      {shares?.districts.length > 0 && <DistrictsCard districts={shares.districts} />}
      {cobbleCount > 0 && <ClearGroundCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.1 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
