import fc from 'fast-check';

import { binOf } from '@/rules/story/bin';
import { liveCells, liveStories } from '@/rules/story/story';
import { STYLES, VISIBILITIES, type Mask, type Story } from '@/types/story';

import { saveCell, saveNewPage, saveSidePage } from './cell-edits';
import { LABELS, makeCell } from './stories';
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

/** Can be run again after a failure, as an editor would press Save again. Gives something if it saved. */
export type Save = () => Promise<unknown>;
/** Gives nothing when there is nothing to do it to. */
type Edit = (test: TestApp, choices: Choices) => Save | undefined | Promise<Save | undefined>;
type Target = Choices & { story: Story; id: string; cellId: string };

const takePhoto = ({ app }: TestApp) => app.media.attachPhoto('draft', 'file:///tmp/photo', 'camera');
const slotFor = ({ first, second }: Choices) => ({
  style: present(pick(STYLES, first)),
  slotIndex: second % 2,
});

/** An edit of one of the stories on the grids, with one of its cells to hand. */
const ofStory =
  (edit: (test: TestApp, target: Target) => ReturnType<Edit>): Edit =>
  (test, choices) => {
    const story = pick(liveStories(test.state().stories), choices.first);
    const cell = story && pick(liveCells(story), choices.second);
    return cell && edit(test, { ...choices, story, id: story.id, cellId: cell.id });
  };

/** The same, where nothing needs preparing. */
const plain = (edit: (edits: TestApp['app']['edits'], target: Target) => Promise<unknown>) =>
  ofStory((test, target) => () => edit(test.app.edits, target));

export const EDITS = {
  async addStory(test, choices) {
    const imageId = choices.second % 3 ? null : await takePhoto(test);
    const fill = (blank: Story): Story => ({
      ...blank,
      title: choices.text,
      line: blank.line.map((cell, at) => ({
        ...cell,
        label: present(LABELS[at]),
        imageId: at ? null : imageId,
      })),
    });
    return () => test.app.edits.addStory(slotFor(choices), fill);
  },
  rename: plain((edits, { id, text }) => edits.renameStory(id, text)),
  move: plain((edits, target) => edits.moveStory(target.id, slotFor(target))),
  duplicate: plain((edits, { id }) => edits.duplicateStory(id)),
  deleteStory: plain((edits, { id }) => edits.deleteStory(id)),
  type: plain((edits, { id, cellId, text, mask }) => saveCell(edits, id, cellId, { label: text, ...mask })),
  deletePage: plain((edits, { id, cellId }) => edits.deletePage(id, cellId)),
  reorder: plain((edits, { id, cellId, first }) => edits.movePage(id, cellId, first % 2 ? 1 : -1)),
  addPage: ofStory(({ app: { edits } }, { id, first }) => {
    const cell = makeCell({ label: 'More' });
    return () => (first % 2 ? saveNewPage(edits, id, cell) : saveSidePage(edits, id, cell));
  }),
  addMedia: ofStory(async (test, { id, cellId }) => {
    const recording = { uri: 'file:///tmp/recording', extension: 'm4a', durationMs: 900 };
    const audio = test.app.media.attachRecording('draft', recording);
    const imageId = await takePhoto(test);
    return () => saveCell(test.app.edits, id, cellId, { imageId, audio });
  }),
  removeMedia: ofStory(({ app }, { id, story }) => {
    const cell = liveCells(story).find(({ audio }) => audio);
    return cell && (() => saveCell(app.edits, id, cell.id, { imageId: null, audio: null }));
  }),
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
  undo: ({ app }) => app.history.undo,
  redo: ({ app }) => app.history.redo,
} satisfies Record<string, Edit>;

export type EditName = keyof typeof EDITS;

/** These need others to have come first, so they are drawn more often. */
const FAVOURED: EditName[] = ['undo', 'undo', 'restore', 'deletePage', 'deleteForever', 'addMedia'];

export const anyEdit = fc.record({
  name: fc.noBias(fc.constantFrom(...(Object.keys(EDITS) as EditName[]), ...FAVOURED)),
  choices: fc.record({
    first: fc.nat(99),
    second: fc.nat(99),
    text: fc.constantFrom('', 'The zoo', '<b>"Hi"</b>\n\\', 'שלום 🐕', '\ud83d'),
    mask: anyMask,
  }),
});
