import { isSwitchBounce } from '@/rules/presses/bounce';
import type { DraggedArea, Landing, PressedControl } from '@/rules/presses/press';
import { NO_PRESSES, stepPresses, type PressEvent, type PressState } from '@/rules/presses/press-rule';
import { pressSettingsFor } from '@/rules/presses/press-settings';
import type { PressSettings } from '@/types/presses';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { liftPalm, restPalm, stroke, type RawTouch } from '../../support/unsteady-hand';

type On = Partial<Pick<Landing<string>, 'control' | 'area'>>;

const AT = { x: 300, y: 300 };
const bounds = { left: 200, top: 200, width: 200, height: 200 };
const button = (view: string, more?: Partial<PressedControl<string>>): On => ({
  control: { view, bounds, slack: 48, ...more },
});
const area = (kind: DraggedArea<string>['kind'], pageWidth = 390): On => ({
  area: { view: kind, kind, bounds, pageWidth },
});
const CELL = { ...button('cell', { slack: Infinity }), ...area('pages') };

function start(changes: Partial<PressSettings> = {}) {
  const settings = pressSettingsFor('communicator', { ...DEFAULT_SETTINGS, ...changes });
  const actions: string[] = [];
  let state: PressState<string> = NO_PRESSES;
  let at = 0;
  const run = {
    actions,
    /** How far the dragged area is drawn from its place. */
    offset: 0,
    send(event: PressEvent<string>) {
      const step = stepPresses(state, event);
      state = step.state;
      for (const effect of step.effects) {
        if (!('drag' in effect)) actions.push(`${effect.type} ${effect.view}`);
        else run.offset = effect.type === 'drag' ? effect.drag.dx : 0;
        if (effect.type === 'drop' && effect.drag) actions.push(`${effect.view} ${effect.drag.dx}`);
      }
      return run;
    },
    touch({ control = null, area = null }: On, touches: RawTouch[] = stroke(AT)) {
      for (const { afterMs, ...touch } of touches)
        run.send({ ...touch, at: (at += afterMs), control, area, settings });
      return run;
    },
  };
  return run;
}

describe('a bounce', () => {
  it.each([
    ['on the same control, however far off', 'save', 90, 349, false],
    ['on what has appeared there', 'undo', 48, 100, false],
    ['on another control, further off', 'undo', 49, 30, true],
    ['after the repeat time', 'save', 0, 350, true],
  ])('a second press %s', (_, view, dx, afterMs, counts) => {
    const { actions } = start()
      .touch(button('save'))
      .touch(button(view), stroke({ ...AT, x: AT.x + dx }, { afterMs }));
    expect(actions).toEqual(counts ? ['tap save', `tap ${view}`] : ['tap save']);
  });

  it.each([
    [0, 9],
    [350, 5],
    [1000, 3],
    [2000, 2],
  ])('does not prolong a guard of %i ms', (repeatGuardMs, taps) => {
    const run = start({ repeatGuardMs });
    for (let count = 0; count < 9; count += 1) run.touch(CELL, stroke(AT, { afterMs: 240 }));
    expect(run.actions).toHaveLength(taps);
  });

  it('is judged by when it began, however long it lasts', () => {
    const run = start()
      .touch(CELL)
      .touch(CELL, stroke(AT, { afterMs: 100, ms: 700 }));
    expect(run.actions).toEqual(['tap cell']);
  });

  it('is never a swipe, and can follow one', () => {
    const { actions } = start()
      .touch(CELL)
      .touch(CELL, stroke(AT, { afterMs: 50, dx: -90 }))
      .touch(CELL, stroke({ ...AT, x: 215 }, { afterMs: 50 }));
    expect(actions).toEqual(['tap cell', 'pages -90']);
  });

  it('cannot follow typing', () => {
    const run = start().touch(button('word')).send({ type: 'typed' });
    expect(run.touch(button('word'), stroke(AT, { afterMs: 100 })).actions).toHaveLength(2);
  });

  it('counts between controls that may repeat, but only those of one kind', () => {
    const soon = stroke(AT, { afterMs: 50 });
    const { actions } = start()
      .touch(button('1', { repeats: 'keypad' }))
      .touch(button('1', { repeats: 'keypad' }), soon)
      .touch(button('2', { repeats: 'keypad' }), soon)
      .touch(button('plus', { repeats: true }), soon)
      .touch(button('dimmed'), soon)
      .touch(area('slider'), soon);
    expect(actions).toEqual(['tap 1', 'tap 1', 'tap 2']);
  });

  it.each([
    [{}, 0, false],
    [{}, 350, true],
    [{ selects: false }, 350, false],
    [{ selects: false }, 1000, true],
    [{ followsOther: true }, 350, false],
    [{ followsOther: true }, 1000, true],
  ])('of a switch %j under a guard of %i ms: %s', (changes, guardMs, expected) => {
    const press = { beganAt: 1200, lastEndedAt: 1000, selects: true, followsOther: false, ...changes };
    expect(isSwitchBounce(press, guardMs)).toBe(expected);
  });
});

describe('a press that moves', () => {
  it.each([
    ['a 1.5 s drift of 45 pt', { dx: -45, ms: 1500 }, 'tap cell'],
    ['a slide of 160 pt down and 42 across', { dx: 42, dy: 160, ms: 300 }, 'tap cell'],
    ['a jerk of 20 pt', { dx: -20, ms: 30 }, 'tap cell'],
    ['a quick 79 pt', { dx: -79, ms: 100 }, 'tap cell'],
    ['80 pt within 400 ms', { dx: -80, dy: 40, ms: 400 }, 'pages -80'],
    ['80 pt in longer', { dx: -80, ms: 405 }, 'tap cell'],
    ['a slanting flick', { dx: -100, dy: 51, ms: 100 }, 'tap cell'],
    ['a slow third of the page', { dx: 130, ms: 3000 }, 'tap cell'],
    ['a slow drag past a third', { dx: 131, ms: 3000 }, 'pages 131'],
  ])('on a cell: %s', (_, way, action) => {
    expect(start().touch(CELL, stroke(AT, way))).toMatchObject({ actions: [action], offset: 0 });
  });

  it('turns a wide page after 200 pt', () => {
    expect(start().touch(area('pages', 1024), stroke(AT, { dx: 201, ms: 2000 })).actions).toEqual([
      'pages 201',
    ]);
  });

  it('draws the pages along, and is a tap if it comes back', () => {
    const run = start().touch(CELL, stroke(AT, { dx: -150 }).slice(0, -1));
    expect(run.offset).toBe(-150);
    expect(run.touch(CELL, stroke(AT).slice(-1))).toMatchObject({ actions: ['tap cell'], offset: 0 });
  });

  it('is always a tap while swiping is off', () => {
    expect(start({ swiping: false }).touch(CELL, stroke(AT, { dx: -250 })).actions).toEqual(['tap cell']);
  });

  it.each([
    [148, ['tap home']],
    [149, []],
  ])('belongs to its control up to 48 pt outside it', (dy, actions) => {
    expect(start().touch(button('home'), stroke(AT, { dy })).actions).toEqual(actions);
  });

  it.each([
    ['a tap', {}, ['slider 0']],
    ['a drag across', { dx: 60, dy: 20 }, ['slider 60']],
    ['a drag down', { dx: 30, dy: 120 }, []],
  ])('on a slider: %s', (_, way, actions) => {
    expect(start().touch(area('slider'), stroke(AT, way)).actions).toEqual(actions);
  });

  it('comes to nothing when the system takes the finger', () => {
    const touches = stroke(AT, { dx: -200 });
    const run = start().touch(CELL, touches.slice(0, -1)).send({ type: 'cancel', id: 1 });
    expect(run.touch(CELL, touches.slice(-1))).toMatchObject({ actions: [], offset: 0 });
  });
});

it('a resting palm blocks nothing, and does nothing when it lifts', () => {
  const { actions } = start()
    .touch(button('home'), restPalm(AT))
    .touch(CELL)
    .touch(CELL, stroke(AT, { dx: -100 }))
    .touch(
      {},
      liftPalm(AT).map((touch) => ({ ...touch, afterMs: 5000 })),
    );
  expect(actions).toEqual(['tap cell', 'pages -100']);
});

describe('a held press', () => {
  const touches = stroke(AT, { ms: 3000 });

  it('acts once when "Hold to press" is up, and is guarded from its lift', () => {
    const run = start({ holdToPressMs: 1000 }).touch(CELL, stroke(AT, { ms: 999 }));
    expect(run.touch(CELL, touches.slice(0, 1)).actions).toEqual([]);
    expect(run.send({ type: 'time-up', id: 1 }).actions).toEqual(['tap cell']);
    run.touch(CELL, touches.slice(1)).touch(CELL, stroke(AT, { afterMs: 200, ms: 1500 }));
    expect(run.actions).toEqual(['tap cell']);
  });

  it('is no swipe under "Hold to press", and sliding off calls it off', () => {
    const run = start({ holdToPressMs: 500 }).touch(CELL, stroke(AT, { dx: -200, ms: 900 }));
    expect(run.actions).toEqual([]);
  });

  it('goes by its own times when the timer is late', () => {
    expect(start().touch(button('lock', { holdMs: 900 }), touches).actions).toEqual(['hold lock']);
  });

  it('may follow a tap on the same control, but not a tap on what was there before', () => {
    const [lock, held] = [button('lock', { holdMs: 900 }), stroke(AT, { afterMs: 100, ms: 1000 })];
    expect(start().touch(lock).touch(lock, held).actions).toEqual(['tap lock', 'hold lock']);
    expect(start().touch(button('tile')).touch(lock, held).actions).toEqual(['tap tile']);
  });
});

it('an editor keeps the usual times', () => {
  expect(
    pressSettingsFor('editor', { repeatGuardMs: 2000, holdToPressMs: 1000, swiping: true }),
  ).toMatchObject({
    repeatGuardMs: 350,
    holdToPressMs: 0,
  });
});
