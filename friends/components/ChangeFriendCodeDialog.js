import { spacedCode } from '../../functions/game/codes.js';
import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useAccount } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Dialog } from '../../ui/Dialog.js';

export function ChangeFriendCodeDialog({ onDismiss }) {
  const { profile, uiEvents } = useAccount();
  const { mutate, isPending, error } = useFunctionMutation('changeFriendCode', {
    onSuccess({ friendCode }) {
      profile.patchDocument({ friendCode });
      uiEvents.showToast(
        t('Your new code is {code}.', { code: spacedCode(friendCode) }),
        'success',
      );
      onDismiss();
    },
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
