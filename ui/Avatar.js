import { StyleSheet, View } from 'react-native';

import { Text } from './Text.js';
import { categories, radius, tint } from './theme.js';

const PALETTE = Object.values(categories).map(({ color }) => color);

function getColor(displayName) {
  const codePointSum = [...displayName].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return PALETTE[codePointSum % PALETTE.length];
}

/** The first letter or digit of `displayName` on a circle whose colour derives from the name. */
export function Avatar({ displayName, size = 40 }) {
  const color = getColor(displayName);
  const initial = displayName.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tint(color) }]}
    >
      <Text
        variant="section"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
