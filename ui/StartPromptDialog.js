import { t } from '../i18n/index.js';
import { useLocationPermissions } from '../services/hooks/context.js';
import { Dialog } from './Dialog.js';
import { PermissionDialog } from './PermissionDialog.js';

const PERMISSION_KINDS = {
  'no-permission': 'location',
  'background-permissions': 'background',
  'motion-permission': 'motion',
};

const getPrompts = () => ({
  blocked: {
    icon: 'location-disabled',
    title: t('Cobblehop needs your location'),
    text: t(
      'Location permission is turned off for Cobblehop. Turn it on in your phone’s settings to record a walk or ride.',
    ),
    actionTitle: t('Open settings'),
  },
  'location-off': {
    icon: 'location-disabled',
    title: t('Location is switched off'),
    text: t('Switch on location in your phone’s settings, then try again.'),
    actionTitle: t('Open settings'),
  },
  approximate: {
    icon: 'location-searching',
    title: t('Precise location is needed'),
    text: t(
      'An approximate location can’t tell how far you went or when you reach a place. Turn on precise location for Cobblehop.',
    ),
    actionTitle: t('Open settings'),
  },
  'storage-full': {
    icon: 'sd-storage',
    title: t('Your phone’s storage is full'),
    text: t('Free some space first, so that your walk can be saved as you go.'),
  },
  'open-app': {
    icon: 'error-outline',
    title: t('Recording didn’t start'),
    text: t('Keep Cobblehop on screen and try again.'),
  },
});

/** Renders the prompt of a `starter` from useActivityStarter, if it has one. */
export function StartPromptDialog({ starter: { promptReason, answerPrompt } }) {
  const permissions = useLocationPermissions();
  if (!promptReason) return null;

  const isBlocked = promptReason === 'no-permission' && permissions.foreground === 'blocked';
  const reason = isBlocked ? 'blocked' : promptReason;
  if (reason in PERMISSION_KINDS)
    return <PermissionDialog kind={PERMISSION_KINDS[reason]} onAnswer={answerPrompt} />;

  const { actionTitle, ...content } = getPrompts()[reason];
  return (
    <Dialog
      {...content}
      actions={actionTitle ? [{ title: actionTitle, onPress: () => answerPrompt(true) }] : []}
      dismissTitle={actionTitle ? t('Not now') : t('OK')}
      onDismiss={() => answerPrompt(false)}
    />
  );
}
