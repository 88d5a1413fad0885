/** Android's Back reaches the app through `BackHandler`, and iOS has none. */
export function watchBrowserBack(_goBack: () => boolean) {}
