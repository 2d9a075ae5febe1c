import { getLanguage } from '../../i18n/index.js';
import { Button } from '../../ui/Button.js';

// On a phone, the system translates the button, so the catalogues lack its title.
const APPLE_BUTTON_TITLES = {
  en: 'Continue with Apple',
  de: 'Mit Apple fortfahren',
  es: 'Continuar con Apple',
};

const AppleButton = ({ onPress }) => (
  <Button
    title={APPLE_BUTTON_TITLES[getLanguage()] ?? APPLE_BUTTON_TITLES.en}
    icon="apple"
    variant="light"
    onPress={onPress}
  />
);

/**
 * A browser prompt replaces the provider's account picker, and dismissing it cancels the sign-in.
 * The Auth emulator accepts a JSON string of claims as an ID token.
 */
export const createSocialAuthStandIn = () => ({
  providerIds: ['apple.com', 'google.com'],
  AppleButton,

  async requestCredential(providerId) {
    const defaultEmail = `${providerId.replace('.com', '')}-user@example.com`;
    const email = window.prompt(`Simulated ${providerId} sign-in. E-mail address:`, defaultEmail);
    if (!email) return null;
    return { providerId, idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
  },
});
