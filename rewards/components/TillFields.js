import { StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { FormField } from '../../ui/FormField.js';
import { fonts } from '../../ui/theme.js';

export function PinField(props) {
  return (
    <FormField
      name="pin"
      label={t('Shop PIN')}
      isPassword
      inputMode="numeric"
      autoComplete="off"
      style={styles.input}
      {...props}
    />
  );
}

export function CodeField(props) {
  return (
    <FormField autoCapitalize="characters" autoComplete="off" style={styles.input} {...props} />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.bold, fontSize: 20, letterSpacing: 2 },
});
