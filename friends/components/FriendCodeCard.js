import { StyleSheet, View } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import { t } from '../../i18n/index.js';
import { useProfile } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { IconTile } from '../../ui/IconTile.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { useSheet } from '../../ui/useSheet.js';
import { FriendCodePanel } from './FriendCodePanel.js';

/** A one-line card that opens the user's full-size code in a sheet. */
export function FriendCodeCard() {
  const { friendCode } = useProfile();
  const [isSheetOpen, openSheet, closeSheet] = useSheet();

  return (
    <>
      <Card onPress={() => openSheet()} style={styles.card}>
        <IconTile icon="qr-code-2" />
        <View style={styles.texts}>
          <Text variant="caption" color="muted">
            {t('Your code and QR')}
          </Text>
          <Text variant="section">{spacedCode(friendCode)}</Text>
        </View>
        <Icon name="chevron-right" color={colors.muted} />
      </Card>
      {isSheetOpen && (
        <Sheet
          title={t('Your code')}
          subtitle={t('A friend can scan it or type it.')}
          onDismiss={closeSheet}
        >
          <FriendCodePanel />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.gap },
  texts: { flex: 1 },
});
