import { FlatList, StyleSheet } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ListRow } from '../../ui/ListRow.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { FormerRelationsCard } from '../components/FormerRelationsCard.js';
import { RelationActionButton } from '../components/RelationActionButton.js';
import { useFormerRelations } from '../hooks/useFormerRelations.js';
import { useRelations } from '../hooks/useRelations.js';

/** A relation has neither field when the other user ended it just before the block. */
function getRelationTitle({ displayName, friendCode }) {
  if (displayName) return displayName;
  return friendCode ? spacedCode(friendCode) : t('Explorer');
}

function renderRelation({ item: relation }) {
  const title = getRelationTitle(relation);
  return (
    <ListRow
      title={title}
      subtitle={t('Blocked {date}', { date: formatDate(relation.createdAt) })}
      trailing={
        <RelationActionButton
          functionName="unblockExplorer"
          profileId={relation.profileId}
          title={t('Unblock')}
          label={t('Unblock {name}', { name: title })}
        />
      }
    />
  );
}

export function BlockedExplorersScreen() {
  const blockedQuery = useRelations('blocked');
  const formerRelations = useFormerRelations();

  return (
    <Screen title={t('Blocked explorers')} isScrollable={false}>
      <QueryBoundary query={blockedQuery}>
        {(relations) => (
          <FlatList
            data={relations}
            keyExtractor={(relation) => relation.profileId}
            renderItem={renderRelation}
            ListHeaderComponent={
              <OfflineNotice text={t('You’re offline. Unblocking needs a connection.')} />
            }
            ListEmptyComponent={
              formerRelations.length > 0 ? (
                <Text color="muted">{t('Nobody is blocked')}</Text>
              ) : (
                <EmptyState
                  icon="block"
                  iconColor={colors.muted}
                  title={t('Nobody is blocked')}
                  text={t(
                    'You can block someone from their request or their profile. They won’t be told.',
                  )}
                />
              )
            }
            ListFooterComponent={<FormerRelationsCard relations={formerRelations} />}
            ListFooterComponentStyle={styles.footer}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.pad, paddingTop: space.hair },
  footer: { marginTop: space.tight },
});
