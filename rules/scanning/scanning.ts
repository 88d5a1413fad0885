export interface ScanState {
  index: number;
  /** The place inside the highlighted row, once that row is chosen. */
  inner: number | null;
  /** Steps taken since the last press. */
  idleSteps: number;
  phase: 'moving' | 'choosing' | 'resting';
}

export type ScanEvent =
  | { type: 'tick' }
  | { type: 'press'; which: 'A' | 'B' }
  /** What was chosen has run its course. */
  | { type: 'chosen'; moveOn: boolean };

export interface ScanWorld {
  switchCount: 1 | 2;
  /** For each top-level target, how many it holds: 0 unless it is a row. A row's last is its way out. */
  shape: number[];
  /** Whether a message is being spoken, and whether it is past the first second, when presses count. */
  message: 'none' | 'fresh' | 'stoppable';
}

export interface ScanStep {
  state: ScanState;
  effect?: 'highlight' | 'choose' | 'stop-message';
}

const IDLE_LAPS = 3;

export const startScan = (index: number): ScanState => ({
  index,
  inner: null,
  idleSteps: 0,
  phase: 'moving',
});

/** Whether the highlight should step by itself after the interval. */
export const wantsTick = (state: ScanState, world: ScanWorld) =>
  world.switchCount === 1 && state.phase === 'moving' && world.message === 'none';

const lapLength = ({ index, inner }: ScanState, shape: number[]) =>
  inner === null ? shape.length : (shape[index] ?? 1);

function advance(state: ScanState, shape: number[]): ScanStep {
  const length = lapLength(state, shape);
  const moved =
    state.inner === null ? { index: (state.index + 1) % length } : { inner: (state.inner + 1) % length };
  return { state: { ...state, ...moved }, effect: 'highlight' };
}

function choose(state: ScanState, { shape, switchCount }: ScanWorld): ScanStep {
  const rowLength = shape[state.index] ?? 0;
  if (rowLength > 0 && state.inner === null) return { state: { ...state, inner: 0 }, effect: 'highlight' };
  if (state.inner === rowLength - 1) return { state: { ...state, inner: null }, effect: 'highlight' };
  return { state: switchCount === 1 ? { ...state, phase: 'choosing' } : state, effect: 'choose' };
}

function press(before: ScanState, which: 'A' | 'B', world: ScanWorld): ScanStep {
  const state = { ...before, idleSteps: 0 };
  if (world.switchCount === 2) return which === 'A' ? advance(state, world.shape) : choose(state, world);
  if (world.message !== 'none')
    return { state, effect: world.message === 'stoppable' ? 'stop-message' : undefined };
  if (state.phase === 'resting') return { state: { ...state, phase: 'moving' }, effect: 'highlight' };
  return state.phase === 'moving' ? choose(state, world) : { state };
}

export function stepScan(state: ScanState, event: ScanEvent, world: ScanWorld): ScanStep {
  switch (event.type) {
    case 'press':
      return press(state, event.which, world);
    case 'chosen': {
      if (state.phase !== 'choosing') return { state };
      const moving: ScanState = { ...state, phase: 'moving' };
      return event.moveOn ? advance(moving, world.shape) : { state: moving };
    }
    case 'tick': {
      if (!wantsTick(state, world)) return { state };
      const step = advance({ ...state, idleSteps: state.idleSteps + 1 }, world.shape);
      if (step.state.idleSteps < IDLE_LAPS * lapLength(state, world.shape)) return step;
      return { state: { ...step.state, inner: null, phase: 'resting' } };
    }
  }
}
