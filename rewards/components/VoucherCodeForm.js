import { Keyboard, StyleSheet } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import {
  openShiftForm,
  voucherCode,
  voucherCodeForm,
} from '../../functions/game/inputs/rewards.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { formatTimeOfDay } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { FormField } from '../../ui/FormField.js';
import { Notice } from '../../ui/Notice.js';
import { ScanQrButton } from '../../ui/ScanQrButton.js';
import { fonts } from '../../ui/theme.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { useShiftMutation } from '../hooks/useShift.js';

function formatLockMessage({ reason, details }) {
  // formatTimeOfDay drops the seconds, so the next minute is the first one after the lock.
  return t('{explanation} Try again at {time}.', {
    explanation: formatRefusal(reason),
    time: formatTimeOfDay(details.retryAt + MINUTE_MS),
  });
}

/** Checks a scanned or typed code. When `shift` is null, it also asks for the PIN and opens one. */
export function VoucherCodeForm({ shift, onVerdict }) {
  const openShift = useShiftMutation('openShift');
  const checkVoucher = useShiftMutation('checkVoucher');

  const form = useSchemaForm({
    schema: shift ? voucherCodeForm : openShiftForm,
    defaultValues: { pin: '', code: '' },
    async onSubmit({ pin, code }) {
      const { verdict, voucher } = shift
        ? await checkVoucher.mutateAsync({ shiftToken: shift.token, code })
        : await openShift.mutateAsync({ pin, code });
      form.setValue('pin', '');
      // An unknown code is usually a typing error, so it stays in the field for correction.
      if (verdict !== 'unknown') form.setValue('code', '');
      Keyboard.dismiss();
      onVerdict({ code, verdict, voucher });
    },
  });

  function submitScannedText(text) {
    const { data: code } = voucherCode.safeParse(text);
    if (code) {
      form.setValue('code', spacedCode(code));
      form.submitForm();
    } else {
      openShift.reset();
      form.setError('root', { message: 'voucher-qr-format' });
    }
  }

  const isLocked = openShift.error?.reason === 'pin-locked';
  return (
    <Card>
      {!shift && (
        <FormField
          control={form.control}
          name="pin"
          label={t('Shop PIN')}
          isPassword
          inputMode="numeric"
          autoComplete="off"
          onSubmitEditing={() => form.setFocus('code')}
          style={styles.input}
        />
      )}
      <ScanQrButton
        title={t('Scan a voucher')}
        instruction={t('Point the camera at the QR code on the customer’s phone.')}
        variant="primary"
        disabled={form.isSubmitting}
        onScan={submitScannedText}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('Voucher code')}
        hint={t('The 10 characters under the QR code.')}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        style={styles.input}
      />
      <Notice
        tone="danger"
        text={isLocked ? formatLockMessage(openShift.error) : form.submitError}
      />
      <Button
        title={t('Check code')}
        variant="secondary"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.bold, fontSize: 20, letterSpacing: 2 },
});
