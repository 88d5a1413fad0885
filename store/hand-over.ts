import { masksChanged } from '@/rules/visibility/masking';

import { watch, type Core } from './app-state';
import type { Player } from './player';
import type { Voice } from './voice';

interface Needs extends Core {
  player: Player;
  voice: Voice;
}

/** Readies an open story as the device passes between editor and communicator. */
export function handOverAtTheLock({ state, player, voice }: Needs) {
  /** The stories whose visibility was changed since the last lock. */
  const remasked = new Set<string>();
  /** The editor's screens close only after the lock, so the one that remains is known later. */
  let isDue = false;

  watch(
    state,
    (now) => now.stories,
    (stories, before) => {
      for (const story of Object.values(stories))
        if (masksChanged(before, { [story.id]: story })) remasked.add(story.id);
    },
  );

  watch(
    state,
    ({ editing, screen, inBackground }) => ({ editing, screenName: screen.name, inBackground }),
    ({ editing, screenName, inBackground }, before) => {
      if (editing !== before.editing) isDue = !editing;
      if (editing && state.getState().player?.leadingIn) voice.stop();
      if (!isDue || inBackground || !['Library', 'HomeGrid', 'Player'].includes(screenName)) return;
      isDue = false;
      const story = screenName === 'Player' ? player.currentView()?.story : undefined;
      const startsAgain = story && (story.plan?.kind === 'finish' || remasked.has(story.id));
      remasked.clear();
      if (startsAgain) player.show(story.id);
    },
  );
}
