import { Dimensions } from 'react-native';

import { getMaxFontScale } from '../../ui/Text.js';
import { type } from '../../ui/theme.js';
import { subscribeToKey } from '../localStore.js';

function buildCssRule(variant, fontScale) {
  const { fontSize, lineHeight } = type[variant];
  const scale = Math.min(fontScale, getMaxFontScale(variant));
  return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
}

/**
 * Applies the simulated phone's `fontScale`, which react-native-web fixes at 1. It enlarges the
 * theme's text variants only, and ignores a Text's own size or `maxFontSizeMultiplier`.
 */
export function simulateFontScale(device) {
  const styleElement = document.head.appendChild(document.createElement('style'));

  function applyFontScale(fontScale) {
    if (Dimensions.get('window').fontScale === fontScale) return;
    styleElement.textContent = Object.keys(type)
      .map((name) => buildCssRule(name, fontScale))
      .join('\n');
    visualViewport.dispatchEvent(new Event('resize'));
  }

  // Registered before any component's listener, so that each receives the changed value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = device.getState().fontScale;
  });
  subscribeToKey(device, 'fontScale', applyFontScale);
  applyFontScale(device.getState().fontScale);
}
