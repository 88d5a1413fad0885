import { pageName } from '@/components/pages/page-name';
import { PagePreview } from '@/components/pages/page-preview';
import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Row } from '@/components/ui/layout';
import { useApp, useAppState } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { t } from '@/locales';
import { pageOf } from '@/rules/story/pages';
import { findCell, findCellIn } from '@/rules/story/story';

interface Props {
  storyId: string;
  cellId: string | null;
  onPick(cellId: string | null): void;
}

export function LinkField({ storyId, cellId, onPick }: Props) {
  const { overlays, drafts } = useApp();
  const inDraft = useDraft(({ now }) => findCell(now.story, cellId ?? ''));
  const target = useAppState(({ stories }) => inDraft ?? (cellId ? findCellIn(stories, cellId) : undefined));
  const page = target && pageOf(target.story, target.cell.id);
  return (
    <>
      {target && page ? (
        <Row>
          <PagePreview page={page} width={128} height={72} />
          <Fill>
            <AppText>{pageName(page)}</AppText>
            <Hint numberOfLines={2}>{target.story.title}</Hint>
          </Fill>
        </Row>
      ) : (
        <Hint color={cellId ? 'warningText' : 'softText'}>{t(cellId ? 'link.deleted' : 'link.none')}</Hint>
      )}
      <Row>
        <Button
          stacked
          icon="link"
          label={t('link.choose')}
          testID="choose-link"
          onPress={() =>
            overlays.openSheet({ kind: 'link', storyId, cellId, onPick, onNewPage: drafts.addSidePage })
          }
        />
        {cellId && (
          <Button
            stacked
            icon="unlink"
            label={t('link.remove')}
            testID="remove-link"
            onPress={() => onPick(null)}
          />
        )}
      </Row>
    </>
  );
}
