export type VoiceGender = 'female' | 'male';

export interface Dimming {
  dimOpacity: number;
  dimmedActive: boolean;
}

export interface Settings extends Dimming {
  voice: VoiceGender;
  rate: number;
  finishSentences: boolean;
  magnification: number;
  scanning: boolean;
  switchCount: 1 | 2;
  scanPattern: 'sequential' | 'rowcol';
  scanIntervalMs: number;
  auditoryPreview: boolean;
  scanInput: 'bluetooth' | 'touch';
  /** The keys of switch A and switch B. */
  switchKeys: [string, string];
  wordLearning: boolean;
  tracking: boolean;
  cloudBackup: boolean;
}
