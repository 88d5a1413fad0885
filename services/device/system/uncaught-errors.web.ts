export function watchUncaughtErrors(report: (error: unknown) => void) {
  window.addEventListener('error', (event) => report(event.error));
  window.addEventListener('unhandledrejection', (event) => report(event.reason));
}
