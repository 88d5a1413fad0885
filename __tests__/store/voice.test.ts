import { createSpeaker } from '@/services/device/sound/speaker';
import { createApp } from '@/store/create-app';
import { keepVoiceAlive } from '@/store/voice-revival';

import { createFakeDevice } from '../support/fake-device';
import { createFakeSound } from '../support/fake-sound';
import { createFakeSpeechEngine } from '../support/fake-speech-engine';
import { copyOf } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { makeStory } from '../support/stories';
import { diskWith, launch } from '../support/test-app';

const AUDIO = { id: 'take', localUri: 'take.m4a', durationMs: 5000 };
const NO_NAVIGATION = { toLibrary() {}, toGrid() {}, toPlayer() {}, push() {}, back() {} };
const never = () => new Promise<never>(() => {});

/** The app with its real speaker, over an engine that the test drives. */
async function setUp() {
  const device = createFakeDevice(copyOf());
  const engine = createFakeSpeechEngine();
  const app = createApp({ ...device.services, speaker: createSpeaker(engine, device.clock) }, NO_NAVIGATION);
  await app.start();
  await settled();
  const ended = jest.fn();
  app.voice.onMessageEnded(ended);
  const state = app.state.getState;
  return { ...device, app, engine, ended, state, voice: app.voice, notice: () => state().notice?.text };
}

describe('a slow engine', () => {
  it('gets a notice after 3 s, and is heard when it starts', async () => {
    const { voice, engine, clock, notice } = await setUp();
    const onBegun = jest.fn();
    const outcome = voice.say({ text: 'I went' }, onBegun);
    await clock.advance(2999);
    expect(notice()).toBeUndefined();
    await clock.advance(301);
    expect(notice()).toMatch(/slow to start/);
    await engine.report('started');
    expect(notice()).toBeUndefined();
    await engine.report('finished');
    expect(await outcome).toBe('finished');
    expect(onBegun).toHaveBeenCalledTimes(1);
    expect(engine.stop).not.toHaveBeenCalled();
  });

  it('is cancelled only after 10 s, and fails when another voice is silent too', async () => {
    const { voice, engine, clock, notice, state } = await setUp();
    const onBegun = jest.fn();
    const outcome = voice.say({ text: 'I went' }, onBegun);
    await clock.advance(9999);
    expect(engine.stop).not.toHaveBeenCalled();
    await clock.advance(1);
    expect(engine.voicesUsed()).toEqual(['Samantha', 'Zira']);
    await clock.advance(4000);
    expect(await outcome).toBe('failed');
    expect(notice()).toMatch(/did not speak/);
    expect(state().messageSince).toBeNull();
    expect(onBegun).not.toHaveBeenCalled();
  });

  it('is not counted as heard when a switch skips it before it starts', async () => {
    const { voice, clock } = await setUp();
    const outcome = voice.say({ text: 'I went' });
    await clock.advance(1500);
    voice.skip();
    expect(await outcome).toBe('stopped');
  });

  it('loses its notice when the message is stopped', async () => {
    const { voice, clock, notice } = await setUp();
    void voice.say({ text: 'I went' });
    await clock.advance(3000);
    voice.stop();
    expect(notice()).toBeUndefined();
  });
});

it('a message that another voice saves gives no notice, and begins and ends once', async () => {
  const { voice, engine, notice, ended } = await setUp();
  const onBegun = jest.fn();
  void voice.say({ text: 'I went' }, onBegun);
  await engine.report('failed');
  await engine.report('finished');
  expect(notice()).toBeUndefined();
  expect(onBegun).toHaveBeenCalledTimes(1);
  expect(ended.mock.calls).toEqual([['finished']]);
});

describe('a recording', () => {
  it('gives way to its text after 2 s when storage hangs, and never plays over it later', async () => {
    const { voice, engine, clock, services, sound } = await setUp();
    let answer = (_uri: string) => {};
    services.media.locate = () => new Promise((resolve) => (answer = resolve));
    const outcome = voice.say({ text: 'I went', audio: AUDIO });
    await clock.advance(1999);
    expect(engine.utterances).toEqual([]);
    await clock.advance(1);
    expect(engine.utterances).toMatchObject([{ text: 'I went' }]);
    answer('file:///take.m4a');
    await settled();
    await engine.report('finished');
    expect(await outcome).toBe('finished');
    expect(sound.recordings.calls).toEqual([]);
  });

  it('gives way to its text after 2 s when its player never starts', async () => {
    const { voice, engine, clock, services } = await setUp();
    services.media.locate = async () => 'file:///take.m4a';
    services.recordingPlayer.play = never;
    void voice.say({ text: 'I went', audio: AUDIO });
    const stop = jest.spyOn(services.recordingPlayer, 'stop');
    await clock.advance(2000);
    expect(stop).toHaveBeenCalled();
    expect(engine.utterances).toMatchObject([{ text: 'I went' }]);
  });

  it('plays to its end once it has begun', async () => {
    const { voice, engine, clock, services, sound, notice } = await setUp();
    services.media.locate = async () => 'file:///take.m4a';
    void voice.say({ text: 'I went', audio: AUDIO });
    await clock.advance(4999);
    expect(sound.recordings.sounding()).toBe('file:///take.m4a');
    expect(engine.utterances).toEqual([]);
    expect(notice()).toBeUndefined();
  });

  it('without text is waited for as a voice is, and then fails aloud', async () => {
    const { voice, clock, services, notice } = await setUp();
    services.media.locate = never;
    const outcome = voice.say({ text: '', audio: AUDIO });
    await clock.advance(3000);
    expect(notice()).toMatch(/slow to start/);
    await clock.advance(7000);
    expect(await outcome).toBe('failed');
    expect(notice()).toMatch(/did not speak/);
  });

  it('that was stopped while storage hung disturbs no later message', async () => {
    const { voice, engine, clock, services, sound } = await setUp();
    services.media.locate = never;
    void voice.say({ text: 'I went', audio: AUDIO });
    services.media.locate = async () => 'file:///other.m4a';
    void voice.say({ text: 'Later', audio: { ...AUDIO, localUri: 'other.m4a' } });
    await clock.advance(2500);
    expect(sound.recordings.sounding()).toBe('file:///other.m4a');
    expect(engine.utterances).toEqual([]);
  });

  it('is unloaded when the player closes, even if it was still being looked for', async () => {
    const { app, voice, services } = await setUp();
    const prepare = jest.spyOn(services.recordingPlayer, 'prepare');
    services.media.locate = async () => 'file:///take.m4a';
    app.setScreen({ name: 'Player', params: undefined });
    await voice.prepare([AUDIO]);
    expect(prepare).toHaveBeenLastCalledWith(['file:///take.m4a']);
    void voice.prepare([AUDIO]);
    app.setScreen({ name: 'HomeGrid', params: { style: 'arrows' } });
    await settled();
    expect(prepare).toHaveBeenLastCalledWith([]);
  });
});

describe('a preview', () => {
  it.each(['finished', 'stopped', 'spoken over'] as const)('resolves once it is %s', async (ending) => {
    const { voice, engine, clock, ended } = await setUp();
    const done = jest.fn();
    void voice.preview('It was sunny').then(done);
    await engine.report('started');
    await clock.advance(3200);
    expect(done).not.toHaveBeenCalled();
    if (ending === 'finished') await engine.report('finished');
    else if (ending === 'stopped') voice.stop();
    else void voice.say({ text: 'I went' });
    await settled();
    expect(done).toHaveBeenCalled();
    expect(ended).not.toHaveBeenCalled();
  });

  it('holds a scan for no more than 3 s when the engine is silent', async () => {
    const { voice, clock } = await setUp();
    const done = jest.fn();
    void voice.preview('Home').then(done);
    await clock.advance(3000);
    expect(done).toHaveBeenCalled();
  });

  it('never sounds over a message, but may follow straight on its end', async () => {
    const { voice, engine, ended } = await setUp();
    voice.onMessageEnded(() => void voice.preview('Next'));
    void voice.say({ text: 'One' });
    void voice.say({ text: 'Two' });
    await engine.report('started');
    await voice.preview('Too early');
    engine.stop.mockClear();
    voice.skip();
    await settled();
    expect(ended.mock.calls).toEqual([['finished']]);
    expect(engine.utterances.map(({ text }) => text)).toEqual(['One', 'Two', 'Next']);
    expect(engine.stop).toHaveBeenCalledTimes(1);
  });
});

describe('an engine that has shut down', () => {
  it('fails a message at once, and says how to get the voice back', async () => {
    const { app, voice, engine, notice } = await setUp();
    app.state.setState({ editing: true });
    await engine.changeVoices('shut-down');
    expect(await voice.say({ text: 'I went' })).toBe('failed');
    expect(notice()).toMatch(/has shut down its voice/);
  });

  it('restarts the app once, as soon as it is locked and in front', async () => {
    const { app, engine } = await setUp();
    app.state.setState({ editing: true });
    await engine.changeVoices('shut-down');
    app.state.setState({ editing: false, inBackground: true });
    expect(engine.restartApp).not.toHaveBeenCalled();
    app.state.setState({ inBackground: false });
    await engine.changeVoices('shut-down');
    app.overlays.clearNotice();
    expect(engine.restartApp).toHaveBeenCalledTimes(1);
  });

  it('never costs a draft that the lock has kept', async () => {
    const { app, services } = await setUp();
    const sound = createFakeSound();
    keepVoiceAlive({ ...app, services: { ...services, ...sound.services }, hasDraft: () => true });
    sound.engine.report({ isShutDown: true });
    app.overlays.clearNotice();
    expect(sound.engine.restarts).toBe(0);
  });
});

it('text is still saved while every call to the media storage hangs', async () => {
  const story = makeStory('arrows', { cells: { 1: { audio: AUDIO } } });
  const { services, clock, disk } = createFakeDevice(await diskWith([story]));
  const media = new Proxy(services.media, { get: () => never });
  const app = createApp({ ...services, media }, NO_NAVIGATION);
  await app.start();
  await clock.advance(5000);
  void app.edits.renameStory(story.id, 'The zoo');
  await settled();
  expect((await launch(copyOf(disk))).story(story.id).title).toBe('The zoo');
});
