import { StyleSheet, View } from 'react-native';

import { formatDecimal, formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useDrivers, usePlaces, useUnits } from '../../services/hooks/context.js';
import { useOpenWindow } from '../../services/hooks/useOpenWindow.js';
import { ListRow } from '../../ui/ListRow.js';
import { GroundLayer } from '../../ui/map/GroundLayer.js';
import { pins } from '../../ui/map/markerImages.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { StopsLayer } from '../../ui/map/StopsLayer.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { isNewGroundPlan, selectArePlacesMissing } from '../hooks/useOutingPlanner.js';
import { useRemainingGoalM } from '../hooks/useRemainingGoalM.js';

function PlanMap({ plan }) {
  const { start, stops, end } = plan;
  const { Marker } = useDrivers().map;
  const positions = end ? [start, ...stops, end] : [start, ...stops];
  return (
    <View style={styles.map}>
      <MiniMap
        positions={positions}
        label={t('Map of {count, plural, one {# stop} other {# stops}}', { count: stops.length })}
        height="100%"
      >
        {isNewGroundPlan(plan) && <GroundLayer />}
        <StopsLayer start={start} stops={stops} end={end} />
        {end?.name && <Marker position={end} image={pins.finish} label={end.name} zIndex={6} />}
        <Marker position={start} image={pins.start} label={t('Your start')} zIndex={6} />
      </MiniMap>
    </View>
  );
}

/** Rounds to the nearest tenth, unless that would reach a goal that `metres` misses. */
function roundPlanDistance(metres, remainingGoalM, units) {
  const distance = Math.round(units.convertDistance(metres) * 10) / 10;
  const isOverstated = metres < remainingGoalM && distance >= units.convertDistance(remainingGoalM);
  return isOverstated ? units.roundLongDistance(metres, 1) : distance;
}

function PlanEstimate({ plan }) {
  const units = useUnits();
  const distance = roundPlanDistance(plan.metres, useRemainingGoalM(), units);
  // The window may close on the way, so the plan's points are a minimum.
  const pointsSuffix = useOpenWindow() ? '+' : '';
  return (
    <>
      <Text variant="caption" color="muted">
        {plan.isRough
          ? t(
              'A rough estimate, as we don’t know the paths here. Dashes show the order, not a street route.',
            )
          : t('Dashes show the order, not a street route.')}
      </Text>
      <StatRow>
        <Stat label={t('Distance')} value={formatDecimal(distance, 1)} unit={units.symbol} />
        <Stat label={t('Time')} value={plan.minutes} unit={t('min')} />
        <Stat label={t('Points')} value={formatNumber(plan.points) + pointsSuffix} color="points" />
      </StatRow>
    </>
  );
}

function NoStopsMessage({ isSaved }) {
  const arePlacesMissing = usePlaces(selectArePlacesMissing);
  if (isSaved && !arePlacesMissing) {
    return (
      <ListRow
        icon="bookmark"
        title={t('No stops left')}
        subtitle={t('You’ve found them all, or their map isn’t on your phone.')}
      />
    );
  }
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
export function OutingPreview({ plan, isSaved }) {
  return (
    <View style={styles.preview}>
      <PlanMap plan={plan} />
      <View aria-live="polite" style={styles.summary}>
        {plan.stops.length > 0 || plan.end?.name ? (
          <PlanEstimate plan={plan} />
        ) : (
          <NoStopsMessage isSaved={isSaved} />
        )}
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
