/** Assign `version` before a launch to install an update. */
export function createFakeAppInfo() {
  const appInfo = {
    version: '1.1.0',
    createDriver: () => ({
      applicationId: 'com.example.cobblehop',
      version: appInfo.version,
      buildNumber: '2',
      system: 'test',
      privacyPolicyUrl: 'https://example.com/privacy',
      supportContact: 'support@example.com',
      supportUrl: 'mailto:support@example.com',
    }),
  };
  return appInfo;
}

export function createFakeCrashes() {
  const listeners = new Set();
  return {
    /** Resolves when the system would end the process. */
    emitFatalError: (error) => Promise.all([...listeners].map((listener) => listener(error, true))),
    createDriver: (appProcess) => ({
      onUncaughtError: (listener) => appProcess.addListener(listeners, listener),
    }),
  };
}
