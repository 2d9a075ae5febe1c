/**
 * A browser prompt replaces the provider's account picker, and dismissing it cancels the sign-in.
 * The Auth emulator accepts a JSON string of claims as an ID token.
 */
export const createSocialAuthStandIn = () => ({
  providerIds: ['apple.com', 'google.com'],

  async requestCredential(providerId) {
    const defaultEmail = `${providerId.replace('.com', '')}-user@example.com`;
    const email = window.prompt(`Simulated ${providerId} sign-in. E-mail address:`, defaultEmail);
    if (!email) return null;
    return { providerId, idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
  },
});
