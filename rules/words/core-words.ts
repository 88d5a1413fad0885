import { CORE_WORDS } from '@/data/core-words';

/** Cuts a label into runs, marking the core words. The runs join back into the label. */
export function markCoreWords(label: string): { text: string; isCore: boolean }[] {
  const runs: { text: string; isCore: boolean }[] = [];
  for (const text of label.split(/([A-Za-z\u00c0-\u024f]+(?:['’][A-Za-z]+)*)/)) {
    // A contraction is as core as the word it starts with: "I'm", "it's", "can't".
    const isCore = CORE_WORDS.has(text.toLowerCase().replace(/['’].*/, ''));
    const last = runs.at(-1);
    if (last && !last.isCore && !isCore) last.text += text;
    else if (text) runs.push({ text, isCore });
  }
  return runs;
}
