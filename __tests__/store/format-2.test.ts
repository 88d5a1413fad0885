// People's devices hold data like this sample. It may never change, and all of it must open in every release.
import { progressOf } from '@/rules/activity/progress';
import { HEALTHY_STORAGE } from '@/store/storage-health';

import sample from '../fixtures/format-2.json';
import { diskFrom } from '../support/fake-storage';
import { FORMAT_2_CONTENT } from '../support/format-2-content';
import { settled } from '../support/manual-clock';
import { launch, present, relaunch } from '../support/test-app';

const openSample = () => launch(diskFrom(sample));

describe('data stored in format 2', () => {
  it('opens with every story, photo and setting, and deletes only the file that was let go of', async () => {
    const test = await openSample();
    expect(test.state()).toMatchObject({ status: 'ready', ...HEALTHY_STORAGE, wasRestored: true });
    expect(test.content()).toEqual(FORMAT_2_CONTENT);
    expect([...test.disk.media.keys()]).toEqual([
      'taken.jpg',
      'picked.png',
      'hello.m4a',
      'title.m4a',
      'stray.m4a',
    ]);
  });

  it.each(['store', 'spare'])('opens the same without its %s', async (area) => {
    expect((await launch(diskFrom({ ...sample, [area]: {} }))).content()).toEqual(FORMAT_2_CONTENT);
  });

  it('takes an edit, which commits nothing that was left half made', async () => {
    const test = await openSample();
    await test.app.edits.changeSettings({ voice: 'female' });
    expect((await relaunch(test)).state().stories).toEqual(FORMAT_2_CONTENT.stories);
  });

  it('keeps its edit code, lock-out and wait', async () => {
    const { app, state, clock } = await openSample();
    expect(state().lock).toMatchObject({
      wrongTries: 2,
      lockedOutAt: Date.parse('2027-01-06T11:59:50Z'),
      forgottenAt: Date.parse('2027-01-06T11:00:00Z'),
    });
    await clock.advance(50_000);
    expect(await app.lock.unlock('2468')).toBe(true);
  });

  it('keeps its learned words, and those that an import still owed', async () => {
    const { app, clock } = await openSample();
    await clock.advance(50_000);
    await app.lock.unlock('2468');
    await app.exchange.backUp();
    await settled();
    expect(new Set(await app.words.all())).toEqual(
      new Set([
        { word: 'friend', count: 3, lastUsed: '2027-01-03T10:00:00.000Z' },
        { word: 'Zoë', count: 1, lastUsed: '2027-01-02T09:00:00.000Z' },
        { word: 'ferry', count: 2, lastUsed: '2027-01-01T08:00:00.000Z' },
      ]),
    );
  });

  it('keeps its log, with its gap and its progress', async () => {
    const { app, shared } = await openSample();
    await app.activity.exportLam(null);
    expect(present(shared.at(-1)).contents.split('\n').slice(4, -1)).toEqual([
      '*[YY-MM-DD=27-01-05]*',
      '14:02:10 CTL "Open The park, at step 1"',
      '14:02:11 CTL "The app said: We went to the café"',
      '14:02:12 CTL "Follow link"',
      '14:02:13 CTL "Back from link"',
      '14:02:14 CTL "Go to cell 10"',
      '14:02:15 CAA "Label of park-10"',
      '14:02:16 CTL "Finished telling The park"',
      '14:02:17 CAA "Hang on"',
      '14:02:18 CTL "Home"',
      '*[YY-MM-DD=27-01-06]*',
      '08:02:20 CTL "Some events could not be logged"',
      '08:02:20 CTL "Edit mode on"',
      '08:02:21 WPR "friend"',
      '08:02:22 CTL "Edit mode off"',
    ]);
    expect(await app.activity.outline()).toEqual({ days: ['2027-01-06', '2027-01-05'], hasGaps: true });
    expect(progressOf(await app.activity.readAround('park'), 'park')).toEqual([
      { day: '2027-01-05', begun: 1, finished: 1, cellsSaid: 1, step: 1 },
    ]);
  });

  it('keeps its crash reports when another is queued', async () => {
    const { app, disk } = await openSample();
    app.reportCrash('Broken');
    await settled();
    expect(JSON.parse(disk.store.get('crashes') ?? '').data).toMatchObject([
      { kind: 'TypeError' },
      { kind: 'string' },
    ]);
  });
});
