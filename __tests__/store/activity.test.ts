import { countTo } from '@/rules/numbers';

import { saveCell } from '../support/cell-edits';
import { NO_ROOM } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { makeStory } from '../support/stories';
import { cellAt, launchWith, present, relaunch, type TestApp } from '../support/test-app';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const tracking = () => launchWith([makeStory('swipe', { id: 'park' })], { tracking: true });
const say = ({ app }: TestApp, text: string) => app.activity.record({ type: 'phrase', text });

/** The exported lines that follow the caution. */
async function exported(test: TestApp, day: string | null = null) {
  await test.app.activity.exportLam(day);
  const [caution, events] = present(test.shared.at(-1)).contents.split('\n\n');
  expect(caution).toMatch(/^### CAUTION ###\n.*personal communication/);
  return present(events).trimEnd().split('\n');
}

it('three spoken cells give three CAA lines, and nothing is logged once tracking is off', async () => {
  const test = await tracking();
  const { player, edits, lock, activity } = test.app;
  void player.open(test.story('park'));
  for (const position of [1, 2, 3, 4]) {
    if (position === 4) {
      await lock.chooseCode('1234');
      activity.record({ type: 'word', text: 'friend' });
      lock.leaveEditMode();
      await edits.changeSettings({ tracking: false });
    }
    await test.clock.advance(2000);
    void player.tap(position);
    await test.sound.finish();
  }
  expect(await exported(test)).toEqual([
    '*[YY-MM-DD=27-01-06]*',
    '12:00:00 CTL "Open The park"',
    '12:00:02 CAA "We went out"',
    '12:00:04 CAA "It was sunny"',
    '12:00:06 CAA "I saw a dog"',
    '12:00:06 CTL "Edit mode on"',
    '12:00:06 WPR "friend"',
    '12:00:06 CTL "Edit mode off"',
  ]);
});

it('keeps events in order, in their own local time, across midnight and changes of the clock', async () => {
  const test = await tracking();
  test.clock.setUtcOffset(-300);
  test.clock.shiftDate(17 * HOUR - 1000);
  say(test, 'Before midnight');
  await test.clock.advance(2000);
  say(test, 'After midnight');
  test.clock.shiftDate(-HOUR);
  say(test, 'Clock set back');
  test.clock.setUtcOffset(60);
  say(test, 'Abroad');
  await test.clock.advance(0);

  const later = await relaunch(test);
  expect(await exported(later)).toEqual([
    '*[YY-MM-DD=27-01-06]*',
    '23:59:59 CAA "Before midnight"',
    '*[YY-MM-DD=27-01-07]*',
    '00:00:01 CAA "After midnight"',
    '*[YY-MM-DD=27-01-06]*',
    '23:00:01 CAA "Clock set back"',
    '*[YY-MM-DD=27-01-07]*',
    '05:00:01 CAA "Abroad"',
  ]);
  expect((await later.app.activity.outline()).days).toEqual(['2027-01-07', '2027-01-06']);
  expect(await exported(later, '2027-01-07')).toEqual([
    '*[YY-MM-DD=27-01-07]*',
    '00:00:01 CAA "After midnight"',
    '05:00:01 CAA "Abroad"',
  ]);
});

it.each([
  ['He said "stop"', `"He said 'stop'"`],
  ['One\ntwo\r\nthree\u2028four', '"One two three four"'],
  ['<b>שלום</b> 🐕 \\n', '"<b>שלום</b> 🐕 \\n"'],
])('exports %j on one line, and keeps it whole in the log', async (text, quoted) => {
  const test = await tracking();
  say(test, text);
  expect((await exported(test)).slice(1)).toEqual([`12:00:00 CAA ${quoted}`]);
  expect(await test.app.activity.read(null)).toMatchObject([{ text }]);
});

it('purges events over 30 days old at launch', async () => {
  const test = await tracking();
  for (const [text, wait] of [
    ['31 days', DAY - 2 * HOUR],
    ['Two hours over', 4 * HOUR],
    ['Two hours under', 30 * DAY - 2 * HOUR],
  ] as const) {
    say(test, text);
    await test.clock.advance(wait);
  }
  const later = await relaunch(test);
  await later.clock.advance(1000);
  expect(await later.app.activity.read(null)).toMatchObject([{ text: 'Two hours under' }]);
  expect([...later.disk.log.values()].join()).not.toMatch(/31 days|Two hours over/);
});

it('reads back from the latest event in stretches, with none lost or doubled', async () => {
  const test = await tracking();
  const texts = countTo(300).map((index) => `${index} ${'word '.repeat(50)}`);
  for (const [index, text] of texts.entries()) {
    if (index === 290) test.clock.shiftDate(DAY);
    say(test, text);
  }
  async function stretches(day: string | null) {
    const read = [await test.app.activity.readBack(day)];
    for (let next = read[0]?.earlier; next; next = read.at(-1)?.earlier) read.push(await next());
    return read.map(({ events }) => events.map(({ text }) => text));
  }
  const all = await stretches(null);
  expect(all.flat()).toEqual([...texts].reverse());
  expect(all.length).toBeGreaterThan(2);
  expect(all.slice(0, -1).filter(({ length }) => length < 50)).toEqual([]);
  expect(await stretches('2027-01-07')).toEqual([texts.slice(290).reverse()]);
});

it('keeps a busy day whole, apart from the stories, until it is cleared', async () => {
  const test = await tracking();
  const stories = new Map(test.disk.store);
  const texts = countTo(300).map((index) => `${index} ${'word '.repeat(50)}`);
  for (const text of texts) say(test, text);
  expect((await test.app.activity.read(null)).map(({ text }) => text)).toEqual(texts);
  await test.app.activity.clear();
  expect([test.disk.log.size, test.disk.store]).toEqual([0, stories]);
});

it('shows and exports nothing over 30 days old in an app that was left open', async () => {
  const test = await tracking();
  say(test, 'Long ago');
  await test.clock.advance(30 * DAY + HOUR);
  say(test, 'Today');
  expect(await exported(test)).toEqual(['*[YY-MM-DD=27-02-05]*', '13:00:00 CAA "Today"']);
  expect((await test.app.activity.outline()).days).toEqual(['2027-02-05']);
  expect((await test.app.activity.readBack(null)).events).toMatchObject([{ text: 'Today' }]);
});

it('tells the editor from the communicator when tracking starts unlocked, and across a relaunch', async () => {
  const test = await launchWith([]);
  await test.app.lock.chooseCode('1234');
  await test.app.edits.changeSettings({ tracking: true });
  say(test, 'Trying it out');
  await settled();
  const later = await relaunch(test);
  say(later, 'My own words');
  expect((await exported(later)).slice(1)).toEqual([
    '12:00:00 CTL "Edit mode on"',
    '12:00:00 CAA "Trying it out"',
    '12:00:00 CTL "Edit mode off"',
    '12:00:00 CAA "My own words"',
  ]);
});

it('keeps a cell as it was when said, and never gives the app’s own speech as CAA', async () => {
  const plan = { kind: 'finish', step: 2 } as const;
  const story = makeStory('swipe', { plan, cells: { 1: { visibility: 'dimmed' } } });
  const cell = cellAt(story, 1);
  const test = await launchWith([story], { tracking: true });
  test.app.activity.record({ type: 'cell', story, cell }, 'app');
  await saveCell(test.app.edits, story.id, cell.id, { label: 'Changed', visibility: 'shown' });
  expect(await test.app.activity.read(null)).toMatchObject([
    { actor: 'app', storyId: story.id, cellId: cell.id, visibility: 'dimmed', step: 2 },
  ]);
  expect((await exported(test)).slice(1)).toEqual(['12:00:00 CTL "The app said: We went out"']);
});

it('admits to events that a full device lost, after a relaunch too, until they are 30 days old', async () => {
  const test = await tracking();
  say(test, 'Before');
  await settled();
  expect(await (await relaunch(test)).app.activity.outline()).toMatchObject({ hasGaps: false });
  test.storage.setFault(NO_ROOM);
  say(test, 'Lost');
  await settled();

  const next = await relaunch(test);
  expect(await next.app.activity.outline()).toMatchObject({ hasGaps: true });
  say(next, 'After');
  expect((await exported(next)).slice(1)).toEqual([
    '12:00:00 CAA "Before"',
    '12:00:00 CTL "Some events could not be logged"',
    '12:00:00 CAA "After"',
  ]);
  const last = await relaunch(next);
  expect(await last.app.activity.outline()).toMatchObject({ hasGaps: true });
  last.clock.shiftDate(31 * DAY);
  expect(await last.app.activity.outline()).toEqual({ days: [], hasGaps: false });
});
