import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useDrivers, useServices } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { FormField } from '../../ui/FormField.js';
import { Logo } from '../../ui/Logo.js';
import { Notice } from '../../ui/Notice.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { Text } from '../../ui/Text.js';
import { space, TOUCH } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { LanguageButton } from '../components/LanguagePicker.js';
import { LegalLinks } from '../components/LegalLinks.js';
import { ProviderButtons } from '../components/ProviderButtons.js';
import { SignedOutNotices } from '../components/SignedOutNotices.js';
import { signInForm, signUpForm } from '../signInForms.js';

const getFormModes = () => [
  { value: 'sign-in', title: t('I have an account') },
  { value: 'sign-up', title: t('I’m new here') },
];

export function SignInScreen({ navigation }) {
  const { auth, socialAuth } = useDrivers();
  const { credentials } = useServices().session;
  const [formMode, setFormMode] = useState('sign-in');
  const isSignUp = formMode === 'sign-up';
  const authenticate = isSignUp ? auth.signUpWithEmail : auth.signInWithEmail;

  const form = useSchemaForm({
    schema: isSignUp ? signUpForm : signInForm,
    defaultValues: { email: credentials.getPendingChange()?.newEmail ?? '', password: '' },
    onSubmit: ({ email, password }) => authenticate(email, password),
  });

  function changeFormMode(nextMode) {
    form.clearErrors();
    setFormMode(nextMode);
  }

  function openResetPassword() {
    const email = form.getValues('email');
    form.reset({ email, password: '' });
    navigation.navigate('ResetPassword', { email });
  }

  return (
    <Screen contentStyle={styles.content}>
      <LanguageButton />
      <View style={styles.brand}>
        <Logo size={72} />
        <Text role="heading" variant="display">
          Cobblehop
        </Text>
        <Text color="muted" isCentered>
          {t('Walk or ride to the city’s hidden places, and hear what they have to tell.')}
        </Text>
      </View>
      <SignedOutNotices />
      <Card>
        <SegmentedControl
          label={t('Account')}
          options={getFormModes()}
          value={formMode}
          onChange={changeFormMode}
        />
        <FormField
          control={form.control}
          name="email"
          label={t('E-mail')}
          inputMode="email"
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          control={form.control}
          name="password"
          label={t('Password')}
          hint={isSignUp ? t('At least 8 characters.') : null}
          isPassword
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
        <Notice tone="danger" text={form.submitError} />
        <Button
          title={isSignUp ? t('Create account') : t('Sign in')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        {!isSignUp && (
          <Button
            title={t('Forgot your password?')}
            variant="link"
            isCompact
            onPress={openResetPassword}
          />
        )}
      </Card>
      {socialAuth.providerIds.length > 0 && (
        <View style={styles.providers}>
          <Text variant="caption" color="muted" isCentered>
            {t('or')}
          </Text>
          <ProviderButtons
            providerIds={socialAuth.providerIds}
            onCredential={auth.signInWithProvider}
          />
        </View>
      )}
      <Touchable onPress={() => navigation.navigate('VoucherCheck')} style={styles.partnerLink}>
        <Text variant="caption" color="muted" isCentered>
          {t('Partner staff?')}{' '}
          <Text variant="label" color="link">
            {t('Check a voucher')}
          </Text>
        </Text>
      </Touchable>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  brand: { alignItems: 'center', gap: space.tight, paddingVertical: space.pad },
  providers: { gap: space.gap, paddingHorizontal: space.pad },
  partnerLink: { minHeight: TOUCH, justifyContent: 'center' },
});
