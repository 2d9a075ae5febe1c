import { t } from '../i18n/index.js';
import { useLocationPermissions } from '../services/hooks/context.js';
import { Dialog } from './Dialog.js';

const getPrompts = () => ({
  'no-permission': {
    icon: 'my-location',
    title: t('Cobblehop needs your location'),
    text: t(
      'It measures your walk and notices when you reach a place. Your routes are never shown to anyone else.',
    ),
    actionTitle: t('Allow location'),
  },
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
  'background-permissions': {
    icon: 'screen-lock-portrait',
    title: t('Explore with your phone in your pocket'),
    text: t(
      'Allow notifications, and location “Always” or “All the time”. Cobblehop then keeps recording with the screen off and tells you when you find a place. It uses your location in the background only during a walk or ride.',
    ),
    actionTitle: t('Continue'),
  },
  'motion-permission': {
    icon: 'directions-bike',
    title: t('Bike or bus?'),
    text: t(
      'By GPS alone, a slow bus looks like a bike. Your phone’s motion sensing tells them apart, which keeps points fair. Cobblehop reads it only while you record, and saves it with your route.',
    ),
    actionTitle: t('Continue'),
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
  const { actionTitle, ...content } = getPrompts()[isBlocked ? 'blocked' : promptReason];
  return (
    <Dialog
      {...content}
      actions={actionTitle ? [{ title: actionTitle, onPress: () => answerPrompt(true) }] : []}
      dismissTitle={actionTitle ? t('Not now') : t('OK')}
      onDismiss={() => answerPrompt(false)}
    />
  );
}
