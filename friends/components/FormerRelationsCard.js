import { useState } from 'react';

import { FORMER_RELATION_DAYS } from '../../functions/game/relations.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useIsOnline } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { ConfirmChangeDialog } from './ConfirmChangeDialog.js';

function FormerRelationRow({ relation }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      <ListRow
        title={relation.displayName}
        subtitle={formatDate(relation.createdAt)}
        trailing={
          <Button
            title={t('Block')}
            label={t('Block {name}', { name: relation.displayName })}
            variant="link"
            isCompact
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmChangeDialog
          changeType="block"
          relation={relation}
          onSuccess={closeDialog}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

export function FormerRelationsCard({ relations }) {
  if (relations.length === 0) return null;
  return (
    <Card title={t('Past requests and friends')} isList>
      <Text variant="caption" color="muted">
        {t('Each stays here for {days, plural, one {# day} other {# days}}.', {
          days: FORMER_RELATION_DAYS,
        })}
      </Text>
      {relations.map((relation) => (
        <FormerRelationRow key={relation.profileId} relation={relation} />
      ))}
    </Card>
  );
}
