import { blankCell, blankStory } from '@/rules/story/story';
import type { Content, EditContext } from '@/types/content';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import type { Cell, Story, Style } from '@/types/story';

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
export const editContext: EditContext = {
  now: '2027-01-06T12:00:00.000Z',
  newId: () => `id${(ids += 1)}`,
  reservedSlots: [],
};

export interface StoryPlan extends Partial<Story> {
  /** Changes to the eight labelled cells, by position. */
  cells?: Record<number, Partial<Cell>>;
  /** The cells that follow the eight on the line. */
  more?: Partial<Cell>[];
  /** Side pages, each under the id of its first cell, which is what a link names. */
  sides?: Record<string, Partial<Cell>[]>;
}

export const makeCell = (changes?: Partial<Cell>): Cell => ({
  ...blankCell(editContext.newId()),
  ...changes,
});

export function makeStory(
  style: Style,
  { cells = {}, more = [], sides = {}, ...rest }: StoryPlan = {},
): Story {
  return {
    ...blankStory({ style, slotIndex: 0 }, editContext),
    title: 'The park',
    line: [...LABELS.map((label, index) => ({ label, ...cells[index + 1] })), ...more].map(makeCell),
    sidePages: Object.entries(sides).map(([id, [first, ...others]], order) => ({
      id: `side-${id}`,
      order,
      cells: [{ ...first, id }, ...others].map(makeCell),
    })),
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
