import { formatError } from '../i18n/format.js';
import { Dialog } from './Dialog.js';
import { colors } from './theme.js';

/** A Dialog that confirms a destructive `mutation`, and shows its progress and its error. */
export function DestructiveDialog({
  icon = 'delete-outline',
  confirmTitle,
  mutation,
  onConfirm = () => mutation.mutate(),
  ...dialogProps
}) {
  return (
    <Dialog
      icon={icon}
      iconColor={colors.dangerText}
      errorText={formatError(mutation.error)}
      actions={[
        {
          title: confirmTitle,
          variant: 'danger',
          isLoading: mutation.isPending,
          onPress: onConfirm,
        },
      ]}
      {...dialogProps}
    />
  );
}
