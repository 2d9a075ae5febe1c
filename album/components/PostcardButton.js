import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n/index.js';
import { IconButton } from '../../ui/IconButton.js';

/** Opens one of the screens of PostcardScreens.js. */
export function PostcardButton({ screen, params }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="ios-share"
      label={t('Share')}
      onPress={() => navigation.navigate(screen, params)}
    />
  );
}
