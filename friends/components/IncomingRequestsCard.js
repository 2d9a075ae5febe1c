import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useIsOnline, useServices } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { useRelations } from '../hooks/useRelations.js';
import { getAlwaysSharedText } from '../sharingText.js';
import { Avatar } from '../../ui/Avatar.js';
import { ConfirmChangeDialog } from './ConfirmChangeDialog.js';

const COLLAPSED_REQUEST_COUNT = 2;

function IncomingRequestRow({ request }) {
  const { profileId, displayName } = request;
  const { uiEvents } = useServices();
  const isOnline = useIsOnline();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const { mutate, isPending, variables, error } = useFunctionMutation('respondFriendRequest', {
    onSuccess({ relationType }) {
      if (relationType === 'friend')
        uiEvents.showToast(t('You and {name} are now friends.', { name: displayName }), 'success');
    },
  });
  const isDisabled = !isOnline || isPending;

  return (
    <View style={styles.request}>
      <ListRow
        leading={<Avatar displayName={displayName} />}
        title={displayName}
        subtitle={t('Wants to be friends')}
        trailing={
          <IconButton
            icon="block"
            label={t('Block {name}', { name: displayName })}
            color={colors.muted}
            disabled={isDisabled}
            onPress={() => setIsConfirmingBlock(true)}
          />
        }
      />
      <Notice tone="danger" text={formatError(error)} style={styles.error} />
      <ButtonRow>
        <Button
          title={t('Decline')}
          label={t('Decline {name}', { name: displayName })}
          variant="secondary"
          isCompact
          isLoading={isPending && !variables.accept}
          disabled={isDisabled}
          onPress={() => mutate({ profileId, accept: false })}
        />
        <Button
          title={t('Accept')}
          label={t('Accept {name}', { name: displayName })}
          isCompact
          isLoading={isPending && variables.accept}
          disabled={isDisabled}
          onPress={() => mutate({ profileId, accept: true })}
        />
      </ButtonRow>
      {isConfirmingBlock && (
        <ConfirmChangeDialog
          changeType="block"
          relation={request}
          onSuccess={() => setIsConfirmingBlock(false)}
          onDismiss={() => setIsConfirmingBlock(false)}
        />
      )}
    </View>
  );
}

export function IncomingRequestsCard() {
  const requests = useRelations('incoming').data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (requests.length === 0) return null;

  const visibleRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_REQUEST_COUNT);
  return (
    <Card style={styles.card}>
      {visibleRequests.map((request) => (
        <IncomingRequestRow key={request.profileId} request={request} />
      ))}
      {visibleRequests.length < requests.length && (
        <Button
          title={t('{count, plural, one {Show # request} other {Show all # requests}}', {
            count: requests.length,
          })}
          variant="link"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption" color="muted">
        {getAlwaysSharedText()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.tight },
  request: { gap: space.hair },
  error: { marginBottom: space.tight },
});
