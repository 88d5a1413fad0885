import { createManualClock } from '@/__tests__/support/manual-clock';
import { microphone as phoneMicrophone } from '@/services/device/sound/microphone';
import { createRecorder } from '@/services/device/sound/recorder';

const URI = 'file:///cache/take.m4a';

function createAudio() {
  const status = { durationMillis: 0, isRecording: false };
  const microphone = {
    uri: URI,
    getStatus: () => ({ ...status }),
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(() => Object.assign(status, { durationMillis: 1500, isRecording: true })),
    addListener: jest.fn(),
    stop: jest.fn(async () => void Object.assign(status, { durationMillis: 0, isRecording: false })),
    release: jest.fn(),
  };
  return {
    status,
    microphone,
    AudioQuality: {},
    IOSOutputFormat: { MPEG4AAC: 'aac ' },
    AudioModule: { AudioRecorder: jest.fn(() => microphone) },
    getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(async (_mode: { allowsRecording: boolean }) => {}),
  };
}

let mockAudio = createAudio();
jest.mock('@/services/device/sound/load-audio', () => ({ loadAudio: async () => mockAudio }));

const discard = jest.fn();
let recorder = createRecorder(phoneMicrophone, discard, createManualClock());

function expectReleased() {
  expect(mockAudio.status.isRecording).toBe(false);
  expect(mockAudio.microphone.release).toHaveBeenCalledTimes(1);
  expect(mockAudio.setAudioModeAsync.mock.lastCall?.[0].allowsRecording).toBe(false);
}

beforeEach(() => {
  mockAudio = createAudio();
  discard.mockClear();
  recorder = createRecorder(phoneMicrophone, discard, createManualClock());
});

it('hands over a mono recording with its length, and releases the microphone', async () => {
  expect(await recorder.start()).toBe('recording');
  expect(mockAudio.AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ numberOfChannels: 1, outputFormat: 'aac ' }),
  );
  expect(await recorder.stop()).toEqual({ uri: URI, extension: 'm4a', durationMs: 1500 });
  expect(discard).not.toHaveBeenCalled();
  expectReleased();
  expect(await recorder.stop()).toBeNull();
});

it('drops a recording too short to hold a word', async () => {
  await recorder.start();
  mockAudio.status.durationMillis = 40;
  expect(await recorder.stop()).toBeNull();
  expect(discard).toHaveBeenCalledWith(URI);
  expectReleased();
});

it('never opens the microphone when cancelled during the prompt', async () => {
  await Promise.all([recorder.start(), recorder.cancel()]);
  expect(mockAudio.AudioModule.AudioRecorder).not.toHaveBeenCalled();
});

it('releases the microphone when cancelled while it is opening', async () => {
  let cancelling: Promise<void> | undefined;
  mockAudio.microphone.prepareToRecordAsync.mockImplementation(async () => {
    cancelling = recorder.cancel();
  });
  await recorder.start();
  await cancelling;
  expect(discard).toHaveBeenCalledWith(URI);
  expectReleased();
});

it('rejects and releases when the microphone is busy', async () => {
  mockAudio.microphone.prepareToRecordAsync.mockRejectedValue(new Error('busy'));
  await expect(recorder.start()).rejects.toThrow('busy');
  expectReleased();
});

it('reports a refusal, and checks for one without prompting', async () => {
  expect(await recorder.isDenied()).toBe(false);
  mockAudio.getRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await recorder.isDenied()).toBe(true);
  expect(mockAudio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  mockAudio.requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await recorder.start()).toBe('denied');
});
