import { t } from '@/locales';
import { travel, type Direction, type Step } from '@/rules/story/history';
import { isInSight } from '@/rules/story/undo-sight';

import type { AppState, Core } from './app-state';
import type { Overlays } from './overlays';
import type { Saving } from './saving';

/** The step that Undo or Redo would take from this screen, if it has one in sight. */
export function stepInSight({ history, screen, sheet, player }: AppState, direction: Direction) {
  const step = history[direction].at(-1);
  const playing = screen.name === 'Player' ? player?.place.storyId : undefined;
  const storyInView = sheet && 'storyId' in sheet ? sheet.storyId : playing;
  return step && isInSight(step, screen, storyInView) ? step : undefined;
}

interface Needs extends Core {
  saving: Saving;
  overlays: Overlays;
}

/** Undo and Redo of saved steps. Each resolves to whether it changed anything. */
export function createHistory({ state, saving, overlays }: Needs) {
  async function go(direction: Direction): Promise<boolean> {
    // The screen is the one that was pressed on, though the save may wait for its turn.
    const pressedIn = state.getState();
    let step: Step | undefined;
    const saved = await saving.save((before, context) => {
      step = stepInSight({ ...pressedIn, history: before.history }, direction);
      return step ? travel(before.content, before.history, direction, context) : before;
    });
    if (!saved || !step) return false;
    const what = t(`steps.${step.action}`, { title: step.title });
    const isBinned = direction === 'undo' && step.action === 'addStory';
    overlays.notify(t(isBinned ? 'history.undoToBin' : `history.${direction}`, { what }));
    return true;
  }

  return { undo: () => go('undo'), redo: () => go('redo') };
}
