import { useTranslation } from 'react-i18next';

import { PagePreview } from '@/components/pages/page-preview';
import { AppText, Hint } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fill, Row } from '@/components/ui/layout';
import { useApp, useAppState } from '@/hooks/use-app';
import { findPage, pageNumber } from '@/rules/story/story';

interface Props {
  storyId: string;
  pageId: string | null;
  onPick(pageId: string | null): void;
}

export function LinkField({ storyId, pageId, onPick }: Props) {
  const { t } = useTranslation();
  const { overlays } = useApp();
  const stories = useAppState((state) => state.stories);
  const target = pageId ? findPage(stories, pageId) : undefined;
  return (
    <>
      {target ? (
        <Row>
          <PagePreview page={target.page} width={128} height={72} />
          <Fill>
            <AppText>{t('pages.page', { number: pageNumber(target.story, target.page) })}</AppText>
            <Hint numberOfLines={2}>{target.story.title}</Hint>
          </Fill>
        </Row>
      ) : (
        <Hint color={pageId ? 'warningText' : 'softText'}>{t(pageId ? 'link.deleted' : 'link.none')}</Hint>
      )}
      <Row>
        <Button
          stacked
          icon="link"
          label={t('link.choose')}
          testID="choose-link"
          onPress={() => overlays.openSheet({ kind: 'link', storyId, pageId, onPick })}
        />
        {pageId && (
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
