import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useServices } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { ReauthenticationCard } from '../components/ReauthenticationCard.js';
import { useAuthUser } from '../hooks/useAuthUser.js';

const getDeletedHeading = () => ({
  icon: 'check',
  iconColor: colors.goText,
  title: t('Your account is deleted'),
});

const getOutcomeMessages = () => ({
  deleted: { ...getDeletedHeading(), text: t('Thank you for exploring with us.') },
  'deleted-without-apple-revocation': {
    ...getDeletedHeading(),
    text: t(
      'To unlink it from Apple too, open your phone’s Settings, tap your name, then Sign in with Apple, and remove Cobblehop.',
    ),
  },
  unconfirmed: {
    icon: 'phonelink-erase',
    title: t('Your data is gone from this phone'),
    text: t(
      'We couldn’t confirm the rest. If you can still sign in and see your walks, delete the account again.',
    ),
  },
});

function RefusedDeletionScreen({ user, refusalReason }) {
  const { deletion } = useServices().session;
  const request = useMutation({ mutationFn: deletion.repeatDeletion });

  return (
    <Screen title={t('Not deleted yet')} hasBackButton={false}>
      <Text color="muted">
        {formatRefusal(refusalReason)}{' '}
        {t('Confirm once more, and your account is deleted for good.')}
      </Text>
      <ReauthenticationCard user={user} isFinalStep onReauthenticated={request.mutate} />
      <Notice tone="danger" text={formatError(request.error)} />
      <Button title={t('Keep my account')} variant="secondary" onPress={deletion.cancelDeletion} />
    </Screen>
  );
}

/** Replaces the whole app from the moment a deletion is requested until its outcome is dismissed. */
export function DeletionStatusScreen() {
  // No navigator renders this screen.
  useLocale();
  const { deletion, signOut } = useServices().session;
  const { hasFailed, refusalReason, outcome } = useStore(deletion.store);
  const user = useAuthUser();

  if (outcome) {
    return (
      <Screen footer={<Button title={t('Done')} onPress={deletion.dismissOutcome} />}>
        <EmptyState {...getOutcomeMessages()[outcome]} />
      </Screen>
    );
  }
  if (refusalReason && user)
    return <RefusedDeletionScreen user={user} refusalReason={refusalReason} />;
  if (hasFailed) {
    return (
      <Screen
        footer={
          <>
            <Button title={t('Try again')} onPress={deletion.resumeDeletion} />
            <Button title={t('Clear this phone and sign out')} variant="link" onPress={signOut} />
          </>
        }
      >
        <EmptyState
          icon="cloud-off"
          iconColor={colors.caution}
          title={t('Not finished yet')}
          text={t(
            'Deleting your account was interrupted. It carries on when you reconnect or next open Cobblehop, and may ask you to confirm again.',
          )}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.progress}>
        <Spinner size="large" />
        <Text role="heading" variant="section" isCentered>
          {t('Deleting your account…')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.pad },
});
