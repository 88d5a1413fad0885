import { TIMING } from '@/constants/timing';
import type { AccessMethod } from '@/types/activity';
import type { Cell } from '@/types/story';

import type { Place } from '@/rules/story/links';
import { isWithin } from '@/rules/numbers';
import { jumpFrom, neighbourStop, viewAt, type PlayerView, type MaskedStories } from './player-view';
import { hasMessage } from '@/rules/story/story';
import { appearanceOf } from '@/rules/visibility/visibility';

export interface PlayerState {
  place: Place;
  /** Where each jump began, latest last. */
  trail: Place[];
  /** Counts jumps and returns, so that a scan can tell one visit of a page from the next. */
  visit: number;
  speakingCellId: string | null;
  /** Whether the end of the sentence may still turn the page or follow the link. */
  moveOnAfter: boolean;
  failedCellId: string | null;
  /** When the page last changed under the communicator's finger. */
  arrivedAt: number | null;
}

export interface PlayerConditions extends MaskedStories {
  now: number;
  scanning: boolean;
  /** Something is being said, and "Let each sentence finish" is on. */
  mustWait: boolean;
}

export type PlayerEvent =
  | { type: 'tap'; position: number; method: AccessMethod }
  | { type: 'turn'; direction: 1 | -1 }
  | { type: 'swipe-began' }
  | { type: 'show'; position: number; by: 'swipe' | 'editor' | 'scanner' }
  | { type: 'retrace' }
  | { type: 'sound-ended'; cellId: string; outcome: 'finished' | 'stopped' | 'failed' };

export interface PlayerStep {
  state: PlayerState;
  /** The cell to say. */
  say?: Cell;
  /** A move to log. */
  moved?: 'page' | 'link' | 'back';
}

// Links may form loops, so the way back needs a bound.
const MAX_TRAIL = 100;

export function startPlayer(place: Place, now: number, trail: Place[] = []): PlayerState {
  return {
    place,
    trail,
    visit: 0,
    speakingCellId: null,
    moveOnAfter: false,
    failedCellId: null,
    arrivedAt: now,
  };
}

function moveTo(state: PlayerState, place: Place): PlayerState {
  return { ...state, place, moveOnAfter: false, failedCellId: null };
}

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

/** What follows a cell's message: its link, or in Pages the next page. */
function moveOn(state: PlayerState, view: PlayerView, world: PlayerConditions): PlayerStep {
  const target = jumpFrom(view, world);
  const turnsItself = view.story.style === 'pages' && !world.editing && !world.scanning;
  const next = turnsItself ? neighbourStop(view, 1) : undefined;
  const arrived = { ...state, arrivedAt: world.now };
  if (target) return jump(arrived, view, target);
  return next === undefined ? { state } : turnTo(arrived, view, next);
}

function tap(
  state: PlayerState,
  view: PlayerView,
  position: number,
  method: AccessMethod,
  world: PlayerConditions,
): PlayerStep {
  const cell = view.cells[position - 1];
  if (!cell) return { state };
  const place = { ...view.place, position };
  const justArrived = state.arrivedAt !== null && isWithin(world.now, state.arrivedAt, TIMING.ignoreTaps);
  const ignored =
    !appearanceOf(cell, world.maskSettings).responds ||
    state.speakingCellId === cell.id ||
    world.mustWait ||
    (justArrived && method === 'touch');
  // A silent cell can still be chosen for editing.
  if (ignored) return { state: world.editing ? moveTo(state, place) : state };

  const tapped = moveTo(state, place);
  if (!hasMessage(cell)) return moveOn(tapped, { ...view, place, cell }, world);
  return { state: { ...tapped, speakingCellId: cell.id, moveOnAfter: !world.editing }, say: cell };
}

/** Null where the arrow is inactive. */
export function turn(
  state: PlayerState,
  view: PlayerView,
  direction: 1 | -1,
  world: MaskedStories & { scanning: boolean },
): PlayerStep | null {
  if (world.scanning) return null;
  const stop = neighbourStop(view, direction);
  if (stop !== undefined) return turnTo(state, view, stop);
  if (view.story.style !== 'arrows') return null;
  if (direction === -1) return view.place.sidePageId && state.trail.length > 0 ? retrace(state) : null;
  const target = jumpFrom(view, world);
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

/** The one path that touch, switch, keyboard and screen reader take. */
export function stepPlayer(state: PlayerState, event: PlayerEvent, world: PlayerConditions): PlayerStep {
  if (event.type === 'retrace') return retrace(state);
  const view = viewAt(state.place, world);
  if (!view) return { state };

  switch (event.type) {
    case 'tap':
      return tap(state, view, event.position, event.method, world);
    case 'turn':
      return turn(state, view, event.direction, world) ?? { state };
    case 'swipe-began':
      return { state: state.moveOnAfter ? { ...state, moveOnAfter: false } : state };
    case 'show': {
      if (event.position === view.place.position) return { state };
      const step = turnTo(state, view, event.position);
      return event.by === 'swipe' ? step : { state: step.state };
    }
    case 'sound-ended': {
      if (state.speakingCellId !== event.cellId) return { state };
      const quiet = { ...state, speakingCellId: null, moveOnAfter: false };
      if (event.outcome === 'failed') return { state: { ...quiet, failedCellId: event.cellId } };
      return event.outcome === 'finished' && state.moveOnAfter
        ? moveOn(quiet, view, world)
        : { state: quiet };
    }
  }
}
