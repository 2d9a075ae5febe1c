import { Keyboard } from 'react-native';

import { shopCodeForm } from '../../functions/game/inputs/rewards.js';
import { t } from '../../i18n/index.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { useShiftMutation } from '../hooks/useShift.js';
import { PinNotice } from './PinNotice.js';
import { CodeField, PinField } from './TillFields.js';

/** Opens a shift without a voucher. A remembered `shop` needs only its PIN. */
export function ShopCodeForm({ shop }) {
  const openShift = useShiftMutation('openShift');
  const form = useSchemaForm({
    schema: shopCodeForm,
    defaultValues: { shopCode: shop?.shopCode ?? '', pin: '' },
    async onSubmit(values) {
      await openShift.mutateAsync(values);
      Keyboard.dismiss();
    },
  });

  return (
    <Card>
      {!shop && (
        <CodeField
          control={form.control}
          name="shopCode"
          label={t('Shop code')}
          hint={t('The 8 characters that came with your PIN.')}
          onSubmitEditing={() => form.setFocus('pin')}
        />
      )}
      <PinField control={form.control} enterKeyHint="go" onSubmitEditing={form.submitForm} />
      <PinNotice
        error={openShift.error}
        shop={shop}
        mismatchText={t('That shop code and PIN don’t go together. Check both.')}
        text={form.submitError}
      />
      <Button title={t('Start shift')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Card>
  );
}
