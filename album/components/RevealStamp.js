import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useDrivers } from '../../services/hooks/context.js';
import { Stamp } from '../../ui/stamp/Stamp.js';
import { colors, space } from '../../ui/theme.js';

const STAMP_WIDTH = 156;
// No ray points at a corner of the stamp, which would cover it.
const RAY_ANGLES_DEG = [0, 90, 180, 270].flatMap((angle) => [angle - 26, angle - 4, angle + 18]);
const RAY_END_RADIUS = 104;

function Ray({ angleDeg, burstProgress }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burstProgress.get(), [0, 0.3, 1], [0, 1, 0.8]),
    transform: [
      { rotate: `${angleDeg}deg` },
      { translateY: -interpolate(burstProgress.get(), [0, 1], [60, RAY_END_RADIUS]) },
    ],
  }));
  return <Animated.View style={[styles.ray, animatedStyle]} />;
}

/** Springs `children` in, with a burst of rays and a haptic. Honours reduced motion. */
function Celebration({ children }) {
  const { haptics } = useDrivers();
  const entryProgress = useSharedValue(0);
  const burstProgress = useSharedValue(0);

  useEffect(() => {
    haptics.playFeedback('success');
    entryProgress.set(withDelay(100, withSpring(1, { dampingRatio: 0.5, duration: 700 })));
    burstProgress.set(
      withDelay(250, withTiming(1, { duration: 800, easing: Easing.out(Easing.cubic) })),
    );
  }, [haptics, entryProgress, burstProgress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, entryProgress.get() * 2),
    transform: [
      { scale: interpolate(entryProgress.get(), [0, 1], [1.5, 1]) },
      { rotate: `${interpolate(entryProgress.get(), [0, 1], [12, -4])}deg` },
    ],
  }));

  return (
    <View testID="celebration" style={styles.celebration}>
      {RAY_ANGLES_DEG.map((angleDeg) => (
        <Ray key={angleDeg} angleDeg={angleDeg} burstProgress={burstProgress} />
      ))}
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}

/** The stamp of a new discovery. A quiet place gets no motion and no haptic. */
export function RevealStamp({ entry: { placeId, category }, stamp, isQuiet }) {
  const stampElement = (
    <Stamp
      width={STAMP_WIDTH}
      placeId={placeId}
      category={category}
      stamp={stamp}
      isQuiet={isQuiet}
    />
  );
  return (
    <View aria-hidden style={styles.stage}>
      {isQuiet ? stampElement : <Celebration>{stampElement}</Celebration>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: 224, marginTop: space.tight, alignItems: 'center', justifyContent: 'center' },
  celebration: { alignItems: 'center', justifyContent: 'center' },
  ray: {
    position: 'absolute',
    width: 4,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.points,
  },
});
