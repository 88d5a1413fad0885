import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import { MAX_PASTE_LENGTH } from '@/constants/limits';

/**
 * Chromium lays a text area out again for each line that a keyboard's clipboard or dictation inserts, which
 * takes seconds for a long text. This puts it into the field inside `around` in one piece, or refuses it.
 */
export function useBulkInsertion(around: RefObject<View | null>, refuse: () => void) {
  const intercept = useEffectEvent((event: InputEvent) => {
    const { data, inputType, target } = event;
    if (!data) return;
    if (data.length > MAX_PASTE_LENGTH) {
      event.preventDefault();
      refuse();
    } else if (inputType === 'insertText' && data.includes('\n') && target instanceof HTMLTextAreaElement) {
      event.preventDefault();
      target.setRangeText(data, target.selectionStart, target.selectionEnd, 'end');
      target.dispatchEvent(new Event('input', { bubbles: true }));
    }
  });
  useEffect(() => {
    const element: unknown = around.current;
    if (!(element instanceof HTMLElement)) return;
    const listener = (event: InputEvent) => intercept(event);
    element.addEventListener('beforeinput', listener);
    return () => element.removeEventListener('beforeinput', listener);
  }, [around]);
}
