import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDateTime, formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { BaseMap } from '../../ui/map/BaseMap.js';
import { MapOverlay } from '../../ui/map/MapOverlay.js';
import { getPaddedBounds } from '../../ui/map/MiniMap.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { modes, space } from '../../ui/theme.js';
import { RouteLegend } from '../components/RouteLegend.js';
import { useActivity } from '../hooks/useActivity.js';
import { useDecodedRoute } from '../hooks/useDecodedRoute.js';
import { RecordedRouteLayer } from '../layers/RecordedRouteLayer.js';

function InteractiveRouteMap({ activity }) {
  const navigation = useNavigation();
  const safeArea = useSafeAreaInsets();
  const units = useUnits();
  const mapRef = useRef(null);
  const decodedRoute = useDecodedRoute(activity);
  const { positions } = decodedRoute;
  const bounds = useMemo(() => getPaddedBounds(positions), [positions]);
  const fitRoute = useCallback(() => mapRef.current?.fitBounds(bounds), [bounds]);
  const countedDistance = units.formatDistance(activity.validKm * 1000);

  return (
    <MapOverlay
      renderMap={(insets) => (
        <BaseMap ref={mapRef} initialBounds={bounds} insets={insets}>
          <RecordedRouteLayer
            decodedRoute={decodedRoute}
            onPlacePress={({ placeId }) => navigation.navigate('PlaceDetail', { placeId })}
          />
        </BaseMap>
      )}
      onInsetsChange={fitRoute}
      header={
        <IconButton
          icon="arrow-back"
          label={t('Back')}
          isFloating
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      }
      buttons={
        <IconButton
          icon="center-focus-strong"
          label={t('Show the whole route')}
          isFloating
          onPress={fitRoute}
        />
      }
      footer={
        <View style={[styles.footer, { paddingBottom: safeArea.bottom + space.pad }]}>
          <Card isList style={styles.card}>
            <ScrollView tabIndex={0} alwaysBounceVertical={false}>
              <ListRow
                icon={modes[activity.mode].icon}
                title={formatDateTime(activity.startedAt)}
                subtitle={t('{distance} counted · {duration}', {
                  distance: countedDistance,
                  duration: formatDuration(activity.durationMs),
                })}
              />
              <RouteLegend decodedRoute={decodedRoute} />
            </ScrollView>
          </Card>
        </View>
      }
    />
  );
}

export function RouteScreen({ route }) {
  const { query } = useActivity(route.params.activityId);
  const hasPositions = query.data?.stretches.some(({ line }) => line);
  if (hasPositions) return <InteractiveRouteMap activity={query.data} />;

  return (
    <Screen title={t('Your route')}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="route"
            title={t('No map to show')}
            text={t('This track was deleted.')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { marginLeft: space.pad },
  card: { flexShrink: 1 },
  footer: { flexShrink: 1, paddingHorizontal: space.pad, pointerEvents: 'box-none' },
});
