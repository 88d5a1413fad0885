import * as v from 'valibot';

import { t } from '@/locales';
import { seal, unseal } from '@/rules/storage/envelope';
import { countWords, mergeWords, newlyUsedWords, wordKey, wordStatSchema } from '@/rules/words/learning';
import { createQueue } from '@/services/queue';
import type { WordStat, WordStats } from '@/types/words';

import type { Core } from './app-state';
import type { Overlays } from './overlays';

const PREFIX = 'words/';
const statsSchema = v.array(wordStatSchema);

// Spread by first letter, so that a pick rewrites little and no value grows large.
const partOf = (key: string) => PREFIX + (key.charCodeAt(0) % 32);

interface Needs extends Core {
  overlays: Overlays;
}

/** How often each word was used. Read when an editor first needs it. */
export function createWords({ state, services, overlays }: Needs) {
  const { store, clock } = services;
  const inTurn = createQueue();
  /** Parts that could not be read, which are left as they are. Null until the first read. */
  let untouchable: Set<string> | null = null;

  async function read(): Promise<Set<string>> {
    if (untouchable) return untouchable;
    const keys = await store.list(PREFIX);
    const parts = (await store.get(keys)).map((value) => unseal(value, statsSchema));
    const stats = parts.flatMap((part) => (part.status === 'read' ? part.data : []));
    state.setState({ words: Object.fromEntries(stats.map((stat) => [wordKey(stat.word), stat])) });
    untouchable = new Set(keys.filter((_, index) => parts[index]?.status !== 'read'));
    return untouchable;
  }

  /** Rewrites the parts that hold the `changed` keys. */
  async function save(words: WordStats, changed: string[]) {
    if (state.getState().isNewerFormat) throw new Error('A newer release stored these words.');
    const skipped = await read();
    const entries = Object.entries(words);
    for (const part of new Set(changed.map(partOf))) {
      const stats = entries.flatMap(([key, stat]) => (partOf(key) === part ? [stat] : []));
      if (!skipped.has(part)) await store.set(part, seal(stats));
    }
    state.setState({ words });
  }

  async function current(): Promise<WordStats> {
    await read();
    return state.getState().words;
  }

  async function put(changesTo: (words: WordStats) => WordStats) {
    const words = await current();
    const changes = changesTo(words);
    await save({ ...words, ...changes }, Object.keys(changes));
  }

  async function remove(key: string) {
    const kept = Object.entries(await current()).filter(([other]) => other !== key);
    await save(Object.fromEntries(kept), [key]);
  }

  async function clear() {
    await store.remove(await store.list(PREFIX));
    untouchable = new Set();
    state.setState({ words: {} });
  }

  async function attempt(task: () => Promise<unknown>): Promise<boolean> {
    try {
      await inTurn(task);
      return true;
    } catch {
      overlays.warn(t('words.failed'));
      return false;
    }
  }

  async function learn(used: string[], text = '') {
    const { settings, isNewerFormat } = state.getState();
    if (!settings.wordLearning || isNewerFormat || used.length === 0) return;
    await attempt(() => put((words) => countWords(words, used, new Date(clock.now()).toISOString(), text)));
  }

  return {
    load: () => attempt(read),
    clear: () => attempt(clear),
    remove: (word: string) => attempt(() => remove(wordKey(word))),
    /** For a backup. Rejects when the words cannot be read. */
    all: async (): Promise<WordStat[]> => Object.values(await inTurn(current)),
    /** Takes in a backup's words, whether or not learning is on. False when they could not all be saved. */
    merge: (stats: WordStat[]) => attempt(() => put((words) => mergeWords(words, stats))),
    learnPick: (word: string) => learn([word]),
    /** `picked` were counted when they were picked, and do not count again. */
    learnSaved: (before: string, after: string, picked: string[]) =>
      learn(newlyUsedWords(before, after, picked), after),
  };
}
