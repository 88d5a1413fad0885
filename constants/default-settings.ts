import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  voice: 'female',
  rate: 1,
  finishSentences: false,
  dimOpacity: 0.4,
  dimmedActive: true,
  magnification: 1,
  scanning: false,
  switchCount: 1,
  scanPattern: 'sequential',
  scanIntervalMs: 1500,
  auditoryPreview: false,
  scanInput: 'bluetooth',
  switchKeys: ['Space', 'Enter'],
  wordLearning: false,
  tracking: false,
  cloudBackup: false,
};
