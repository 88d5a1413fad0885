import { findTarget, type ScanTarget } from './scan-targets';

export interface ScanState {
  /** The id of the highlighted target. After a turn by hand it may name a cell that is no target. */
  focus: string;
  /** Steps taken since the last press. */
  idleSteps: number;
  resting: boolean;
}

export type ScanEvent = { type: 'tick' } | { type: 'press'; which: 'A' | 'B' };

export interface ScanRound {
  targets: ScanTarget[];
  /** The id to go on from when the focus is on no target. */
  resume: string;
}

export interface ScanConditions extends ScanRound {
  switchCount: 1 | 2;
  /** Whether a message is being spoken, and whether it is past the first second, when presses count. */
  message: 'none' | 'fresh' | 'stoppable';
}

export interface ScanStep {
  state: ScanState;
  effect?: 'highlight' | 'choose' | 'stop-message';
}

const IDLE_LAPS = 3;

export const startScan = (focus: string): ScanState => ({ focus, idleSteps: 0, resting: false });

const highlighting = (state: ScanState, focus: string): ScanStep => ({
  state: { ...state, focus },
  effect: 'highlight',
});

function advance(state: ScanState, { targets, resume }: ScanRound): ScanStep {
  const found = findTarget(targets, state.focus);
  const lap = found?.group?.targets ?? targets;
  const next = found && lap[(lap.indexOf(found.target) + 1) % lap.length];
  return highlighting(state, next?.id ?? resume);
}

function choose(state: ScanState, { targets, resume }: ScanRound): ScanStep {
  const target = findTarget(targets, state.focus)?.target;
  if (!target) return highlighting(state, resume);
  if ('targets' in target) return highlighting(state, target.targets[0]?.id ?? resume);
  if ('leadsTo' in target) return highlighting(state, target.leadsTo);
  return { state, effect: 'choose' };
}

function press(before: ScanState, which: 'A' | 'B', conditions: ScanConditions): ScanStep {
  const state = { ...before, idleSteps: 0 };
  const { switchCount, message } = conditions;
  if (switchCount === 2) return which === 'A' ? advance(state, conditions) : choose(state, conditions);
  if (message !== 'none') return { state, effect: message === 'stoppable' ? 'stop-message' : undefined };
  return state.resting ? highlighting({ ...state, resting: false }, state.focus) : choose(state, conditions);
}

export function stepScan(state: ScanState, event: ScanEvent, conditions: ScanConditions): ScanStep {
  if (event.type === 'press') return press(state, event.which, conditions);
  if (state.resting || conditions.message !== 'none') return { state };
  const group = findTarget(conditions.targets, state.focus)?.group;
  const step = advance({ ...state, idleSteps: state.idleSteps + 1 }, conditions);
  if (step.state.idleSteps < IDLE_LAPS * (group ?? conditions).targets.length) return step;
  return highlighting({ ...step.state, resting: true }, group?.id ?? step.state.focus);
}
