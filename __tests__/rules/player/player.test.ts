import { DEFAULT_SETTINGS } from '@/types/settings';
import { HOME_COLUMN } from '@/rules/story/links';
import { countTo } from '@/rules/numbers';
import { needsNextButton, stepPlayer, type PlayerEvent } from '@/rules/player/player';
import { startPlayer } from '@/rules/player/player-state';
import { screensOf, viewAt } from '@/rules/player/player-view';
import { playerRound } from '@/rules/scanning/player-round';
import { maskSettingsOf } from '@/rules/visibility/visibility';
import { VISIBILITIES, type Story, type Style, type Visibility } from '@/types/story';

import { LABELS, makeStory } from '../../support/stories';
import { present } from '../../support/test-app';

const POSITIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const MIXES = countTo(3 ** 8).map((mix) =>
  countTo(8).map((digit) => present(VISIBILITIES[Math.floor(mix / 3 ** digit) % 3])),
);

const masked = (story: Story, mix: Visibility[]): Story => ({
  ...story,
  line: story.line.map((cell, index) => ({ ...cell, visibility: present(mix[index]) })),
});

/** Taps all that is drawn, and moves on only by the means that the style gives the communicator. */
function retell(story: Story, dimmedActive: boolean, wide: boolean) {
  const world = {
    stories: { [story.id]: story },
    maskSettings: maskSettingsOf({ ...DEFAULT_SETTINGS, dimmedActive }),
    editing: false,
  };
  let state = startPlayer({ storyId: story.id, sidePageId: null, position: 1 });
  const view = () => present(viewAt(state.place, world));
  function send(event: PlayerEvent) {
    const step = stepPlayer(state, event, world);
    state = step.state;
    return step.say;
  }

  const opening = view();
  const screens = screensOf(opening, wide);
  const screenIndex = () => {
    const { position } = view().place;
    return screens.findIndex((screen) => screen.includes(position));
  };
  const drawn: number[] = [];
  const spoken: string[] = [];
  const firstIndex = screenIndex();
  for (let index = firstIndex, last = -1; index > last; last = index, index = screenIndex()) {
    for (const position of present(screens[index]).filter((each) => opening.stops.includes(each))) {
      drawn.push(position);
      const said = send({ type: 'tap', position, method: 'touch' });
      if (!said) continue;
      spoken.push(said.label);
      send({ type: 'sound-ended', cellId: said.id, outcome: 'finished' });
    }
    const swipeTo = story.style === 'swipe' ? screens[index + 1]?.[0] : undefined;
    const hasNext =
      story.style === 'arrows' ||
      (story.style === 'pages' && screenIndex() === index && needsNextButton(state, view(), world));
    if (hasNext) send({ type: 'turn', direction: 1 });
    else if (swipeTo !== undefined)
      send({
        type: 'show',
        position: swipeTo,
        by: 'swipe',
      });
  }

  const scanned = playerRound(opening, { ...world, canRetrace: false, phrases: null, toldUpTo: 1 }).targets;
  return {
    drawn,
    spoken,
    // A stale or stray tap may name any position, drawn or not.
    answering: POSITIONS.filter((position) => send({ type: 'tap', position, method: 'touch' })),
    scanned: scanned.map((target) => (target.kind === 'cell' ? target.position : target.kind)),
    hasHomeColumn: screens[0]?.[0] === HOME_COLUMN,
    hasEmptyScreen: screens.slice(1).some((screen) => !screen.some((each) => opening.stops.includes(each))),
  };
}

const LAYOUTS: [string, Style, boolean][] = [
  ['Arrows', 'arrows', false],
  ['Pages', 'pages', false],
  ['narrow Swipe', 'swipe', false],
  ['wide Swipe', 'swipe', true],
];

describe.each(LAYOUTS)('every mix of shown, dimmed and hidden cells in %s', (_name, style, wide) => {
  it.each([
    ['active', true],
    ['disabled', false],
  ])('draws, speaks and scans just what it should, in order, with dimmed cells %s', (_state, active) => {
    const story = makeStory(style);
    for (const mix of MIXES) {
      const drawn = POSITIONS.filter((position) => mix[position - 1] !== 'hidden');
      const responding = drawn.filter((position) => active || mix[position - 1] === 'shown');
      const expected = {
        drawn,
        spoken: responding.map((position) => LABELS[position - 1]),
        answering: responding,
        scanned: [...responding, 'home'],
        hasHomeColumn: style === 'swipe',
        hasEmptyScreen: false,
      };
      // As text, which Jest compares many times faster.
      expect(JSON.stringify([mix, retell(masked(story, mix), active, wide)])).toBe(
        JSON.stringify([mix, expected]),
      );
    }
  });
});
