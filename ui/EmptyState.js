import { StyleSheet, View } from 'react-native';

import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { space } from './theme.js';

export function EmptyState({ icon, iconColor, title, text, actionTitle, onAction }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={iconColor} size={72} />
      <Text role="heading" aria-level={2} variant="section" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {text}
      </Text>
      {onAction && <Button title={actionTitle} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.wide,
  },
  action: { marginTop: space.hair, paddingHorizontal: space.wide },
});
