import { WAV_SAMPLE_RATE } from '@/constants/exchange';
import type { Bytes } from '@/types/exchange';

const HEADER_LENGTH = 44;
const LOUDEST = 0x7fff;

/** 16-bit mono at `WAV_SAMPLE_RATE`, from channels of samples between -1 and 1. */
export function encodeWav([left = new Float32Array(), right = left]: Float32Array[]): Bytes {
  const wav = new Uint8Array(HEADER_LENGTH + 2 * left.length);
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
  view.setUint32(40, 2 * left.length, true);

  const samples = new Int16Array(wav.buffer, HEADER_LENGTH);
  for (let at = 0; at < samples.length; at++) {
    const mixed = ((left[at] ?? 0) + (right[at] ?? 0)) / 2;
    samples[at] = mixed > 1 ? LOUDEST : mixed < -1 ? -LOUDEST : mixed * LOUDEST;
  }
  return wav;
}
