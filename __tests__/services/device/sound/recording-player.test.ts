import type { AudioStatus } from 'expo-audio';

import { openClip } from '@/services/device/sound/open-clip';
import { createRecordingPlayer } from '@/services/device/sound/recording-player';
import { clock } from '@/services/device/system/clock';

class MockPlayer {
  static all: MockPlayer[] = [];
  volume = 1;
  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();
  release = jest.fn();
  report: (status: Partial<AudioStatus>) => void = () => {};
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
    MockPlayer.all.push(this);
  }

  addListener(_event: string, listener: MockPlayer['report']) {
    this.report = listener;
  }
}
jest.mock('@/services/device/sound/load-audio', () => ({
  loadAudio: async () => ({ createAudioPlayer: (uri: string) => new MockPlayer(uri) }),
}));

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const loaded = () =>
  MockPlayer.all.filter(({ release }) => release.mock.calls.length === 0).map(({ uri }) => uri);
const options = { volume: 0.5, onStart: jest.fn() };
let player: ReturnType<typeof createRecordingPlayer>;

beforeEach(() => {
  jest.useFakeTimers();
  options.onStart.mockClear();
  MockPlayer.all = [];
  player = createRecordingPlayer(openClip, clock);
});

it('keeps exactly the prepared recordings loaded, beside the one playing', async () => {
  player.prepare(['a', 'b']);
  await pass();
  void player.play('a', 1000, options);
  player.prepare(['c']);
  await pass();
  expect(loaded()).toEqual(['a', 'c']);
  player.stop();
  expect(loaded()).toEqual(['c']);
});

it('plays the prepared recording, then loads it afresh for the next tap', async () => {
  player.prepare(['a']);
  const outcome = player.play('a', 1000, options);
  await pass();
  const [first] = MockPlayer.all;
  expect(first?.play).toHaveBeenCalledTimes(1);
  expect(first?.volume).toBe(0.5);
  first?.report({ playing: true, isLoaded: true });
  first?.report({ didJustFinish: true });
  expect(await outcome).toBe('finished');
  await pass();
  expect(options.onStart).toHaveBeenCalledTimes(1);
  expect(first?.release).toHaveBeenCalledTimes(1);
  expect(loaded()).toEqual(['a']);
});

it('fails at once on a file that broke while it was being prepared', async () => {
  player.prepare(['a']);
  await pass();
  MockPlayer.all[0]?.report({ error: 'unreadable' });
  expect(await player.play('a', 1000, options)).toBe('failed');
  expect(options.onStart).not.toHaveBeenCalled();
});

it('stays silent when stopped while still loading', async () => {
  const outcome = player.play('a', 1000, options);
  player.stop();
  await pass();
  expect(await outcome).toBe('stopped');
  expect(MockPlayer.all).toEqual([]);
});

it('finishes a recording whose end is never reported', async () => {
  const outcome = player.play('a', 10_000, options);
  await pass();
  MockPlayer.all[0]?.report({ playing: true, isLoaded: true });
  await pass(12_000);
  expect(await outcome).toBe('finished');
  expect(loaded()).toEqual([]);
});
