import { StyleSheet, View } from 'react-native';

import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';

/** Names the colour of each verdict in `groups`, the result of groupByVerdict. */
export function RouteLegend({ groups }) {
  return (
    <Row isWrapping gap={0} style={styles.legend}>
      {groups.map(({ verdict, title, color }) => (
        <Row key={verdict} gap={6} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="muted" style={styles.title}>
            {title}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingLeft: space.hair },
  item: { maxWidth: '100%', paddingRight: space.gap },
  title: { flexShrink: 1 },
  swatch: { width: 14, height: 4, borderRadius: 2 },
});
