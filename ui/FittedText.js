import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getFittingFontSize } from './fitText.js';
import { Text, useMaxFontScale } from './Text.js';
import { type } from './theme.js';

const MIN_FONT_SIZE = 13;

/** A full-width Text for a title. It shrinks until its longest word fits on one line. */
export function FittedText({ variant, style, children, ...props }) {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, useMaxFontScale(variant));
  const { fontSize, lineHeight } = type[variant];
  const fittingSize =
    width > 0 && typeof children === 'string' ? getFittingFontSize(children, width) : Infinity;
  const scale = Math.min(1, Math.max(MIN_FONT_SIZE, fittingSize) / (fontSize * fontScale));

  return (
    <Text
      variant={variant}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.text, style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
      {...props}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { width: '100%' },
});
