import fc from 'fast-check';

import { STYLES } from '@/types/story';

import { A, B, GUARD, STEP, inPlayer, scanning } from '../support/scanning';
import { LABELS } from '../support/stories';

const DISABLED = { visibility: 'dimmed', dimmedActive: false } as const;
const cells = (...positions: number[]) => positions.map((position) => `cell-${position}`);

describe('a story of more than eight cells', () => {
  const more = [{ label: 'Nine', visibility: 'hidden' as const }, { label: 'Ten' }, { label: 'Eleven' }];

  it.each(STYLES)('in %s is scanned eight at a time, with More before Home', async (style) => {
    const test = await inPlayer(style, {}, { more });
    expect(await test.watch(10)).toEqual([...cells(1, 2, 3, 4, 5, 6, 7, 8), 'more', 'home', 'cell-1']);
    await test.watch(8);
    await test.select();
    expect(await test.watch(3)).toEqual([...cells(10, 11), 'home', 'cell-10']);
  });

  it.each([1, 2] as const)('goes on past cell 8 in the rhythm of %i switch(es)', async (switchCount) => {
    const test = await inPlayer('pages', { switchCount }, { more });
    while (test.focus() !== 'home') {
      await test.tell();
      if (switchCount === 2) await test.step();
    }
    expect(test.sound.said()).toEqual([...LABELS, 'Ten', 'Eleven']);
  });

  it('comes round to cell 8 again if it failed to speak', async () => {
    const test = await inPlayer('arrows', {}, { more });
    await test.watch(7);
    test.sound.speech.failNext();
    await test.select();
    expect(await test.watch(3)).toEqual(['cell-8', 'more', 'home', 'cell-1']);
  });

  it('offers no More when no later cell responds', async () => {
    const test = await inPlayer('arrows', {}, { more: [{ label: 'Nine', ...DISABLED }] });
    expect((await test.watch(8)).slice(-2)).toEqual(['cell-8', 'home']);
  });
});

describe('Pause after each message', () => {
  it('holds the next cell while a listener answers, and then scans on', async () => {
    const test = await inPlayer('arrows', { scanPauseMs: 30_000 });
    await test.tell();
    await test.clock.advance(5000);
    await test.tell();
    expect(test.sound.said()).toEqual(LABELS.slice(0, 2));
    await test.clock.advance(29_999);
    expect(test.focus()).toBe('cell-3');
    await test.clock.advance(1);
    expect(await test.watch(1)).toEqual(cells(4, 5));
  });

  it('holds after the title and after a link, but not on the way out', async () => {
    const plan = { id: 'park', cells: { 1: { linkCellId: 'side' } }, sides: { side: [{ label: 'Side' }] } };
    const test = await scanning('arrows', { scanPauseMs: 5000 }, [plan]);
    await test.select();
    for (const label of ['We went out', 'Side']) {
      await test.tell();
      expect(await test.watch(3)).toEqual(cells(1, 1, 1, 1));
      expect(test.app.player.currentView()?.cell?.label).toBe(label);
    }
    expect(await test.watch(2)).toEqual(['cell-1', 'back', 'home']);
    await test.select();
    expect(await test.watch(1)).toEqual(['slot-0', 'back']);
  });
});

it('a step’s time starts when its preview ends', async () => {
  const test = await inPlayer('arrows', { auditoryPreview: true });
  await test.clock.advance(3 * STEP);
  expect([test.focus(), test.sound.speech.sounding()]).toEqual(['cell-1', 'We went out']);
  await test.sound.finish();
  await test.clock.advance(STEP - 1);
  expect(test.focus()).toBe('cell-1');
  await test.clock.advance(1);
  expect(test.focus()).toBe('cell-2');
});

it('moving on with switch A while a linked cell speaks keeps the link', async () => {
  const plan = { cells: { 1: { linkCellId: 'side' } }, sides: { side: [{ label: 'Side' }] } };
  const test = await inPlayer('arrows', { switchCount: 2 }, plan);
  for (const key of [B, A]) await test.pressKey(key);
  await test.sound.finish();
  expect([test.focus(), test.app.player.currentView()?.cell?.label]).toEqual(['cell-1', 'Side']);
});

describe('two switches that are quicker than the voice', () => {
  it('open a story and say its third cell with no pause', async () => {
    const test = await scanning('arrows', { switchCount: 2 });
    await test.select();
    for (const key of [B, A, A, B]) await test.pressKey(key);
    expect(test.sound.said()).toEqual(['The park', 'I saw a dog']);
  });

  it.each([false, true])(
    'step to the next cell during each message, with the talk bar %s',
    async (talkBar) => {
      const test = await inPlayer('pages', { switchCount: 2, talkBar }, { more: [{ label: 'Nine' }] });
      for (let told = 0; told < 9; told += 1) {
        await test.select();
        await test.step();
        await test.sound.finish();
      }
      expect(test.sound.said()).toEqual([...LABELS, 'Nine']);
    },
  );

  it('hear no preview of a cell after it has been said', async () => {
    const test = await inPlayer('arrows', { switchCount: 2, auditoryPreview: true });
    await test.select();
    await test.step();
    await test.tell();
    expect([test.sound.said(), test.sound.speech.sounding()]).toEqual([LABELS.slice(0, 2), null]);
  });
});

describe('by hand, while scanning by key', () => {
  it('the ring follows a turn, either way past a disabled cell', async () => {
    const test = await inPlayer('arrows', { switchCount: 2 }, { cells: { 2: DISABLED } });
    const seen = [];
    for (const direction of [1, 1, -1, -1, 1] as const) {
      await test.app.player.dispatch({ type: 'turn', direction });
      seen.push(test.focus());
    }
    expect(seen).toEqual([null, 'cell-3', null, 'cell-1', null]);
    expect(await test.watch(1)).toEqual([null, 'cell-3']);
  });

  it('a tap turns the page in Pages', async () => {
    const test = await inPlayer('pages', { switchCount: 2 });
    void test.app.player.tap(1);
    await test.sound.finish();
    expect(test.focus()).toBe('cell-2');
  });
});

describe('the talk bar', () => {
  it.each([1, 2] as const)(
    'with %i switch(es) follows the next cell, and returns to it',
    async (switchCount) => {
      const test = await inPlayer('pages', { talkBar: true, switchCount, tracking: true });
      await test.tell();
      if (switchCount === 2) await test.step();
      expect(await test.watch(1)).toEqual(['cell-2', 'talk-bar']);
      await test.select();
      expect(await test.watch(4)).toEqual(['say-again', 'phrase-1', 'phrase-2', 'phrase-3', 'leave-bar']);
      await test.select();
      for (const steps of [0, 1]) {
        expect(await test.watch(1)).toEqual(['cell-2', 'talk-bar']);
        await test.select();
        await test.watch(steps);
        await test.tell();
      }
      expect(await test.watch(2)).toEqual(['cell-2', 'talk-bar', 'cell-3']);
      expect(test.sound.said()).toEqual(['We went out', 'We went out', 'Wait a moment']);
      const logged = (await test.app.activity.read(null)).filter(({ type }) => type === 'phrase');
      expect(logged.map(({ text }) => text)).toEqual(['We went out', 'Wait a moment']);
    },
  );

  it('comes first after the last cell, and leaves out a blank phrase', async () => {
    const test = await inPlayer('arrows', { talkBar: true, phrases: ['', 'No', ''] });
    await test.watch(8);
    await test.tell();
    expect(test.focus()).toBe('talk-bar');
    await test.select();
    expect(await test.watch(2)).toEqual(['say-again', 'phrase-2', 'leave-bar']);
    await test.select();
    expect(test.focus()).toBe('home');
  });

  it.each(['a phrase', 'Again', 'Stop'])('by touch, %s does not move the story', async (button) => {
    const { app, sound } = await inPlayer('pages', { talkBar: true, scanning: false });
    void app.player.tap(1);
    if (button === 'Stop') app.voice.stop();
    else void (button === 'Again' ? app.messages.sayAgain() : app.messages.sayPhrase('Wait'));
    await sound.finish();
    expect(app.player.currentView()?.place.position).toBe(1);
  });
});

describe('a bouncing switch', () => {
  const bounces = fc.array(fc.integer({ min: 10, max: 110 }), { maxLength: 3 });
  const presses = fc.array(bounces, { minLength: 11, maxLength: 11 });

  it('tells each sentence once, and ends on the Home Grid', async () => {
    const counts = fc.constantFrom(1 as const, 2 as const);
    const property = fc.asyncProperty(
      fc.constantFrom(...STYLES),
      counts,
      presses,
      async (style, switchCount, all) => {
        const test = await scanning(style, { switchCount });
        await test.watch(STYLES.indexOf(style));
        for (const gaps of all) {
          const isOnCell = test.focus()?.startsWith('cell');
          for (const gap of [0, ...gaps]) {
            await test.clock.advance(gap);
            await test.pressKey(switchCount === 2 ? B : A);
            await test.sound.finish();
          }
          await test.clock.advance(GUARD);
          if (switchCount === 2 && isOnCell) await test.step();
        }
        expect([test.sound.said(), test.state().screen.name]).toEqual([['The park', ...LABELS], 'HomeGrid']);
      },
    );
    await fc.assert(property, { seed: 12, numRuns: 40 });
  });

  it.each([
    [350, 'cell-3'],
    [1000, 'cell-2'],
  ] as const)(
    'with a repeat time of %i ms, two quick presses of A end on %s',
    async (repeatGuardMs, focus) => {
      const test = await inPlayer('arrows', { switchCount: 2, repeatGuardMs });
      for (const key of [A, A]) await test.pressKey(key);
      expect(test.focus()).toBe(focus);
    },
  );

  it.each([
    [GUARD - 1, ['We went out']],
    [GUARD, ['We went out', 'It was sunny']],
  ])('held through a message and pressed %i ms after it is let go says %j', async (gap, said) => {
    const test = await inPlayer('arrows');
    await test.pressKey(A);
    await test.clock.advance(2000);
    await test.sound.finish();
    test.releaseKey(A);
    await test.clock.advance(gap);
    await test.pressKey(A);
    expect(test.sound.said()).toEqual(said);
  });

  it('leaves a whole step after the repeat time in which to choose', async () => {
    const test = await scanning('arrows', { repeatGuardMs: 2000 });
    await test.pressKey(A);
    await test.clock.advance(2000 + STEP - 1);
    expect(test.focus()).toBe('slot-0');
    await test.clock.advance(1);
    expect(test.focus()).toBe('back');
  });
});

describe('a slow touch as the switch', () => {
  it('selects what was highlighted when it landed', async () => {
    const test = await inPlayer('arrows', { scanInput: 'touch' });
    const lift = test.app.keys.aimSwitch('A');
    await test.step();
    lift({ beganAt: 0, endedAt: STEP });
    expect([test.sound.said(), test.focus()]).toEqual([['We went out'], 'cell-1']);
  });

  it('does not say the next cell if it landed during a message', async () => {
    const test = await inPlayer('arrows', { scanInput: 'touch' });
    test.app.keys.aimSwitch('A')({ beganAt: 0, endedAt: 0 });
    const lift = test.app.keys.aimSwitch('A');
    await test.sound.finish();
    lift({ beganAt: 500, endedAt: 3000 });
    expect(test.sound.said()).toEqual(['We went out']);
  });
});

it('the screen stays awake while scanning, until the app is unlocked', async () => {
  const test = await scanning('arrows');
  expect(test.screen.keptAwake).toBe(true);
  await test.unlock();
  expect(test.screen.keptAwake).toBe(false);
});
