import { clock } from '@/services/device/system/clock';

const action = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  action.mockClear();
});
afterEach(() => jest.restoreAllMocks());

it('does not run a cancelled wait', () => {
  clock.after(1000, action)();
  jest.advanceTimersByTime(2000);
  expect(action).not.toHaveBeenCalled();
});

it('waits on when a change of the date sets its timer off early', () => {
  const monotonic = jest.spyOn(performance, 'now').mockReturnValue(0);
  clock.after(60_000, action);
  monotonic.mockReturnValue(10_000);
  jest.advanceTimersByTime(60_000);
  expect(action).not.toHaveBeenCalled();
  monotonic.mockReturnValue(60_000);
  jest.advanceTimersByTime(50_000);
  expect(action).toHaveBeenCalledTimes(1);
});
