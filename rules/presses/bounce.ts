import { PRESS } from '@/constants/presses';
import { isWithin } from '@/rules/numbers';
import type { Point } from '@/types/presses';

import { distance } from './gestures';

/** One end of a press: where the last one that acted lifted, or where a new one lands. */
export interface Contact {
  at: number;
  /** Null for a key or a screen reader. */
  point: Point | null;
  control: { view: unknown; repeats?: boolean | string } | null;
}

export function isBounce(last: Contact | null, next: Contact, repeatGuardMs: number): boolean {
  if (!last || !isWithin(next.at, last.at, repeatGuardMs)) return false;
  if (next.control?.repeats && next.control.repeats === last.control?.repeats) return false;
  if (next.control && next.control.view === last.control?.view) return true;
  return !!next.point && !!last.point && distance(next.point, last.point) <= PRESS.slack;
}

interface SwitchPress {
  beganAt: number;
  /** When this same switch's last press that acted ended. Null before its first. */
  lastEndedAt: number | null;
  /** False for Switch A of two, which only moves. */
  selects: boolean;
  /** The other switch has acted since this one last did. */
  followsOther: boolean;
}

/** People step quickly, so a move, and a choice after one, are guarded only when a longer time has been chosen. */
export function isSwitchBounce(press: SwitchPress, repeatGuardMs: number) {
  const { beganAt, lastEndedAt, selects, followsOther } = press;
  const isGuarded = (selects && !followsOther) || repeatGuardMs > PRESS.repeatMs;
  return isGuarded && lastEndedAt !== null && isWithin(beganAt, lastEndedAt, repeatGuardMs);
}
