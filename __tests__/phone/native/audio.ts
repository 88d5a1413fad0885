// After expo-audio's AudioModule, AudioRecorder and AudioPlayer, in Kotlin and Swift.
import { SharedObject } from 'expo';

import { cacheFile, readFile, writeFile } from './disk';
import { createPermission, deviceState, isAndroid } from './system';

type Events = Record<string, (status: object) => void>;

export const microphonePermission = createPermission();

export const audio = deviceState(() => ({
  mode: { playsInSilentMode: false, allowsRecording: false },
  recorders: new Set<AudioRecorder>(),
  players: new Set<AudioPlayer>(),
  /** The length of each recording that was played. */
  heard: [] as number[],
  decibels: -15,
}));

/** The fake iPhone's silent switch is on, and a session that can record plays too quietly to count. */
export const isAudible = () => isAndroid() || (audio.mode.playsInSilentMode && !audio.mode.allowsRecording);

class AudioRecorder extends SharedObject<Events> {
  uri = cacheFile(isAndroid() ? 'Audio' : 'ExpoAudio', 'm4a');
  state: 'idle' | 'prepared' | 'recording' | 'paused' | 'stopped' = 'idle';
  private since = 0;
  private earlierMs = 0;
  private hasFailed = false;
  private isMetered: boolean;

  constructor({ isMeteringEnabled = false }) {
    super();
    this.isMetered = isMeteringEnabled;
    audio.recorders.add(this);
  }

  async prepareToRecordAsync() {
    writeFile(this.uri, '');
    this.state = 'prepared';
  }

  record() {
    if (microphonePermission.status !== 'granted')
      throw new Error('Recording permission has not been granted');
    if (!isAndroid() && !audio.mode.allowsRecording) throw new Error('Recording not allowed');
    if (this.state !== 'prepared' && this.state !== 'paused') return;
    this.state = 'recording';
    this.since = Date.now();
  }

  pause() {
    this.earlierMs = this.getStatus().durationMillis;
    this.state = 'paused';
  }

  getStatus() {
    if (!audio.recorders.has(this)) throw new Error('Cannot use shared object that was already released');
    const isRecording = this.state === 'recording';
    const durationMillis = this.earlierMs + (isRecording ? Date.now() - this.since : 0);
    return {
      isRecording,
      durationMillis,
      ...(this.isMetered && isRecording && { metering: audio.decibels }),
    };
  }

  /** Only this makes the file playable. */
  async stop() {
    const { durationMillis } = this.getStatus();
    this.state = 'stopped';
    this.earlierMs = 0;
    if (!this.hasFailed) writeFile(this.uri, String(durationMillis));
    if (isAndroid()) return { durationMillis, ...(!this.hasFailed && { url: this.uri }) };
  }

  /** Android's media server dies: an event says so, while the status goes on saying that all is well. */
  fail() {
    this.hasFailed = true;
    this.emit('recordingStatusUpdate', { isFinished: true, hasError: true, url: null });
  }

  override release() {
    audio.recorders.delete(this);
  }
}

class AudioPlayer extends SharedObject<Events> {
  private durationMs: number;
  private timer?: ReturnType<typeof setTimeout>;

  constructor({ uri }: { uri: string }) {
    super();
    audio.players.add(this);
    this.durationMs = Number(readFile(uri));
    if (!this.durationMs) setTimeout(() => this.emit('playbackStatusUpdate', { error: 'Cannot open' }), 10);
  }

  play() {
    if (!this.durationMs) return;
    this.timer = setTimeout(() => {
      if (isAudible()) audio.heard.push(this.durationMs);
      this.timer = setTimeout(
        () => this.emit('playbackStatusUpdate', { didJustFinish: true }),
        this.durationMs,
      );
      this.emit('playbackStatusUpdate', { playing: true, isLoaded: true });
    }, 20);
  }

  pause() {
    clearTimeout(this.timer);
  }

  remove() {}

  override release() {
    audio.players.delete(this);
  }
}

/** iOS pauses each recorder for a call without an event, and resumes it afterwards. Gives the way to hang up. */
export function takeCall() {
  audio.recorders.forEach((recorder) => recorder.state === 'recording' && recorder.pause());
  return () => audio.recorders.forEach((recorder) => audio.mode.allowsRecording && recorder.record());
}

export const ExpoAudio = {
  AudioPlayer,
  AudioRecorder,
  getRecordingPermissionsAsync: microphonePermission.get,
  requestRecordingPermissionsAsync: microphonePermission.request,
  setAudioModeAsync: async (mode: typeof audio.mode) => void (audio.mode = mode),
};
