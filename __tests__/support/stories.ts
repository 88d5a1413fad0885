import { DEFAULT_SETTINGS } from '@/constants/default-settings';
import { blankPage, blankStory } from '@/rules/story/story';
import type { Content, EditContext } from '@/types/content';
import type { Settings } from '@/types/settings';
import type { Cell, Page, Story, Style } from '@/types/story';

export const LABELS = [
  'We went out',
  'It was sunny',
  'I saw a dog',
  'He had a ball',
  'I threw it',
  'He ran fast',
  'Then we ate',
  'The end',
];

let ids = 0;
export const editContext: EditContext = { now: '2027-01-06T12:00:00.000Z', newId: () => `id${(ids += 1)}` };

export interface StoryPlan extends Partial<Story> {
  /** Changes to the eight labelled cells, by position. */
  cells?: Record<number, Partial<Cell>>;
  /** Extra pages, each as its id and its first cells. */
  extras?: Record<string, Partial<Cell>[]>;
}

const filled = (page: Page, change: (index: number) => Partial<Cell> | undefined): Page => ({
  ...page,
  cells: page.cells.map((cell, index) => ({ ...cell, ...change(index) })),
});

export function makeStory(style: Style, { cells = {}, extras = {}, ...rest }: StoryPlan = {}): Story {
  const story = blankStory({ style, slotIndex: 0 }, editContext);
  return {
    ...story,
    title: 'The park',
    basePages: story.basePages.map((page) =>
      filled(page, (index) => ({ label: LABELS[page.order + index], ...cells[page.order + index + 1] })),
    ),
    extraPages: Object.entries(extras).map(([id, changes], order) =>
      filled({ ...blankPage(style, order, true, editContext), id }, (index) => changes[index]),
    ),
    ...rest,
  };
}

export function makeContent(stories: Story[], settings: Partial<Settings> = {}): Content {
  return {
    stories: Object.fromEntries(stories.map((story) => [story.id, story])),
    images: {},
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}
