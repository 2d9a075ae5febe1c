import { StyleSheet, View } from 'react-native';

import { Text } from './Text.js';
import { colors, radius, space } from './theme.js';
import { Touchable } from './Touchable.js';

/** A bordered card. With `onPress` it is a button. `isList` tightens it around ListRow children. */
export function Card({ title, isList, onPress, style, children, ...props }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.card, isList && styles.list, style]} {...props}>
      {title ? (
        <Text role="heading" aria-level={2} variant="section" style={isList && styles.listTitle}>
          {title}
        </Text>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: space.pad,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: space.tight },
  listTitle: { paddingTop: space.tight, paddingBottom: space.hair },
});
