import type { Cell, Stories, Story } from '@/types/story';

import { HOME_COLUMN, linkTarget, placeOf, type Place } from '@/rules/story/links';
import { roundOf } from '@/rules/story/pages';
import { liveStory } from '@/rules/story/story';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';

/** The stories, and what decides which of their cells the person at the screen gets. */
export interface MaskedStories {
  stories: Stories;
  maskSettings: MaskSettings;
  editing: boolean;
}

/** What the player shows at a place. */
export interface PlayerView {
  story: Story;
  /** The cells of the line, or of the side page. */
  cells: Cell[];
  /** The positions at which page turns stop. */
  stops: number[];
  /** The place asked for, or the nearest one that is still there. */
  place: Place;
  cell: Cell | undefined;
}

/** The three screens that hold the nine columns of the Swipe page whose first cell is at `first`. */
const wideScreensFrom = (first: number) => [
  [HOME_COLUMN, first, first + 1],
  [first + 2, first + 3, first + 4],
  [first + 5, first + 6, first + 7],
];

// Both are asked for at every turn, and a story may have thousands of cells.
const knownStops = new WeakMap<Cell[], { key: string; stops: number[] }>();
const knownScreens = new WeakMap<number[], { key: string; screens: number[][] }>();

function stopsOf(cells: Cell[], maskSettings: MaskSettings, editing: boolean): number[] {
  const key = JSON.stringify([maskSettings, editing]);
  const known = knownStops.get(cells);
  if (known?.key === key) return known.stops;
  const stops = cells.flatMap((cell, index) =>
    editing || appearanceOf(cell, maskSettings).drawn ? [index + 1] : [],
  );
  knownStops.set(cells, { key, stops });
  return stops;
}

/** Null when the story is deleted, or closed to the communicator. */
export function viewAt(wanted: Place, { stories, maskSettings, editing }: MaskedStories): PlayerView | null {
  const story = liveStory(stories, wanted.storyId);
  if (!story || !(editing || appearanceOf(story, maskSettings).responds)) return null;

  const sidePage = story.sidePages.find(({ id }) => id === wanted.sidePageId);
  const cells = sidePage?.cells ?? story.line;
  const stops = stopsOf(cells, maskSettings, editing);
  const atHomeColumn = story.style === 'swipe' && wanted.position === HOME_COLUMN;
  const position = atHomeColumn
    ? HOME_COLUMN
    : (stops.find((stop) => stop >= wanted.position) ?? stops.at(-1) ?? HOME_COLUMN);
  const place = { storyId: story.id, sidePageId: sidePage?.id ?? null, position };
  return { story, cells, stops, place, cell: cells[position - 1] };
}

export function neighbourStop({ stops, place }: PlayerView, direction: 1 | -1): number | undefined {
  return direction === 1
    ? stops.find((stop) => stop > place.position)
    : stops.findLast((stop) => stop < place.position);
}

function cutIntoScreens({ story, stops }: PlayerView, wide: boolean): number[][] {
  const columns = story.style === 'swipe' ? [HOME_COLUMN, ...stops] : stops;
  if (story.style !== 'swipe' || !wide) return columns.map((position) => [position]);
  const stopping = new Set(stops);
  const pages = new Set([1, ...stops.map((stop) => roundOf(stop).first)]);
  return [...pages]
    .flatMap(wideScreensFrom)
    .filter((screen, index) => index === 0 || screen.some((position) => stopping.has(position)));
}

/** The positions on each screen that a swipe can reach. */
export function screensOf(view: PlayerView, wide: boolean): number[][] {
  const key = `${view.story.style} ${wide}`;
  const known = knownScreens.get(view.stops);
  const screens = known?.key === key ? known.screens : cutIntoScreens(view, wide);
  knownScreens.set(view.stops, { key, screens });
  return screens;
}

/** Where the current cell would jump to, if it responds. Edit mode never jumps. */
export function jumpFrom(
  { story, cell }: PlayerView,
  { stories, maskSettings, editing }: MaskedStories,
): Place | null {
  if (!cell || editing || !appearanceOf(cell, maskSettings).responds) return null;
  const target = linkTarget(stories, story, cell, maskSettings);
  return target ? placeOf(target) : null;
}
