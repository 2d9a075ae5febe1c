import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { StyleSheet } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import { isOutcomeUnknown } from '../../functions/game/refusals/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Card } from '../../ui/Card.js';
import { FittedText } from '../../ui/FittedText.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { VerdictPanel } from '../components/VerdictPanel.js';
import { useShift, useShiftMutation } from '../hooks/useShift.js';

const getUnreachableText = () =>
  t('No answer yet. Check the connection and press Confirm again: it can’t count twice.');

function getBackTitle(shift, verdict) {
  if (!shift) return t('Enter the PIN');
  return verdict === 'unknown' ? t('Try again') : t('Next voucher');
}

/** `route.params` is `{ code, verdict, voucher }` from the check that opened this screen. */
export function VoucherVerdictScreen({ route, navigation }) {
  const { code } = route.params;
  const { ids } = useDrivers();
  const { shift, savePendingRequestId } = useShift();
  const { data: confirmation, error, isPending, mutate } = useShiftMutation('confirmVoucher');
  // A refused confirmation carries a newer verdict, as when another till was first.
  const refusal = error?.details?.verdict ? error.details : null;
  const { verdict, voucher } = confirmation ?? refusal ?? route.params;
  const errorText = isOutcomeUnknown(error) ? getUnreachableText() : formatError(error);

  function confirmVoucher() {
    const requestId = shift.pendingRequestIds?.[code] ?? ids.createUuid();
    savePendingRequestId(code, requestId);
    // Not called after this screen has closed, so a response that nobody saw stays pending.
    function onSettled(response, failure) {
      if (!failure?.passing) savePendingRequestId(code, undefined);
    }
    mutate({ shiftToken: shift.token, code, requestId }, { onSettled });
  }

  const footer = (
    <>
      {!refusal && <Notice tone="danger" text={errorText} />}
      {verdict === 'valid' && shift ? (
        <ButtonRow>
          <Button
            title={t('Not now')}
            variant="secondary"
            disabled={isPending}
            onPress={navigation.goBack}
          />
          <Button
            title={t('Confirm')}
            icon="check"
            isLoading={isPending}
            onPress={confirmVoucher}
          />
        </ButtonRow>
      ) : (
        <Button title={getBackTitle(shift, verdict)} onPress={navigation.goBack} />
      )}
    </>
  );

  return (
    <Screen title={t('Voucher check')} footer={footer}>
      <VerdictPanel verdict={verdict} voucher={voucher}>
        <Card style={styles.offer}>
          {voucher && (
            <FittedText variant="title" isCentered>
              {voucher.title}
            </FittedText>
          )}
          {voucher?.terms ? <Text isCentered>{voucher.terms}</Text> : null}
          <Text variant={voucher ? 'label' : 'title'} color="muted" isCentered style={styles.code}>
            {spacedCode(code)}
          </Text>
        </Card>
      </VerdictPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'stretch', gap: space.hair, marginTop: space.pad },
  code: { letterSpacing: 1 },
});
