import type { KeySource } from './switch-input';

const FIELDS = 'input, textarea, select';
const BUTTONS = 'button, a[href], [tabindex="0"]';
const BUTTON_KEYS = ['Space', 'Enter', 'NumpadEnter'];

const takenKeys = new Set<string>();

function isOnControl({ target, code }: KeyboardEvent) {
  if (!(target instanceof Element)) return false;
  return target.matches(FIELDS) || (target.matches(BUTTONS) && BUTTON_KEYS.includes(code));
}

function swallow(event: KeyboardEvent) {
  event.preventDefault();
  event.stopPropagation();
}

/** A focused button is clicked by the key-up. */
function onKeyUp(event: KeyboardEvent) {
  if (takenKeys.delete(event.code)) swallow(event);
}

export const keySource: KeySource = {
  open(report, reportRelease) {
    const onRelease = ({ code }: KeyboardEvent) => reportRelease(code);

    function onKeyDown(event: KeyboardEvent) {
      // On-screen keyboards and autofill send key-downs without a code.
      if (event.code && report({ key: event.code, repeat: event.repeat, onControl: isOnControl(event) })) {
        takenKeys.add(event.code);
        swallow(event);
      } else if (!event.repeat) {
        takenKeys.delete(event.code);
      }
    }

    // The capture phase comes before a focused button's own handling.
    window.addEventListener('keydown', onKeyDown, true);
    // Never removed, because a press can close the last listener before its key comes up.
    window.addEventListener('keyup', onKeyUp, true);
    window.addEventListener('keyup', onRelease, true);
    return () => {
      window.removeEventListener('keydown', onKeyDown, true);
      window.removeEventListener('keyup', onRelease, true);
    };
  },

  reclaimFocus() {
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  },
};
