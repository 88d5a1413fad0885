import type { FlatList, View } from 'react-native';
import { createStore } from 'zustand';

import { moveRow, nearestRow, rowIndex } from '@/rules/drafts/rows';
import { clamp } from '@/rules/numbers';
import type { App } from '@/store/create-app';
import { createTimer } from '@/store/timer';

import { chooseField } from '../form-focus';

/** A row that is held this near the list's top or bottom scrolls it, by `step` points every `ms`. */
const EDGE = { width: 32, step: 12, ms: 30 };

interface Lifted {
  cellId: string;
  /** From the top of the list: the middle of the lifted row, and the gap that it would drop into. */
  y: number;
  gapY: number;
  toIndex: number;
}

/** Follows a row that is dragged by its handle, which is `handleHeight` tall. */
export function createRowDrag({ drafts, services }: App, handleHeight: number) {
  const lifted = createStore<Lifted | null>(() => null);
  const rows = new Map<string, View>();
  const scrollTimer = createTimer(services.clock);
  let frame: View | null = null;
  let list: FlatList<string> | null = null;
  let scrolled = 0;
  let startY: number | null = null;

  const scrollBy = (dy: number) =>
    list?.scrollToOffset({ offset: Math.max(0, scrolled + dy), animated: false });

  function move(cellId: string, dy: number) {
    const story = drafts.current()?.now.story;
    const own = rows.get(cellId);
    if (!story || !frame || !own) return;
    const { top, bottom } = frame.getBoundingClientRect();
    startY ??= own.getBoundingClientRect().top + handleHeight / 2;
    const y = clamp(startY + dy, top, bottom);
    const boxes = [...rows].map(([id, row]) => {
      const box = row.getBoundingClientRect();
      return { index: rowIndex(story, id), top: box.top, bottom: box.bottom };
    });
    const over = nearestRow(boxes, y);
    if (!over) return;
    const gapY = over.index > rowIndex(story, cellId) ? over.bottom : over.top;
    lifted.setState({ cellId, y: y - top, gapY: gapY - top, toIndex: over.index });

    const direction = y < top + EDGE.width ? -1 : y > bottom - EDGE.width ? 1 : 0;
    if (direction === 0) return scrollTimer.stop();
    if (scrollTimer.isRunning()) return;
    scrollBy(direction * EDGE.step);
    scrollTimer.start(EDGE.ms, () => move(cellId, dy));
  }

  function end() {
    scrollTimer.stop();
    startY = null;
    lifted.setState(null);
  }

  return {
    lifted,
    move,
    end,
    setFrame: (view: View | null) => void (frame = view),
    setList: (mounted: FlatList<string> | null) => void (list = mounted),
    setScrolled: (offset: number) => void (scrolled = offset),
    register: (cellId: string, view: View | null) =>
      void (view ? rows.set(cellId, view) : rows.delete(cellId)),

    /** For a row that was moved by the buttons. */
    keepInSight(cellId: string) {
      const own = rows.get(cellId);
      if (!own || !frame) return;
      const [row, view] = [own.getBoundingClientRect(), frame.getBoundingClientRect()];
      const beyond = row.top - clamp(row.top, view.top, view.bottom - row.height);
      if (beyond !== 0) scrollBy(beyond);
    },

    /** `dy` is null when the drag was called off. */
    drop(cellId: string, dy: number | null) {
      if (dy !== null) move(cellId, dy);
      const toIndex = lifted.getState()?.toIndex;
      end();
      if (dy === null || toIndex === undefined) return;
      drafts.change((story) => moveRow(story, cellId, toIndex));
      chooseField({ itemId: cellId, name: 'label' });
    },
  };
}

export type RowDrag = ReturnType<typeof createRowDrag>;
