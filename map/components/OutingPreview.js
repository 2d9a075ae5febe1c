import { useMemo } from 'react';

import { streetM } from '../../functions/game/outing/estimate.js';
import { useDrivers, useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { formatCount, formatNumber } from '../../ui/format.js';
import { IconButton } from '../../ui/IconButton.js';
import { DashedLine } from '../../ui/map/DashedLine.js';
import { pins } from '../../ui/map/markerImages.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { StopsLayer } from '../../ui/map/StopsLayer.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { ReturnRow, StopRow } from '../../ui/StopRow.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';

const MAP_HEIGHT = 300;

function PlanMap({ plan: { start, stops, end } }) {
  const { Marker } = useDrivers().map;
  const positions = useMemo(
    () => (end ? [start, ...stops, end] : [start, ...stops]),
    [start, stops, end],
  );
  return (
    <MiniMap
      positions={positions}
      label={`Map of ${formatCount(stops.length, 'stop')}`}
      height={MAP_HEIGHT}
    >
      <DashedLine positions={positions} />
      <StopsLayer stops={stops} />
      <Marker position={start} image={pins.start} label="Your start" zIndex={6} />
    </MiniMap>
  );
}

function StopList({ plan: { start, stops, end }, onRemoveStop }) {
  const units = useUnits();
  const formatLeg = (from, to) => `About ${units.formatDistance(streetM(from, to))}`;

  return (
    <Card isList title={formatCount(stops.length, 'mystery stop')}>
      {stops.map((place, index) => {
        const legText = formatLeg(stops[index - 1] ?? start, place);
        return (
          <StopRow
            key={place.id}
            stopNumber={index + 1}
            place={place}
            subtitle={place.hasStory ? `${legText} · has a story` : legText}
            trailing={
              stops.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  label={`Drop stop ${index + 1}`}
                  color={colors.muted}
                  onPress={() => onRemoveStop(place.id)}
                />
              )
            }
          />
        );
      })}
      {end && <ReturnRow subtitle={formatLeg(stops.at(-1), end)} />}
    </Card>
  );
}

/** `plan` is from useOutingPlanner and has at least one stop. */
export function OutingPreview({ plan, onRemoveStop }) {
  const units = useUnits();
  return (
    <>
      <StatRow>
        <Stat
          label="Length"
          value={units.convertDistance(plan.metres).toFixed(1)}
          unit={units.symbol}
        />
        <Stat label="Time" value={plan.minutes} unit="min" />
        <Stat label="Points" value={formatNumber(plan.points)} color="points" />
      </StatRow>
      <PlanMap plan={plan} />
      <Text variant="caption" color="muted">
        The dashes show the order of the stops, not a street route. The estimates allow for streets
        being longer.
      </Text>
      <StopList plan={plan} onRemoveStop={onRemoveStop} />
    </>
  );
}
