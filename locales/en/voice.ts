export const voiceText = {
  speech: {
    slow: 'The voice is slow to start. Please wait.',
    failed: 'The voice did not speak. Tap to try again.',
    'shut-down':
      'The device has shut down its voice. Save or discard any edit, then lock the app to restart it.',
    'no-voice':
      'This device has no offline voice. Add an English voice in the device’s speech settings, or record the cells.',
  },
  switchProblem: {
    'expo-go': 'Bluetooth switches do not work in Expo Go. Scan by touch, or use a full build of the app.',
    missing:
      'This build of the app cannot hear Bluetooth switches. Scan by touch, or install a complete build.',
  },
  voiceSettings: {
    voice: 'Voice',
    female: 'Female',
    male: 'Male',
    missingVoice: {
      female: 'No US English female voice was found on this device, so another voice speaks.',
      male: 'No US English male voice was found on this device, so another voice speaks.',
    },
    replacedVoice: {
      female: 'The female voice failed last time, so another voice spoke. Each message tries it first.',
      male: 'The male voice failed last time, so another voice spoke. Each message tries it first.',
    },
    rate: 'Speech rate',
    tryVoice: 'Try the voice',
    sampleSentence: 'I have a story to tell you.',
    finishSentences: 'Let each sentence finish',
    finishSentencesHint: 'A tap on another cell does not interrupt.',
  },
};
