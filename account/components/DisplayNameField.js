import { FormField } from '../../ui/FormField.js';

export function DisplayNameField({ form, ...inputProps }) {
  return (
    <FormField
      control={form.control}
      name="displayName"
      label="Display name"
      hint="3 to 20 characters. Only friends see it."
      autoCapitalize="words"
      autoComplete="nickname"
      enterKeyHint="done"
      onSubmitEditing={form.submitForm}
      {...inputProps}
    />
  );
}
