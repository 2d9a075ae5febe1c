import { spacedCode } from '../../functions/game/codes.js';
import { REQUEST_COOLDOWN_DAYS } from '../../functions/game/relations.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { useRelations } from '../hooks/useRelations.js';
import { RelationActionButton } from './RelationActionButton.js';

/** A sent request shows the recipient's code, because their name is shared only after they accept. */
export function SentRequestsCard() {
  const requests = useRelations('sent').data ?? [];
  if (requests.length === 0) return null;

  return (
    <Card title={t('Waiting for an answer')} isList>
      <Text variant="caption" color="muted">
        {t('If you cancel, you can ask again after {days, plural, one {# day} other {# days}}.', {
          days: REQUEST_COOLDOWN_DAYS,
        })}
      </Text>
      {requests.map(({ profileId, friendCode, createdAt }) => (
        <ListRow
          key={profileId}
          title={spacedCode(friendCode)}
          subtitle={t('Sent {date}', { date: formatDate(createdAt) })}
          trailing={
            <RelationActionButton
              functionName="cancelFriendRequest"
              profileId={profileId}
              title={t('Cancel', { context: 'a friend request' })}
              label={t('Cancel request to {code}', { code: spacedCode(friendCode) })}
            />
          }
        />
      ))}
    </Card>
  );
}
