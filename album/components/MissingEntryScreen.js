import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n/index.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';

/** Replaces a screen whose discovery was refused or taken back. */
export function MissingEntryScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="place"
        title={t('Not in your album')}
        text={t('This discovery wasn’t confirmed. You can make it another time.')}
        actionTitle={t('Go back')}
        onAction={navigation.goBack}
      />
    </Screen>
  );
}
