import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';

/** Names the lines and gap markers of a route from useDecodedRoute, if it has several kinds. */
export function RouteLegend({ decodedRoute }) {
  const groups = [...decodedRoute.groups, ...decodedRoute.gapGroups];
  if (groups.length < 2) return null;

  return (
    <Row isWrapping gap={0} style={styles.legend}>
      {groups.map(({ verdict, title, color, isGap }) => (
        <Row key={verdict} gap={6} style={styles.item}>
          {isGap ? (
            <Icon name="pause-circle-filled" size={14} color={color} />
          ) : (
            <View style={[styles.swatch, { backgroundColor: color }]} />
          )}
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
