import { nameForm } from '../../functions/game/inputs/profile.js';
import { t } from '../../i18n/index.js';
import { useAccount, useProfile } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Dialog } from '../../ui/Dialog.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { DisplayNameField } from './DisplayNameField.js';

export function DisplayNameDialog({ onDismiss }) {
  const { profile } = useAccount();
  const savedName = useProfile().displayName;
  const nameUpdate = useFunctionMutation('updateDisplayName');

  async function saveName(values) {
    const { displayName } = await nameUpdate.mutateAsync(values);
    profile.patchDocument({ displayName });
    onDismiss();
  }
  const form = useSchemaForm({
    schema: nameForm,
    defaultValues: { displayName: savedName },
    onSubmit: saveName,
  });

  return (
    <Dialog
      title={t('Change your name')}
      errorText={form.submitError}
      actions={[{ title: t('Save'), isLoading: form.isSubmitting, onPress: form.submitForm }]}
      onDismiss={onDismiss}
    >
      <DisplayNameField form={form} autoFocus />
    </Dialog>
  );
}
