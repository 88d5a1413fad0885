import {
  createFakeSpeechEngine,
  JAPANESE_VOICE,
  US_VOICES,
  voiceNamed,
} from '@/__tests__/support/fake-speech-engine';
import { createManualClock, settled } from '@/__tests__/support/manual-clock';
import { createSpeaker } from '@/services/device/sound/speaker';
import type { Voice } from '@/services/device/sound/speech-types';
import type { VoiceReport } from '@/services/interfaces/sound';

async function setUp(voices?: Voice[]) {
  const engine = createFakeSpeechEngine(voices);
  const clock = createManualClock();
  const speaker = createSpeaker(engine, clock);
  const reports: VoiceReport[] = [];
  await speaker.warmUp();
  speaker.watchVoices((report) => reports.push(report));
  await settled();

  function say(text = 'I went', rate = 1) {
    const onStart = jest.fn();
    const onOutcome = jest.fn();
    const outcome = speaker.speak(text, 'male', rate, { volume: 0.4, onStart });
    void outcome.then(onOutcome);
    return { outcome, onOutcome, onStart };
  }
  return { engine, clock, speaker, say, report: () => reports.at(-1) };
}

it('reaches the engine in the same tick, without a needless stop', async () => {
  const { engine, say } = await setUp();
  say('I went', 1.5);
  expect(engine.utterances).toMatchObject([
    { text: 'I went', voice: { id: 'Alex' }, rate: 1.5, volume: 0.4 },
  ]);
  await engine.report('finished');
  say();
  expect(engine.stop).not.toHaveBeenCalled();
});

it('counts an end without a start as started', async () => {
  const { engine, say } = await setUp();
  const { outcome, onStart } = say();
  await engine.report('finished');
  expect(await outcome).toBe('finished');
  expect(onStart).toHaveBeenCalledTimes(1);
});

it('interrupts the utterance before, and ignores its late callbacks', async () => {
  const { engine, say } = await setUp();
  const first = say();
  const second = say();
  engine.utterances[0]?.started();
  engine.utterances[0]?.ended('failed');
  expect(await first.outcome).toBe('stopped');
  expect(first.onStart).not.toHaveBeenCalled();
  expect(engine.stop).toHaveBeenCalledTimes(1);
  await engine.report('finished');
  expect(await second.outcome).toBe('finished');
});

describe('a voice that fails', () => {
  it('gives that message to the next best voice, and has the next message back', async () => {
    const { engine, say, report } = await setUp();
    const { outcome, onStart } = say();
    await engine.report('started');
    await engine.report('failed');
    await engine.report('finished');
    expect(await outcome).toBe('finished');
    expect(onStart).toHaveBeenCalledTimes(1);
    expect(report()).toMatchObject({ replaced: 'male' });

    say();
    await engine.report('finished');
    expect(engine.voicesUsed()).toEqual(['Alex', 'Fred', 'Alex']);
    expect(report()).toMatchObject({ replaced: null });
  });

  it('is still the first choice after any number of failures, with one more try each', async () => {
    const { engine, say } = await setUp();
    for (let message = 0; message < 3; message++) {
      const { outcome } = say();
      await engine.report('failed');
      await engine.report('failed');
      expect(await outcome).toBe('failed');
    }
    expect(engine.voicesUsed()).toEqual(['Alex', 'Fred', 'Alex', 'Fred', 'Alex', 'Fred']);
  });

  it('is tried again itself, rather than a voice of another language', async () => {
    const { engine, say, report } = await setUp([JAPANESE_VOICE, voiceNamed('Alex')]);
    say();
    await engine.report('failed');
    await engine.report('finished');
    expect(engine.voicesUsed()).toEqual(['Alex', 'Alex']);
    expect(report()).toMatchObject({ replaced: null });
  });

  it('is not tried again once it was stopped', async () => {
    const { engine, speaker, say } = await setUp();
    say();
    engine.utterances[0]?.ended('failed');
    speaker.stop();
    await settled();
    expect(engine.voicesUsed()).toEqual(['Alex']);
  });

  it('counts an engine that throws as failed', async () => {
    const { engine, say } = await setUp();
    engine.speak.mockImplementation(() => {
      throw new Error('no engine');
    });
    expect(await say().outcome).toBe('failed');
  });
});

it.each([
  ['a'.repeat(10), 1, 3300],
  ['a'.repeat(300), 1, 41_000],
  ['a'.repeat(300), 0.5, 80_000],
])('gives up waiting for an end that is never reported (%#)', async (text, rate, limit) => {
  const { engine, clock, say } = await setUp();
  const { onOutcome } = say(text, rate);
  await engine.report('started');
  await clock.advance(limit - 1);
  expect(onOutcome).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(onOutcome).toHaveBeenCalledWith('finished');
  expect(engine.stop).not.toHaveBeenCalled();
  say();
  expect(engine.stop).toHaveBeenCalledTimes(1);
});

/** An unhurried voice says about ten letters a second. */
it.each([
  ['$1,277,777', 'one million two hundred seventy-seven thousand seven hundred seventy-seven dollars'],
  ['7/7/77', 'July seventh nineteen seventy-seven'],
  ['77°F', 'seventy-seven degrees Fahrenheit'],
  ['😂🥰', 'face with tears of joy smiling face with three hearts'],
  ['WWW', 'double-u double-u double-u'],
])('lets "%s" take as long as it takes to say', async (text, words) => {
  const { engine, clock, say } = await setUp();
  const { onOutcome } = say(text);
  await engine.report('started');
  await clock.advance(words.length * 100);
  expect(onOutcome).not.toHaveBeenCalled();
});

describe('the list of voices', () => {
  it('is waited for, and only the latest message is then said', async () => {
    const { engine, clock, say } = await setUp([]);
    const first = say('one');
    say('two');
    await clock.advance(1000);
    expect(engine.utterances).toEqual([]);
    await engine.changeVoices([voiceNamed('Google US English', { onDevice: false }), ...US_VOICES]);
    expect(engine.utterances).toMatchObject([{ text: 'two', voice: { id: 'Alex' } }]);
    expect(await first.outcome).toBe('stopped');
  });

  it.each([
    ['finished', 'finished', true],
    ['failed', 'no-voice', false],
  ] as const)('may never come: the default voice has %s, which is %s', async (end, expected, any) => {
    const { engine, clock, say, report } = await setUp([]);
    const { outcome } = say();
    await clock.advance(1500);
    expect(engine.voicesUsed()).toEqual([undefined]);
    await engine.report(end);
    await engine.report(end);
    expect(await outcome).toBe(expected);
    expect(report()).toMatchObject({ any });

    say('without a wait');
    expect(engine.utterances.at(-1)).toMatchObject({ text: 'without a wait' });
  });

  it('may hold only network voices, which are sent nothing', async () => {
    const { engine, say, report } = await setUp([voiceNamed('Alex', { onDevice: false })]);
    expect(await say().outcome).toBe('no-voice');
    expect(engine.utterances).toEqual([]);
    expect(report()).toMatchObject({ any: false, female: false, male: false });
  });

  it('is followed as it changes, but not when it is emptied for a moment', async () => {
    const { engine, say, report } = await setUp([voiceNamed('Samantha')]);
    expect(report()).toMatchObject({ any: true, female: true, male: false });
    await engine.changeVoices([voiceNamed('Fred')]);
    expect(report()).toMatchObject({ female: false, male: true });
    await engine.changeVoices([]);
    say();
    expect(engine.voicesUsed()).toEqual(['Fred']);
  });
});
