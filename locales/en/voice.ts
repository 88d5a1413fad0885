export const voiceText = {
  speech: {
    slow: 'The voice is slow to start. Please wait.',
    failed: 'The voice did not speak. Tap to try again.',
    noVoice:
      'This device has no offline voice. Add an English voice in the device’s speech settings, or record the cells.',
  },
  voiceSettings: {
    voice: 'Voice',
    female: 'Female',
    male: 'Male',
    missingVoice: {
      female: 'No US English female voice was found on this device, so another voice speaks.',
      male: 'No US English male voice was found on this device, so another voice speaks.',
    },
    rate: 'Speech rate',
    tryVoice: 'Try the voice',
    sampleSentence: 'I have a story to tell you.',
    finishSentences: 'Let each sentence finish',
    finishSentencesHint: 'A tap on another cell does not interrupt.',
  },
};
