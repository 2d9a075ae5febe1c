import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { Dialog } from '../../ui/Dialog.js';
import { FormField } from '../../ui/FormField.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { passwordChangeForm } from '../signInForms.js';

export function ChangePasswordDialog({ onDismiss }) {
  const { session, uiEvents } = useServices();
  const title = t('Change password');
  const { mutate, isPending, error } = useDialogMutation({
    mutationKey: ['change-password'],
    mutationFn: session.credentials.changePassword,
    title,
    onSuccess: () => uiEvents.showToast(t('Your password is changed.'), 'success'),
    onDone: onDismiss,
  });
  const form = useSchemaForm({
    schema: passwordChangeForm,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: mutate,
  });

  return (
    <Dialog
      title={title}
      text={t('Your other phones will be signed out.')}
      errorText={formatError(error)}
      actions={[{ title: t('Save'), isLoading: isPending, onPress: form.submitForm }]}
      onDismiss={onDismiss}
    >
      <FormField
        control={form.control}
        name="password"
        label={t('Current password')}
        isPassword
        autoFocus
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label={t('New password')}
        hint={t('At least 8 characters.')}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
}
