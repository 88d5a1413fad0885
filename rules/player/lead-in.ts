import { hasMessage } from '@/rules/story/story';
import { appearanceOf, type MaskSettings } from '@/rules/visibility/visibility';
import type { Story } from '@/types/story';

import { moveTo, type PlayerState, type PlayerStep } from './player-state';

// Under the plan Finish it, the app leads in: it says the cells that come before the communicator's own.

/** The position of the communicator's first cell, or 0 if none responds. */
const firstOwnPosition = ({ line }: Story, maskSettings: MaskSettings) =>
  line.findIndex((cell) => appearanceOf(cell, maskSettings).responds) + 1;

/** Ends the lead-in, at the communicator's first cell. */
export function handOver(state: PlayerState, story: Story, maskSettings: MaskSettings): PlayerState {
  const position = firstOwnPosition(story, maskSettings) || state.place.position;
  return { ...moveTo(state, { ...state.place, position }), speakingCellId: null, leadingIn: false };
}

/** Turns to the next cell after `position` that the app says, or else hands over. */
export function leadOn(
  state: PlayerState,
  story: Story,
  maskSettings: MaskSettings,
  position: number,
): PlayerStep {
  const end = firstOwnPosition(story, maskSettings) || Infinity;
  const index = story.line.findIndex(
    (cell, at) => at >= position && appearanceOf(cell, maskSettings).drawn && hasMessage(cell),
  );
  const cell = story.line[index];
  if (!cell || index + 1 >= end) return { state: handOver(state, story, maskSettings) };
  const turned = moveTo(state, { ...state.place, position: index + 1 });
  return { state: { ...turned, speakingCellId: cell.id }, say: cell };
}
