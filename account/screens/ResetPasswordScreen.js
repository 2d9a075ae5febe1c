import { useState } from 'react';

import { getLanguage, t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { FormField } from '../../ui/FormField.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { resetForm } from '../signInForms.js';

export function ResetPasswordScreen({ navigation, route }) {
  const { auth } = useDrivers();
  const [recipient, setRecipient] = useState(null);

  async function sendResetLink({ email }) {
    await auth.sendPasswordReset(email, getLanguage());
    setRecipient(email);
  }
  const form = useSchemaForm({
    schema: resetForm,
    defaultValues: { email: route.params.email },
    onSubmit: sendResetLink,
  });

  return (
    <Screen title={t('Reset password')}>
      {recipient ? (
        <EmptyState
          icon="mark-email-read"
          title={t('Check your inbox')}
          text={t('If {recipient} has an account, a link to choose a new password is on its way.', {
            recipient,
          })}
          actionTitle={t('Back to sign in')}
          onAction={navigation.goBack}
        />
      ) : (
        <Card>
          <Text color="muted">{t('We’ll e-mail you a link to choose a new password.')}</Text>
          <FormField
            control={form.control}
            name="email"
            label={t('E-mail')}
            inputMode="email"
            autoComplete="email"
            enterKeyHint="send"
            onSubmitEditing={form.submitForm}
          />
          <Notice tone="danger" text={form.submitError} />
          <Button
            title={t('Send the link')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Card>
      )}
    </Screen>
  );
}
