import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { CRASH_RETRY_MS } from '@/app/crash-screen';
import { navigator } from '@/app/navigation';
import { Root } from '@/app/root';
import { createApp } from '@/store/create-app';
import type { Settings } from '@/types/settings';

import { createFakeDevice } from '../support/fake-device';
import { makeStory } from '../support/stories';
import { diskWith } from '../support/test-app';

const mockShell = jest.fn();
jest.mock('@/app/shell', () => ({ Shell: () => mockShell() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

const mend = () => mockShell.mockReturnValue(null);

async function crashTwice(settings: Partial<Settings> = {}) {
  mockShell.mockReset().mockImplementation(() => {
    throw new Error('Cannot draw the Library');
  });
  const device = createFakeDevice(await diskWith([makeStory('arrows')], settings));
  const app = createApp(device.services, navigator);
  await app.start();
  render(<Root app={app} />);
  expect(screen.getByTestId('crashed')).toBeOnTheScreen();
  return device;
}

beforeAll(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));

it('tries again by itself for as long as it takes, without spinning', async () => {
  const { clock } = await crashTwice();
  await act(() => clock.advance(CRASH_RETRY_MS));
  mend();
  await act(() => clock.advance(CRASH_RETRY_MS - 1));
  expect(screen.getByTestId('crashed')).toBeOnTheScreen();
  expect(screen.queryByText(/here is the Library/)).toBeNull();
  await act(() => clock.advance(1));
  expect(screen.queryByTestId('crashed')).toBeNull();
});

it.each(['Space', 'Enter'])('tries again at a switch that sends %s', async (key) => {
  const { pressKey } = await crashTwice({ scanning: true, switchCount: 2 });
  mend();
  await act(() => pressKey(key));
  expect(screen.queryByTestId('crashed')).toBeNull();
});

it('tries again at a touch anywhere, when the screen is the switch', async () => {
  await crashTwice({ scanning: true, scanInput: 'touch' });
  mend();
  fireEvent.press(screen.getByLabelText('Try again'), { nativeEvent: {} });
  expect(screen.queryByTestId('crashed')).toBeNull();
});
