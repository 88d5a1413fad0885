import { buf } from 'crc-32';

import { checksum } from '@/rules/exchange/checksum';
import { countTo } from '@/rules/numbers';

it('is CRC-32 at every length around a boundary, wherever the bytes start, and leaves them alone', () => {
  const noise = () => Buffer.from(countTo(40_000).map((at) => Math.imul(at * at + 1, 0x9e3779b1) >>> 24));
  const bytes = noise();
  const lengths = [0, 1195, 2395, 17_579, 33_963].flatMap((from) => countTo(12).map((more) => from + more));
  const parts = lengths.map((length, index) => bytes.subarray(index % 5, (index % 5) + length));

  expect(parts.map(checksum)).toEqual(parts.map((part) => buf(part) >>> 0));
  expect(checksum(Buffer.from('123456789'))).toBe(0xcbf43926);
  expect(bytes.equals(noise())).toBe(true);
});
