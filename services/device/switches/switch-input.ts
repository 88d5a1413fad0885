import type { KeyPress, SwitchInput } from '@/services/interfaces/switches';

const MODIFIER = /^(Shift|Control|Alt|Meta|OS)(Left|Right)$|^(Caps|Num|Scroll)Lock$|^Fn$/;

export interface KeySource extends Omit<SwitchInput, 'listen'> {
  /** `report` answers whether the key was taken. Returns a way to stop. */
  open(report: (press: KeyPress) => boolean, reportRelease: (key: string) => void): () => void;
}

/** Shares one subscription to the keyboard among any number of listeners. */
export function createSwitchInput(source: KeySource): SwitchInput {
  const listeners = new Set<{ hear: (press: KeyPress) => boolean; onRelease?: (key: string) => void }>();
  let close: (() => void) | undefined;

  function report(press: KeyPress) {
    if (MODIFIER.test(press.key)) return false;
    // A copy, so that a screen opened by this press does not hear it too.
    return [...listeners].map((listener) => listeners.has(listener) && listener.hear(press)).includes(true);
  }

  const reportRelease = (key: string) => listeners.forEach(({ onRelease }) => onRelease?.(key));

  return {
    problem: source.problem,
    reclaimFocus: source.reclaimFocus,

    listen(hear, onRelease) {
      const listener = { hear, onRelease };
      listeners.add(listener);
      close ??= source.open(report, reportRelease);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        close?.();
        close = undefined;
      };
    },
  };
}
