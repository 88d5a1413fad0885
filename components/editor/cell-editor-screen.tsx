import { CellFace } from '@/components/cell/cell-face';
import { placeName } from '@/components/pages/page-name';
import { PictureSources } from '@/components/pictures/picture-sources';
import { Hint } from '@/components/ui/app-text';
import { Fill, Form, Later, Row, Section } from '@/components/ui/layout';
import { TaskButton } from '@/components/ui/task-button';
import { Toggle } from '@/components/ui/toggle';
import { useApp } from '@/hooks/use-app';
import { useDraft, useFormDraft } from '@/hooks/use-draft';
import { useRoutes, type ScreenProps } from '@/hooks/use-routes';
import { t } from '@/locales';
import { cellAfter, isOnSidePage, openCell } from '@/rules/drafts/draft';
import { staleSounds } from '@/rules/drafts/items';
import { faceOf } from '@/rules/story/face';
import { spokenTextOf, type FoundCell } from '@/rules/story/story';
import { patchCells } from '@/rules/story/story-edits';
import { looksNonEnglish } from '@/rules/words/non-english';
import type { Cell } from '@/types/story';

import { ColourChoice } from './colour-choice';
import { DraftField } from './draft-field';
import { FormFrame } from './form-frame';
import { ClosedLinkNote, SoundNotes } from './item-notes';
import { LinkField } from './link-field';
import { RecordingControls } from './recording-controls';
import { VisibilityField } from './visibility-field';

const PREVIEW_SIDE = 88;

export function CellEditorScreen({ route }: ScreenProps<'CellEditor'>) {
  useFormDraft(route);
  const found = useDraft(({ now }) => openCell(now));
  return found && <CellEditor key={found.cell.id} found={found} />;
}

function CellEditor({ found }: { found: FoundCell }) {
  const { drafts } = useApp();
  const { story, cell, sidePage } = found;
  const { id } = cell;
  const isLinkedFromDraft = useDraft(isOnSidePage);
  const soundsStale = useDraft(({ now }) => Object.values(staleSounds(now, id)).includes(true));
  const languageHint = !cell.audio && looksNonEnglish(spokenTextOf(cell)) ? t('form.nonEnglish') : undefined;
  const hasNext = !sidePage || !!cellAfter(story, id);
  const change = (patch: Partial<Cell>) => drafts.change((now) => patchCells(now, [id], patch));

  return (
    <FormFrame title={placeName(found)} firstItemId={id} tools={hasNext && <SaveAndNext />}>
      <Form>
        {isLinkedFromDraft && <Hint>{t('cellEditor.newSidePage')}</Hint>}
        <Row>
          <CellFace testID="cell-preview" face={faceOf(cell)} width={PREVIEW_SIDE} height={PREVIEW_SIDE} />
          <Fill>
            <DraftField
              itemId={id}
              name="label"
              label={t('cellEditor.label')}
              testID="cell-label"
              hint={cell.spokenText ? undefined : languageHint}
            />
          </Fill>
        </Row>
        <DraftField
          itemId={id}
          name="spokenText"
          label={t('cellEditor.spoken')}
          placeholder={t('cellEditor.spokenPlaceholder')}
          testID="cell-spoken"
          hint={cell.spokenText ? languageHint : undefined}
        />
        {soundsStale && <SoundNotes item={cell} />}
        <VisibilityField story={story} cell={cell} />
        <Section title={t('pictures.title')}>
          <PictureSources itemId={id} />
        </Section>
        <Section title={t('audio.title')}>
          <RecordingControls itemId={id} audio={cell.audio} />
        </Section>
        <Later>
          <Section title={t('cellEditor.look')}>
            <ColourChoice value={cell.bgColor} onChange={(bgColor) => change({ bgColor })} />
            <Toggle
              label={t('cellEditor.core')}
              hint={t('cellEditor.coreHint')}
              testID="cell-core"
              value={cell.isCore}
              onChange={(isCore) => change({ isCore })}
            />
          </Section>
          <Section title={t('link.title')}>
            <ClosedLinkNote cell={cell} />
            <LinkField
              storyId={story.id}
              cellId={cell.linkCellId}
              onPick={(linkCellId) => change({ linkCellId })}
            />
          </Section>
        </Later>
      </Form>
    </FormFrame>
  );
}

function SaveAndNext() {
  const { drafts } = useApp();
  const routes = useRoutes();
  return (
    <TaskButton
      compact
      icon="arrow-forward"
      label={t('cellEditor.saveAndNext')}
      testID="save-next"
      onPress={() => drafts.saveAndNext((cellId) => routes.setParams({ cellId }))}
    />
  );
}
