import type { VoiceGender } from '@/types/settings';

/**
 * No platform says whether a voice is male or female. These are words from the ids and names of US
 * English voices, with the better voices of each platform first.
 */
export const KNOWN_VOICES: Record<VoiceGender, string[]> = {
  female: [
    // iOS and macOS
    ...['ava', 'zoe', 'allison', 'samantha', 'susan', 'joelle', 'noelle', 'nicky'],
    ...['victoria', 'vicki', 'agnes', 'shelley', 'sandy', 'flo', 'kathy'],
    // Android: Google, then Samsung
    ...['x tpf', 'x sfg', 'x iob', 'x iog', 'x tpc', 'smtf00', 'smtl03', 'smtl04'],
    // Windows
    ...['aria', 'jenny', 'zira'],
    ...[1, 2, 3, 6, 8].map((number) => `chrome os us english ${number}`),
    // Linux: Festival and RHVoice
    ...['slt', 'clb'],
  ],
  male: [
    // iOS and macOS
    ...['evan', 'nathan', 'tom', 'alex', 'aaron', 'bruce', 'reed', 'eddy', 'fred', 'rocko', 'ralph'],
    // Android: Google, then Samsung
    ...['x iom', 'x iol', 'x tpd', 'smtm00', 'smtg02'],
    // Windows
    ...['guy', 'david', 'mark'],
    ...[4, 5, 7].map((number) => `chrome os us english ${number}`),
    // Linux: Festival, RHVoice and eSpeak
    ...['bdl', 'kal', 'english america'],
  ],
};

/** Apple's singing and sound-effect voices, by their present names and by the older ones in their ids. */
export const NOVELTY_VOICES = [
  ...['albert', 'bad news', 'badnews', 'bahh', 'bells', 'boing', 'bubbles', 'cellos', 'deranged'],
  ...['good news', 'goodnews', 'hysterical', 'jester', 'organ', 'princess', 'superstar', 'trinoids'],
  ...['whisper', 'wobble', 'zarvox'],
];
