import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { Dialog } from '../../ui/Dialog.js';
import { FormField } from '../../ui/FormField.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { passwordChangeForm } from '../signInForms.js';

export function ChangePasswordDialog({ onDismiss }) {
  const { session, uiEvents } = useServices();

  async function savePassword(values) {
    await session.credentials.changePassword(values);
    uiEvents.showToast(t('Your password is changed.'), 'success');
    onDismiss();
  }
  const form = useSchemaForm({
    schema: passwordChangeForm,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: savePassword,
  });

  return (
    <Dialog
      title={t('Change password')}
      text={t('Your other phones will be signed out.')}
      errorText={form.submitError}
      actions={[{ title: t('Save'), isLoading: form.isSubmitting, onPress: form.submitForm }]}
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
