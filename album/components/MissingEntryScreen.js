import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';

/** Replaces a screen whose discovery was refused or taken back. */
export function MissingEntryScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="place"
        title="Not in your album"
        text="This discovery wasn’t confirmed. You can make it another time."
        actionTitle="Go back"
        onAction={navigation.goBack}
      />
    </Screen>
  );
}
