import { TIMING } from '@/constants/timing';
import { t } from '@/locales';
import { isWithin } from '@/rules/numbers';
import { viewAt } from '@/rules/player/player-view';
import { gridTargets, libraryTargets, playerTargets, type ScanTarget } from '@/rules/scanning/scan-targets';
import {
  startScan,
  stepScan,
  wantsTick,
  type ScanEvent,
  type ScanState,
  type ScanWorld,
} from '@/rules/scanning/scanning';

import { isCovered, isScanning, maskedStoriesOf, type AppState, type Core } from './app-state';
import type { Player } from './player';
import { createTimer } from './timer';
import type { Voice } from './voice';

interface Board {
  /** The scan starts afresh when this changes. */
  key: string;
  targets: ScanTarget[];
  start: number;
}

function boardOf(now: AppState): Board | null {
  if (!isScanning(now) || isCovered(now) || now.inBackground || now.status !== 'ready') return null;
  const { screen, player, settings } = now;
  const masked = maskedStoriesOf(now);
  const board = (name: string, targets: ScanTarget[], start = 0) => ({
    key: [name, ...targets.map(({ id }) => id)].join(),
    targets,
    start: Math.max(start, 0),
  });
  if (screen.name === 'Library') return board(screen.name, libraryTargets(now.searchQuery !== ''));
  if (screen.name === 'HomeGrid') {
    return board(
      screen.params.style,
      gridTargets(now.stories, screen.params.style, masked.maskSettings, settings.scanPattern),
    );
  }
  const view = screen.name === 'Player' && player && viewAt(player.place, masked);
  if (!view) return null;
  const targets = playerTargets(view, masked.maskSettings, player.trail.length > 0);
  const start = targets.findIndex(
    (target) => target.kind === 'cell' && target.position >= view.place.position,
  );
  return board(`${view.story.id} ${player.visit}`, targets, start);
}

function nameOf(target: ScanTarget): string {
  if (target.kind === 'set') return t(`styles.${target.style}`);
  if (target.kind === 'slot') return target.story.title;
  if (target.kind === 'cell')
    return target.cell.label || target.cell.spokenText || t('common.cell', { position: target.position });
  return target.kind === 'row' ? t('scan.row', { row: target.row + 1 }) : t(`scan.${target.kind}`);
}

interface Needs extends Core {
  voice: Voice;
  player: Player;
}

/** Runs the scanning rule on the clock, over whatever screen is showing. */
export function createScanner({ state, services, navigator, voice, player }: Needs) {
  const { clock } = services;
  const timer = createTimer(clock);
  let session: { board: Board; scan: ScanState } | null = null;
  /** The highlight moved during a message, so its preview waits for that to end. */
  let owesPreview = false;

  function worldOf({ targets }: Board): ScanWorld {
    const { settings, messageSince } = state.getState();
    const isFresh = messageSince !== null && isWithin(clock.now(), messageSince, TIMING.messageGuard);
    return {
      switchCount: settings.switchCount,
      shape: targets.map((target) => (target.kind === 'row' ? target.targets.length : 0)),
      message: messageSince === null ? 'none' : isFresh ? 'fresh' : 'stoppable',
    };
  }

  function focused(): ScanTarget | undefined {
    if (!session || session.scan.phase === 'resting') return undefined;
    const target = session.board.targets[session.scan.index];
    return target?.kind === 'row' && session.scan.inner !== null
      ? target.targets[session.scan.inner]
      : target;
  }

  /** Resolves to whether the highlight should then move on. */
  async function choose(target: ScanTarget): Promise<boolean> {
    if (target.kind === 'cell') return (await player.tap(target.position, 'scan')) !== 'failed';
    if (target.kind === 'set') navigator.toGrid(target.style);
    else if (target.kind === 'slot') await player.open(target.story, 'scan');
    else if (target.kind === 'library') navigator.toLibrary();
    else if (target.kind === 'back') await player.dispatch({ type: 'retrace' }, 'scan');
    else if (target.kind === 'home') player.goHome('scan');
    else state.setState({ searchQuery: '' });
    return false;
  }

  function preview() {
    const target = focused();
    const { settings, messageSince } = state.getState();
    owesPreview = messageSince !== null;
    if (target && settings.auditoryPreview && !owesPreview) voice.preview(nameOf(target));
  }

  function highlight() {
    const target = focused();
    timer.stop();
    preview();
    if (state.getState().scanFocus !== (target?.id ?? null))
      state.setState({ scanFocus: target?.id ?? null });
    if (target?.kind === 'cell')
      void player.dispatch({ type: 'show', position: target.position, by: 'scanner' });
  }

  function keepTime() {
    if (!session || !wantsTick(session.scan, worldOf(session.board))) timer.stop();
    else if (!timer.isRunning())
      timer.start(state.getState().settings.scanIntervalMs, () => send({ type: 'tick' }));
  }

  function send(event: ScanEvent) {
    const current = session;
    if (!current) return;
    const { state: scan, effect } = stepScan(current.scan, event, worldOf(current.board));
    current.scan = scan;
    const target = focused();
    if (effect === 'stop-message') voice.skip();
    else if (effect === 'highlight' || !target) highlight();
    else if (effect === 'choose') {
      owesPreview = false;
      void choose(target).then((moveOn) => session === current && send({ type: 'chosen', moveOn }));
    }
    keepTime();
  }

  state.subscribe((now) => {
    const board = boardOf(now);
    if (board?.key !== session?.board.key) {
      session = board && { board, scan: startScan(board.start) };
      highlight();
    } else if (owesPreview && now.messageSince === null) {
      owesPreview = false;
      // Whoever ended the message may go on to silence the engine.
      queueMicrotask(preview);
    }
    keepTime();
  });

  return { press: (which: 'A' | 'B') => send({ type: 'press', which }) };
}

export type Scanner = ReturnType<typeof createScanner>;
