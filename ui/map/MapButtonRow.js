import { StyleSheet } from 'react-native';

import { Row } from '../Row.js';
import { space } from '../theme.js';
import { useHasLargeText } from '../useHasLargeText.js';

/** Lays out the `buttons` of a MapOverlay in one row, clear of the map's data credit. */
export function MapButtonRow({ children }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap={space.tight} style={[styles.row, hasLargeText && styles.largeTextRow]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.gap, pointerEvents: 'box-none' },
  largeTextRow: { alignSelf: 'stretch', justifyContent: 'flex-end', marginBottom: space.wide },
});
