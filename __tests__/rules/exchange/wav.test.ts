import { DECODING_RATE, WAV_SAMPLE_RATE } from '@/constants/exchange';
import { encodeWav } from '@/rules/exchange/wav';

const tone = (hertz: number, height = 1) =>
  new Float32Array(DECODING_RATE / 10).map(
    (_, at) => height * Math.sin((2 * Math.PI * hertz * at) / DECODING_RATE),
  );
const samplesOf = (...channels: Float32Array[]) => new Int16Array(encodeWav(channels).buffer, 44);
const peakOf = (...channels: Float32Array[]) => Math.max(...samplesOf(...channels).slice(2, -2)) / 0x7fff;

it('keeps the length and loudness of speech', () => {
  expect(samplesOf(tone(250))).toHaveLength(WAV_SAMPLE_RATE / 10);
  expect(peakOf(tone(250, 0.5))).toBeCloseTo(0.5);
  expect(peakOf(tone(3000))).toBeGreaterThan(0.95);
});

it('does not turn a sound that is too high for it into a whistle', () => {
  expect(peakOf(tone(21_000))).toBeLessThan(0.05);
});

it('mixes two channels, and clips what is too loud', () => {
  expect(peakOf(tone(250), tone(250, 0))).toBeCloseTo(0.5);
  expect(peakOf(tone(250, 3))).toBe(1);
  expect(samplesOf(new Float32Array(8).fill(-3))).toEqual(new Int16Array(4).fill(-0x7fff));
});
