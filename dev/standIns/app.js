import packageJson from '../../package.json';

export const appInfo = {
  applicationId: 'com.example.cobblehop',
  version: packageJson.version,
  buildNumber: 'dev',
  system: 'browser',
  storeUrl: 'https://example.com/store',
  privacyPolicyUrl: 'https://example.com/privacy',
  supportContact: 'support@example.com',
  supportUrl: 'mailto:support@example.com',
};

export const crashes = {
  onUncaughtError(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('error', ({ error }) => listener(error, true), options);
    window.addEventListener('unhandledrejection', ({ reason }) => listener(reason, false), options);
    return () => controller.abort();
  },
};
