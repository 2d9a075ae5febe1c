import { Keyboard } from 'react-native';

import { spacedCode } from '../../functions/game/codes.js';
import {
  openShiftForm,
  voucherCode,
  voucherCodeForm,
} from '../../functions/game/inputs/rewards.js';
import { HOUR_MS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ScanQrButton } from '../../ui/ScanQrButton.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { useShift, useShiftMutation } from '../hooks/useShift.js';
import { PinNotice } from './PinNotice.js';
import { CodeField, PinField } from './TillFields.js';

/** Checks a scanned or typed code. Without an open shift, it also asks for the PIN and opens one. */
export function VoucherCodeForm({ onVerdict }) {
  const { clock } = useDrivers();
  const { shift, shop, savePendingRequestId } = useShift();
  const openShift = useShiftMutation('openShift');
  const checkVoucher = useShiftMutation('checkVoucher');

  /** A confirmation whose response was lost is reported once. After that the voucher is 'used'. */
  async function checkCode(code) {
    const response = await checkVoucher.mutateAsync({ shiftToken: shift.token, code });
    const confirmation = response.shift.confirmations.find((entry) => entry.code === code);
    const isRecent =
      response.verdict === 'used' && clock.getTimeMs() - confirmation?.usedAt < HOUR_MS;
    if (!isRecent || !shift.pendingRequestIds?.[code]) return response;
    savePendingRequestId(code, undefined);
    return { ...response, verdict: 'just-confirmed' };
  }

  const form = useSchemaForm({
    schema: shift ? voucherCodeForm : openShiftForm,
    defaultValues: { pin: '', code: '' },
    async onSubmit({ pin, code }) {
      // With `shopCode`, the PIN is never tried against the shop of a foreign voucher.
      const { verdict, voucher } = shift
        ? await checkCode(code)
        : await openShift.mutateAsync({ pin, code, ...(shop && { shopCode: shop.shopCode }) });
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

  return (
    <Card>
      {!shift && <PinField control={form.control} onSubmitEditing={() => form.setFocus('code')} />}
      <ScanQrButton
        title={t('Scan a voucher')}
        instruction={t('Point the camera at the QR code on the customer’s phone.')}
        variant="primary"
        disabled={form.isSubmitting}
        onScan={submitScannedText}
      />
      <CodeField
        control={form.control}
        name="code"
        label={t('Voucher code')}
        hint={t('The 10 characters under the QR code.')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <PinNotice
        error={openShift.error}
        shop={shop}
        mismatchText={formatRefusal('wrong-pin-or-code')}
        text={form.submitError}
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
