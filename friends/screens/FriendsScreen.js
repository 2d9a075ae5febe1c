import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useAccount, useIsOnline } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { UnsavedPrivacyNotice } from '../../ui/UnsavedPrivacyNotice.js';
import { FriendCodeCard } from '../components/FriendCodeCard.js';
import { FriendCodePanel } from '../components/FriendCodePanel.js';
import { IncomingRequestsCard } from '../components/IncomingRequestsCard.js';
import { LeaderboardHeader } from '../components/LeaderboardHeader.js';
import { LeaderboardRow } from '../components/LeaderboardRow.js';
import { SentRequestsCard } from '../components/SentRequestsCard.js';
import { describeStanding } from '../describeStanding.js';
import { useFormerRelations } from '../hooks/useFormerRelations.js';
import { useLeaderboard } from '../hooks/useLeaderboard.js';

function NoFriendsCard({ onAddFriend }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="section" isCentered>
        {t('Better with company')}
      </Text>
      <Text color="muted" isCentered>
        {t('Swap codes with a friend and see who earns the most points each week.')}
      </Text>
      <FriendCodePanel />
      <Button title={t('Enter a friend’s code')} onPress={onAddFriend} />
    </Card>
  );
}

export function FriendsScreen({ navigation }) {
  const { uid } = useAccount();
  const isOnline = useIsOnline();
  const [week, setWeek] = useState('thisWeek');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const leaderboard = useLeaderboard(week);
  const hasFormerRelations = useFormerRelations().length > 0;
  // The entries always include the user's own. Both flags are false until they have loaded.
  const hasFriends = leaderboard.data?.length > 1;
  const hasNoFriends = leaderboard.data?.length === 1;

  const openAddFriend = () => navigation.navigate('AddFriend');
  const openPrivacy = () => navigation.navigate('Privacy');

  async function handleRefresh() {
    setIsRefreshing(true);
    await leaderboard.refetch();
    setIsRefreshing(false);
  }

  function renderEntry({ item: entry }) {
    const isOwnEntry = entry.profileId === uid;
    const openFriend = () => navigation.navigate('Friend', { profileId: entry.profileId });
    return (
      <LeaderboardRow
        entry={entry}
        isOwnEntry={isOwnEntry}
        onPress={isOwnEntry ? openPrivacy : openFriend}
      />
    );
  }

  const listHeader = (
    <View style={styles.section}>
      <OfflineNotice
        text={t('You’re offline. This is what your phone last saw, and changes need a connection.')}
      />
      <UnsavedPrivacyNotice />
      {isOnline && leaderboard.data && leaderboard.error && (
        <Notice
          tone="caution"
          text={t('The leaderboard couldn’t be updated.')}
          actionTitle={t('Try again')}
          onPress={handleRefresh}
        />
      )}
      <IncomingRequestsCard />
      {!hasNoFriends && <FriendCodeCard />}
      <QueryBoundary
        query={leaderboard}
        offlineText={t('The leaderboard will load when you’re back online.')}
      >
        {(entries) =>
          hasFriends && (
            <LeaderboardHeader
              week={week}
              monday={leaderboard.monday}
              standingText={describeStanding(entries, uid)}
              onWeekChange={setWeek}
            />
          )
        }
      </QueryBoundary>
    </View>
  );

  const listFooter = (
    <View style={styles.section}>
      <SentRequestsCard />
      {hasNoFriends && <NoFriendsCard onAddFriend={openAddFriend} />}
      {hasFormerRelations && (
        <Button
          title={t('Past requests and friends')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('BlockedExplorers')}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('Friends')}
      hasBackButton={false}
      isScrollable={false}
      headerRight={
        <>
          <IconButton icon="lock-outline" label={t('Privacy')} onPress={openPrivacy} />
          <Button
            title={t('Add')}
            label={t('Add a friend')}
            icon="person-add"
            isCompact
            onPress={openAddFriend}
          />
        </>
      }
    >
      <FlatList
        data={hasFriends ? leaderboard.data : []}
        keyExtractor={(entry) => entry.profileId}
        renderItem={renderEntry}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={styles.footer}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.muted}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.tight, padding: space.pad, paddingTop: space.hair },
  section: { gap: space.gap },
  footer: { marginTop: space.hair },
});
