import fc from 'fast-check';

import { STYLES } from '@/types/story';

import { settled } from '../support/manual-clock';
import { A, B, GUARD, STEP, inPlayer, scanning } from '../support/scanning';
import { LABELS } from '../support/stories';
import type { TestApp } from '../support/test-app';

describe.each(STYLES)('scanning in %s', (style) => {
  it.each([1, 2] as const)('with %i switch(es) goes from launch through a story and back', async (count) => {
    const test = await scanning(style, { switchCount: count });
    await test.watch(STYLES.indexOf(style));
    await test.select();
    await test.select();
    await test.sound.finish();
    for (let cell = 1; cell <= 8; cell += 1) {
      await test.select();
      await test.sound.finish();
      if (count === 2) await test.step();
    }
    expect([test.sound.said(), test.focus()]).toEqual([['The park', ...LABELS], 'home']);
    await test.select();
    expect(await test.watch(1)).toEqual(['slot-0', 'back']);
    await test.select();
    expect(test.state().screen.name).toBe('Library');
  });

  it('skips hidden and disabled cells, then offers Home, and wraps', async () => {
    const cells = {
      1: { visibility: 'dimmed', dimmedActive: false },
      3: { visibility: 'dimmed' },
      4: { visibility: 'hidden' },
      7: { label: '' },
    } as const;
    const test = await inPlayer(style, { auditoryPreview: true, scanPattern: 'rowcol' }, { cells });
    expect(await test.watch(6)).toEqual(['cell-2', 'cell-3', 'cell-5', 'cell-6', 'cell-8', 'home', 'cell-2']);
    expect(test.sound.previewed().slice(-7)).toEqual([
      ...[1, 2, 4, 5, 7].map((index) => LABELS[index]),
      'Home',
      LABELS[1],
    ]);
  });

  it('speaks the third cell after A, A, B, with the view following', async () => {
    const test = await inPlayer(style, { switchCount: 2 });
    for (const key of [A, A]) await test.pressKey(key);
    expect(test.app.player.currentView()?.cell?.label).toBe('I saw a dog');
    await test.pressKey(B);
    expect(test.sound.said()).toEqual(['I saw a dog']);
  });

  it('offers Back after a link, which returns to the linked cell', async () => {
    const plan = { cells: { 2: { linkCellId: 'more' } }, sides: { more: [{ label: 'More' }] } };
    const test = await inPlayer(style, {}, plan);
    await test.step();
    await test.select();
    await test.sound.finish();
    expect(await test.watch(4)).toEqual(['cell-1', 'back', 'home', 'cell-1', 'back']);
    await test.select();
    expect(test.app.player.currentView()?.cell?.label).toBe('It was sunny');
  });

  it('offers the way out of a story and a grid with nothing to scan', async () => {
    const cells = Object.fromEntries(LABELS.map((_, index) => [index + 1, { label: '' }]));
    const test = await inPlayer(style, {}, { cells });
    expect(test.focus()).toBe('home');
    await test.select();
    await test.app.masks.maskSlot('park', { visibility: 'hidden' });
    expect(await test.watch(1)).toEqual(['back', 'back']);
  });
});

it.each([1, 2] as const)(
  'row/column with %i switch(es) skips empty rows and lets one be left',
  async (count) => {
    const test = await scanning('arrows', { scanPattern: 'rowcol', switchCount: count }, [
      { slotIndex: 1 },
      { slotIndex: 7, visibility: 'hidden' },
      { slotIndex: 15 },
      { slotIndex: 16, visibility: 'dimmed', dimmedActive: false },
      { slotIndex: 19 },
    ]);
    await test.select();
    expect(await test.watch(4)).toEqual(['row-0', 'row-3', 'back', 'row-0', 'row-3']);
    await test.select();
    expect(await test.watch(2)).toEqual(['slot-15', 'slot-19', 'leave-row-3']);
    await test.select();
    expect(await test.watch(1)).toEqual(['row-3', 'back']);
  },
);

describe('the one-switch timer', () => {
  it.each([500, 5000])('steps every %i ms', async (scanIntervalMs) => {
    const test = await scanning('arrows', { scanIntervalMs });
    await test.clock.advance(scanIntervalMs - 1);
    expect(test.focus()).toBe('set-arrows');
    await test.clock.advance(1);
    expect(test.focus()).toBe('set-pages');
  });

  it('rests after three idle laps, until a press that selects nothing', async () => {
    const test = await scanning('arrows');
    const lap = ['set-arrows', 'set-pages', 'set-swipe'];
    expect(await test.watch(10)).toEqual([...lap, ...lap, ...lap, null, null]);
    expect(test.clock.pendingTimers()).toBe(0);
    await test.select();
    expect(await test.watch(1)).toEqual(['set-arrows', 'set-pages']);
  });

  it.each<[string, (test: TestApp) => unknown, (test: TestApp) => unknown]>([
    ['in the background', ({ app }) => app.setInBackground(true), ({ app }) => app.setInBackground(false)],
    ['in edit mode', ({ unlock }) => unlock(), ({ app }) => app.lock.leaveEditMode()],
    [
      'under a dialog, which a press closes',
      ({ app }) => app.overlays.openSheet({ kind: 'unlock' }),
      ({ pressKey }) => pressKey(A),
    ],
  ])('stops %s', async (_name, stop, resume) => {
    const test = await inPlayer('pages');
    await test.step();
    await stop(test);
    expect(await test.watch(2)).toEqual([null, null, null]);
    await resume(test);
    expect([await test.watch(1), test.sound.said()]).toEqual([['cell-2', 'cell-3'], []]);
  });

  it('never runs twice at once, and never leaves the scan stuck, whatever happens', async () => {
    const happenings: ((test: TestApp) => unknown)[] = [
      ({ pressKey }) => pressKey(A),
      ({ pressKey }) => pressKey(A),
      ({ clock }) => clock.advance(700),
      ({ clock }) => clock.advance(STEP),
      ({ sound }) => sound.finish(),
      ({ app, state }) => app.setInBackground(!state().inBackground),
      ({ app }) => app.handleSystemBack(),
      ({ app }) => app.player.show('park'),
      ({ app }) => void app.player.tap(2),
    ];
    const anyRun = fc.array(fc.nat(happenings.length - 1), { minLength: 25, maxLength: 25 });
    const property = fc.asyncProperty(fc.constantFrom(...STYLES), anyRun, async (style, run) => {
      const plan = { cells: { 2: { linkCellId: 'more' } }, sides: { more: [{ label: 'More' }] } };
      const test = await inPlayer(style, { auditoryPreview: true }, plan);
      for (const index of run) {
        await happenings[index]?.(test);
        await settled();
        const { inBackground, scanFocus } = test.state();
        const isMoving = !inBackground && !test.sound.speech.sounding() && scanFocus !== null;
        expect(test.clock.pendingTimers()).toBe(isMoving ? 1 : 0);
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 100 });
  }, 60_000);
});

describe('while a message is spoken', () => {
  it('the scan waits, then resumes on the next cell', async () => {
    const test = await inPlayer('pages');
    await test.select();
    expect(await test.watch(3)).toEqual(['cell-1', 'cell-1', 'cell-1', 'cell-1']);
    await test.sound.finish();
    expect(await test.watch(1)).toEqual(['cell-2', 'cell-3']);
  });

  it('a press stops it only after its first second', async () => {
    const test = await inPlayer('arrows');
    await test.select();
    await test.clock.advance(999 - GUARD);
    await test.pressKey(A);
    expect(test.sound.speech.sounding()).toBe('We went out');
    await test.clock.advance(1);
    await test.select();
    expect([test.sound.speech.sounding(), test.focus()]).toEqual([null, 'cell-2']);
  });

  it('a preview never cuts it off, and is never logged', async () => {
    const test = await inPlayer('swipe', { switchCount: 2, auditoryPreview: true, tracking: true });
    expect(test.sound.previewed().at(-1)).toBe('We went out');
    await test.select();
    expect(await test.watch(2)).toEqual(['cell-1', 'cell-2', 'cell-3']);
    expect(test.sound.speech.calls.at(-1)).toEqual({ what: 'We went out', volume: 1 });
    expect(test.sound.speech.sounding()).toBe('We went out');
    const events = await test.app.activity.read(null);
    expect(events.filter(({ type }) => type === 'cell')).toMatchObject([{ method: 'scan' }]);
  });

  it('a failure leaves the highlight on the cell, to try again', async () => {
    const test = await inPlayer('pages');
    test.sound.speech.failNext();
    await test.select();
    await test.select();
    expect(test.sound.said()).toEqual(['We went out', 'We went out']);
  });
});

describe('switch keys', () => {
  const BURSTS: [string, string] = ['Backquote+Digit1', 'Backquote+Digit3'];

  it('select once however long one is held', async () => {
    const test = await inPlayer('arrows');
    await test.select();
    for (let repeats = 0; repeats < 5; repeats += 1) {
      await test.sound.finish();
      await test.pressKey(A, true);
    }
    expect(test.sound.said()).toEqual(['We went out']);
  });

  it('are learned as two from an interface that sends ~1 and ~3', async () => {
    const test = await scanning('arrows');
    const learned: string[] = [];
    test.app.keys.learnSwitch((key) => learned.push(key));
    for (const key of ['Backquote', 'Digit1', 'Backquote', 'Digit3']) await test.pressKey(key);
    await test.clock.advance(1000);
    expect(learned).toEqual(BURSTS);
  });

  it('move on ~1 and select on ~3, but not on a bare digit', async () => {
    const test = await inPlayer('arrows', { switchCount: 2, switchKeys: BURSTS });
    for (const key of ['Backquote', 'Digit1', 'Digit1', 'Digit3', 'Backquote', 'Digit3'])
      await test.pressKey(key);
    expect(test.sound.said()).toEqual(['It was sunny']);
  });
});
