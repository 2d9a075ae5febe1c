import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, type } from './theme.js';

// Large variants scale less with the system font size, as the platforms' own text styles do.
const MAX_FONT_SCALE = { hero: 1.2, display: 1.4, figure: 1.4, title: 1.5, section: 1.7 };

export const FONT_SCALE_LIMITS = { scrolling: 2, fixed: 1.3 };

/** A value of FONT_SCALE_LIMITS. Content that cannot scroll, such as a screen's header, is `fixed`. */
export const FontScaleLimitContext = createContext(FONT_SCALE_LIMITS.scrolling);

export const getMaxFontScale = (variant) => MAX_FONT_SCALE[variant] ?? FONT_SCALE_LIMITS.scrolling;

export const useMaxFontScale = (variant) =>
  Math.min(useContext(FontScaleLimitContext), getMaxFontScale(variant));

/** `variant` is a key of `type` and `color` is a key of `colors` in ui/theme.js. */
export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      style={[type[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
