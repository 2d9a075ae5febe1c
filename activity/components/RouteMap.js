import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { decodeLine } from '../../functions/game/lines.js';
import { useDrivers } from '../../services/hooks/context.js';
import { MAX_PLACE_MARKERS } from '../../ui/map/clusters.js';
import { pins } from '../../ui/map/markerImages.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { PlaceMarker } from '../../ui/map/PlaceMarker.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { groupByVerdict } from '../verdicts.js';

/** An activity's route, coloured by verdict, with its discoveries. */
export function RouteMap({ activity }) {
  const { Marker, Polylines } = useDrivers().map;
  const { groups, positions } = useMemo(() => {
    const stretches = activity.stretches.map((stretch) => ({
      ...stretch,
      vertices: decodeLine(stretch.line),
    }));
    return {
      groups: groupByVerdict(stretches),
      positions: stretches.flatMap(({ vertices }) => vertices),
    };
  }, [activity.stretches]);
  if (positions.length === 0) return null;

  const discoveries = activity.lines
    .filter(({ kind }) => kind === 'discovery')
    .slice(0, MAX_PLACE_MARKERS);
  return (
    <View style={styles.container}>
      <MiniMap positions={positions} label="Map of your route" height={240}>
        {groups.map(({ verdict, stretches, color, isDashed }) => (
          <Polylines
            key={verdict}
            lines={stretches.map(({ vertices }) => vertices)}
            color={color}
            width={4}
            isDashed={isDashed}
          />
        ))}
        {discoveries.map((discovery) => (
          <PlaceMarker key={discovery.placeId} place={discovery} state="found" />
        ))}
        <Marker position={positions[0]} image={pins.start} label="Start" zIndex={5} />
        <Marker position={positions.at(-1)} image={pins.finish} label="End" zIndex={6} />
      </MiniMap>
      {groups.length > 1 && (
        <Row isWrapping style={styles.legend}>
          {groups.map(({ verdict, title, color }) => (
            <Row key={verdict} gap={6}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption" color="muted">
                {title}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.tight },
  legend: { rowGap: 0, paddingHorizontal: space.hair },
  swatch: { width: 14, height: 4, borderRadius: 2 },
});
