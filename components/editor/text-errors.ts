import { MAX_LABEL_LENGTH } from '@/constants/limits';
import { t } from '@/locales';
import { textLength } from '@/rules/words/text';

/** Fields take any length and say what is over, so that pasted text is never cut silently. */
export function lengthError(text: string, limit = MAX_LABEL_LENGTH): string | undefined {
  const length = textLength(text);
  return length > limit ? t('form.tooLong', { length, limit }) : undefined;
}

export const titleError = (title: string) =>
  textLength(title) === 0 ? t('form.needsTitle') : lengthError(title);
