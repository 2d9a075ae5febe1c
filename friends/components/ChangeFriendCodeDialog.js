import { spacedCode } from '../../functions/game/codes.js';
import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useAccount } from '../../services/hooks/context.js';
import { useFunctionCall } from '../../services/hooks/serverData.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { Dialog } from '../../ui/Dialog.js';

export function ChangeFriendCodeDialog({ onDismiss }) {
  const { profile, uiEvents } = useAccount();
  const { mutate, isPending, error } = useDialogMutation({
    mutationKey: ['change-friend-code'],
    mutationFn: useFunctionCall('changeFriendCode'),
    title: t('Get a new code'),
    onSuccess({ friendCode }) {
      profile.patchDocument({ friendCode });
      uiEvents.showToast(
        t('Your new code is {code}.', { code: spacedCode(friendCode) }),
        'success',
      );
    },
    onDone: onDismiss,
  });

  return (
    <Dialog
      icon="autorenew"
      title={t('Change your friend code?')}
      text={t(
        'Your old code and its QR code stop working for good. Your friends and open requests stay.',
      )}
      errorText={formatError(error)}
      actions={[{ title: t('Get a new code'), isLoading: isPending, onPress: () => mutate({}) }]}
      onDismiss={onDismiss}
    />
  );
}
