import { StyleSheet } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { FormField } from '../../ui/FormField.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { ScanQrButton } from '../../ui/ScanQrButton.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { fonts } from '../../ui/theme.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { FriendCodePanel } from '../components/FriendCodePanel.js';
import { friendCodeForm, friendCodeText } from '../friendCodeText.js';
import { getAlwaysSharedText } from '../sharingText.js';

const getSuccessTextByRelationType = () => ({
  sent: t('Request sent.'),
  friend: t('They had asked you too, so you’re now friends.'),
});

export function AddFriendScreen({ navigation }) {
  const { uiEvents } = useServices();
  const { mutateAsync } = useFunctionMutation('sendFriendRequest');

  function handleSuccess({ relationType }) {
    uiEvents.showToast(getSuccessTextByRelationType()[relationType], 'success');
    navigation.popTo('Friends');
  }

  const form = useSchemaForm({
    schema: friendCodeForm,
    defaultValues: { code: '' },
    onSubmit: (values) => mutateAsync(values, { onSuccess: handleSuccess }),
  });

  function handleScan(text) {
    const { success, data: friendCode } = friendCodeText.safeParse(text);
    if (!success) {
      form.setError('root', { message: 'friend-qr-format' });
      return;
    }
    form.setValue('code', spacedCode(friendCode));
    form.submitForm();
  }

  return (
    <Screen title={t('Add a friend')}>
      <OfflineNotice
        text={t(
          'You’re offline. Sending a request needs a connection, but a friend can still scan your code.',
        )}
      />
      <Card>
        <FormField
          control={form.control}
          name="code"
          label={t('Friend’s code')}
          hint={t('Type it, or paste their message.')}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
          style={styles.codeInput}
        />
        <Notice tone="danger" text={form.submitError} />
        <Button title={t('Send request')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        <ScanQrButton
          instruction={t('Point the camera at the code on your friend’s phone.')}
          disabled={form.isSubmitting}
          onScan={handleScan}
        />
        <Text variant="caption" color="muted">
          {`${t('Your request shows your name.')} ${getAlwaysSharedText()}`}
        </Text>
      </Card>
      <Card title={t('Or give them yours')}>
        <FriendCodePanel />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontFamily: fonts.bold, fontSize: 20, letterSpacing: 2 },
});
