import type { Place } from '@/rules/story/links';
import { hasMessage } from '@/rules/story/story';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { AccessMethod } from '@/types/activity';
import type { Cell } from '@/types/story';

import { handOver, leadOn } from './lead-in';
import { moveTo, type PlayerState, type PlayerStep } from './player-state';
import { jumpFrom, neighbourStop, viewAt, type MaskedStories, type PlayerView } from './player-view';

type Outcome = 'finished' | 'stopped' | 'failed';

export type PlayerEvent =
  /** With `mustWait`, something is being said and "Let each sentence finish" is on. */
  | { type: 'tap'; position: number; method: AccessMethod; mustWait?: boolean }
  | { type: 'turn'; direction: 1 | -1 }
  | { type: 'show'; position: number; by: 'swipe' | 'editor' | 'scanner' }
  | { type: 'retrace' }
  /** Without a cell, it was the title. */
  | { type: 'sound-ended'; cellId: string | null; outcome: Outcome };

// Links may form loops, so the way back needs a bound.
const MAX_TRAIL = 100;

function turnTo(state: PlayerState, view: PlayerView, position: number): PlayerStep {
  return { state: moveTo(state, { ...view.place, position }), moved: 'page' };
}

function jump(state: PlayerState, view: PlayerView, target: Place): PlayerStep {
  const trail = [...state.trail, view.place].slice(-MAX_TRAIL);
  return { state: { ...moveTo(state, target), trail, visit: state.visit + 1 }, moved: 'link' };
}

function retrace(state: PlayerState): PlayerStep {
  const origin = state.trail.at(-1);
  if (!origin) return { state };
  return {
    state: { ...moveTo(state, origin), trail: state.trail.slice(0, -1), visit: state.visit + 1 },
    moved: 'back',
  };
}

/** What follows a cell's message: its link, or in Pages the next page. A scan moves on by itself. */
function moveOn({ pendingTap, ...rest }: PlayerState, masked: MaskedStories): PlayerStep {
  const state = { ...rest, pendingTap: null };
  const view = pendingTap && viewAt(pendingTap.place, masked);
  if (!view || masked.editing) return { state };
  const target = jumpFrom(view, masked);
  if (target) return jump(state, view, target);
  if (pendingTap.method === 'scan') return { state, scanned: view.place.position };
  const next = view.story.style === 'pages' ? neighbourStop(view, 1) : undefined;
  return next === undefined ? { state } : turnTo(state, view, next);
}

/** Whether a tap on a cell that responds would be ignored just now. */
export const isBusy = (state: PlayerState, cell: Cell, mustWait = false) =>
  mustWait || state.speakingCellId === cell.id;

function tap(
  state: PlayerState,
  view: PlayerView,
  { position, method, mustWait }: PlayerEvent & { type: 'tap' },
  masked: MaskedStories,
): PlayerStep {
  const cell = view.cells[position - 1];
  if (!cell) return { state };
  const place = { ...view.place, position };
  // A silent cell can still be chosen for editing.
  if (!appearanceOf(cell, masked.maskSettings).responds || isBusy(state, cell, mustWait))
    return { state: masked.editing ? moveTo(state, place) : state };

  const pendingTap = masked.editing ? null : { place, method };
  const tapped = { ...moveTo(state, place), pendingTap, leadingIn: false };
  if (!hasMessage(cell)) return moveOn(tapped, masked);
  return { state: { ...tapped, speakingCellId: cell.id }, say: cell };
}

/** Null where the arrow is inactive. */
export function turn(
  state: PlayerState,
  view: PlayerView,
  direction: 1 | -1,
  masked: MaskedStories,
): PlayerStep | null {
  const stop = neighbourStop(view, direction);
  if (stop !== undefined) return turnTo(state, view, stop);
  if (view.story.style !== 'arrows') return null;
  if (direction === -1) return view.place.sidePageId && state.trail.length > 0 ? retrace(state) : null;
  const target = jumpFrom(view, masked);
  return target && jump(state, view, target);
}

/** Whether Pages needs its corner Next button, because a tap on this cell would not turn the page. */
export function needsNextButton(state: PlayerState, view: PlayerView, masked: MaskedStories): boolean {
  const { story, cell } = view;
  if (story.style !== 'pages' || !cell || masked.editing || neighbourStop(view, 1) === undefined)
    return false;
  return (
    !appearanceOf(cell, masked.maskSettings).responds ||
    jumpFrom(view, masked) !== null ||
    state.failedCellId === cell.id
  );
}

function endSound(
  state: PlayerState,
  { story, place }: PlayerView,
  { cellId, outcome }: PlayerEvent & { type: 'sound-ended' },
  masked: MaskedStories,
): PlayerStep {
  if (state.speakingCellId !== cellId) return { state };
  if (state.leadingIn) {
    return outcome === 'finished'
      ? leadOn(state, story, masked.maskSettings, cellId ? place.position : 0)
      : { state: handOver(state, story, masked.maskSettings) };
  }
  if (!cellId) return { state };
  const quiet = { ...state, speakingCellId: null };
  if (outcome === 'finished') return moveOn(quiet, masked);
  return { state: { ...quiet, pendingTap: null, failedCellId: outcome === 'failed' ? cellId : null } };
}

/** The one path that touch, switch, keyboard and screen reader take. */
export function stepPlayer(state: PlayerState, event: PlayerEvent, masked: MaskedStories): PlayerStep {
  if (event.type === 'retrace') return retrace(state);
  const view = viewAt(state.place, masked);
  if (!view) return { state };
  if (event.type === 'tap') return tap(state, view, event, masked);
  if (event.type === 'sound-ended') return endSound(state, view, event, masked);
  if (state.leadingIn) return { state: handOver(state, view.story, masked.maskSettings), silence: true };
  if (event.type === 'turn') return turn(state, view, event.direction, masked) ?? { state };

  if (event.position === view.place.position) return { state };
  const step = turnTo(state, view, event.position);
  if (event.by === 'swipe') return step;
  // A highlight that moves on during a message is no change of mind, so the link is still followed.
  return { state: { ...step.state, pendingTap: event.by === 'scanner' ? state.pendingTap : null } };
}
