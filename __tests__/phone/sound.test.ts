import {
  happen,
  heard,
  launch,
  launchIntoCellEditor,
  launchWithStory,
  openStory,
  PLATFORMS,
  press,
  shown,
  type,
  unlock,
  wait,
} from './phone';

import { Paths } from 'expo-file-system';

import { audio, microphonePermission, takeCall } from './native/audio';
import { filesIn } from './native/disk';
import { speech, VOICE_IDS } from './native/speech';
import { reportAppState, system } from './native/system';

const recordingsIn = (folder = Paths.document) => filesIn(folder).filter(({ name }) => name.endsWith('.m4a'));

/** Android ends the activity while the app is away, and the speech engine with it. */
async function loseActivity() {
  await happen(() => reportAppState('background'));
  speech.isShutDown = true;
  await happen(() => reportAppState('active'));
}

async function recordFor(ms: number) {
  await press('record');
  await wait(ms);
}

describe('speech', () => {
  it.each([
    ['ios', 1.18],
    ['android', 1.5],
  ] as const)(
    'on %s has the chosen voice, and half as fast again is a rate of %d',
    async (platform, rate) => {
      await launchWithStory(platform, { voice: 'male', rate: 1.5 });
      await openStory();
      await press('cell-1');
      expect(shown('speaking')).toBeOnTheScreen();
      await wait(1000);
      expect(shown('speaking')).not.toBeOnTheScreen();
      const spokenBy = { voice: VOICE_IDS[platform].male, rate: expect.closeTo(rate) };
      expect(speech.heard).toMatchObject([
        { text: 'The park', ...spokenBy },
        { text: 'We went out', ...spokenBy },
      ]);
    },
  );

  it.each([
    ['ios', 'com.apple.speech.synthesis.voice.Fred'],
    ['android', 'en-us-x-iol-local'],
  ] as const)('on %s falls to %s for one message, which Settings says', async (platform, standIn) => {
    const app = await launchWithStory(platform, { voice: 'male' });
    await unlock(app);
    speech.brokenVoice = VOICE_IDS[platform].male;
    await press('open-settings', 'try-voice');
    await wait(13_000);
    expect(shown('voice-missing')).toHaveTextContent(/male voice failed/);

    speech.brokenVoice = null;
    await press('try-voice');
    await wait(3000);
    expect(speech.heard.map(({ voice }) => voice)).toEqual([standIn, VOICE_IDS[platform].male]);
    expect(shown('voice-missing')).not.toBeOnTheScreen();
  });

  it('on Android says only the last of the taps made while the engine starts', async () => {
    speech.startUpMs = 6000;
    await launchWithStory('android');
    await openStory();
    await press('cell-1', 'next', 'cell-2');
    await wait(8000);
    expect(speech.heard).toMatchObject([{ text: 'It was sunny', voice: VOICE_IDS.android.female }]);
  });

  it('on Android restarts the app when the engine has died with the activity', async () => {
    await launchWithStory('android');
    await happen(() => reportAppState('background'));
    await happen(() => reportAppState('active'));
    expect(system.reloads).toBe(0);
    await loseActivity();
    expect(system.reloads).toBe(1);
  });

  it('on Android lets an editor save before that restart', async () => {
    await launchIntoCellEditor('android');
    await type('cell-label', 'We left');
    await loseActivity();
    expect(shown('notice')).toHaveTextContent(/shut down its voice/);
    await press('save');
    expect(system.reloads).toBe(0);
    await press('lock');
    expect(system.reloads).toBe(1);
    await launch();
    await openStory();
    await press('cell-1');
    expect(heard()).toEqual(['The park', 'We left']);
  });
});

describe('a recording', () => {
  it.each(PLATFORMS)(
    'on %s plays in place of speech after a relaunch, until its file is gone',
    async (platform) => {
      await launchIntoCellEditor(platform);
      await recordFor(1000);
      await press('record-stop', 'save');
      expect(microphonePermission.prompts).toBe(1);
      expect(audio.recorders.size).toBe(0);

      await launch();
      await openStory();
      await press('cell-1');
      expect(audio.heard).toEqual([expect.closeTo(1350, -3)]);
      expect(heard()).toEqual(['The park']);
      await press('home');
      expect(audio.players.size).toBe(0);

      recordingsIn().forEach((file) => file.delete());
      const app = await launch();
      await openStory();
      await press('cell-1');
      expect(heard().at(-1)).toBe('We went out');
      await unlock(app);
      await press('edit-cell');
      expect(shown('recording-missing')).toBeOnTheScreen();
      expect(shown('record-play')).not.toBeOnTheScreen();
    },
  );

  it.each([
    ['a call on ios', takeCall],
    [
      'leaving the app on android',
      () => {
        const resume = takeCall();
        reportAppState('background');
        return () => [resume(), reportAppState('active')];
      },
    ],
  ])('is kept as far as it got by %s, and the microphone stays off', async (name, interrupt) => {
    await launchIntoCellEditor(name.endsWith('ios') ? 'ios' : 'android');
    await recordFor(2000);
    let end = () => {};
    await happen(() => (end = interrupt()), 30_000);
    await happen(end);
    expect(audio.recorders.size).toBe(0);
    expect(shown('record-stop')).not.toBeOnTheScreen();
    await press('save', 'lock', 'cell-1');
    expect(audio.heard).toEqual([expect.closeTo(2350, -3)]);
  });

  it('that Android could not finish is not offered as one', async () => {
    await launchIntoCellEditor('android');
    await recordFor(1000);
    await happen(() => audio.recorders.forEach((recorder) => recorder.fail()));
    expect(shown('notice')).toBeOnTheScreen();
    expect(shown('record')).toBeEnabled();
    expect(shown('record-play')).not.toBeOnTheScreen();
    expect(recordingsIn(Paths.cache)).toEqual([]);
  });

  it('can be asked for again after Android’s prompt was dismissed', async () => {
    microphonePermission.answer = 'dismiss';
    await launchIntoCellEditor('android');
    await press('record');
    expect(shown('microphone-denied')).toBeOnTheScreen();
    expect(shown('record')).toBeDisabled();
    microphonePermission.answer = 'allow';
    await press('microphone-ask');
    expect(shown('record-stop')).toBeOnTheScreen();
  });
});
