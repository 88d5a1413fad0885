import { PRESS } from '@/constants/presses';
import { countTo } from '@/rules/numbers';
import { isOver } from '@/rules/presses/gestures';
import { NO_PRESSES, stepPresses, type PressState } from '@/rules/presses/press-rule';
import type { Point, PressSettings } from '@/types/presses';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { STYLES, type Style } from '@/types/story';

import { SKETCH_SIZE, sketchedBounds } from '../../support/sketched-layout';
import { LABELS } from '../../support/stories';
import { tellUnsteadily } from '../../support/unsteady-telling';

const TELLINGS = 1000;
const WHOLE_STORY = [...LABELS, 'on the Home Grid'].join();

/** Tells a story on screens that have no guard of their own, and gives what was said and where it ended. */
async function tell(style: Style, seed: number, settings: PressSettings): Promise<string> {
  let state: PressState<string> = NO_PRESSES;
  let screen: 'Library' | 'Home Grid' | 'player' = 'Library';
  let position = 1;
  let at = 0;
  const said: (string | undefined)[] = [];
  const onShow = () =>
    ({
      Library: [`set-${style}`],
      'Home Grid': ['back', 'slot-1'],
      player: ['home', `cell-${position}`, style === 'arrows' ? 'next' : 'pages'],
    })[screen];

  function landing(point: Point) {
    const views = onShow().filter((view) => isOver(point, sketchedBounds(view)));
    const view = views.find((name) => name !== 'pages');
    const pages = { kind: 'pages' as const, view: 'pages', bounds: sketchedBounds('pages') };
    return {
      control: view ? { view, bounds: sketchedBounds(view), slack: PRESS.slack } : null,
      area: views.includes('pages') ? pages : null,
    };
  }

  function tap(view: string) {
    if (view.startsWith('cell')) said.push(LABELS[position - 1]);
    if (view === 'next' || (view.startsWith('cell') && style === 'pages')) position += 1;
    if (view === 'home' || view.startsWith('set')) screen = 'Home Grid';
    if (view === 'slot-1') screen = 'player';
    if (view === 'back') screen = 'Library';
  }

  await tellUnsteadily(
    {
      size: SKETCH_SIZE,
      shows: async (testID) => onShow().includes(testID),
      boundsOf: async (testID) => sketchedBounds(testID),
      async play(touches) {
        for (const { type, id, point, afterMs } of touches) {
          at += afterMs;
          const step = stepPresses(
            state,
            type === 'down' ? { type, id, point, at, settings, ...landing(point) } : { type, id, point, at },
          );
          state = step.state;
          for (const effect of step.effects) {
            if (effect.type === 'tap') tap(effect.view);
            if (effect.type === 'drop' && effect.drag) position -= Math.sign(effect.drag.dx);
          }
        }
      },
    },
    style,
    seed,
  );
  return [...said, `on the ${screen}`].join();
}

async function spoiltSeeds(style: Style, count: number, settings: PressSettings) {
  const spoilt: number[] = [];
  for (const seed of countTo(count))
    if ((await tell(style, seed, settings)) !== WHOLE_STORY) spoilt.push(seed);
  return spoilt;
}

it.each(STYLES)(
  `an unsteady hand says each sentence once, in order, in ${TELLINGS} tellings in %s`,
  async (style) => {
    expect(await spoiltSeeds(style, TELLINGS, DEFAULT_SETTINGS)).toEqual([]);
  },
  60_000,
);

it('the same hand spoils nearly every telling when repeat presses count', async () => {
  const spoilt = await spoiltSeeds('arrows', 50, { ...DEFAULT_SETTINGS, repeatGuardMs: 0 });
  expect(spoilt.length).toBeGreaterThan(45);
});
