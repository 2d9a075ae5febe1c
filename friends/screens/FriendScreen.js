import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useIsOnline } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { ConfirmChangeDialog } from '../components/ConfirmChangeDialog.js';
import { SharedProfile } from '../components/SharedProfile.js';
import { useFriendProfile } from '../hooks/useFriendProfile.js';
import { useRelations } from '../hooks/useRelations.js';

function describePrivateFields({ displayName, badgeIds }) {
  return badgeIds
    ? t('{name} keeps their statistics private.', { name: displayName })
    : t('{name} keeps their badges and statistics private.', { name: displayName });
}

function FriendDetails({ relation, onOpenDialog }) {
  const profileQuery = useFriendProfile(relation.profileId);
  const isOnline = useIsOnline();

  const openDialog = (changeType) => onOpenDialog({ changeType, relation });

  return (
    <>
      <QueryBoundary
        query={profileQuery}
        offlineText={t(
          'A friend’s profile isn’t kept on your phone. Connect to see it or to make changes.',
        )}
      >
        {(sharedProfile) => (
          <>
            <SharedProfile sharedProfile={sharedProfile} />
            {!sharedProfile.stats && (
              <Text variant="caption" color="muted" isCentered>
                {describePrivateFields(sharedProfile)}
              </Text>
            )}
          </>
        )}
      </QueryBoundary>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            title={t('Remove')}
            label={t('Remove friend')}
            icon="person-remove"
            variant="secondary"
            isCompact
            disabled={!isOnline}
            onPress={() => openDialog('remove')}
          />
          <Button
            title={t('Block')}
            label={t('Block friend')}
            icon="block"
            variant="secondary"
            isCompact
            disabled={!isOnline}
            onPress={() => openDialog('block')}
          />
        </ButtonRow>
      </View>
    </>
  );
}

export function FriendScreen({ navigation, route }) {
  const { profileId } = route.params;
  const friendsQuery = useRelations('friend');
  // Holds its own `relation`, because the listener can remove that before the change responds.
  const [dialogProps, setDialogProps] = useState(null);

  function handleChangeSuccess() {
    setDialogProps(null);
    navigation.popTo('Friends');
  }

  function renderFriend(friends) {
    const relation = friends.find((friend) => friend.profileId === profileId);
    if (!relation)
      return (
        <EmptyState
          icon="person-off"
          iconColor={colors.muted}
          title={t('No longer friends')}
          text={t('Only friends can see each other’s profiles.')}
          actionTitle={t('Back to friends')}
          onAction={navigation.goBack}
        />
      );
    return <FriendDetails relation={relation} onOpenDialog={setDialogProps} />;
  }

  return (
    <Screen title={t('Friend')}>
      <QueryBoundary query={friendsQuery}>{renderFriend}</QueryBoundary>
      {dialogProps && (
        <ConfirmChangeDialog
          {...dialogProps}
          onSuccess={handleChangeSuccess}
          onDismiss={() => setDialogProps(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', paddingTop: space.gap },
});
