import { createStore, useStore } from 'zustand';

import type { TextField } from '@/types/draft';

interface FormFocus {
  /** The field that was last typed in. The suggestions and the row tools work on it. */
  field: TextField | null;
  /** Past the text's end means at its end. */
  caret: number;
  /** A picked word has moved the caret, and the field must follow. */
  isCaretMoved: boolean;
  /** The field takes the keyboard as soon as it is drawn. */
  isWanted: boolean;
  /** The row whose spoken text and recording are laid open. */
  soundId: string | null;
}

export const formFocus = createStore<FormFocus>(() => ({
  field: null,
  caret: Infinity,
  isCaretMoved: false,
  isWanted: false,
  soundId: null,
}));

export const useFormFocus = <T>(select: (focus: FormFocus) => T) => useStore(formFocus, select);

export const isField = ({ field }: FormFocus, { itemId, name }: TextField) =>
  field?.itemId === itemId && field.name === name;

export const chooseField = ({ itemId, name }: TextField) =>
  formFocus.setState({ field: { itemId, name }, caret: Infinity, isCaretMoved: false, isWanted: false });

export function focusField(field: TextField) {
  chooseField(field);
  formFocus.setState({ isWanted: true, ...(field.name === 'spokenText' && { soundId: field.itemId }) });
}

export function toggleSound(itemId: string) {
  chooseField({ itemId, name: 'label' });
  formFocus.setState(({ soundId }) => ({ soundId: soundId === itemId ? null : itemId }));
}

export const resetFormFocus = () => formFocus.setState(formFocus.getInitialState());
