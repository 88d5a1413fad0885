import { WAV_SAMPLE_RATE } from '@/constants/exchange';
import type { Bytes } from '@/types/exchange';

const HEADER_LENGTH = 44;
const LOUDEST = 0x7fff;

/** Each sample is blended with its neighbours, or sounds too high for the new rate would come out lower. */
function halve(sound: Float32Array, samples: Int16Array) {
  let before = sound[0] ?? 0;
  for (let at = 0; at < samples.length; at++) {
    const after = sound[2 * at + 1] ?? 0;
    const blend = (before + 2 * (sound[2 * at] ?? 0) + after) / 4;
    samples[at] = blend > 1 ? LOUDEST : blend < -1 ? -LOUDEST : blend * LOUDEST;
    before = after;
  }
}

/** 16-bit mono at `WAV_SAMPLE_RATE`, from channels of samples between -1 and 1 at `DECODING_RATE`. */
export function encodeWav([left = new Float32Array(), right]: Float32Array[]): Bytes {
  const sampleCount = Math.floor(left.length / 2);
  const wav = new Uint8Array(HEADER_LENGTH + 2 * sampleCount);
  // The dots are filled in below.
  wav.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  const view = new DataView(wav.buffer);
  view.setUint32(4, wav.length - 8, true);
  view.setUint32(16, 16, true); // The length of the format block
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, WAV_SAMPLE_RATE, true);
  view.setUint32(28, 2 * WAV_SAMPLE_RATE, true); // Bytes a second
  view.setUint16(32, 2, true); // Bytes a sample
  view.setUint16(34, 16, true); // Bits a sample
  view.setUint32(40, 2 * sampleCount, true);

  const mono = right ? left.map((sample, at) => (sample + (right[at] ?? 0)) / 2) : left;
  halve(mono, new Int16Array(wav.buffer, HEADER_LENGTH));
  return wav;
}
