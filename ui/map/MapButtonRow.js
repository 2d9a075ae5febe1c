import { StyleSheet } from 'react-native';

import { Row } from '../Row.js';
import { space } from '../theme.js';
import { useIsOverlayCompact } from './MapOverlay.js';

/** Lays out the `buttons` of a MapOverlay in one row, clear of the map's data credit. */
export function MapButtonRow({ children }) {
  const isCompact = useIsOverlayCompact();
  return (
    <Row gap={space.tight} style={[styles.row, isCompact && styles.compactRow]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.gap, pointerEvents: 'box-none' },
  compactRow: { alignSelf: 'stretch', justifyContent: 'flex-end', marginBottom: space.wide },
});
