import type { VoiceGender } from '@/types/settings';

import { KNOWN_VOICES, NOVELTY_VOICES } from './known-voices';
import type { Voice } from './speech-types';

const US_ENGLISH = /^en[-_]us/i;
const ENGLISH = /^en(?![a-z])/i;
const GENDERS: VoiceGender[] = ['female', 'male'];

export interface RatedVoice extends Voice {
  /** Known for US English voices only. */
  gender: VoiceGender | undefined;
  /** Lower is better: US English, other English, any other language. */
  languageRank: number;
  /** Lower is better: the voice's place in the table of known voices. */
  tableRank: number;
}

const wordsOf = ({ id, name }: Voice) => ` ${id} ${name} `.toLowerCase().replace(/[^a-z0-9]+/g, ' ');
const placeIn = (names: string[], words: string) => names.findIndex((name) => words.includes(` ${name} `));

function genderOf(words: string): VoiceGender | undefined {
  return (
    GENDERS.find((gender) => words.includes(` ${gender}`)) ??
    GENDERS.find((gender) => placeIn(KNOWN_VOICES[gender], words) >= 0)
  );
}

function rate(voice: Voice): RatedVoice {
  const words = wordsOf(voice);
  const isUsEnglish = US_ENGLISH.test(voice.language);
  const gender = isUsEnglish ? genderOf(words) : undefined;
  const place = gender ? placeIn(KNOWN_VOICES[gender], words) : -1;
  return {
    ...voice,
    gender,
    languageRank: isUsEnglish ? 0 : ENGLISH.test(voice.language) ? 1 : 2,
    tableRank: place >= 0 ? place : Number.MAX_SAFE_INTEGER,
  };
}

/** The voices fit to speak with, best first, for each choice in Settings. */
export function rankVoices(voices: Voice[]): Record<VoiceGender, RatedVoice[]> {
  const usable = voices
    .filter((voice) => voice.onDevice && placeIn(NOVELTY_VOICES, wordsOf(voice)) < 0)
    .map(rate);
  const bestFirst = (wanted: VoiceGender) =>
    [...usable].sort(
      (a, b) =>
        a.languageRank - b.languageRank ||
        Number(b.gender === wanted) - Number(a.gender === wanted) ||
        Number(b.enhanced) - Number(a.enhanced) ||
        a.tableRank - b.tableRank,
    );
  return { female: bestFirst('female'), male: bestFirst('male') };
}

/**
 * The best voice but for the one that has just failed. That one is tried again where no other speaks English,
 * since a voice of another language could not be understood.
 */
export function nextBestVoice(ranked: RatedVoice[], failed: RatedVoice | undefined): RatedVoice | undefined {
  return ranked.find(({ id, language }) => id !== failed?.id && ENGLISH.test(language)) ?? ranked[0];
}
