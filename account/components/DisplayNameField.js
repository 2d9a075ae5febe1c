import { t } from '../../i18n/index.js';
import { FormField } from '../../ui/FormField.js';

export function DisplayNameField({ form, ...inputProps }) {
  return (
    <FormField
      control={form.control}
      name="displayName"
      label={t('Display name')}
      hint={t('3 to 20 characters. Friends see it, and so does anyone you send a request to.')}
      autoCapitalize="words"
      autoComplete="nickname"
      enterKeyHint="done"
      onSubmitEditing={form.submitForm}
      {...inputProps}
    />
  );
}
