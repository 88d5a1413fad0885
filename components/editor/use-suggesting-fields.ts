import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { FieldProps } from '@/components/ui/field';
import { completeWord, wordAtCursor } from '@/rules/words/typed-words';

interface Caret<Name> {
  field: Name;
  /** Past the text's end means at its end. */
  at: number;
  /** A picked word has moved it, and the field must follow. */
  moved?: boolean;
}

/** Follows the caret through a form's fields, so that one suggestion bar serves them all. */
export function useSuggestingFields<Name extends string>(
  firstField: Name,
  read: (field: Name) => string,
  write: (field: Name, text: string) => void,
) {
  const inputs = useRef(new Map<Name, TextInput | null>());
  const [caret, setCaret] = useState<Caret<Name>>({ field: firstField, at: Infinity });
  const text = read(caret.field);
  const at = Math.min(caret.at, text.length);
  const focus = (field: Name) => inputs.current.get(field)?.focus();

  return {
    focus,
    prefix: wordAtCursor(text, at),

    complete(word: string) {
      const completed = completeWord(text, at, word);
      focus(caret.field);
      write(caret.field, completed.text);
      setCaret({ field: caret.field, at: completed.cursor, moved: true });
    },

    propsFor: (field: Name): Omit<FieldProps, 'label'> => ({
      ref: (input) => void inputs.current.set(field, input),
      value: read(field),
      selection: caret.moved && caret.field === field ? { start: at, end: at } : undefined,
      onFocus: () => setCaret((now) => (now.field === field ? now : { field, at: Infinity })),
      onSelectionChange: ({ nativeEvent }) =>
        setCaret((now) => (now.field === field ? { field, at: nativeEvent.selection.end } : now)),
      onChangeText(typed) {
        write(field, typed);
        setCaret((now) => ({ field, at: now.field === field && now.at < text.length ? now.at : Infinity }));
      },
    }),
  };
}
