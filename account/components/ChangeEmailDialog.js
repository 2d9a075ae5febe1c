import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { Dialog } from '../../ui/Dialog.js';
import { FormField } from '../../ui/FormField.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { createEmailChangeForm } from '../signInForms.js';

export function ChangeEmailDialog({ currentEmail, onDismiss }) {
  const { credentials } = useServices().session;
  const title = t('Change e-mail address');
  const { mutate, isPending, error } = useDialogMutation({
    mutationKey: ['change-email'],
    mutationFn: credentials.requestEmailChange,
    title,
    onDone: onDismiss,
  });
  const form = useSchemaForm({
    schema: createEmailChangeForm(currentEmail),
    defaultValues: { newEmail: '', password: '' },
    onSubmit: mutate,
  });

  return (
    <Dialog
      title={title}
      errorText={formatError(error)}
      actions={[{ title: t('Send the link'), isLoading: isPending, onPress: form.submitForm }]}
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
