import { Keyboard, type TextInputProps } from 'react-native';

import { insertRow, rowIndex } from '@/rules/drafts/rows';
import type { Drafts } from '@/store/drafts/drafts';

import { focusField } from '../form-focus';

function focusRow(drafts: Drafts, index: number) {
  const cell = drafts.current()?.now.story.line[index];
  if (cell) focusField({ itemId: cell.id, name: 'label' });
  else Keyboard.dismiss();
}

export function insertAndFocus(drafts: Drafts, index: number) {
  drafts.change((story, context) => insertRow(story, index, context));
  focusRow(drafts, index);
}

/** Makes the return key go on to the row after this one. The title comes before the first row. */
export const goesOnFrom = (drafts: Drafts, itemId: string): TextInputProps => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  // react-native-web knows only this way to make the return key submit a field that wraps.
  blurOnSubmit: true,
  onSubmitEditing() {
    const story = drafts.current()?.now.story;
    if (story) focusRow(drafts, rowIndex(story, itemId) + 1);
  },
});
