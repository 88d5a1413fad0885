import * as v from 'valibot';

import { t } from '@/locales';
import { seal, unseal } from '@/rules/storage/envelope';
import { foldText } from '@/rules/words/text';
import { countWords, newlyUsedWords } from '@/rules/words/typed-words';
import { createQueue } from '@/services/queue';
import type { WordStats } from '@/types/words';

import type { Core } from './app-state';
import type { Overlays } from './overlays';

const PREFIX = 'words/';
const statsSchema = v.array(v.object({ word: v.string(), count: v.number(), lastUsed: v.string() }));

// Spread by first letter, so that a pick rewrites little and no value grows large.
const keyFor = (foldedWord: string) => PREFIX + (foldedWord.charCodeAt(0) % 32);

interface Needs extends Core {
  overlays: Overlays;
}

/** How often each word was used. Read when an editor first needs it. */
export function createWords({ state, services, overlays }: Needs) {
  const { store, clock } = services;
  const inTurn = createQueue();
  /** Parts that could not be read, which are left as they are. Null until the first read. */
  let untouchable: Set<string> | null = null;
  /** The words picked in each draft, which its save must not count again. */
  const picks = new Map<string, string[]>();

  async function read(): Promise<Set<string>> {
    if (untouchable) return untouchable;
    const keys = await store.list(PREFIX);
    const parts = (await store.get(keys)).map((value) => unseal(value, statsSchema));
    const stats = parts.flatMap((part) => (part.status === 'read' ? part.data : []));
    state.setState({ words: Object.fromEntries(stats.map((stat) => [foldText(stat.word), stat])) });
    untouchable = new Set(keys.filter((_, index) => parts[index]?.status !== 'read'));
    return untouchable;
  }

  async function count(used: string[]) {
    const skipped = await read();
    const changed = countWords(state.getState().words, used, new Date(clock.now()).toISOString());
    const words: WordStats = { ...state.getState().words, ...changed };
    for (const key of new Set(Object.keys(changed).map(keyFor))) {
      const part = Object.entries(words).flatMap(([word, stat]) => (keyFor(word) === key ? [stat] : []));
      if (!skipped.has(key)) await store.set(key, seal(part));
    }
    state.setState({ words });
  }

  async function clear() {
    await store.remove(await store.list(PREFIX));
    untouchable = new Set();
    state.setState({ words: {} });
  }

  const attempt = (task: () => Promise<unknown>) =>
    inTurn(task).catch(() => overlays.warn(t('words.failed')));

  async function learn(used: string[]) {
    const { settings, isNewerFormat } = state.getState();
    if (settings.wordLearning && !isNewerFormat && used.length > 0) await attempt(() => count(used));
  }

  return {
    load: () => attempt(read),
    clear: () => attempt(clear),
    countPick(draftKey: string, word: string) {
      picks.set(draftKey, [...(picks.get(draftKey) ?? []), word]);
      return learn([word]);
    },
    countSaved: (draftKey: string, before: string, after: string) =>
      learn(newlyUsedWords(before, after, picks.get(draftKey) ?? [])),
    forgetPicks: (draftKey: string) => void picks.delete(draftKey),
  };
}
