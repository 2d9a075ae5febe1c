import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { Dialog } from '../../ui/Dialog.js';
import { FormField } from '../../ui/FormField.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { createEmailChangeForm } from '../signInForms.js';

export function ChangeEmailDialog({ currentEmail, onDismiss }) {
  const { credentials } = useServices().session;

  async function sendLink(values) {
    await credentials.requestEmailChange(values);
    onDismiss();
  }
  const form = useSchemaForm({
    schema: createEmailChangeForm(currentEmail),
    defaultValues: { newEmail: '', password: '' },
    onSubmit: sendLink,
  });

  return (
    <Dialog
      title={t('Change e-mail address')}
      errorText={form.submitError}
      actions={[
        { title: t('Send the link'), isLoading: form.isSubmitting, onPress: form.submitForm },
      ]}
      onDismiss={onDismiss}
    >
      <FormField
        control={form.control}
        name="newEmail"
        label={t('New e-mail address')}
        hint={t('We’ll send a link there to confirm it.')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('Current password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
}
