import { isWholeTelling } from '@/rules/player/telling';
import { spokenTextOf } from '@/rules/story/story';
import type { AccessMethod, Fact } from '@/types/activity';
import type { Cell, Story } from '@/types/story';

import type { Activity } from './activity';
import { maskedStoriesOf, watch, type Core } from './app-state';
import { playerViewOf } from './player-view';
import type { Message, MessageOutcome, Voice } from './voice';

interface Needs extends Core {
  voice: Voice;
  activity: Activity;
}

const messageOf = (item: Cell | Story): Message => ({ text: spokenTextOf(item), audio: item.audio });

/** All that is said in the player: titles, cells and the talk bar. Each is logged once its sound begins. */
export function createMessages({ state, voice, activity }: Needs) {
  let latest: Message | null = null;
  /** The ids of the cells that the communicator has said in this telling. */
  const told = new Set<string>();

  // An editor may hide or reword what was last said, so Again forgets it.
  watch(
    state,
    (now) => now.stories,
    () => (latest = null),
  );

  function log(fact: Fact, by: AccessMethod | 'app') {
    if (!state.getState().player?.sample) activity.record(fact, by);
  }

  function say(message: Message, onBegun?: () => void) {
    latest = message;
    return voice.say(message, onBegun);
  }

  function countTowardsTelling(story: Story, cell: Cell, method: AccessMethod) {
    const now = state.getState();
    if (now.editing || !now.settings.tracking) return;
    if (!isWholeTelling(story, told.add(cell.id), maskedStoriesOf(now).maskSettings)) return;
    for (const { id } of story.line) told.delete(id);
    log({ type: 'finish', story }, method);
  }

  function sayAside(message: Message, method: AccessMethod) {
    const story = playerViewOf(state.getState())?.story;
    return say(message, () => log({ type: 'phrase', text: message.text, story }, method));
  }

  return {
    log,
    /** A story has been opened. */
    beginTelling() {
      latest = null;
      told.clear();
    },
    sayTitle: (story: Story) => say(messageOf(story)),
    sayCell: (story: Story, cell: Cell, by: AccessMethod | 'app') =>
      say(messageOf(cell), () => {
        log({ type: 'cell', story, cell }, by);
        if (by !== 'app') countTowardsTelling(story, cell, by);
      }),
    sayPhrase: (text: string, method: AccessMethod = 'touch') => sayAside({ text }, method),

    /** Repeats the last message, or says the title if there has been none. */
    async sayAgain(method: AccessMethod = 'touch'): Promise<MessageOutcome> {
      const story = playerViewOf(state.getState())?.story;
      return story ? sayAside(latest ?? messageOf(story), method) : 'stopped';
    },
  };
}

export type Messages = ReturnType<typeof createMessages>;
