import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../ui/theme.js';

/** A ring around `children`, filled clockwise from the top. `fraction` is from 0 to 1. */
export function ProgressRing({ fraction, size, strokeWidth, color, children, ...viewProps }) {
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = { cx: center, cy: center, r: ringRadius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]} {...viewProps}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.raised} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
