import type { DraggedArea, PressedControl } from '@/rules/presses/press';
import type { Rect } from '@/types/geometry';
import type { Drag, PressTimes } from '@/types/presses';

/** What a browser's elements and React Native's have in common. */
export interface PressView {
  readonly parentElement: PressView | null;
  getBoundingClientRect(): Rect;
}

export interface Control extends Omit<PressedControl<PressView>, 'view' | 'bounds'> {
  kind: 'control';
  disabled?: boolean;
  /** It lies behind things that are no controls, so its bounds do not say where it can be touched. */
  isBackdrop?: boolean;
  /** Where controls overlap and the one on top is not the later in the tree, it has the higher number. */
  layer?: number;
  /** Asked as a press begins. One that is refused then does nothing, however late it ends. */
  accepts?(): boolean;
  /** For a touch switch: called as a press begins, it gives what that press will do. */
  aim?(): (times: PressTimes) => void;
  onPress?(): void;
  onHold?(): void;
  onPressChange?(pressed: boolean): void;
}

export interface DragArea extends Omit<DraggedArea<PressView>, 'view' | 'bounds'> {
  onLand?(): void;
  onDrag(drag: Drag): void;
  /** Null when the drag came to nothing. */
  onDrop(drag: Drag | null): void;
}

export type PressTarget = Control | DragArea;

/** A view and all that it lies in, innermost first. */
export function lineageOf<View extends { readonly parentElement: View | null }>(view: View | null): View[] {
  const lineage: View[] = [];
  for (let next = view; next; next = next.parentElement) lineage.push(next);
  return lineage;
}

/** The controls and drag areas that are mounted, by their views. */
export function createTargets() {
  const controls = new Map<PressView, Control>();
  const areas = new Map<PressView, DragArea>();

  function nearest<Target>(targets: Map<PressView, Target>, touched: PressView | null) {
    const view = lineageOf(touched).find((outer) => targets.has(outer));
    const target = view && targets.get(view);
    return target ? { ...target, view, bounds: view.getBoundingClientRect() } : null;
  }

  return {
    controls,
    areas,
    controlAt: (view: PressView | null) => nearest(controls, view),
    areaAt: (view: PressView | null) => nearest(areas, view),
    add(view: PressView, target: PressTarget) {
      if (target.kind === 'control') controls.set(view, target);
      else areas.set(view, target);
      return () => void (target.kind === 'control' ? controls : areas).delete(view);
    },
  };
}

export type Targets = ReturnType<typeof createTargets>;
