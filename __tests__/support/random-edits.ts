import fc from 'fast-check';

import { binOf, liveCells, livePages, liveStories } from '@/rules/story/story';
import { STYLES, VISIBILITIES, type Mask, type Story } from '@/types/story';

import { LABELS } from './stories';
import { present, type TestApp } from './test-app';

export const anyMask: fc.Arbitrary<Partial<Mask>> = fc.record(
  {
    visibility: fc.constantFrom(...VISIBILITIES),
    dimOpacity: fc.constantFrom(null, 0.05, 0.4, 0.95),
    dimmedActive: fc.constantFrom(null, true, false),
  },
  { requiredKeys: [] },
);

export const pick = <T>(items: readonly T[], choice: number): T | undefined => items[choice % items.length];

export interface Choices {
  first: number;
  second: number;
  text: string;
  mask: Partial<Mask>;
}

/** Can be run again after a failure, as an editor would press Save again. */
export type Save = () => Promise<boolean>;
/** Gives nothing when there is nothing to do it to. */
type Edit = (test: TestApp, choices: Choices) => Save | undefined | Promise<Save | undefined>;

const takePhoto = ({ app }: TestApp) => app.media.attachPhoto('draft', 'file:///tmp/photo', 'camera');
const directionOf = (choice: number) => (choice % 2 ? 1 : -1);

/** An edit of one of the stories on the grids, with one of its pages and one of its cells to hand. */
const ofStory =
  (
    edit: (
      test: TestApp,
      target: Choices & { story: Story; id: string; pageId: string; cellId: string },
    ) => ReturnType<Edit>,
  ): Edit =>
  (test, choices) => {
    const story = pick(liveStories(test.state().stories), choices.first);
    if (!story) return undefined;
    const pageId = present(pick(livePages(story), choices.second)).id;
    const cellId = present(pick(liveCells(story), choices.second)).id;
    return edit(test, { ...choices, story, id: story.id, pageId, cellId });
  };

export const EDITS = {
  async fillInForm(test, { first, second, text }) {
    const slot = { style: present(pick(STYLES, first)), slotIndex: second % 2 };
    const imageId = second % 3 ? null : await takePhoto(test);
    const rows = LABELS.map((label, index) => ({ label, imageId: index === 1 ? imageId : null }));
    return () => test.app.edits.saveStoryForm(slot, { title: text, coverImageId: imageId, rows });
  },
  rename: ofStory(
    ({ app }, { id, text }) =>
      () =>
        app.edits.renameStory(id, text),
  ),
  duplicate: ofStory(
    ({ app }, { id }) =>
      () =>
        app.edits.duplicateStory(id),
  ),
  deleteStory: ofStory(
    ({ app }, { id }) =>
      () =>
        app.edits.deleteStory(id),
  ),
  type: ofStory(
    ({ app }, { id, cellId, text }) =>
      () =>
        app.edits.saveCell(id, cellId, { label: text }),
  ),
  addMedia: ofStory(async (test, { id, cellId }) => {
    const recording = { uri: 'file:///tmp/recording', extension: 'm4a', durationMs: 900 };
    const audio = test.app.media.attachRecording('draft', recording);
    const imageId = await takePhoto(test);
    return () => test.app.edits.saveCell(id, cellId, { imageId, audio });
  }),
  removeMedia: ofStory(({ app }, { id, story }) => {
    const cell = liveCells(story).find(({ imageId }) => imageId);
    return cell && (() => app.edits.saveCell(id, cell.id, { imageId: null, audio: null }));
  }),
  link: ofStory(
    ({ app }, { id, story, pageId }) =>
      () =>
        app.edits.saveCell(id, present(liveCells(story)[0]).id, { linkCellId: pageId }),
  ),
  mask: ofStory(
    ({ app }, { id, cellId, mask }) =>
      () =>
        app.masks.maskCells(id, [cellId], mask),
  ),
  addPage: ofStory(
    ({ app }, { id }) =>
      () =>
        app.edits.addPage(id),
  ),
  deletePage: ofStory(
    ({ app }, { id, pageId }) =>
      () =>
        app.edits.deletePage(id, pageId),
  ),
  reorder: ofStory(
    ({ app }, { id, story, pageId, cellId, first }) =>
      () =>
        story.style === 'swipe' && first % 3
          ? app.edits.moveCell(id, cellId, directionOf(first))
          : app.edits.movePage(id, pageId, directionOf(first)),
  ),
  restore({ app: { edits }, state }, { first }) {
    const item = pick(binOf(state().stories), first);
    if (!item) return undefined;
    const { story, page } = item;
    return () => (page ? edits.restorePage(story.id, page.id) : edits.restoreStory(story.id));
  },
  deleteForever({ app: { edits }, state }, { first }) {
    const item = pick(binOf(state().stories), first);
    if (!item) return undefined;
    const { story, page } = item;
    return () => (page ? edits.deletePageForever(story.id, page.id) : edits.deleteStoryForever(story.id));
  },
  deletePhotoForever({ app, state }, { first }) {
    const imageId = pick(Object.keys(state().images), first);
    return imageId ? () => app.edits.deleteImage(imageId) : undefined;
  },
  changeSetting:
    ({ app }, { first }) =>
    () =>
      app.edits.changeSettings({ voice: first % 2 ? 'male' : 'female' }),
  undo: ({ app }) => app.edits.undo,
} satisfies Record<string, Edit>;

export type EditName = keyof typeof EDITS;

export const anyEdit = fc.record({
  name: fc.noBias(
    fc.constantFrom<EditName>(...(Object.keys(EDITS) as EditName[]), 'undo', 'undo', 'restore', 'deletePage'),
  ),
  choices: fc.record({
    first: fc.nat(99),
    second: fc.nat(99),
    text: fc.constantFrom('', 'The zoo', '<b>"Hi"</b>\n\\', 'שלום 🐕', '\ud83d'),
    mask: anyMask,
  }),
});
