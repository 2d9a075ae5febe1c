import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { IconButton } from '../IconButton.js';
import { colors } from '../theme.js';

/** `camera` is the result of useFollowCamera. */
export function LocateButton({ camera }) {
  const { locationTracker, uiEvents } = useServices();

  function locateUser() {
    if (!locationTracker.store.getState().position)
      uiEvents.showToast(t('Your position isn’t known yet.'));
    camera.startFollowing();
  }

  return (
    <IconButton
      icon={camera.isFollowing ? 'my-location' : 'location-searching'}
      label={t('Show my position')}
      color={camera.isFollowing ? colors.link : colors.text}
      isFloating
      onPress={locateUser}
    />
  );
}
