import { Keyboard } from 'react-native';

import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { FormField } from '../../ui/FormField.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { passwordForm } from '../signInForms.js';
import { ProviderButtons } from './ProviderButtons.js';

// Apple is first because its token can be revoked only with a new authorization code.
const PROVIDER_PRIORITY = ['apple.com', 'google.com', 'password'];

function PasswordForm({ isFinalStep, onReauthenticated }) {
  const { auth } = useDrivers();

  async function submitPassword({ password }) {
    await auth.reauthenticateWithPassword(password);
    Keyboard.dismiss();
    onReauthenticated({});
  }
  const form = useSchemaForm({
    schema: passwordForm,
    defaultValues: { password: '' },
    onSubmit: submitPassword,
  });

  return (
    <>
      <FormField
        control={form.control}
        name="password"
        label={t('Password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Notice tone="danger" text={form.submitError} />
      <Button
        title={isFinalStep ? t('Delete for good') : t('Continue')}
        variant={isFinalStep ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

/**
 * Signs `user` in again, then calls `onReauthenticated({ appleAuthorizationCode? })`. Pass
 * `isFinalStep` when the deletion follows with no further confirmation.
 */
export function ReauthenticationCard({ user, isFinalStep, onReauthenticated }) {
  const { auth, socialAuth } = useDrivers();
  const availableIds = [...socialAuth.providerIds, 'password'];
  const providerId = PROVIDER_PRIORITY.find(
    (id) => user.providerIds.includes(id) && availableIds.includes(id),
  );

  async function submitCredential(credential) {
    await auth.reauthenticateWithProvider(credential);
    onReauthenticated({ appleAuthorizationCode: credential.authorizationCode });
  }

  if (!providerId) {
    return (
      <Notice
        tone="caution"
        text={t(
          'The way you signed in isn’t available on this phone. Sign out, set a password with “Forgot your password?”, and come back.',
        )}
      />
    );
  }
  return (
    <Card title={t('Confirm it’s you')}>
      {user.email ? <Text color="muted">{user.email}</Text> : null}
      {providerId === 'password' ? (
        <PasswordForm isFinalStep={isFinalStep} onReauthenticated={onReauthenticated} />
      ) : (
        <ProviderButtons providerIds={[providerId]} onCredential={submitCredential} />
      )}
    </Card>
  );
}
