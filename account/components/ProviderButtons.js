import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Notice } from '../../ui/Notice.js';
import { DISABLED_OPACITY } from '../../ui/theme.js';
import { GoogleLogo } from './GoogleLogo.js';

function ProviderButton({ providerId, isLoading, disabled, onPress }) {
  const { AppleButton } = useDrivers().socialAuth;
  if (providerId === 'google.com')
    return (
      <Button
        title={t('Continue with Google')}
        leading={<GoogleLogo />}
        variant="light"
        isLoading={isLoading}
        disabled={disabled}
        onPress={onPress}
      />
    );
  // Apple's button has no disabled or loading state.
  return (
    <View style={disabled && styles.disabled}>
      <AppleButton onPress={() => !disabled && onPress()} />
    </View>
  );
}

/** One button for each of `providerIds`. `onCredential` is awaited, and not called on cancellation. */
export function ProviderButtons({ providerIds, onCredential }) {
  const { socialAuth } = useDrivers();

  async function authenticateWithProvider(providerId) {
    const credential = await socialAuth.requestCredential(providerId);
    if (credential) await onCredential(credential);
  }
  const authentication = useMutation({ mutationFn: authenticateWithProvider });

  return (
    <>
      {providerIds.map((providerId) => (
        <ProviderButton
          key={providerId}
          providerId={providerId}
          isLoading={authentication.isPending && authentication.variables === providerId}
          disabled={authentication.isPending}
          onPress={() => authentication.mutate(providerId)}
        />
      ))}
      <Notice tone="danger" text={formatError(authentication.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
