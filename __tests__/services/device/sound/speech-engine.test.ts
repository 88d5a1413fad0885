import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speechEngine } from '@/services/device/sound/speech-engine';

const mockSetAudioMode = jest.fn();
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  VoiceQuality: { Enhanced: 'Enhanced' },
}));
jest.mock('@/services/device/sound/load-audio', () => ({
  loadAudio: async () => ({ setAudioModeAsync: mockSetAudioMode }),
}));

const voice = { id: 'voice', name: 'Voice', language: 'en-US', onDevice: true, enhanced: false };

it.each([
  ['ios', 'I', 'eye'],
  ['ios', 'I went', 'I went'],
  ['ios', 'שלום <b>', 'שלום <b>'],
  ['android', 'I', 'I'],
] as const)('on %s says "%s" as "%s", with voice, pitch and rate', (platform, text, spoken) => {
  Platform.OS = platform;
  speechEngine.speak({ text, voice, rate: 0.5, volume: 1 }, { started() {}, ended() {} });
  expect(Speech.speak).toHaveBeenLastCalledWith(
    spoken,
    expect.objectContaining({ voice: 'voice', pitch: 1, rate: 0.5 }),
  );
});

it('overrides the iOS silent switch', async () => {
  Platform.OS = 'ios';
  await speechEngine.prepare(() => {});
  expect(mockSetAudioMode).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

it("marks Android's network voices", async () => {
  const listed = ['en-us-x-iom-network', 'en-us-x-iom-local'].map((name) => ({
    identifier: name,
    name,
    language: 'en-US',
    quality: Speech.VoiceQuality.Enhanced,
  }));
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(listed);
  expect(await speechEngine.listVoices()).toMatchObject([{ onDevice: false }, { onDevice: true }]);
});
