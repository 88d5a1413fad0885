import { createStore } from 'zustand/vanilla';

import { isBounce } from '@/rules/presses/bounce';
import { controlUnder, type Press, type PressId } from '@/rules/presses/press';
import {
  NO_PRESSES,
  stepPresses,
  type PressEffect,
  type PressEvent,
  type PressState,
} from '@/rules/presses/press-rule';
import type { Clock } from '@/services/interfaces/system';
import type { Point, PressSettings, PressTimes } from '@/types/presses';

import { createTargets, type PressView } from './press-target';
import { isInReach } from './reach';

/** What the screens show of the presses under way. */
interface Feedback {
  /** The latest press that "Hold to press" is timing. */
  hold: { key: string; point: Point; ms: number } | null;
  /** A slider or a handle has a finger, so nothing may scroll. */
  isDragging: boolean;
}

/** What a press took with it as it began. */
interface Beginning {
  wasInReach: boolean;
  aimed?(times: PressTimes): void;
  stopTimer?(): void;
}

const pressedViews = (down: Press<PressView>[]) =>
  down.flatMap((press) => (press.isDragging ? [] : (controlUnder(press)?.view ?? [])));

/** Feeds the device's presses to the press rule, and carries out what it decides. */
export function createPressTracker(clock: Clock, currentSettings: () => PressSettings) {
  const targets = createTargets();
  const feedback = createStore<Feedback>(() => ({ hold: null, isDragging: false }));
  const beginnings = new Map<PressId, Beginning>();
  let state: PressState<PressView> = NO_PRESSES;
  let pressed: PressView[] = [];
  const pressOf = (id: PressId) => state.down.find((press) => press.id === id);

  function carryOut(effect: PressEffect<PressView>) {
    if (effect.type === 'drag') return targets.areas.get(effect.view)?.onDrag(effect.drag);
    if (effect.type === 'drop') return targets.areas.get(effect.view)?.onDrop(effect.drag);
    const control = targets.controls.get(effect.view);
    if (effect.type === 'hold') return control?.onHold?.();
    beginnings.get(effect.id)?.aimed?.(effect.times);
    control?.onPress?.();
  }

  function showPresses() {
    const before = pressed;
    pressed = pressedViews(state.down);
    for (const view of new Set([...before, ...pressed]))
      if (before.includes(view) !== pressed.includes(view))
        targets.controls.get(view)?.onPressChange?.(pressed.includes(view));

    const held = state.down.filter(({ wait }) => wait?.action === 'tap').at(-1);
    feedback.setState({
      hold:
        held?.wait && held.point
          ? { key: `${held.id} ${held.at}`, point: held.point, ms: held.wait.ms }
          : null,
      isDragging: state.down.some(
        ({ area, isDragging }) => area?.kind === 'handle' || (area?.kind === 'slider' && isDragging),
      ),
    });
  }

  function forget(id: PressId) {
    beginnings.get(id)?.stopTimer?.();
    beginnings.delete(id);
  }

  function send(event: PressEvent<PressView>) {
    const step = stepPresses(state, event);
    if (step.state === state) return;
    state = step.state;
    // The action comes first, so that nothing delays the voice.
    try {
      step.effects.forEach(carryOut);
    } finally {
      for (const id of beginnings.keys()) if (!pressOf(id)) forget(id);
      showPresses();
    }
  }

  function checkControl(id: PressId) {
    const view = pressOf(id)?.control?.view;
    if (!view) return;
    const control = targets.controls.get(view);
    if (!control || control.disabled || (beginnings.get(id)?.wasInReach && !isInReach(view)))
      send({ type: 'control-lost', id });
  }

  function down(id: PressId, at: number, point: Point | null, view: PressView | null) {
    if (pressOf(id)?.at === at) return;
    forget(id);
    const touched = targets.controlAt(view);
    const control = touched && !touched.disabled && touched.accepts?.() !== false ? touched : null;
    const area = point && targets.areaAt(view);
    send({ type: 'down', id, at, point, control, area, settings: currentSettings() });
    area?.onLand?.();

    const wait = pressOf(id)?.wait;
    function endWait() {
      checkControl(id);
      send({ type: 'time-up', id });
    }
    beginnings.set(id, {
      wasInReach: !!control && isInReach(control.view),
      aimed: control?.aim?.(),
      stopTimer: wait ? clock.after(wait.ms, endWait) : undefined,
    });
  }

  function up(id: PressId, at: number, point: Point | null) {
    checkControl(id);
    send({ type: 'up', id, at, point });
  }

  const cancel = (id: PressId) => send({ type: 'cancel', id });

  return {
    targets,
    feedback,
    down,
    up,
    cancel,
    move: (id: PressId, point: Point) => send({ type: 'move', id, point }),
    cancelAll: () => state.down.forEach(({ id }) => cancel(id)),
    /** For a text field, which the platform would focus whatever the rule said. */
    wouldBounce: (at: number, point: Point) =>
      isBounce(state.last, { at, point, control: null }, currentSettings().repeatGuardMs),
    isIdle: () => state.down.length === 0,
    typed: () => send({ type: 'typed' }),
    /** A screen reader's press, which has no place and no length. */
    click(view: PressView | null, at: number) {
      down('click', at, null, view);
      up('click', at, null);
    },
  };
}

export type PressTracker = ReturnType<typeof createPressTracker>;
