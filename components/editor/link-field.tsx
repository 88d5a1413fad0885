import { useTranslation } from 'react-i18next';

import { pageName } from '@/components/pages/page-name';
import { PagePreview } from '@/components/pages/page-preview';
import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Row } from '@/components/ui/layout';
import { useApp, useAppState } from '@/hooks/use-app';
import { pageOf } from '@/rules/story/pages';
import { findCellIn } from '@/rules/story/story';

interface Props {
  storyId: string;
  cellId: string | null;
  onPick(cellId: string | null): void;
}

export function LinkField({ storyId, cellId, onPick }: Props) {
  const { t } = useTranslation();
  const { overlays, navigator } = useApp();
  const stories = useAppState((state) => state.stories);
  const target = cellId ? findCellIn(stories, cellId) : undefined;
  const page = target && pageOf(target.story, target.cell.id);
  const onNewPage = () => navigator.push({ name: 'CellEditor', params: { storyId, side: true } });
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
          onPress={() => overlays.openSheet({ kind: 'link', storyId, cellId, onPick, onNewPage })}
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
