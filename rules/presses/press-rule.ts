import type { Drag, Point, PressSettings, PressTimes } from '@/types/presses';

import type { Contact } from './bounce';
import { dragIntent, isSwipe } from './gestures';
import { beginPress, controlUnder, dragOf, type Landing, type Press, type PressId } from './press';

export interface PressState<View> {
  /** The presses that may still act, latest last. */
  down: Press<View>[];
  /** How the last press that acted ended. `stillDown` names it while it has acted and not yet lifted. */
  last: (Contact & { stillDown?: PressId }) | null;
}

export type PressEvent<View> =
  | ({ type: 'down'; settings: PressSettings } & Landing<View>)
  | { type: 'move'; id: PressId; point: Point }
  | { type: 'up'; id: PressId; at: number; point: Point | null }
  /** The press has lasted as long as its `wait`. */
  | { type: 'time-up'; id: PressId }
  /** The system took the finger, as for a scroll. */
  | { type: 'cancel'; id: PressId }
  /** The control has gone, or was covered or disabled, under the finger. */
  | { type: 'control-lost'; id: PressId }
  | { type: 'typed' };

export type PressEffect<View> =
  | { type: 'tap' | 'hold'; view: View; id: PressId; times: PressTimes }
  | { type: 'drag'; view: View; drag: Drag }
  /** A drag is over. Null when it came to nothing. */
  | { type: 'drop'; view: View; drag: Drag | null };

export interface PressStep<View> {
  state: PressState<View>;
  effects: PressEffect<View>[];
}

export const NO_PRESSES: PressState<never> = { down: [], last: null };

const callOff = <View>(presses: Press<View>[]): PressEffect<View>[] =>
  presses.flatMap(({ area, isDragging }) =>
    area && isDragging ? [{ type: 'drop', view: area.view, drag: null }] : [],
  );

function update<View>(state: PressState<View>, press: Press<View>, effects: PressEffect<View>[] = []) {
  const down = state.down.map((other) => (other.id === press.id ? press : other));
  return { state: { ...state, down }, effects };
}

function discard<View>(state: PressState<View>, press: Press<View>): PressStep<View> {
  const down = state.down.filter(({ id }) => id !== press.id);
  return { state: { ...state, down }, effects: callOff([press]) };
}

/** When one press acts, every other that is down is void. */
function act<View>(
  { down }: PressState<View>,
  effect: PressEffect<View>,
  last: PressState<View>['last'],
): PressStep<View> {
  const interrupted = down.filter(({ area }) => effect.type !== 'drop' || area?.view !== effect.view);
  return { state: { down: [], last }, effects: [effect, ...callOff(interrupted)] };
}

function move<View>(state: PressState<View>, press: Press<View>): PressStep<View> {
  const { area } = press;
  const drag = dragOf(press);
  if (!area || !drag) return update(state, press);
  const intent = press.isDragging ? 'drag' : dragIntent(area.kind, drag);
  if (intent === 'unsure') return update(state, press);
  if (intent === 'scroll') return discard(state, press);
  // A drag on pages that falls short is still a tap.
  const dragging = { ...press, isDragging: true, control: area.kind === 'pages' ? press.control : null };
  const laterFingerLeads = state.down.some((other) => other.isDragging && other.at > press.at);
  return update(state, dragging, laterFingerLeads ? [] : [{ type: 'drag', view: area.view, drag }]);
}

function movesArea(press: Press<unknown>, drag: Drag, durationMs: number): boolean {
  const { area, isDragging, isBounce } = press;
  if (!area) return false;
  if (area.kind === 'pages') return isSwipe(drag, durationMs, area.pageWidth ?? area.bounds.width);
  const intent = isDragging ? 'drag' : dragIntent(area.kind, drag);
  return intent === 'drag' || (intent === 'unsure' && area.kind === 'slider' && !isBounce);
}

function lift<View>(state: PressState<View>, press: Press<View>, at: number): PressStep<View> {
  const { id, area, point, wait } = press;
  const drag = dragOf(press);
  if (area && drag && movesArea(press, drag, at - press.at))
    return act(state, { type: 'drop', view: area.view, drag }, { at, point, control: null });

  const control = controlUnder(press);
  // On a busy device the finger can lift before a timer that was due has run.
  const hasWaited = wait !== null && at - press.at >= wait.ms;
  const isTap = !press.isBounce && wait?.action !== 'tap';
  if (!control || !(hasWaited || isTap)) return discard(state, press);
  const times = { beganAt: press.at, endedAt: at };
  const type = hasWaited ? wait.action : 'tap';
  return act(state, { type, view: control.view, id, times }, { at, point, control });
}

function endWait<View>(state: PressState<View>, press: Press<View>): PressStep<View> {
  const { id, point, wait } = press;
  const control = controlUnder(press);
  if (!wait || !control) return update(state, { ...press, control: null, wait: null });
  const at = press.at + wait.ms;
  const times = { beganAt: press.at, endedAt: at };
  return act(
    state,
    { type: wait.action, view: control.view, id, times },
    { at, point, control, stillDown: id },
  );
}

/** One press, one action: the rule that every finger, key and screen reader goes through, for every control. */
export function stepPresses<View>(state: PressState<View>, event: PressEvent<View>): PressStep<View> {
  const unchanged = { state, effects: [] };
  if (event.type === 'typed') return { state: { ...state, last: null }, effects: [] };
  const press = state.down.find(({ id }) => id === event.id);

  if (event.type === 'down') {
    // A phone can report one landing twice, and can lose a lift and then give its id to a new finger.
    if (press?.at === event.at) return unchanged;
    const { state: rest, effects } = press ? discard(state, press) : unchanged;
    const last = rest.last?.stillDown === event.id ? { ...rest.last, stillDown: undefined } : rest.last;
    return { state: { last, down: [...rest.down, beginPress(event, last, event.settings)] }, effects };
  }

  // A press that acted by being held is guarded from when it lifts.
  if (event.type === 'up' && state.last?.stillDown === event.id) {
    const last = { at: event.at, point: event.point, control: state.last.control };
    return { state: { ...state, last }, effects: [] };
  }

  if (!press) return unchanged;
  switch (event.type) {
    case 'move':
      return move(state, { ...press, point: event.point });
    case 'up':
      return lift(state, { ...press, point: event.point }, event.at);
    case 'time-up':
      return endWait(state, press);
    case 'cancel':
      return discard(state, press);
    case 'control-lost':
      return update(state, { ...press, control: null, wait: null });
  }
}
