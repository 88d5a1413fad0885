import { TIMING } from '@/constants/timing';
import { t } from '@/locales';
import { isSwitchBounce } from '@/rules/presses/bounce';
import { HOME_COLUMN } from '@/rules/story/links';
import { BURST_PREFIX, createKeyNamer } from '@/rules/scanning/switch-keys';
import type { KeyPress } from '@/services/interfaces/switches';
import type { PressTimes } from '@/types/presses';

import { isCovered, isScanning, type Core } from './app-state';
import type { Overlays } from './overlays';
import type { Player } from './player';
import type { Scanner } from './scanner';
import { createTimer } from './timer';

const TURNS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

interface Needs extends Core {
  overlays: Overlays;
  scanner: Scanner;
  player: Player;
}

/** Sends each key to the switch being mapped, the scanner or the player. */
export function createKeys({ state, services, overlays, scanner, player }: Needs) {
  const { clock, switchInput } = services;
  const nameKey = createKeyNamer();
  const burstTimer = createTimer(clock);
  let learner: ((key: string) => void) | null = null;
  /** What became of the key that is down, so that its repeats go the same way. */
  let held: { key: string; taken: boolean } | null = null;
  /** The keys whose press has acted and which have not come up since. */
  const actingKeys = new Map<string, 'A' | 'B'>();

  const lastEndedAt: Record<'A' | 'B', number | null> = { A: null, B: null };
  let lastToAct: 'A' | 'B' | null = null;

  /** Called as a switch's press begins. What it gives back carries the press out, and tells whether it acted. */
  function aimSwitch(which: 'A' | 'B') {
    const press = scanner.aim(which);
    return ({ beganAt, endedAt }: PressTimes) => {
      const { switchCount, repeatGuardMs } = state.getState().settings;
      const selects = switchCount === 1 || which === 'B';
      const judged = { beganAt, lastEndedAt: lastEndedAt[which], selects, followsOther: lastToAct !== which };
      if (isSwitchBounce(judged, repeatGuardMs) || !(overlays.closeTop() || press())) return false;
      lastEndedAt[which] = endedAt;
      lastToAct = which;
      return true;
    };
  }

  /** Some switches never send a key-up, so a key acts as it goes down. */
  function pressSwitch(which: 'A' | 'B', key: string) {
    if (aimSwitch(which)({ beganAt: clock.now(), endedAt: clock.now() })) actingKeys.set(key, which);
  }

  /** A switch that has been held bounces as it is let go, so the repeat time starts again. */
  function releaseKey(key: string) {
    const which = actingKeys.get(key);
    if (!which) return;
    actingKeys.delete(key);
    lastEndedAt[which] = clock.now();
    scanner.noteRelease();
  }

  function learn(name: string) {
    burstTimer.stop();
    if (name === BURST_PREFIX) burstTimer.start(TIMING.keyBurst, () => learner?.(name));
    else learner?.(name);
  }

  function drivePlayer({ key, onControl }: KeyPress): boolean {
    const direction = TURNS[key];
    if (direction) {
      switchInput.reclaimFocus();
      void player.dispatch({ type: 'turn', direction });
    } else if (key === 'Escape') player.goBack();
    else if (key === 'Enter' && !onControl) {
      const position = player.currentView()?.place.position ?? HOME_COLUMN;
      if (position === HOME_COLUMN) player.goHome();
      else void player.tap(position);
    } else return false;
    return true;
  }

  function route(press: KeyPress): boolean {
    const now = state.getState();
    const name = nameKey(press.key, clock.now());
    if (learner) {
      learn(name);
      return true;
    }
    if (isScanning(now) && now.settings.scanInput === 'bluetooth') {
      const keys = now.settings.switchKeys.slice(0, now.settings.switchCount);
      if (keys.includes(name)) pressSwitch(name === keys[0] ? 'A' : 'B', press.key);
      if (keys.some((key) => key === name || key.startsWith(`${name}+`))) return true;
    }
    if (press.key === 'Escape' && overlays.closeTop()) return true;
    return now.screen.name === 'Player' && !isCovered(now) && !isScanning(now) && drivePlayer(press);
  }

  return {
    aimSwitch,
    listen() {
      const problem = switchInput.problem?.();
      const { scanning, scanInput } = state.getState().settings;
      if (problem && scanning && scanInput === 'bluetooth') overlays.warn(t(`switchProblem.${problem}`));
      return switchInput.listen((press) => {
        if (press.repeat) return held?.key === press.key && held.taken;
        held = { key: press.key, taken: route(press) };
        return held.taken;
      }, releaseKey);
    },
    /** Hands every key to `onKey` until the returned function is called. */
    learnSwitch(onKey: (key: string) => void) {
      learner = onKey;
      switchInput.reclaimFocus();
      return () => {
        learner = null;
      };
    },
  };
}
