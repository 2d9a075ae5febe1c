import { StyleSheet } from 'react-native';

import { Row } from '../Row.js';
import { space } from '../theme.js';

/** Lays out the `buttons` of a MapOverlay in one row, clear of the map's data credit. */
export function MapButtonRow({ children }) {
  return (
    <Row gap={space.tight} style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.gap, pointerEvents: 'box-none' },
});
