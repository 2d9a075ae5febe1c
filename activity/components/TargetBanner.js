import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { CategoryIcon } from '../../ui/IconTile.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { categories, space } from '../../ui/theme.js';
import { formatCompassPoint } from '../../ui/units.js';

export function TargetBanner() {
  const units = useUnits();
  const target = useStore(useAccount().guide.store, (state) => state.target);

  return (
    <Card style={styles.banner}>
      {target ? (
        <Row>
          <CategoryIcon category={target.place.category} />
          <View style={styles.texts}>
            <Text variant="figure">{units.formatDistance(target.distanceM)}</Text>
            <Text variant="caption" color="muted">
              Next: {categories[target.place.category].label.toLowerCase()} to the{' '}
              {formatCompassPoint(target.bearingDeg)}
            </Text>
          </View>
        </Row>
      ) : (
        <Text color="muted">No undiscovered places nearby.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.pad, padding: space.gap },
  texts: { flex: 1 },
});
