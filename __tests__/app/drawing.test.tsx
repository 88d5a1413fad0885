import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { navigator } from '@/app/navigation';
import { Root } from '@/app/root';
import { PAGING } from '@/constants/paging';
import { layOutCard } from '@/rules/layout/card-layout';
import { layOutTile } from '@/rules/layout/tile-layout';
import { countTo } from '@/rules/numbers';
import { createApp } from '@/store/create-app';
import { STYLES, type Story } from '@/types/story';

import { createFakeDevice } from '../support/fake-device';
import { settled } from '../support/manual-clock';
import { makeStory } from '../support/stories';
import { diskWith } from '../support/test-app';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// A card or a tile is laid out each time that it is drawn, so these two count the drawing.
function mockCounted(path: string, name: string) {
  const actual = jest.requireActual<Record<string, () => unknown>>(path);
  return { ...actual, [name]: jest.fn(actual[name]) };
}
jest.mock('@/rules/layout/card-layout', () => mockCounted('@/rules/layout/card-layout', 'layOutCard'));
jest.mock('@/rules/layout/tile-layout', () => mockCounted('@/rules/layout/tile-layout', 'layOutTile'));

jest.setTimeout(90_000);

const EVERYWHERE = { includeHiddenElements: true };
const hasCarousel = () => screen.queryByTestId('carousel-content-container', EVERYWHERE) !== null;

async function openStory(story: Story) {
  const device = createFakeDevice(await diskWith([story]));
  const app = createApp(device.services, navigator);
  const prepare = jest.spyOn(app.voice, 'prepare');
  await app.start();
  render(<Root app={app} />);
  for (const testID of [`set-${story.style}`, 'slot-1']) {
    fireEvent.press(await screen.findByTestId(testID));
    await act(settled);
  }
  return { ...device, app, prepare, wait: (ms: number) => act(() => device.clock.advance(ms)) };
}

async function swipe(direction: 1 | -1) {
  fireEvent(screen.getByTestId('pages'), 'land');
  fireEvent(screen.getByTestId('pages'), 'release', direction);
  await act(settled);
}

it.each(STYLES)('%s mounts and prepares only what is near, in a story of 3,000 cells', async (style) => {
  const more = countTo(2992).map((index) => ({
    label: `Line ${index + 9}`,
    audio: { localUri: `${index + 9}.m4a`, durationMs: 900 },
  }));
  const { app, prepare } = await openStory(makeStory(style, { more }));
  await act(() => app.player.dispatch({ type: 'show', position: 2000, by: 'swipe' }));
  expect(screen.getByTestId('cell-2000')).toHaveTextContent('Line 2000');
  expect(screen.getAllByTestId(/^cell-\d+$/, EVERYWHERE).length).toBeLessThanOrEqual(9);
  const prepared = prepare.mock.lastCall?.[0].map(({ localUri }) => localUri);
  expect(prepared).toEqual(expect.arrayContaining(['1999.m4a', '2000.m4a', '2003.m4a']));
  expect(prepared).toHaveLength(12);
});

it('a turn draws only the card that comes within reach', async () => {
  await openStory(makeStory('pages'));
  jest.mocked(layOutCard).mockClear();
  await swipe(1);
  expect(screen.getByTestId('cell-2')).toBeOnTheScreen();
  expect(jest.mocked(layOutCard).mock.calls.map(([, { label }]) => label)).toEqual(['I saw a dog']);
});

it.each([
  ['swipe', true],
  ['pages', false],
] as const)(
  'in %s the carousel takes over (%s) only once a cell is said and the app is at rest',
  async (style, comes) => {
    const { sound, wait } = await openStory(makeStory(style));
    await swipe(1);
    await swipe(-1);
    await wait(2 * PAGING.restMs);
    expect(hasCarousel()).toBe(false);

    fireEvent.press(screen.getByTestId('cell-1'));
    await act(() => sound.finish());
    await wait(PAGING.restMs - 1);
    await swipe(1);
    await wait(PAGING.restMs - 1);
    expect(hasCarousel()).toBe(false);
    await wait(1);
    expect(hasCarousel()).toBe(comes);
    expect(screen.getByTestId('cell-3')).toBeOnTheScreen();
  },
);

it('the Library is not drawn while it is covered, and is up to date on return', async () => {
  const { app } = await openStory(makeStory('arrows', { title: 'Zoo', visibility: 'dimmed' }));
  jest.mocked(layOutTile).mockClear();
  await act(() => app.edits.changeSettings({ dimOpacity: 0.2 }));
  expect(layOutTile).not.toHaveBeenCalled();
  await act(async () => navigator.toLibrary());
  expect(screen.getByText('Z', EVERYWHERE)).toHaveStyle({ opacity: 0.2 });
});
