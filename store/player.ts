import { t } from '@/locales';
import { placeOf, type Place } from '@/rules/story/links';
import { startPlayer, stepPlayer, turn, type PlayerEvent } from '@/rules/player/player';
import { viewAt } from '@/rules/player/player-view';
import { findCell, spokenTextOf } from '@/rules/story/story';
import type { AccessMethod } from '@/types/activity';
import type { Cell, Story } from '@/types/story';

import type { Activity } from './activity';
import { isScanning, maskedStoriesOf, type Core } from './app-state';
import type { MessageOutcome, Voice } from './voice';

const startOf = (story: Story): Place => ({ storyId: story.id, sidePageId: null, position: 1 });

interface Needs extends Core {
  voice: Voice;
  activity: Activity;
}

/** Runs the player rule and carries out what it asks: speak, move, log. */
export function createPlayer({ state, services, navigator, voice, activity }: Needs) {
  const { clock } = services;

  function currentView() {
    const now = state.getState();
    return now.player && viewAt(now.player.place, maskedStoriesOf(now));
  }

  function canTurn(direction: 1 | -1): boolean {
    const now = state.getState();
    const view = currentView();
    const masked = { ...maskedStoriesOf(now), scanning: isScanning(now) };
    return !!now.player && !!view && turn(now.player, view, direction, masked) !== null;
  }

  async function sayCell(cell: Cell, method: AccessMethod): Promise<MessageOutcome> {
    const text = spokenTextOf(cell);
    const outcome = await voice.say({ text, audio: cell.audio }, () =>
      activity.record('speak', text || t('logged.recording'), method, cell.id),
    );
    void dispatch({ type: 'sound-ended', cellId: cell.id, outcome }, method);
    return outcome;
  }

  /** Resolves once any message that the event began has ended. */
  function dispatch(event: PlayerEvent, method: AccessMethod = 'touch'): Promise<MessageOutcome> {
    const now = state.getState();
    if (!now.player) return Promise.resolve('stopped');
    const step = stepPlayer(now.player, event, {
      ...maskedStoriesOf(now),
      now: clock.now(),
      scanning: isScanning(now),
      mustWait: now.settings.finishSentences && now.messageSince !== null,
    });
    const spoken = step.say && sayCell(step.say, method);
    if (step.say && method === 'touch') services.device.tick();
    if (step.state !== now.player) state.setState({ player: step.state });
    if (step.moved && now.settings.tracking) {
      const position = step.state.place.position;
      activity.record('navigate', t(`logged.${step.moved}`, { position }), method, currentView()?.cell?.id);
    }
    return spoken ?? Promise.resolve('finished');
  }

  /** Opens a story without a sound: at its start, or at one cell. False if it is closed to the communicator. */
  function show(storyId: string, cellId?: string, method: AccessMethod = 'touch'): boolean {
    const now = state.getState();
    const story = now.stories[storyId];
    if (!story) return false;
    const found = cellId ? findCell(story, cellId) : undefined;
    const view = viewAt(found ? placeOf(found) : startOf(story), maskedStoriesOf(now));
    if (!view) return false;
    const player = startPlayer(view.place, clock.now(), view.place.sidePageId ? [startOf(story)] : []);
    state.setState({ player });
    navigator.toPlayer();
    activity.record('navigate', t('logged.open', { title: story.title }), method);
    return true;
  }

  function goHome(method: AccessMethod = 'touch') {
    const { player, stories } = state.getState();
    const story = player && stories[(player.trail[0] ?? player.place).storyId];
    voice.stop();
    if (story) navigator.toGrid(story.style);
    else navigator.toLibrary();
    activity.record('navigate', t('logged.home'), method);
  }

  return {
    dispatch,
    currentView,
    canTurn,
    show,
    goHome,
    tap: (position: number, method: AccessMethod = 'touch') =>
      dispatch({ type: 'tap', position, method }, method),

    /** A slot speaks its title and opens its story. */
    async open(story: Story, method: AccessMethod = 'touch'): Promise<void> {
      const now = state.getState();
      const speaks = viewAt(startOf(story), { ...maskedStoriesOf(now), editing: false }) !== null;
      const spoken = speaks ? voice.say({ text: spokenTextOf(story), audio: story.audio }) : undefined;
      show(story.id, undefined, method);
      await spoken;
    },

    /** Android's Back: retraces a link, else acts as Home. */
    goBack() {
      if (state.getState().player?.trail.length) void dispatch({ type: 'retrace' });
      else goHome();
    },
  };
}

export type Player = ReturnType<typeof createPlayer>;
