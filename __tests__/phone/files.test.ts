import {
  happen,
  heard,
  launch,
  launchIntoCellEditor,
  launchWithStory,
  layOut,
  openStory,
  PLATFORMS,
  press,
  shown,
  type,
  unlock,
  wait,
} from './phone';

import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { TIMING } from '@/constants/timing';

import { disk, filesIn } from './native/disk';
import { cameraPermission, pictures } from './native/pictures';
import { shareSheet } from './native/sharing';
import { reportAppState } from './native/system';

const NO_SPACE = 'Not enough space — nothing was changed.';
const LANDSCAPE_PHOTO = '{"width":8000,"height":6000}';

const savedPhotoSizes = () =>
  filesIn(Paths.document)
    .filter(({ name }) => name.endsWith('.webp'))
    .map((file): unknown => JSON.parse(file.textSync()));
const cachedFiles = () => filesIn(Paths.cache).map(({ uri }) => uri);

describe('photos', () => {
  it.each(PLATFORMS)(
    'on %s the camera gives a square one, and leaves nothing on or behind',
    async (platform) => {
      await launchIntoCellEditor(platform);
      await press('source-camera');
      expect(pictures.camerasOn).toBe(1);
      await wait(100);
      await press('capture', 'save');
      expect(cameraPermission.prompts).toBe(1);
      expect(savedPhotoSizes()).toEqual([{ width: 1024, height: 1024 }]);
      expect(pictures).toMatchObject({ camerasOn: 0, held: 0 });
      expect(cachedFiles()).toEqual([]);
    },
  );

  it('on iOS a refused camera works once it is allowed in the system’s settings', async () => {
    cameraPermission.answer = 'refuse';
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await launchIntoCellEditor('ios');
    await press('source-camera', 'camera-settings');
    expect(openSettings).toHaveBeenCalled();
    await happen(() => reportAppState('background'));
    cameraPermission.status = 'granted';
    await happen(() => reportAppState('active'));
    expect(pictures.camerasOn).toBe(1);
  });

  it('on Android the camera can be asked for again after its prompt was dismissed', async () => {
    cameraPermission.answer = 'dismiss';
    await launchIntoCellEditor('android');
    await press('source-camera');
    expect(cameraPermission.prompts).toBe(1);
    cameraPermission.answer = 'allow';
    await press('camera-ask');
    expect(pictures.camerasOn).toBe(1);
  });

  it.each(PLATFORMS)(
    'on %s the picker may be cancelled, give no picture, or give a large one',
    async (platform) => {
      await launchIntoCellEditor(platform);
      await press('source-device');
      expect(shown('notice')).not.toBeOnTheScreen();
      pictures.toPick = ['a shopping list'];
      await press('source-device');
      expect(shown('notice')).toHaveTextContent(/picture|photo/);
      pictures.toPick = [LANDSCAPE_PHOTO];
      await press('source-device', 'save');
      expect(savedPhotoSizes()).toEqual([{ width: 1024, height: 768 }]);
      expect(pictures.held).toBe(0);
      expect(cachedFiles()).toEqual([]);
    },
  );
});

describe('a full disk', () => {
  it.each(PLATFORMS)(
    'on %s keeps no half of a photo, which is saved once there is room',
    async (platform) => {
      await launchIntoCellEditor(platform);
      pictures.toPick = [LANDSCAPE_PHOTO];
      await press('source-device');
      disk.isFull = true;
      await press('save');
      expect(shown('notice')).toHaveTextContent(NO_SPACE, { exact: false });
      expect(savedPhotoSizes()).toEqual([]);
      disk.isFull = false;
      await press('save');
      expect(savedPhotoSizes()).toEqual([{ width: 1024, height: 768 }]);
    },
  );

  it.each(PLATFORMS)(
    'on %s changes nothing, and the story is still told after a relaunch',
    async (platform) => {
      await launchIntoCellEditor(platform);
      await type('cell-label', 'We left');
      disk.isFull = true;
      await press('save');
      expect(shown('notice')).toHaveTextContent(NO_SPACE, { exact: false });
      await launch();
      await openStory();
      await press('cell-1');
      expect(heard()).toEqual(['The park', 'We went out']);
    },
  );
});

it('the stories come back when Android has emptied the database', async () => {
  await launchIntoCellEditor('android');
  await type('cell-label', 'We left');
  await press('save');
  await wait(2000);
  disk.rows.clear();
  await launch();
  await openStory();
  await press('cell-1');
  expect(heard()).toEqual(['The park', 'We left']);
});

describe('the share sheet', () => {
  it.each([
    ['ios', 'share-picture', /\.png$/, /^a picture of the story$/],
    ['android', 'share-file', /\.obz$/, /^PK/],
  ] as const)(
    'on %s gets a file from %s, which stays until the next launch',
    async (platform, way, name, content) => {
      await unlock(await launchWithStory(platform));
      await openStory();
      await press('share', way);
      await layOut();
      await wait(5000);
      expect(shareSheet.shared.map(({ file }) => [file.name, file.textSync()])).toEqual([
        [expect.stringMatching(name), expect.stringMatching(content)],
      ]);
      await launch();
      await wait(TIMING.afterLaunch);
      expect(cachedFiles()).toEqual([]);
    },
  );

  it('gets the activity log as text, and nothing when the disk is full', async () => {
    const app = await launchWithStory('android', { tracking: true });
    await openStory();
    await press('cell-1', 'home', 'back');
    await unlock(app);
    await press('open-settings', 'open-log');
    disk.isFull = true;
    await press('export-lam');
    expect(shown('notice')).toBeOnTheScreen();
    disk.isFull = false;
    await press('export-lam');
    expect(shareSheet.shared.map(({ file, mimeType }) => [mimeType, file.textSync()])).toEqual([
      ['text/plain', expect.stringContaining('CAA "We went out"')],
    ]);
  });
});
