/** The page's style sheet has the rule for this. */
export const steadyProps = { dataSet: { steady: true } };

export const unreachableProps = (unreachable: boolean) => ({
  'aria-hidden': unreachable || undefined,
  inert: unreachable,
});

/** A browser will not hide from a screen reader what holds the focus. */
function dropFocus(screens: HTMLElement | null) {
  const focused = document.activeElement;
  if (focused instanceof HTMLElement && screens?.contains(focused)) focused.blur();
}

/** `inert` would restyle every screen. The backdrop stops pointers, and the press input keeps keys out. */
export const coveredProps = (covered: boolean) =>
  covered ? { 'aria-hidden': true, dataSet: { covered }, ref: dropFocus } : {};
