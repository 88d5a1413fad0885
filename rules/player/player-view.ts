import type { Cell, Stories, Story } from '@/types/story';

import { HOME_COLUMN, linkTarget, type Place } from '@/rules/story/links';
import { baseCells, liveStory, pageIn } from '@/rules/story/story';
import { appearanceOf, type Viewing } from '@/rules/visibility/visibility';

export interface Stage {
  stories: Stories;
  viewing: Viewing;
  editing: boolean;
}

/** What the player shows at a place. */
export interface PlayerView {
  story: Story;
  /** The base cells, or those of the extra page. */
  cells: Cell[];
  /** The positions at which page turns stop. */
  stops: number[];
  /** The place asked for, or the nearest one that is still there. */
  place: Place;
  cell: Cell | undefined;
}

const WIDE_SCREENS = [
  [HOME_COLUMN, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
];

/** Null when the story is deleted, or closed to the communicator. */
export function viewAt(wanted: Place, { stories, viewing, editing }: Stage): PlayerView | null {
  const story = liveStory(stories, wanted.storyId);
  if (!story || !(editing || appearanceOf(story, viewing).responds)) return null;

  const extraPage = pageIn(story, wanted.extraPageId);
  const cells = extraPage?.cells ?? baseCells(story);
  const stops = cells.flatMap((cell, index) =>
    editing || appearanceOf(cell, viewing).drawn ? [index + 1] : [],
  );
  const atHomeColumn = story.style === 'swipe' && wanted.position === HOME_COLUMN;
  const position = atHomeColumn
    ? HOME_COLUMN
    : (stops.find((stop) => stop >= wanted.position) ?? stops.at(-1) ?? HOME_COLUMN);
  const place = { storyId: story.id, extraPageId: extraPage?.id ?? null, position };
  return { story, cells, stops, place, cell: cells[position - 1] };
}

export function neighbourStop({ stops, place }: PlayerView, direction: 1 | -1): number | undefined {
  return direction === 1
    ? stops.find((stop) => stop > place.position)
    : stops.findLast((stop) => stop < place.position);
}

/** The positions on each screen that a swipe can reach. */
export function screensOf({ story, stops }: PlayerView, wide: boolean): number[][] {
  const columns = story.style === 'swipe' ? [HOME_COLUMN, ...stops] : stops;
  if (story.style !== 'swipe' || !wide) return columns.map((position) => [position]);
  return WIDE_SCREENS.filter((screen) => screen.some((position) => columns.includes(position)));
}

/** Where a swipe lands: on the first stop of the neighbouring screen, or on its Home column. */
export function swipeTarget(view: PlayerView, wide: boolean, direction: 1 | -1): number | undefined {
  const screens = screensOf(view, wide);
  const screen = screens[screens.findIndex((each) => each.includes(view.place.position)) + direction];
  return screen?.find((position) => view.stops.includes(position)) ?? screen?.[0];
}

/** Where the current cell would jump to, if it responds. Edit mode never jumps. */
export function jumpFrom({ story, cell }: PlayerView, { stories, viewing, editing }: Stage): Place | null {
  if (!cell || editing || !appearanceOf(cell, viewing).responds) return null;
  return linkTarget(stories, story, cell, viewing);
}
