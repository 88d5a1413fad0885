import { useDraft, useFormDraft } from '@/hooks/use-draft';
import type { ScreenProps } from '@/hooks/use-routes';
import { t } from '@/locales';

import { FormFrame } from './form-frame';
import { RowList } from './story-form/row-list';
import { RowTools } from './story-form/row-tools';

/** The one place where a whole story is put together. */
export function StoryFormScreen({ route }: ScreenProps<'StoryForm'>) {
  useFormDraft(route);
  const storyId = useDraft(({ now }) => now.story.id);
  if (!storyId) return null;
  return (
    <FormFrame
      title={t(route.params.storyId ? 'storyForm.edit' : 'storyForm.new')}
      firstItemId={storyId}
      tools={<RowTools />}
    >
      <RowList storyId={storyId} />
    </FormFrame>
  );
}
