import * as v from 'valibot';

import { seal, unseal } from '@/rules/storage/envelope';
import { wordStatSchema } from '@/rules/words/learning';
import { createQueue } from '@/services/queue';

import type { Needs } from './needs';

const KEY = 'exchange/incoming-words';
const noteSchema = v.object({ stats: v.array(wordStatSchema), storyId: v.optional(v.string()) });

/**
 * Learned words are stored apart from the stories, so an import cannot commit both at once. It notes the words
 * first, with one of its stories: if that story is there, the import took place and the words are owed.
 */
export function createIncomingWords({ state, services: { store }, words }: Needs) {
  const inTurn = createQueue();

  async function settle(isOwed: boolean) {
    const note = unseal((await store.get([KEY]))[0], noteSchema);
    if (note.status !== 'read') return true;
    const { stats, storyId = '' } = note.data;
    if ((isOwed || state.getState().stories[storyId]) && !(await words.merge(stats))) return false;
    await store.remove([KEY]).catch(() => undefined);
    return true;
  }

  return {
    note: (note: v.InferOutput<typeof noteSchema>) => inTurn(() => store.set(KEY, seal(note))),
    /** False when the words could not be saved, which is then tried again after the next launch. */
    settle: (isOwed = false) => inTurn(() => settle(isOwed)).catch(() => false),
  };
}

export type IncomingWords = ReturnType<typeof createIncomingWords>;
