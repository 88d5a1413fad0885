import type { SoundEvents } from '@/services/device/sound/sound-channel';
import { createSpeaker } from '@/services/device/sound/speaker';
import type { Utterance, Voice } from '@/services/device/sound/speech-types';
import { clock } from '@/services/device/system/clock';

const voice = (id: string, onDevice = true): Voice => ({
  id,
  name: id,
  language: 'en-US',
  onDevice,
  enhanced: false,
});
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function setUp(voices = [voice('Samantha'), voice('Zira'), voice('Alex')]) {
  const engine = {
    prepare: jest.fn(async (_onVoicesChanged: () => void) => {}),
    listVoices: jest.fn(async () => voices),
    speak: jest.fn<void, [Utterance, SoundEvents]>(),
    stop: jest.fn(),
  };
  const speaker = createSpeaker(engine, clock);
  void speaker.warmUp();
  await pass(0);

  function say(text = 'I went', rate = 1) {
    const onStart = jest.fn();
    const onOutcome = jest.fn();
    const outcome = speaker.speak(text, 'female', rate, { volume: 0.4, onStart });
    void outcome.then(onOutcome);
    const [utterance, events] = engine.speak.mock.lastCall ?? [];
    return { outcome, onOutcome, onStart, utterance, events };
  }
  const changeVoices = (next: Voice[]) => {
    engine.listVoices.mockResolvedValue(next);
    engine.prepare.mock.lastCall?.[0]();
    return pass(0);
  };
  return { engine, speaker, say, changeVoices };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('reaches the engine in the same tick, without a needless stop', async () => {
  const { engine, say } = await setUp();
  const first = say('I went', 1.5);
  expect(first.utterance).toMatchObject({
    text: 'I went',
    voice: { id: 'Samantha' },
    rate: 1.5,
    volume: 0.4,
  });
  first.events?.ended('finished');
  say();
  expect(engine.stop).not.toHaveBeenCalled();
});

it('counts an end without a start as started', async () => {
  const { events, outcome, onStart } = (await setUp()).say();
  events?.ended('finished');
  expect(await outcome).toBe('finished');
  expect(onStart).toHaveBeenCalledTimes(1);
});

it('interrupts the utterance before, and ignores its late callbacks', async () => {
  const { engine, say } = await setUp();
  const first = say();
  const second = say();
  first.events?.started();
  first.events?.ended('failed');
  expect(await first.outcome).toBe('stopped');
  expect(first.onStart).not.toHaveBeenCalled();
  expect(engine.stop).toHaveBeenCalledTimes(1);
  second.events?.ended('finished');
  expect(await second.outcome).toBe('finished');
});

it('fails after three silent seconds, stops the engine and tries another voice next', async () => {
  const { engine, say } = await setUp();
  const { onOutcome } = say();
  await pass(2999);
  expect(onOutcome).not.toHaveBeenCalled();
  await pass(1);
  expect(onOutcome).toHaveBeenCalledWith('failed');
  expect(engine.stop).toHaveBeenCalledTimes(1);
  expect(say().utterance?.voice?.id).toBe('Zira');
});

it('tries the only voice again after it has failed', async () => {
  const { say } = await setUp([voice('Alex')]);
  say().events?.ended('failed');
  await pass(0);
  expect(say().utterance?.voice?.id).toBe('Alex');
});

it.each([
  [10, 1, 3300],
  [300, 1, 41_000],
  [300, 0.5, 80_000],
])('finishes %i characters at rate %d after %i ms when no end is reported', async (length, rate, limit) => {
  const { engine, say } = await setUp();
  const { events, onOutcome } = say('a'.repeat(length), rate);
  events?.started();
  await pass(limit - 1);
  expect(onOutcome).not.toHaveBeenCalled();
  await pass(1);
  expect(onOutcome).toHaveBeenCalledWith('finished');
  expect(engine.stop).not.toHaveBeenCalled();
  say();
  expect(engine.stop).toHaveBeenCalledTimes(1);
});

it('fails when the engine throws', async () => {
  const { engine, say } = await setUp();
  engine.speak.mockImplementation(() => {
    throw new Error('no engine');
  });
  expect(await say().outcome).toBe('failed');
});

it('sends nothing to an engine that has only network voices', async () => {
  const { engine, speaker, say } = await setUp([voice('Samantha', false)]);
  expect(await say().outcome).toBe('no-voice');
  expect(engine.speak).not.toHaveBeenCalled();
  expect(await speaker.voices()).toEqual({ any: false, female: false, male: false });
});

it.each([
  ['finished', 'finished', true],
  ['failed', 'no-voice', false],
] as const)('tries the default voice when none is listed: %s gives %s', async (end, expected, any) => {
  const { speaker, say } = await setUp([]);
  const { utterance, events, outcome } = say();
  expect(utterance).toMatchObject({ voice: undefined });
  events?.ended(end);
  expect(await outcome).toBe(expected);
  const report = speaker.voices();
  await pass(3000);
  expect(await report).toMatchObject({ any });
});

it('reports voices that arrive late, and follows later changes', async () => {
  const { speaker, say, changeVoices } = await setUp([]);
  const report = speaker.voices();
  await changeVoices([voice('Samantha')]);
  expect(await report).toEqual({ any: true, female: true, male: false });
  await changeVoices([voice('Zira')]);
  expect(say().utterance?.voice?.id).toBe('Zira');
});
