import { countTo } from '@/rules/numbers';
import { queueCrashReport } from '@/services/crash-queue';

import { copyOf, createFakeStorage } from '../support/fake-storage';

async function queued(errors: unknown[]) {
  const disk = copyOf();
  const { store } = createFakeStorage(disk).services;
  await Promise.all(errors.map((error, index) => queueCrashReport(store, error, index * 1000)));
  return (JSON.parse(disk.store.get('crashes') ?? '') as { data: { at: string; frames: string[] }[] }).data;
}

it('keeps the latest 20 reports, even of crashes that come at once', async () => {
  const reports = await queued(countTo(25).map(() => new Error('Broken')));
  expect(reports.map(({ at }) => Date.parse(at) / 1000)).toEqual(countTo(25).slice(5));
});

it('keeps the kind of error and where it happened', async () => {
  const error = Object.assign(new TypeError('Broken'), {
    stack: 'TypeError: Broken\n at draw (address at /data/user/0/index.android.bundle:1:2345)',
  });
  expect(await queued([error])).toMatchObject([
    { kind: 'TypeError', frames: ['index.android.bundle:1:2345'] },
  ]);
});

it.each<[string, unknown]>([
  ['a message', new Error('Cannot draw "my secret"')],
  ['a message that looks like a stack', new Error('Cannot draw\n at secret.js:1:2')],
  ['a thrown string', 'my secret'],
  ['a thrown object', { label: 'my secret', name: 'my secret' }],
])('holds no story text from %s', async (_name, error) => {
  const reports = await queued([error]);
  expect(reports).toHaveLength(1);
  expect(JSON.stringify(reports)).not.toContain('secret');
});
