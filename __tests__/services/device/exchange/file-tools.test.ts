import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { exchangeServices } from '@/services/device/exchange/exchange-services';
import { fileTools } from '@/services/device/exchange/file-tools';
import { mediaFiles } from '@/services/device/media/media-files';

import { deviceWith, recording, storiesOn } from '../../../support/exchanging';
import { emptyFileSystem } from '../../../support/file-system';
import { settled } from '../../../support/manual-clock';
import { makeStory } from '../../../support/stories';
import { present, type TestApp } from '../../../support/test-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function onPhoneFiles(test: TestApp) {
  Object.assign(test.exchange.tools, fileTools);
  Object.assign(test.services.media, mediaFiles);
  test.app.exchange.state.subscribe(({ transfer }) => transfer?.step === 'asking' && transfer.accept(true));
  return test;
}

beforeEach(emptyFileSystem);

it('backs up to the share sheet, restores from iOS’s inbox, and leaves no copy behind', async () => {
  const story = makeStory('arrows', { cells: { 1: { imageId: 'dog.webp', audio: recording('bark.m4a') } } });
  const files = ['dog.webp', 'bark.m4a'].map((name, at) => ({
    name,
    type: '',
    bytes: Uint8Array.of(0, 255, at),
  }));
  await mediaFiles.write(files);
  await onPhoneFiles(await deviceWith([story])).app.exchange.backUp();
  const backup = await new File(present(jest.mocked(shareAsync).mock.lastCall)[0]).bytes();

  emptyFileSystem();
  const received = new File(Paths.document, 'Inbox', 'BACKUP');
  received.create({ intermediates: true });
  received.write(backup);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: received.uri, name: '', lastModified: 0 }] });
  const fresh = onPhoneFiles(await deviceWith());
  await fresh.app.exchange.chooseFile();

  expect(storiesOn(fresh)).toEqual([story]);
  expect(await mediaFiles.read(files.map(({ name }) => name))).toEqual(files.map(({ bytes }) => bytes));
  expect([received.exists, new Directory(Paths.cache, 'Scratch').list()]).toEqual([false, []]);
});

it('never deletes a file that is the user’s own', async () => {
  const file = new File(Paths.document, 'mine.obz');
  file.write('PK');
  const opened = await fileTools.open({ uri: file.uri });
  expect([...(await opened.read(1, 10))]).toEqual([75]);
  opened.close();
  expect(file.exists).toBe(true);
});

it('hears of the file that launched the app and of later ones, and of no other address', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('file:///Inbox/a.obz');
  const listen = jest.spyOn(Linking, 'addEventListener');
  const heard: string[] = [];
  exchangeServices.onFileOpened((uri) => heard.push(uri));
  await settled();
  for (const url of ['exp://project', 'https://example.com/b.obz', 'content://mail/7'])
    listen.mock.lastCall?.[1]({ url });
  expect(heard).toEqual(['file:///Inbox/a.obz', 'content://mail/7']);
});

it('prints on the chosen paper, and takes a closed dialog for no failure', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(new Error('Printing did not complete'))
    .mockRejectedValue(new Error('Broken'));
  await fileTools.print('<p>Hi</p>', 'a4');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Hi</p>', width: 595, height: 842 }),
  );
  await expect(fileTools.print('', 'letter')).rejects.toThrow('Broken');
});
