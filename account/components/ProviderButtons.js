import { useMutation } from '@tanstack/react-query';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Icon } from '../../ui/Icon.js';
import { Notice } from '../../ui/Notice.js';
import { colors } from '../../ui/theme.js';
import { GoogleLogo } from './GoogleLogo.js';

const getButtonPropsByProvider = () => ({
  'apple.com': {
    title: t('Continue with Apple'),
    leading: <Icon name="apple" size={26} color={colors.ink} />,
  },
  'google.com': { title: t('Continue with Google'), leading: <GoogleLogo /> },
});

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
        <Button
          key={providerId}
          {...getButtonPropsByProvider()[providerId]}
          variant="light"
          isLoading={authentication.isPending && authentication.variables === providerId}
          disabled={authentication.isPending}
          onPress={() => authentication.mutate(providerId)}
        />
      ))}
      <Notice tone="danger" text={formatError(authentication.error)} />
    </>
  );
}
