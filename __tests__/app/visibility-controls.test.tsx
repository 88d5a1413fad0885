import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { navigator } from '@/app/navigation';
import { Root } from '@/app/root';
import { createApp } from '@/store/create-app';

import { createFakeDevice } from '../support/fake-device';
import { settled } from '../support/manual-clock';
import { makeStory } from '../support/stories';
import { diskWith, present } from '../support/test-app';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

const CONTROLS =
  /^(strip-|pick-|scope-|make-|dim-(less|more)$|dimmed-active$|use-app-values$|open-visibility$|done$)/;

/** The positions that are ringed, or that the heading names where they lie beyond the strip. */
function ringedPositions(): number[] {
  const tiles = screen.getAllByTestId(/^(strip|pick)-\d+$/);
  const positionOf = ({ props }: (typeof tiles)[number]) => Number(String(props.testID).split('-')[1]);
  const [first = 0, last = first] =
    String(screen.getByTestId('selection').props.children).match(/\d+/g)?.map(Number) ?? [];
  const named = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const ringed = tiles.filter(({ props }) => props['aria-checked']).map(positionOf);
  expect(ringed).toEqual(tiles.map(positionOf).filter((position) => named.includes(position)));
  expect(ringed).not.toEqual([]);
  return named;
}

it.each([
  ['without a plan', false],
  ['under a plan', true],
])(
  'the panel and the sheet, pressed at random %s, change only ringed cells, and only Shown or Dimmed un-hides',
  async (_name, planned) => {
    const story = makeStory('arrows', { id: 'park', more: [{ label: 'Nine' }, {}, { label: 'Eleven' }] });
    const app = createApp(createFakeDevice(await diskWith([story])).services, navigator);
    const line = () => present(app.state.getState().stories.park).line;
    await app.start();
    await app.lock.chooseCode('2468');
    if (planned) await app.masks.startPlan('park', 'fade');
    render(<Root app={app} />);
    await act(settled);
    await act(async () => app.player.show('park'));
    await screen.findByTestId('strip-1', {}, { timeout: 60_000 });

    let changes = 0;
    for (const pick of fc.sample(fc.noBias(fc.nat(9999)), { seed: 14 + Number(planned), numRuns: 150 })) {
      const [before, ringed] = [line(), ringedPositions()];
      const controls = screen.getAllByTestId(CONTROLS);
      const control = present(controls[pick % controls.length]);
      const unhides = /^make-(shown|dimmed)$/.test(String(control.props.testID));
      const opensSheet = control.props.testID === 'open-visibility';
      fireEvent.press(control);
      await act(settled);

      if (opensSheet) expect(ringedPositions()).toEqual([app.player.currentView()?.place.position]);
      for (const [index, cell] of line().entries()) {
        if (cell === before[index]) continue;
        changes += 1;
        expect(ringed).toContain(index + 1);
        expect(unhides || before[index]?.visibility !== 'hidden').toBe(true);
      }
    }
    expect(changes).toBeGreaterThan(20);
  },
  180_000,
);
