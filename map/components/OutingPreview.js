import { StyleSheet, View } from 'react-native';

import { formatDecimal, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useDrivers, usePlaces, useUnits } from '../../services/hooks/context.js';
import { ListRow } from '../../ui/ListRow.js';
import { DashedLine } from '../../ui/map/DashedLine.js';
import { pins } from '../../ui/map/markerImages.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { StopsLayer } from '../../ui/map/StopsLayer.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';

function PlanMap({ plan: { start, stops, end } }) {
  const { Marker } = useDrivers().map;
  const positions = end ? [start, ...stops, end] : [start, ...stops];
  return (
    <View style={styles.map}>
      <MiniMap
        positions={positions}
        label={t('Map of {count, plural, one {# stop} other {# stops}}', { count: stops.length })}
        height="100%"
      >
        <DashedLine positions={positions} />
        <StopsLayer stops={stops} />
        <Marker position={start} image={pins.start} label={t('Your start')} zIndex={6} />
      </MiniMap>
    </View>
  );
}

function PlanEstimate({ plan }) {
  const units = useUnits();
  return (
    <>
      <Text variant="caption" color="muted">
        {t('Dashes show the order, not a street route.')}
      </Text>
      <StatRow>
        <Stat
          label={t('Distance')}
          value={formatDecimal(units.convertDistance(plan.metres), 1)}
          unit={units.symbol}
        />
        <Stat label={t('Time')} value={plan.minutes} unit={t('min')} />
        <Stat label={t('Points')} value={formatNumber(plan.points)} color="points" />
      </StatRow>
    </>
  );
}

function NoStopsMessage() {
  const arePlacesMissing = usePlaces(
    ({ cities, hasLoadError, markers }) => !cities || (hasLoadError && markers.length === 0),
  );
  return arePlacesMissing ? (
    <ListRow
      icon="cloud-off"
      title={t('No places on your phone yet')}
      subtitle={t('Connect once to get them. After that, planning works offline.')}
    />
  ) : (
    <ListRow
      icon="travel-explore"
      title={t('Nothing within reach')}
      subtitle={t('Try more time, a bike or other kinds of place.')}
    />
  );
}

/** `plan` is from useOutingPlanner. */
export function OutingPreview({ plan }) {
  return (
    <View style={styles.preview}>
      <PlanMap plan={plan} />
      <View aria-live="polite" style={styles.summary}>
        {plan.stops.length > 0 ? <PlanEstimate plan={plan} /> : <NoStopsMessage />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.hair },
  map: { aspectRatio: 4 / 3 },
  // The same height with and without stops, so that the options below do not move.
  summary: { minHeight: 74, gap: space.tight },
});
