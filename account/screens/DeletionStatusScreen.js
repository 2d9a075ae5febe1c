import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';

const DELETED_HEADING = {
  icon: 'check',
  iconColor: colors.goText,
  title: 'Your account is deleted',
};

const OUTCOME_MESSAGES = {
  deleted: { ...DELETED_HEADING, text: 'Thank you for exploring with us.' },
  'deleted-without-apple-revocation': {
    ...DELETED_HEADING,
    text: 'To unlink it from Apple too, open your phone’s Settings, tap your name, then Sign in with Apple, and remove Cobblehop.',
  },
  unconfirmed: {
    icon: 'phonelink-erase',
    title: 'Your data is gone from this phone',
    text: 'We couldn’t confirm the rest. If you can still sign in and see your walks, delete the account again.',
  },
};

/** Replaces the whole app from the moment a deletion is requested until its outcome is dismissed. */
export function DeletionStatusScreen() {
  const { deletion, signOut } = useServices().session;
  const { hasFailed, outcome } = useStore(deletion.store);

  if (outcome) {
    return (
      <Screen footer={<Button title="Done" onPress={deletion.dismissOutcome} />}>
        <EmptyState {...OUTCOME_MESSAGES[outcome]} />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen
        footer={
          <>
            <Button title="Try again" onPress={deletion.resumeDeletion} />
            <Button title="Clear this phone and sign out" variant="link" onPress={signOut} />
          </>
        }
      >
        <EmptyState
          icon="cloud-off"
          iconColor={colors.caution}
          title="Not finished yet"
          text="Deleting your account was interrupted. It carries on when you reconnect or next open Cobblehop."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.progress}>
        <Spinner size="large" />
        <Text role="heading" variant="section" isCentered>
          Deleting your account…
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.pad },
});
