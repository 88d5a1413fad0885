import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { navigator } from '@/app/navigation';
import { Root } from '@/app/root';
import { createApp } from '@/store/create-app';
import { STYLES } from '@/types/story';

import { createFakeDevice } from '../support/fake-device';
import { copyOf, type Disk } from '../support/fake-storage';
import { settled } from '../support/manual-clock';
import { LABELS, makeStory } from '../support/stories';
import { diskWith, present } from '../support/test-app';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-camera', () => {
  const denied = async () => ({ granted: false });
  return { Camera: { requestCameraPermissionsAsync: denied, getCameraPermissionsAsync: denied } };
});
jest.mock('@/data/picture-files', () => ({ pictureFile: () => 1 }));

// The first test loads every screen, which takes a while with a cold cache.
jest.setTimeout(180_000);

/** Waits for its target, since a page is out of reach until it has slid in. */
async function press(testID: string) {
  fireEvent.press(await screen.findByTestId(testID, {}, { timeout: 10_000 }));
  await act(settled);
}

async function renderApp(disk: Disk = copyOf()) {
  const device = createFakeDevice(disk);
  const app = createApp(device.services, navigator);
  await app.start();
  render(<Root app={app} />);
  await act(settled);
  return { ...device, app, wait: (ms: number) => act(() => device.clock.advance(ms)) };
}

let complaints: jest.SpyInstance;
beforeEach(() => {
  complaints = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => complaints.mockRestore());

it.each(STYLES)('on a phone, an editor types and dims a story in %s, which is then told', async (style) => {
  const { sound, disk } = await renderApp();
  fireEvent(screen.getByTestId('lock'), 'accessibilityAction');
  for (const digit of '24682468') await press(`key-${digit}`);
  expect(screen.getByTestId('editing')).toBeOnTheScreen();

  await press(`set-${style}`);
  await press('slot-1');
  fireEvent.changeText(screen.getByTestId('story-title'), 'The park');
  LABELS.forEach((label, index) =>
    fireEvent.changeText(screen.getByTestId(`story-label-${index + 1}`), label),
  );
  await press('save');
  await press('make-dimmed');
  await press('lock');

  expect(screen.queryByTestId('editing')).toBeNull();
  expect(within(screen.getByTestId('cell-1')).getByTestId('cell-face')).toHaveStyle({ opacity: 0.4 });
  await press('cell-1');
  await act(sound.finish);
  if (style === 'arrows') await press('next');
  await press('cell-2');
  expect(sound.said()).toEqual(['We went out', 'It was sunny']);

  await press('home');
  expect(screen.getByTestId('slot-1')).toBeOnTheScreen();
  expect(screen.queryByTestId('slot-2')).toBeNull();
  expect(disk.store.get('crashes')).toBeUndefined();
  expect(complaints.mock.calls).toEqual([]);
});

it('on a phone, the editor’s screens open without a crash, as far as a denied camera', async () => {
  const cells = { 1: { imageId: 'library:1F415' } };
  const { app, disk, wait } = await renderApp(await diskWith([makeStory('swipe', { cells })]));
  await act(() => app.lock.chooseCode('2468'));
  const tour = [
    ['open-settings', 'open-scan-setup', 'back', 'open-log', 'back'],
    ['open-words', 'back', 'open-credits', 'back', 'back'],
    ['set-swipe', 'slot-1', 'open-visibility', 'done', 'open-pages', 'open-bin', 'back', 'back'],
    ['edit-cell', 'source-camera'],
  ];
  for (const testID of tour.flat()) {
    await press(testID);
    await wait(0);
  }
  expect(screen.getByText('Camera access is off — enable it in Settings')).toBeOnTheScreen();
  expect(disk.store.get('crashes')).toBeUndefined();
  expect(complaints.mock.calls).toEqual([]);
});

it('a crash while drawing returns to the Library, keeps the story and queues a report', async () => {
  const { app, disk } = await renderApp(await diskWith([makeStory('arrows')]));
  await press('set-arrows');
  await press('slot-1');
  const broken = Object.defineProperty({ ...present(app.state.getState().player) }, 'trail', {
    get() {
      throw new RangeError('Cannot draw The park');
    },
  });
  await act(async () => app.state.setState({ player: broken }));
  await act(settled);

  expect(screen.getByText(/here is the Library/)).toBeOnTheScreen();
  expect(disk.store.get('crashes')).toContain('RangeError');
  expect(disk.store.get('crashes')).not.toContain('The park');
  await press('set-arrows');
  await press('slot-1');
  expect(screen.getByTestId('cell-1')).toBeOnTheScreen();
});
