import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile.js';
import { ProgressBar } from './ProgressBar.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { space } from './theme.js';

/** A `title` over a progress bar, with `detail` and `figure` at its two ends. */
export function ProgressRow({ icon, color, title, fraction, detail, figure }) {
  return (
    <Row style={styles.row}>
      {icon && <IconTile icon={icon} color={color} />}
      <View style={styles.content}>
        <Text variant="strong">{title}</Text>
        <ProgressBar label={title} fraction={fraction} color={color} />
        <Row isSpread isWrapping gap={space.hair}>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
          <Text variant="label" style={{ color }}>
            {figure}
          </Text>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  content: { flex: 1, gap: space.hair },
});
