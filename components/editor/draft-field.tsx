import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { textIn } from '@/rules/drafts/items';
import { lengthError, titleError } from '@/rules/drafts/text-errors';
import type { TextField } from '@/types/draft';

import { chooseField, formFocus, isField, useFormFocus } from './form-focus';

interface Props extends FieldProps, TextField {
  /** Sees each new text first, and says whether it has dealt with it. */
  intercept?(typed: string, previous: string): boolean;
}

/** A text of the open draft. It reports its caret, so that one suggestion bar serves a whole form. */
export function DraftField({ itemId, name, intercept, ...rest }: Props) {
  const { drafts } = useApp();
  const field = { itemId, name };
  const input = useRef<TextInput>(null);
  const text = useDraft(({ now }) => textIn(now.story, field)) ?? '';
  const isRefusedTitle = useDraft(
    ({ now, problem }) => !!problem && name === 'label' && itemId === now.story.id,
  );
  const isWanted = useFormFocus((focus) => focus.isWanted && isField(focus, field));
  const movedTo = useFormFocus((focus) => (focus.isCaretMoved && isField(focus, field) ? focus.caret : null));

  useEffect(() => {
    if (!isWanted) return;
    input.current?.focus();
    formFocus.setState({ isWanted: false });
  }, [isWanted]);

  function type(typed: string) {
    const focus = formFocus.getState();
    if (isField(focus, field) && focus.caret < text.length) formFocus.setState({ isCaretMoved: false });
    else chooseField(field);
    if (!intercept?.(typed, text)) drafts.type(field, typed);
  }

  return (
    <Field
      ref={input}
      multiline
      value={text}
      error={isRefusedTitle ? titleError(text) : lengthError(text, name)}
      selection={movedTo === null ? undefined : { start: movedTo, end: movedTo }}
      onFocus={() => isField(formFocus.getState(), field) || chooseField(field)}
      onSelectionChange={({ nativeEvent }) => {
        if (isField(formFocus.getState(), field))
          formFocus.setState({ caret: nativeEvent.selection.end, isCaretMoved: false });
      }}
      onChangeText={type}
      {...rest}
    />
  );
}
