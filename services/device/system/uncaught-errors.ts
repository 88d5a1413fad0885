export function watchUncaughtErrors(report: (error: unknown) => void) {
  const standardHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    report(error);
    // A release build would close the app, and a communicator may be unable to open it again.
    if (__DEV__) standardHandler(error, isFatal);
  });
}
