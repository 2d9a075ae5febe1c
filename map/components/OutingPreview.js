import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../i18n/format.js';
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
        label={`Map of ${formatCount(stops.length, 'stop')}`}
        height="100%"
      >
        <DashedLine positions={positions} />
        <StopsLayer stops={stops} />
        <Marker position={start} image={pins.start} label="Your start" zIndex={6} />
      </MiniMap>
    </View>
  );
}

function PlanEstimate({ plan }) {
  const units = useUnits();
  return (
    <>
      <Text variant="caption" color="muted">
        Dashes show the order, not a street route.
      </Text>
      <StatRow>
        <Stat
          label="Distance"
          value={units.convertDistance(plan.metres).toFixed(1)}
          unit={units.symbol}
        />
        <Stat label="Time" value={plan.minutes} unit="min" />
        <Stat label="Points" value={formatNumber(plan.points)} color="points" />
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
      title="No places on your phone yet"
      subtitle="Connect once to get them. After that, planning works offline."
    />
  ) : (
    <ListRow
      icon="travel-explore"
      title="Nothing within reach"
      subtitle="Try more time, a bike or other kinds of place."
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
