import { createManualClock } from '@/__tests__/support/manual-clock';
import type { Take } from '@/services/device/sound/microphone-types';
import { createRecorder } from '@/services/device/sound/recorder';

function setUp() {
  const clock = createManualClock();
  const input = { isOpen: false, isRecording: true, decibels: -30, takes: 0 };
  const beginTake = jest.fn(async (): Promise<Take> => {
    const file = { uri: `take-${++input.takes}`, extension: 'm4a', isPlayable: true };
    const since = clock.now();
    return { status: () => ({ ...input, durationMs: clock.now() - since }), finish: async () => file };
  });
  const microphone = {
    permission: jest.fn(async (): Promise<PermissionState> => 'prompt'),
    ask: jest.fn(async () => true),
    open: jest.fn(async () => {
      input.isOpen = true;
      return { beginTake, close: async () => void (input.isOpen = false) };
    }),
  };
  const discard = jest.fn();
  const listener = { onLevel: jest.fn(), onInterrupted: jest.fn() };
  const recorder = createRecorder(microphone, discard, clock);
  const expectReleased = () => expect([input.isOpen, clock.pendingTimers()]).toEqual([false, 0]);
  return { recorder, clock, input, beginTake, microphone, discard, listener, expectReleased };
}

it('hands over one take after another from a microphone that it opens once, and then releases it', async () => {
  const { recorder, clock, microphone, discard, expectReleased } = setUp();
  expect(await recorder.start()).toBe('recording');
  await clock.advance(1500);
  expect(await recorder.next()).toEqual({ uri: 'take-1', extension: 'm4a', durationMs: 1500 });
  await clock.advance(700);
  expect(await recorder.stop()).toEqual({ uri: 'take-2', extension: 'm4a', durationMs: 700 });
  expect(microphone.open).toHaveBeenCalledTimes(1);
  expect(discard).not.toHaveBeenCalled();
  expect([await recorder.stop(), await recorder.next()]).toEqual([null, null]);
  expectReleased();
});

it.each([
  [-Infinity, 0],
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('shows %d dB as a level of %d', async (decibels, level) => {
  const { recorder, clock, input, listener } = setUp();
  input.decibels = decibels;
  await recorder.start(listener);
  await clock.advance(200);
  expect(listener.onLevel.mock.calls).toEqual([[level], [level]]);
});

it('ends an interrupted take at once, and keeps it for whoever stops', async () => {
  const { recorder, clock, input, listener, expectReleased } = setUp();
  await recorder.start(listener);
  await clock.advance(1000);
  input.isRecording = false;
  await clock.advance(60_000);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  expectReleased();
  expect(await recorder.stop()).toMatchObject({ uri: 'take-1', durationMs: 1100 });
});

it('keeps a take though the next one cannot begin', async () => {
  const { recorder, clock, beginTake, listener, expectReleased } = setUp();
  await recorder.start(listener);
  await clock.advance(1000);
  beginTake.mockRejectedValue(new Error('full'));
  expect(await recorder.next()).toMatchObject({ uri: 'take-1' });
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  expectReleased();
});

it('drops a take too short to hold a word', async () => {
  const { recorder, clock, discard, expectReleased } = setUp();
  await recorder.start();
  await clock.advance(40);
  expect(await recorder.stop()).toBeNull();
  expect(discard).toHaveBeenCalledWith('take-1');
  expectReleased();
});

it('never opens the microphone when cancelled during the prompt', async () => {
  const { recorder, microphone } = setUp();
  await Promise.all([recorder.start(), recorder.cancel()]);
  expect(microphone.open).not.toHaveBeenCalled();
});

it('releases the microphone when cancelled while it is opening', async () => {
  const { recorder, microphone, discard, expectReleased } = setUp();
  let cancelling: Promise<void> | undefined;
  microphone.open.mockImplementationOnce(() => {
    cancelling = recorder.cancel();
    return microphone.open();
  });
  await recorder.start();
  await cancelling;
  expect(discard).toHaveBeenCalledWith('take-1');
  expectReleased();
});

it('rejects and releases when the microphone is busy', async () => {
  const { recorder, beginTake, expectReleased } = setUp();
  beginTake.mockRejectedValue(new Error('busy'));
  await expect(recorder.start()).rejects.toThrow('busy');
  expectReleased();
});

it('checks for a refusal without prompting, and still asks when told to start', async () => {
  const { recorder, microphone } = setUp();
  expect(await recorder.isDenied()).toBe(false);
  microphone.permission.mockResolvedValue('denied');
  expect(await recorder.isDenied()).toBe(true);
  expect(microphone.ask).not.toHaveBeenCalled();
  microphone.ask.mockResolvedValueOnce(false);
  expect([await recorder.start(), await recorder.start()]).toEqual(['denied', 'recording']);
});
