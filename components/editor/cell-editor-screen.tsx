import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CellFace } from '@/components/cell/cell-face';
import { PictureSources } from '@/components/pictures/picture-sources';
import { Field } from '@/components/ui/field';
import { Fill, Form, Later, Row, Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Toggle } from '@/components/ui/toggle';
import { StateChoice } from '@/components/visibility/mask-choices';
import { MAX_SPOKEN_LENGTH } from '@/constants/limits';
import { useApp, useAppState } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import { useRecorder } from '@/hooks/use-recorder';
import { useRoutes, type ScreenProps } from '@/hooks/use-routes';
import { useWordCounting } from '@/hooks/use-word-help';
import { faceOf } from '@/rules/story/face';
import { looksNonEnglish } from '@/rules/words/non-english';
import { newCellAt, nextPagePosition } from '@/rules/story/page-edits';
import { blankCell, findCell, liveStory, spokenTextOf } from '@/rules/story/story';
import { tidyText } from '@/rules/words/text';
import type { Routes } from '@/types/navigation';
import type { Cell } from '@/types/story';

import { ColourChoice } from './colour-choice';
import { LinkField } from './link-field';
import { RecordingControls } from './recording-controls';
import { SaveButton } from './save-button';
import { SuggestionBar } from './suggestion-bar';
import { lengthError } from './text-errors';
import { useSuggestingFields } from './use-suggesting-fields';

export function CellEditorScreen({ route, navigation }: ScreenProps<'CellEditor'>) {
  const { storyId, cellId, side } = route.params;
  const story = useAppState(({ stories }) => liveStory(stories, storyId));
  const [newId] = useState(useApp().services.device.newId);
  const found =
    story &&
    (cellId
      ? findCell(story, cellId)
      : side
        ? { cell: blankCell(newId), position: 1 }
        : { cell: newCellAt(story.line, story.line.length, newId), position: nextPagePosition(story) });
  const isGone = !found;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);
  return found && <CellEditor {...route.params} saved={found.cell} position={found.position} />;
}

function CellEditor({
  storyId,
  cellId,
  side,
  saved,
  position,
}: Routes['CellEditor'] & { saved: Cell; position: number }) {
  const { t } = useTranslation();
  const { edits, overlays } = useApp();
  const routes = useRoutes();
  const draft = useDraft(saved.id, saved);
  const { values: cell, change } = draft;
  const fields = useSuggestingFields<'label' | 'spokenText'>('label', (field) => cell[field], draft.type);
  const recorder = useRecorder(saved.id, (audio) => change('audio', audio));
  const { countPick, countSaved } = useWordCounting(saved.id);
  const [importing, setImporting] = useState(false);
  const labelError = lengthError(cell.label);
  const spokenError = lengthError(cell.spokenText, MAX_SPOKEN_LENGTH);
  const languageHint = !cell.audio && looksNonEnglish(spokenTextOf(cell)) ? t('form.nonEnglish') : undefined;

  async function save() {
    const error = labelError ?? spokenError;
    if (error) return overlays.warn(error);
    const audio = (recorder.state.phase === 'recording' && (await recorder.stop())) || cell.audio;
    const texts = { label: tidyText(cell.label), spokenText: tidyText(cell.spokenText) };
    const changes = { ...draft.changes, ...texts, audio };
    const addPage = side ? edits.addSidePage : edits.addPage;
    if (
      !(await (cellId
        ? edits.saveCell(storyId, cellId, changes)
        : addPage(storyId, { ...saved, ...changes })))
    )
      return;
    countSaved([saved.label, saved.spokenText], [texts.label, texts.spokenText]);
    draft.discard();
    routes.goBack();
  }

  return (
    <Screen
      typing
      title={t('common.cell', { position })}
      draft={{ undo: draft.undo }}
      actions={<SaveButton onSave={save} disabled={importing} />}
    >
      <Form>
        <Row>
          <CellFace testID="cell-preview" face={faceOf(cell)} width={88} height={88} />
          <Fill>
            <Field
              {...fields.propsFor('label')}
              multiline
              label={t('cellEditor.label')}
              testID="cell-label"
              error={labelError}
              hint={cell.spokenText ? undefined : languageHint}
            />
          </Fill>
        </Row>
        <Field
          {...fields.propsFor('spokenText')}
          multiline
          label={t('cellEditor.spoken')}
          placeholder={t('cellEditor.spokenPlaceholder')}
          testID="cell-spoken"
          error={spokenError}
          hint={cell.spokenText ? languageHint : undefined}
        />
        <StateChoice value={cell.visibility} onChange={(visibility) => change('visibility', visibility)} />
        <Section title={t('pictures.title')}>
          <PictureSources
            draftKey={saved.id}
            label={cell.label}
            imageId={cell.imageId}
            onPick={(imageId) => change('imageId', imageId)}
            onImportingChange={setImporting}
          />
        </Section>
        <Section title={t('audio.title')}>
          <RecordingControls recorder={recorder} audio={cell.audio} onDelete={() => change('audio', null)} />
        </Section>
        <Later>
          <Section title={t('cellEditor.look')}>
            <ColourChoice value={cell.bgColor} onChange={(bgColor) => change('bgColor', bgColor)} />
            <Toggle
              label={t('cellEditor.core')}
              hint={t('cellEditor.coreHint')}
              testID="cell-core"
              value={cell.isCore}
              onChange={(isCore) => change('isCore', isCore)}
            />
          </Section>
          <Section title={t('link.title')}>
            <LinkField
              storyId={storyId}
              cellId={cell.linkCellId}
              onPick={(linkCellId) => change('linkCellId', linkCellId)}
            />
          </Section>
        </Later>
      </Form>
      <SuggestionBar fields={fields} onPicked={countPick} />
    </Screen>
  );
}
