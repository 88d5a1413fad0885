import { zipSync } from 'fflate';

import { readZip } from '@/rules/exchange/zip-reader';

import { sourceOf } from '../../support/fake-exchange';

it('reads an entry whose own header is longer than the directory suggests', async () => {
  const content = Uint8Array.of(1, 2, 3);
  const zip = Buffer.from(zipSync({ 'a.png': content }, { level: 0, extra: { 0xd935: new Uint8Array(2) } }));
  // In the directory, the six bytes of padding become a comment.
  zip.set([0, 0, 6, 0], zip.indexOf('PK\x01\x02') + 30);
  const [entry] = await readZip(sourceOf(zip));
  expect(await entry?.read()).toEqual(content);
});
