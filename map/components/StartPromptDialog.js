import { useLocationPermissions } from '../../services/hooks/context.js';
import { Dialog } from '../../ui/Dialog.js';

const PROMPTS = {
  'no-permission': {
    icon: 'my-location',
    title: 'Cobblehop needs your location',
    text: 'It measures your walk and notices when you reach a place. Your routes are never shown to anyone else.',
    actionTitle: 'Allow location',
  },
  blocked: {
    icon: 'location-disabled',
    title: 'Cobblehop needs your location',
    text: 'Location permission is turned off for Cobblehop. Turn it on in your phone’s settings to record a walk or ride.',
    actionTitle: 'Open settings',
  },
  'location-off': {
    icon: 'location-disabled',
    title: 'Location is switched off',
    text: 'Switch on location in your phone’s settings, then try again.',
    actionTitle: 'Open settings',
  },
  approximate: {
    icon: 'location-searching',
    title: 'Precise location is needed',
    text: 'An approximate location can’t tell how far you went or when you reach a place. Turn on precise location for Cobblehop.',
    actionTitle: 'Open settings',
  },
  'background-permissions': {
    icon: 'screen-lock-portrait',
    title: 'Explore with your phone in your pocket',
    text: 'Allow notifications, and location “Always” or “All the time”. Cobblehop then keeps recording with the screen off and tells you when you find a place. It uses your location in the background only during a walk or ride.',
    actionTitle: 'Continue',
  },
  'storage-full': {
    icon: 'sd-storage',
    title: 'Your phone’s storage is full',
    text: 'Free some space first, so that your walk can be saved as you go.',
  },
  'open-app': {
    icon: 'error-outline',
    title: 'Recording didn’t start',
    text: 'Keep Cobblehop on screen and try again.',
  },
};

/** Renders the prompt of a `starter` from useActivityStarter, if it has one. */
export function StartPromptDialog({ starter: { promptReason, answerPrompt } }) {
  const permissions = useLocationPermissions();
  if (!promptReason) return null;

  const isBlocked = promptReason === 'no-permission' && permissions.foreground === 'blocked';
  const { actionTitle, ...content } = PROMPTS[isBlocked ? 'blocked' : promptReason];
  return (
    <Dialog
      {...content}
      actions={actionTitle ? [{ title: actionTitle, onPress: () => answerPrompt(true) }] : []}
      dismissTitle={actionTitle ? 'Not now' : 'OK'}
      onDismiss={() => answerPrompt(false)}
    />
  );
}
