import { needsNextButton } from '@/rules/player/player';
import { maskedStoriesOf } from '@/store/app-state';
import type { Settings } from '@/types/settings';
import { STYLES, type Cell, type Story, type Style } from '@/types/story';

import { saveCell } from '../support/cell-edits';
import { settled } from '../support/manual-clock';
import { LABELS, makeStory, type StoryPlan } from '../support/stories';
import { cellAt, launchWith, present } from '../support/test-app';

const HIDDEN: Partial<Cell> = { visibility: 'hidden' };
const DISABLED = { visibility: 'dimmed', dimmedActive: false } as const;
const RECORDED: Partial<Cell> = { audio: { localUri: 'hello.m4a', durationMs: 900 } };
const linkFrom = (position: number, extra: Partial<Cell> = {}): StoryPlan => ({
  cells: { [position]: { linkCellId: 'more' } },
  sides: { more: [{ label: 'More', ...extra }] },
});

async function playing(style: Style, plan?: StoryPlan, settings?: Partial<Settings>, others: Story[] = []) {
  const story = makeStory(style, { id: 'park', ...plan });
  const test = await launchWith([story, ...others], { tracking: true, ...settings });
  const { player, activity } = test.app;
  test.disk.media.set('hello.m4a', 'sound');
  player.show(story.id);
  const view = () => present(player.currentView());
  async function tap(position = view().place.position) {
    void player.tap(position);
    await settled();
  }
  return {
    ...test,
    tap,
    label: () => view().cell?.label,
    turn: (direction: 1 | -1) => player.dispatch({ type: 'turn', direction }),
    swipeTo: (position: number) => player.dispatch({ type: 'show', position, by: 'swipe' }),
    hasNextButton: () => needsNextButton(present(test.state().player), view(), maskedStoriesOf(test.state())),
    logged: async () => (await activity.read(null)).filter(({ type }) => type === 'cell').map((e) => e.text),
    async tell(position?: number) {
      await tap(position);
      await test.sound.finish();
    },
  };
}

describe.each(STYLES)('the %s player', (style) => {
  it('speaks a slot’s title and opens the first drawn cell', async () => {
    const test = await launchWith([makeStory(style, { id: 'park', cells: { 1: HIDDEN, 2: { label: '' } } })]);
    void test.app.player.open(test.story('park'));
    expect(test.sound.said()).toEqual(['The park']);
    expect(test.state().screen.name).toBe('Player');
    expect(test.app.player.currentView()?.cell?.label).toBe('I saw a dog');
  });

  it.each([{ visibility: 'hidden' }, DISABLED] as const)('keeps a story with %j shut', async (mask) => {
    const test = await launchWith([makeStory(style, { id: 'park', ...mask })]);
    await test.app.player.open(test.story('park'));
    expect(test.app.player.show('park', cellAt(test.story('park'), 2).id)).toBe(false);
    expect([test.sound.said(), test.state().screen.name]).toEqual([[], 'Library']);
  });

  it('still goes Home when no cell is drawn', async () => {
    const test = await playing(style, { cells: Object.fromEntries(LABELS.map((_, at) => [at + 1, HIDDEN])) });
    expect(test.app.player.currentView()?.stops).toEqual([]);
    test.app.player.goHome();
    expect(test.state().screen).toEqual({ name: 'HomeGrid', params: { style } });
  });

  it('gives no sound, tick, jump or log line for a disabled cell', async () => {
    const test = await playing(style, { ...linkFrom(1), cells: { 1: { ...DISABLED, linkCellId: 'more' } } });
    await test.tell();
    expect([test.sound.said(), test.haptics.ticks, await test.logged()]).toEqual([[], 0, []]);
    expect(test.label()).toBe('We went out');
  });

  it('speaks a linked cell, then jumps, and Back returns to where the jump began', async () => {
    const test = await playing(style, linkFrom(3));
    await test.tap(3);
    expect([test.sound.said(), test.label()]).toEqual([['I saw a dog'], 'I saw a dog']);
    await test.sound.finish();
    expect(test.label()).toBe('More');
    expect(test.app.player.currentView()?.cells).toHaveLength(1);
    test.app.handleSystemBack();
    expect(test.label()).toBe('I saw a dog');
  });

  it('neither turns nor jumps in edit mode, where a disabled cell stays silent', async () => {
    const test = await playing(style, { ...linkFrom(1), cells: { 1: { linkCellId: 'more' }, 2: DISABLED } });
    await test.unlock();
    await test.tell(1);
    expect(test.label()).toBe('We went out');
    await test.tell(2);
    expect([test.sound.said(), test.label()]).toEqual([['We went out'], 'It was sunny']);
  });
});

describe('Arrows', () => {
  it('moves without speaking, over hidden cells, and stops at a disabled one', async () => {
    const test = await playing('arrows', { cells: { 2: HIDDEN, 3: DISABLED } });
    await test.turn(1);
    expect([test.label(), test.sound.said()]).toEqual(['I saw a dog', []]);
  });

  it('stays in place at either end', async () => {
    const test = await playing('arrows');
    await test.turn(-1);
    expect(test.label()).toBe('We went out');
    for (let cell = 1; cell <= 8; cell += 1) await test.turn(1);
    expect(test.label()).toBe('The end');
    await test.turn(-1);
    expect(test.label()).toBe('Then we ate');
  });

  it.each<[string, Partial<Cell>, string]>([
    ['follows the link of a last drawn cell that responds', {}, 'More'],
    ['leaves the link of a disabled last cell alone', DISABLED, 'Then we ate'],
  ])('forward %s', async (_name, mask, label) => {
    const cells = { 7: { ...mask, linkCellId: 'more' }, 8: HIDDEN };
    const test = await playing('arrows', { ...linkFrom(7), cells });
    for (let cell = 1; cell <= 8; cell += 1) await test.turn(1);
    expect(test.label()).toBe(label);
  });
});

describe('Pages', () => {
  it('turns when the speech ends, and stays on the last cell', async () => {
    const test = await playing('pages');
    await test.tap();
    expect(test.label()).toBe('We went out');
    await test.sound.finish();
    for (let cell = 1; cell <= 8; cell += 1) await test.tell();
    expect(test.sound.said()).toEqual([...LABELS, 'The end']);
  });

  it('turns at once from a cell with nothing to say', async () => {
    const test = await playing('pages', { cells: { 1: { label: '', imageId: 'library:1F415' } } });
    await test.tap();
    expect([test.label(), test.sound.said()]).toEqual(['It was sunny', []]);
  });

  it.each<[string, StoryPlan, boolean]>([
    ['a plain cell', {}, false],
    ['a disabled cell', { cells: { 1: DISABLED } }, true],
    ['a linked cell', linkFrom(1), true],
    ['a cell whose link is dead', linkFrom(1, HIDDEN), false],
  ])('offers Next only where a tap cannot turn: %s', async (_name, plan, offered) => {
    expect((await playing('pages', plan)).hasNextButton()).toBe(offered);
  });
});

describe('what a cell sounds', () => {
  it.each<[string, Partial<Cell>, string[], string[]]>([
    ['its label', {}, ['We went out'], []],
    ['its spoken text before its label', { spokenText: 'Off we went' }, ['Off we went'], []],
    ['its recording before any text', { ...RECORDED, spokenText: 'Off' }, [], ['file:///media/hello.m4a']],
    ['its text when the file is gone', { audio: { localUri: 'gone', durationMs: 1 } }, ['We went out'], []],
  ])('is %s', async (_name, cell, said, played) => {
    const test = await playing('arrows', { cells: { 1: cell } });
    await test.tell();
    expect(test.sound.said()).toEqual(said);
    expect(test.sound.recordings.calls.map(({ what }) => what)).toEqual(played);
    expect(await test.logged()).toHaveLength(1);
  });

  it('is its text when the recording will not play', async () => {
    const test = await playing('arrows', { cells: { 1: RECORDED } });
    test.sound.recordings.failNext();
    await test.tell();
    expect([test.sound.said(), test.notice()]).toEqual([['We went out'], undefined]);
  });
});

describe('one sound at a time', () => {
  it.each<[string, Partial<Cell>, Partial<Cell>, (string | null)[]]>([
    ['speech interrupts speech', {}, {}, ['It was sunny', null]],
    ['speech interrupts a recording', RECORDED, {}, ['It was sunny', null]],
    ['a recording interrupts speech', {}, RECORDED, [null, 'file:///media/hello.m4a']],
    [
      'the text of a lost recording interrupts a recording',
      RECORDED,
      { audio: { localUri: 'gone', durationMs: 1 } },
      ['It was sunny', null],
    ],
  ])('%s', async (_name, first, second, sounding) => {
    const { tap, sound } = await playing('swipe', { cells: { 1: first, 2: second } });
    await tap(1);
    await tap(2);
    expect([sound.speech.sounding(), sound.recordings.sounding()]).toEqual(sounding);
  });

  it('drops, and does not queue, a tap while a sentence must finish', async () => {
    const test = await playing('swipe', {}, { finishSentences: true });
    await test.tap(1);
    await test.tell(2);
    await test.tell(3);
    expect(test.sound.said()).toEqual(['We went out', 'I saw a dog']);
  });

  it('ignores a second tap on the cell that is speaking', async () => {
    const test = await playing('pages');
    await test.tap();
    await test.tell();
    expect([test.sound.said(), test.label()]).toEqual([['We went out'], 'It was sunny']);
  });

  it.each([
    ['an arrow', 'arrows', { type: 'turn', direction: 1 }, 'It was sunny'],
    ['a swipe', 'pages', { type: 'show', position: 2, by: 'swipe' }, 'It was sunny'],
  ] as const)('%s lets the sentence finish and cancels its jump', async (_name, style, event, label) => {
    const test = await playing(style, linkFrom(1));
    await test.tap();
    await test.app.player.dispatch(event);
    expect(test.sound.speech.sounding()).toBe('We went out');
    await test.sound.finish();
    expect([test.label(), test.sound.said()]).toEqual([label, ['We went out']]);
  });

  it.each(['Home', 'leaving the app'])('%s stops the sentence and its page turn', async (way) => {
    const test = await playing('pages');
    await test.tap();
    if (way === 'Home') test.app.player.goHome();
    else test.app.setInBackground(true);
    await settled();
    expect([test.sound.speech.sounding(), test.label()]).toEqual([null, 'We went out']);
  });
});

it('tells a press that begins on a speaking cell that it will be ignored', async () => {
  const test = await playing('swipe');
  await test.tap(1);
  expect([1, 2].map(test.app.player.takesTap)).toEqual([false, true]);
  await test.sound.finish();
  expect(test.app.player.takesTap(1)).toBe(true);
});

it('keeps the screen awake only while a story is open', async () => {
  const test = await playing('arrows');
  expect(test.screen.keptAwake).toBe(true);
  test.app.player.goHome();
  expect(test.screen.keptAwake).toBe(false);
});

it('plays a sample without storing or logging it, and leaves it for the Library', async () => {
  const test = await launchWith([], { tracking: true });
  test.app.player.open(makeStory('pages'));
  void test.app.player.tap(1);
  await test.sound.finish();
  expect(test.app.player.currentView()?.cell?.label).toBe('It was sunny');
  test.app.player.goHome();
  expect(test.sound.said()).toEqual(['The park', 'We went out']);
  expect([test.state().screen.name, test.state().stories, await test.app.activity.read(null)]).toEqual([
    'Library',
    {},
    [],
  ]);
});

it.each([
  ['returns to the first drawn cell after a change of visibility', { visibility: 'dimmed' }, 'It was sunny'],
  ['stays in place after any other edit', { label: 'New words' }, 'New words'],
] as const)('locking %s', async (_name, change, label) => {
  const test = await playing('arrows', { cells: { 1: HIDDEN } });
  await test.unlock();
  test.app.player.show('park', cellAt(test.story('park'), 4).id);
  await saveCell(test.app.edits, 'park', cellAt(test.story('park'), 4).id, change);
  test.app.lock.leaveEditMode();
  expect([test.label(), test.sound.said()]).toEqual([label, []]);
});

describe('speech that fails', () => {
  it('keeps the cell highlighted, says so, logs nothing, offers Next and tries again', async () => {
    const test = await playing('pages');
    test.sound.speech.failNext();
    await test.tell();
    expect(test.state().player?.failedCellId).toBe(cellAt(test.story('park'), 1).id);
    expect(test.notice()).toMatch(/did not speak/);
    expect([test.label(), test.hasNextButton(), await test.logged()]).toEqual(['We went out', true, []]);
    await test.tell();
    expect([test.label(), test.notice()]).toEqual(['It was sunny', undefined]);
    expect(await test.logged()).toEqual(['We went out']);
  });

  it('says how to get a voice where there is none', async () => {
    const test = await playing('arrows');
    test.sound.speech.failNext('no-voice');
    await test.tap();
    expect(test.notice()).toMatch(/Add an English voice/);
  });
});

describe('links', () => {
  it.each([HIDDEN, { label: '' }])('only speak when their page holds %j', async (extra) => {
    const test = await playing('arrows', linkFrom(1, extra));
    await test.tell();
    expect([test.sound.said(), test.label()]).toEqual([['We went out'], 'We went out']);
  });

  it('only speak while their page is deleted, and work again once it is restored', async () => {
    const test = await playing('arrows', linkFrom(1));
    await test.app.edits.deletePage('park', 'more');
    await test.tell();
    expect([test.sound.said(), test.label()]).toEqual([['We went out'], 'We went out']);
    await test.app.edits.restorePage('park', 'side-more');
    await test.tell();
    expect(test.label()).toBe('More');
  });

  it('may loop for ever, with a way back that ends at Home', async () => {
    const sides = { a: [{ label: 'A', linkCellId: 'b' }], b: [{ label: 'B', linkCellId: 'a' }] };
    const test = await playing('pages', { cells: { 1: { linkCellId: 'a' } }, sides }, { tracking: false });
    for (let taps = 0; taps < 150; taps += 1) await test.tell();
    expect(test.sound.said().slice(-3)).toEqual(['A', 'B', 'A']);
    for (let backs = 0; backs <= 150; backs += 1) test.app.handleSystemBack();
    expect(test.state().screen.name).toBe('HomeGrid');
  });

  it.each<[string, StoryPlan, string]>([
    ['shown', {}, 'At the zoo'],
    ['dimmed', { visibility: 'dimmed' }, 'At the zoo'],
    ['disabled', DISABLED, 'We went out'],
    ['hidden', { visibility: 'hidden' }, 'We went out'],
    ['deleted', { deletedAt: '2027-01-05T00:00:00.000Z' }, 'We went out'],
  ])('enter another story only if it is open: %s', async (_name, plan, label) => {
    const zoo = makeStory('swipe', { ...plan, cells: { 1: HIDDEN, 2: { label: 'At the zoo' } } });
    const test = await playing('arrows', { cells: { 1: { linkCellId: cellAt(zoo, 2).id } } }, {}, [zoo]);
    await test.tell();
    expect(test.label()).toBe(label);
    test.app.player.goHome();
    expect(test.state().screen.params).toEqual({ style: 'arrows' });
  });
});

it('Android’s Back closes a dialog, else retraces a link, else acts as Home', async () => {
  const test = await playing('arrows', linkFrom(1));
  await test.tell();
  test.app.overlays.openSheet({ kind: 'unlock' });
  const back = () => [test.app.handleSystemBack(), test.state().screen.name, test.label()];
  expect(back()).toEqual([true, 'Player', 'More']);
  expect(test.state().sheet).toBeNull();
  expect(back()).toEqual([true, 'Player', 'We went out']);
  expect(back()).toEqual([true, 'HomeGrid', 'We went out']);
  expect(test.app.handleSystemBack()).toBe(false);
  test.app.navigator.toLibrary();
  expect(test.app.handleSystemBack()).toBe(true);
});
