export const crashes = {
  onUncaughtError(listener) {
    const { ErrorUtils, HermesInternal } = globalThis;
    const defaultHandler = ErrorUtils.getGlobalHandler();

    // The default handler ends the process on a fatal error, so it has to wait for `listener`.
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      listener(error, Boolean(isFatal)).finally(() => defaultHandler(error, isFatal)),
    );
    // React Native tracks unhandled rejections only in development builds.
    HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (id, error) => listener(error, false),
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  },
};
