import * as v from 'valibot';

import {
  DIM_OPACITY,
  HOLD_TO_PRESS_MS,
  REPEAT_GUARDS_MS,
  SCAN_INTERVAL_MS,
  SCAN_PAUSES_MS,
  SPEECH_RATE,
} from '@/constants/limits';

import { between } from './schema-parts';

const flag = v.boolean();
const text = v.string();

export const settingsSchema = v.object({
  voice: v.picklist(['female', 'male']),
  rate: between(SPEECH_RATE),
  finishSentences: flag,
  dimOpacity: between(DIM_OPACITY),
  dimmedActive: flag,
  magnification: between({ min: 1, max: 3 }),
  repeatGuardMs: v.picklist(REPEAT_GUARDS_MS),
  holdToPressMs: between(HOLD_TO_PRESS_MS),
  swiping: flag,
  talkBar: flag,
  phrases: v.tuple([text, text, text]),
  scanning: flag,
  switchCount: v.picklist([1, 2]),
  scanPattern: v.picklist(['sequential', 'rowcol']),
  scanIntervalMs: between(SCAN_INTERVAL_MS),
  scanPauseMs: v.picklist(SCAN_PAUSES_MS),
  auditoryPreview: flag,
  scanInput: v.picklist(['bluetooth', 'touch']),
  /** The keys of switch A and switch B. */
  switchKeys: v.tuple([text, text]),
  wordLearning: flag,
  tracking: flag,
  cloudBackup: flag,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type VoiceGender = Settings['voice'];
export type Dimming = Pick<Settings, 'dimOpacity' | 'dimmedActive'>;

export const DEFAULT_SETTINGS: Settings = {
  voice: 'female',
  rate: 1,
  finishSentences: false,
  dimOpacity: 0.4,
  dimmedActive: true,
  magnification: 1,
  repeatGuardMs: 350,
  holdToPressMs: 0,
  swiping: true,
  talkBar: false,
  phrases: ['Wait a moment', "That's not what I meant", 'Your turn'],
  scanning: false,
  switchCount: 1,
  scanPattern: 'sequential',
  scanIntervalMs: 1500,
  scanPauseMs: 0,
  auditoryPreview: false,
  scanInput: 'bluetooth',
  switchKeys: ['Space', 'Enter'],
  wordLearning: false,
  tracking: false,
  cloudBackup: false,
};

/** Reads stored settings: one that is missing or bad takes its default, and leaves the others alone. */
export const storedSettingsSchema = v.pipe(
  v.record(text, v.unknown()),
  v.transform((stored): unknown => ({
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(
      Object.entries(settingsSchema.entries).flatMap(([name, schema]) =>
        v.is(schema, stored[name]) ? [[name, stored[name]]] : [],
      ),
    ),
  })),
  settingsSchema,
);
