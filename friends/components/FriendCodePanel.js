import { StyleSheet, View } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import { t } from '../../i18n/index.js';
import { useProfile, useServices } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { QrCode } from '../../ui/QrCode.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { formatInvitation, formatQrText } from '../friendCodeText.js';

/** The user's friend code as a QR code and as text, with Copy and Share. */
export function FriendCodePanel() {
  const { friendCode } = useProfile();
  const { drivers, uiEvents } = useServices();

  function copyCode() {
    drivers.sharing
      .copyText(friendCode)
      .then(() => uiEvents.showToast(t('Code copied.'), 'success'))
      .catch(() => uiEvents.showToast(t('Your code couldn’t be copied.'), 'danger'));
  }

  function shareCode() {
    drivers.sharing
      .shareText(formatInvitation(friendCode))
      .catch(() => uiEvents.showToast(t('Sharing didn’t open. Copy your code instead.'), 'danger'));
  }

  return (
    <View style={styles.panel}>
      <QrCode value={formatQrText(friendCode)} label={t('Your friend code as a QR code')} />
      <Text variant="figure" isCentered aria-label={[...friendCode].join(' ')} style={styles.code}>
        {spacedCode(friendCode)}
      </Text>
      <ButtonRow>
        <Button title={t('Copy')} icon="content-copy" variant="secondary" onPress={copyCode} />
        <Button title={t('Share')} icon="share" variant="secondary" onPress={shareCode} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.gap },
  code: { letterSpacing: 2 },
});
