import { isBusy, stepPlayer, turn, type PlayerEvent } from '@/rules/player/player';
import { startPlayer, type PlayerStep } from '@/rules/player/player-state';
import { viewAt } from '@/rules/player/player-view';
import { placeOf, type Place } from '@/rules/story/links';
import { findCell } from '@/rules/story/story';
import { appearanceOf } from '@/rules/visibility/visibility';
import type { AccessMethod } from '@/types/activity';
import type { Story } from '@/types/story';

import { maskedStoriesOf, type AppState, type Core } from './app-state';
import type { Messages } from './messages';
import { playedStoriesOf, playerViewOf } from './player-view';
import type { Voice } from './voice';

const startOf = (story: Story): Place => ({ storyId: story.id, sidePageId: null, position: 1 });
const mustWait = ({ settings, messageSince }: AppState) => settings.finishSentences && messageSince !== null;

interface Needs extends Core {
  voice: Voice;
  messages: Messages;
}

/** Runs the player rule and carries out what it asks: speak, move, log. */
export function createPlayer({ state, services, navigator, voice, messages }: Needs) {
  const currentView = () => playerViewOf(state.getState());
  const leadsIn = (story: Story) => story.plan?.kind === 'finish' && !state.getState().editing;

  /** Resolves to the event's last step, once any message that it began has ended. */
  async function dispatch(event: PlayerEvent, method: AccessMethod = 'touch'): Promise<PlayerStep | null> {
    const now = state.getState();
    if (!now.player) return null;
    const masked = playedStoriesOf(now);
    const step = stepPlayer(now.player, event, masked);
    const { place, leadingIn } = step.state;
    const story = masked.stories[place.storyId];
    const spoken = story && step.say && messages.sayCell(story, step.say, leadingIn ? 'app' : method);
    if (spoken && method === 'touch' && !leadingIn) services.device.tick();
    if (step.state !== now.player) state.setState({ player: step.state });
    if (step.silence) voice.stop();
    if (story && step.moved && now.settings.tracking)
      messages.log({ type: step.moved, story, cell: currentView()?.cell, position: place.position }, method);
    if (!spoken || !step.say) return step;
    return dispatch({ type: 'sound-ended', cellId: step.say.id, outcome: await spoken }, method);
  }

  /** False if the story is closed to the communicator. */
  function enter(story: Story, wanted: Place, method: AccessMethod, speaks: boolean): boolean {
    const now = state.getState();
    const masked = { ...maskedStoriesOf(now), stories: { [story.id]: story } };
    const place = viewAt(wanted, masked)?.place;
    if (!place) return false;
    messages.beginTelling();
    const title = speaks && appearanceOf(story, masked.maskSettings).responds && messages.sayTitle(story);
    const visit = (now.player?.visit ?? 0) + 1;
    const player = startPlayer(place, {
      visit,
      trail: place.sidePageId ? [startOf(story)] : [],
      leadingIn: !!title && leadsIn(story),
      sample: now.stories[story.id] ? null : story,
    });
    state.setState({ player });
    navigator.toPlayer();
    messages.log({ type: 'open', story }, method);
    if (title) {
      void title.then((outcome) => {
        if (state.getState().player?.visit === visit)
          void dispatch({ type: 'sound-ended', cellId: null, outcome });
      });
    }
    return true;
  }

  function goHome(method: AccessMethod = 'touch') {
    const { player, stories } = state.getState();
    const story = player && stories[(player.trail[0] ?? player.place).storyId];
    voice.stop();
    if (story) navigator.toGrid(story.style);
    else navigator.toLibrary();
    messages.log({ type: 'home' }, method);
  }

  return {
    dispatch,
    currentView,
    goHome,

    /** A slot speaks its title and opens its story. A story that is not stored plays as a sample. */
    open: (story: Story, method: AccessMethod = 'touch') =>
      enter(state.getState().stories[story.id] ?? story, startOf(story), method, true),

    /** Opens a story at its start or at one cell, without a sound unless its plan leads in. */
    show(storyId: string, cellId?: string): boolean {
      const story = state.getState().stories[storyId];
      if (!story) return false;
      const found = cellId ? findCell(story, cellId) : undefined;
      return enter(story, found ? placeOf(found) : startOf(story), 'touch', !found && leadsIn(story));
    },

    tap: (position: number, method: AccessMethod = 'touch') =>
      dispatch({ type: 'tap', position, method, mustWait: mustWait(state.getState()) }, method),

    /** Asked as a finger lands, since a press is judged by what was true when it began. */
    takesTap(position: number): boolean {
      const now = state.getState();
      const cell = currentView()?.cells[position - 1];
      return !!now.player && !!cell && (now.editing || !isBusy(now.player, cell, mustWait(now)));
    },

    canTurn(direction: 1 | -1): boolean {
      const now = state.getState();
      const view = currentView();
      return !!now.player && !!view && turn(now.player, view, direction, playedStoriesOf(now)) !== null;
    },

    /** Android's Back: retraces a link, else acts as Home. */
    goBack() {
      if (state.getState().player?.trail.length) void dispatch({ type: 'retrace' });
      else goHome();
    },
  };
}

export type Player = ReturnType<typeof createPlayer>;
