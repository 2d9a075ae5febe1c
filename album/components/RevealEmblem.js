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

import { Icon } from '../../ui/Icon.js';
import { categories, colors, space, tint } from '../../ui/theme.js';

const EMBLEM_SIZE = 104;
const HALO_SIZE = 144;
const RAY_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

function Ray({ angleDeg, burstProgress }) {
  const endRadius = angleDeg % 60 === 0 ? 94 : 86;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(burstProgress.get(), [0, 0.3, 1], [0, 1, 0.7]),
    transform: [
      { rotate: `${angleDeg}deg` },
      { translateY: -interpolate(burstProgress.get(), [0, 1], [40, endRadius]) },
    ],
  }));
  return <Animated.View style={[styles.ray, animatedStyle]} />;
}

/** The category icon turning from grey to colour inside a burst of rays. Honours reduced motion. */
export function RevealEmblem({ category }) {
  const { icon, color } = categories[category];
  const scale = useSharedValue(0.5);
  const burstProgress = useSharedValue(0);

  useEffect(() => {
    scale.set(withDelay(150, withSpring(1, { dampingRatio: 0.45, duration: 700 })));
    burstProgress.set(
      withDelay(200, withTiming(1, { duration: 800, easing: Easing.out(Easing.cubic) })),
    );
  }, [scale, burstProgress]);

  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: burstProgress.get() }));
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: burstProgress.get() }] }));

  return (
    <View aria-hidden style={styles.stage}>
      <Animated.View style={[styles.halo, haloStyle]} />
      {RAY_ANGLES_DEG.map((angleDeg) => (
        <Ray key={angleDeg} angleDeg={angleDeg} burstProgress={burstProgress} />
      ))}
      <Animated.View style={[styles.emblem, scaleStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, fadeInStyle]} />
        <Icon name={icon} size={56} color={colors.ink} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: 210, marginTop: space.gap, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    backgroundColor: tint(colors.points),
  },
  ray: {
    position: 'absolute',
    width: 4,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.points,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: EMBLEM_SIZE / 2,
    backgroundColor: colors.undiscovered,
  },
});
