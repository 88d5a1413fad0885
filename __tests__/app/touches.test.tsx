import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard, Platform, ScrollView } from 'react-native';

import { navigator } from '@/app/navigation';
import { Root } from '@/app/root';
import { LaterFingers } from '@/components/ui/presses/later-fingers';
import { LaterFingers as AndroidLaterFingers } from '@/components/ui/presses/later-fingers.android';
import { lineageOf } from '@/components/ui/presses/press-target';
import { createApp } from '@/store/create-app';
import type { Settings } from '@/types/settings';
import { STYLES, type Style } from '@/types/story';

import { createFakeDevice } from '../support/fake-device';
import { mountedViews, viewOf } from '../support/native-views';
import { SKETCH_SIZE, sketchedBounds } from '../support/sketched-layout';
import { LABELS, makeStory } from '../support/stories';
import { diskWith, present } from '../support/test-app';
import { createTouchScreen } from '../support/touch-screen';
import { middleOf, stroke } from '../support/unsteady-hand';
import { tellUnsteadily } from '../support/unsteady-telling';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/data/picture-files', () => ({ pictureFile: () => 1 }));
jest.mock('@/components/ui/presses/later-fingers', () => ({ LaterFingers: jest.fn() }));

// The first test loads every screen, which takes a while with a cold cache.
jest.setTimeout(180_000);

const middle = (testID: string) => middleOf(sketchedBounds(testID));

async function start(style: Style, settings?: Partial<Settings>) {
  const device = createFakeDevice(await diskWith([makeStory(style)], settings));
  const app = createApp(device.services, navigator);
  const wait = (ms: number) => act(() => device.clock.advance(ms));
  await app.start();
  render(<Root app={app} />);
  await wait(0);
  const play = createTouchScreen(wait);
  const tap = (...testIDs: string[]) => play(testIDs.flatMap((testID) => stroke(middle(testID))));
  return { ...device, app, state: app.state.getState, wait, play, tap };
}

beforeAll(() => Dimensions.set({ window: { ...SKETCH_SIZE, scale: 3, fontScale: 1 } }));

describe.each(['ios', 'android'] as const)('on %s', (system) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
    jest
      .mocked(LaterFingers)
      .mockImplementation(system === 'ios' ? ({ children }) => children : AndroidLaterFingers);
  });

  it.each(STYLES)('an unsteady hand with a resting palm tells a story in %s', async (style) => {
    const { play, sound, state } = await start(style);
    await tellUnsteadily(
      {
        size: SKETCH_SIZE,
        shows: async (testID) => screen.queryByTestId(testID) !== null,
        boundsOf: async (testID) => sketchedBounds(screen.getByTestId(testID).props.testID),
        async play(touches) {
          await play(touches);
          await act(sound.finish);
        },
      },
      style,
      STYLES.indexOf(style),
    );
    expect(sound.said()).toEqual(['The park', ...LABELS]);
    expect(state().screen.name).toBe('HomeGrid');
  });

  it('a slow press that began while the cell spoke does not say it again', async () => {
    const { play, tap, sound } = await start('arrows');
    await tap('set-arrows', 'slot-1', 'cell-1');
    const touches = stroke(middle('cell-1'), { afterMs: 500, ms: 700 });
    await play(touches.slice(0, 1));
    await act(sound.finish);
    await play(touches.slice(1));
    expect(sound.said()).toEqual(['The park', LABELS[0]]);
  });

  it('"Hold to press" ignores a tap, and shows a ring until a hold acts', async () => {
    const { play, tap, wait, state } = await start('arrows', { holdToPressMs: 1000 });
    await tap('set-arrows');
    await play(stroke(middle('set-arrows')).slice(0, 1));
    await wait(999);
    expect(state().screen.name).toBe('Library');
    expect(screen.getByTestId('hold-ring', { hidden: true })).toBeOnTheScreen();
    await wait(1);
    expect(state().screen.name).toBe('HomeGrid');
    expect(screen.queryByTestId('hold-ring', { hidden: true })).toBeNull();
  });

  it('a screen reader presses a touch switch, with no hold', async () => {
    const { wait, state } = await start('arrows', {
      scanning: true,
      scanInput: 'touch',
      holdToPressMs: 1000,
    });
    mountedViews();
    const zone = present(screen.getAllByLabelText('Switch A')[0]);
    fireEvent(zone, system === 'ios' ? 'accessibilityTap' : 'click', { target: viewOf(zone), timeStamp: 0 });
    await wait(0);
    expect(state().screen.name).toBe('HomeGrid');
  });

  it('the bounce of a tap that closed the code dialog is no press of a touch switch', async () => {
    const { app, play, tap, state } = await start('arrows', { scanning: true, scanInput: 'touch' });
    act(() => app.lock.askForCode());
    await tap('cancel');
    await play(stroke(middle('cancel'), { afterMs: 150 }));
    expect([state().sheet, state().screen.name]).toEqual([null, 'Library']);
    await play(stroke(middle('cancel'), { afterMs: 400 }));
    expect(state().screen.name).toBe('HomeGrid');
  });

  it('a bounce that lands on a text field puts the keyboard away, and a tap there does not', async () => {
    const { play, tap } = await start('arrows');
    await tap('set-arrows', 'back');
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    const dismissals = [];
    for (const afterMs of [150, 400]) {
      dismiss.mockClear();
      await play(stroke({ x: 32, y: 70 }, { afterMs }));
      const target = viewOf(screen.getByTestId('search'));
      act(() => lineageOf(target).forEach(({ drawn }) => drawn.props.onFocus?.({ target })));
      dismissals.push(dismiss.mock.calls.length);
    }
    expect(dismissals).toEqual([1, 0]);
  });

  it('the locked Library’s note takes a drifting finger only if it has more to show', async () => {
    await start('arrows');
    const note = () => screen.UNSAFE_getByType(ScrollView);
    fireEvent(note(), 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } });
    const scrolls = [100, 700, 900].map((height) => {
      fireEvent(note(), 'contentSizeChange', 390, height);
      return note().props.scrollEnabled;
    });
    expect(scrolls).toEqual([false, false, true]);
  });

  it('a scroll that begins on a slider or a toggle changes nothing, and a drag or a tap does', async () => {
    const { app, play, tap, state } = await start('arrows');
    act(() => app.state.setState({ editing: true }));
    fireEvent.press(screen.getByTestId('open-settings'));
    await screen.findByTestId('tracking', {}, { timeout: 60_000 });
    const before = state().settings;
    for (const testID of ['rate-slider', 'tracking']) {
      const touches = stroke(middle(testID), { dx: 4, dy: 12 });
      await play(touches.map((touch) => (touch.type === 'up' ? { ...touch, type: 'cancel' } : touch)));
    }
    expect(state().settings).toBe(before);

    await play(stroke(middle('rate-slider'), { dx: 150, dy: 30 }));
    await tap('tracking');
    expect(state().settings).toMatchObject({ rate: 1.5, tracking: true });
  });
});
