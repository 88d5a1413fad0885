import { Gauge } from '@/components/editor/gauge';
import { Hint } from '@/components/ui/app-text';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';

export function PhotoProgress() {
  const photos = useDraft((draft) => draft.photos);
  if (!photos) return null;
  const { done, total } = photos;
  const text =
    total > 1 ? t('pictures.importingSeveral', { number: done + 1, total }) : t('pictures.importing');
  return (
    <>
      <Hint role="status">{text}</Hint>
      {total > 1 && <Gauge role="progressbar" label={text} testID="photo-progress" fraction={done / total} />}
    </>
  );
}
