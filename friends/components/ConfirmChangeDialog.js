import { REQUEST_COOLDOWN_DAYS } from '../../functions/game/relations.js';
import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { useFunctionCall } from '../../services/hooks/serverData.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';

const describeChanges = (name) => ({
  remove: {
    functionName: 'removeFriend',
    icon: 'person-remove',
    actionTitle: t('Remove'),
    title: t('Remove {name}?', { name }),
    successText: t('You removed {name}.', { name }),
    text: t(
      'You’ll leave each other’s leaderboards. They won’t be told, and can ask you again after {days, plural, one {# day} other {# days}}.',
      { days: REQUEST_COOLDOWN_DAYS },
    ),
  },
  block: {
    functionName: 'blockExplorer',
    icon: 'block',
    actionTitle: t('Block'),
    title: t('Block {name}?', { name }),
    successText: t('You blocked {name}.', { name }),
    text: t(
      'They’ll see nothing of yours, and their requests won’t reach you. They won’t be told. You can unblock them in Privacy.',
    ),
  },
});

/** Confirms and sends a change to `relation`. `changeType` is 'remove' or 'block'. */
export function ConfirmChangeDialog({ changeType, relation, onSuccess, onDismiss }) {
  const { profileId, displayName } = relation;
  const { functionName, icon, actionTitle, title, successText, text } =
    describeChanges(displayName)[changeType];
  const { uiEvents } = useServices();
  const mutation = useDialogMutation({
    mutationKey: ['change-relation', changeType, profileId],
    mutationFn: useFunctionCall(functionName),
    title,
    onSuccess: () => uiEvents.showToast(successText),
    onDone: onSuccess,
  });

  return (
    <DestructiveDialog
      icon={icon}
      title={title}
      text={text}
      confirmTitle={actionTitle}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ profileId })}
      onDismiss={onDismiss}
    />
  );
}
