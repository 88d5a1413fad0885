import fc from 'fast-check';

import type { EntryPress } from '@/rules/lock/code-entry';
import { pickNumber, spellNumber } from '@/rules/lock/spelled-number';
import { countTo } from '@/rules/numbers';

import { FULL_DEVICE } from '../support/fake-storage';
import { digitsIn } from '../support/number-words';
import { makeStory } from '../support/stories';
import { launch, launchWith, relaunch, type TestApp } from '../support/test-app';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const [OLD, NEW] = ['2468', '1357'];

const entryOf = ({ app }: TestApp) => app.lock.entry.getState();
const press = ({ app }: TestApp, type: Exclude<EntryPress['type'], 'digit'>) => app.lock.press({ type });

/** What a reader of the dialog would type. Empty when it shows no number. */
function shownNumber(test: TestApp): string {
  const { step } = entryOf(test);
  return step.name === 'number' ? digitsIn(spellNumber(step.number)) : '';
}

async function type({ app }: TestApp, digits: string) {
  for (const digit of digits) await app.lock.press({ type: 'digit', digit });
}

function reopen(test: TestApp) {
  test.app.overlays.closeSheet();
  test.app.lock.askForCode();
  return test;
}

const withoutCode = async () => reopen(await launchWith([makeStory('arrows')]));

async function withCode() {
  const test = await withoutCode();
  await test.app.lock.chooseCode(OLD);
  return reopen(await relaunch(test));
}

async function answerForgot(test: TestApp) {
  await press(test, 'forgot');
  await type(test, shownNumber(test));
  return test;
}

async function forgottenFor(time: number) {
  const test = await answerForgot(await withCode());
  await press(test, 'startWait');
  test.clock.shiftDate(time);
  return reopen(await relaunch(test));
}

async function codesThatOpen(test: TestApp) {
  const { lock } = (await relaunch(test)).app;
  return [(await lock.unlock(OLD)) && OLD, (await lock.unlock(NEW)) && NEW].filter(Boolean);
}

afterEach(() => jest.restoreAllMocks());

describe('the number in words', () => {
  it('is spelled as it is said', () => {
    expect(spellNumber('2581').replace(/\s/g, ' ')).toBe('two thousand five hundred eighty-one');
  });

  it('has four different digits, reads back as them, and never comes twice running', () => {
    for (const random of countTo(200).map((index) => index / 199.001)) {
      const number = pickNumber(random);
      expect([new Set(number).size, digitsIn(spellNumber(number))]).toEqual([4, number]);
      expect(pickNumber(random, number)).not.toBe(number);
    }
  });

  it('changes at each wrong answer, and those count with wrong codes towards the lock-out', async () => {
    const test = await withCode();
    await type(test, '0000'.repeat(2));
    await press(test, 'forgot');
    for (let tries = 0; tries < 3; tries += 1) {
      const asked = shownNumber(test);
      await type(test, '0000');
      expect(shownNumber(test)).not.toBe(asked);
    }
    await type(test, shownNumber(test));
    expect([entryOf(test).step.name, await codesThatOpen(test)]).toEqual(['number', []]);
  });

  it('forgives no wrong code, or anyone who reads could try codes without end', async () => {
    const test = await withCode();
    await type(test, '0000'.repeat(4));
    expect((await answerForgot(test)).state().lock.wrongTries).toBe(4);
  });

  it('gives a slow editor fresh time once it is answered', async () => {
    const test = await withoutCode();
    for (const digit of shownNumber(test) + NEW + NEW) {
      await test.clock.advance(3000);
      await type(test, digit);
    }
    expect([test.state().editing, await codesThatOpen(test)]).toEqual([true, [NEW]]);
  });

  it('is asked again if the dialog was closed after the answer', async () => {
    const test = await withoutCode();
    await type(test, shownNumber(test) + NEW);
    expect(entryOf(reopen(test))).toMatchObject({ step: { name: 'number' }, digits: '' });
  });
});

it('a new install chooses its code at once, and goes on only from the opening that unlocked', async () => {
  const test = await launch();
  const [abandoned, wanted] = [jest.fn(), jest.fn(() => test.state().editing)];
  test.app.lock.askForCode(abandoned);
  test.app.overlays.closeSheet();
  test.app.lock.askForCode(wanted);
  await type(test, OLD + NEW);
  expect(entryOf(test)).toMatchObject({ step: { name: 'choose' }, problem: 'mismatch' });
  await type(test, '9');
  await press(test, 'erase');
  await type(test, NEW + NEW);
  expect([abandoned.mock.calls, wanted.mock.results]).toEqual([[], [{ type: 'return', value: true }]]);
});

describe('a forgotten code', () => {
  it.each([
    [0, { stage: 'waiting', hoursLeft: 24 }, 'enter'],
    [DAY - 1, { stage: 'waiting', hoursLeft: 1 }, 'enter'],
    [DAY, { stage: 'open', hoursLeft: 24 }, 'choose'],
    [2 * DAY - 1, { stage: 'open', hoursLeft: 1 }, 'choose'],
    [2 * DAY, null, 'confirmWait'],
  ])('after %i ms stands at %j, leads to "%s", and still opens', async (time, reset, step) => {
    const test = await answerForgot(await forgottenFor(time));
    expect([test.app.lock.reset.getState(), entryOf(test).step.name]).toEqual([reset, step]);
    expect(await codesThatOpen(test)).toEqual([OLD]);
  });

  it('works until the new one is saved', async () => {
    const test = await answerForgot(await forgottenFor(DAY));
    await type(test, NEW);
    expect(await codesThatOpen(test)).toEqual([OLD]);
    await type(test, NEW);
    expect([test.state().editing, test.app.lock.reset.getState()]).toEqual([true, null]);
    expect(await codesThatOpen(test)).toEqual([NEW]);
  });

  it('stays if the new one cannot be saved', async () => {
    const test = await answerForgot(await forgottenFor(DAY));
    test.storage.setFault(FULL_DEVICE);
    await type(test, NEW + NEW);
    expect([test.state().editing, await codesThatOpen(test)]).toEqual([false, [OLD]]);
  });

  it.each([HOUR, DAY + HOUR])('is no longer forgotten once it is entered, %i ms on', async (time) => {
    const test = await forgottenFor(time);
    await type(test, OLD);
    expect([test.state().editing, (await relaunch(test)).app.lock.reset.getState()]).toEqual([true, null]);
  });

  it('waits no more than 24 hours after the clock is set back a year, and is followed while the app runs', async () => {
    const { app, clock } = await forgottenFor(-365 * DAY);
    const stages = [];
    for (const sleep of [0, DAY, DAY]) {
      clock.shiftDate(sleep);
      await clock.advance(60_000);
      stages.push(app.lock.reset.getState()?.stage);
    }
    expect(stages).toEqual(['waiting', 'open', undefined]);
  });
});

describe('random presses', () => {
  const digit = fc.constantFrom(...'0123456789');
  const anyMove = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.string({ unit: digit, minLength: 1, maxLength: 4 }).map((keys) => ({ keys })),
    },
    { weight: 2, arbitrary: digit.map((key) => ({ keys: key.repeat(8) })) },
    {
      weight: 5,
      arbitrary: fc.record({ button: fc.constantFrom('erase', 'forgot', 'startWait', 'startOver') }),
    },
    { weight: 2, arbitrary: fc.record({ days: fc.constantFrom(-400, -1, 0.001, 0.5, 1, 1.5, 3) }) },
    { weight: 1, arbitrary: fc.constant({ reopen: true }) },
  );

  it.each([
    ['with a code', withCode],
    ['with stories and no code', withoutCode],
    ['during the wait', () => forgottenFor(HOUR)],
    ['after the wait', () => forgottenFor(DAY)],
  ])('%s start no reset, set no code and never lead to edit mode', async (_name, setUp) => {
    const start = await setUp();
    let draws = 0;
    jest.spyOn(Math, 'random').mockImplementation(() => ((draws += 1) * 0.618034) % 1);
    await fc.assert(
      fc.asyncProperty(fc.array(anyMove, { minLength: 60, maxLength: 60 }), async (moves) => {
        const test = reopen(await relaunch(start));
        for (const move of moves) {
          const before = test.state().lock;
          for (const key of 'keys' in move ? move.keys : '') {
            // A lucky guess is a right answer, which proves nothing either way.
            fc.pre(![OLD, shownNumber(test)].includes(entryOf(test).digits + key));
            await type(test, key);
          }
          if ('button' in move) await press(test, move.button);
          if ('days' in move) test.clock.shiftDate(move.days * DAY);
          if ('reopen' in move) reopen(test);
          const { editing, lock } = test.state();
          const startedReset = before.forgottenAt === null && lock.forgottenAt !== null;
          expect([editing, startedReset, lock.code]).toEqual([false, false, start.state().lock.code]);
        }
      }),
      { seed: 2468, numRuns: 40 },
    );
  });

  it('cannot keep the dialog open for 30 s, even under Touch anywhere', async () => {
    const test = reopen(await launchWith([makeStory('arrows')], { scanning: true, scanInput: 'touch' }));
    for (let second = 0; second < 30; second += 2) {
      await type(test, '5');
      await test.clock.advance(2000);
    }
    expect(test.state().sheet).toBeNull();
  });
});
