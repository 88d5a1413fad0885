import { spareFolder } from '@/services/device/storage/spare-folder';

import { emptyFileSystem } from '../../../support/file-system';

beforeEach(emptyFileSystem);

it('keeps a value under any key, and is empty before the first', async () => {
  expect(await spareFolder.list('')).toEqual([]);
  const keys = ['record/image-a.jpg/3', 'record/image-A.jpg/3', 'record/story-../é %20_1_/4'];
  for (const key of keys) await spareFolder.set(key, `${key} 🐕`);
  await spareFolder.set('index/4', 'index');
  expect((await spareFolder.list('record/')).sort()).toEqual([...keys].sort());
  await spareFolder.remove(['index/4', 'index/5']);
  expect(await spareFolder.get([...keys, 'index/4'])).toEqual([...keys.map((key) => `${key} 🐕`), null]);
});
