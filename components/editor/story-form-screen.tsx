import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PictureButton } from '@/components/pictures/picture-button';
import { AppText, Hint } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Form } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { CELLS_PER_STORY } from '@/constants/limits';
import { useApp, useAppState } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';
import type { ScreenProps } from '@/hooks/use-routes';
import { useWordCounting } from '@/hooks/use-word-help';
import { looksNonEnglish } from '@/rules/words/non-english';
import { countTo } from '@/rules/numbers';
import { liveStory } from '@/rules/story/story';
import { mapChanged, patched } from '@/rules/story/story-edits';
import { tidyText } from '@/rules/words/text';
import type { Story } from '@/types/story';

import { SaveButton } from './save-button';
import { SuggestionBar } from './suggestion-bar';
import { lengthError, titleError } from './text-errors';
import { useSuggestingFields } from './use-suggesting-fields';

/** Row 0 is the title and its cover, and rows 1 to 8 are the cells. */
type Values = Record<`text${number}`, string> & Record<`image${number}`, string | null>;
const ROWS = countTo(CELLS_PER_STORY + 1);

function valuesOf(story: Story | undefined): Values {
  const rows = story ? [{ label: story.title, imageId: story.coverImageId }, ...story.line] : [];
  const values: Values = {};
  for (const row of ROWS) {
    values[`text${row}`] = rows[row]?.label ?? '';
    values[`image${row}`] = rows[row]?.imageId ?? null;
  }
  return values;
}

export function StoryFormScreen({ route, navigation }: ScreenProps<'StoryForm'>) {
  const { t } = useTranslation();
  const { edits, overlays, player } = useApp();
  const slot = route.params;
  const story = useAppState(({ stories }) => liveStory(stories, slot.storyId ?? ''));
  const draftKey = story?.id ?? `${slot.style}-${slot.slotIndex}`;
  const saved = valuesOf(story);
  const draft = useDraft(draftKey, saved);
  const textIn = (row: number) => draft.values[`text${row}`] ?? '';
  const imageIn = (row: number) => draft.values[`image${row}`] ?? null;
  const fields = useSuggestingFields<`text${number}`>(
    'text0',
    (field) => draft.values[field] ?? '',
    draft.type,
  );
  const { countPick, countSaved } = useWordCounting(draftKey);
  const [triedSaving, setTriedSaving] = useState(false);
  const errorIn = (row: number) => (row === 0 ? titleError(textIn(0)) : lengthError(textIn(row)));

  async function save() {
    setTriedSaving(true);
    const wrongRow = ROWS.find(errorIn);
    if (wrongRow !== undefined) {
      fields.focus(`text${wrongRow}`);
      return overlays.warn(errorIn(wrongRow) ?? '');
    }
    const rows = ROWS.slice(1).map((row) => ({ label: tidyText(textIn(row)), imageId: imageIn(row) }));
    const fill = (now: Story) =>
      patched(now, {
        title: tidyText(textIn(0)),
        coverImageId: imageIn(0),
        line: mapChanged(now.line, (cell, index) => patched(cell, rows[index] ?? {})),
      });
    const savedStory = await (story
      ? edits.editStory('editStory', story.id, fill)
      : edits.addStory(slot, fill));
    if (!savedStory) return;
    countSaved(
      ROWS.map((row) => saved[`text${row}`] ?? ''),
      ROWS.map(textIn),
    );
    draft.discard();
    navigation.goBack();
    player.show(savedStory.id);
  }

  return (
    <Screen
      typing
      title={t(story ? 'storyForm.edit' : 'storyForm.new')}
      draft={{ undo: draft.undo }}
      actions={<SaveButton onSave={save} />}
    >
      <Form>
        {ROWS.map((row) => (
          <Field
            key={row}
            {...fields.propsFor(`text${row}`)}
            label={row === 0 ? t('storyForm.title') : t('common.cell', { position: row })}
            labelHidden={row > 0}
            placeholder={row === 1 ? t('storyForm.firstCell') : undefined}
            testID={row === 0 ? 'story-title' : `story-label-${row}`}
            error={row === 0 && !triedSaving ? lengthError(textIn(0)) : errorIn(row)}
            hint={row > 0 && looksNonEnglish(textIn(row)) ? t('form.nonEnglish') : undefined}
            returnKeyType={row < CELLS_PER_STORY ? 'next' : 'done'}
            submitBehavior={row < CELLS_PER_STORY ? 'submit' : 'blurAndSubmit'}
            blurOnSubmit={row === CELLS_PER_STORY}
            onSubmitEditing={() => fields.focus(`text${row + 1}`)}
            before={
              row > 0 && (
                <AppText aria-hidden bold centered compact style={styles.number}>
                  {row}
                </AppText>
              )
            }
            after={
              <PictureButton
                name={row === 0 ? t('storyForm.cover') : t('storyForm.picture', { position: row })}
                testID={`story-picture-${row}`}
                draftKey={draftKey}
                label={textIn(row)}
                imageId={imageIn(row)}
                onPick={(imageId) => draft.change(`image${row}`, imageId)}
              />
            }
          />
        ))}
        <Hint>{t('storyForm.hint')}</Hint>
      </Form>
      <SuggestionBar fields={fields} onPicked={countPick} />
    </Screen>
  );
}

const styles = StyleSheet.create({ number: { width: 16 } });
