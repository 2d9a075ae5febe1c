import { nameForm } from '../../functions/game/inputs/profile.js';
import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useAccount, useProfile } from '../../services/hooks/context.js';
import { useFunctionCall } from '../../services/hooks/serverData.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { Dialog } from '../../ui/Dialog.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { DisplayNameField } from './DisplayNameField.js';

export function DisplayNameDialog({ onDismiss }) {
  const { profile } = useAccount();
  const savedName = useProfile().displayName;
  const title = t('Change your name');
  const { mutate, isPending, error } = useDialogMutation({
    mutationKey: ['change-name'],
    mutationFn: useFunctionCall('updateDisplayName'),
    title,
    onSuccess: ({ displayName }) => profile.patchDocument({ displayName }),
    onDone: onDismiss,
  });
  const form = useSchemaForm({
    schema: nameForm,
    defaultValues: { displayName: savedName },
    onSubmit: mutate,
  });

  return (
    <Dialog
      title={title}
      errorText={formatError(error)}
      actions={[{ title: t('Save'), isLoading: isPending, onPress: form.submitForm }]}
      onDismiss={onDismiss}
    >
      <DisplayNameField form={form} autoFocus />
    </Dialog>
  );
}
