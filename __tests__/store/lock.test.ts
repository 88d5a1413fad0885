import { FULL_DEVICE, copyOf } from '../support/fake-storage';
import { launch, relaunch, type TestApp } from '../support/test-app';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

async function unlocked() {
  const test = await launch();
  await test.app.lock.chooseCode('2468');
  return test;
}

async function tryWrongCodes(test: TestApp, times: number) {
  test.app.lock.leaveEditMode();
  for (let tries = 0; tries < times; tries += 1) await test.app.lock.unlock('0000');
  return test;
}

const opens = (test: TestApp) => test.app.lock.unlock('2468');

describe('the edit code', () => {
  it('is stored only as a salted hash', async () => {
    const [one, other] = [await unlocked(), await unlocked()];
    expect(one.state().lock.code?.hash).not.toBe(other.state().lock.code?.hash);
    expect([...one.disk.vault.values(), ...one.disk.store.values()].join()).not.toContain('2468');
  });

  it('outlives a relaunch, which ends edit mode', async () => {
    const test = await relaunch(await unlocked());
    expect([await test.app.lock.unlock('1357'), test.state().editing]).toEqual([false, false]);
    expect([await opens(test), test.state().editing]).toEqual([true, true]);
  });

  it('is cleared by a new install, though the keychain kept it', async () => {
    const test = await launch(copyOf({ vault: (await unlocked()).disk.vault }));
    expect([test.state().lock.code, (await relaunch(test)).state().lock.code]).toEqual([null, null]);
  });

  it('still opens on a full device, where a new one cannot be chosen', async () => {
    const test = await unlocked();
    test.storage.setFault(FULL_DEVICE);
    expect([await test.app.lock.chooseCode('1357'), await opens(test)]).toEqual([false, true]);
  });
});

describe('wrong tries', () => {
  it('are forgiven by the right code while there are only four', async () => {
    const test = await tryWrongCodes(await unlocked(), 4);
    expect(await opens(test)).toBe(true);
    expect(await opens(await tryWrongCodes(test, 4))).toBe(true);
  });

  it('lock entry for 60 s at the fifth, with relaunches between', async () => {
    const first = await tryWrongCodes(await unlocked(), 3);
    const second = await tryWrongCodes(await relaunch(first), 2);
    await second.clock.advance(20_000);
    const third = await relaunch(second);
    await third.clock.advance(39_999);
    expect(await opens(third)).toBe(false);
    await third.clock.advance(1);
    expect(await opens(third)).toBe(true);
  });

  it.each([-20_000, -24 * HOUR, 24 * HOUR])(
    'lock it no longer if the clock moves by %i ms',
    async (shift) => {
      const test = await tryWrongCodes(await unlocked(), 5);
      await test.clock.advance(30_000);
      test.clock.shiftDate(shift);
      await test.clock.advance(30_000);
      expect([await opens(await relaunch(test)), await opens(test)]).toEqual([true, true]);
    },
  );
});

describe('edit mode', () => {
  it.each([
    ['outlasts just under five minutes', 5 * MINUTE - 1, true],
    ['ends after five minutes', 5 * MINUTE, false],
    ['ends if the clock is set back', -HOUR, false],
  ])('%s in the background', async (_name, away, editing) => {
    const { app, clock, state } = await unlocked();
    app.setInBackground(true);
    clock.shiftDate(away);
    app.setInBackground(false);
    expect(state().editing).toBe(editing);
  });

  it('closes sheets and clears the search as it ends', async () => {
    const { app, state } = await unlocked();
    app.state.setState({ searchQuery: 'dog', sheet: { kind: 'change-code' } });
    app.lock.leaveEditMode();
    expect(state()).toMatchObject({ editing: false, sheet: null, searchQuery: '' });
  });
});

it('the code dialog closes after 20 idle seconds in use mode', async () => {
  const { app, clock, state } = await launch();
  app.overlays.openSheet({ kind: 'unlock' });
  await clock.advance(19_999);
  expect(state().sheet).not.toBeNull();
  await clock.advance(1);
  expect(state().sheet).toBeNull();
});
