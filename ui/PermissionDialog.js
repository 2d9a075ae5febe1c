import { Platform } from 'react-native';

import { t } from '../i18n/index.js';
import { Dialog } from './Dialog.js';

const getBackgroundText = () =>
  Platform.OS === 'ios'
    ? t(
        'With location in the background, Cobblehop keeps recording while your phone is locked, only from Start to Finish. Notifications tell you when you find a place.',
      )
    : // Google Play prescribes the form of the first sentence.
      t(
        'Cobblehop collects location data to record your route and find places even when the app is closed or not in use. It does so only from Start to Finish, and sends us the route to count your points. Notifications tell you when you find a place.',
      );

const getContentByKind = () => ({
  location: {
    icon: 'my-location',
    title: t('Cobblehop needs your location'),
    text: t(
      'It measures your walk and notices when you reach a place. Your route is sent to us to count your points, and never shown to other explorers.',
    ),
  },
  background: {
    icon: 'screen-lock-portrait',
    title: t('Explore with your phone in your pocket'),
    text: getBackgroundText(),
  },
  motion: {
    icon: 'directions-bike',
    title: t('Bike or bus?'),
    text: t(
      'By GPS alone, a slow bus looks like a bike. To keep points fair, Cobblehop collects your phone’s physical activity data while you record, also with the screen off, and sends it to us with your route.',
    ),
  },
});

/**
 * Explains a permission right before the system's dialog, and calls `onAnswer(isAccepted)`. `kind`
 * is 'location', 'background' or 'motion'.
 *
 * The App Store requires one neutral button and no way to skip the system's dialog. Google Play
 * requires explicit consent and a way to decline.
 */
export function PermissionDialog({ kind, onAnswer }) {
  const canDecline = Platform.OS !== 'ios';
  const title = Platform.OS === 'android' ? t('Agree') : t('Continue');
  return (
    <Dialog
      {...getContentByKind()[kind]}
      actions={[{ title, onPress: () => onAnswer(true) }]}
      dismissTitle={canDecline ? t('Not now') : null}
      onDismiss={() => canDecline && onAnswer(false)}
    />
  );
}
