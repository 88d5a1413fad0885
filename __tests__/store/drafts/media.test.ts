import { launchForms, type Forms } from '@/__tests__/support/forms';
import { settled } from '@/__tests__/support/manual-clock';
import { makeStory } from '@/__tests__/support/stories';
import { cellAt } from '@/__tests__/support/test-app';
import { MAX_RECORDING_MS } from '@/constants/limits';

/** The fake disk holds, as a file's content, the address that it was copied from. */
const savedPhotos = ({ saved, disk }: Forms) =>
  saved().line.map(({ imageId }) => disk.media.get(imageId ?? ''));
const savedTakes = ({ saved, disk }: Forms) =>
  saved()
    .line.map(({ audio }) => disk.media.get(audio?.localUri ?? '')?.at(-1) ?? '-')
    .join('');

async function inForm(story = makeStory('arrows')) {
  const forms = await launchForms(story);
  forms.openForm();
  return forms;
}

describe('Add photos', () => {
  it('fills the rows without a picture in order, passes over a bad file, and runs on to new pages', async () => {
    const pictured = { imageId: 'library:dog' };
    const cells = { 2: pictured, 4: pictured, 5: pictured, 6: pictured, 7: pictured, 8: pictured };
    const forms = await inForm(makeStory('arrows', { cells }));
    forms.photos.choose('a.jpg', 'b.heic', 'c.jpg', 'd.jpg');
    await forms.drafts.photos.pickSeveral();
    expect(forms.notice()).toMatch(/^1 of 4 could not be added\. HEIC pictures cannot/);
    await forms.drafts.save();
    expect(savedPhotos(forms)).toEqual(['a.jpg', undefined, 'c.jpg', ...Array(5).fill(undefined), 'd.jpg']);
    expect(forms.saved().coverImageId).toBe(cellAt(forms.saved(), 1).imageId);
  });

  it('is one step, and Redo brings the files back', async () => {
    const forms = await inForm();
    forms.photos.choose('a.jpg', 'b.jpg');
    await forms.drafts.photos.pickSeveral();
    forms.drafts.undo();
    expect(forms.draft().now.story).toBe(forms.saved());
    forms.drafts.redo();
    await forms.drafts.save();
    expect(savedPhotos(forms).slice(0, 2)).toEqual(['a.jpg', 'b.jpg']);
  });
});

describe('a photo that is under way', () => {
  async function beginPhotos() {
    const forms = await inForm();
    const finish = forms.slowPhotos();
    forms.photos.choose('a.jpg', 'b.jpg');
    void forms.drafts.photos.pickSeveral();
    await settled();
    expect(forms.draft().photos).toEqual({ done: 0, total: 2 });
    return { forms, finish };
  }

  it.each([
    ['confirm', ['a.jpg', 'b.jpg']],
    ['discard', []],
  ] as const)('makes Back ask, and after %s leaves no temporary file', async (choice, files) => {
    const { forms, finish } = await beginPhotos();
    const discard = jest.spyOn(forms.services.media, 'discard');
    forms.back();
    await forms.answer(choice);
    await finish();
    expect([...forms.disk.media.values()]).toEqual(files);
    expect(discard.mock.calls).toEqual([['a.jpg'], ['b.jpg']]);
    expect(forms.state().screen.name).toBe('Library');
  });

  it('arrives in its draft after the app has locked by itself', async () => {
    const { forms, finish } = await beginPhotos();
    await forms.lockByItself();
    await finish();
    await forms.unlock();
    forms.openForm();
    await forms.drafts.save();
    expect(savedPhotos(forms).slice(0, 2)).toEqual(['a.jpg', 'b.jpg']);
  });
});

it('turns a photo from its original each time, with the cover, and comes full circle', async () => {
  const forms = await inForm();
  forms.photos.choose('a.jpg');
  await forms.drafts.photos.pick(forms.rowId(1));
  await forms.drafts.save();
  const original = forms.saved().coverImageId;
  const turn = (times: number) =>
    Promise.all(Array.from({ length: times }, () => forms.drafts.photos.turn(forms.rowId(1))));

  forms.openForm();
  await turn(4);
  expect(cellAt(forms.draft().now.story, 1).imageId).toBe(original);
  await turn(3);
  await forms.drafts.save();
  expect(savedPhotos(forms)[0]).toBe(`file:///media/${original}-turned-3`);
  expect(forms.state().images[forms.saved().coverImageId ?? '']).toMatchObject({ width: 768, height: 1024 });
  expect(forms.disk.media.size).toBe(2);
});

describe('a recording that is under way', () => {
  const leave = (choice: 'confirm' | 'discard') => async (forms: Forms) => {
    forms.back();
    await forms.answer(choice);
  };
  const ENDINGS: [string, boolean, (forms: Forms) => unknown][] = [
    ['Stop', true, ({ drafts }) => drafts.recording.stop()],
    ['Cancel', false, ({ drafts }) => drafts.recording.cancel()],
    ['Save', true, ({ drafts }) => drafts.save()],
    ['Back and Save', true, leave('confirm')],
    ['Back and Discard', false, leave('discard')],
    ['leaving the app', true, ({ app }) => app.setInBackground(true)],
    ['the app locking by itself', true, (forms) => forms.lockByItself().then(forms.unlock)],
    ['a phone call', true, ({ sound }) => sound.microphone.interrupt()],
    ['the five-minute limit', true, ({ clock }) => clock.advance(MAX_RECORDING_MS)],
  ];

  it.each(ENDINGS)('lets go of the microphone at %s (kept: %s)', async (_, isKept, end) => {
    const forms = await inForm();
    await forms.drafts.recording.start(forms.rowId(2));
    await end(forms);
    await settled();
    expect(forms.sound.microphone.isOpen).toBe(false);
    if (!forms.drafts.current()) forms.openForm();
    await forms.drafts.save();
    expect(savedTakes(forms)).toBe(isKept ? '-1------' : '--------');
  });

  it('holds Undo back', async () => {
    const forms = await inForm();
    forms.typeRow(1, 'A cat');
    await forms.drafts.recording.start(forms.rowId(1));
    forms.drafts.undo();
    expect(cellAt(forms.draft().now.story, 1).label).toBe('A cat');
  });

  it('is not begun when the form is left while the microphone opens', async () => {
    const forms = await inForm();
    void forms.drafts.recording.start(forms.rowId(1));
    forms.back();
    await forms.answer('discard');
    expect([forms.sound.microphone.isOpen, forms.drafts.hasAny()]).toEqual([false, false]);
  });

  it.each([
    ['confirm', '12------'],
    ['discard', '1-------'],
  ] as const)('is asked about when Record all is closed, and obeys %s', async (choice, takes) => {
    const forms = await inForm();
    forms.app.overlays.openSheet({ kind: 'record-all' });
    await forms.drafts.recording.start(forms.rowId(1));
    await forms.drafts.recording.next(forms.rowId(2));
    forms.app.overlays.closeSheet();
    await settled();
    await forms.answer(choice);
    await forms.drafts.save();
    expect(savedTakes(forms)).toBe(takes);
  });

  it.each([
    ['confirm', '2-------'],
    ['discard', '1-------'],
    ['cancel', '1-------'],
  ] as const)('replaces a whole one only if the editor says so (%s)', async (choice, takes) => {
    const forms = await inForm();
    forms.app.overlays.openSheet({ kind: 'record-all' });
    await forms.drafts.recording.start(forms.rowId(1));
    await forms.drafts.recording.next(forms.rowId(1));
    forms.app.overlays.closeSheet();
    await settled();
    await forms.answer(choice);
    await forms.drafts.save();
    expect(savedTakes(forms)).toBe(takes);
  });

  it('reports no failure when Record all is closed before the next take holds anything', async () => {
    const forms = await inForm();
    forms.app.overlays.openSheet({ kind: 'record-all' });
    await forms.drafts.recording.start(forms.rowId(1));
    await forms.drafts.recording.next(forms.rowId(2));
    jest.spyOn(forms.services.recorder, 'stop').mockResolvedValueOnce(null);
    forms.app.overlays.closeSheet();
    await settled();
    expect(forms.notice()).toBeUndefined();
    await forms.drafts.save();
    expect(savedTakes(forms)).toBe('1-------');
  });

  it('stays on its cell when Next finds that nothing was recorded', async () => {
    const forms = await inForm();
    await forms.drafts.recording.start(forms.rowId(1));
    jest.spyOn(forms.services.recorder, 'next').mockResolvedValueOnce(null);
    expect(await forms.drafts.recording.next(forms.rowId(2))).toBe(false);
    expect([forms.draft().take?.itemId, forms.notice()]).toEqual([
      forms.rowId(1),
      'Nothing was recorded. Try again.',
    ]);
  });
});

it('asks for a refused microphone again, and records the title', async () => {
  const forms = await inForm();
  const { recording, store } = forms.drafts;
  for (const isDenied of [true, false]) {
    forms.sound.microphone.isDenied = isDenied;
    await recording.start(forms.saved().id);
    expect(store.getState().isMicrophoneDenied).toBe(isDenied);
  }
  await forms.drafts.save();
  expect(forms.disk.media.get(forms.saved().audio?.localUri ?? '')).toBe('file:///tmp/take-1');
});
