import { createStore } from 'zustand/vanilla';

import { t } from '@/locales';
import {
  entryAt,
  startEntry,
  stepEntry,
  type CodeEntry,
  type EntryContext,
  type EntryEffect,
  type EntryPress,
} from '@/rules/lock/code-entry';

import type { AppState, Core } from './app-state';
import type { EditCode } from './edit-code';
import type { Overlays } from './overlays';

interface Needs extends Core {
  overlays: Overlays;
  editCode: EditCode;
  unlock(code: string): Promise<boolean>;
  chooseCode(code: string): Promise<boolean>;
}

const isOpen = ({ sheet }: AppState) => sheet?.kind === 'unlock' || sheet?.kind === 'change-code';

/** Runs the code dialog. Each opening starts afresh, so a number that was answered is never left to the next hand. */
export function createCodeDialog({ state, services, overlays, editCode, unlock, chooseCode }: Needs) {
  const entry = createStore<CodeEntry>(() => entryAt({ name: 'enter' }));
  let onUnlocked: (() => void) | undefined;

  function context(): EntryContext {
    const { editing, stories } = state.getState();
    const hasStories = Object.keys(stories).length > 0 || editCode.isNewerFormat();
    return {
      lock: editCode.refresh(),
      editing,
      hasStories,
      now: services.clock.now(),
      random: Math.random(),
    };
  }

  state.subscribe((now, before) => {
    if (isOpen(now) === isOpen(before)) return;
    entry.setState(isOpen(now) ? startEntry(context()) : entry.getInitialState());
    onUnlocked = undefined;
  });

  async function run(effect: EntryEffect) {
    // Taken now, since entering edit mode closes the dialog.
    const [goOn, wasEditing] = [onUnlocked, state.getState().editing];
    switch (effect.type) {
      case 'tryCode':
        return (await unlock(effect.code)) ? goOn?.() : entry.setState({ problem: 'wrong' });
      case 'saveCode':
        if (!(await chooseCode(effect.code))) return;
        return wasEditing ? overlays.notify(t('lock.changed')) : goOn?.();
      case 'rightNumber':
        return overlays.renewTimeLimit();
      case 'wrongNumber':
        return editCode.countWrongTry();
      case 'startWait':
        return editCode.startWait();
    }
  }

  return {
    entry,

    /** `then` runs once edit mode is on, and never if the dialog is closed first. */
    askForCode(then?: () => void) {
      overlays.openSheet({ kind: 'unlock' });
      onUnlocked = then;
    },

    async press(press: EntryPress) {
      if (!isOpen(state.getState())) return;
      overlays.keepSheetAwake();
      const outcome = stepEntry(entry.getState(), press, context());
      entry.setState(outcome.entry);
      if (outcome.effect) await run(outcome.effect);
    },
  };
}
