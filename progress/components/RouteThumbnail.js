import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { boundsOf, centreOf, rulerAt } from '../../functions/game/geo.js';
import { decodeLine } from '../../functions/game/lines.js';
import { simplifyLine } from '../../functions/game/simplifyLine.js';
import { Icon } from '../../ui/Icon.js';
import { colors, mapColors, modes, radius } from '../../ui/theme.js';

const SIZE = 56;
const DRAWING_SIZE = 42;
// Prevents GPS noise at a single position from being magnified into a shape.
const MIN_EXTENT_M = 150;

/** Projects `stretches` into the thumbnail, as `{ points, isCounted }` for each SVG polyline. */
function projectStretches(stretches) {
  const lines = stretches
    .filter(({ line }) => line)
    .map(({ line, verdict }) => ({ positions: decodeLine(line), verdict }));
  if (lines.length === 0) return [];

  const bounds = boundsOf(lines.flatMap(({ positions }) => positions));
  const center = centreOf(bounds);
  const { kx: metresPerLon, ky: metresPerLat } = rulerAt(center.lat);
  const widthM = (bounds.east - bounds.west) * metresPerLon;
  const heightM = (bounds.north - bounds.south) * metresPerLat;
  const metresPerPoint = Math.max(widthM, heightM, MIN_EXTENT_M) / DRAWING_SIZE;

  function projectPosition({ lat, lon }) {
    const x = SIZE / 2 + ((lon - center.lon) * metresPerLon) / metresPerPoint;
    const y = SIZE / 2 - ((lat - center.lat) * metresPerLat) / metresPerPoint;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  }

  return lines.map(({ positions, verdict }) => ({
    points: simplifyLine(positions, metresPerPoint / 2)
      .map(projectPosition)
      .join(' '),
    isCounted: verdict === 'counted',
  }));
}

/** The shape of an activity's route, or the icon of its mode when it has no positions. */
export function RouteThumbnail({ activity: { stretches, mode } }) {
  const polylines = useMemo(() => projectStretches(stretches), [stretches]);
  return (
    <View aria-hidden style={styles.frame}>
      {polylines.length === 0 ? (
        <Icon name={modes[mode].icon} size={26} color={colors.muted} />
      ) : (
        <Svg width={SIZE} height={SIZE}>
          {polylines.map(({ points, isCounted }, index) => (
            <Polyline
              key={index}
              points={points}
              fill="none"
              stroke={isCounted ? colors.link : colors.outline}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: mapColors.land,
  },
});
