import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { formatFieldError } from '../i18n/fieldErrors.js';
import { t } from '../i18n/index.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { colors, fonts, radius, space, TOUCH } from './theme.js';
import { useIosAnnouncement } from './useIosAnnouncement.js';

/** A labelled text input bound to the react-hook-form field `name`. Other props go to TextInput. */
export function FormField({ control, name, label, hint, isPassword, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const errorText = error && formatFieldError(error.message);
  useIosAnnouncement(errorText);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={styles.inputWrapper}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          secureTextEntry={isPassword && !isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.link}
          style={[
            styles.input,
            isPassword && styles.password,
            isFocused && styles.focused,
            error && styles.invalid,
            style,
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'visibility-off' : 'visibility'}
            label={isPasswordVisible ? t('Hide password') : t('Show password')}
            color={colors.muted}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityToggle}
          />
        )}
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="dangerText">
          {errorText}
        </Text>
      )}
      {!error && hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputWrapper: { justifyContent: 'center' },
  input: {
    minHeight: 52,
    paddingHorizontal: space.gap,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.bar,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  password: { paddingRight: TOUCH + space.tight },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  visibilityToggle: { position: 'absolute', right: space.hair },
});
