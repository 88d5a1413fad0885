import { TIMING } from '@/constants/timing';
import { isWithin } from '@/rules/numbers';
import { respondingFrom } from '@/rules/scanning/player-round';
import { findTarget, scanId, type ScanTarget } from '@/rules/scanning/scan-targets';
import {
  startScan,
  stepScan,
  type ScanConditions,
  type ScanEvent,
  type ScanState,
} from '@/rules/scanning/scanning';
import { HOME_COLUMN } from '@/rules/story/links';

import { maskedStoriesOf, watch, type Core } from './app-state';
import type { Messages } from './messages';
import type { Player } from './player';
import { createScanPace } from './scan-pace';
import { previewOf, scanRoundOf, scannedPlaceOf } from './scan-round';
import type { MessageOutcome, Voice } from './voice';

interface Session {
  scan: ScanState;
  /** The position that the scan last put the player at. Any other was reached by hand. */
  position: number | undefined;
  /** The position just after the cell that is being told, or was last. */
  toldUpTo: number;
}

interface Needs extends Core {
  voice: Voice;
  messages: Messages;
  player: Player;
}

/** Runs the scanning rule over whatever screen is showing. */
export function createScanner(needs: Needs) {
  const { state, services, navigator, voice, messages, player } = needs;
  const pace = createScanPace(needs, () => send({ type: 'tick' }));
  let session: Session | null = null;

  const roundOf = ({ toldUpTo }: Session) => scanRoundOf(state.getState(), toldUpTo);
  const targetOf = (current: Session, id: string) => findTarget(roundOf(current).targets, id)?.target;

  function messageNow(): ScanConditions['message'] {
    const { messageSince } = state.getState();
    if (messageSince === null) return 'none';
    return isWithin(services.clock.now(), messageSince, TIMING.messageGuard) ? 'fresh' : 'stoppable';
  }

  function turnTo(current: Session, position: number) {
    current.position = position;
    void player.dispatch({ type: 'show', position, by: 'scanner' });
  }

  /** With `held`, a message has just ended and a listener may want to answer. */
  function highlight(current: Session, focus: string, held = false) {
    const { resting } = (current.scan = { ...current.scan, focus });
    const target = resting ? undefined : targetOf(current, focus);
    if (resting) pace.end();
    else pace.begin(target ? previewOf(target) : null, held);
    state.setState({ scanFocus: target?.id ?? null });
    if (target?.kind === 'cell') turnTo(current, target.position);
  }

  function begin(held: boolean) {
    const now = state.getState();
    const view = now.screen.name === 'Player' ? player.currentView() : null;
    const position = view?.place.position ?? 0;
    const current = (session = {
      scan: startScan(''),
      position: now.player?.place.position,
      toldUpTo: position,
    });
    const first = view && respondingFrom(view, maskedStoriesOf(now).maskSettings, position);
    if (first) turnTo(current, first);
    highlight(current, roundOf(current).resume, held);
  }

  async function tell(current: Session, position: number) {
    if (!player.takesTap(position)) return;
    // Switch A may move on during the message, and the round must not then change under the ring.
    current.toldUpTo = position + 1;
    const wasTold = (await player.tap(position, 'scan'))?.scanned === position;
    if (!wasTold && current.scan.focus === scanId.cell(position)) current.toldUpTo = position;
    if (session !== current || !wasTold || state.getState().settings.switchCount === 2) return;
    const { targets, resume } = roundOf(current);
    const next = targets[targets.findIndex(({ id }) => id === scanId.cell(position)) + 1];
    highlight(current, next?.id ?? resume, true);
  }

  async function returnAfter(current: Session, saying: Promise<MessageOutcome>) {
    const chosen = current.scan.focus;
    if ((await saying) !== 'finished' || session !== current || current.scan.focus !== chosen) return;
    const wayOut = targetOf(current, scanId.leaveBar);
    if (wayOut?.kind === 'leave-bar') highlight(current, wayOut.leadsTo, true);
  }

  function choose(current: Session, target: ScanTarget | undefined) {
    switch (target?.kind) {
      case 'cell':
        return void tell(current, target.position);
      case 'again':
        return void returnAfter(current, messages.sayAgain('scan'));
      case 'phrase':
        return void returnAfter(current, messages.sayPhrase(target.text, 'scan'));
      case 'more':
        turnTo(current, target.position);
        return begin(false);
      case 'set':
        return navigator.toGrid(target.style);
      case 'slot':
        return void player.open(target.story, 'scan');
      case 'library':
        return navigator.toLibrary();
      case 'back':
        return void player.dispatch({ type: 'retrace' }, 'scan');
      case 'home':
        return player.goHome('scan');
      case 'clear-search':
        return state.setState({ searchQuery: '' });
    }
  }

  /** False when the event did nothing. */
  function send(event: ScanEvent, from = session?.scan): boolean {
    const current = session;
    if (!current || !from) return false;
    const { switchCount } = state.getState().settings;
    const step = stepScan(from, event, { ...roundOf(current), switchCount, message: messageNow() });
    if (!step.effect) return false;
    const hasMoved = step.state.focus !== current.scan.focus;
    current.scan = step.state;
    if (event.type === 'press') pace.noteSelection();
    if (step.effect === 'highlight' || hasMoved) highlight(current, step.state.focus);
    if (step.effect === 'choose') choose(current, targetOf(current, step.state.focus));
    else if (step.effect === 'stop-message') voice.skip();
    return true;
  }

  watch(
    state,
    (now) => {
      const place = scannedPlaceOf(now);
      const { stories, settings, showEverything, player: playing } = now;
      const scanned = place !== null && { stories, settings, showEverything, jumps: playing?.trail.length };
      return { place, leadingIn: playing?.leadingIn, ...scanned };
    },
    (now, before) => {
      // A lead-in and a link both end with a message.
      if (now.place !== null)
        return begin(!!before.leadingIn || (now.jumps ?? 0) > (before.jumps ?? Infinity));
      if (!session) return;
      session = null;
      pace.end();
      state.setState({ scanFocus: null });
    },
  );

  watch(
    state,
    (now) => now.player?.place.position,
    (position) => {
      const isInPlayer = state.getState().screen.name === 'Player';
      if (!session || !isInPlayer || position === undefined || position === session.position) return;
      Object.assign(session, { position, toldUpTo: position });
      highlight(session, position === HOME_COLUMN ? scanId.home : scanId.cell(position));
    },
  );

  return {
    noteRelease: pace.noteSelection,
    /** Notes what a press begins on. Gives the way to carry it out, which tells whether it did anything. */
    aim(which: 'A' | 'B'): () => boolean {
      const { player: playing, screen, settings } = state.getState();
      const aimed = { session, scan: session?.scan, message: messageNow() };
      return () => {
        if (playing?.leadingIn && screen.name === 'Player') {
          pace.noteSelection();
          voice.stop();
          return true;
        }
        // With one switch, a press that begins during a message is meant for that message.
        const isStale = aimed.message === 'fresh' || aimed.message !== messageNow();
        if (session !== aimed.session || (settings.switchCount === 1 && isStale)) return false;
        return send({ type: 'press', which }, aimed.scan);
      };
    },
  };
}

export type Scanner = ReturnType<typeof createScanner>;
