import type { Place } from '@/rules/story/links';
import type { AccessMethod } from '@/types/activity';
import type { Cell, Story } from '@/types/story';

export interface PlayerState {
  place: Place;
  /** Where each jump began, latest last. */
  trail: Place[];
  /** Counts openings, jumps and returns, so that a scan can tell one visit of a page from the next. */
  visit: number;
  speakingCellId: string | null;
  /** The tap whose message, once it ends, may still turn the page or follow the link. */
  pendingTap: { place: Place; method: AccessMethod } | null;
  failedCellId: string | null;
  /** The app is saying the title and the first cells by itself. */
  leadingIn: boolean;
  /** The story, when it is a sample that is stored nowhere. */
  sample: Story | null;
}

export interface PlayerStep {
  state: PlayerState;
  /** The cell to say. */
  say?: Cell;
  /** What is being said must stop. */
  silence?: boolean;
  /** A move to log. */
  moved?: 'page' | 'link' | 'back';
  /** The position of a cell that a scan chose, and that has been told without a jump. */
  scanned?: number;
}

export function startPlayer(place: Place, more: Partial<PlayerState> = {}): PlayerState {
  return {
    place,
    trail: [],
    visit: 0,
    speakingCellId: null,
    pendingTap: null,
    failedCellId: null,
    leadingIn: false,
    sample: null,
    ...more,
  };
}

export function moveTo(state: PlayerState, place: Place): PlayerState {
  return { ...state, place, pendingTap: null, failedCellId: null };
}
