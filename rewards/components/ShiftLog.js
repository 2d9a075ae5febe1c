import { useState } from 'react';

import { spacedCode } from '../../functions/game/codes.js';
import { formatCount, formatDateTime } from '../../i18n/format.js';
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
      <Card title={`Confirmed this shift: ${confirmedCount}`} isList={confirmedCount > 0}>
        {confirmedCount === 0 && <Text color="muted">Vouchers you confirm are listed here.</Text>}
        {confirmations.map(({ code, title, usedAt }) => (
          <ListRow
            key={code}
            icon="check"
            iconColor={colors.goText}
            title={title}
            subtitle={`${spacedCode(code)} · ${formatDateTime(usedAt)}`}
          />
        ))}
        {omittedCount > 0 && <ListRow icon="history" title={`And ${omittedCount} earlier`} />}
      </Card>
      <Button title="End shift" variant="link" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog
          icon="lock"
          title="End this shift?"
          text={`You confirmed ${formatCount(confirmedCount, 'voucher')}. This list is cleared, and the next voucher needs the PIN.`}
          actions={[{ title: 'End shift', variant: 'danger', onPress: endShift }]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
