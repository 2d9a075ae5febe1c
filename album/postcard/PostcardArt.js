import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { seededRandom } from '../../planner/random.js';
import { Icon } from '../../ui/Icon.js';
import { Stamp } from '../../ui/stamp/Stamp.js';
import { radius, stampPaper } from '../../ui/theme.js';

export const MAX_STAMP_COUNT = 6;
// By the number of stamps, as a share of the postcard's width.
const STAMP_WIDTHS = [0, 0.52, 0.39, 0.28, 0.27, 0.27, 0.27];
const STAMP_ANGLES_DEG = [-4, 3, -2, 3, -3, 4];
const PATTERN_SIZE = 12;
const PATTERN_OPACITIES = [0.06, 0.14, 0.3];

/** One path of hexagons for each opacity. The pattern is fixed, and is not anyone's ground. */
function buildPatternPaths() {
  const random = seededRandom(3);
  const paths = PATTERN_OPACITIES.map(() => '');
  for (let row = 0; row <= PATTERN_SIZE + 2; row++) {
    for (let column = 0; column <= PATTERN_SIZE; column++) {
      const top = `${column + (row % 2) / 2} ${row * 0.866 - 0.52}`;
      paths[Math.floor(random() ** 2 * paths.length)] +=
        `M${top}l0.45 0.26v0.52l-0.45 0.26l-0.45 -0.26v-0.52z`;
    }
  }
  return paths;
}

function Pattern({ width, ink }) {
  return (
    <Svg
      width={width}
      height={width}
      viewBox={`0 0 ${PATTERN_SIZE} ${PATTERN_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      {buildPatternPaths().map((path, index) => (
        <Path key={index} d={path} fill={ink.line} opacity={PATTERN_OPACITIES[index] / 2} />
      ))}
    </Svg>
  );
}

/** The picture of a postcard: `photoUri`, or else `stamps` (props of Stamp), or else `icon`. */
export function PostcardArt({ width, ink, photoUri, stamps, icon }) {
  const stampWidth = Math.round(width * STAMP_WIDTHS[stamps.length]);
  const spacing = { gap: width * 0.03, paddingHorizontal: stamps.length === 4 ? width * 0.1 : 0 };
  if (photoUri) return <Image source={{ uri: photoUri }} fadeDuration={0} style={styles.art} />;

  return (
    <View style={[styles.art, styles.stamps, spacing, { backgroundColor: ink.water }]}>
      <Pattern width={width} ink={ink} />
      {stamps.map((stamp, index) => (
        <View
          key={stamp.placeId}
          style={{ transform: [{ rotate: `${STAMP_ANGLES_DEG[index]}deg` }] }}
        >
          <Stamp width={stampWidth} {...stamp} />
        </View>
      ))}
      {stamps.length === 0 && (
        <View style={[styles.icon, { padding: width * 0.07 }]}>
          <Icon name={icon} size={width * 0.24} color={ink.ground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flex: 1, overflow: 'hidden' },
  stamps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  icon: { borderRadius: radius.round, backgroundColor: stampPaper.sheet },
});
