import { useState } from 'react';

import { spacedCode } from '../../functions/game/codes.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { Dialog } from '../../ui/Dialog.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';

/** Lists the confirmations of `shift`, and ends it. */
export function ShiftLog({ shift, onShiftEnd }) {
  const { token, confirmedCount, confirmations } = shift;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const endShiftMutation = useFunctionMutation('endShift', { retry: 3 });
  const omittedCount = confirmedCount - confirmations.length;

  function endShift() {
    // This device holds the only copy of the token, so the shift also ends when the call fails.
    endShiftMutation.mutate({ shiftToken: token });
    onShiftEnd();
  }

  return (
    <>
      <Card
        title={t('Confirmed this shift: {count, number}', { count: confirmedCount })}
        isList={confirmedCount > 0}
      >
        {confirmedCount === 0 && (
          <Text color="muted">{t('Vouchers you confirm are listed here.')}</Text>
        )}
        {confirmations.map(({ code, title, usedAt }) => (
          <ListRow
            key={code}
            icon="check"
            iconColor={colors.goText}
            title={title}
            subtitle={`${spacedCode(code)} · ${formatDateTime(usedAt)}`}
          />
        ))}
        {omittedCount > 0 && (
          <ListRow
            icon="history"
            title={t('{count, plural, one {And # earlier} other {And # earlier}}', {
              count: omittedCount,
            })}
          />
        )}
      </Card>
      <Button title={t('End shift')} variant="link" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog
          icon="lock"
          title={t('End this shift?')}
          text={t(
            'You confirmed {count, plural, one {# voucher} other {# vouchers}}. This list is cleared, and the next voucher needs the PIN.',
            { count: confirmedCount },
          )}
          actions={[{ title: t('End shift'), variant: 'danger', onPress: endShift }]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
