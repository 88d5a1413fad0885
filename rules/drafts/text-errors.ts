import { MAX_LABEL_LENGTH, MAX_SPOKEN_LENGTH } from '@/constants/limits';
import { t } from '@/locales';
import { textLength } from '@/rules/words/text';
import type { TextField, TextProblem, Version } from '@/types/draft';

import { rewrittenFields, textIn } from './items';

/** A field keeps text that is over its limit and says so, so that nothing is cut silently. */
export function lengthError(text: string, name: TextField['name'] = 'label'): string | undefined {
  const limit = name === 'label' ? MAX_LABEL_LENGTH : MAX_SPOKEN_LENGTH;
  const length = textLength(text);
  return length > limit ? t('form.tooLong', { length, limit }) : undefined;
}

export const titleError = (title: string) =>
  textLength(title) === 0 ? t('form.needsTitle') : lengthError(title, 'label');

export function firstProblem(version: Version): TextProblem | null {
  const { story } = version;
  const inTitle = version.trail.length === 0 && titleError(story.title);
  if (inTitle) return { itemId: story.id, name: 'label', text: inTitle };
  for (const field of rewrittenFields(version)) {
    const text = lengthError(textIn(story, field), field.name);
    if (text) return { ...field, text };
  }
  return null;
}
