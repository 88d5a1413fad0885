import { openCell } from '@/rules/drafts/draft';
import type { FormScreen } from '@/types/draft';
import type { Settings } from '@/types/settings';
import type { Story } from '@/types/story';

import { settled } from './manual-clock';
import { cellAt, launchWith, present } from './test-app';

/** The unlocked app, with the moves that an editor makes in the forms of `story`. */
export async function launchForms(story: Story, others: Story[] = [], settings?: Partial<Settings>) {
  const test = await launchWith([story, ...others], settings);
  const { drafts, navigator, overlays } = test.app;
  const { id: storyId, style } = story;
  await test.unlock();

  const draft = () => present(drafts.current());
  const saved = () => test.story(storyId);
  const rowId = (position: number) => cellAt(draft().now.story, position).id;
  const openCellId = () => present(openCell(draft().now)).cell.id;
  const typeIn = (itemId: string, text: string) => drafts.type({ itemId, name: 'label' }, text);
  function open(form: FormScreen) {
    navigator.push(form);
    drafts.open(form);
  }

  return {
    ...test,
    drafts,
    draft,
    saved,
    rowId,
    openCellId,
    savedLabels: () => saved().line.map(({ label }) => label),
    openForm: () => open({ name: 'StoryForm', params: { style, slotIndex: 0, storyId } }),
    openNewStory: () => open({ name: 'StoryForm', params: { style, slotIndex: 9 } }),
    openCell: (position: number) =>
      open({ name: 'CellEditor', params: { storyId, cellId: cellAt(saved(), position).id } }),
    openNewPage: () => open({ name: 'CellEditor', params: { storyId } }),
    typeTitle: (text: string) => typeIn(draft().now.story.id, text),
    typeRow: (position: number, text: string) => typeIn(rowId(position), text),
    typeLabel: (text: string) => typeIn(openCellId(), text),
    back: () => drafts.back(navigator.back),

    async answer(choice: 'confirm' | 'discard' | 'cancel') {
      const question = present(test.state().question);
      overlays.closeTop();
      if (choice === 'confirm') question.onConfirm();
      if (choice === 'discard') present(question.onDiscard)();
      await settled();
    },

    async lockByItself() {
      test.app.setInBackground(true);
      await test.clock.advance(5 * 60_000);
      test.app.setInBackground(false);
      navigator.toLibrary();
    },

    /** Photos take until the returned function is called. */
    slowPhotos() {
      const { photos } = test.services;
      const { prepare } = photos;
      let release = () => {};
      const gate = new Promise<void>((resolve) => (release = resolve));
      photos.prepare = (uri, crop) => gate.then(() => prepare(uri, crop));
      return () => {
        release();
        return settled();
      };
    },
  };
}

export type Forms = Awaited<ReturnType<typeof launchForms>>;
