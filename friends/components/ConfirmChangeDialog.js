import { useServices } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Dialog } from '../../ui/Dialog.js';
import { colors } from '../../ui/theme.js';

const CHANGES = {
  remove: {
    functionName: 'removeFriend',
    icon: 'person-remove',
    actionTitle: 'Remove',
    successPrefix: 'You removed',
    text: 'You’ll leave each other’s leaderboards. They won’t be told, and either of you can ask again.',
  },
  block: {
    functionName: 'blockExplorer',
    icon: 'block',
    actionTitle: 'Block',
    successPrefix: 'You blocked',
    text: 'They’ll see nothing of yours, and their requests won’t reach you. They won’t be told. You can unblock them in Privacy.',
  },
};

/** Confirms and sends a change to `relation`. `changeType` is 'remove' or 'block'. */
export function ConfirmChangeDialog({ changeType, relation, onSuccess, onDismiss }) {
  const { functionName, icon, actionTitle, successPrefix, text } = CHANGES[changeType];
  const { profileId, displayName } = relation;
  const { uiEvents } = useServices();
  const mutation = useFunctionMutation(functionName, {
    onSuccess: () => uiEvents.showToast(`${successPrefix} ${displayName}.`),
  });

  return (
    <Dialog
      icon={icon}
      iconColor={colors.dangerText}
      title={`${actionTitle} ${displayName}?`}
      text={text}
      errorText={mutation.error?.message}
      actions={[
        {
          title: actionTitle,
          variant: 'danger',
          isLoading: mutation.isPending,
          onPress: () => mutation.mutate({ profileId }, { onSuccess }),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
