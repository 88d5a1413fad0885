import { StateChoice } from '@/components/visibility/mask-choices';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';
import { isNewPage, openCell } from '@/rules/drafts/draft';
import { maskCells } from '@/rules/visibility/masking';
import type { Cell, Story } from '@/types/story';

import { MaskNote, PlanNote } from './mask-notes';
import { Note } from './note';

/** Shown, Dimmed or Hidden for the Cell Editor's cell, and what follows from it. */
export function VisibilityField({ story, cell }: { story: Story; cell: Cell }) {
  const { drafts } = useApp();
  const isHidden = cell.visibility === 'hidden';
  const startedHidden = useDraft(({ now, undo: [first = now] }) => {
    const opened = openCell(first)?.cell;
    return isNewPage(first) && opened?.id === cell.id && opened.visibility === 'hidden';
  });
  return (
    <>
      <StateChoice
        value={cell.visibility}
        onChange={(visibility) => drafts.change((now) => maskCells(now, [cell.id], { visibility }))}
      />
      {isHidden && startedHidden ? (
        <Note isWarning icon="eye-off" text={t('notes.startsHidden')} testID="mask-note" />
      ) : (
        <MaskNote itemId={cell.id} />
      )}
      <PlanNote cellId={cell.id} />
      {isHidden && cell.imageId !== null && cell.imageId === story.coverImageId && (
        <Note icon="image" text={t('visibility.stillCover')} testID="cover-note" />
      )}
      <MaskNote itemId={story.id} />
    </>
  );
}
