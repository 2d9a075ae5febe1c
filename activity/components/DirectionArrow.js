import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { capitalizeText } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatBearing } from '../../i18n/units.js';
import { colors, radius } from '../../ui/theme.js';
import { useCompassHeading } from '../hooks/useCompassHeading.js';

export const ARROW_SIZE = 56;
const UP_ARROW_PATH = 'M12 21V3M5.5 9.5L12 3l6.5 6.5';
// No ease-in, because each heading update restarts the animation.
const TURN_ANIMATION = { duration: 250, easing: Easing.out(Easing.quad) };
const getRelativeDirections = () => [
  t('Ahead of you'),
  t('To your right'),
  t('Behind you'),
  t('To your left'),
];

const normalizeAngle = (angleDeg) => ((angleDeg % 360) + 360) % 360;

const formatRelativeDirection = (angleDeg) =>
  getRelativeDirections()[Math.round(angleDeg / 90) % 4];

/** Points along `bearingDeg`, relative to the compass heading. Without a compass, north is up. */
export function DirectionArrow({ bearingDeg, color }) {
  const headingDeg = useCompassHeading();
  const angleDeg = normalizeAngle(bearingDeg - (headingDeg ?? 0));
  const rotationDeg = useSharedValue(angleDeg);

  useEffect(() => {
    const shortestTurnDeg = normalizeAngle(angleDeg - rotationDeg.get() + 180) - 180;
    rotationDeg.set(withTiming(rotationDeg.get() + shortestTurnDeg, TURN_ANIMATION));
  }, [angleDeg, rotationDeg]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));
  const label =
    headingDeg === null
      ? capitalizeText(formatBearing(bearingDeg))
      : formatRelativeDirection(angleDeg);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.dial, { backgroundColor: color }]}
    >
      <Animated.View style={rotationStyle}>
        <Svg width={38} height={38} viewBox="0 0 24 24">
          <Path
            d={UP_ARROW_PATH}
            fill="none"
            stroke={colors.ink}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
