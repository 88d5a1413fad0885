/** How many history entries the app lays over its page: enough for Back pressed twice before it can answer. */
const SPARE_ENTRIES = 2;

const depth = (): number => history.state?.depth ?? 0;

// Going forward is preferred to adding entries, which Chromium skips when they are added after a Back with no
// touch in between.
function returnToTop() {
  if (depth() === 0)
    for (let added = 1; added <= SPARE_ENTRIES; added += 1) history.pushState({ depth: added }, '');
  else if (depth() < SPARE_ENTRIES) history.go(SPARE_ENTRIES - depth());
}

/** Hands the browser's Back to `goBack`, and leaves the app only when that answers false. */
export function watchBrowserBack(goBack: () => boolean) {
  returnToTop();
  window.addEventListener('popstate', () => {
    if (depth() === SPARE_ENTRIES) return;
    if (goBack()) returnToTop();
    else history.go(-depth() - 1);
  });
  // The app is still in use: there was no page to leave to, or Forward has brought it back.
  for (const type of ['pointerup', 'keydown']) window.addEventListener(type, returnToTop, true);
}
